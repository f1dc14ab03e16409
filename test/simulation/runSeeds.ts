import { parseArgs } from 'node:util';
import * as z from 'zod';
import { checkSeeds } from './checkSeeds';

const { values } = parseArgs({
  options: { seed: { type: 'string', default: '1' }, count: { type: 'string', default: '10000' } },
});
const { seed, count } = z
  .object({ seed: z.coerce.number().int(), count: z.coerce.number().int().min(1) })
  .parse(values);

void checkSeeds(seed, count).then(() => console.log(`Seeds ${seed} to ${seed + count - 1}: ${count} passed, 0 failed`));
