const ENDINGS = [
  'ational|ation|ating|ative|atory|ated|ate|ion|ing|ive|ed',
  'ence|ency|ent|ance|ancy|ant|ism|ity|ness',
  'ical|ial|eal|al|ic|ious|eous|ous|ary|ar|ian|ium|um|us|ia|is|a|e|i|y',
];
// "Status" is no form of "state".
const ENDING = new RegExp(`^(?!status$)([a-z]{4,}?)(?:${ENDINGS.join('|')})$`);

const SUBTYPE = /^(\d)[a-z]$/;

/** What a word shares with its other parts of speech: diabetes and diabetic, or stages 3 and 3a. */
export const rootOf = (word) => word.replace(word[0] > '9' ? ENDING : SUBTYPE, '$1');
