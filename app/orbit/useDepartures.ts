import { useEffect, useRef, useState } from 'react';
import type { RefObject } from 'react';
import type { ViewInstance } from 'react-native';
import type { Point } from '@/domain/orbit/geometry';
import type { Task, TaskColor } from '@/domain/tasks/task';
import { toggleTask } from '@/stores/taskActions';
import { SPIRAL_MS } from './Spiral';

/** A little longer than Undo is on offer. */
const HOLD_MS = 6000;

interface Departure {
  id: string;
  color: TaskColor;
  /** From the centre of the orbit. */
  from: Point;
}

interface Departures {
  originRef: RefObject<ViewInstance | null>;
  leaving: Departure[];
  /** True for a while after each tap. */
  isHolding: boolean;
  complete: (task: Task, hexagon: ViewInstance | null) => void;
}

const middleOf = (view: ViewInstance | null): Promise<Point> =>
  new Promise((resolve) =>
    view?.measureInWindow((x, y, width, height) =>
      resolve({ x: x + width / 2, y: y + height / 2 }),
    ),
  );

/** Completes tapped tasks, and keeps track of those that are on their way to the centre. */
export function useDepartures(): Departures {
  const originRef = useRef<ViewInstance>(null);
  const [leaving, setLeaving] = useState<Departure[]>([]);
  const [tapsHeld, setTapsHeld] = useState(0);

  useEffect(() => {
    if (tapsHeld === 0) return undefined;
    const timer = setTimeout(() => setTapsHeld(0), HOLD_MS);
    return () => clearTimeout(timer);
  }, [tapsHeld]);

  async function complete(
    { id, color, status }: Task,
    hexagon: ViewInstance | null,
  ): Promise<void> {
    setTapsHeld((taps) => taps + 1);
    // Stored at once: the spiral only shows it.
    const stored = toggleTask({ id, status });
    const [start, origin] = await Promise.all([middleOf(hexagon), middleOf(originRef.current)]);
    const others = (all: Departure[]): Departure[] => all.filter((other) => other.id !== id);
    const from = { x: start.x - origin.x, y: start.y - origin.y };
    setLeaving((all) => [...others(all), { id, color, from }]);
    setTimeout(() => void stored.then(() => setLeaving(others)), SPIRAL_MS);
  }

  return { originRef, leaving, isHolding: tapsHeld > 0, complete };
}
