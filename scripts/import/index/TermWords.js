const IGNORED = new Set(['nec', 'nos', 'of', 'the', 'and', 'or', 'to']);
const MODIFIER = /\((?:[^()]|\([^()]*\))*\)|\[.*?\]/g;

/** A title or reference without its nonessential modifiers and bracketed synonyms. */
export const essentialText = (text) => text.replace(MODIFIER, '');

export const wordsOf = (text) =>
  text
    .normalize('NFD')
    .toLowerCase()
    .replace(/\p{M}|'s?\b/gu, '')
    .split(/[^a-z\d]+/)
    .filter((word) => word && !IGNORED.has(word));

/** Enough to join a plural or an adjective to its noun: arteries, artery; retinal, retina. */
export const stem = (word) => word.replace(/ies$/, 'y').replace(/(?<=...)(als?|es|as?|e|(?<!s)s)$/, '');

/** Equal for two names that differ only in case, number, modifiers or the order of their words. */
export const nameKey = (text) => wordsOf(essentialText(text)).map(stem).sort().join(' ');
