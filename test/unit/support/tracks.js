import { sampleTrack, settleTrack } from '@muster/domain/attendance/track';
import { chunk } from '@muster/domain/lists';

/** The points that the recorder keeps, when it gets these fixes a few at a time. */
export function recordInBatches(fixes, size) {
  const kept = [];
  let undecided = [];
  for (const batch of chunk(fixes, size)) {
    const settled = settleTrack([...undecided, ...batch], kept.at(-1));
    kept.push(...settled.points);
    ({ undecided } = settled);
  }
  return [...kept, ...sampleTrack(undecided, kept.at(-1))];
}
