import { buildScorecard } from '../../domain/games/scorecard';
import { replaySeason } from '../../dev/replay/replaySeason';
import { readSeasonFile } from '../../dev/replay/seasonFile';
import { createSignedInClient } from '../support/emulator/accounts';
import { getSeasonPath, HAS_SAMPLES, readRawSeason, SEASON_FILE_NAMES } from '../support/data/sampleSeasons';

const REPLAY_TIMEOUT_MS = 60_000;
const testWithSamples = HAS_SAMPLES ? test : test.skip;

testWithSamples.each(SEASON_FILE_NAMES)(
  'every replayed game of %s has the expected Points and category totals',
  async (fileName) => {
    const games = await replaySeason(await createSignedInClient(), await readSeasonFile(getSeasonPath(fileName)));

    const figures = games.map((game) => {
      const { attacking, passing, dribbling, defending } = buildScorecard([game]).categories;
      return {
        points: game.points,
        attacking: attacking.actionCount,
        passing: passing.actionCount,
        dribbling: dribbling.actionCount,
        defending: defending.actionCount,
      };
    });
    expect(figures).toEqual(readRawSeason(fileName).games.map((game) => game.expected));
  },
  REPLAY_TIMEOUT_MS,
);
