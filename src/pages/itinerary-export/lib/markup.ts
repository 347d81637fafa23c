import escapeHtml from 'escape-html';

/** HTML or XML source that is interpolated as it is. */
export type Markup = { source: string };

type MarkupValue = Markup | string | number | false | null | undefined | MarkupValue[];

// Control characters and unpaired surrogates, which XML 1.0 does not allow even when escaped.
const INVALID_CHARACTERS = /[^\t\n\r\u0020-\uD7FF\uE000-\uFFFD\u{10000}-\u{10FFFF}]/gu;

function serialiseValue(value: MarkupValue): string {
  if (value === null || value === undefined || value === false) return '';
  if (Array.isArray(value)) return value.map(serialiseValue).join('');
  if (typeof value === 'object') return value.source;
  return escapeHtml(String(value).replace(INVALID_CHARACTERS, ''));
}

/** Template tag for HTML and XML that escapes every interpolated string. */
export function markup(literals: TemplateStringsArray, ...values: MarkupValue[]): Markup {
  let source = '';
  literals.forEach((literal, index) => {
    source += literal + serialiseValue(values[index]);
  });
  return { source };
}

/** Marks `source`, which must hold no unescaped user text, as markup. */
export function trustMarkup(source: string): Markup {
  return { source };
}
