/** HTML templates in which every interpolated string is escaped. */

export interface Html {
  readonly markup: string;
}

type HtmlValue = Html | string | number | null | false | readonly HtmlValue[];

function escapeText(text: string): string {
  // An HTML parser would turn a literal carriage return into a line feed.
  return text.replace(/[&<>"'\r]/g, (character) => `&#${character.charCodeAt(0)};`);
}

function renderValue(value: HtmlValue): string {
  if (value === null || value === false) return '';
  if (typeof value !== 'object') return escapeText(String(value));
  return 'markup' in value ? value.markup : value.map(renderValue).join('');
}

// Not named `html`: Prettier would reflow those templates, adding white space to users' text.
export function createHtml(literals: TemplateStringsArray, ...values: HtmlValue[]): Html {
  return {
    markup: literals.map((literal, index) => literal + renderValue(values[index] ?? null)).join(''),
  };
}
