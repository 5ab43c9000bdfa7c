import { distanceBetween, METERS_PER_DEGREE } from '@muster/domain/attendance/geo';
import { segmentsOf } from '@muster/domain/attendance/track';
import { chainsOf } from '@muster/domain/directory/chain';
import { outlineDepartments, unfoldDirectory } from '@muster/domain/directory/departments';
import { ancestorsOf, idsInLoops } from '@muster/domain/directory/tree';
import { chunk, indexById } from '@muster/domain/lists';
import { fitWithin } from '@muster/domain/media/fit';
import { WAVEFORM_BARS, waveformOf } from '@muster/domain/media/waveform';
import { centsByCurrency, wonByCurrency } from '@muster/domain/sales/summary';
import { MINUTE } from '@muster/domain/time';
import fc from 'fast-check';
import { between, property } from '../support/properties';
import { recordInBatches } from '../support/tracks';

const picks = fc.array(fc.option(fc.nat()), { minLength: 1, maxLength: 12 });

/** Each row's parent is an earlier row, or none. */
const forest = picks.map((all) =>
  all.map((pick, index) => ({
    id: `n${index}`,
    parentId: pick === null || index === 0 ? null : `n${pick % index}`,
  })),
);

const place = fc.record({ lat: between(-90, 90), lng: between(-180, 180) });

const fixes = fc
  .array(fc.record({ at: between(0, 30 * MINUTE), meters: between(0, 150) }), { size: 'medium' })
  .map((all) => all.map(({ at, meters }) => ({ at, lat: meters / METERS_PER_DEGREE, lng: 0 })))
  .map((all) => all.sort((a, b) => a.at - b.at));

const sum = (numbers) => numbers.reduce((total, number) => total + number, 0);

property('a manager’s chain holds exactly those who have them above', forest, (rows) => {
  const members = rows.map(({ id, parentId }) => ({ id, managerId: parentId, active: true }));
  const [ids, byId] = [members.map(({ id }) => id), indexById(members)];
  const managerOf = (id) => byId.get(id).managerId;
  for (const managerId of ids) {
    const under = ids.filter((id) => ancestorsOf(id, managerOf).includes(managerId));
    expect(chainsOf(members).get(managerId) ?? []).toEqual(under.sort());
  }
});

property('a loop holds exactly those who are their own ancestors', picks, (all) => {
  const parents = new Map(all.map((pick, at) => [`n${at}`, pick && `n${pick % all.length}`]));
  const parentOf = (id) => parents.get(id);
  const looping = [...parents.keys()].filter((id) => ancestorsOf(id, parentOf).includes(id));
  expect(idsInLoops(parents.keys(), parentOf)).toEqual(new Set(looping));
});

property('the unfolded directory lists and counts everyone once', forest, picks, (rows, homes) => {
  const ids = rows.map(({ id }) => id);
  const members = homes.map((pick, id) => ({ id, departmentId: pick && ids[pick % ids.length] }));
  const departments = rows.map((row, index) => ({ ...row, name: row.id, order: -index }));
  const outline = outlineDepartments(departments, members);

  const listed = unfoldDirectory(outline, members, ids).map(({ id }) => id);
  expect(listed.sort()).toEqual([...ids, ...members.keys()].sort());
  const counted = sum(outline.filter(({ depth }) => depth === 0).map(({ count }) => count));
  expect(members.filter(({ departmentId }) => departmentId)).toHaveLength(counted);
});

property(
  'a distance is the same both ways, and no detour is shorter',
  place,
  place,
  place,
  (a, b, c) => {
    expect(distanceBetween(a, b)).toBeCloseTo(distanceBetween(b, a), 0);
    expect(distanceBetween(a, c) + distanceBetween(c, b) + 1).toBeGreaterThan(
      distanceBetween(a, b),
    );
    expect(distanceBetween(a, { ...a, lat: 0 })).toBeCloseTo(
      Math.abs(a.lat) * METERS_PER_DEGREE,
      0,
    );
  },
);

property(
  'in whatever batches fixes come, a track has only their times and places, once and in order',
  fixes,
  between(1, 9),
  (all, size) => {
    const kept = recordInBatches(all, size);
    const times = kept.map(({ at }) => at);
    expect([...new Set(all.map(({ at }) => at))].filter((at) => times.includes(at))).toEqual(times);
    expect(all.map(({ lat }) => lat)).toEqual(expect.arrayContaining(kept.map(({ lat }) => lat)));
    expect(kept.length > 0).toBe(all.length > 0);
    expect(segmentsOf(kept).flat()).toEqual(kept);
  },
);

property(
  'a scaled photo keeps its shape, and a strip its width',
  between(1, 9000),
  between(1, 9000),
  (width, height) => {
    const fitted = fitWithin({ width, height }, 1600);
    const longest = Math.max(width, height);
    const [shorter, longer] = [fitted.width, fitted.height].sort((a, b) => a - b);
    if (longest <= 2 * Math.min(width, height)) expect(longer).toBe(Math.min(longest, 1600));
    else expect(shorter).toBe(Math.min(width, height, 800));
    expect(Math.abs(fitted.width * height - fitted.height * width)).toBeLessThanOrEqual(longest);
  },
);

property('a waveform keeps the peak', fc.array(between(0, 9), { size: 'medium' }), (levels) => {
  expect(waveformOf(levels)).toHaveLength(WAVEFORM_BARS);
  expect(Math.max(...waveformOf(levels))).toBe(Math.max(0, ...levels));
});

property(
  'sales add up to the cent, however they are spread over owners',
  fc.array(between(1, 1e11), { minLength: 1 }),
  between(1, 4),
  (cents, perOwner) => {
    const orders = cents.map((each) => ({ amount: each / 100, currency: 'EUR' }));
    const summaries = chunk(orders, perOwner).map((own) => ({
      won: { may: centsByCurrency(own) },
    }));
    expect(wonByCurrency(summaries, ['may'])).toMatchObject([{ total: sum(cents) / 100 }]);
  },
);
