import { randomUUID } from 'node:crypto';
import { expect, test } from '@playwright/test';
import { workplaceInput } from '../../dev/data/attendance.js';
import { uniqueSuffix } from '../../dev/data/company.js';
import { callerFor } from '../../dev/drive/backend.js';
import { fetchRow, fetchRows } from '../../functions/platform/database.js';
import { addOffice } from '../support/office.js';

test('a repeat counts as done only if it is the same request', async () => {
  const { company, ada, eve } = await addOffice();
  const call = await callerFor(ada);
  const requests = {
    'chat.createGroup': { conversationId: randomUUID(), name: 'Day', memberIds: [eve.id] },
    'admin.addMember': {
      memberId: randomUUID(),
      name: 'Day',
      email: `${uniqueSuffix()}@acme.test`,
    },
  };
  for (const [name, input] of Object.entries(requests)) {
    expect(await call(name, input)).toEqual(await call(name, input));
    await expect(call(name, { ...input, name: 'Night' })).rejects.toThrow('with other details');
  }
  expect(await fetchRows(company.ref.collection('conversations'))).toMatchObject([{ name: 'Day' }]);
});

test('edits of different fields both hold, and one of the same field is refused with what it would replace', async () => {
  const { company, ada, eve } = await addOffice();
  const call = await callerFor(ada);
  const editEve = (edit) => call('admin.updateMember', { memberId: eve.id, ...edit });
  await editEve({ title: 'Picker', seen: { title: eve.title } });
  await editEve({ name: 'Eve Ng', seen: { name: eve.name } });
  await expect(editEve({ title: 'Driver', seen: { title: eve.title } })).rejects.toMatchObject({
    message: expect.stringContaining('changed elsewhere to “Picker”'),
    field: 'title',
  });
  const { email, managerId, role } = eve;
  expect(await fetchRow(company.ref.collection('members').doc(eve.id))).toMatchObject({
    title: 'Picker',
    name: 'Eve Ng',
    email,
    managerId,
    role,
  });

  const before = await fetchRow(company.ref);
  await call('admin.updateCompany', { currency: 'EUR', seen: { currency: before.currency } });
  await call('admin.updateCompany', { name: 'Acme Ltd', seen: { name: before.name } });
  expect(await fetchRow(company.ref)).toEqual({ ...before, currency: 'EUR', name: 'Acme Ltd' });
});

test('two edits of a workplace’s lists both hold, and an edit brings back nothing that was deleted', async () => {
  const { company, ada, eve, joe } = await addOffice();
  const call = await callerFor(ada);
  const save = (input) => call('attendance.saveWorkplace', { ...input, workplaceId: 'depot' });
  const seen = { holidays: [], memberIds: [] };
  await save(workplaceInput(seen));
  await save({ holidays: ['2099-01-01'], memberIds: [eve.id], seen });
  await save({ holidays: ['2099-12-25'], memberIds: [joe.id], seen });

  const { holidays } = (await fetchRow(company.ref)).workplaces.depot;
  const staff = await fetchRows(
    company.ref.collection('members').where('workplaceId', '==', 'depot'),
  );
  expect(holidays.sort()).toEqual(['2099-01-01', '2099-12-25']);
  expect(staff).toHaveLength(2);

  await call('attendance.deleteWorkplace', { workplaceId: 'depot' });
  await expect(save({ officeName: 'Dock', seen: {} })).rejects.toThrow('has been deleted');

  const departmentId = 'sales';
  await call('admin.saveDepartment', { departmentId, name: 'Sales' });
  await call('admin.deleteDepartment', { departmentId });
  await expect(
    call('admin.saveDepartment', { departmentId, name: 'Trade', seen: { name: 'Sales' } }),
  ).rejects.toThrow('has been deleted');
});
