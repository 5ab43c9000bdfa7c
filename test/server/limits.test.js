// The limits on messages, files and staff sheets are tested with those features.
import { randomUUID } from 'node:crypto';
import { planImport } from '@muster/domain/admin/importPlan';
import { urgentSendSchema } from '@muster/domain/alerts/schemas';
import { commentSchema } from '@muster/domain/comments/schemas';
import { newCompany, newMember } from '@muster/domain/directory/records';
import { reportSchemaOf } from '@muster/domain/reports/schemas';
import { validate } from '@muster/domain/schema';
import { expect, test } from '@playwright/test';
import { workplaceInput } from '../../dev/data/attendance.js';
import { addChat } from '../../dev/data/chat.js';
import { addCompany, storeAll, uniqueSuffix } from '../../dev/data/company.js';
import { addTeam } from '../../dev/data/teams.js';
import { callerByCode, callerFor } from '../../dev/drive/backend.js';

const ids = (count) => Array.from({ length: count }, (_, index) => `extra-${index}`);

test('a report and a comment take 10,000 characters, and no more', () => {
  const report = { recipientId: 'ann', imageUrls: [], voiceUrls: [] };
  for (const [schema, rest] of [[reportSchemaOf(null), report], [commentSchema]]) {
    const write = (length) => validate(schema, { ...rest, text: '語'.repeat(length) });
    expect(write(10_000).text).toHaveLength(10_000);
    expect(() => write(10_001)).toThrow(/(report|comment) .*at most 10,?000 characters/);
  }
});

test('a group and a team take their 2,000th member, and no more', async () => {
  const company = await addCompany({ ann: {}, ben: {}, cat: {} });
  const { ann, ben, cat } = company.people;
  const nearlyFull = { name: 'All', members: [ann, ...ids(1998).map((id) => ({ id }))] };
  const [group, team] = [await addChat(company, nearlyFull), await addTeam(company, nearlyFull)];
  const [asAnn, asBen, asCat] = await Promise.all([ann, ben, cat].map(callerFor));

  const add = ({ id }) => asAnn('teams.addMembers', { conversationId: group.id, memberIds: [id] });
  await add(ben);
  await expect(add(cat)).rejects.toThrow('A group can have at most 2,000 members.');

  const join = (call) => call('teams.joinTeam', { inviteCode: team.inviteCode });
  await join(asBen);
  await expect(join(asCat)).rejects.toThrow('A team can have at most 2,000 members.');
});

test('a company takes its 10,000th member, and no more by code or from an admin', async () => {
  const company = await addCompany({ ann: { role: 'admin' } });
  const members = company.ref.collection('members');
  await storeAll(ids(9998).map((id) => [members.doc(id), { active: true }]));
  const newEmail = () => `${uniqueSuffix()}@acme.test`;
  async function join() {
    const call = await callerByCode(newEmail());
    return call('auth.joinCompany', { personName: 'Robin', inviteCode: company.inviteCode });
  }

  await join();
  await expect(join()).rejects.toThrow('This company has reached 10,000 members.');
  const asAnn = await callerFor(company.people.ann);
  await expect(
    asAnn('admin.addMember', { memberId: randomUUID(), name: 'Eve', email: newEmail() }),
  ).rejects.toThrow('This company has reached 10,000 members.');
});

test('an import cannot make a company’s 10,001st member', () => {
  const plan = (memberCount) =>
    planImport({
      people: [
        {
          row: 2,
          name: 'Eve',
          email: 'eve@acme.test',
          department: [],
          staffNumber: '',
          member: null,
        },
      ],
      members: ids(memberCount).map((id) => newMember({ id, name: id })),
      departments: [],
      company: newCompany(),
      importer: newMember({ role: 'admin' }),
      addressedIds: [],
      newId: randomUUID,
    });
  expect(plan(9999).membersAfter).toHaveLength(10_000);
  expect(() => plan(10_000)).toThrow('This would make 10,001 members. A company can have 10,000.');
});

test('one change cannot move 4,001 people', async () => {
  const { ann } = (await addCompany({ ann: { role: 'admin' } })).people;
  const depot = workplaceInput({ workplaceId: 'depot', memberIds: ids(4001) });
  await expect((await callerFor(ann))('attendance.saveWorkplace', depot)).rejects.toThrow(
    'This would move 4,001 people, and one change can move 4,000.',
  );
});

test('an urgent send takes 500 recipients, and no more', async () => {
  const { ann } = (await addCompany({ ann: { role: 'manager' } })).people;
  const to = (count) => ({
    sendId: randomUUID(),
    conversationId: 'crew',
    messageId: randomUUID(),
    channel: 'sms',
    text: 'Leave the building',
    recipientIds: ids(count),
  });
  expect(validate(urgentSendSchema, to(500)).recipientIds).toHaveLength(500);
  await expect((await callerFor(ann))('alerts.sendUrgent', to(501))).rejects.toThrow(
    'One urgent send can reach at most 500 people.',
  );
});
