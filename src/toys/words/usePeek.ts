import { useEffect, useState } from 'react';

const PEEK_MS = 3000;

/** True for a moment at first, and again after each call of the function returned. */
export function usePeek(): [peeking: boolean, peek: () => void] {
  const [asked, setAsked] = useState(1);
  const [ended, setEnded] = useState(0);

  useEffect(() => {
    const timer = setTimeout(() => setEnded(asked), PEEK_MS);
    return () => clearTimeout(timer);
  }, [asked]);

  return [asked > ended, () => setAsked((count) => count + 1)];
}
