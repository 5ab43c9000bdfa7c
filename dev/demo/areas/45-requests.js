import { yearOf } from '@muster/domain/requests/ledger';
import { READY_FORMS } from '@muster/domain/requests/readyForms';
import { recountMembers } from '../../../functions/requests/recount.js';
import { storeAll } from '../../data/company.js';
import { addMedia, drawnPhoto } from '../../data/media.js';
import {
  allowanceSince,
  claimFor,
  formOf,
  leaveOn,
  requestOf,
  routeThrough,
} from '../../data/office.js';
import { inDays, timeOn, timeZone, weekday } from '../calendar.js';

const approvalRoutes = { expense: routeThrough(['manager', { who: 'finance', aboveAmount: 500 }]) };

async function requests(company) {
  const { dana, tom, priya, sam, omar } = company.people;
  const receipt = await addMedia(company, {
    uploader: priya,
    parent: 'requests/label-rolls',
    content: drawnPhoto('receipt'),
  });
  const approved = { status: 'approved', createdAt: timeOn(inDays(-12), '16:40') };
  const { id: formId, ...overtime } = READY_FORMS[1];
  return [
    { from: tom, ...leaveOn(weekday(14), { endDate: weekday(16), reason: 'A family wedding.' }) },
    {
      from: priya,
      id: 'label-rolls',
      mediaUrls: [receipt],
      ...claimFor(
        {
          amount: 2335.1,
          category: 'supplies',
          date: inDays(-1),
          note: 'Two hand scanners for goods-in.',
        },
        {
          amount: 64.9,
          category: 'supplies',
          date: inDays(-1),
          note: 'Label rolls, as ours ran out.',
        },
      ),
    },
    {
      from: tom,
      kind: 'form',
      fields: {
        formId,
        version: 1,
        ...overtime,
        date: inDays(0),
        answers: { fdate: inDays(1), fhours: 3, freason: 'A late container.' },
      },
    },
    { from: sam, ...approved, ...leaveOn(inDays(-1), { endDate: inDays(3) }) },
    {
      from: dana,
      ...approved,
      ...leaveOn(weekday(25), { startHalf: 'pm', leaveType: 'personal' }),
    },
    {
      from: dana,
      ...approved,
      payment: 'due',
      ...claimFor({ amount: 128.4, date: inDays(-13), note: 'Dinner for the stocktake crew.' }),
    },
    {
      from: omar,
      ...approved,
      payment: 'due',
      ...claimFor({
        amount: 86.5,
        category: 'travel',
        date: inDays(-14),
        note: 'Train to Newark.',
      }),
    },
    {
      from: dana,
      kind: 'trip',
      amount: 640,
      fields: {
        destination: 'Baltimore',
        startDate: weekday(30),
        endDate: weekday(31),
        purpose: 'See the new cross-dock.',
      },
    },
    {
      from: omar,
      ...approved,
      kind: 'trip',
      amount: 380,
      fields: {
        destination: 'Albany',
        startDate: inDays(0),
        endDate: inDays(1),
        purpose: 'Visit Northgate Builders.',
      },
    },
  ].map((request) => requestOf(company, { timeZone, approvalRoutes, ...request }));
}

export default async function seedRequests(company) {
  const annual = allowanceSince(yearOf(inDays(0)) - 1, { carryOver: 5, lapsesOn: '03-31' });
  await storeAll([
    ...(await requests(company)),
    ...READY_FORMS.flatMap((form) => formOf(company, form)),
  ]);
  await company.ref.update({
    approvalRoutes,
    hasRequestForms: true,
    leaveTypes: { annual, sick: { countsAtOnce: true } },
  });
  await recountMembers(
    company.ref,
    Object.values(company.people).map(({ id }) => id),
  );
}
