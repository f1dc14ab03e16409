// Each parser returns null for text that it cannot read with certainty.

/** Exactly three decimals are excluded from counts, since "1.000" and "1,000" can both mean a thousand. */
const COUNT_PATTERN = /^\+?(\d+)(?:[.,]0{1,2})?$/;
const RATING_PATTERN = /^\+?(\d+(?:[.,]\d+)?)(?: ?\/ ?10)?$/;
const MINUTE_UNIT_PATTERN = / ?(?:['’′]|m|mn|min[a-z]*\.?)$/i;
const ADDED_TIME_PATTERN = /^(\d+) ?\+ ?(\d+)$/;
const HOURS_MINUTES_SECONDS_PATTERN = /^0?(\d):([0-5]\d):[0-5]\d$/;
const HOURS_MINUTES_PATTERN = /^(\d) ?h ?([0-5]\d)?$/i;
/** Starts at 3 minutes, since "1:10" can also mean hours and minutes. */
const MINUTES_SECONDS_PATTERN = /^(0?[3-9]|[1-9]\d+):[0-5]\d$/;
const MINUTES_PER_HOUR = 60;

export function parseCount(text: string): number | null {
  const match = COUNT_PATTERN.exec(text);
  return match ? Number(match[1]) : null;
}

export function parseRating(text: string): number | null {
  const decimalText = RATING_PATTERN.exec(text)?.[1];
  return decimalText === undefined ? null : Number(decimalText.replace(',', '.'));
}

export function parseMinutes(text: string): number | null {
  const numberText = text.replace(MINUTE_UNIT_PATTERN, '');
  const addedTime = ADDED_TIME_PATTERN.exec(numberText);
  if (addedTime) return Number(addedTime[1]) + Number(addedTime[2]);
  const duration = HOURS_MINUTES_SECONDS_PATTERN.exec(numberText) ?? HOURS_MINUTES_PATTERN.exec(numberText);
  if (duration) return Number(duration[1]) * MINUTES_PER_HOUR + Number(duration[2] ?? 0);
  return parseCount(MINUTES_SECONDS_PATTERN.exec(numberText)?.[1] ?? numberText);
}
