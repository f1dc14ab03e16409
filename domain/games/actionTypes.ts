export const ACTION_CATEGORIES = ['attacking', 'passing', 'dribbling', 'defending'] as const;
export type ActionCategory = (typeof ACTION_CATEGORIES)[number];

interface ActionDefinition {
  /** Null for a goalkeeper's save, which enters no category's tally. */
  readonly category: ActionCategory | null;
  readonly weight: number;
}

/** Drives the buttons, scorecard, validation, Points, import and export. Key order is display order. */
export const ACTION_DEFINITIONS = {
  goal: { category: 'attacking', weight: 10 },
  assist: { category: 'attacking', weight: 6 },
  shotOnTarget: { category: 'attacking', weight: 3 },
  shotOffTarget: { category: 'attacking', weight: 1 },
  keyPass: { category: 'passing', weight: 3 },
  passCompleted: { category: 'passing', weight: 1 },
  passLost: { category: 'passing', weight: -1 },
  dribbleWon: { category: 'dribbling', weight: 2 },
  dribbleLost: { category: 'dribbling', weight: -1 },
  tackleWon: { category: 'defending', weight: 3 },
  interception: { category: 'defending', weight: 2 },
  clearance: { category: 'defending', weight: 1 },
  errorLeadingToGoal: { category: 'defending', weight: -5 },
  save: { category: null, weight: 0 },
} as const satisfies Record<string, ActionDefinition>;

export type ActionType = keyof typeof ACTION_DEFINITIONS;

export const ACTION_TYPES = Object.keys(ACTION_DEFINITIONS) as readonly ActionType[];

export function getActionTypes(category: ActionCategory): readonly ActionType[] {
  return ACTION_TYPES.filter((type) => ACTION_DEFINITIONS[type].category === category);
}
