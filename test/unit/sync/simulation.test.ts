import type { SyncRequest } from '../../../domain/sync/protocol';
import { handleSync } from '../../../functions/src/sync/handleSync';
import { checkSeeds } from '../../simulation/checkSeeds';

const SEEDS_PER_TEST = 50;
const TEST_TIMEOUT_MS = 120_000;

test.each([1, 51, 101, 151, 201, 251])(
  `every invariant holds for ${SEEDS_PER_TEST} seeds from %i`,
  async (firstSeed) => {
    await expect(checkSeeds(firstSeed, SEEDS_PER_TEST)).resolves.toBeUndefined();
  },
  TEST_TIMEOUT_MS,
);

describe('the simulation detects a server that', () => {
  function checkBrokenServer(createHandler: () => typeof handleSync) {
    return checkSeeds(1, SEEDS_PER_TEST, {
      createOptions: () => ({ syncHandler: createHandler() }),
      shouldShrink: false,
    });
  }

  test('skips actions by sequence number', async () => {
    const check = checkBrokenServer(() => {
      let highestClientSeq = 0;
      return async (dependencies, caller, data, pullLimits) => {
        const request = data as SyncRequest;
        const skippedOps = request.ops.filter(
          ({ entity, clientSeq }) => entity === 'action' && clientSeq <= highestClientSeq,
        );
        const ops = request.ops.filter((operation) => !skippedOps.includes(operation));
        highestClientSeq = Math.max(highestClientSeq, ...ops.map((operation) => operation.clientSeq));
        const reply = await handleSync(dependencies, caller, { ...request, ops }, pullLimits);
        return {
          ...reply,
          results: [...reply.results, ...skippedOps.map(({ id }) => ({ id, outcome: 'applied' as const }))],
        };
      };
    });
    await expect(check).rejects.toMatchObject({ cause: { message: expect.stringContaining('is lost') } });
  });

  test('advances the cursor past records that it did not send', async () => {
    const check = checkBrokenServer(() => async (...parameters) => {
      const reply = await handleSync(...parameters);
      return { ...reply, cursor: reply.account.version };
    });
    await expect(check).rejects.toMatchObject({
      cause: { message: expect.stringContaining('differs from the server') },
    });
  });
});
