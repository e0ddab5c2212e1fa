import { linearScale, type Point } from './scales';

export interface Box {
  left: number;
  top: number;
  width: number;
  height: number;
}

/** A box of that size around the point, moved just enough to lie inside the bounds. */
export function boxAround([x, y]: Point, width: number, height: number, bounds: Box): Box {
  return {
    left: Math.max(bounds.left, Math.min(x - width / 2, bounds.left + bounds.width - width)),
    top: Math.max(bounds.top, Math.min(y - height / 2, bounds.top + bounds.height - height)),
    width,
    height,
  };
}

export function overlap(a: Box, b: Box): boolean {
  return (
    a.left < b.left + b.width &&
    b.left < a.left + a.width &&
    a.top < b.top + b.height &&
    b.top < a.top + a.height
  );
}

interface LabelOptions {
  /** Where it could stand, best first. */
  places: Box[];
  /** Lines, each running left to right, that it should not cover. */
  avoid: Point[][];
  /** With no clear place, it covers a line rather than be left out. */
  isEssential?: boolean;
}

/** Gives each label its best clear place. None ever covers another. */
export function placeLabels<Label extends LabelOptions>(labels: Label[]): (Label & { box: Box })[] {
  const placed: (Label & { box: Box })[] = [];
  for (const label of labels) {
    const free = label.places.filter((place) => !placed.some(({ box }) => overlap(place, box)));
    const box =
      free.find((place) => !label.avoid.some((line) => crosses(line, place))) ??
      (label.isEssential ? free[0] : undefined);
    if (box) placed.push({ ...label, box });
  }
  return placed;
}

function crosses(line: Point[], box: Box): boolean {
  return line.some(([x, y], index) => {
    const [nextX, nextY] = line[index + 1] ?? [x, y];
    const from = Math.max(x, box.left);
    const to = Math.min(nextX, box.left + box.width);
    if (from > to) return false;
    const heights = x === nextX ? [y, nextY] : [from, to].map(linearScale([x, nextX], [y, nextY]));
    return Math.max(...heights) >= box.top && Math.min(...heights) <= box.top + box.height;
  });
}
