// References seldom quote a path word for word. Each way of reading one has a cost, and the cheapest wins if it is alone.
import {essentialText} from '../../../js/codes/index/Titles.js';
import {groupByKeys} from '../GroupByKeys.js';
import {withSubterms} from './IndexFile.js';
import {stem, wordsOf} from './TermWords.js';

const COST = {
  otherForm: 1,
  linkingWord: 2,
  firstOfSeveralNames: 3,
  modifier: 5,
  laterName: 10,
  unsaidWord: 10,
  outOfOrder: 10,
};
// A level may be skipped on the way to a word that few titles have, such as "midcervical", but not to "artery".
const MOST_TITLES_OF_A_RARE_WORD = 15;

const stemsOf = (text) => wordsOf(text).map(stem);
const LINKING = new Set(stemsOf('with in due by for on from a an site type complicated complicating involving'));
const NEGATING = new Set(stemsOf('not non no without except'));

const sum = (numbers) => numbers.reduce((total, number) => total + number, 0);

// "Abdomen, abdominal" gives two forms of one name. "Fracture, traumatic" and "gland or duct" say more than either part.
function namesIn(title) {
  const parts = essentialText(title)
    .split(/,| or /)
    .map(stemsOf);
  const areForms = parts.every((part) => part[0]?.slice(0, 3) === parts[0][0]?.slice(0, 3));
  const [first, ...later] = parts;
  // A shorter later part is a modifier, as in "umbrella device, vascular".
  const laterNames = later.filter((stems) => areForms || stems.length >= first.length);
  return [
    {stems: parts.flat(), cost: 0},
    {stems: first, cost: areForms ? 0 : COST.firstOfSeveralNames},
    ...laterNames.map((stems) => ({stems, cost: areForms ? 0 : COST.laterName})),
  ];
}

const wordings = new WeakMap();
function wordingOf(entry) {
  if (!wordings.has(entry)) {
    const names = namesIn(entry.title);
    const words = wordsOf(entry.title);
    wordings.set(entry, {names, words, essential: names[0].stems, all: words.map(stem)});
  }
  return wordings.get(entry);
}

function costOfUnsaid(unsaid) {
  if (NEGATING.has(unsaid)) {
    return Infinity;
  }
  return LINKING.has(unsaid) ? COST.linkingWord : COST.unsaidWord;
}

// A name may be cut short, but its first word must be said.
function costOfNaming({names, words, essential}, said) {
  const isSaid = (wanted) => said.some((word) => word.stem === wanted);
  const nameCosts = names
    .filter(({stems}) => isSaid(stems.find((each) => !LINKING.has(each)) ?? stems[0]))
    .map(({stems, cost}) => cost + sum(stems.filter((each) => !isSaid(each)).map(costOfUnsaid)));
  const wordCosts = said.map(
    (word) => (essential.includes(word.stem) ? 0 : COST.modifier) + (words.includes(word.text) ? 0 : COST.otherForm),
  );
  return Math.min(...nameCosts) + sum(wordCosts);
}

/** The ways in which `entry` can use up some of `words`: `{rest, cost}` for each. */
function stepsInto(entry, words) {
  const wording = wordingOf(entry);
  const steps = [];
  for (let count = 1; count <= words.length && wording.all.includes(words[count - 1].stem); count++) {
    steps.push({rest: words.slice(count), cost: costOfNaming(wording, words.slice(0, count))});
  }
  const scattered = words.filter((word) => wording.essential.includes(word.stem));
  if (words.indexOf(scattered.at(-1)) >= steps.length) {
    const rest = words.filter((word) => !scattered.includes(word));
    steps.push({rest, cost: COST.outOfOrder + costOfNaming(wording, scattered)});
  }
  return steps.filter(({cost}) => cost < Infinity);
}

// Words left over are harmless only if they link, or if the path has them anyway.
function costOfStopping(entry, words) {
  const isOnPath = (level, word) => level && (wordingOf(level).all.includes(word.stem) || isOnPath(level.parent, word));
  return sum(words.map((word) => (LINKING.has(word.stem) || isOnPath(entry, word) ? COST.unsaidWord : Infinity)));
}

function* readingsAt(entry, words, cost, skips) {
  for (const step of stepsInto(entry, words)) {
    yield {entry, cost: cost + step.cost + costOfStopping(entry, step.rest)};
    yield* readingsBelow(entry, step.rest, cost + step.cost, skips);
  }
}

function* readingsBelow(entry, words, cost, skips) {
  for (const subterm of words.length > 0 ? entry.subterms : []) {
    yield* readingsAt(subterm, words, cost, skips);
    if (wordingOf(subterm).essential.every((each) => LINKING.has(each))) {
      yield* readingsBelow(subterm, words, cost + COST.linkingWord, skips);
    } else if (skips > 0) {
      yield* readingsBelow(subterm, words, cost + COST.unsaidWord, skips - 1);
    }
  }
}

function cheapest(readings) {
  const least = Math.min(...readings.map(({cost}) => cost));
  const sizeOf = (entry) => withSubterms(entry).length;
  // "Fracture" alone means the largest of the main terms that start so.
  const [best, ...rivals] = readings
    .filter(({cost}) => cost === least)
    .sort((one, other) => sizeOf(other.mainTerm) - sizeOf(one.mainTerm) || sizeOf(other.entry) - sizeOf(one.entry));
  const isClose = least < COST.unsaidWord;
  return isClose || rivals.every(({entry}) => entry === best.entry) ? {...best, isClose} : undefined;
}

/** Returns `findPath(text)` for one book: `{entry, isClose}`, or nothing when no entry, or several, could be meant. */
export function createPathSearch(mainTerms) {
  const byEssentialWord = (entries) => groupByKeys(entries, (entry) => wordingOf(entry).essential);
  const byWord = byEssentialWord(mainTerms);
  const titlesWith = byEssentialWord(mainTerms.flatMap(withSubterms));
  const isRare = (word) => titlesWith.get(word.stem)?.length <= MOST_TITLES_OF_A_RARE_WORD;
  return function findPath(text) {
    const words = wordsOf(essentialText(text)).map((word) => ({text: word, stem: stem(word)}));
    for (const skips of words.slice(1).some(isRare) ? [0, 1] : [0]) {
      const readings = (byWord.get(words[0]?.stem) ?? [])
        .flatMap((mainTerm) => [...readingsAt(mainTerm, words, 0, skips)].map((reading) => ({...reading, mainTerm})))
        .filter(({entry, cost}) => cost < Infinity && entry.see !== text && entry.seeAlso !== text);
      if (readings.length > 0) {
        return cheapest(readings);
      }
    }
    return undefined;
  };
}
