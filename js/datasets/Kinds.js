import {codesKind} from './CodesKind.js';
import {lessonsKind} from './LessonsKind.js';
import {questionsKind} from './QuestionsKind.js';
import {checkFields, filledList, oneOf, rule, wholeNumber} from './Shape.js';
import {isVersion} from './Version.js';

/** Each kind has the newest `format` that it reads, its `tables`, `validate(dataset)` and `fill(dataset, staging)`. */
export const kinds = {codes: codesKind, lessons: lessonsKind, questions: questionsKind};

export const KIND_NAMES = Object.keys(kinds);

/** A dataset's lists, by name, such as "records" or "index.drugs". */
export function listsIn(dataset, prefix = '', lists = {}) {
  for (const [field, value] of Object.entries(dataset)) {
    if (Array.isArray(value)) {
      lists[prefix + field] = value;
    } else if (value && typeof value === 'object') {
      listsIn(value, `${prefix}${field}.`, lists);
    }
  }
  return lists;
}

/** The one check of a dataset file, for the build, the server and the app. Rejects with the cause. */
export async function validateDataset(dataset) {
  checkFields('The dataset', dataset, {
    kind: oneOf(KIND_NAMES),
    format: rule('a whole number', (format = 1) => wholeNumber.test(format)),
  });
  const kind = kinds[dataset.kind];
  if (dataset.format > kind.format) {
    throw new Error(`The dataset has format ${dataset.format}, which needs a newer version of the app`);
  }
  checkFields('The dataset', dataset, {
    version: rule('dotted integers, such as "2027.0"', isVersion),
    records: filledList,
  });
  await kind.validate(dataset);
}
