import { parseCoordinates } from '@muster/domain/attendance/coordinates';
import { METERS_PER_DEGREE } from '@muster/domain/attendance/geo';
import { sampleTrack, segmentsOf, trackDistance } from '@muster/domain/attendance/track';
import { chunk } from '@muster/domain/lists';
import { MINUTE, SECOND } from '@muster/domain/time';
import fc from 'fast-check';
import { fitView, pathThrough, tilesOf } from '../../src/components/attendance/mapGeometry';
import { recordInBatches } from './support/tracks';

const north = (meters, at) => ({ at, lat: meters / METERS_PER_DEGREE, lng: 0 });

/**
 * A fix `every` so many seconds at `way(second)`, which gives metres north and east. Each is off by a
 * normal `scatter` each way, and keeps the share `drift` of the error before it.
 */
function fixesAlong(way, { seconds, every = 5, scatter = 0, drift = 0, accuracyM = 10 }, seed) {
  const count = Math.floor(seconds / every) + 1;
  const draws = fc.sample(fc.noBias(fc.integer({ min: 1, max: 1e9 })), {
    seed,
    numRuns: 2 * count,
  });
  let error = [0, 0];
  return chunk(draws, 2).map(([size, turn], index) => {
    const radius = scatter * Math.sqrt(-2 * Math.log(size / 1e9) * (1 - drift ** 2));
    const angle = (2 * Math.PI * turn) / 1e9;
    error = [Math.sin, Math.cos].map((part, axis) => drift * error[axis] + radius * part(angle));
    const [lat, lng] = way(index * every).map((at, axis) => (at + error[axis]) / METERS_PER_DEGREE);
    return { at: index * every * SECOND, lat, lng, accuracyM };
  });
}

const going = (pace) => (second) => [pace * second, 0];
const straying =
  (way, meters, from, to = from) =>
  (second) => [way(second)[0], second >= from && second <= to ? meters : 0];
const aroundABlock = (second) =>
  [0, 1].map((axis) => Math.max(0, Math.min(300, 450 - Math.abs(second - 450 - 300 * axis))));
const DESK = { seconds: 4 * 3600, scatter: 12, accuracyM: 25 };
const WALK = { seconds: 600, scatter: 3 };
const walk = going(800 / 600);

test.each([
  ['4 hours at a desk', going(0), DESK, 0, 200],
  ['4 hours at a desk, with a fix each minute', going(0), { ...DESK, every: 60 }, 0, 200],
  ['4 hours at a desk, with an error that drifts', going(0), { ...DESK, drift: 0.9 }, 0, 200],
  ['4 hours deep indoors', going(0), { ...DESK, scatter: 40, accuracyM: 120 }, 0, 200],
  [
    'a desk from which the position hops 400 m for 15 s',
    straying(going(0), 400, 600, 610),
    DESK,
    0,
    200,
  ],
  [
    'a desk from which the position hops 300 m for 2 minutes in every 10',
    (second) => straying(going(0), 300, 200, 320)(second % 600),
    DESK,
    0,
    200,
  ],
  [
    'a drive of 2 km there and back',
    (second) => [Math.max(0, 1000 - 12.5 * Math.abs(second - 300)), 0],
    WALK,
    1700,
    2050,
  ],
  ['a walk with one fix 30 km off', straying(walk, 30_000, 300), WALK, 740, 840],
  [
    'the same, with a fix each minute',
    straying(walk, 30_000, 300),
    { ...WALK, every: 60 },
    740,
    840,
  ],
  ['a walk whose first fix is 30 km off', straying(walk, 30_000, 0), WALK, 730, 840],
  ['a walk whose last fix is 30 km off', straying(walk, 30_000, 600), WALK, 730, 840],
  ['a walk whose first fix is 900 m off', straying(walk, 900, 0), WALK, 730, 840],
  ['a walk whose last fix is 300 m off', straying(walk, 300, 600), WALK, 730, 840],
  [
    'a first fix 5 km off, and one each minute',
    straying(walk, 5000, 0),
    { ...WALK, every: 60 },
    700,
    840,
  ],
  ['a walk with a minute of fixes 30 km off', straying(walk, 30_000, 300, 360), WALK, 600, 840],
  ['a walk with two fixes 300 m off', straying(walk, 300, 300, 305), WALK, 740, 840],
  ['a slow walk of 900 m', going(0.5), { seconds: 1800, scatter: 3 }, 850, 950],
  ['a slow walk of 900 m with poor reception', going(0.5), { ...DESK, seconds: 1800 }, 780, 1080],
  ['a walk of 1,200 m around a block', aroundABlock, { ...WALK, seconds: 1200 }, 1080, 1250],
  ['150 km by a fast train', going(150_000 / 1800), { ...DESK, seconds: 1800 }, 149_000, 151_000],
  [
    'the same, with a fix each minute',
    going(150_000 / 1800),
    { ...DESK, seconds: 1800, every: 60 },
    149_000,
    151_000,
  ],
])('%s measures what was travelled', (name, way, reception, least, most) => {
  for (const seed of [1, 2]) {
    const fixes = fixesAlong(way, reception, seed);
    for (const meters of [sampleTrack(fixes), recordInBatches(fixes, 3)].map(trackDistance)) {
      expect(meters).toBeGreaterThanOrEqual(least);
      expect(meters).toBeLessThan(most);
    }
  }
});

