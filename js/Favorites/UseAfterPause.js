import {useEffect, useState} from 'react';

const TYPING_PAUSE_MS = 100;

/** Returns `text` as it was when typing last paused, and the function that skips the wait. */
export function useAfterPause(text) {
  const [paused, setPaused] = useState(text);
  useEffect(() => {
    const timer = setTimeout(() => setPaused(text), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [text]);
  return [paused, () => setPaused(text)];
}
