import { existsSync, readFileSync, rmSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import path from 'node:path';
import { getRunDirectory, startBackend } from '../backend';
import { checkPrerequisites, getChromiumPath } from '../prerequisites';
import { getTestPorts } from '../settings';
import { getPackageBinary, runCommand, type ProcessOptions, type Supervisor } from '../Supervisor';
import { countJestResults, countPlaywrightResults, type TestCounts } from '../testReports';
import { buildWebExport, serveWebExport } from '../webExport';

/** Leaves a core for the emulators, which more than four workers would saturate. */
const BROWSER_WORKER_COUNT = Math.min(Math.max(availableParallelism() - 1, 2), 4);

interface TestRun extends ProcessOptions {
  readonly reportPath: string;
  readonly countResults: (report: unknown) => TestCounts;
}

/** A runner that exits with an error counts as at least one failure, whatever its report holds. */
async function runTests(
  supervisor: Supervisor,
  { reportPath, countResults, ...options }: TestRun,
): Promise<TestCounts> {
  rmSync(reportPath, { force: true });
  const isSuccess = await supervisor.runProcess(options);
  if (!existsSync(reportPath)) return { passed: 0, failed: 1, skipped: 0 };
  const counts = countResults(JSON.parse(readFileSync(reportPath, 'utf8')));
  return isSuccess ? counts : { ...counts, failed: Math.max(counts.failed, 1) };
}

void runCommand(async (supervisor) => {
  const ports = getTestPorts();
  await checkPrerequisites(ports);
  const chromiumPath = getChromiumPath();
  await serveWebExport(supervisor, ports);
  await Promise.all([startBackend(supervisor, ports), buildWebExport(supervisor)]);

  const jestReportPath = path.join(getRunDirectory(ports), 'jest.json');
  const jest = await runTests(supervisor, {
    command: getPackageBinary('jest'),
    args: ['--json', '--outputFile', jestReportPath],
    reportPath: jestReportPath,
    countResults: countJestResults,
  });
  const playwrightReportPath = path.join(getRunDirectory(ports), 'playwright.json');
  const playwright = await runTests(supervisor, {
    command: getPackageBinary('playwright'),
    args: ['test', '--forbid-only', `--workers=${BROWSER_WORKER_COUNT}`, '--reporter=list,json'],
    env: { CHROMIUM_PATH: chromiumPath, PLAYWRIGHT_JSON_OUTPUT_FILE: playwrightReportPath },
    reportPath: playwrightReportPath,
    countResults: countPlaywrightResults,
  });
  await supervisor.stop();

  const sumCounts = (key: keyof TestCounts): number => jest[key] + playwright[key];
  console.log(`\n${sumCounts('passed')} passed, ${sumCounts('failed')} failed, ${sumCounts('skipped')} skipped`);
  if (sumCounts('failed') > 0) process.exitCode = 1;
});
