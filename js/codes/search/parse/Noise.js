import chart from '../../../../json/search/chart.json' with {type: 'json'};
import lists from '../../../../json/search/words.json' with {type: 'json'};

const NUMBER = String.raw`\d+(?:\.\d+)?`;
const COUNT = String.raw`(?:${NUMBER}(?:-\d+)?\+?|an?|one|two|three|four|five|six|several|many|a few|few)`;
const SITES = lists.kinds.site.replaceAll(' ', '|');
const SEX = `(?:(?: (?:${chart.looks}))* ?(?:m|f|wm|wf|male|female|man|woman|boy|girl|gentleman|lady|pt|patient))?`;
const INTRODUCTION = String.raw`(?:an?(?<=(?:^|[.:\n] ?|\bis |\bwas )an?) )?(?:(?:${chart.looks}) )*`;

// "1.", "2)", "(3)", "#4", "c)" and bullets, but not the "(L)" or "(B)" of a side. Within a line a number must not
// end a condition, as in "CKD 3. Anemia".
const LINE_MARK =
  /^[ \t]*(?:[-*•·◦▪‣>]+|#+ ?\d{0,2}[.):]?|\(?\d{1,2}(?:\)|[.:](?!\d)\)?| ?- )|\(?[ac-k]\)|(?:i|[ivx]{2,4}|(?<=^iv\W.*\n)v)[.)](?= ))| #(?: ?|\d\d? )(?=[a-z])/gim;
const BILATERAL = new RegExp(String.raw`\(B\)(?= (?:${SITES}|[LU]E))`, 'g');
const LETTERS = 'abcdefghijkl';
const LETTERED = /(?:^|[\s,;])\(?([a-l])[.)](?= +[a-z])/gi;
const NUMBERED = /(?:^|[\s,;])[#(]?(\d{1,2})(?:\)|\.(?!\d)\)?)/g;

// "MI 5 years ago" is a history, but "diagnosed 5 years ago" goes on.
const LONG_AGO = new RegExp(
  String.raw`(?<!(?:diagnosed|dx'?d?|started|began|onset|since) )\b(?:${COUNT} ?(?:yrs?|years?) ago|(?<!(?:the|for) )last year|in (?:19|20)\d\d)(?= *(?:[,;.\n]|$))`,
  'gi',
);

const FOR_YEARS = new RegExp(String.raw`\b${COUNT}[ -]?(?:yrs?|years?) (?:history|hx|h/o)\b`, 'gi');

// What has a number and never changes a code: an age, a duration, a date, a dose, a vital sign, a score or a parity.
const NOISE = new RegExp(
  [
    String.raw`${COUNT}[ -]?(?:d|days?|hours?|wks?|weeks?|mos?|months?) (?:history|hx|h/o)(?: of)?`,
    String.raw`(?:(?:[5-9]|\d\d)[ -]?(?:wks?|weeks?)|(?:29|[3-9]\d)[ -]?days?)[ -]old${SEX}|\d\d? ?mo [mf]`,
    String.raw`(?:hospital day|hd(?= ?#)|pod|day|cycle) ?#? ?\d\d?(?!/|\d| days)(?: of (?:\d+|illness|life))?`,
    String.raw`${NUMBER}(?: ?x ?${NUMBER})+ ?[cm]m`,
    String.raw`${INTRODUCTION}\d{1,3}[ -]?(?:y/?o|y\.o\.?|(?:y|yrs?|years?|mos?|months?)[ -]old|m/o)${SEX}`,
    String.raw`(?<!(?:elevated|high|low|abnormal|reduced|preserved|decreased|supratherapeutic) )(?:${chart.findings})(?: of| was| is)?[ :=<>~-]+${NUMBER}(?:[-/+]\d+)? ?%?`,
    String.raw`${COUNT} ?(?:d|days?|wks?|weeks?)(?= (?:post|s/p|pp))`,
    String.raw`\d\d ?[mf](?= )`,
    String.raw`(?:at )?aged? \d{1,3}(?! (?:completed|weeks))|at \d\d(?= *(?:[,;.]|$))`,
    String.raw`(?:x|for|since|over|past|last|(?<=(?:follow[ -]?up|f/u|rtc|recheck) )(?:in )?) ?(?:the (?:past|last) )?${COUNT} ?(?:d|days?|w|wks?|weeks?|mos?|months?|y|yrs?|years?)`,
    String.raw`${COUNT} ?(?:d|days?|wks?|weeks?|hours?|hrs?|mos?|months?|yrs?|years?) (?:ago|prior|out)`,
    String.raw`${NUMBER} ?(?:months?|yrs?|years?|pack[ -]years?|ppd)`,
    String.raw`x ?\d+(?: ?(?:h|hrs?|hours?))?`,
    String.raw`(?:on |in |since )?(?:\d{1,2}/\d{1,2}/\d{2,4}|\d{1,2}/\d{4}|\d{4}-\d\d-\d\d)|since (?:19|20)\d\d`,
    String.raw`${NUMBER} ?(?:mg(?!/(?:dl|100))|mcg|units?|meq|[cm]m|lbs?|pounds|l(?:pm)?(?= (?:o2|nc|oxygen)))(?:/kg|/day| (?:po|daily|qd|bid|tid|qid|qhs|prn))*|q\d+h`,
    String.raw`\d{2,3}/\d{2,3}|\d/10`,
    String.raw`(?:3[5-9]|4[0-2])(?:\.\d)? ?°?c|(?:9[5-9]|10[0-7])(?:\.\d)? ?°?f`,
    String.raw`g\d{1,2} ?p\d{1,4}`,
  ]
    .map((pattern) => String.raw`\b(?:${pattern})(?![\w%])`)
    .join('|'),
  'gi',
);

const HEADING =
  /(?<=^|[.\n])(?:[a-z /&-]{0,24}(?:impression|diagnos[ie]s|\bdx|\bimp|^\w+ rec|assessment|problem|social (?:history|hx)|\bshx?)s?(?: ?(?:and|[&/]) ?plan)?:|^a:|(?:(?:ed|er|final|discharge|admitting) diagnos[ie]s|assessment(?: ?(?:and|[&/]) ?plan)?|impression|a\/p)(?= *\n))/gi;
// Such a part ends with its line, or if that is empty, with the bullets or the newly numbered lines below it.
const CARE_PART = new RegExp(
  String.raw`(?<=[.;\n] *)(?:${chart.careHeadings}):(?:\s*\n(?= *1[.)])(?: *\d.*\n?)+|\s*\n(?: *[-*•].*\n?)+|(?:(?!dx:| #?\d\d?[.)] [a-z]).)*)`,
  'gi',
);

// A half-typed "with" would be completed to "Wilson", and the plural of "muscle(s)" is no word.
const IDLE_WORDS = / (?:wi|wit|witho|withou)$|\(e?s\)|\/b\/c\b/gi;
// Who the patient is or came with, where a pain radiates to, and the study that showed something.
const REMARKS = new RegExp(
  [
    String.raw`^(?:an? )?(?:elderly |older |young )?(?:${chart.patients})(?= (?:w\b|with|who|has|presents|[a-z]+ed\b))`,
    String.raw`\b(?:${chart.escorts}) (?:his |her |their )?(?:${chart.relatives.words}|${chart.others})s?\b(?! who| with|')`,
    String.raw`\bradiat(?:ing|es)(?<=\w \w+ \w+)(?: (?:to|into|down|up|the|and|both|left|right|[lr]|(?:${SITES})s?))* (?:${SITES})s?\b`,
    String.raw`\b(?:(?:seen|noted|found) )?(?:on|per)(?<=\w \w+)(?<!(?:${chart.findingsOfStudies})s? (?:\w+ )?\w+) (?:chest |plain |recent |repeat )?(?:${chart.studies})(?= *(?:[,;.\n]|$))`,
  ].join('|'),
  'gi',
);
// A record system's names spell out what is not known, and may end in a tag.
const UNKNOWNS = new RegExp(
  String.raw`, (?:unspecified (?:whether|if)\b[^,;\n]*|unspecified [^,;\n]*?\b(?:${chart.unknowns})|[a-z]+ not specified|[a-z ]+ presence (?:not |un)specified)(?= *(?:[,;(\n]|$))|\((?<!(?:liver|hepat)[a-z ]*\()(?:cms[/-])?hcc\)`,
  'gi',
);
// Only the small letters tell "Ms. Jones" from "MS. Gout".
const NAME = /\b(?:Mrs?|Ms|Dr)\.? [A-Z][a-z][\w'-]*/g;
const NO_DENIAL = /not (elsewhere classified|otherwise specified)/gi;

const replacedBy = (words) => (text) => words.padEnd(text.length);
const [blank, lineEnd] = ['', '\n'].map(replacedBy);
const asLineEnd = (heading) => (/diff|rule|family/i.test(heading) ? heading : lineEnd(heading));

/** Numbers within a line mark items only where they count up from the first. */
function withItemsOnLines(text) {
  let next = Number(/^\s*[#(]?(\d{1,2})[.)]/.exec(text)?.[1] ?? /[:.]\s+(1)[.)] /.exec(text)?.[1]);
  return text.replace(NUMBERED, (mark, number, at) => {
    const isLastOfItsNumber = !new RegExp(String.raw`^\s+${number}[.)]`).test(text.slice(at + mark.length));
    if (Number(number) !== next || !isLastOfItsNumber || !/^ *[a-z]/i.test(text.slice(at + mark.length))) {
      return mark;
    }
    next++;
    return lineEnd(mark);
  });
}

/** So do letters, if there are two: "A. fib" is no item. */
function withoutLetters(text) {
  const [, first] = /^\(?([a-l])[.)] /i.exec(text) ?? [];
  const letters = LETTERS.slice(LETTERS.indexOf(first?.toLowerCase() ?? 'a'));
  let count = 0;
  const unmarked = text.replace(LETTERED, (mark, letter, at) => {
    const opensItem =
      (first && letters === LETTERS) ||
      at === 0 ||
      mark.endsWith(')') ||
      (letters === LETTERS ? /[\n,;:.] *$/ : /\n$/).test(text.slice(0, at + 1));
    const isNext = Boolean(opensItem) && letter.toLowerCase() === letters[count];
    count += Number(isNext);
    return isNext ? lineEnd(mark) : mark;
  });
  return count > 1 ? unmarked : text.replace(/^\(?b\)/, lineEnd).replace(BILATERAL, 'b/l');
}

/** Bullets below a numbered problem are remarks on it, and so go on its line. */
const withBulletsJoined = (text) =>
  /^ *(?:#|\d\d?[.)]).*\n *[-*•]/m.test(text) ? text.replace(/\n *[-*•]/g, (mark) => '.'.padEnd(mark.length)) : text;

/** The text with its list marks made line ends and its noise made spaces, so that all else keeps its place. */
export function withoutNoise(text) {
  const hasDigit = /\d/.test(text);
  const body = withBulletsJoined(text.includes(':') ? text.replace(CARE_PART, lineEnd) : text);
  const items = hasDigit ? withItemsOnLines(body) : body;
  const lines = (/[.):\n]/.test(text) ? withoutLetters(items).replace(HEADING, asLineEnd) : items)
    .replace(LINE_MARK, lineEnd)
    .replace(IDLE_WORDS, blank)
    .replace(NAME, blank)
    .replace(REMARKS, blank)
    .replace(UNKNOWNS, blank)
    .replace(NO_DENIAL, (phrase) => (/else/i.test(phrase) ? 'NEC' : 'NOS').padEnd(phrase.length));
  return hasDigit || /day|week|month|year|hour/i.test(text)
    ? lines
        .replace(LONG_AGO, (phrase) => 'hx'.padStart(phrase.length))
        .replace(FOR_YEARS, replacedBy('pmh'))
        .replace(NOISE, blank)
    : lines;
}
