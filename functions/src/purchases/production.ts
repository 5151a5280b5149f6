import { defineSecret } from 'firebase-functions/params';
import * as v from 'valibot';
import type { PurchasesServices } from '.';
import { readSetting } from '../shared/settings';
import { createAppStoreVerifier } from './appStore';
import { createGooglePlayVerifier, listVoidedTokens, type GooglePlaySettings } from './googlePlay';

/** The functions' own service account, which the Play Console must have invited. */
async function getPlayAccessToken(): Promise<string> {
  const { GoogleAuth } = await import('google-auth-library');
  const auth = new GoogleAuth({ scopes: 'https://www.googleapis.com/auth/androidpublisher' });
  return (await auth.getAccessToken()) ?? '';
}

function readPlaySettings(): GooglePlaySettings {
  return {
    origin: 'https://androidpublisher.googleapis.com',
    packageName: readSetting('GOOGLE_PLAY_PACKAGE', v.string()),
    getAccessToken: getPlayAccessToken,
  };
}

/** Without `GOOGLE_PLAY_PACKAGE` no Play purchase is verified, so there is none to revoke. */
async function listPlayRefunds(): Promise<string[]> {
  const packageName = readSetting('GOOGLE_PLAY_PACKAGE', v.optional(v.string()));
  return packageName ? listVoidedTokens(readPlaySettings()) : [];
}

export const productionPurchases: PurchasesServices = {
  secrets: [defineSecret('APP_STORE_PRIVATE_KEY')],
  verifiers: new Map([
    [
      'app_store',
      createAppStoreVerifier(() => ({
        // App Review buys in the sandbox, with the build that is then released.
        origins: ['https://api.storekit.apple.com', 'https://api.storekit-sandbox.apple.com'],
        bundleId: readSetting('APP_STORE_BUNDLE_ID', v.string()),
        issuerId: readSetting('APP_STORE_ISSUER_ID', v.string()),
        keyId: readSetting('APP_STORE_KEY_ID', v.string()),
        privateKey: readSetting(
          'APP_STORE_PRIVATE_KEY',
          v.pipe(v.string(), v.startsWith('-----BEGIN')),
        ),
      })),
    ],
    ['google_play', createGooglePlayVerifier(readPlaySettings)],
  ]),
  refundListers: new Map([['google_play', listPlayRefunds]]),
};
