const NUMBER_MARK = /(\b(\d\d?|[a-l])[.)]|#\d?) *$/i;
const BULLET = /[-*•] *$/;
const LONGEST_MARK = 6;

/** The stretches that open an item. Bullets do only if the list starts with one, and no line does after the last number. */
function itemsAmong(stretches, text) {
  const markOf = ({words: [{start}]}) => text.slice(Math.max(0, start - LONGEST_MARK), start);
  const lines = stretches.filter(({words: [{gap}]}, index) => index === 0 || gap.includes('\n'));
  const numbered = lines.filter((line) => NUMBER_MARK.test(markOf(line)));
  const listed = numbered.length > 1 ? lines.slice(0, lines.indexOf(numbered[numbered.length - 1]) + 1) : lines;
  return listed.filter((line) => !BULLET.test(markOf(line)) || BULLET.test(markOf(lines[0])));
}

/** Whether each stretch of a problem list only comments: it follows its item's dash, colon, full stop or line. */
export function commentsAmong(stretches, text) {
  const items = itemsAmong(stretches, text);
  let isComment = false;
  return stretches.map((stretch) => {
    isComment = !items.includes(stretch) && (isComment || /[-:.\n]/.test(stretch.words[0].gap));
    return isComment && items.length > 1;
  });
}
