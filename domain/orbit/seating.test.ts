import { orbitSize, ringRadius, SEAT_ANCHOR, SEAT_HEIGHT, seatPoints, seatWidth } from './geometry';
import { RINGS } from './rings';
import { seatCrowd } from './seating';

/** Each letter is a task. Seats read as its letter, "+" for the rest, "_" if held and "." if free. */
function seatInTurn(...turns) {
  let seats = [];
  return turns.map(([letters, isHolding]) => {
    const tasks = [...letters].map((id) => ({ id }));
    seats = seatCrowd(seats, { tasks, total: tasks.length }, 4, isHolding);
    const letterOf = (seat) => (seat.kind === 'more' ? '+' : seat.isGone ? '_' : seat.task.id);
    return seats.map((seat) => (seat ? letterOf(seat) : '.')).join('');
  });
}

test('the last seat stands for the rest only when they do not all fit', () => {
  expect(seatInTurn(['abcd', false], ['abcde', false])).toEqual(['abcd', 'abc+']);
});

test('a tapped seat stays empty during the hold, and nobody moves after it', () => {
  expect(seatInTurn(['abcdef', false], ['bcdef', true], ['bcdef', false])).toEqual([
    'abc+',
    '_bc+',
    'dbc+',
  ]);
});

test('Undo puts a task back in its seat, and a newcomer does not take it', () => {
  expect(seatInTurn(['ab', false], ['bx', true], ['abx', true])).toEqual(['ab..', '_bx.', 'abx.']);
});

test('a sooner task takes the seat of the latest', () => {
  expect(seatInTurn(['bcdef', false], ['abcdef', false])).toEqual(['bcd+', 'bca+']);
});

test('at every size the seats are full targets, and cover neither each other nor a name', () => {
  const nameWidths = { today: 34, soon: 38, week: 54, later: 30 };
  const overlaps = (a, b) =>
    a.x < b.x + b.w && b.x < a.x + a.w && a.y < b.y + b.h && b.y < a.y + a.h;
  for (let room = 200; room <= 700; room++) {
    const size = orbitSize(room);
    const w = seatWidth(size);
    const seats = RINGS.flatMap((ring) =>
      seatPoints(ring, size).map(({ x, y }) => ({
        x: x - w / 2,
        y: y - SEAT_ANCHOR,
        w,
        h: SEAT_HEIGHT,
      })),
    );
    const fixed = [
      { x: -20, y: -20, w: 40, h: 40 },
      ...RINGS.map((ring) => {
        const width = nameWidths[ring];
        return { x: -width / 2, y: 4 - ringRadius(ring, size), w: width, h: 11 };
      }),
    ];
    const faulty = seats.filter(
      (seat) =>
        Math.min(seat.w, seat.h) < 44 ||
        Math.abs(seat.x + w / 2) + w / 2 > size / 2 ||
        seat.y < -size / 2 ||
        seat.y + seat.h > size / 2 + SEAT_HEIGHT / 2 ||
        [...seats, ...fixed].some((other) => other !== seat && overlaps(seat, other)),
    );
    expect({ size, faulty }).toEqual({ size, faulty: [] });
  }
});
