import { startTransition, useEffect, useState, type ReactNode } from 'react';

/** False until the first frame has been drawn. The render that follows does not block input. */
export function useHasPainted(): boolean {
  const [hasPainted, setHasPainted] = useState(false);
  useEffect(() => {
    const frame = requestAnimationFrame(() => startTransition(() => setHasPainted(true)));
    return () => cancelAnimationFrame(frame);
  }, []);
  return hasPainted;
}

/** Renders its children after the first frame. For content that starts below the fold. */
export function Deferred({ children }: { children: ReactNode }): ReactNode {
  return useHasPainted() && children;
}
