import { MONTHS, WEEKDAYS } from './lexicon';

export const MONTH = `(?:${MONTHS.join('|')})`;
export const WEEKDAY = `(?:${WEEKDAYS.join('|')})`;
export const DAY = String.raw`\d\d?(?:st|nd|rd|th)?`;
/** Has one capture group. */
export const UNIT = '(day|week|fortnight|month|year)';

/**
 * A template tag for a regular expression over space-separated words. It matches whole
 * words only, also after `.*`, and ignores `# comments` and line breaks with their indentation.
 */
export function compilePattern(
  template: TemplateStringsArray,
  ...fragments: string[]
): RegExp {
  const source = String.raw(template, ...fragments)
    .replace(/( +# .*)?\n\s*/g, '')
    .replace(/\.\*(?=[\w(])/g, '.*\\b');
  return new RegExp(`(?<!\\S)(?:${source})(?!\\S)`);
}

export type Rewrite = readonly [pattern: RegExp, replacement: string];

/** Applies each rewrite to every match, in order. */
export function applyRewrites(
  text: string,
  rewrites: readonly Rewrite[],
): string {
  return rewrites.reduce(
    (result, [pattern, replacement]) =>
      result
        .replace(new RegExp(pattern, `${pattern.flags}g`), replacement)
        .replace(/\s+/g, ' ')
        .trim(),
    text,
  );
}
