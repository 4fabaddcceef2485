/** Whether an answer is shown as one code for each condition. A code that the user chose is never put out of sight. */
export const isProblemList = ({conditions}) =>
  conditions.some(({row, isChosen}) => isChosen || (row && conditions.length > 1));

const isAmong = (rows, {code}) => rows.some((row) => row.code === code);

const rowItems = (rows, conditions = []) =>
  rows.map(({code}, index) => ({
    kind: 'row',
    key: code,
    rows,
    index,
    condition: conditions.find((condition) => condition.code === code),
  }));

const single = (kind, isShown, fields) => (isShown ? [{kind, key: kind, ...fields}] : []);

function checkItems({checks, problems}) {
  // A retired code has a warning of its own.
  const codes = (checks?.notBillable ?? [])
    .map((finding) => finding.codes[0])
    .filter((code) => !problems.some((problem) => problem.kind === 'retired' && problem.code === code));
  const pairs = (kind, findings = []) => findings.map((finding) => ({kind, key: kind + finding.codes, finding}));
  return [
    ...pairs('conflict', checks?.conflicts),
    ...pairs('misordered', checks?.misordered),
    ...single('notBillable', codes.length > 0, {codes}),
  ];
}

/** The one problem whose offered codes get rows of their own: the search is about nothing else, and lacks some. */
function mainProblem({problems, results, conditions, reported}) {
  const [problem] = problems;
  const isAlone =
    problems.length === 1 && [...conditions, ...reported].every(({code}) => !code || code === problem.code);
  return isAlone && problem.offered.some((row) => !isAmong(results, row)) ? problem : null;
}

function offeredItems({offered, offeredAs}, {results}) {
  const matches = results.filter((row) => !isAmong(offered, row));
  return [
    ...single('offered', true, {offeredAs}),
    ...rowItems(offered),
    ...single('matches', matches.length > 0, {areAll: matches.length === results.length}),
    ...rowItems(matches),
  ];
}

function codeItems(answer, isChoosing) {
  const {results, conditions, skipped, problems, checks} = answer;
  const notCoded = single('skipped', skipped.length > 0);
  const together = [...checkItems(answer), ...single('together', true)];
  if (isProblemList(answer) && !isChoosing) {
    const listed = conditions.map((condition, index) => ({kind: 'condition', key: `condition ${index}`, condition}));
    return [...together, ...listed, ...notCoded];
  }
  if (results.length === 0) {
    const isExplained = problems.some(({kind, offered}) => kind !== 'unknown' || offered.length > 0);
    return [...single('empty', !isExplained), ...notCoded];
  }
  const [first, ...others] = rowItems(results, conditions);
  const checked = checks && !isChoosing ? together : [];
  // One condition has two codes to check only if its first row has a manifestation.
  return conditions.length > 0
    ? [first, ...checked, ...notCoded, ...others]
    : [...checked, first, ...others, ...notCoded];
}

const WARNINGS = ['problem', 'conflict', 'misordered', 'notBillable'];

/** Several warnings in full would push the codes to be copied off a small screen. */
function foldWarnings(items) {
  const warnings = items.filter(({kind}) => WARNINGS.includes(kind));
  if (warnings.length < 2 || !items.some(({kind}) => kind === 'together')) {
    return items;
  }
  return items.flatMap((item) =>
    warnings.includes(item) ? single('warnings', item === warnings[0], {warnings}) : item,
  );
}

/** All that is shown of an answer, in order, as `{kind, key, …}`. While a code `isChoosing`, that is only its rows. */
export function listAnswer(answer, {isChoosing = false} = {}) {
  const main = mainProblem(answer);
  return foldWarnings([
    ...answer.problems.map((problem) => ({
      kind: 'problem',
      key: `problem ${problem.typed}`,
      problem,
      isBrief: problem !== main,
    })),
    ...single('tooMany', answer.tooMany),
    ...(main ? offeredItems(main, answer) : codeItems(answer, isChoosing)),
    ...single('capped', answer.capped && answer.results.length > 0 && (isChoosing || !isProblemList(answer))),
  ]);
}
