import { useCallback, useEffect, useMemo, useState } from 'react';
import { byDue } from '@/domain/series/slot';
import type { Task } from '@/domain/tasks/task';
import { putBack } from '@/stores/taskActions';

const LINGER_MS = 5000;

/**
 * An occurrence that is open again is not history. Its row stays until taps have paused, or a second
 * tap would land on the day before.
 */
export function useLingering(history: Task[]): { rows: Task[]; reopen: (task: Task) => void } {
  const [reopened, setReopened] = useState<Task[]>([]);

  useEffect(() => {
    if (reopened.length === 0) return undefined;
    const timer = setTimeout(() => setReopened([]), LINGER_MS);
    return () => clearTimeout(timer);
  }, [reopened, history]);

  const reopen = useCallback((task: Task) => {
    const open: Task = { ...task, status: 'open', completedAt: null, completedOn: null };
    setReopened((all) => [...all.filter(({ id }) => id !== task.id), open]);
    void putBack(task);
  }, []);

  const rows = useMemo(() => {
    const gone = reopened.filter(({ id }) => !history.some((task) => task.id === id));
    return gone.length > 0 ? [...history, ...gone].sort((a, b) => byDue(b, a)) : history;
  }, [history, reopened]);

  return { rows, reopen };
}
