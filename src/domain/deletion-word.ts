const DELETION_WORDS = ['DELETE', 'EXCLUIR'];

/** Accepts the word of either language. Keyboards change its case and append a space. */
export function isDeletionWord(text: string): boolean {
  return DELETION_WORDS.includes(text.trim().toUpperCase());
}
