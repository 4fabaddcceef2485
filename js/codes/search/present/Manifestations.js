import {readCodeRows} from '../../CodeRows.js';
import {isFaithful} from './Order.js';

/**
 * The Index gives only the default of a manifestation code. Where a finding's words settle it further ("mild", "with
 * agitation", "left"), the `manifestation` of its row among `bests` is replaced.
 */
export async function settleManifestations(reader, findings, bests, findWithin) {
  for (const [index, {query}] of findings.entries()) {
    const second = bests[index]?.manifestation;
    if (second && (!second.billable || second.longDesc.includes('unspecified'))) {
      const next = findings[index + 1]?.query.clauses;
      const span = [...query.clauses, ...(next?.[0].link === 'with' ? next : [])];
      const [best] = (await findWithin(span, second.code.slice(0, 3))).answers;
      const rows = await readCodeRows(reader, best && isFaithful(best) ? [best.code] : []);
      bests[index].manifestation = rows.get(best?.code) ?? second;
    }
  }
}
