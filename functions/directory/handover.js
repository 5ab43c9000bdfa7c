import { HANDOVER_KINDS } from '@muster/domain/recordKinds';
import { msg } from '@muster/domain/words';
import { declared } from '../platform/areas.js';
import { fetchActiveMembers } from './members.js';

/** Refuses an heir who has left. Resolves to the choices in words: "leads to Ann Lee, …". */
export async function checkHeirs(company, heirIds, transaction) {
  const chosen = Object.keys(HANDOVER_KINDS).filter((kind) => heirIds[kind]);
  const phrases = chosen.map(async (field) => {
    const [heir] = await fetchActiveMembers(company, [heirIds[field]], { field, transaction });
    return msg('{work} to {name}', { work: HANDOVER_KINDS[field].label, name: heir.name });
  });
  return Promise.all(phrases);
}

/** Passes on what a former member still holds. Each step does only what is still undone. */
export async function handOver(company, member) {
  for (const { pass } of await declared('handover')) await pass?.(company, member);
}
