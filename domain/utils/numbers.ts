export function calculateSum(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

export function calculateAverage(values: readonly number[]): number | null {
  return values.length === 0 ? null : calculateSum(values) / values.length;
}

export function clampNumber(value: number, min: number, max: number): number {
  return Math.min(Math.max(value, min), max);
}
