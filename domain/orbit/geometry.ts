import type { Ring } from './rings';

export interface Point {
  x: number;
  y: number;
}

/** The orbit of the narrowest phone. Below this, 44 px targets would overlap. */
const MIN_SIZE = 310;
const MAX_SIZE = 560;
export const SEAT_HEIGHT = 44;
/** From the top of a seat to the middle of its hexagon, which sits on the ring. */
export const SEAT_ANCHOR = 14;

const RADII: Record<Ring, number> = { today: 0.18, soon: 0.275, week: 0.37, later: 0.465 };

/**
 * Degrees clockwise from the top, in the order in which seats are taken. Rings are closer together
 * than a target is high, so the seats are staggered, and clear of the centre and the rings' names.
 */
const COMPACT: Record<Ring, number[]> = {
  today: [238, 74, 162, 298],
  soon: [42, 207, 326, 117],
  week: [297, 160, 80, 241],
  later: [210, 55, 331, 130],
};
const ROOMY: Record<Ring, number[]> = {
  today: [254, 120, 59, 303, 189],
  soon: [34, 230, 325, 146],
  week: [283, 116, 61, 208],
  later: [21, 243, 129, 313, 187],
};
const ROOMY_FROM = 350;

export const orbitSize = (room: number): number =>
  Math.floor(Math.min(MAX_SIZE, Math.max(MIN_SIZE, room)));

export const ringRadius = (ring: Ring, size: number): number => RADII[ring] * size;

export const seatWidth = (size: number): number => Math.floor(size / 6);

/** From the centre of an orbit that is `size` across. */
export function seatPoints(ring: Ring, size: number): Point[] {
  const radius = ringRadius(ring, size);
  return (size >= ROOMY_FROM ? ROOMY : COMPACT)[ring].map((degrees) => ({
    x: radius * Math.sin((degrees * Math.PI) / 180),
    y: -radius * Math.cos((degrees * Math.PI) / 180),
  }));
}
