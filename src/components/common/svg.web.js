// A browser draws plain shapes itself, which keeps the SVG library out of the first bundle.
export const [G, Path, Rect, Svg] = ['g', 'path', 'rect', 'svg'];
