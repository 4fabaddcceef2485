import {useCallback, useEffect, useState} from 'react';
import {isTooShort, searchCodes} from '../codes/search/SearchCodes.js';
import {useStored} from '../controls/UseStored.js';

const TYPING_PAUSE_MS = 200;

/**
 * Searches for `text` once typing pauses, or at once through `searchNow`.
 * The stored answer names its `query`, and is null while there is too little to search for.
 */
export function useCodeSearch() {
  const [text, setText] = useState('');
  const [query, setQuery] = useState('');

  useEffect(() => {
    const timer = setTimeout(() => setQuery(text.trim()), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [text]);

  const searchNow = useCallback((newText) => {
    setText(newText);
    setQuery(newText.trim());
  }, []);

  const search = useCallback(
    async (db) => (isTooShort(query) ? null : {query, ...(await searchCodes(db, query))}),
    [query],
  );

  return {text, setText, searchNow, answer: useStored(search, ['datasets'])};
}
