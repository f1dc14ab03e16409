import path from 'node:path';
import { seedSampleAccount } from '../../sample/seedSampleAccount';
import { seedGoalkeeper } from '../../screenshots/seedGoalkeeper';
import { writeScreenshots } from '../../screenshots/writeScreenshots';
import { startBackend } from '../backend';
import { checkPrerequisites } from '../prerequisites';
import { getTestPorts, ROOT_DIRECTORY } from '../settings';
import { runCommand } from '../Supervisor';
import { buildWebExport, serveWebExport } from '../webExport';

const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'docs/images');

void runCommand(async (supervisor) => {
  const ports = getTestPorts();
  await checkPrerequisites(ports);
  await serveWebExport(supervisor, ports);
  await Promise.all([startBackend(supervisor, ports), buildWebExport(supervisor)]);
  const email = await seedSampleAccount(ports);
  await seedGoalkeeper(ports, email);
  await writeScreenshots(ports, email, OUTPUT_DIRECTORY);
  console.log(`Wrote the screenshots to ${path.relative(ROOT_DIRECTORY, OUTPUT_DIRECTORY)}.`);
});
