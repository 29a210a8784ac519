import { useNavigationState, useRoute } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { createStore, useStore } from 'zustand';
import type { StoreApi } from 'zustand';
import { causeInWords } from '@/domain/failures/cause';
import type { Topic } from '@/services/changes';
import { core } from '@/services/wiring';
import { keepUnchanged } from './keepUnchanged';
import { onTimePassing } from './now';

interface Answer<Data> {
  /** Undefined until the first answer. While a new query loads, the previous answer stays. */
  data: Data | undefined;
  /** The cause, if the latest query failed. */
  failure: string | null;
}

export interface Live<Data> extends Answer<Data> {
  retry: () => void;
}

type Topics = [Topic, ...Topic[]];

/** `shown` is the answer that it will replace. */
type Load<Query, Data> = (query: Query, shown: NoInfer<Data> | undefined) => Promise<Data>;

interface Source<Data> {
  topics: Topics;
  store: StoreApi<Answer<Data>>;
  reload: (key: string) => void;
}

/** Unlike focus, stays true for the tab under an editor, so that it is up to date on return. */
export function useIsCurrentScreen(): boolean {
  const { key } = useRoute();
  return useNavigationState(({ routes, index }) => routes[index]?.key === key);
}

function createSource<Query, Data>(topics: Topics, load: Load<Query, Data>): Source<Data> {
  const store = createStore<Answer<Data>>(() => ({ data: undefined, failure: null }));
  let latest = 0;

  function reload(key: string): void {
    const ticket = ++latest;
    function show(answer: Partial<Answer<Data>>): void {
      if (ticket !== latest) return;
      store.setState((shown) => keepUnchanged(shown, { ...shown, ...answer }), true);
    }
    load(JSON.parse(key)[0], store.getState().data).then(
      (data) => show({ data, failure: null }),
      (error) => {
        const failure = causeInWords(error);
        // Or a failure that lasts would fill the log, a line a minute.
        if (failure !== store.getState().failure) {
          core.failures.report(`Couldn't read the ${topics[0]}`, error);
        }
        show({ failure });
      },
    );
  }

  return { topics, store, reload };
}

function useSource<Data>({ topics, store, reload }: Source<Data>, query: unknown): Live<Data> {
  const key = JSON.stringify([query]);
  const isCurrent = useIsCurrentScreen();
  useEffect(() => {
    if (!isCurrent) return undefined;
    const refresh = (): void => reload(key);
    refresh();
    const stops = [core.changes.subscribe(topics, refresh)];
    // Tasks also change with nothing written: a reminder is reached, or one becomes missed.
    if (topics.includes('tasks')) stops.push(onTimePassing(refresh));
    return () => stops.forEach((stop) => stop());
  }, [topics, reload, key, isCurrent]);
  return { ...useStore(store), retry: () => reload(key) };
}

/**
 * A store that holds the answer to a query, and the hook that shows it. It reloads when one of
 * `topics` changes, but only while its screen is current. A slow answer never replaces a newer one,
 * and what is unchanged in an answer keeps its identity. A query must be plain JSON.
 */
export function createLiveStore<Query, Data>(
  topics: Topics,
  load: Load<Query, Data>,
): (query: Query) => Live<Data> {
  const source = createSource(topics, load);
  return function useLive(query) {
    return useSource(source, query);
  };
}

/** The same with an answer for each caller, for a screen that can be open on several things. */
export function createLiveQuery<Query, Data>(
  topics: Topics,
  load: Load<Query, Data>,
): (query: Query) => Live<Data> {
  return function useLive(query) {
    const [source] = useState(() => createSource(topics, load));
    return useSource(source, query);
  };
}
