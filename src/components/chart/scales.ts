/** From a value to its place on the drawing. */
export type Scale = (value: number) => number;
export type Point = readonly [x: number, y: number];
type Interval = readonly [from: number, to: number];

export function linearScale([low, high]: Interval, [start, end]: Interval): Scale {
  const slope = high === low ? 0 : (end - start) / (high - low);
  return (value) => start + (value - low) * slope;
}

/** Zero, then at most `most` round whole numbers, evenly spaced, none above `max`. */
export function roundTicks(max: number, most: number): number[] {
  const power = 10 ** Math.max(0, Math.floor(Math.log10(max / (most + 1))));
  const step = [1, 2, 5].map((digit) => digit * power).find((size) => max / size < most + 1) ?? 10 * power;
  return Array.from({ length: Math.floor(max / step) + 1 }, (_, index) => index * step);
}

/** An SVG path through the points. */
export function linePath(points: readonly Point[]): string {
  return points.map(([x, y], index) => `${index === 0 ? 'M' : 'L'}${x.toFixed(1)} ${y.toFixed(1)}`).join('');
}
