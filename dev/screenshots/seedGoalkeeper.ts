import { sendChanges } from '../client/nodeReplica';
import { signInByEmail } from '../client/signIn';
import type { Ports } from '../ports';
import { buildPlayerSeason, OPPONENTS, type SamplePlayer } from '../sample/sampleSeason';

const GOALKEEPER: SamplePlayer = {
  fields: {
    id: 'a2e20693-6481-446a-acf6-f677dc2134e1',
    firstName: 'Isla',
    shirtNumber: 1,
    position: 'GK',
    teamName: 'Riverside U14',
  },
  age: 14,
  seed: 41,
  matchDay: 3,
  opponents: OPPONENTS.slice(5),
  minutesPlayedChoices: [35, 70, 70],
  actionsPerHour: { save: 5, passCompleted: 8, passLost: 2, interception: 1, clearance: 3 },
};

/** Adds a third player, whose card fills the Players screen. */
export async function seedGoalkeeper(ports: Ports, email: string): Promise<void> {
  await sendChanges(await signInByEmail(ports, email), buildPlayerSeason(GOALKEEPER, new Date()));
}
