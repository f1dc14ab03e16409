import { getEmulatorEnvironment, getTestPorts } from '../../dev/runner/settings';

export const ports = getTestPorts();

// The Jest and Playwright configs load this module first, so no test can reach a hosted project.
Object.assign(process.env, getEmulatorEnvironment(ports));
