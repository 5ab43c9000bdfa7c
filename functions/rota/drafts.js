import { addDays } from '@muster/domain/calendar';
import { chunk } from '@muster/domain/lists';
import { editOfCopy, editsOf, isPlannedIn, undoOf } from '@muster/domain/rota/drafts';
import { datesOfWeek } from '@muster/domain/rota/rows';
import { editRotaSchema, repeatSchema } from '@muster/domain/rota/schemas';
import { inBatch } from '../platform/database.js';
import { checkWorkplaces, fetchPlanned, rotaAction } from './planners.js';
import { fetchRotaRows, writeDraft } from './rows.js';

const ROWS_PER_BATCH = 250;

/** Only the last batch carries `clientId`, by which the app knows that all of an edit is stored. */
async function writeDrafts({ company, companyRow }, members, edits, clientId = null) {
  const parts = chunk(
    members.filter(({ id }) => id in edits),
    ROWS_PER_BATCH,
  );
  for (const part of parts) {
    const mark = { clientId: part === parts.at(-1) ? clientId : null };
    await inBatch((batch) => {
      for (const member of part)
        writeDraft(batch, company, { member, company: companyRow }, edits[member.id], mark);
    });
  }
}

export const edit = rotaAction(editRotaSchema, async (call) => {
  const { edits, clientId } = call.input;
  const slots = Object.values(edits).flatMap((days) => Object.values(days).flat());
  checkWorkplaces(slots.filter(Boolean), call.companyRow);
  await writeDrafts(call, await fetchPlanned(call, Object.keys(edits)), edits, clientId);
});

/**
 * Drafts the weeks after `weekStart` from the cycle that ends with it. A week that is already planned for
 * a person stays. Resolves to the edits that `undo` it.
 */
export const repeat = rotaAction(repeatSchema, async (call) => {
  const { rowIds, weekStart, cycleWeeks, weeks } = call.input;
  const members = await fetchPlanned(call, rowIds);
  const rows = await fetchRotaRows(call, members, {
    startDate: addDays(weekStart, 7 * (1 - cycleWeeks)),
    endDate: addDays(weekStart, 7 * weeks + 6),
  });
  const targets = Array.from({ length: weeks }, (_, index) => ({
    week: datesOfWeek(addDays(weekStart, 7 * (index + 1))),
    daysBack: 7 * cycleWeeks * (Math.floor(index / cycleWeeks) + 1),
  }));
  const edits = editsOf(rows, (row) =>
    Object.assign(
      {},
      ...targets
        .filter(({ week }) => !isPlannedIn(week, row))
        .map(({ week, daysBack }) => editOfCopy(week, daysBack, row)),
    ),
  );
  await writeDrafts(call, members, edits);
  return { undo: editsOf(rows, (row) => undoOf(edits[row.member.id] ?? {}, row)) };
});
