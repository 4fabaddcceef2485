// Where the Index and the Tabular List disagree, the Tabular List decides.
import {dotted, undotted} from '../../../js/codes/CodeText.js';
import {DRUGS, NEOPLASMS} from '../../../js/codes/index/Books.js';
import {essentialText} from '../../../js/codes/index/Titles.js';
import {groupByKeys} from '../GroupByKeys.js';
import {pathOf, withSubterms} from './IndexFile.js';
import {withDescendants} from './TabularFacts.js';
import {nameKey, stem, wordsOf} from './TermWords.js';

const INTENTS = [/accidental/, /self-harm/, /assault/, /undetermined/, /^Adverse effect/, /^Underdosing/];
const BEHAVIORS = [
  /^(?!Secondary malignant).*malignant/i,
  /^Secondary/,
  /in situ/,
  /benign/i,
  /uncertain behavior/,
  /unspecified behavior/,
];
const EFFECT_OF = /^(Poisoning by(,| and)? adverse effects? of( and underdosing of)?|Poisoning by|Toxic effects? of) /i;
const RESIDUAL = /\b(other|unspecified)\b/i;
const RESIDUAL_SITE = /other specified sites$/;
const NAMED_SITE = /^.* of (?:the )?([a-z ]+)(?:, unspecified site)?$/;
// The generic names of a class share a stem. These are the classes that were given a code after their drugs were listed.
const CLASS_STEMS = [
  ['fluoroquinolone antibiotics', /(fl|en)oxacin\b/i],
  ['fentanyl analogs', /fentan[iy]l\b/i],
];

const onlyOne = (list) => (new Set(list).size === 1 ? list[0] : undefined);

const substancesNamedBy = ({names}) =>
  names
    .filter((name) => EFFECT_OF.test(name) && !RESIDUAL.test(name) && !INTENTS.some((intent) => intent.test(name)))
    .flatMap((name) => name.replace(EFFECT_OF, '').split(' or ').map(nameKey));

/** Returns `correct(entry)`, which leaves the entry only undotted codes that the Tabular List bears out. */
export function createCorrector(tabular) {
  const all = [...tabular.values()];
  const fits = (book, column, code) =>
    book === DRUGS
      ? INTENTS[column].test(tabular.get(code).title)
      : BEHAVIORS[column].test(tabular.get(code.slice(0, 3)).title);
  const bySubstance = groupByKeys(all, substancesNamedBy);
  const byTitle = new Map(all.map((facts) => [facts.title, facts]));
  const fittingCode = (book, column, candidates) =>
    onlyOne(candidates.map(({code}) => code).filter((code) => fits(book, column, code)));

  // In place of a code that does not exist: the one of its family that names the entry, or else the family's heading.
  function existingCode(code, entry) {
    let prefix = code;
    while (prefix && !tabular.has(prefix)) {
      prefix = prefix.slice(0, -1);
    }
    if (!prefix || prefix === code) {
      return prefix;
    }
    const wanted = wordsOf(essentialText(entry.title)).map(stem);
    const namesEntry = (name) => wanted.every((word) => wordsOf(name).map(stem).includes(word));
    return onlyOne(withDescendants(tabular.get(prefix)).filter(({names}) => names.some(namesEntry)))?.code ?? prefix;
  }

  function fitToColumns(cells, {book}) {
    const families = cells.flatMap((code) => (book === DRUGS && tabular.get(code)?.parent?.children) || []);
    return cells.map((code, column) =>
      !code || fits(book, column, code) ? code : (fittingCode(book, column, families) ?? ''),
    );
  }

  // The codes for a substance that the Tabular List names, by itself or by its class.
  function codesOfSubstance(entry) {
    const path = pathOf(entry);
    const name = path.map(({title}) => essentialText(title)).join(' ');
    const [drugClass] = (!entry.parent && CLASS_STEMS.find(([, pattern]) => pattern.test(name))) || [];
    const headings = bySubstance.get(nameKey(name)) ?? bySubstance.get(nameKey(drugClass ?? '')) ?? [];
    // A main term that gives the code to one of its uses has withheld it from the others on purpose.
    const isKnown = ({code}) => withSubterms(path[0]).some(({cells}) => undotted(cells[0]).startsWith(code));
    return headings.some(isKnown) ? [] : headings.flatMap(withDescendants).filter(({code}) => code.length < 7);
  }

  // The codes titled as `residual` is, but for a site that the row names, and to which another of its cells assigns it.
  function codesOfSite(residual, cells, entry) {
    const name = pathOf(entry)
      .map(({title}) => title.replace(/\bmouth\b/, 'oral cavity'))
      .join(' ');
    return cells
      .flatMap((code) => NAMED_SITE.exec(tabular.get(code)?.title ?? '')?.[1] ?? [])
      .filter((site) => site.split(' ').every((word) => name.includes(word)))
      .flatMap((site) => byTitle.get(residual.replace(RESIDUAL_SITE, site)) ?? []);
  }

  function overtakingCodes(code, cells, entry) {
    const {title} = tabular.get(code);
    if (entry.book === NEOPLASMS) {
      return RESIDUAL_SITE.test(title) ? codesOfSite(title, cells, entry) : [];
    }
    return RESIDUAL.test(title) ? codesOfSubstance(entry) : [];
  }

  const makeSpecific = (cells, entry) =>
    cells.map((code, column) => code && (fittingCode(entry.book, column, overtakingCodes(code, cells, entry)) ?? code));

  return function correct(entry) {
    const published = [entry.code, entry.manifestation, ...entry.cells].map(undotted);
    const [code, manifestation, ...cells] = published.map((each) => existingCode(each, entry));
    Object.assign(entry, {
      code,
      manifestation: code && manifestation,
      cells: makeSpecific(fitToColumns(cells, entry), entry),
    });
    entry.corrections = [entry.code, entry.manifestation, ...entry.cells]
      .map((right, place) => ({wrong: dotted(published[place]), right: dotted(right)}))
      .filter(({wrong, right}) => wrong !== right);
  };
}
