import path from 'node:path';
import { getPorts, LOOPBACK_HOST, PROJECT_ID, type Ports } from '../ports';
import { RunnerError } from './RunnerError';

export const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
export const DEV_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev');
export const CACHE_DIRECTORY = path.join(ROOT_DIRECTORY, '.cache');

const DEFAULT_TEST_PORT_OFFSET = 50;
const MAX_PORT_OFFSET = 5000;

export const EXPO_ENVIRONMENT = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' };

function readPortOffset(defaultOffset: number): number {
  const value = process.env.BOOTNOTES_PORT_OFFSET?.trim();
  if (!value) return defaultOffset;
  if (!/^\d+$/.test(value) || Number(value) > MAX_PORT_OFFSET) {
    throw new RunnerError(`BOOTNOTES_PORT_OFFSET must be an integer from 0 to ${MAX_PORT_OFFSET}, but is "${value}".`);
  }
  return Number(value);
}

export function getDevPorts(): Ports {
  return getPorts(readPortOffset(0));
}

export function getTestPorts(): Ports {
  return getPorts(readPortOffset(DEFAULT_TEST_PORT_OFFSET));
}

export function getPortOffset(ports: Ports): number {
  return ports.app - getPorts(0).app;
}

export function getLocalUrl(port: number): string {
  return `http://${LOOPBACK_HOST}:${port}`;
}

/** The variables that point firebase-admin and the rules tests at the emulators on `ports`. */
export function getEmulatorEnvironment(ports: Ports): Record<string, string> {
  return {
    BOOTNOTES_PORT_OFFSET: String(getPortOffset(ports)),
    GCLOUD_PROJECT: PROJECT_ID,
    FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK_HOST}:${ports.auth}`,
    FIRESTORE_EMULATOR_HOST: `${LOOPBACK_HOST}:${ports.firestore}`,
    // Otherwise Google's auth library probes the cloud metadata address.
    METADATA_SERVER_DETECTION: 'none',
  };
}
