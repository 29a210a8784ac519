export type Topic = 'tasks' | 'notes' | 'settings' | 'holidays' | 'reminders';

/** Services announce what they changed, and stores that show it refresh. */
export interface Changes {
  announce(...topics: Topic[]): void;
  /** Returns a function that stops listening. */
  subscribe(topics: Topic[], listener: () => void): () => void;
}

export function createChanges(): Changes {
  const subscriptions = new Set<{ topics: Topic[]; listener: () => void }>();
  return {
    announce(...changed) {
      for (const { topics, listener } of [...subscriptions]) {
        if (topics.some((topic) => changed.includes(topic))) listener();
      }
    },
    subscribe(topics, listener) {
      const subscription = { topics, listener };
      subscriptions.add(subscription);
      return () => void subscriptions.delete(subscription);
    },
  };
}
