import { partiesOf, RECORD_KINDS } from '@muster/domain/recordKinds';
import { excerpt } from '@muster/domain/text';
import { msg } from '@muster/domain/words';
import { fetchMember } from '../directory/members.js';
import { notifyNow } from '../notifications/notifyNow.js';
import { companyRef, fetchRow } from '../platform/database.js';

export async function announceComment(companyId, { id, parentType, parentId, authorId, text }) {
  const company = companyRef(companyId);
  const parents = `${parentType}s`;
  const [parent, author] = await Promise.all([
    fetchRow(company.collection(parents).doc(parentId)),
    fetchMember(company, authorId),
  ]);
  if (!parent) return;

  const { commentedBy = (name) => msg('{name} commented', { name }) } = RECORD_KINDS[parents];
  await notifyNow({
    companyId,
    key: `comment-${id}`,
    memberIds: partiesOf(parents, parent).filter((memberId) => memberId !== authorId),
    kind: parents,
    title: commentedBy(author.name),
    body: excerpt(text, 120),
    path: `/${parents}/${parentId}`,
  });
}
