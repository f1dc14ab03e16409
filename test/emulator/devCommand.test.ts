import { spawnSync } from 'node:child_process';
import { ROOT_DIRECTORY } from '../../dev/runner/settings';
import { ports } from '../support/environment';

function runDevCommand(env = {}) {
  return spawnSync(process.execPath, ['--import', 'tsx', 'dev/runner/commands/dev.ts'], {
    cwd: ROOT_DIRECTORY,
    env: { ...process.env, ...env },
    encoding: 'utf8',
    timeout: 25_000,
  });
}

test('the dev command names a port that another backend holds', () => {
  expect(runDevCommand()).toMatchObject({
    status: 1,
    stderr: expect.stringMatching(`^Port ${ports.app} \\(app\\) is in use: .*\n$`),
  });
});

test('the dev command names a missing prerequisite', () => {
  expect(runDevCommand({ PATH: '' })).toMatchObject({
    status: 1,
    stderr: expect.stringMatching(/^The Firebase CLI is not on PATH: .*\n$/),
  });
});
