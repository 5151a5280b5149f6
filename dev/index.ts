import { registerRootComponent } from 'expo';
import { createApp } from '../App';
import { standInOrigin } from './addresses';
import { emulatedFirebase } from './emulatedFirebase';

registerRootComponent(
  createApp({
    firebase: emulatedFirebase(),
    siteUrl: `${standInOrigin}/site`,
    videoPlayerOrigin: `${standInOrigin}/videos`,
  }),
);
