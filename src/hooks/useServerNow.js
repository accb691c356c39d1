import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { useServices } from '../context/services';

/** Returns the server's time in milliseconds, and renders again every `intervalMs`. */
export function useServerNow(intervalMs) {
  const offsetMs = useStore(useServices().serverClockStore, (state) => state.offsetMs);
  const [phoneNow, setPhoneNow] = useState(Date.now);

  useEffect(() => {
    const timer = setInterval(() => setPhoneNow(Date.now()), intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs]);

  return phoneNow + offsetMs;
}
