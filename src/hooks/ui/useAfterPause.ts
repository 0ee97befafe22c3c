import { useEffect, useState } from 'react';

const PAUSE_MS = 150;

/** Follows what is being typed, so that a word costs one request and not one a letter. */
export function useAfterPause(typed: string) {
  const [text, setText] = useState(typed);
  useEffect(() => {
    const timer = setTimeout(() => setText(typed), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [typed]);
  return text;
}
