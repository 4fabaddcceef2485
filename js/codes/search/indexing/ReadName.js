import {memoize} from '../Memoize.js';
import {ROLE, writeRange} from '../text/Phrase.js';
import {quantitiesIn} from '../text/Quantities.js';
import {endsNegation, isArticle, isNumber, namesOrganism, SCALES} from '../text/WordKinds.js';
import {rewritten, standardWord, standardWords} from '../text/Words.js';

const MEASURE = '§';
const MARK = /([()[\],;:/§])/;
const CANNOT_LEAD = new Set(['generic', 'light', 'setting']);

const REWRITES = [
  [/not elsewhere classified/g, 'NEC'],
  [/not otherwise specified/g, 'NOS'],
  [/as to \w+ versus \w+|(?<=unspecified) (?:as|whether with) \w+ or \w+/g, ''],
  // Unlike other things that a condition is without, this is no default.
  [/without rheumatoid factor/, 'seronegative'],
  // Each of these words says little alone.
  [/involvement of (?:other )?organs(?: and systems)?/, 'multisystem ($&)'],
  [/with unspecified (?=.*-induced)/, 'complicated $&'],
  [/not (?:done|carried out)/, 'problem $&'],
  [/secondary to/g, 'due to'],
  [/gestational age(?= \d| less)/g, '($&)'],
  [/other than/g, 'except'],
  [/(?:with or without|whether or not) ([^,()]+)/g, '($1)'],
  [/without (?:[a-z ]+, ){2,}and /g, (list) => list.replaceAll(',', '')],
  [/\((?:e?s|ies)\)/g, ''],
  // "(Poly)neuropathy" is either word.
  [/\((\w+)\)(\w+)/g, '$2/$1$2'],
  [/car, pick-up truck or van/g, 'car/pickup/truck/van'],
  [/pick-up/gi, 'pickup'],
  [/1 through (stage )?4/g, '1/2/3/4'],
];
// Each pattern above needs a piece of it here. Most names have none, and are spared them all.
const MAY_NEED_REWRITING =
  / (?:else|otherwise|than|or (?:wi|not)|versus|as |factor|organs|age |through|whether|done|carried)|d disorder|y to|-up|\)\w|\(i?e?s\)|, and /;

const isRange = ({low, high, unit}) => unit === 'weeks' || low < high;

/** The text in the forms that its reader knows, with its first `range` of a measure marked. */
function prepared(written) {
  const text = MAY_NEED_REWRITING.test(written) ? rewritten(written, REWRITES) : written;
  const range = quantitiesIn(text).find(isRange);
  const marked =
    range && `${text.slice(0, range.start)} ${MEASURE} (${text.slice(range.start, range.end)})${text.slice(range.end)}`;
  return {text: marked ?? text, range};
}

const areAlike = (a, b) => a.family === b.family || (a.word.length > 4 && a.word.slice(0, 4) === b.word.slice(0, 4));

/** A comma parts choices in "Abdomen, abdominal" and "device, implant or graft", but inverts "Spur, bone". */
function commaPartsChoices(tokens, index, previous) {
  const [next, after] = [tokens[index + 1], tokens[index + 2]];
  if (!previous || !next?.family) {
    return false;
  }
  const isList = after === ',' && (index + 4 === tokens.length || commaPartsChoices(tokens, index + 2, next));
  const isLikeKind = next.kind === previous.kind || previous.kind === 'generic';
  return (
    areAlike(previous, next) ||
    (previous.kind === 'setting' && isLikeKind) ||
    next.word === 'or' ||
    (isLikeKind && (after?.word === 'or' || isList))
  );
}

function readMark(name, tokens, index) {
  const mark = tokens[index];
  if (mark === '(' || mark === '[') {
    name.outerModes.push(name.mode);
    name.mode = ROLE.optional;
  } else if (mark === ')' || mark === ']') {
    name.mode = name.outerModes.pop();
  } else if (name.outerModes.length === 0) {
    name.phrase += mark === MEASURE ? ROLE.measure + MEASURE : '';
    name.isChoice =
      mark === '/' ? !/^[a-z]$/.test(name.previous) : mark === ',' && commaPartsChoices(tokens, index, name.needed);
    name.mode = name.isChoice ? name.mode : undefined;
  }
}

