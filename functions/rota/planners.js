import { workplaceOf, workplacesOf } from '@muster/domain/directory/workplaces';
import { Refusal } from '@muster/domain/refusal';
import { openRowWithId, plans } from '@muster/domain/rota/rows';
import { usesRota } from '@muster/domain/rota/slots';
import { t } from '@muster/domain/words';
import { fetchIdsUnder } from '../directory/chains.js';
import { action, denied } from '../platform/callable.js';
import { fetchRow, fetchRowsById } from '../platform/database.js';

/** An action that needs a rota. `run` also gets the `companyRow`. */
export const rotaAction = (schema, run) =>
  action({ schema }, async (call) => {
    const companyRow = await fetchRow(call.company);
    if (!usesRota(companyRow)) throw new Refusal(t('This company has no rota.'));
    return run({ ...call, companyRow });
  });

export const fetchUnderIds = async (company, planner) =>
  new Set(await fetchIdsUnder(company, [planner.id]));

/** The members of these rows, without any who have left. Refuses unless the caller plans them all. */
export async function fetchPlanned({ company, companyRow, caller }, rowIds) {
  const fetchMembers = async (ids) =>
    (await fetchRowsById(company.collection('members'), ids)).filter((member) => member?.active);
  const openRows = rowIds.map(openRowWithId).filter(Boolean);
  const [underIds, people] = await Promise.all([
    fetchUnderIds(company, caller),
    fetchMembers(rowIds.filter((id) => !openRowWithId(id))),
  ]);
  checkWorkplaces(openRows, companyRow);

  const others = [...openRows, ...people].filter(
    (row) => !plans(caller, underIds, row, companyRow),
  );
  // A manager also plans the open shifts where their people work.
  const team = others.length > 0 ? await fetchMembers([...underIds]) : [];
  const placeIds = new Set(team.map((member) => workplaceOf(member, companyRow).id));
  if (!others.every(({ isOpenRow, workplaceId }) => isOpenRow && placeIds.has(workplaceId)))
    throw denied(t('You can plan only your own people.'));
  return [...openRows, ...people];
}

/** Refuses slots or rows that name a workplace which the company lacks. */
export function checkWorkplaces(placed, companyRow) {
  const known = new Set([null, ...workplacesOf(companyRow).map(({ id }) => id)]);
  if (!placed.every(({ workplaceId }) => known.has(workplaceId)))
    throw new Refusal(t('This workplace has been deleted.'));
}
