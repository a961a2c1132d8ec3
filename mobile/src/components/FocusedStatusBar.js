import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'react-native';

export function FocusedStatusBar({ isOnDark }) {
  return useIsFocused() && <StatusBar barStyle={isOnDark ? 'light-content' : 'dark-content'} />;
}
