import { Linking } from 'react-native';

export const deepLinks = {
  /** The URL that started the app, or `null`. */
  getInitialUrl: () => Linking.getInitialURL(),
  /** Calls `listener` with each URL that reaches the running app. Returns the unsubscribe function. */
  subscribe(listener) {
    const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
    return () => subscription.remove();
  },
};
