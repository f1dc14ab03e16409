import { findBundleFaults } from '../../../dev/runner/bundleSources';

test("a package's own dev or test directory is not a fault", () => {
  const sources = ['/index.ts', '/node_modules/a/dev/index.js', '/node_modules/b/test/index.js', '/src/device.ts'];

  expect(findBundleFaults(sources, 'index.ts')).toEqual([]);
});

test('a source map that lists a file from dev/ is a fault', () => {
  expect(findBundleFaults(['/index.ts', '/dev/ports.ts'], 'index.ts')).toEqual(['holds dev/ports.ts']);
});

test('a metafile input that resolves into test/ is a fault', () => {
  const sources = ['functions/src/index.ts', 'functions/../test/support/admin.ts'];

  expect(findBundleFaults(sources, 'functions/src/index.ts')).toEqual(['holds test/support/admin.ts']);
});

test('paths that are not relative to the project root are a fault', () => {
  expect(findBundleFaults(['/home/app/index.ts', '/home/app/dev/ports.ts'], 'index.ts')).toEqual([
    'lacks its entry index.ts',
  ]);
});
