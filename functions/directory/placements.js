// A member's placement holds their audience `keys`, for queries and rules. A change only marks it with
// `movedAt`. A job then brings whole pages up to date, so that an import tells each area of 500 people
// at once. Until the areas have been told, the placement keeps its `changedKeys`.
import { audienceKeysOf } from '@muster/domain/directory/audience';
import { FieldValue } from 'firebase-admin/firestore';
import { askAreas } from '../platform/areas.js';
import {
  companyRef,
  fetchRows,
  fetchRowsById,
  inTransaction,
  serverTime,
  writeOnce,
} from '../platform/database.js';
import { runJobNow, scheduleJob } from '../platform/jobs.js';
import { fetchWithAncestors } from './departments.js';

const PAGE_SIZE = 500;

const jobOf = (company) => ({ companyId: company.id, kind: 'followMoves', key: 'all' });

const inOnlyOne = (keys, others) =>
  [...keys, ...others].filter((key) => keys.includes(key) !== others.includes(key));

const withKeys = (keys = [], more) => [...new Set([...keys, ...more])];

export const placementsOf = (company) => company.collection('placements');

/** Says, through the transaction or batch that makes the change, that a member's keys may differ. */
export function markMoved(writer, company, memberId) {
  writer.set(placementsOf(company).doc(memberId), { movedAt: serverTime() }, { merge: true });
  writeOnce(writer, 'followMoves', () =>
    scheduleJob(writer, { ...jobOf(company), dueAt: Date.now() }),
  );
}

const updatePage = (company) =>
  inTransaction(async (transaction) => {
    const page = placementsOf(company).orderBy('movedAt').limit(PAGE_SIZE);
    const marked = await fetchRows(page, transaction);
    const ids = marked.map(({ id }) => id);
    const members = await fetchRowsById(company.collection('members'), ids, transaction);
    const departmentIds = members.map(({ departmentId }) => departmentId);
    const departments = await fetchWithAncestors(company, departmentIds, transaction);

    return marked.map(({ id, movedAt, ...before }, index) => {
      const member = members[index];
      const keys = audienceKeysOf(member, departments);
      const changedKeys = withKeys(before.changedKeys, inOnlyOne(before.keys ?? [], keys));
      transaction.update(placementsOf(company).doc(id), { keys, changedKeys });
      return { member, movedAt, keys, changedKeys };
    });
  });

/** Another run may have told the areas of a later move first. Then they are told of it again. */
const markTold = (company, page) =>
  inTransaction(async (transaction) => {
    const ids = page.map(({ member }) => member.id);
    const placements = await fetchRowsById(placementsOf(company), ids, transaction);

    placements.forEach(({ id, keys, changedKeys, movedAt }, index) => {
      const ref = placementsOf(company).doc(id);
      const overtaken = inOnlyOne(keys, page[index].keys);
      if (overtaken.length > 0) {
        const again = { movedAt: serverTime(), changedKeys: withKeys(changedKeys, overtaken) };
        transaction.update(ref, again);
      } else if (movedAt === page[index].movedAt) {
        transaction.update(ref, { movedAt: FieldValue.delete(), changedKeys: FieldValue.delete() });
      }
    });
  });

export async function followMoves({ companyId }) {
  const company = companyRef(companyId);
  const page = await updatePage(company);
  if (page.length === 0) return;

  const moves = page
    .filter(({ changedKeys }) => changedKeys.length > 0)
    .map(({ member, keys, changedKeys }) => ({
      member,
      keys,
      entered: changedKeys.filter((key) => keys.includes(key)),
      left: changedKeys.filter((key) => !keys.includes(key)),
    }));
  if (moves.length > 0) await askAreas('onAudienceChange', company, moves);
  await markTold(company, page);
  await followMoves({ companyId });
}

/** After a change that may have moved someone, so that nothing waits for the next sweep. */
export const followMovesNow = (company) => runJobNow(jobOf(company), followMoves);
