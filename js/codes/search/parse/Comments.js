const NUMBER_MARK = /(\b(\d\d?|[a-l])[.)]|#\d?) *$/i;
const BULLET = /[-*•] *$/;
const COMPLAINT = /^(also|reports|complains|c\/o|endorses)$/;
const LONGEST_MARK = 6;

/** The stretches that open an item. Bullets do only if the list starts with one, and no line does after the last number. */
function itemsAmong(stretches, text) {
  const markOf = ({words: [{start}]}) => text.slice(Math.max(0, start - LONGEST_MARK), start);
  const lines = stretches.filter(({words: [{gap}]}, index) => index === 0 || gap.includes('\n'));
  const numbered = lines.filter((line) => NUMBER_MARK.test(markOf(line)));
  const listed = numbered.length > 1 ? lines.slice(0, lines.indexOf(numbered[numbered.length - 1]) + 1) : lines;
  return listed.filter((line) => !BULLET.test(markOf(line)) || BULLET.test(markOf(lines[0])));
}

/**
 * Of each stretch of a problem list: whether it `isComment`, since it follows its item's dash, colon, full stop or line,
 * and whether it `isStated` all the same: in a sentence of its own, or as a complaint.
 */
export function commentsAmong(stretches, text) {
  const items = itemsAmong(stretches, text);
  let [isComment, isStated] = [false, false];
  return stretches.map((stretch) => {
    const {link, words} = stretch;
    isComment = items.length > 1 && !items.includes(stretch) && (isComment || /[-:.\n]/.test(words[0].gap));
    isStated =
      isComment &&
      (link === 'sentence' || (isStated && link === 'comma') || words.some(({spelling}) => COMPLAINT.test(spelling)));
    return {isComment, isStated};
  });
}
