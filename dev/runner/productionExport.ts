import path from 'node:path';
import { RunnerError } from './RunnerError';
import { EXPO_ENVIRONMENT, ROOT_DIRECTORY } from './settings';
import { getPackageBinary, type Supervisor } from './Supervisor';

const EXPORT_DIRECTORY = path.join(ROOT_DIRECTORY, 'dist');

type Platform = 'ios' | 'android' | 'web';

interface PlatformExport {
  readonly platform: Platform;
  /** Holds the platform's bundles and their source maps. */
  readonly directory: string;
}

/** Exports the production entry. Without `logPath`, Expo's output goes to the terminal. */
export async function exportProductionApp(
  supervisor: Supervisor,
  platforms: readonly Platform[],
  logPath?: string,
): Promise<PlatformExport[]> {
  const platformArgs = platforms.flatMap((platform) => ['--platform', platform]);
  // The Hermes compiler has no build for Linux on Arm.
  const bytecodeArgs = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
  const isBuilt = await supervisor.runProcess({
    command: getPackageBinary('expo'),
    args: ['export', ...platformArgs, ...bytecodeArgs, '--source-maps', '--output-dir', EXPORT_DIRECTORY],
    env: EXPO_ENVIRONMENT,
    logPath,
  });
  if (!isBuilt) throw new RunnerError(`The export for ${platforms.join(', ')} failed: see ${logPath ?? 'above'}.`);
  return platforms.map((platform) => ({
    platform,
    directory: path.join(EXPORT_DIRECTORY, '_expo/static/js', platform),
  }));
}
