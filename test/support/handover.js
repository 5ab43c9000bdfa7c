import { storeAll } from '../../dev/data/company.js';
import { leaveOn, reportOf, requestOf, taskOf } from '../../dev/data/office.js';
import { customerOf, leadOf, orderOf } from '../../dev/data/sales.js';
import { addTeam } from '../../dev/data/teams.js';
import { fetchRow } from '../../functions/platform/database.js';
import { addOffice, MONDAY } from './office.js';

/** `addOffice`, where Max holds one of everything. `holders()` names who holds each of those now. */
export async function addLeaver(others) {
  const office = await addOffice(others);
  const { company, ada, max, pat, eve, joe } = office;
  const team = await addTeam(company, { name: 'Crew', members: [max, joe, pat] });
  const customer = customerOf(company, { owner: max });
  const records = {
    request: requestOf(company, { from: eve, ...leaveOn(MONDAY) }),
    leaveAhead: requestOf(company, { from: eve, status: 'approved', ...leaveOn('2099-02-02') }),
    taskGiven: taskOf(company, { from: max, to: [eve] }),
    taskTaken: taskOf(company, { from: ada, to: [max], title: 'Renew the lease' }),
    lead: leadOf(company, { owner: max }),
    customer,
    order: orderOf(company, { customer, amount: 12.5, closedAt: Date.UTC(2026, 5, 15) }),
    report: reportOf(company, { from: joe, periodStart: MONDAY }),
  };
  await storeAll(Object.values(records));

  const keyOf = (id) => Object.keys(company.people).find((key) => company.people[key].id === id);
  const holderOf = async ([ref], field) => [(await fetchRow(ref))[field]].flat().map(keyOf).join();
  const holders = async () => ({
    directReport: await holderOf([company.ref.collection('members').doc(joe.id)], 'managerId'),
    request: await holderOf(records.request, 'approverId'),
    leaveAhead: await holderOf(records.leaveAhead, 'approverId'),
    taskGiven: await holderOf(records.taskGiven, 'creatorId'),
    taskTaken: await holderOf(records.taskTaken, 'assigneeIds'),
    team: await holderOf([team.ref], 'ownerIds'),
    lead: await holderOf(records.lead, 'ownerId'),
    customer: await holderOf(records.customer, 'ownerId'),
    order: await holderOf(records.order, 'ownerId'),
  });
  return { ...office, holders };
}

export const DEFAULT_HOLDERS = {
  directReport: 'ada',
  request: 'ada',
  leaveAhead: 'ada',
  taskGiven: 'ada',
  taskTaken: 'ada',
  team: 'joe',
  lead: 'ada',
  customer: 'ada',
  order: 'ada',
};
