const WORD_EXPANSIONS = new Map([
  ['st', 'saint'],
  ['ste', 'sainte'],
  ['ft', 'fort'],
  ['mt', 'mount'],
]);

/** Returns lower-case words without accents or punctuation. */
export function splitWords(text: string): string[] {
  const plainText = text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f'’ʻ]/g, '');
  return plainText.match(/[a-z0-9]+/g) ?? [];
}

export function expandWord(word: string): string {
  return WORD_EXPANSIONS.get(word) ?? word;
}

/** Whether `prefix` starts one of the expanded `words`, or is its abbreviation. */
export function hasWordWithPrefix(words: readonly string[], prefix: string): boolean {
  return words.some((word) => word.startsWith(prefix) || word === expandWord(prefix));
}
