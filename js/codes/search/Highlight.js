import {likeness} from './rank/Hits.js';
import {wordsOf} from './text/Phrases.js';

/** Cuts a text into {text, matched} parts, by the `terms` of a search's answer. */
export function highlight(text, terms) {
  const parts = [];
  let end = 0;
  for (const {word, start, text: written} of terms.length > 0 ? wordsOf(text) : []) {
    if (terms.some((term) => likeness(word, term) !== undefined)) {
      parts.push({text: text.slice(end, start), matched: false}, {text: written, matched: true});
      end = start + written.length;
    }
  }
  parts.push({text: text.slice(end), matched: false});
  return parts.filter((part) => part.text !== '');
}
