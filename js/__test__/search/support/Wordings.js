// The ways in which a chart words a condition. In a wording, # is an Index term and @ another. A check is given the
// answer and each term's {code}, which is what it finds by itself.

const first = ({results}) => results[0]?.code ?? '';
const stays = (answer, term) => first(answer) === term.code;
const isAbsent = ({results}, {code}) => !results.some((row) => row.code === code);
const codesOf = ({conditions}) => conditions.map(({code}) => code);

export const SIDE = /\b(left|right|bilateral)\b/gi;

const each = (words, wording) => words.split('|').map((word) => wording.replace('%', word));

const DENIALS = [
  ...each(
    'no|denies|negative for|no evidence of|no signs of|r/o|rule out|possible|probable|suspected|concern for|never had|?|no hx of|cannot exclude',
    '% #',
  ),
  ...each(' ruled out| negative| neg| unlikely| suspected|, ruled out| (suspected)|?| - not confirmed', '#%'),
];
const RELATIVES =
  'mother|father|daughter|son|sister|brother|maternal aunt|uncle|grandma|paternal grandfather|cousin|niece|dad|both parents';

export const FAMILY_WORDINGS = [
  ...[
    '% had #',
    '% with #',
    '% has #',
    '% died of #',
    '# in %',
    '%: #',
    '# (%)',
    '% w/ hx of #',
    '% diagnosed with # at age 50',
    "%'s #",
  ].flatMap((wording) => each(RELATIVES, wording)),
  ...each('family history of|FHx:|fam hx|FH of|positive family hx of', '% #'),
  '# runs in the family',
];

export const WORDINGS = {
  'denied or uncertain': {wordings: DENIALS, check: isAbsent},
  'denied beside another': {
    wordings: DENIALS.flatMap((wording) => [`@, ${wording}`, `${wording}; @`]),
    check: (answer, term, other) => stays(answer, other) && !codesOf(answer).includes(term.code),
  },
  "a relative's": {wordings: FAMILY_WORDINGS, check: (answer) => /^Z8[0-4]/.test(first(answer))},
  past: {
    wordings: [
      ...each('history of|hx|h/o|personal history of|remote hx of|prior', '% #'),
      '#, resolved',
      '#, history of',
    ],
    check: (answer) => /^(Z8[5-7]|Z9|I252|F1.[12]1)/.test(first(answer)),
  },
  'past, in a clause of its own': {
    wordings: ['@, history of #', '@; hx of #', '@ with h/o #', '@. Mother had #'],
    check: (answer, _, other) => stays(answer, other) && /^(Z[89]|I252|F1.[12]1)/.test(codesOf(answer)[1]),
  },
  'a side': {
    wordings: ['L #', 'left #', '#, right', 'R #', '# on the left', 'right-sided #', '# (L)'],
    check: (answer, {code}) =>
      first(answer).slice(0, Math.min(4, code.length - 1)) === code.slice(0, Math.min(4, code.length - 1)),
  },
  'visit words': {
    wordings: [
      ...each('f/u|follow up for|here for|recheck|pt presents with|c/o|seen for|visit for|dx:|Assessment:', '% #'),
      '# f/u',
      '# follow-up',
    ],
    check: stays,
  },
  'list numbers': {
    wordings: each('1.|2)|3.|4)|(5)|#2|10.|-|•|*|a)', '% #').map((wording) => wording.replace('#2', '№')),
    check: stays,
  },
  'age and time': {
    wordings: [
      ...each('65 yo M with|45 y/o female w/|72-year-old man with|34F with', '% #'),
      ...each('x 3 days|for 2 weeks|since 2019|x2 months', '# %'),
    ],
    check: stays,
  },
  'plan and treatment': {
    wordings: each(
      ', stable|, improving| - continue lisinopril 10 mg|, refer to cardiology|; will recheck in 2 weeks|, taking metformin| on aspirin|. Plan: order labs|, well controlled',
      '#%',
    ),
    check: stays,
  },
  'several conditions': {
    wordings: ['#, @', '#; @', '#\n@', '1. # 2. @', '# and @', '- #\r\n- @\r\n'],
    check: (answer, term, other) => String(codesOf(answer)) === String([term.code, other.code]),
  },
};

export const fill = (wording, term, other) =>
  wording.replace(/[#@№]/g, (mark) => ({'#': term.query, '@': other.query, '№': '#2'})[mark]);

/** The query with one slip in its longest word: a letter dropped, doubled or swapped, but never the first. */
export function withSlip(query, seed) {
  const [word] = query.match(/[a-z]+/g).sort((a, b) => b.length - a.length);
  const at = 1 + (seed % (word.length - 2));
  const slips = [word[at + 1], word[at].repeat(2) + word[at + 1], word[at + 1] + word[at]];
  return query.replace(word, word.slice(0, at) + slips[seed % slips.length] + word.slice(at + 2));
}

/** Index lines that name a present condition in a few plain words. */
export const isPlainTerm = ({query, codes}) =>
  /^[A-NR]/.test(codes[0]) &&
  /^[a-z]{3,}( [a-z]{3,}){0,2}$/.test(query) &&
  !/\b(left|right|bilateral|with|without|not|and|specified|sequelae?|history|old|healed|suspected|maternal|allergy|pregnancy)\b/.test(
    query,
  );
