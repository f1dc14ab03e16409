/** Returns the `#rrggbb` colour `hexColor` with an alpha channel. `alpha` is from 0 to 1. */
export function addAlpha(hexColor: string, alpha: number): string {
  return (
    hexColor +
    Math.round(alpha * 255)
      .toString(16)
      .padStart(2, '0')
  );
}

/** Oranges and yellows lie below this hue, and turn brown and olive when darkened. */
const MIN_HUE = 135;
const MAX_HUE = 335;

/** Hashes `seed` to a hue from `MIN_HUE` to `MAX_HUE`, which is the same on every device. */
function getStableHue(seed: string): number {
  let hash = 0;
  for (let index = 0; index < seed.length; index += 1) {
    hash = (Math.imul(hash, 31) + seed.charCodeAt(index)) >>> 0;
  }
  return MIN_HUE + (hash % (MAX_HUE - MIN_HUE + 1));
}

/** Returns the two stops of the gradient for `seed`. `deep` carries light text, and `pale` carries dark text. */
export function getHueGradient(seed: string, shade: 'deep' | 'pale' = 'deep'): [string, string] {
  const startHue = getStableHue(seed);
  const endHue = (startHue + 50) % 360;
  return shade === 'deep'
    ? [`hsl(${startHue}, 55%, 29%)`, `hsl(${endHue}, 60%, 16%)`]
    : [`hsl(${startHue}, 55%, 78%)`, `hsl(${endHue}, 60%, 86%)`];
}
