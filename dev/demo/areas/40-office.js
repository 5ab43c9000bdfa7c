import { reportIdOf } from '@muster/domain/reports/periods';
import { storeAll } from '../../data/company.js';
import { addMedia, drawnPhoto, hummedVoice } from '../../data/media.js';
import { announcementOf, recordOf, reportOf, taskOf, withRoll } from '../../data/office.js';
import { inDays, timeOn, weekday } from '../calendar.js';

const daysAgo = (days, clock = '16:40') => timeOn(inDays(-days), clock);

async function reports(company) {
  const { dana, tom, priya, viktor } = company.people;
  const period = { type: 'daily', periodStart: inDays(-1) };
  const attach = (content) =>
    addMedia(company, { uploader: tom, parent: `reports/${reportIdOf(tom.id, period)}`, content });
  return [
    {
      from: tom,
      ...period,
      createdAt: daysAgo(1),
      text: '214 orders picked, 3 short.\nThe racking in aisle 7 is full, so overflow went to the mezzanine.',
      imageUrls: [await attach(drawnPhoto('shelves', 1)), await attach(drawnPhoto('shelves', 2))],
      voiceUrls: [await attach(hummedVoice(6))],
    },
    {
      from: priya,
      periodStart: inDays(-2),
      createdAt: daysAgo(2),
      readAt: daysAgo(1, '08:20'),
      text: 'Cycle count done for aisles 1 to 6. The variance is 0.4%.',
    },
    {
      from: viktor,
      type: 'weekly',
      periodStart: weekday(-7),
      createdAt: timeOn(weekday(-3), '15:05'),
      readAt: timeOn(weekday(-3), '17:10'),
      text: '96% of drops were on time. Van 4 needs tyres.',
    },
    {
      from: dana,
      type: 'weekly',
      periodStart: weekday(-7),
      createdAt: timeOn(weekday(-3), '17:25'),
      readAt: timeOn(weekday(-3), '18:02'),
      text: 'Throughput is up 6%. The leveller on dock 2 failed twice, and I want to replace it.',
    },
  ].map((report) => reportOf(company, report));
}

function tasks(company) {
  const { dana, grace, tom, priya, viktor } = company.people;
  const due = (days) => ({ dueAt: timeOn(inDays(days), '17:00'), createdAt: daysAgo(4) });
  return [
    {
      from: grace,
      to: [dana],
      title: 'Sign off the stock count',
      description: 'Finance needs it for month end.',
      priority: 'high',
      ...due(-1),
    },
    {
      from: grace,
      to: [dana],
      title: 'Get three quotes for a new dock leveller',
      status: 'in_progress',
      ...due(5),
    },
    { from: dana, to: [priya, tom], title: 'Count aisle 7', ...due(1) },
    { from: dana, to: [viktor], title: 'Book van 4 in for tyres', status: 'done', ...due(-2) },
  ].map((task) => taskOf(company, task));
}

function announcements(company) {
  const { grace, amara, dana, ...others } = company.people;
  const answerTo = ({ mustConfirm, publishedAt }) =>
    mustConfirm && { confirmedVersion: 1, confirmedAt: { 1: publishedAt } };
  const readBy = (readers, [ref, fields]) => [
    ...withRoll(company, [ref, fields]),
    ...readers.map(({ id }) => [
      ref.collection('readers').doc(id),
      { readBy: [id], ...answerTo(fields) },
    ]),
    ...readers.map(({ id }) =>
      recordOf(company, `members/${id}/announcementsRead`, {
        id: ref.id,
        publishedAt: fields.publishedAt,
        ...answerTo(fields),
      }),
    ),
  ];
  const drill = {
    from: amara,
    title: 'Fire drill next Tuesday at 11:00',
    body: 'Leave by the nearest exit and gather in the **north car park**. It will take about 15 minutes.',
    publishedAt: daysAgo(1, '09:30'),
    mustConfirm: true,
    isStanding: true,
  };
  const record = {
    from: grace,
    title: 'A record quarter',
    body: 'We shipped 12% more than ever before, with fewer returns. Thank you, everyone.',
    publishedAt: daysAgo(6, '10:00'),
  };
  return [
    ...readBy(Object.values(others).slice(0, 22), announcementOf(company, drill)),
    ...readBy([dana, ...Object.values(others).slice(2)], announcementOf(company, record)),
  ];
}

export default async function seedOffice(company) {
  for (const build of [reports, tasks, announcements]) await storeAll(await build(company));
}
