import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { createContext, useContext, useEffect, useId, useState } from 'react';

/** The setter of `{ [id]: clearance }`: the distances from the bottom of the window that a toast must stay above. */
export const ToastClearanceContext = createContext(null);

/** Returns the `onLayout` of a view pinned to the bottom. Toasts float above that view while its screen is focused. */
export function useToastClearance() {
  const id = useId();
  const setClearancesById = useContext(ToastClearanceContext);
  const tabBarHeight = useContext(BottomTabBarHeightContext) ?? 0;
  const isFocused = useIsFocused();
  const [height, setHeight] = useState(0);

  useEffect(() => {
    if (!isFocused) return undefined;
    setClearancesById((clearances) => ({ ...clearances, [id]: tabBarHeight + height }));
    return () => setClearancesById(({ [id]: _removedClearance, ...clearances }) => clearances);
  }, [id, isFocused, tabBarHeight, height, setClearancesById]);

  return (event) => setHeight(event.nativeEvent.layout.height);
}
