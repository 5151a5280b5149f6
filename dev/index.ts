import { registerRootComponent } from 'expo';
import { createApp } from '../App';
import { standInOrigin } from './addresses';
import { PlaceholderAd } from './ads/PlaceholderAd';
import { emulatedFirebase } from './emulatedFirebase';
import { localMediaStore } from './media/localMediaStore';
import { localBilling } from './purchases/localBilling';
import { localPushGateway } from './push/localPushGateway';

registerRootComponent(
  createApp({
    firebase: emulatedFirebase(),
    siteUrl: `${standInOrigin}/site`,
    videoPlayerOrigin: `${standInOrigin}/videos`,
    push: localPushGateway(),
    media: localMediaStore,
    billing: localBilling,
    AdSlot: PlaceholderAd,
  }),
);
