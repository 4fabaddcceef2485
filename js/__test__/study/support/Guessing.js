// Ways to answer with no knowledge of coding. Each gives the share of questions that it gets right.

const SMALL_WORDS = new Set('and are but code due for has its not of or other the that to was with without'.split(' '));

/** Each code whole, and each word cut to its root, so that "undetermined" meets "cannot be determined". */
const rootsOf = (text) =>
  (text.toLowerCase().match(/[a-z]\d\w(\.\w+)?|[a-z]{3,}/g) ?? [])
    .filter((word) => !SMALL_WORDS.has(word))
    .map((word) => (/\d/.test(word) ? word : word.replace(/^un/, '').slice(0, 5)));

const rootsAsked = ({scenario, stem}) => rootsOf(`${scenario ?? ''} ${stem}`);

const mean = (numbers) => numbers.reduce((sum, number) => sum + number, 0) / numbers.length;

/** The chance of a right answer from choosing any option that `rate` puts highest, or null if it rates all alike. */
export function chanceBy(rate, question) {
  const ratings = question.options.map((option) => Number(rate(option, question)));
  const best = ratings.filter((rating) => rating === Math.max(...ratings));
  return best.length === ratings.length ? null : Number(ratings[question.correctIndex] === best[0]) / best.length;
}

/** The score of choosing by `rate`, on those questions where it tells the options apart. */
export const scoreBy = (rate, questions) =>
  mean(questions.map((question) => chanceBy(rate, question)).filter((chance) => chance !== null));

/** Rates an option by how many of its words and codes the question has used. */
export const echoes = (option, question) =>
  new Set(rootsOf(option).filter((root) => rootsAsked(question).includes(root))).size;

/** Where the stem first uses a word that only one option has, for each such option, in the key's order. */
export function placesInStory(question) {
  const options = question.correctOrder.map((index) => rootsOf(question.options[index]));
  const isOwn = (root) => options.filter((roots) => roots.includes(root)).length === 1;
  return options
    .map((roots) => rootsAsked(question).findIndex((root) => roots.includes(root) && isOwn(root)))
    .filter((place) => place >= 0);
}
