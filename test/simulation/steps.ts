import fc from 'fast-check';
import { ACTION_TYPES } from '../../domain/games/actionTypes';
import { PLANS } from '../../domain/account/plans';
import { HOUR_MS } from '../../domain/utils/time';

const PHONE_COUNT = 3;
const MAX_CLOCK_OFFSET_MS = 2.5 * HOUR_MS;

/** The relative frequency of each kind of step. */
const STEP_WEIGHTS = {
  addPlayer: 3,
  deletePlayer: 1,
  startGame: 6,
  editGame: 3,
  finishGame: 4,
  deleteGame: 1,
  logActions: 22,
  editAction: 2,
  deleteAction: 3,
  moveAction: 2,
  addEntry: 2,
  addMedia: 3,
  deleteMedia: 1,
  resolveParkedGroup: 3,
  upload: 5,
  sync: 24,
  deliverDelayed: 5,
  scheduleKill: 5,
  restart: 3,
  backUp: 2,
  restoreBackup: 1,
  fillStorage: 2,
  freeStorage: 2,
  changePlan: 2,
  advanceTime: 3,
};

type StepKind = keyof typeof STEP_WEIGHTS;

const NETWORK_FAULTS = [
  'none',
  'none',
  'none',
  'lostRequest',
  'lateRequest',
  'repeatedRequest',
  'lostReply',
  'lateReply',
] as const;
export type NetworkFault = (typeof NETWORK_FAULTS)[number];

const stepArbitrary = fc.record({
  kind: fc.oneof(
    ...Object.entries(STEP_WEIGHTS).map(([kind, weight]) => ({ arbitrary: fc.constant(kind as StepKind), weight })),
  ),
  phoneIndex: fc.nat(PHONE_COUNT - 1),
  /** Selects the record that the step acts on. */
  targetIndex: fc.nat(20),
  /** The step's count, minute, rating or duration. */
  amount: fc.nat(30),
  actionType: fc.constantFrom(...ACTION_TYPES),
  /** The fault of each of the step's calls, in order. */
  faults: fc.array(fc.constantFrom(...NETWORK_FAULTS), { maxLength: 4 }),
});

export const scenarioArbitrary = fc.record({
  plan: fc.constantFrom(...PLANS),
  clockOffsetsMs: fc.array(fc.integer({ min: -MAX_CLOCK_OFFSET_MS, max: MAX_CLOCK_OFFSET_MS }), {
    minLength: PHONE_COUNT,
    maxLength: PHONE_COUNT,
  }),
  pullLimits: fc.record({
    pageBytes: fc.constantFrom(1, 2000, 1_000_000),
    recordsPerQuery: fc.integer({ min: 1, max: 5 }),
  }),
  steps: fc.array(stepArbitrary, { maxLength: 200, size: 'max' }),
});

type ValueOf<Arbitrary> = Arbitrary extends fc.Arbitrary<infer Value> ? Value : never;
export type Step = ValueOf<typeof stepArbitrary>;
export type Scenario = ValueOf<typeof scenarioArbitrary>;

export function pickTarget<Item>(items: readonly Item[], index: number): Item | undefined {
  return items[index % items.length];
}
