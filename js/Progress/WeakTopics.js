/** How many of the latest scored attempts are searched for weak topics. */
export const RECENT_ATTEMPTS = 10;

const FEWEST_ANSWERS = 5;
const WEAK_BELOW_PCT = 70;
const MOST_SHOWN = 3;

/** The weakest of `topics`, lowest first. Each has `correct` out of the `total` answers given to it. */
export const weakestTopics = (topics) =>
  topics
    .filter(({correct, total}) => total >= FEWEST_ANSWERS && 100 * correct < WEAK_BELOW_PCT * total)
    .sort((a, b) => a.correct * b.total - b.correct * a.total || b.total - a.total)
    .slice(0, MOST_SHOWN);
