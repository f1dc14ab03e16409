import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { z } from 'zod';
import { findBundleFaults } from '../bundleSources';
import { exportProductionApp } from '../productionExport';
import { RunnerError } from '../RunnerError';
import { ROOT_DIRECTORY } from '../settings';
import { runCommand, type Supervisor } from '../Supervisor';

const sourceMapSchema = z.object({ sources: z.array(z.string()) });
const metafileSchema = z.object({ inputs: z.record(z.string(), z.unknown()) });

function readJson(...pathSegments: string[]): unknown {
  return JSON.parse(readFileSync(path.join(...pathSegments), 'utf8'));
}

function checkSources(bundleName: string, sources: readonly string[], entryPath: string): void {
  const faults = findBundleFaults(sources, entryPath);
  if (faults.length > 0) throw new RunnerError(`The production ${bundleName} bundle ${faults.join(', ')}.`);
  console.log(`The production ${bundleName} bundle has ${sources.length} sources, none from dev/, test/ or bench/.`);
}

async function checkFunctionsBundle(supervisor: Supervisor): Promise<void> {
  const isBuilt = await supervisor.runProcess({ command: 'npm', args: ['run', 'build', '--workspace=functions'] });
  if (!isBuilt) throw new RunnerError('The functions build failed.');
  const { inputs } = metafileSchema.parse(readJson(ROOT_DIRECTORY, 'functions/lib/metafile.json'));
  const sources = Object.keys(inputs).map((input) => `functions/${input}`);
  checkSources('functions', sources, 'functions/src/index.ts');
}

async function checkAppBundles(supervisor: Supervisor): Promise<void> {
  for (const { platform, directory } of await exportProductionApp(supervisor, ['ios', 'android'])) {
    const sources = readdirSync(directory)
      .filter((fileName) => fileName.endsWith('.map'))
      .flatMap((fileName) => sourceMapSchema.parse(readJson(directory, fileName)).sources);
    checkSources(platform, sources, 'index.ts');
  }
}

void runCommand(async (supervisor) => {
  await checkFunctionsBundle(supervisor);
  await checkAppBundles(supervisor);
});
