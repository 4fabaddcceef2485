// The published XML was cut from printed lines, sometimes at the wrong place. These rules put each part where it belongs.
import {undotted} from '../../../js/codes/CodeText.js';
import {isTable} from '../../../js/codes/index/Books.js';
import {singleSpaced} from '../XmlTree.js';

const CODE = String.raw`[A-Z][\dA-Z]{2}(?:\.[\dA-Za-z]{0,4})?-*`;
const DOTTED_CODE = String.raw`[A-Z][\dA-Z]{2}\.[\dA-Za-z]{1,4}-*`;
const ONE_CODE = new RegExp(String.raw`^(?=.*\d)${CODE}$`);
// A code after these words is being spoken of, not given.
const CITING_WORD = String.raw`(?:-|\b(?:in|classifiable to|at|and|or|also|titles?)|[cC]ategor(?:y|ies))`;
const TRAILING_CODES = new RegExp(String.raw`(?<!${CITING_WORD}),? (${DOTTED_CODE})(?: \[(${CODE})\])?(\)?)$`);
const UNFINISHED_REFERENCE = /^(also|Note at|(sub)?categor(y|ies)( .* (and|or))?)$/i;
const CATEGORY_REFERENCE = new RegExp(`^(?:sub)?[cC]ategory (${CODE})$`);
const REFERENCE_IN_TITLE = / \(see( also)?,? (?:if applicable, )?((?:[^()]|\([^()]*\))+)\)/;
const INSTRUCTION_IN_TITLE = / - code (?:as|to|(by [a-z ]+? )?under) ([A-Z][a-z]+(?:,.*)?)$/;
// A spreadsheet's cell reference, or the start of a next part that never came.
const TRAILING_JUNK = /(\+[A-Z]{1,2}\d+|,| Note:|- ?see)$/;

// Words in square brackets were taken for a manifestation code.
function returnBracketsToTitle(entry) {
  if (entry.manifestation && !(entry.code && ONE_CODE.test(entry.manifestation))) {
    entry.title += ` [${entry.manifestation}]`;
    entry.manifestation = '';
  }
}

function takeReferenceFromTitle(entry) {
  const [aside, also, reference] = REFERENCE_IN_TITLE.exec(entry.title) ?? [];
  const field = also ? 'seeAlso' : 'see';
  if (aside && !entry[field]) {
    Object.assign(entry, {title: entry.title.replace(aside, ''), [field]: reference});
  }
  const [instruction, by, term] = INSTRUCTION_IN_TITLE.exec(entry.title) ?? [];
  if (instruction && !entry.see) {
    Object.assign(entry, {title: entry.title.replace(instruction, ''), see: by ? `${term}, ${by.trim()}` : term});
  }
}

function takeTrailingCodes(entry, field, tabular) {
  const [ending, code, manifestation = '', bracket] = TRAILING_CODES.exec(entry[field]) ?? [];
  if (ending && !entry.code && !isTable(entry.book) && tabular.has(undotted(code).slice(0, 3))) {
    Object.assign(entry, {[field]: entry[field].slice(0, -ending.length) + bracket, code, manifestation});
  }
}

// "see categories T17 and" lost its T18 to the code, which alone would be the wrong answer.
function finishReference(entry, field) {
  if (entry.code && UNFINISHED_REFERENCE.test(entry[field])) {
    const isOneOfSeveral = /\b(and|or)$/.test(entry[field]);
    Object.assign(entry, {[field]: `${entry[field]} ${entry.code}`, code: isOneOfSeveral ? '' : entry.code});
  }
}

/** Moves the misplaced parts of `entry`'s text to their own fields, and drops junk from its title. */
export function mendText(entry, tabular) {
  returnBracketsToTitle(entry);
  takeReferenceFromTitle(entry);
  ['see', 'seeAlso'].forEach((field) => finishReference(entry, field));
  ['title', 'see', 'seeAlso'].forEach((field) => takeTrailingCodes(entry, field, tabular));
  if (entry.see.startsWith('also ') && !entry.seeAlso) {
    Object.assign(entry, {see: '', seeAlso: entry.see.slice('also '.length)});
  }
  entry.code ||= CATEGORY_REFERENCE.exec(entry.see)?.[1] ?? '';
  entry.title = singleSpaced(entry.title.replace(TRAILING_JUNK, ''));
}

/**
 * A note printed too far left takes the subterms that follow it: "systolic" stood under a note on heart failure.
 * Moves such a note, and those subterms, under the entry before it. The printed order stays.
 */
export function mendLevels(note) {
  const siblings = note.parent?.subterms ?? [];
  const place = siblings.indexOf(note);
  if (note.title.startsWith('Note:') && note.subterms.length > 0 && place > 0) {
    const owner = siblings[place - 1];
    siblings.splice(place, 1);
    for (const entry of [note, ...note.subterms.splice(0)]) {
      entry.parent = owner;
      owner.subterms.push(entry);
    }
  }
}
