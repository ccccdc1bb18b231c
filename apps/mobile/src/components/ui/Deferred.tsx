import { startTransition, useEffect, useState, type ReactNode } from 'react';

/** Renders its children after the first frame. For content that starts below the fold. */
export function Deferred({ children }: { children: ReactNode }): ReactNode {
  const [isShown, setIsShown] = useState(false);
  useEffect(() => {
    const frame = requestAnimationFrame(() => startTransition(() => setIsShown(true)));
    return () => cancelAnimationFrame(frame);
  }, []);
  return isShown && children;
}
