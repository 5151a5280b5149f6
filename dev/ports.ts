/** The `demo-` prefix tells the Firebase CLI that no real project stands behind it. */
export const PROJECT_ID = 'demo-hashmark';

export const LOOPBACK = '127.0.0.1';

/** Where `npm run dev` listens. Tests and benchmarks pick free ports under the same names. */
export const DEV_PORTS = {
  app: 8081,
  standIn: 8090,
  smtp: 8025,
  auth: 9099,
  firestore: 8080,
  functions: 5001,
  // The Firebase CLI opens these five for itself.
  hub: 4400,
  logging: 4500,
  websocket: 9150,
  eventarc: 9299,
  tasks: 9499,
};

export type Ports = typeof DEV_PORTS;
