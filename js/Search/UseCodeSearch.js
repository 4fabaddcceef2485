import {useCallback, useEffect, useRef, useState} from 'react';
import {isTooShort, searchCodes} from '../codes/search/SearchCodes.js';
import {afterPaint} from '../controls/Afterwards.js';
import {useStored} from '../controls/UseStored.js';
import {isEditOf, withChoices} from './Choices.js';

const TYPING_PAUSE_MS = 200;
const SLOW_MS = 400;
const NO_CHOICES = {};

const afresh = (text) => ({text, query: text.trim(), choices: NO_CHOICES});

/**
 * Searches for `text` once typing pauses, or at once: `searchNow` starts afresh, and `refine` keeps the rows that
 * `choose(key, row)` took for conditions. `submit` is `refine`, and then calls `onSubmitted(answer)`.
 * The stored answer names its `query`, and is null while there is too little to search for. The last one stays
 * until the next comes, and must not be taken for it while that `isSlow`.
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
        afterPaint(() => onSubmitted?.(found));
      }
      return found;
    },
    [query, choices, submitted, onSubmitted],
  );
  const answer = useStored(search, ['datasets']);

  const isAwaited = !answer.error && !isTooShort(query) && answer.data?.query !== query;
  const [slowQuery, setSlowQuery] = useState(null);
  useEffect(() => {
    if (isAwaited) {
      const timer = setTimeout(() => setSlowQuery(query), SLOW_MS);
      return () => clearTimeout(timer);
    }
  }, [isAwaited, query]);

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

  return {text, answer, isSlow: isAwaited && slowQuery === query, submit, ...actions};
}
