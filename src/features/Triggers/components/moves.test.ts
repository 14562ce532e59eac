import { listMoves } from "./moves";

it.each([
  [0, 1, {}],
  [1, 2, { up: -1 }],
  [0, 4, { down: 1, bottom: 3 }],
  [2, 5, { top: -2, up: -1, down: 1, bottom: 2 }],
])(
  "lists the moves of index %i among %i items",
  (index, itemCount, expected) => {
    const offsets = listMoves(index, itemCount).map(({ name, offset }) => [
      name,
      offset,
    ]);
    expect(Object.fromEntries(offsets)).toEqual(expected);
  },
);
