import { initializeApp, type FirebaseOptions } from 'firebase/app';
import { initializeAuth, type Auth } from 'firebase/auth';
import { initializeFirestore, setLogLevel, type Firestore } from 'firebase/firestore';
import { getFunctions, type Functions } from 'firebase/functions';
import { authPersistence } from './authPersistence';

export interface FirebaseClients {
  auth: Auth;
  db: Firestore;
  functions: Functions;
}

export function createFirebaseClients(options: FirebaseOptions): FirebaseClients {
  const app = initializeApp(options);
  // Firestore logs every lost connection as an error. Here that is an ordinary state.
  setLogLevel('silent');
  return {
    auth: initializeAuth(app, { persistence: authPersistence }),
    db: initializeFirestore(app, { ignoreUndefinedProperties: true }),
    functions: getFunctions(app),
  };
}