/** The role of a word that the name needs: its kind's, unless it leads a main term or is offered for the one before. */
function neededRole(name, token) {
  const {needed} = name;
  name.needed = token;
  if (!needed) {
    return name.isMainTerm && !CANNOT_LEAD.has(token.kind) ? ROLE.lead : token.role;
  }
  // "Cataract due to ocular disorders" needs a second disorder, not just an eye.
  const role = token.kind === 'generic' && name.namesCause && needed.kind === 'site' ? ROLE.qualifier : token.role;
  name.namesCause ||= token.word === 'due';
  return name.isChoice || needed.family === token.family ? role.toUpperCase() : role;
}

// "Of unspecified calf limited to breakdown of skin" leaves only the calf open.
const endsOpen = (word, {mode, previous}) =>
  mode === ROLE.open && previous !== 'unspecified' && /...(ed|ing)$/.test(word);

function addWord(name, token) {
  const isNeeded =
    !name.mode ||
    (name.mode === ROLE.open &&
      (token.kind === 'side' || namesOrganism(token.word) || name.parent.includes(token.symbol)));
  const role = isNeeded ? neededRole(name, token) : name.mode;
  name.phrase += role === token.role ? token.inOwnRole : role + token.symbol;
  if (name.isTabular && (token.word === 'part' || token.word === 'site')) {
    name.phrase = name.phrase.replace(/r(?=.(R.)?l.$)/, ROLE.anySite);
  }
  name.isChoice &&= name.outerModes.length > 0;
  // "Of unspecified ear" leaves the ear open, where "with unspecified complications" still has complications.
  if (token.word === 'unspecified' && name.isTabular && !name.mode && !/^(|with|and)$/.test(name.previous)) {
    name.mode = ROLE.open;
  }
}

/**
 * Returns `readName(text, options)`, which gives an official name's `phrase` and `range`. In a title of the Tabular
 * List (`isTabular`), "and" means "and/or", and the `parent` phrase shows what is not left open: below "Pain in knee",
 * "Pain in unspecified knee" still needs the knee.
 */
export function createNameReader({entryOf}) {
  const tokensOf = memoize((chunk) => {
    if (/^[a-z]+$/.test(chunk)) {
      return [entryOf(standardWord(chunk))];
    }
    const parts = chunk.split(MARK);
    return parts.length === 1
      ? standardWords(chunk).map(entryOf)
      : parts.flatMap((part, index) => (index % 2 ? part : tokensOf(part)));
  });

  return function readName(written, {isTabular = false, isMainTerm = false, parent = ''} = {}) {
    // To name a colostomy is to say that there is one.
    const {text, range} = prepared(
      written.endsWith(' status') && !written.startsWith('with') ? `${written.slice(0, -7)} condition/status` : written,
    );
    // Without a JIT, concat is faster than flatMap.
    const tokens = [].concat(...text.toLowerCase().split(' ').map(tokensOf));
    // `mode` is the role that words take from here on, whatever their kind, and `needed` the last word without one.
    const name = {
      phrase: '',
      mode: undefined,
      outerModes: [],
      needed: undefined,
      isChoice: false,
      namesCause: false,
      previous: '',
      isTabular,
      isMainTerm,
      parent,
    };
    let scale = '';
    for (let index = 0; index < tokens.length; index++) {
      const token = tokens[index];
      if (typeof token === 'string') {
        readMark(name, tokens, index);
        continue;
      }
      const {word, kind} = token;
      if (
        name.mode &&
        name.outerModes.length === 0 &&
        (kind === 'open' || endsNegation(word, name.previous) || endsOpen(word, name))
      ) {
        name.mode = undefined;
      }
      if (kind === 'joining') {
        name.isChoice ||=
          name.outerModes.length === 0 &&
          (word === 'or' || (word === 'and' && isTabular)) &&
          tokens[index - 1]?.kind !== 'joining';
      } else if (kind === 'negation' || word === 'including') {
        name.mode = kind === 'negation' ? ROLE.negated : ROLE.optional;
      } else if (scale && isNumber(word)) {
        addWord(name, entryOf(scale + word));
      } else if (word !== 'a' || !isArticle(name.previous, tokens[index + 1]?.word)) {
        scale = kind === 'light' && SCALES.includes(word) ? word : '';
        addWord(name, token);
      }
      name.previous = word;
    }
    return {phrase: name.phrase, range: writeRange(range)};
  };
}
