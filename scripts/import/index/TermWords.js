import {essentialText, plainWords} from '../../../js/codes/index/Titles.js';

const IGNORED = new Set(['nec', 'nos', 'of', 'the', 'and', 'or', 'to']);

export const wordsOf = (text) => plainWords(text).filter((word) => !IGNORED.has(word));

/** Enough to join a plural or an adjective to its noun: arteries, artery; retinal, retina. */
export const stem = (word) => word.replace(/ies$/, 'y').replace(/(?<=...)(als?|es|as?|e|(?<!s)s)$/, '');

/** Equal for two names that differ only in case, number, modifiers or the order of their words. */
export const nameKey = (text) => wordsOf(essentialText(text)).map(stem).sort().join(' ');
