import { COMPETITIONS, VENUES } from '../schemas';

/** The option of the `player` question that selects every row, whatever its name. */
export const ALL_ROWS = '*';

const NAMES_FROM_SHEET: readonly string[] = [];
const YES_OR_NO = ['yes', 'no'] as const;
const ATTEMPT_OPTIONS = ['success', 'failure', 'ignore'] as const;

const OVERLAP_KINDS = ['shotsIncludeGoals', 'keyPassesIncludeAssists', 'passesIncludeAssists'] as const;
export type OverlapKind = (typeof OVERLAP_KINDS)[number];

const OPTIONS_BY_KIND = {
  player: NAMES_FROM_SHEET,
  ownTeam: NAMES_FROM_SHEET,
  dateOrder: ['dayFirst', 'monthFirst', 'yearFirst'],
  scoreOrder: ['ownFirst', 'homeFirst'],
  shotsIncludeGoals: YES_OR_NO,
  keyPassesIncludeAssists: YES_OR_NO,
  passesIncludeAssists: YES_OR_NO,
  shotAttempts: ATTEMPT_OPTIONS,
  passAttempts: ATTEMPT_OPTIONS,
  dribbleAttempts: ATTEMPT_OPTIONS,
  ratingStep: ['round', 'ignore'],
  competition: COMPETITIONS,
  venue: VENUES,
} as const;

/** The chosen option, by question id. */
export type Answers = Readonly<Record<string, string>>;

export type QuestionKind = keyof typeof OPTIONS_BY_KIND;
export type QuestionOption<Kind extends QuestionKind> = (typeof OPTIONS_BY_KIND)[Kind][number];

interface QuestionOf<Kind extends QuestionKind> {
  /** The kind, followed by `:` and the lower-case subject if there is one. */
  readonly id: string;
  readonly kind: Kind;
  readonly options: readonly QuestionOption<Kind>[];
  /** The first line that raised the question, and the text there. */
  readonly line: number;
  readonly example: string;
}

export type Question = { [Kind in QuestionKind]: QuestionOf<Kind> }[QuestionKind];

export interface QuestionRequest<Kind extends QuestionKind> {
  readonly kind: Kind;
  /** Set when each distinct value needs its own answer. */
  readonly subject?: string;
  readonly example?: string;
  readonly options?: readonly QuestionOption<Kind>[];
  /** Lets reading continue until there is an answer, so that all questions are found in one pass. Never saved. */
  readonly provisionalAnswer: QuestionOption<Kind>;
}

export function createQuestion(request: QuestionRequest<QuestionKind>, line: number): Question {
  const { kind, subject, example = subject ?? '', options = OPTIONS_BY_KIND[kind] } = request;
  const id = subject === undefined ? kind : `${kind}:${subject.toLowerCase()}`;
  return { id, kind, options, line, example } as Question;
}

export function createOverlapAnswers(answer: string): Answers {
  return Object.fromEntries(OVERLAP_KINDS.map((kind) => [kind, answer]));
}

/** Returns undefined unless `answers` holds one of the question's options. */
export function findAnswer({ id, options }: Question, answers: Answers): string | undefined {
  return options.find((option) => option === answers[id]);
}

export function findOpenQuestions(questions: readonly Question[], answers: Answers): Question[] {
  return questions.filter((question) => findAnswer(question, answers) === undefined);
}
