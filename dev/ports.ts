export const PROJECT_ID = 'demo-bootnotes';
export const LOOPBACK_HOST = '127.0.0.1';

export interface Ports {
  readonly app: number;
  readonly auth: number;
  readonly firestore: number;
  readonly functions: number;
  readonly inbox: number;
  readonly smtp: number;
  readonly hub: number;
  readonly logging: number;
  readonly firestoreWebsocket: number;
  readonly eventarc: number;
  readonly tasks: number;
}

/** The ports of one local backend. Backends whose offsets differ by a multiple of 50, up to 5,000, share none. */
export function getPorts(offset: number): Ports {
  return {
    app: 8081 + offset,
    auth: 9099 + offset,
    firestore: 8080 + offset,
    functions: 5001 + offset,
    inbox: 1080 + offset,
    smtp: 1025 + offset,
    // The Firebase CLI's own defaults for these lie 100 or 200 apart, and would collide between offsets.
    hub: 4410 + offset,
    logging: 4411 + offset,
    firestoreWebsocket: 4412 + offset,
    eventarc: 4413 + offset,
    tasks: 4414 + offset,
  };
}

/** The ports of the backend that serves the app on `appPort`, so that one bundle works at any offset. */
export function getPortsForApp(appPort: number): Ports {
  return getPorts(appPort - getPorts(0).app);
}
