/** Where the launcher or the test runner started the emulators and the stand-in web. */
export const devHost = process.env.EXPO_PUBLIC_DEV_HOST ?? '127.0.0.1';
export const authPort = Number(process.env.EXPO_PUBLIC_AUTH_PORT);
export const firestorePort = Number(process.env.EXPO_PUBLIC_FIRESTORE_PORT);
export const functionsPort = Number(process.env.EXPO_PUBLIC_FUNCTIONS_PORT);
export const standInOrigin = `http://${devHost}:${process.env.EXPO_PUBLIC_STAND_IN_PORT}`;
