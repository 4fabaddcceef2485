import {LEVEL} from '../Weights.js';
import {SENSE} from './Terms.js';

const MOST_PLANS = 24;
// "Sequelae of stroke" names a condition; in a longer query "sequela" only picks a 7th character.
const MAX_SLOTS_OF_NAMED_ENCOUNTER = 3;

export const matchTokenOf = ({root, prefix}) => (prefix ? `${root}*` : root);

const withToken = (match, token) => (match.includes(` ${token} `) ? match : `${match}${token} `);

function cheapest(plans) {
  const seen = new Set();
  return plans
    .sort((a, b) => a.loss - b.loss)
    .filter(({match}) => !seen.has(match) && seen.add(match))
    .slice(0, MOST_PLANS);
}

/** The ways to get past a slot: by each option that starts there, or by leaving it out. */
function stepsFrom(slot, options, isNeeded) {
  const steps = options
    .filter(({slots}) => slots[0] === slot)
    .map(({slots, terms, trust}) => ({
      length: slots.length,
      tokens: terms.filter(isNeeded).map(matchTokenOf),
      loss: slots.reduce((loss, {weight}) => loss + weight * (1 - trust), 0),
      isWhole: true,
    }));
  const loss = slot.isEncounter ? 0 : slot.weight * (slot.sense === SENSE.present ? 1 : 1 - LEVEL.unsaid);
  return [...steps, {length: 1, tokens: [], loss, isWhole: loss === 0 || slot.isQualifier}];
}

/**
 * The full-text queries to try, best first, as {match, loss, isWhole}. Each picks one reading of each typed word or
 * leaves it out, and asks for all that it picked: SQLite's two MATCH dialects disagree on any mix of AND and OR.
 * `loss` is the share of the query that a plan gives up. One that leaves every word out has an empty `match`.
 */
export function plansFor({slots, options, weight}) {
  const needsLight = slots.every(({isLight, isEncounter}) => isLight || isEncounter);
  const needsEncounter = needsLight || slots.length <= MAX_SLOTS_OF_NAMED_ENCOUNTER;
  const isNeeded = ({isLight, isEncounter}) => (isLight ? needsLight : !isEncounter || needsEncounter);

  const reaching = [[{match: ' ', loss: 0, isWhole: true}], ...slots.map(() => [])];
  slots.forEach((slot, index) => {
    const steps = stepsFrom(slot, options, isNeeded);
    for (const plan of cheapest(reaching[index])) {
      for (const {length, tokens, loss, isWhole} of steps) {
        reaching[index + length].push({
          match: tokens.reduce(withToken, plan.match),
          loss: plan.loss + loss / weight,
          isWhole: plan.isWhole && isWhole,
        });
      }
    }
  });
  // With its rarest word first, a plan that matches nothing ends sooner.
  const uses = new Map(options.flatMap(({terms}) => terms.map((term) => [matchTokenOf(term), term.uses])));
  const rarestFirst = (match) =>
    match
      .trim()
      .split(' ')
      .sort((a, b) => uses.get(a) - uses.get(b))
      .join(' ');
  return cheapest(reaching[slots.length]).map((plan) => ({...plan, match: rarestFirst(plan.match)}));
}
