import { getRunDirectory, startBackend } from '../backend';
import { checkPrerequisites } from '../prerequisites';
import { getLocalUrl, getTestPorts } from '../settings';
import { runCommand, waitForInterrupt } from '../Supervisor';
import { serveWebExport } from '../webExport';

void runCommand(async (supervisor) => {
  const ports = getTestPorts();
  await checkPrerequisites(ports);
  console.log(`Starting the test backend, pid ${process.pid}…`);
  await serveWebExport(supervisor, ports);
  await startBackend(supervisor, ports);
  console.log(`The test backend is ready. Stop it with Ctrl-C or \`kill ${process.pid}\`.
  App    ${getLocalUrl(ports.app)} (serves the output of \`npm run build:web\`)
  Inbox  ${getLocalUrl(ports.inbox)}
  Logs   ${getRunDirectory(ports)}`);
  await waitForInterrupt(supervisor);
});
