import fc from 'fast-check';
import { MemoryAccountStore } from '../support/memory/memoryAccountStore';
import { Simulation, type SimulationOptions } from './simulation';
import { scenarioArbitrary } from './steps';

interface CheckOptions {
  /** Called for each run. The default is an empty in-memory store. */
  createOptions?: () => Partial<SimulationOptions>;
  shouldShrink?: boolean;
}

/** Runs the scenario of each seed. On a failure it rejects with the seed and the shrunk scenario. */
export async function checkSeeds(
  firstSeed: number,
  seedCount: number,
  { createOptions, shouldShrink = true }: CheckOptions = {},
) {
  const property = fc.asyncProperty(scenarioArbitrary, (scenario) =>
    new Simulation(scenario, { store: new MemoryAccountStore(), uid: 'parent', ...createOptions?.() }).run(),
  );
  for (let seed = firstSeed; seed < firstSeed + seedCount; seed += 1) {
    await fc.assert(property, { seed, numRuns: 1, unbiased: true, endOnFailure: !shouldShrink });
  }
}
