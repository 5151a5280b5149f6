import { lookup } from 'node:dns';
import { isIP, type LookupFunction } from 'node:net';
import { buildConnector } from 'undici';
import type { AddressPolicy } from './addressPolicy';
import { FeedError } from './feedError';

/**
 * Opens connections only to addresses that the policy allows. It judges the very address that the
 * socket will use, so neither a redirect nor a name that resolves differently later gets round it.
 */
export function guardedConnector(allows: AddressPolicy, timeout: number): buildConnector.connector {
  const refusal = (): FeedError => new FeedError('The feed is at a private address.');

  const guardedLookup: LookupFunction = (hostname, options, callback) =>
    lookup(hostname, { ...options, all: true }, (error, found) => {
      if (error) callback(error, []);
      else if (found.every(({ address }) => allows(address))) callback(null, found);
      else callback(refusal(), []);
    });
  const connect = buildConnector({ lookup: guardedLookup, autoSelectFamily: true, timeout });

  return (options, callback) => {
    // An address in figures is never looked up.
    if (isIP(options.hostname) && !allows(options.hostname)) callback(refusal(), null);
    else connect(options, callback);
  };
}
