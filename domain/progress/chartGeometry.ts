import { calculateAverage, clampNumber } from '../utils/numbers';

const MAX_TICK_INTERVAL_COUNT = 4;
const TICK_STEP_FACTORS = [1, 2, 5];
/** A longer series is too dense to read game by game, so it gets a moving average. */
export const MAX_SPARSE_VALUE_COUNT = 60;
export const MOVING_AVERAGE_WINDOW = 10;

interface ChartFrame {
  readonly width: number;
  readonly height: number;
  /** The margin on every side that keeps markers inside the frame. */
  readonly inset: number;
  /** Whether the scale includes 0. Defaults to true. */
  readonly includesZero?: boolean;
}

interface ChartPoint {
  readonly x: number;
  readonly y: number;
}

interface ChartTick {
  readonly value: number;
  readonly y: number;
}

/** Coordinates have their origin at the top left of the frame. Paths are SVG path data. */
export interface ChartGeometry {
  readonly points: readonly ChartPoint[];
  readonly linePath: string;
  /** The region between the line and 0, or the bottom of a scale that excludes 0. */
  readonly areaPath: string;
  /** Null unless there are more than `MAX_SPARSE_VALUE_COUNT` values. */
  readonly movingAveragePath: string | null;
  readonly ticks: readonly ChartTick[];
  readonly min: number;
  readonly max: number;
  readonly average: number;
  readonly averageY: number;
  /** Null unless a value is negative. */
  readonly zeroY: number | null;
}

/** Returns at least two ascending integers that span `min` to `max`, in steps of 1, 2 or 5 times a power of ten. */
function calculateTickValues(min: number, max: number): number[] {
  const minStep = Math.max((max - min) / MAX_TICK_INTERVAL_COUNT, 1);
  const magnitude = 10 ** Math.floor(Math.log10(minStep));
  const step = magnitude * (TICK_STEP_FACTORS.find((factor) => factor * magnitude >= minStep) ?? 10);
  let firstIndex = Math.floor(min / step);
  let lastIndex = Math.ceil(max / step);
  if (firstIndex === lastIndex) {
    if (firstIndex > 0) firstIndex -= 1;
    else lastIndex += 1;
  }
  return Array.from({ length: lastIndex - firstIndex + 1 }, (_, offset) => (firstIndex + offset) * step);
}

function buildLinePath(points: readonly ChartPoint[]): string {
  const roundCoordinate = (coordinate: number): number => Math.round(coordinate * 10) / 10;
  return points
    .map(({ x, y }, index) => `${index === 0 ? 'M' : 'L'}${roundCoordinate(x)} ${roundCoordinate(y)}`)
    .join('');
}

/** Returns null when `values` is empty. A single value is centred horizontally. */
export function buildChartGeometry(values: readonly number[], frame: ChartFrame): ChartGeometry | null {
  const average = calculateAverage(values);
  if (average === null) return null;

  const { width, height, inset, includesZero = true } = frame;
  const min = values.reduce((left, right) => Math.min(left, right));
  const max = values.reduce((left, right) => Math.max(left, right));
  const tickValues = includesZero
    ? calculateTickValues(Math.min(min, 0), Math.max(max, 0))
    : calculateTickValues(min, max);
  const scaleMin = Math.min(...tickValues);
  const scaleMax = Math.max(...tickValues);
  const lastIndex = values.length - 1;

  const getX = (index: number): number =>
    lastIndex === 0 ? width / 2 : inset + (index / lastIndex) * (width - 2 * inset);
  const getY = (value: number): number => inset + ((scaleMax - value) / (scaleMax - scaleMin)) * (height - 2 * inset);

  function buildMovingAveragePath(): string {
    const windowStarts = Array.from({ length: values.length - MOVING_AVERAGE_WINDOW + 1 }, (_, index) => index);
    return buildLinePath(
      windowStarts.map((start) => ({
        x: getX(start + MOVING_AVERAGE_WINDOW - 1),
        y: getY(calculateAverage(values.slice(start, start + MOVING_AVERAGE_WINDOW)) ?? 0),
      })),
    );
  }

  const points = values.map((value, index) => ({ x: getX(index), y: getY(value) }));
  const linePath = buildLinePath(points);
  const baselineY = getY(clampNumber(0, scaleMin, scaleMax));
  return {
    points,
    linePath,
    areaPath: `${linePath}V${baselineY}H${getX(0)}Z`,
    movingAveragePath: values.length > MAX_SPARSE_VALUE_COUNT ? buildMovingAveragePath() : null,
    ticks: tickValues.map((value) => ({ value, y: getY(value) })),
    min,
    max,
    average,
    averageY: getY(average),
    zeroY: min < 0 && scaleMax >= 0 ? getY(0) : null,
  };
}

/** Returns the index of the value drawn nearest to `x`, which may lie outside the frame. */
export function findNearestIndex(x: number, valueCount: number, { width, inset }: ChartFrame): number {
  const lastIndex = valueCount - 1;
  const index = Math.round(((x - inset) / (width - 2 * inset)) * lastIndex);
  return clampNumber(index, 0, lastIndex);
}
