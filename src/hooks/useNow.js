import { useEffect, useState } from 'react';

/** Returns the current time, updated at each multiple of `intervalMs`. */
export function useNow(intervalMs = 60_000) {
  const [now, setNow] = useState(() => new Date());
  useEffect(() => {
    const timer = setTimeout(() => setNow(new Date()), intervalMs - (Date.now() % intervalMs));
    return () => clearTimeout(timer);
  }, [now, intervalMs]);
  return now;
}
