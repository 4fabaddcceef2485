import {quantitiesIn} from '../text/Quantities.js';
import {splitWords} from '../text/Words.js';

/** A word in the place of another, or of a mark. */
export const standingFor = (word, meaning) => ({...word, spelling: meaning, word: meaning, quantity: undefined});

/** Words, with each measure as one that has its `quantity`. */
function wordsOf(text) {
  const quantities = quantitiesIn(text);
  let end = 0;
  return splitWords(text).flatMap((word) => {
    if (word.start < end) {
      return [];
    }
    const quantity = quantities.find((each) => each.start < word.end && word.start < each.end);
    const start = Math.max(end, quantity?.start ?? word.start);
    const gap = text.slice(end, start);
    end = quantity?.end ?? word.end;
    return {text: text.slice(start, end), start, end, spelling: word.spelling, word: word.word, gap, quantity};
  });
}

function breakIn(gap, previous) {
  if (gap === ' ' || gap === '-') {
    return undefined;
  }
  if (/[\n;|•]/.test(gap)) {
    return 'line';
  }
  // Not the stop of "E. coli" or "St. Louis".
  if (gap.includes('\t') || (/[.?!]\s/.test(gap) && !/^([a-z]|st|vs|dr)$/.test(previous.spelling))) {
    return 'sentence';
  }
  return /[,:()]|\s-|-\s|--/.test(gap) ? 'comma' : undefined;
}

/** The stretches of words between punctuation, each with the `link` before it and the `gapAfter` it. */
export function stretchesOf(text) {
  const stretches = [];
  wordsOf(text).forEach((word, index, words) => {
    const link = index === 0 ? 'line' : breakIn(word.gap, words[index - 1]);
    if (link) {
      stretches.push({link, words: [], gapAfter: ''});
    }
    const stretch = stretches[stretches.length - 1];
    stretch.gapAfter = text.slice(word.end, words[index + 1]?.start);
    // "?PE" and "PE?" both put it in doubt.
    const doubt = (isMarked) => (isMarked ? [{...standingFor(word, 'questionable'), text: '?', gap: ''}] : []);
    const isMarkedBefore = index === 0 ? word.gap.includes('?') : /.\?\s*$/s.test(word.gap);
    const isMarkedAfter =
      index + 1 === words.length ? /^\W*\?/.test(stretch.gapAfter) : /^(\?| ?\(\?\)| \?[,;\n])/.test(stretch.gapAfter);
    stretch.words.push(...doubt(isMarkedBefore), word, ...doubt(isMarkedAfter));
  });
  return stretches;
}
