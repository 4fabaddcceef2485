import {useCallback, useEffect, useRef, useState} from 'react';
import {isTooShort, searchCodes} from '../codes/search/SearchCodes.js';
import {useServices} from '../controls/Services.js';
import {useStored} from '../controls/UseStored.js';
import {isEditOf, withChoices} from './Choices.js';

const TYPING_PAUSE_MS = 200;
const IDLE_MS = 300;
const NO_CHOICES = {};
// Between them, these pass through every stage of a search by words.
const WARM_UP_QUERIES = ['htn with heart failure', 'sprain of left ankle', 'copd with bronchitis'];

const afresh = (text) => ({text, query: text.trim(), choices: NO_CHOICES});

/**
 * Searches for `text` once typing pauses, or at once: `searchNow` starts afresh, and `refine` keeps the rows that
 * `choose(key, row)` took for conditions. `submit` is `refine`, and then calls `onSubmitted(answer)`.
 * The stored answer names its `query`, and is null while there is too little to search for.
 */
export function useCodeSearch(firstText, onSubmitted) {
  const [{text, query, choices}, setSearch] = useState(() => afresh(firstText));
  const [submitted] = useState(() => new Set());
  const lastFound = useRef(null);

  const [actions] = useState(() => {
    const change = (changesTo) => setSearch((last) => ({...last, ...changesTo(last)}));
    return {
      setText: (next) =>
        change((last) => ({text: next, choices: isEditOf(last.text, next) ? last.choices : NO_CHOICES})),
      searchNow: (next) => setSearch(afresh(next)),
      refine: (next) => change(() => ({text: next, query: next.trim()})),
      choose: (key, row) => change((last) => ({choices: {...last.choices, [key]: row}})),
    };
  });

  useEffect(() => {
    if (text.trim() !== query) {
      const timer = setTimeout(() => setSearch((last) => ({...last, query: last.text.trim()})), TYPING_PAUSE_MS);
      return () => clearTimeout(timer);
    }
  }, [text, query]);

  const search = useCallback(
    async (db) => {
      if (isTooShort(query)) {
        return null;
      }
      const found = {query, ...(await withChoices(db, await searchCodes(db, query), choices))};
      lastFound.current = found;
      if (submitted.delete(query)) {
        onSubmitted?.(found);
      }
      return found;
    },
    [query, choices, submitted, onSubmitted],
  );
  const answer = useStored(search, ['datasets']);

  const submit = useCallback(
    (next) => {
      actions.refine(next);
      if (lastFound.current?.query === next.trim()) {
        onSubmitted?.(lastFound.current);
      } else {
        submitted.add(next.trim());
      }
    },
    [actions, submitted, onSubmitted],
  );

  return {text, answer, submit, ...actions};
}

// One at a time, so that a search of the user's waits for no more than one.
async function warmUp(db) {
  for (const query of WARM_UP_QUERIES) {
    await searchCodes(db, query);
  }
}

/** The first searches by words build the word lists and compile the engine, so they are made while nobody waits. */
export function useWarmUp({text, answer: {data}}) {
  const {db} = useServices();
  const isWarm = useRef(false);
  const isIdle = data ? data.query === text.trim() : text === '';

  useEffect(() => {
    isWarm.current ||= data?.conditions.length > 0;
    if (isIdle && !isWarm.current) {
      const timer = setTimeout(() => {
        isWarm.current = true;
        // Whatever fails here fails again, and is shown, in the user's own search.
        warmUp(db).catch(() => {});
      }, IDLE_MS);
      return () => clearTimeout(timer);
    }
  }, [db, data, isIdle]);
}
