/** Keeps one listener open for each query with a `meta.source` that a mounted hook observes. Returns the stop function. */
export function startLiveListeners({ queryClient, api }) {
  const unsubscribeByQuery = new Map();

  function stopListener(query) {
    unsubscribeByQuery.get(query)?.();
    unsubscribeByQuery.delete(query);
  }

  function startListener(query) {
    // A fetch puts the failure, offline or refused, into the query's state, where screens read it.
    const refetchQuery = () =>
      queryClient.refetchQueries({ queryKey: query.queryKey, exact: true }, { cancelRefetch: false });
    const unsubscribe = api.subscribeToSource(query.meta.source, {
      onData: (data) => queryClient.setQueryData(query.queryKey, data),
      onStale: refetchQuery,
      onError() {
        stopListener(query);
        refetchQuery();
      },
    });
    unsubscribeByQuery.set(query, unsubscribe);
  }

  const unsubscribeFromCache = queryClient.getQueryCache().subscribe(({ type, action, query }) => {
    if (type === 'removed' || !query.isActive()) return stopListener(query);
    const canStart =
      type === 'observerAdded' ||
      action?.type === 'success' ||
      (type === 'observerOptionsUpdated' && query.state.status !== 'error');
    if (canStart && query.meta?.source && !unsubscribeByQuery.has(query)) startListener(query);
  });

  return function stopLiveListeners() {
    unsubscribeFromCache();
    [...unsubscribeByQuery.keys()].forEach(stopListener);
  };
}
