// Web Mercator, which street tiles use too. The world is a square with sides of 1.
import { METERS_PER_DEGREE, radians } from '@muster/domain/attendance/geo';

const TILE_SIZE = 256;
const DEEPEST_ZOOM = 18;
const MARGIN = 32;
const LEAST_SHOWN_M = 300;
const LONGEST_SCALE_BAR = 90;

/** A view of `width` by `height` pixels that holds all `places`, each `{ lat, lng }` with any `radiusM`. */
export function fitView(places, { width, height }) {
  const [first] = places;
  const metersPerWorld = 360 * METERS_PER_DEGREE * Math.cos(radians(first.lat));
  // Longitudes count from the first place's side of the date line.
  const toWorld = ({ lat, lng }) => ({
    x: 0.5 + lng / 360 - Math.round((lng - first.lng) / 360),
    y: 0.5 - Math.asinh(Math.tan(radians(lat))) / (2 * Math.PI),
  });

  const reaches = places.map((place) => ({
    ...toWorld(place),
    radius: (place.radiusM ?? 0) / metersPerWorld,
  }));
  const [across, down] = ['x', 'y'].map((axis) => {
    const least = reaches.reduce(
      (edge, reach) => Math.min(edge, reach[axis] - reach.radius),
      Infinity,
    );
    const most = reaches.reduce(
      (edge, reach) => Math.max(edge, reach[axis] + reach.radius),
      -Infinity,
    );
    return {
      middle: (least + most) / 2,
      extent: Math.max(most - least, LEAST_SHOWN_M / metersPerWorld),
    };
  });
  const scale = Math.min((width - 2 * MARGIN) / across.extent, (height - 2 * MARGIN) / down.extent);
  const [left, top] = [across.middle * scale - width / 2, down.middle * scale - height / 2];

  function project(place) {
    const { x, y } = toWorld(place);
    return { x: x * scale - left, y: y * scale - top };
  }
  return { width, height, scale, left, top, project, pixelsPerMeter: scale / metersPerWorld };
}

/** The longest round distance that fits a scale bar. */
export function scaleMeters({ pixelsPerMeter }) {
  const most = LONGEST_SCALE_BAR / pixelsPerMeter;
  const power = 10 ** Math.floor(Math.log10(most));
  return power * [5, 2, 1].find((factor) => factor * power <= most);
}

/** The tiles under a view, as the props of images. `template` holds {z}, {x} and {y}. */
export function tilesOf({ width, height, scale, left, top }, template) {
  const zoom = Math.min(Math.max(Math.round(Math.log2(scale / TILE_SIZE)), 0), DEEPEST_ZOOM);
  const count = 2 ** zoom;
  const size = scale / count;
  const tiles = [];
  for (let row = Math.floor(top / size); row * size < top + height; row += 1) {
    for (let column = Math.floor(left / size); column * size < left + width; column += 1) {
      const href = template
        .replace('{z}', zoom)
        .replace('{x}', (column + count) % count)
        .replace('{y}', row);
      tiles.push({ href, x: column * size - left, y: row * size - top, width: size, height: size });
    }
  }
  return tiles;
}

/** An SVG path through each segment, without the points that fall on the pixel before. */
export const pathThrough = (segments, { project }) =>
  segments
    .map((segment) => {
      const pixels = segment.map(project).map(({ x, y }) => `${Math.round(x)} ${Math.round(y)}`);
      return `M${pixels.filter((pixel, index) => pixel !== pixels[index - 1]).join('L')}`;
    })
    .join('');
