import { LOOPBACK, PROJECT_ID, type Ports } from '../ports';

/** Keeps Expo, the Firebase CLI and Google's libraries from reaching for the internet. */
export const OFFLINE_ENV = {
  METADATA_SERVER_DETECTION: 'none',
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  NO_UPDATE_NOTIFIER: '1',
};

/** Points firebase-admin and the dev entry's stand-ins at a running backend. */
export function backendEnv(ports: Ports): Record<string, string> {
  return {
    GCLOUD_PROJECT: PROJECT_ID,
    FIRESTORE_EMULATOR_HOST: `${LOOPBACK}:${ports.firestore}`,
    FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK}:${ports.auth}`,
    STAND_IN_URL: `http://${LOOPBACK}:${ports.standIn}`,
    STAND_IN_SMTP_PORT: String(ports.smtp),
  };
}
