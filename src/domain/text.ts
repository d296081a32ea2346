/** Text rules that match the server's. */

// The server also treats the separator controls and U+0085 as white space.
const NON_BLANK_CHARACTER = /[^\s\u001c-\u001f\u0085]/;
const NUL_OR_LONE_SURROGATE = /^[\0\ud800-\udfff]$/;

export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

/** Removes NUL and lone surrogates, which the server cannot store. */
export function sanitizeText(text: string): string {
  return Array.from(text)
    .filter((codePoint) => !NUL_OR_LONE_SURROGATE.test(codePoint))
    .join('');
}

export function isBlank(text: string): boolean {
  return !NON_BLANK_CHARACTER.test(sanitizeText(text));
}

/** The text as the server stores it: untrimmed, or null when it is blank. */
export function normalizeText(text: string): string | null {
  return isBlank(text) ? null : sanitizeText(text);
}

export function getFirstLine(text: string): string {
  return text.trim().split(/[\r\n]/, 1)[0] ?? '';
}
