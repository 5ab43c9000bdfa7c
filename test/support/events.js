import { stored } from '../../functions/platform/database.js';

/** Stores each version of a document in turn, and resolves to the events that its triggers get. */
export async function eventsOf(company, [ref, ...versions], params) {
  const events = [];
  for (const fields of versions) {
    const before = await ref.get();
    await ref.set(stored(fields), { merge: true });
    events.push({
      params: { companyId: company.id, ...params },
      data: { before, after: await ref.get() },
    });
  }
  return events;
}
