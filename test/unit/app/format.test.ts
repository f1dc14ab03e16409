import { execFileSync } from 'node:child_process';
import { resolveLanguage } from '../../../src/i18n/languages';
import { getFormatters, joinFacts } from '../../../src/utils/format';

const format = getFormatters('en');

// Jest's `process.env` is a copy, so only a new process can have another time zone.
function formatInTimeZone(timeZone: string, date: string) {
  const modulePath = JSON.stringify(require.resolve('../../../src/utils/format'));
  const script = `process.stdout.write(require(${modulePath}).getFormatters().shortDate('${date}'))`;
  return execFileSync(process.execPath, ['--require', 'tsx/cjs', '--eval', script], {
    env: { ...process.env, TZ: timeZone },
    encoding: 'utf8',
  });
}

describe('dates', () => {
  test.each([
    ['dayMonth', '12 Dec'],
    ['shortDate', 'Sat 12 Dec'],
    ['mediumDate', '12 Dec 2026'],
    ['longDate', '12 December 2026'],
    ['monthLabel', 'December 2026'],
    ['day', '12'],
    ['weekday', 'Sat'],
  ] as const)('%s gives "%s"', (formatter, expected) => {
    expect(format[formatter]('2026-12-12')).toBe(expected);
  });

  test.each([
    ['at UTC−11', 'Pacific/Pago_Pago', '2027-01-01', 'Fri 1 Jan'],
    ['at UTC+14', 'Pacific/Kiritimati', '2026-12-31', 'Thu 31 Dec'],
    ['when daylight saving skips midnight', 'America/Havana', '2026-03-08', 'Sun 8 Mar'],
  ])('a date keeps its day %s', (_description, timeZone, date, expected) => {
    expect(formatInTimeZone(timeZone, date)).toBe(expected);
  });

  test('months are numbered from 1', () => {
    expect(format.monthName(8)).toBe('August');
  });

  test.each([
    [59_000, 'just now'],
    [119_000, '1 minute ago'],
    [3 * 3_600_000, '3 hours ago'],
  ])('%i ms in the past is "%s"', (elapsedMs, expected) => {
    const nowMs = Date.UTC(2026, 11, 12);
    expect(format.relativeTime(nowMs - elapsedMs, nowMs)).toBe(expected);
  });
});

describe('numbers', () => {
  test.each([
    ['integer', 1204, '1,204'],
    ['integer', -3, '−3'],
    ['decimal', 7, '7.0'],
    ['decimal', -0.01, '0.0'],
    ['number', 9, '9'],
    ['number', 26.583, '26.6'],
    ['signed', 10, '+10'],
    ['signed', -1, '−1'],
    ['signed', 0, '0'],
    ['signed', 0.01, '0'],
    ['percent', 0.756, '76%'],
    ['percent', null, '–'],
  ] as const)('%s formats %s as "%s"', (formatter, value, expected) => {
    expect(format[formatter](value)).toBe(expected);
  });

  test.each([
    [0, '0 B'],
    [1000, '1 kB'],
    [999_999, '1 MB'],
    [250e6, '250 MB'],
    [1.95e9, '1.95 GB'],
  ])('%i bytes is "%s"', (byteCount, expected) => {
    expect(format.bytes(byteCount)).toBe(expected);
  });

  test.each([
    [0, '00:00'],
    [59.9, '00:59'],
    [3432, '57:12'],
    [9000, '150:00'],
  ])('%d seconds on the clock is "%s"', (totalSeconds, expected) => {
    expect(format.clock(totalSeconds)).toBe(expected);
  });
});

test('joinFacts skips missing facts', () => {
  expect(joinFacts(['FWD', null, '', 'Riverside U12'])).toBe('FWD · Riverside U12');
});

test('an unsupported device language falls back to English', () => {
  expect(resolveLanguage('system', ['ja', null])).toBe('en');
});
