const COMBINING_MARKS = /[\u0300-\u036f]/g;
// People leave the periods out of initials, and iOS replaces a typed apostrophe with a curly one.
const IGNORED_PUNCTUATION = /[.'’]/g;

function normalizeForSearch(text: string): string {
  return text
    .normalize('NFD')
    .replace(COMBINING_MARKS, '')
    .replace(IGNORED_PUNCTUATION, '')
    .toLowerCase();
}

/** Whether `text` contains every word of `query`, in any order, ignoring case and accents. */
export function matchesQuery(text: string, query: string): boolean {
  const normalizedText = normalizeForSearch(text);
  return normalizeForSearch(query)
    .split(/\s+/)
    .every((word) => normalizedText.includes(word));
}
