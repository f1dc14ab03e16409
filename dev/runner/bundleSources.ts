import path from 'node:path';

const DEVELOPMENT_DIRECTORIES = ['dev/', 'test/', 'bench/'];

/**
 * Lists why a bundle is not a production bundle. `sources` are its input paths from the project root, as a source map
 * or metafile gives them. Requiring `entryPath` among them keeps a change of path format from passing unnoticed.
 */
export function findBundleFaults(sources: readonly string[], entryPath: string): string[] {
  const sourcePaths = sources.map((source) => path.posix.join('.', source));
  const faults = sourcePaths
    .filter((sourcePath) => DEVELOPMENT_DIRECTORIES.some((directory) => sourcePath.startsWith(directory)))
    .map((sourcePath) => `holds ${sourcePath}`);
  return sourcePaths.includes(entryPath) ? faults : [...faults, `lacks its entry ${entryPath}`];
}
