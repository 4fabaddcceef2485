import {checkCodes} from '../codes/check/CheckCodes.js';
import {distinctRows, readCodeRows} from '../codes/CodeRows.js';

/** Names a condition while the text around it changes. Both codes of "bilateral knee pain" have the same words. */
export const choiceKey = ({text, code}) => `${code} ${text}`;

/**
 * Whether a text is `before` with one stretch typed, pasted in or deleted. Anything else may be another patient's, to
 * whom no choice must carry over.
 */
export function isEditOf(before, after) {
  const shortest = Math.min(before.length, after.length);
  let kept = 0;
  while (kept < shortest && before[kept] === after[kept]) {
    kept++;
  }
  for (let back = 1; kept < shortest && before[before.length - back] === after[after.length - back]; back++) {
    kept++;
  }
  // A key pressed over a selection deletes and types at once.
  return kept > 1 && (kept === before.length || kept >= after.length - 1);
}

/**
 * Gives each condition of a search's answer its `row`: the one that `choices` has under its key, if it `isChosen`, else
 * that of its own code, or null. What is `reported`, and its `checks`, follow the choices.
 */
export async function withChoices(db, answer, choices) {
  const chosenFor = (condition) => choices[choiceKey(condition)];
  // An update may have retired a code since it was chosen.
  const current = await readCodeRows(
    db,
    answer.conditions.flatMap((condition) => chosenFor(condition)?.code ?? []),
  );
  const conditions = answer.conditions.map((condition) => {
    const chosen = chosenFor(condition);
    const isChosen = current.has(chosen?.code) && chosen.code !== condition.code;
    const row = isChosen
      ? {...chosen, ...current.get(chosen.code)}
      : answer.results.find(({code}) => code === condition.code);
    return {...condition, row: row ?? null, isChosen};
  });
  if (current.size === 0) {
    return {...answer, conditions};
  }
  const reported = distinctRows(conditions.flatMap(({row}) => [row, row?.manifestation].filter(Boolean)));
  const codes = reported.map(({code}) => code);
  const checks = codes.length > 1 ? await db.read((reader) => checkCodes(reader, codes)) : null;
  return {...answer, conditions, reported, checks};
}
