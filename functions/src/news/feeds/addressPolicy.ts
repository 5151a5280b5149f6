import ipaddr from 'ipaddr.js';

/** Decides whether feeds may be fetched from an IP address. */
export type AddressPolicy = (address: string) => boolean;

export const isPublic: AddressPolicy = (address) => ipaddr.process(address).range() === 'unicast';

export const isPublicOrLoopback: AddressPolicy = (address) =>
  isPublic(address) || ipaddr.process(address).range() === 'loopback';
