import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

export function useIsAppActive() {
  const [isActive, setIsActive] = useState(true);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => setIsActive(appState === 'active'));
    return () => subscription.remove();
  }, []);
  return isActive;
}
