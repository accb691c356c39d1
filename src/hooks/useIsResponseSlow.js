import { useEffect, useState } from 'react';

const SLOW_RESPONSE_MS = 2000;

/** Whether `isPending` has been true for so long that a screen should show cached records. */
export function useIsResponseSlow(isPending) {
  const [isSlow, setIsSlow] = useState(false);

  useEffect(() => {
    if (!isPending) {
      return undefined;
    }
    const timer = setTimeout(() => setIsSlow(true), SLOW_RESPONSE_MS);
    return () => {
      clearTimeout(timer);
      setIsSlow(false);
    };
  }, [isPending]);

  return isPending && isSlow;
}
