const WORD_PATTERN = /[0-9A-Za-zÀ-ÖØ-öø-ÿ]+/g;

/** The first characters of the first two words of `name`: "M.S. Tuesdays" gives "MS". */
export function getInitials(name: string): string {
  const words = name.normalize('NFC').match(WORD_PATTERN) ?? [];
  return words
    .slice(0, 2)
    .map((word) => word.charAt(0).toUpperCase())
    .join('');
}
