import { clampNumber } from '../../domain/utils/numbers';

export const POSTER_PIXEL_WIDTH = 1080;

/** The square artwork of a poster or book cover with no photo: a tilted pitch behind the shirt number. */
export const ARTWORK = {
  size: 100,
  transform: 'translate(71 34) rotate(14)',
  markingsPath: [
    'M0 -80V-22M0 22V90', // halfway line
    'M-22 0a22 22 0 1 0 44 0a22 22 0 1 0 -44 0', // centre circle
    'M-90 -38H-56V38H-90', // penalty area
    'M-56 -14a17 17 0 0 1 0 28', // penalty arc
  ].join(''),
  markingsWidth: 0.45,
  markingsOpacity: 0.22,
  stripesPath: [-84, -56, -28, 0, 28].map((x) => `M${x} -80h14V90h-14Z`).join(''),
  stripesOpacity: 0.04,
  /** The box encloses the centre circle. */
  monogram: { left: 49, top: 12, boxSize: 44, fontSize: 30 },
} as const;

const FULL_SIZE_NAME_LENGTH = 10;
const MIN_NAME_SCALE = 0.4;

/** Returns the factor for the font size of a headline `name`. At the minimum, 60 characters take two lines. */
export function calculateNameScale(name: string): number {
  return clampNumber(FULL_SIZE_NAME_LENGTH / name.length, MIN_NAME_SCALE, 1);
}
