import { useEffect, useState } from 'react';

const DEBOUNCE_MS = 200;

/** Holds a search field's `text`, and `search`, which follows it once typing pauses. */
export function useSearchText() {
  const [text, setText] = useState('');
  const [search, setSearch] = useState(undefined);

  useEffect(() => {
    const timer = setTimeout(() => setSearch(text.trim() || undefined), DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [text]);

  return { text, setText, search };
}
