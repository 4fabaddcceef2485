import {LEVEL, SCORE} from '../Weights.js';
import {SENSE} from './Terms.js';

const MOST_PLANS = 24;
const MOST_OF_ONE_WAY = 4;
const MOST_USES_OF_NARROW = 30;
// "Sequelae of stroke" names a condition; in a longer query "sequela" only picks a 7th character.
const MAX_SLOTS_OF_NAMED_ENCOUNTER = 3;

export const matchTokenOf = ({root, prefix}) => (prefix ? `${root}*` : root);

/** A plan that asks for all that a better one does would find nothing new. */
const isNarrower = ({tokens}, better) =>
  better.tokens.length === 0
    ? tokens.length === 0
    : better.tokens.length <= tokens.length && better.tokens.every((token) => tokens.includes(token));

/** The best plans. The readings of one way to leave words out must not crowd out the other ways. */
function cheapest(plans) {
  const kept = [];
  for (const plan of plans.sort((a, b) => a.loss - b.loss)) {
    if (kept.length === MOST_PLANS) {
      break;
    }
    const isSpare = plan.leftOut && kept.filter(({leftOut}) => leftOut === plan.leftOut).length === MOST_OF_ONE_WAY;
    if (!isSpare && !kept.some((better) => isNarrower(plan, better))) {
      kept.push(plan);
    }
  }
  return kept;
}

/** The ways to get past a slot: by each option that starts there, or by leaving it out. */
function stepsFrom(slot, {options, weight: total}, isNeeded) {
  const steps = options
    .filter(({slots}) => slots[0] === slot)
    .map(({slots, terms, trust, isBroader}) => ({
      length: slots.length,
      tokens: terms.filter(isNeeded).map(matchTokenOf),
      loss:
        slots.reduce((loss, {weight}) => loss + weight * (1 - trust), 0) / total + (isBroader ? SCORE.broaderSite : 0),
      isWhole: !isBroader,
    }));
  const loss = slot.isEncounter ? 0 : slot.weight * (slot.sense === SENSE.present ? 1 : 1 - LEVEL.unsaid);
  return [...steps, {length: 1, tokens: [], loss: loss / total + slot.stake, isWhole: loss === 0 || slot.isQualifier}];
}

/**
 * The full-text queries to try, best first, as {match, loss, isWhole}. Each picks one reading of each typed word or
 * leaves it out, and asks for all that it picked: SQLite's two MATCH dialects disagree on any mix of AND and OR.
 * `loss` is the share of the query that a plan gives up, plus its stakes. Leaving every word out gives an empty `match`.
 * One with a rare word `isNarrow`.
 */
export function plansFor(query) {
  const {slots, options} = query;
  const needsLight = slots.every(({isLight, isEncounter}) => isLight || isEncounter);
  const needsEncounter = needsLight || slots.length <= MAX_SLOTS_OF_NAMED_ENCOUNTER;
  const isNeeded = ({isLight, isEncounter}) => (isLight ? needsLight : !isEncounter || needsEncounter);

  const reaching = [[{tokens: [], loss: 0, leftOut: ''}], ...slots.map(() => [])];
  slots.forEach((slot, index) => {
    const steps = stepsFrom(slot, query, isNeeded);
    for (const plan of cheapest(reaching[index])) {
      for (const {length, tokens, loss, isWhole} of steps) {
        reaching[index + length].push({
          tokens: plan.tokens.concat(tokens.filter((token) => !plan.tokens.includes(token))),
          loss: plan.loss + loss,
          leftOut: isWhole ? plan.leftOut : `${plan.leftOut} ${index}`,
        });
      }
    }
  });
  // With its rarest word first, a plan that matches nothing ends sooner.
  const uses = new Map(options.flatMap(({terms}) => terms.map((term) => [matchTokenOf(term), term.uses])));
  const rarestFirst = (tokens) => tokens.sort((a, b) => uses.get(a) - uses.get(b)).join(' ');
  return cheapest(reaching[slots.length]).map(({tokens, loss, leftOut}) => ({
    match: rarestFirst(tokens),
    loss,
    isWhole: !leftOut,
    isNarrow: tokens.some((token) => uses.get(token) > 0 && uses.get(token) <= MOST_USES_OF_NARROW),
  }));
}
