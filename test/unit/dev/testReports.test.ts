import { countJestResults, countPlaywrightResults } from '../../../dev/runner/testReports';

test('a Jest file that fails to load counts as a failure', () => {
  const report = {
    numPassedTests: 4,
    numFailedTests: 0,
    numPendingTests: 2,
    numTodoTests: 0,
    numRuntimeErrorTestSuites: 1,
  };

  expect(countJestResults(report)).toEqual({ passed: 4, failed: 1, skipped: 2 });
});

test('a Playwright error outside any test counts as a failure', () => {
  const report = { errors: [{ message: 'SyntaxError' }], stats: { expected: 3, unexpected: 0, flaky: 0, skipped: 0 } };

  expect(countPlaywrightResults(report)).toEqual({ passed: 3, failed: 1, skipped: 0 });
});
