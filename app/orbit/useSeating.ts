import { useState } from 'react';
import { seatPoints } from '@/domain/orbit/geometry';
import { forEachPlace } from '@/domain/orbit/rings';
import type { Crowd, Place } from '@/domain/orbit/rings';
import { seatCrowd, seatedTasks } from '@/domain/orbit/seating';
import type { Seat } from '@/domain/orbit/seating';

const TRAY_SEATS = 8;

export type Seating = Record<Place, { seats: Seat[]; restCount: number }>;

interface Inputs {
  crowds: Record<Place, Crowd>;
  size: number;
  /** Tapped, and perhaps not yet stored as done. */
  leaving: { id: string }[];
  isHolding: boolean;
}

function reseat(before: Seating | null, { crowds, size, leaving, isHolding }: Inputs): Seating {
  return forEachPlace((place) => {
    const { tasks, total } = crowds[place];
    const staying = tasks.filter((task) => !leaving.some(({ id }) => id === task.id));
    const crowd = { tasks: staying, total: total - (tasks.length - staying.length) };
    const isTray = place === 'tray';
    // The tray is a row, which closes up once the hold is over.
    const taken = isTray && !isHolding ? [] : (before?.[place].seats ?? []);
    const count = isTray ? TRAY_SEATS : seatPoints(place, size).length;
    const seats = seatCrowd(taken, crowd, count, isHolding);
    return { seats, restCount: crowd.total - seatedTasks(seats).length };
  });
}

/** Who sits where. Each arrangement follows from the one before, so that nothing jumps. */
export function useSeating(inputs: Inputs): Seating {
  const [last, setLast] = useState(() => ({ inputs, seating: reseat(null, inputs) }));
  const keys = Object.keys(inputs) as (keyof Inputs)[];
  if (keys.every((key) => inputs[key] === last.inputs[key])) return last.seating;
  const seating = reseat(last.seating, inputs);
  setLast({ inputs, seating });
  return seating;
}
