import chart from '../../../../json/search/chart.json' with {type: 'json'};

const NUMBER = String.raw`\d+(?:\.\d+)?`;
const COUNT = String.raw`(?:${NUMBER}(?:-\d+)?\+?|an?|one|two|three|four|five|six|several|many|a few|few)`;
const SEX = '(?: ?(?:m|f|wm|wf|male|female|man|woman|boy|girl|gentleman|lady|pt|patient))?';

// "1.", "2)", "(3)", "#4", "a)" and bullets. Within a line a number must not end a condition, as in "CKD 3. Anemia".
const LINE_MARK = /^[ \t]*(?:[-*•·◦▪‣>]+|#+ ?\d{0,2}[.):]?|\(?\d{1,2}(?:\)|[.:](?!\d)\)?| ?- )|\(?[a-l]\))/gim;
const NUMBERED = /(?:^|[\s,;])[#(]?(\d{1,2})(?:\)|\.(?!\d)\)?)/g;

// "MI 5 years ago" is a history, but "diagnosed 5 years ago" goes on.
const LONG_AGO = new RegExp(
  String.raw`(?<!(?:diagnosed|dx'?d?|started|began|onset|since) )\b(?:${COUNT} ?(?:yrs?|years?) ago|in (?:19|20)\d\d)(?= *(?:[,;.\n]|$))`,
  'gi',
);

// What has a number and never changes a code: an age, a duration, a date, a dose, a vital sign, a score or a parity.
const NOISE = new RegExp(
  [
    String.raw`\d{1,3}[ -]?(?:y/?o|y\.o\.?|(?:y|yrs?|years?|mos?|months?)[ -]old|m/o)${SEX}`,
    String.raw`(?<!(?:elevated|high|low|abnormal|reduced|preserved|decreased|supratherapeutic) )(?:${chart.findings})(?: of| was| is)?[ :=<>~-]+${NUMBER}(?:[-/+]\d+)? ?%?`,
    String.raw`${COUNT} ?(?:d|days?|wks?|weeks?)(?= (?:post|s/p|pp))`,
    String.raw`\d\d ?[mf](?= )`,
    String.raw`(?:at )?aged? \d{1,3}(?! (?:completed|weeks))|at \d\d(?= *(?:[,;.]|$))`,
    String.raw`(?:x|for|since|over|past|last) ?(?:the (?:past|last) )?${COUNT} ?(?:d|days?|w|wks?|weeks?|mos?|months?|y|yrs?|years?)`,
    String.raw`${COUNT} ?(?:d|days?|wks?|weeks?|hours?|hrs?|mos?|months?|yrs?|years?) (?:ago|prior|out)`,
    String.raw`${NUMBER} ?(?:months?|yrs?|years?|pack[ -]years?|ppd)`,
    String.raw`x ?\d+(?: ?(?:h|hrs?|hours?))?`,
    String.raw`(?:on |in |since )?(?:\d{1,2}/\d{1,2}/\d{2,4}|\d{1,2}/\d{4}|\d{4}-\d\d-\d\d)|(?:in|since) (?:19|20)\d\d`,
    String.raw`${NUMBER} ?(?:mg(?!/(?:dl|100))|mcg|units?|meq|[cm]m|lbs?|pounds|l(?:pm)?(?= (?:o2|nc|oxygen)))(?:/kg|/day| (?:po|daily|qd|bid|tid|qid|qhs|prn))*|q\d+h`,
    String.raw`\d{2,3}/\d{2,3}|\d/10`,
    String.raw`g\d{1,2} ?p\d{1,4}`,
  ]
    .map((pattern) => String.raw`\b(?:${pattern})(?![\w%])`)
    .join('|'),
  'gi',
);

const HEADING =
  /(?<=^|[.\n])[a-z /&-]{0,24}(?:impression|diagnos[ie]s|\bdx|assessment|problem)s?(?: ?(?:and|[&/]) ?plan)?:/gi;
// Such a part ends with its line, or if that is empty, with the bullets or the newly numbered lines below it.
const CARE_PART = new RegExp(
  String.raw`(?<=[.;\n] *)(?:${chart.careHeadings}):(?:\s*\n(?= *1[.)])(?: *\d.*\n?)+|\s*\n(?: *[-*•].*\n?)+|(?:(?!dx:| #?\d\d?[.)] [a-z]).)*)`,
  'gi',
);

// A half-typed "with" would be completed to "Wilson", the plural of "muscle(s)" is no word, and nor is who the patient is.
const IDLE_WORDS = / (?:wi|wit|witho|withou)$|\(e?s\)|\/b\/c\b|^(?:toddler|teen|teenager|boy|girl|man|woman)(?= w)/gi;
const NO_DENIAL = /not (elsewhere classified|otherwise specified)/gi;

const blank = (text) => ' '.repeat(text.length);
const lineEnd = (text) => '\n'.padEnd(text.length);

/** Numbers within a line mark items only where they count up from the first. */
function withItemsOnLines(text) {
  let next = Number(/^\s*[#(]?(\d{1,2})[.)]/.exec(text)?.[1] ?? /:\s+(1)[.)] /.exec(text)?.[1]);
  return text.replace(NUMBERED, (mark, number, at) => {
    const isLastOfItsNumber = !new RegExp(String.raw`^\s+${number}[.)]`).test(text.slice(at + mark.length));
    if (Number(number) !== next || !isLastOfItsNumber || !/^ *[a-z]/i.test(text.slice(at + mark.length))) {
      return mark;
    }
    next++;
    return lineEnd(mark);
  });
}

/** The text with its list marks made line ends and its noise made spaces, so that all else keeps its place. */
export function withoutNoise(text) {
  const hasDigit = /\d/.test(text);
  const body = text.includes(':') ? text.replace(CARE_PART, lineEnd) : text;
  const items = hasDigit ? withItemsOnLines(body) : body;
  const lines = (
    text.includes(':')
      ? items.replace(HEADING, (heading) => (/diff|rule|family/i.test(heading) ? heading : lineEnd(heading)))
      : items
  )
    .replace(LINE_MARK, lineEnd)
    .replace(IDLE_WORDS, blank)
    .replace(NO_DENIAL, (phrase) => (/else/i.test(phrase) ? 'NEC' : 'NOS').padEnd(phrase.length));
  return hasDigit || /day|week|month|year/i.test(text)
    ? lines.replace(LONG_AGO, (phrase) => 'hx'.padEnd(phrase.length)).replace(NOISE, blank)
    : lines;
}
