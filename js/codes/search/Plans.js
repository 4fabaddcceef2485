import {SENSE} from './Query.js';
import {LEVEL} from './Weights.js';

const MOST_PLANS = 32;

export const matchTokenOf = ({root, prefix}) => (prefix ? `${root}*` : root);

function cheapest(plans) {
  const seen = new Set();
  return plans
    .sort((a, b) => a.loss - b.loss)
    .filter(({match}) => !seen.has(match) && seen.add(match))
    .slice(0, MOST_PLANS);
}

/**
 * The full-text queries to try, best first, as {match, loss, isWhole}. Each picks one reading of each typed word or
 * leaves it out, and asks for all that it picked. `loss` is the share of the query that this gives up.
 */
export function plansFor({slots, options, weight}) {
  const needsLight = slots.every(({isLight}) => isLight);
  const reaching = [[{match: '', loss: 0, isWhole: true}], ...slots.map(() => [])];
  slots.forEach((slot, index) => {
    const steps = options
      .filter((option) => option.slots[0] === slot)
      .map((option) => ({
        to: index + option.slots.length,
        match: option.terms
          .filter(({isLight}) => needsLight || !isLight)
          .map((term) => ` ${matchTokenOf(term)}`)
          .join(''),
        loss: option.slots.reduce((loss, each) => loss + each.weight * (1 - option.trust), 0),
        isWhole: true,
      }));
    const unsaid = slot.sense === SENSE.present ? 0 : LEVEL.unsaid;
    steps.push({to: index + 1, match: '', loss: slot.weight * (1 - unsaid), isWhole: slot.weight === 0});
    for (const plan of cheapest(reaching[index])) {
      for (const step of steps) {
        const isWhole = plan.isWhole && step.isWhole;
        reaching[step.to].push({match: plan.match + step.match, loss: plan.loss + step.loss / weight, isWhole});
      }
    }
  });
  return cheapest(reaching[slots.length]).filter(({match}) => match !== '');
}
