const CUE = String.raw`(?:r/o|(?:to )?rule[- ]out|denies|denying|neg(?:ative)? for|no (?:evidence|signs?|history|hx) of)`;

const ASIDES = [
  // "r/o MI, chest pain" ends at its comma, while "cough, denies fever, chills" runs to the end of its sentence.
  new RegExp(String.raw`^\W*${CUE}\b[^,;]*`, 'gi'),
  new RegExp(String.raw`\b${CUE}\b.*?(?=[;)]|\. | but |$)`, 'gi'),
  // The codes for observation say "suspected ... ruled out" themselves.
  /(?:^|[,;])(?![^,;]*(?:suspected|observation))[^,;]+ (?:ruled[- ]out|denied)\b/gi,
  /\bnever smok\w*/gi,
  // The 2 of "x 2 days" is no type or stage.
  /\b(?:x|for) ?\d+ ?(?:d|days?|wks?|weeks?|mos?|months?|yrs?|years?)\b/gi,
];

/**
 * Parts a query into the text that is `asked` for and the `asides` that are never coded: what is denied or
 * ruled out, and how long it has lasted.
 * Where a condition was ruled out and nothing else is said, that itself is the reason for the visit.
 */
export function splitAsides(text) {
  let asides = '';
  const cutOut = (rest, pattern) =>
    rest.replace(pattern, (clause) => {
      asides += ` ${clause}`;
      return ',';
    });
  const asked = ASIDES.reduce(cutOut, text.replace(/\s+/g, ' '));
  return {asked: !/\w/.test(asked) && /r\/o|rule/i.test(asides) ? 'r/o' : asked, asides};
}
