import { randomBytes } from 'node:crypto';
import { drawInviteCode } from '@muster/domain/inviteCode';
import { expect, test } from '@playwright/test';
import { addTeam } from '../../dev/data/teams.js';
import { callerFor } from '../../dev/drive/backend.js';
import { fetchRow } from '../../functions/platform/database.js';
import { addCrew, storedMessages } from '../support/chat.js';
import { addAnnsCompany, storedCode } from '../support/organisation.js';

test('each change to a team is noted once, and only its owner removes people or replaces the code', async () => {
  const { company, ann, ben, cat, asAnn } = await addAnnsCompany({ ben: {}, cat: {} });
  const team = await addTeam(company, { name: 'Crew', members: [ben] });
  const asBen = await callerFor(ben);
  const conversationId = team.id;
  const code = drawInviteCode(randomBytes);
  async function twice(name, input) {
    await asBen(name, { conversationId, ...input });
    await asBen(name, { conversationId, ...input });
  }

  await expect(asAnn('teams.addMembers', { conversationId, memberIds: [ann.id] })).rejects.toThrow(
    'not in this group',
  );
  await twice('teams.addMembers', { memberIds: [ann.id, cat.id] });
  await expect(asAnn('teams.removeMember', { conversationId, memberId: cat.id })).rejects.toThrow(
    'owner',
  );
  await expect(asAnn('teams.replaceCode', { conversationId, code })).rejects.toThrow('owner');
  await twice('teams.editDetails', { name: 'Night crew' });
  await twice('teams.replaceCode', { code });
  await expect(asAnn('teams.joinTeam', { inviteCode: team.inviteCode })).rejects.toThrow(
    'does not work',
  );
  await twice('teams.removeMember', { memberId: cat.id });
  expect(await storedCode(company, team.id)).not.toBe(code);
  await twice('teams.leave');

  expect(await fetchRow(team.ref)).toMatchObject({
    memberIds: [ann.id],
    ownerIds: [ann.id],
    joinedAt: { [ann.id]: expect.any(Number) },
    leftAt: { [ben.id]: expect.any(Number), [cat.id]: expect.any(Number) },
  });
  expect((await storedMessages(team)).map(({ body }) => body)).toEqual([
    'Ben Tester added Ann Tester and Cat Tester',
    'Ben Tester renamed the team to Night crew',
    'Ben Tester replaced the invite code',
    'Ben Tester removed Cat Tester',
    'Ben Tester left',
  ]);
});

test('a team’s code admits colleagues only, and guessing is limited', async () => {
  const [home, away] = await Promise.all([addAnnsCompany(), addAnnsCompany()]);
  const { inviteCode } = await addTeam(home.company, { name: 'Crew', members: [home.ann] });
  const join = () => away.asAnn('teams.joinTeam', { inviteCode });
  for (let guess = 0; guess < 10; guess += 1) await expect(join()).rejects.toThrow('does not work');
  await expect(join()).rejects.toThrow('Too many wrong invite codes');
});

test('a group has owners, who can leave changes to themselves, share the role or hand it on', async () => {
  const { chat, ann, ben, cat, dan } = await addCrew();
  const [asAnn, asBen] = await Promise.all([ann, ben].map(callerFor));
  const as = (call) => (name, input) =>
    call(`teams.${name}`, { conversationId: chat.id, ...input });
  const [byAnn, byBen] = [asAnn, asBen].map(as);

  await byBen('editDetails', { description: 'Docks 1 to 4', seen: { description: '' } });
  await expect(byBen('setRights', { onlyOwnersPost: true })).rejects.toThrow('Only owners');
  await byAnn('setRights', { onlyOwnersChange: true });
  for (const [name, input] of Object.entries({
    editDetails: { name: 'Mine' },
    setPhoto: { photoUrl: null },
    addMembers: { memberIds: [dan.id] },
    setOwner: { memberId: ben.id, isOwner: true },
    handOn: { memberId: cat.id },
  }))
    await expect(byBen(name, input), name).rejects.toThrow('Only owners');

  await expect(byAnn('setOwner', { memberId: ann.id, isOwner: false })).rejects.toThrow(
    'needs an owner',
  );
  await expect(byAnn('handOn', { memberId: dan.id })).rejects.toThrow('someone in this chat');
  await byAnn('setOwner', { memberId: cat.id, isOwner: true });
  await byAnn('handOn', { memberId: ben.id });
  await byAnn('handOn', { memberId: ben.id });
  await byBen('leave');

  expect(await fetchRow(chat.ref)).toMatchObject({
    description: 'Docks 1 to 4',
    ownerIds: [cat.id],
  });
  expect((await storedMessages(chat)).map(({ body }) => body)).toEqual([
    'Ben Tester changed the description',
    'Ann Tester let only owners change this chat',
    'Ann Tester made Cat Tester an owner',
    'Ann Tester handed this chat on to Ben Tester',
    'Ben Tester left',
  ]);
});
