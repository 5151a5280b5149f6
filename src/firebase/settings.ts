import type { FirebaseOptions } from 'firebase/app';

interface AppSettings {
  firebase: FirebaseOptions;
  siteUrl: string;
}

/** The settings that were built into the app, or the names of those that are missing. */
export function readAppSettings(): AppSettings | { missing: string[] } {
  // Expo fills in only variables that are spelled out in full.
  const values = {
    EXPO_PUBLIC_FIREBASE_API_KEY: process.env.EXPO_PUBLIC_FIREBASE_API_KEY ?? '',
    EXPO_PUBLIC_FIREBASE_PROJECT_ID: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID ?? '',
    EXPO_PUBLIC_FIREBASE_APP_ID: process.env.EXPO_PUBLIC_FIREBASE_APP_ID ?? '',
    EXPO_PUBLIC_SITE_URL: process.env.EXPO_PUBLIC_SITE_URL ?? '',
  };
  const missing = Object.entries(values).flatMap(([name, value]) => (value.trim() ? [] : [name]));
  if (missing.length > 0) return { missing };
  return {
    firebase: {
      apiKey: values.EXPO_PUBLIC_FIREBASE_API_KEY,
      projectId: values.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
      appId: values.EXPO_PUBLIC_FIREBASE_APP_ID,
    },
    siteUrl: values.EXPO_PUBLIC_SITE_URL.replace(/\/$/, ''),
  };
}
