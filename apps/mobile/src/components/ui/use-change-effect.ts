import { useEffect, useRef } from 'react';

/** Calls `onChange` when `value` changes, and not on mount. */
export function useChangeEffect(value: unknown, onChange: () => void): void {
  const previousValueRef = useRef(value);
  useEffect(() => {
    if (previousValueRef.current !== value) onChange();
    previousValueRef.current = value;
  });
}
