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

const NON_ASCII_OR_APOSTROPHE_PATTERN = /[^ -&(-~]/;

/** Lists what a word must start with to match `prefix`: itself, or its other spelling. */
function listSpellings(prefix: string): string[] {
  const abbreviations = [...WORD_EXPANSIONS]
    .filter(([, longForm]) => longForm.startsWith(prefix))
    .map(([abbreviation]) => `${abbreviation}\\b`);
  const longForm = WORD_EXPANSIONS.get(prefix);
  return [prefix, ...abbreviations, ...(longForm ? [`${longForm}\\b`] : [])];
}

/**
 * Returns a test of whether each word of `query` starts a word of a name, by the rules of
 * `hasWordWithPrefix`. It splits only names that need normalizing, so it can scan the directory.
 */
export function createNameMatcher(query: string): (name: string) => boolean {
  const patterns = splitWords(query).map(
    (prefix) => new RegExp(`\\b(?:${listSpellings(prefix).join('|')})`, 'i'),
  );
  return (name) => {
    const text = NON_ASCII_OR_APOSTROPHE_PATTERN.test(name) ? splitWords(name).join(' ') : name;
    return patterns.length > 0 && patterns.every((pattern) => pattern.test(text));
  };
}
