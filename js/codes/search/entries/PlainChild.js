import {ROLE} from '../text/Phrases.js';
import {LIGHT_WORDS, OPEN_WORDS} from '../text/WordKinds.js';

const leavesOpen = (phrase) => phrase.some(({word}) => OPEN_WORDS.has(word));

function detailOf({role, word}) {
  if (role === ROLE.optional || role === ROLE.negated || OPEN_WORDS.has(word)) {
    return 0;
  }
  if (word === 'other') {
    return 0.7;
  }
  return role === ROLE.open || LIGHT_WORDS.has(word) ? 0.05 : 1;
}

/**
 * About how many words of detail an entry adds to its parent's title, by its own title or by an inclusion term with
 * NOS. Infinity when nothing marks it as the code for a case with no more detail.
 */
export function addedDetail({title, aliases, parent}) {
  const known = parent.title.map(({root}) => root);
  const detailIn = (phrase) => phrase.reduce((sum, each) => sum + (known.includes(each.root) ? 0 : detailOf(each)), 0);
  const opens = (phrase) => phrase.filter(({word}) => OPEN_WORDS.has(word)).length;
  const isMarked = opens(title) > opens(parent.title);
  const byTitle = isMarked ? detailIn(title) * 0.2 : detailIn(title) + 0.25;
  const byAlias = aliases.filter(([, phrase]) => leavesOpen(phrase)).map(([, phrase]) => 0.1 + detailIn(phrase));
  const detail = Math.min(byTitle, ...byAlias);
  return detail < 1 ? detail : Infinity;
}
