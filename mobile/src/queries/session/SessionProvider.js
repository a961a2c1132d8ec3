import { focusManager, onlineManager, QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { useAdapters } from '../../adapters/AdaptersContext.js';
import { logError } from '../../adapters/logError.js';
import { createSessionStore } from './createSessionStore.js';
import { SessionContext } from './SessionContext.js';

function useReconnection({ queue, uploadQueue }) {
  const { api, network } = useAdapters();

  useEffect(() => {
    function retryQueues() {
      queue?.retryNow();
      uploadQueue?.retryNow();
    }

    // Queries reload on a change to online, so a launch without a connection has to be recorded.
    onlineManager.setOnline(network.getIsOnline());
    const unsubscribeFromNetwork = network.subscribe(() => {
      onlineManager.setOnline(network.getIsOnline());
      if (!network.getIsOnline()) return;
      api.reconnect().catch(logError);
      retryQueues();
    });
    const appStateSubscription = AppState.addEventListener('change', (appState) => {
      focusManager.setFocused(appState === 'active');
      if (appState === 'active') retryQueues();
    });
    return () => {
      unsubscribeFromNetwork();
      appStateSubscription.remove();
    };
  }, [api, network, queue, uploadQueue]);
}

/** Also runs on a signed-out launch, which completes a sign-out that was interrupted. */
function useImageCacheCleanup(status) {
  const { clearImageCaches } = useAdapters();
  useEffect(() => {
    if (['signedOut', 'ended', 'deleted'].includes(status)) clearImageCaches().catch(logError);
  }, [status, clearImageCaches]);
}

export function SessionProvider({ children }) {
  const { api, storage, fileStore, mediaStore } = useAdapters();
  const [store] = useState(() => createSessionStore({ api, storage, fileStore, mediaStore, onError: logError }));
  const session = useSyncExternalStore(store.subscribe, store.getState);
  useEffect(() => store.start(), [store]);
  useReconnection(session);
  useImageCacheCleanup(session.status);
  if (session.status === 'failed') throw session.error;

  return (
    <SessionContext value={session}>
      <QueryClientProvider client={session.queryClient}>{children}</QueryClientProvider>
    </SessionContext>
  );
}
