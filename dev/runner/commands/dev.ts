import path from 'node:path';
import { clearInbox } from '../../client/inbox';
import { seedSampleAccount } from '../../sample/seedSampleAccount';
import { getRunDirectory, startBackend } from '../backend';
import { startDevServer } from '../devServer';
import { forwardSignInLinks } from '../forwardSignInLinks';
import { checkPrerequisites } from '../prerequisites';
import { getDevPorts, getLocalUrl, ROOT_DIRECTORY } from '../settings';
import { runCommand, waitForInterrupt } from '../Supervisor';

const DATA_DIRECTORY = path.join(ROOT_DIRECTORY, '.data/emulators');

void runCommand(async (supervisor) => {
  const ports = getDevPorts();
  await checkPrerequisites(ports);
  console.log('Starting the emulators, the inbox and the app…');
  await Promise.all([startBackend(supervisor, ports, DATA_DIRECTORY), startDevServer(supervisor, ports)]);
  const sampleEmail = await seedSampleAccount(ports);
  // Seeding signs in, which leaves a spent code in the inbox.
  await clearInbox(ports);
  forwardSignInLinks(supervisor, ports);
  console.log(`
Bootnotes is running. Press Ctrl-C to stop it.
  App             ${getLocalUrl(ports.app)}
  Inbox           ${getLocalUrl(ports.inbox)} (sign-in codes arrive here)
  Sample account  ${sampleEmail}
  Dev panel       triple-tap any screen's title (makes purchases and uploads fail)
  Logs            ${path.relative(ROOT_DIRECTORY, getRunDirectory(ports))}`);
  await waitForInterrupt(supervisor);
  console.log('\nSaving data and stopping…');
});
