import {expand} from './expand/Expand.js';
import {createQuery} from './expand/Query.js';
import {parse} from './parse/Parse.js';
import {order} from './present/Order.js';
import {combine} from './resolve/Combine.js';
import {MOST_CONDITIONS, splitConditions} from './resolve/Conditions.js';
import {withContext} from './resolve/Context.js';
import {withManifestationsSettled} from './resolve/Manifestations.js';
import {asReported} from './resolve/Reported.js';
import {withRequested} from './resolve/Requests.js';
import {resolve} from './resolve/Resolve.js';
import {retrieve} from './retrieve/Retrieve.js';
import {score} from './score/Score.js';

/**
 * Finds the codes for a text, among those that start with `within`. Resolves to its `clauses`, and to `findings`, one
 * for each condition: the `query` that some clauses make, its `answers` in order, and whether there were more (`isCut`).
 */
export async function findConditions(reader, text, within = '') {
  const {clauses, vocabulary} = await expand(reader, parse(text));

  async function findWithin(span, start) {
    const query = createQuery(span, vocabulary);
    const {names, isCut} = await retrieve(reader, query, {within: start, isBrief: span !== clauses});
    const answers = await resolve(reader, query, score(query, names));
    return {
      query,
      isCut,
      answers: order(
        query,
        answers.filter(({code}) => code.startsWith(start)),
      ),
    };
  }

  // Parting and joining conditions can ask twice for the same clauses.
  const asked = [];
  function find(span) {
    const isSame = (each) => each.span.length === span.length && span.every((clause, at) => each.span[at] === clause);
    if (!asked.some(isSame)) {
      asked.push({span, finding: findWithin(span, within)});
    }
    return asked.find(isSame).finding;
  }

  const found = within ? [await find(clauses)] : await splitConditions(clauses, find);
  const inContext = await withContext(found.slice(0, MOST_CONDITIONS), find);
  const combined = await withManifestationsSettled(await combine(reader, inContext, find), findWithin);
  const findings = await asReported(await withRequested(reader, combined, findWithin), find);
  return {clauses, vocabulary, findings, tooMany: found.length > MOST_CONDITIONS};
}
