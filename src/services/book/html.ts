import { escapeHtml } from '../../../domain/utils/escapeHtml';

/** Markup that is safe to insert as it is. */
export interface Html {
  readonly markup: string;
}

type HtmlValue = Html | string | number | false | null | HtmlValue[];

function serializeValue(value: HtmlValue | undefined): string {
  if (value === undefined || value === null || value === false) return '';
  if (Array.isArray(value)) return value.map(serializeValue).join('');
  // The embedded fonts have precomposed accented letters, but not every combining mark.
  return typeof value === 'object' ? value.markup : escapeHtml(String(value).normalize());
}

/** A template tag that escapes every interpolated string. As in JSX, null and false render nothing. */
export function html(literals: TemplateStringsArray, ...values: HtmlValue[]): Html {
  return { markup: literals.map((literal, index) => literal + serializeValue(values[index])).join('') };
}
