import { execFileSync } from 'node:child_process';
import { resolveLanguage } from '../../../src/i18n/languages';
import { getFormatters, joinFacts } from '../../../src/utils/format';

const formatters = getFormatters('en');

// Jest's `process.env` is a copy, so only a new process can have another time zone.
function formatInTimeZone(timeZone: string, date: string) {
  const modulePath = JSON.stringify(require.resolve('../../../src/utils/format'));
  const script = `process.stdout.write(require(${modulePath}).getFormatters().formatShortDate('${date}'))`;
  return execFileSync(process.execPath, ['--require', 'tsx/cjs', '--eval', script], {
    env: { ...process.env, TZ: timeZone },
    encoding: 'utf8',
  });
}

describe('dates', () => {
  test.each([
    ['formatDayMonth', '12 Dec'],
    ['formatShortDate', 'Sat 12 Dec'],
    ['formatMediumDate', '12 Dec 2026'],
    ['formatLongDate', '12 December 2026'],
    ['formatMonthLabel', 'December 2026'],
    ['formatDay', '12'],
    ['formatWeekday', 'Sat'],
  ] as const)('%s gives "%s"', (formatterName, expected) => {
    expect(formatters[formatterName]('2026-12-12')).toBe(expected);
  });

  test.each([
    ['at UTC−11', 'Pacific/Pago_Pago', '2027-01-01', 'Fri 1 Jan'],
    ['at UTC+14', 'Pacific/Kiritimati', '2026-12-31', 'Thu 31 Dec'],
    ['when daylight saving skips midnight', 'America/Havana', '2026-03-08', 'Sun 8 Mar'],
  ])('a date keeps its day %s', (_description, timeZone, date, expected) => {
    expect(formatInTimeZone(timeZone, date)).toBe(expected);
  });

  test('months are numbered from 1', () => {
    expect(formatters.formatMonthName(8)).toBe('August');
  });

  test.each([
    [59_000, 'just now'],
    [119_000, '1 minute ago'],
    [3 * 3_600_000, '3 hours ago'],
  ])('%i ms in the past is "%s"', (elapsedMs, expected) => {
    const nowMs = Date.UTC(2026, 11, 12);
    expect(formatters.formatRelativeTime(nowMs - elapsedMs, nowMs)).toBe(expected);
  });
});

describe('numbers', () => {
  test.each([
    ['formatInteger', 1204, '1,204'],
    ['formatInteger', -3, '−3'],
    ['formatDecimal', 7, '7.0'],
    ['formatDecimal', -0.01, '0.0'],
    ['formatNumber', 9, '9'],
    ['formatNumber', 26.583, '26.6'],
    ['formatSigned', 10, '+10'],
    ['formatSigned', -1, '−1'],
    ['formatSigned', 0, '0'],
    ['formatSigned', 0.01, '0'],
    ['formatPoints', -1, '−1 Point'],
    ['formatSignedPoints', 10, '+10 Points'],
    ['formatPercent', 0.756, '76%'],
  ] as const)('%s formats %s as "%s"', (formatterName, value, expected) => {
    expect(formatters[formatterName](value)).toBe(expected);
  });

  test('a missing value is a dash', () => {
    expect(formatters.formatPercent(null)).toBe('–');
  });

  test.each([
    [0, '0 B'],
    [1000, '1 kB'],
    [999_999, '1 MB'],
    [250e6, '250 MB'],
    [1.95e9, '1.95 GB'],
  ])('%i bytes is "%s"', (byteCount, expected) => {
    expect(formatters.formatBytes(byteCount)).toBe(expected);
  });

  test.each([
    [0, '00:00'],
    [59.9, '00:59'],
    [3432, '57:12'],
    [9000, '150:00'],
  ])('%d seconds on the clock is "%s"', (totalSeconds, expected) => {
    expect(formatters.formatClock(totalSeconds)).toBe(expected);
  });
});

test('joinFacts skips missing facts', () => {
  expect(joinFacts(['FWD', null, '', 'Riverside U12'])).toBe('FWD · Riverside U12');
});

test('an unsupported device language falls back to English', () => {
  expect(resolveLanguage('system', ['ja', null])).toBe('en');
});
