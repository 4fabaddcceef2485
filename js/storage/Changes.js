/** Tells readers that stored data of some topic has changed: 'datasets', 'favorites', 'progress' and so on. */
export function createChanges() {
  const subscriptions = new Set();
  const tell = (matches) => [...subscriptions].filter(matches).forEach(({listener}) => listener());
  return {
    subscribe(topics, listener) {
      const subscription = {topics, listener};
      subscriptions.add(subscription);
      return () => subscriptions.delete(subscription);
    },
    announce: (topic) => tell(({topics}) => topics.includes(topic)),
    announceAll: () => tell(() => true),
  };
}
