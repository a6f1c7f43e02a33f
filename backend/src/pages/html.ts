import { htmlEscape } from 'escape-goat';

/** Markup that needs no further escaping. */
export interface Html {
  markup: string;
}

type HtmlValue = Html | Html[] | string | false | null | undefined;

function toMarkup(value: HtmlValue): string {
  if (!value) return '';
  if (typeof value === 'string') return htmlEscape(value);
  return Array.isArray(value) ? value.map(toMarkup).join('') : value.markup;
}

/** A template tag that escapes every interpolated string. */
export function html(literals: TemplateStringsArray, ...values: HtmlValue[]): Html {
  return { markup: literals.map((literal, index) => literal + toMarkup(values[index])).join('') };
}
