import type { FirebaseClients } from '@/firebase/clients';
import type { AdSlot } from './AdSlot';
import type { Billing } from './Billing';
import type { MediaStore } from './MediaStore';
import type { PushGateway } from './PushGateway';

/** Everything outside the app that it talks to. Features without a vendor are left out. */
export interface AppServices {
  firebase: FirebaseClients;
  /** Where the pages in `public/` are served, without a final slash. */
  siteUrl: string;
  videoPlayerOrigin: string;
  push?: PushGateway;
  media?: MediaStore;
  billing?: Billing;
  AdSlot?: AdSlot;
}

let provided: AppServices | undefined;

export function provideServices(services: AppServices): void {
  provided = services;
}

export function appServices(): AppServices {
  if (!provided) throw new Error('The entry point has not provided the app’s services.');
  return provided;
}
