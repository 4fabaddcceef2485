import {splitAtCodes} from '../js/codes/CodeMentions.js';
import {dotted} from '../js/codes/CodeText.js';

// A wrong option may name a code that does not exist, on purpose.
const TEXTS = {
  lessons: ({bodyMarkdown}) => ({answers: [], others: [bodyMarkdown]}),
  questions: ({kind, options, correctIndex, scenario, stem, rationale, relatedCodes}) => ({
    answers: kind === 'sequence' ? options : [options[correctIndex]],
    others: [scenario ?? '', stem, rationale, ...relatedCodes],
  }),
};

const codesIn = (texts) => [...new Set(texts.flatMap(splitAtCodes).map(({code}) => code))].filter(Boolean);

/**
 * Finds the codes in lessons or questions that a code set has outdated, each as "id (code)". `billable` and
 * `billableBefore` map the codes of that set, and of the one before it, to whether they are billable.
 * `answers` are wrong keys; `others` are mentions, which can be deliberate.
 */
export function outdatedCitations({kind, records}, billable, billableBefore) {
  const found = {answers: [], others: []};
  const isDivided = (code) => !billable.get(code) && billableBefore.get(code);
  for (const record of records) {
    const {answers, others} = TEXTS[kind](record);
    for (const code of codesIn(answers)) {
      if (!billable.has(code)) {
        found.answers.push(`${record.id} (${dotted(code)} does not exist)`);
      } else if (isDivided(code) && !/category/i.test(record.stem)) {
        found.answers.push(`${record.id} (${dotted(code)} is no longer billable)`);
      }
    }
    const missing = codesIn(others).filter((code) => !billable.has(code));
    found.others.push(...missing.map((code) => `${record.id} (${dotted(code)})`));
  }
  return found;
}
