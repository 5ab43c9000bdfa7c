import { workplacesOf } from '@muster/domain/directory/workplaces';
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
  const openRows = rowIds.map(openRowWithId).filter(Boolean);
  const [underIds, people] = await Promise.all([
    fetchUnderIds(company, caller),
    fetchRowsById(
      company.collection('members'),
      rowIds.filter((id) => !openRowWithId(id)),
    ),
  ]);
  checkWorkplaces(openRows, companyRow);

  const members = [...openRows, ...people.filter((member) => member?.active)];
  if (!members.every((member) => plans(caller, underIds, member, companyRow)))
    throw denied(t('You can plan only your own people.'));
  return members;
}

/** Refuses slots or rows that name a workplace which the company lacks. */
export function checkWorkplaces(placed, companyRow) {
  const known = new Set([null, ...workplacesOf(companyRow).map(({ id }) => id)]);
  if (!placed.every(({ workplaceId }) => known.has(workplaceId)))
    throw new Refusal(t('This workplace has been deleted.'));
}
