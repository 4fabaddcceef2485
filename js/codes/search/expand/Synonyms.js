import {READING} from '../score/Weights.js';
import {synonymsAmong} from './Lexicon.js';
import {readingsOf} from './Meanings.js';

const PUNCTUATION = new Set(['line', 'sentence']);

/** The terms in a row, with the words that a phrase can take in besides: "former smoker", "without severe features". */
function wordsOf(clauses, cueOf) {
  return clauses.flatMap((clause) => [
    ...(PUNCTUATION.has(clause.link) ? [{word: '.'}] : []),
    ...(clause.frame && cueOf(clause) !== 'on' ? [{word: cueOf(clause), term: clause.framing.term, clause}] : []),
    ...clause.terms.flatMap((term, index) => [
      ...(term.sense === 'denied' && term.cue.length === 0 && clause.terms[index - 1]?.sense !== 'denied'
        ? [{word: 'without'}]
        : []),
      {word: term.word, term, clause},
    ]),
  ]);
}

/** "Pain, abdominal" is a phrase turned round, but "cough, wet diapers" has no wet cough. */
function straddlesItems(part) {
  const clauses = [...new Set(part.map(({clause}) => clause))];
  const isLeftOver = (term) => term.kind === 'content' && !part.some((each) => each.term === term);
  return clauses.slice(1).some(({link, terms}) => (link === 'comma' || link === 'and') && terms.some(isLeftOver));
}

/**
 * Adds the lexicon's readings to the clauses. A phrase can run across their links and past a side. It is read as a
 * whole before its words are: "baby blues" is no blue baby.
 */
export function addSynonyms(clauses) {
  const asTyped = wordsOf(clauses, ({cue}) => cue[0].word);
  const rows = [
    asTyped,
    asTyped.filter(({term}) => term?.kind !== 'side' && term?.word !== 'due'),
    wordsOf(clauses, ({frame}) => frame),
  ];
  const seen = new Set();
  for (const [key, row] of new Map(rows.map((each) => [each.map(({word}) => word).join(' '), each]))) {
    for (const {from, to, meanings} of synonymsAmong(key.split(' '))) {
      const part = row.slice(from, to).filter(({term}) => term);
      const terms = part.map(({term}) => term);
      const identity = `${terms.map(({start, word}) => start + word)} ${meanings}`;
      if (!seen.has(identity) && !straddlesItems(part) && terms.some(({kind}) => kind !== 'frame')) {
        seen.add(identity);
        const isIdiom = terms.length > 1 && meanings[0][0] !== '~' && terms.some(({kind}) => kind !== 'site');
        terms.forEach((term) => (term.isInIdiom ||= isIdiom));
        part[0].clause.readings.push(
          ...readingsOf(terms, meanings, {
            cost: isIdiom ? READING.form / 3 - READING.synonym : 0,
            isPositive: part.length < to - from,
          }),
        );
      }
    }
  }
}