test('a track keeps a point every 60 s or 50 m', () => {
  const fixes = (speed) =>
    Array.from({ length: 601 }, (_, second) => north(second * speed, second * SECOND));
  expect(sampleTrack(fixes(0))).toHaveLength(11);
  expect(sampleTrack(fixes(11))).toHaveLength(121);
});

test('a 40-minute gap is drawn as a gap, and is no distance', () => {
  const points = [
    north(0, 0),
    north(100, MINUTE),
    north(5000, 41 * MINUTE),
    north(5200, 42 * MINUTE),
  ];
  expect(trackDistance(points)).toBeCloseTo(300);
  expect(pathThrough(segmentsOf(points), fitView(points, { width: 300, height: 300 }))).toMatch(
    /^M[\d ]+L[\d ]+M[\d ]+L[\d ]+$/,
  );
});

test('street tiles are asked for by the usual numbering', () => {
  const view = fitView([{ lat: 51.5007, lng: -0.1246, radiusM: 300 }], { width: 300, height: 300 });
  expect(tilesOf(view, '{z}/{x}/{y}').map(({ href }) => href)).toContain('15/16372/10897');
});

test.each([
  '40.5, -74.25',
  ' (40.5 −74.25) ',
  '40,5; -74,25',
  '40°30\'00.0"N 74°15\'00.0"W',
  '74.25° W, 40.5° N',
  'https://maps.example/place/@40.5,-74.25,17z',
  'https://maps.example/place/Depot/@40.51,-74.26,15z/data=!3m1!4b1!8m2!3d40.5!4d-74.25!16s',
  'https://maps.example/place/Depot/@40.51,-74.26,15z/data=!3d41.1!4d-73.9!8m2!3d40.5!4d-74.25',
  'https://maps.example/search/40.5,+-74.25/@40.51,-74.26,15z',
  'https://maps.example/search/?api=1&query=40.5%2C-74.25',
  'https://maps.example/?ll=40.51,-74.26&q=40.5,-74.25',
  'https://maps.example/?mlat=40.5&mlon=-74.25#map=15/40.51/-74.26',
  'geo:0,0?q=40.5,-74.25(Depot)',
])('the position %j is read', (text) =>
  expect(parseCoordinates(text)).toEqual({ lat: 40.5, lng: -74.25 }),
);

test.each(['', '40.5', '40,5', '140.5, 20', '12 Wharf Road', '1,2,3', 'geo:0,0?q=Depot'])(
  '%j is no position',
  (text) => expect(parseCoordinates(text)).toBeNull(),
);
