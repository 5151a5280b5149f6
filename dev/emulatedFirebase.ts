import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFunctionsEmulator } from 'firebase/functions';
import { createFirebaseClients, type FirebaseClients } from '@/firebase/clients';
import { authPort, devHost, firestorePort, functionsPort } from './addresses';

export function emulatedFirebase(): FirebaseClients {
  const clients = createFirebaseClients({ projectId: 'demo-hashmark', apiKey: 'demo' });
  connectAuthEmulator(clients.auth, `http://${devHost}:${authPort}`, { disableWarnings: true });
  connectFirestoreEmulator(clients.db, devHost, firestorePort);
  connectFunctionsEmulator(clients.functions, devHost, functionsPort);
  return clients;
}
