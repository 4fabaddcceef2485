import chart from '../../../../json/search/chart.json' with {type: 'json'};
import {quantitiesIn} from '../text/Quantities.js';
import {isOfCare, kindOf} from '../text/WordKinds.js';
import {splitWords} from '../text/Words.js';
import {withoutNoise} from './Noise.js';

const [LETTERED, TESTS] = [chart.lettered, chart.tests].map((words) => new Set(words.split('|')));

// "At 6 weeks" is as often after an operation.
const FIRST_TRIMESTER_WEEKS = 12;
const SINCE = /^[ -](of|post|since|into|out|follow|f\/u)(?! +(gest|preg))/i;
const A_MAN = /\b(man|gentleman|male(?! fetus))\b|\d\d ?(y\/?o )?m\b/i;

export const isTest = (word) => TESTS.has(word?.spelling);

/** A word in the place of another, or of a mark. */
export const standingFor = (word, meaning) => ({...word, spelling: meaning, word: meaning, quantity: undefined});

/** Weeks may be a newborn's age, given in days, or date a pregnancy. Bare ones are as often how long something has lasted. */
function inContext(quantity, text, typed) {
  const {start, end, low, unit} = quantity;
  const [old] = /^[ -]old\b/i.exec(text.slice(end)) ?? [];
  const days = low * {days: 1, weeks: 7}[unit];
  const isWorded = /\bat $/i.test(text.slice(0, start)) || /\d ?d$|[+/]|wga/i.test(text.slice(start, end));
  return old && days
    ? {...quantity, end: end + old.length, low: days, high: days, unit: 'days', isAge: true}
    : {
        ...quantity,
        datesPregnancy:
          unit === 'weeks' &&
          isWorded &&
          low > FIRST_TRIMESTER_WEEKS &&
          !SINCE.test(text.slice(end)) &&
          !A_MAN.test(typed),
      };
}

/** Words, with each measure as one that has its `quantity`. */
function wordsOf(text, typed) {
  const quantities = quantitiesIn(text).map((quantity) => inContext(quantity, text, typed));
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

/** One result follows all of "flu, RSV and COVID negative". */
function isAmongTests(words, index) {
  const isOther = (word) => word.word !== 'and' && (!isTest(word) || isOfCare(word.word));
  const from = words.findLastIndex((word, at) => at < index && isOther(word)) + 1;
  const to = words.findIndex((word, at) => at >= index && isOther(word));
  return from < index && to - from > 2 && /^neg/.test(words[to].word) && words[to].gap === ' ';
}

function breakIn(words, index) {
  const [earlier, previous, {gap, text}] = [words[index - 2], words[index - 1], words[index]];
  if (gap === ' ' || gap === '-' || (gap === ', ' && isTest(previous) && isAmongTests(words, index))) {
    return undefined;
  }
  if (/[\n;|•]/.test(gap)) {
    return 'line';
  }
  // The stop of "Hep C." ends a sentence, but not that of "E. coli" or "St. Louis".
  if (
    /[.?!]\s/.test(gap) &&
    (!/^([a-z]|st|vs|dr)$/.test(previous.spelling) || previous.gap === '-' || LETTERED.has(earlier?.spelling))
  ) {
    // "Fx. femur" and "chr. kidney dis." are cut short, not ended.
    return previous.text.length < 6 && /^[a-z]/.test(text) ? 'comma' : 'sentence';
  }
  return /[,:()\t]|\s-|-\s|--/.test(gap) ? 'comma' : undefined;
}

/** In "DHF (dengue hemorrhagic fever)" the writer says what the capitals mean, so they say nothing more. */
function isSpelledOutBeside({words, gapAfter}, index, stretches) {
  const [{text, gap}] = words;
  const spellsIt = (mark, other) =>
    /[(:-]/.test(mark) &&
    other?.words
      .map((each) => (kindOf(each.word) === 'joining' ? '' : each.text[0]))
      .join('')
      .toUpperCase() === text;
  return (
    words.length === 1 &&
    text.length > 1 &&
    (spellsIt(gap, stretches[index - 1]) || spellsIt(gapAfter, stretches[index + 1]))
  );
}

/** The stretches of words between punctuation, each with the `link` before it and the `gapAfter` it. */
export function stretchesOf(typed) {
  const text = withoutNoise(typed);
  const stretches = [];
  wordsOf(text, typed).forEach((word, index, words) => {
    const link = index === 0 ? 'line' : breakIn(words, index);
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
    const isPositive = isTest(word) && (/(^|\s)\+$/.test(word.gap) || /^(\+(?!\w)| \+$)/.test(text.slice(word.end)));
    const result = isPositive ? [{...standingFor(word, 'positive'), text: '+', gap: ''}] : [];
    stretch.words.push(...doubt(isMarkedBefore), word, ...result, ...doubt(isMarkedAfter));
  });
  const isDropped = stretches.map(isSpelledOutBeside);
  return stretches
    .map((each, index) =>
      isDropped[index - 1] && each.link === 'comma' ? {...each, link: stretches[index - 1].link} : each,
    )
    .filter((_, index) => !isDropped[index]);
}
