import { i18n, loadLocale } from '../i18n';
import type { Language } from '../i18n/languages';

const MINUS_SIGN = '\u2212';
const MISSING_VALUE = '\u2013';
const BYTE_UNITS = [
  { name: 'terabyte', size: 1e12 },
  { name: 'gigabyte', size: 1e9 },
  { name: 'megabyte', size: 1e6 },
  { name: 'kilobyte', size: 1e3 },
] as const;

/** A null `value` is formatted as a dash. */
export interface NumberFormatters {
  /** "1,204", "−3" */
  formatInteger: (value: number | null) => string;
  /** "7.0": always one decimal. */
  formatDecimal: (value: number | null) => string;
  /** "9", "26.6": at most one decimal. */
  formatNumber: (value: number | null) => string;
  /** "+10", "−1", "0" */
  formatSigned: (value: number | null) => string;
  /** "13 Points", "−1 Point" */
  formatPoints: (points: number) => string;
  /** "+10 Points" */
  formatSignedPoints: (points: number) => string;
  /** "76%" for 0.76. */
  formatPercent: (ratio: number | null) => string;
  /** "1.95 GB": powers of ten, to three significant digits. */
  formatBytes: (byteCount: number) => string;
  /** "57:12", "03:05". Minutes do not roll over into hours. */
  formatClock: (totalSeconds: number) => string;
}

function createFormatter(language: Language, options: Intl.NumberFormatOptions): (value: number | null) => string {
  const numberFormat = new Intl.NumberFormat(loadLocale(language).localeTag, options);
  const zero = numberFormat.format(0);
  return (value) => {
    if (value === null) return MISSING_VALUE;
    const magnitude = numberFormat.format(Math.abs(value));
    return value < 0 && magnitude !== zero ? MINUS_SIGN + magnitude : magnitude;
  };
}

function formatClock(totalSeconds: number): string {
  const wholeSeconds = Math.max(0, Math.floor(totalSeconds));
  return [Math.floor(wholeSeconds / 60), wholeSeconds % 60].map((part) => String(part).padStart(2, '0')).join(':');
}

export function createNumberFormatters(language: Language): NumberFormatters {
  const formatAnyInteger = createFormatter(language, { maximumFractionDigits: 0 });
  const formatNumber = createFormatter(language, { maximumFractionDigits: 1 });
  const formatUnitCount = createFormatter(language, { maximumFractionDigits: 2 });

  function formatInteger(value: number | null): string {
    // Intl is slow, and every supported language writes these as plain digits.
    const digits = String(value);
    return /^\d{1,3}$/.test(digits) ? digits : formatAnyInteger(value);
  }

  function formatSigned(value: number | null): string {
    const text = formatNumber(value);
    return value !== null && value > 0 && text !== '0' ? `+${text}` : text;
  }

  function addPointsUnit(points: number, pointsText: string): string {
    return i18n.t('pointsCount', { ns: 'games', lng: language, count: Math.abs(points), points: pointsText });
  }

  function formatBytes(byteCount: number): string {
    // Rounding comes before the choice of unit, so that 999,999 bytes is "1 MB" and not "1,000 kB".
    const roundedCount = Number(byteCount.toPrecision(3));
    const unit = BYTE_UNITS.find(({ size }) => roundedCount >= size) ?? ({ name: 'byte', size: 1 } as const);
    return i18n.t(`units.${unit.name}`, { lng: language, value: formatUnitCount(roundedCount / unit.size) });
  }

  return {
    formatInteger,
    formatDecimal: createFormatter(language, { minimumFractionDigits: 1, maximumFractionDigits: 1 }),
    formatNumber,
    formatSigned,
    formatPoints: (points) => addPointsUnit(points, formatInteger(points)),
    formatSignedPoints: (points) => addPointsUnit(points, formatSigned(points)),
    formatPercent: createFormatter(language, { style: 'percent' }),
    formatBytes,
    formatClock,
  };
}
