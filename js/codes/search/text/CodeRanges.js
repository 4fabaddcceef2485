/** Whether a code is in any of the ranges that a word list gives, such as "C22 C40-C41". */
export const isAmong = (code, ranges) =>
  ranges.split(' ').some((range) => {
    const [first, last = first] = range.split('-');
    return code >= first && code.slice(0, last.length) <= last;
  });
