import { msg } from '@muster/domain/words';
import { inBatch, serverTime } from '../platform/database.js';
import { digest } from '../platform/digest.js';

const entryOf = ({ id, name }, summary) => ({
  actorId: id,
  actorName: name,
  summary,
  at: serverTime(),
});

/**
 * Adds a line to the audit log, through the transaction or batch that makes the change.
 * `summary` says what `caller` did, without their name: 'Renamed the company to Acme'.
 */
export function audit(writer, company, caller, summary) {
  writer.create(company.collection('auditLog').doc(), entryOf(caller, summary));
}

/** `audit` for what changes nothing, such as an export. */
export async function auditNow(company, caller, summary) {
  await inBatch((batch) => audit(batch, company, caller, summary));
}

/** A member writes their own name, so a trigger logs it. A repeat writes the same line. */
export const auditRename = (company, member, nameBefore) =>
  company
    .collection('auditLog')
    .doc(digest(`rename ${member.id} ${member.updatedAt}`))
    .set(
      entryOf(
        member,
        msg('Changed their name from {before} to {name}', {
          before: nameBefore,
          name: member.name,
        }),
      ),
    );
