/** A picture's size once its longer side is no more than `longestSide`. */
export function fitWithin({ width, height }, longestSide) {
  const scale = Math.min(longestSide / Math.max(width, height), 1);
  const scaled = (side) => Math.max(Math.round(side * scale), 1);
  return { width: scaled(width), height: scaled(height) };
}
