import type { TFunction } from 'i18next';
import type { Player } from '../../domain/records';
import { joinFacts } from './format';

/** Returns "FWD · Riverside U12", preceded by the shirt number when a photo covers it on the portrait. */
export function describePlayer(t: TFunction<'players'>, player: Player): string {
  const { shirtNumber, photoMediaId, position, teamName } = player;
  const showsShirtNumber = photoMediaId !== null && shirtNumber !== null;
  return joinFacts([showsShirtNumber && t('shirtNumber', { shirtNumber }), t(`position.${position}`), teamName]);
}

/** Returns the shirt number, or the first code point of the name when there is none. */
export function getPlayerMonogram({ shirtNumber, firstName }: Pick<Player, 'shirtNumber' | 'firstName'>): string {
  const [initial = ''] = firstName.normalize();
  return shirtNumber === null ? initial.toUpperCase() : String(shirtNumber);
}
