import { inBatch, serverTime } from '../platform/database.js';

/**
 * Adds a line to the audit log, through the transaction or batch that makes the change.
 * `summary` says what `caller` did, without their name: 'Renamed the company to Acme'.
 */
export function audit(writer, company, caller, summary) {
  writer.create(company.collection('auditLog').doc(), {
    actorId: caller.id,
    actorName: caller.name,
    summary,
    at: serverTime(),
  });
}

/** `audit` for what changes nothing, such as an export. */
export async function auditNow(company, caller, summary) {
  await inBatch((batch) => audit(batch, company, caller, summary));
}
