import { boxAround, placeLabels } from './labels';

const at = (left, top) => ({ left, top, width: 20, height: 10 });
const boxesOf = (labels) => placeLabels(labels).map(({ box }) => box);
const diagonal = [
  [0, 0],
  [100, 100],
];

test('a box near an edge moves inside', () => {
  const bounds = { left: 0, top: 0, width: 100, height: 100 };
  expect(boxAround([50, 50], 20, 10, bounds)).toEqual(at(40, 45));
  expect(boxAround([100, 0], 20, 10, bounds)).toEqual(at(80, 0));
});

test('a label steps off a line when it can, and otherwise stays only if it is essential', () => {
  expect(boxesOf([{ places: [at(40, 45), at(40, 10)], avoid: [diagonal] }])).toEqual([at(40, 10)]);
  expect(boxesOf([{ places: [at(40, 45)], avoid: [diagonal] }])).toEqual([]);
  expect(boxesOf([{ places: [at(40, 45)], avoid: [diagonal], isEssential: true }])).toEqual([at(40, 45)]);
});

test('no label covers another', () => {
  const label = { places: [at(0, 0), at(10, 5), at(20, 0)], avoid: [] };
  expect(boxesOf([label, label, label])).toEqual([at(0, 0), at(20, 0)]);
});
