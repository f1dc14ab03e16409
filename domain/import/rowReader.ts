import { isBlank } from './cellWords';
import { getColumnLabel } from './columnMapping';
import { parseDate, type ParsedDate } from './parseDate';
import {
  createQuestion,
  findAnswer,
  type Question,
  type QuestionKind,
  type QuestionOption,
  type QuestionRequest,
} from './questions';
import type { ImportDefaults, ImportField, ImportSettings, RowProblem, Sheet, SheetRow, SkipReason } from './types';

/** The row is skipped; the rest of the sheet is still read. */
export class RowError extends Error {
  constructor(readonly problem: RowProblem) {
    super(`The row was skipped with reason=${problem.reason}`);
  }
}

/** Reads the cells of one row by field, and records the questions and defaults on which the result depends. */
export class RowReader {
  readonly date: ParsedDate;
  readonly questions: Question[] = [];
  readonly openQuestionIds: string[] = [];
  readonly defaultedFields: (keyof ImportDefaults)[] = [];

  constructor(
    readonly sheet: Sheet,
    readonly row: SheetRow,
    readonly settings: ImportSettings,
  ) {
    this.date = parseDate(this.getText('date'));
  }

  hasColumn(field: ImportField): boolean {
    return this.settings.mapping.includes(field);
  }

  /** Returns an empty string when `field` has no column. */
  getText(field: ImportField): string {
    return this.row.cells[this.settings.mapping.indexOf(field)] ?? '';
  }

  /** Returns null for a blank cell, and throws with `reason` for one that `parseText` cannot read. */
  readValue<Value>(field: ImportField, parseText: (text: string) => Value | null, reason: SkipReason): Value | null {
    const text = this.getText(field);
    if (isBlank(text)) return null;
    const value = parseText(text);
    if (value === null) throw this.createError(reason, field);
    return value;
  }

  getDefault<Field extends keyof ImportDefaults>(field: Field): ImportDefaults[Field] {
    this.defaultedFields.push(field);
    return this.settings.defaults[field];
  }

  askQuestion<Kind extends QuestionKind>(request: QuestionRequest<Kind>): QuestionOption<Kind> {
    const question = createQuestion(request, this.row.line);
    const answer = findAnswer(question, this.settings.answers) as QuestionOption<Kind> | undefined;
    this.questions.push(question);
    if (answer === undefined) this.openQuestionIds.push(question.id);
    return answer ?? request.provisionalAnswer;
  }

  createError(reason: SkipReason, field: ImportField): RowError {
    const column = this.sheet.columns[this.settings.mapping.indexOf(field)];
    return new RowError({ reason, column: column && getColumnLabel(column), value: this.getText(field) });
  }
}
