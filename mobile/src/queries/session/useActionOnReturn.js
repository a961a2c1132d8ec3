import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef } from 'react';

/**
 * Returns `deferAction(action)`. When the calling screen regains focus, `action` runs if `canRun` is true, and is
 * discarded otherwise.
 */
export function useActionOnReturn(canRun) {
  const isFocused = useIsFocused();
  const pendingActionRef = useRef(null);

  useEffect(() => {
    if (!isFocused) return;
    const pendingAction = pendingActionRef.current;
    pendingActionRef.current = null;
    if (canRun) pendingAction?.();
  }, [isFocused, canRun]);

  return function deferAction(action) {
    pendingActionRef.current = action;
  };
}
