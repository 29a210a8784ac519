import { useNavigationState, useRoute } from '@react-navigation/native';
import { useEffect } from 'react';
import { create } from 'zustand';
import { causeInWords } from '@/domain/failures/cause';
import type { Topic } from '@/services/changes';
import { core } from '@/services/wiring';

export interface Live<Data> {
  /** Undefined until the first answer. While a new query loads, the previous answer stays. */
  data: Data | undefined;
  /** The cause, if the latest query failed. */
  failure: string | null;
  retry: () => void;
}

/** Unlike focus, stays true for the tab under an editor, so that it is up to date on return. */
export function useIsCurrentScreen(): boolean {
  const { key } = useRoute();
  return useNavigationState(({ routes, index }) => routes[index]?.key === key);
}

/**
 * A store that holds the answer to a query, and the hook that shows it. It reloads when one of
 * `topics` changes, but only while its screen is current. A slow answer never replaces a newer one.
 * A query must be plain JSON.
 */
export function createLiveStore<Query, Data>(
  topics: [Topic, ...Topic[]],
  load: (query: Query) => Promise<Data>,
): (query: Query) => Live<Data> {
  const useStore = create<Omit<Live<Data>, 'retry'>>(() => ({ data: undefined, failure: null }));
  let latest = 0;

  function reload(key: string): void {
    const ticket = ++latest;
    load(JSON.parse(key)[0]).then(
      (data) => ticket === latest && useStore.setState({ data, failure: null }),
      (error) => {
        core.failures.report(`Couldn't read the ${topics[0]}`, error);
        if (ticket === latest) useStore.setState({ failure: causeInWords(error) });
      },
    );
  }

  return function useLive(query) {
    const key = JSON.stringify([query]);
    const isCurrent = useIsCurrentScreen();
    useEffect(() => {
      if (!isCurrent) return undefined;
      reload(key);
      return core.changes.subscribe(topics, () => reload(key));
    }, [key, isCurrent]);
    return { ...useStore(), retry: () => reload(key) };
  };
}
