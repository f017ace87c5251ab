import { useEffect, useState } from 'react';

/** Becomes true after the frame in which the component mounts, for work that must not delay it. */
export function useHasPainted(): boolean {
  const [hasPainted, setHasPainted] = useState(false);
  useEffect(() => {
    // A frame callback runs before its frame is painted, and a timeout from it runs after.
    const frame = requestAnimationFrame(() =>
      setTimeout(() => setHasPainted(true)),
    );
    return () => cancelAnimationFrame(frame);
  }, []);
  return hasPainted;
}
