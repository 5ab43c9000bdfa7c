import { isWaitedFor, readershipOf } from '@muster/domain/announcements/readers';
import { announcementIdSchema, exportReadersSchema } from '@muster/domain/announcements/schemas';
import { momentAt } from '@muster/domain/calendar';
import { indexById } from '@muster/domain/lists';
import { msg } from '@muster/domain/words';
import { fetchAudienceIds } from '../directory/audiences.js';
import { sendReminder } from '../notifications/reminders.js';
import { action } from '../platform/callable.js';
import { fetchManyRows, fetchRow, fetchRows, fetchRowsById } from '../platform/database.js';
import { byName, tableFile } from '../platform/tableFile.js';
import { fetchManaged, noticeOf, readersOf, rollRef, versionsOf } from './records.js';

const COLUMNS = [
  'Name',
  'Email',
  'Staff number',
  'Joined later',
  'Read',
  'First read',
  'Confirmed',
  'By a link sent to',
  'Version',
  'Wording of that version',
];

async function fetchReadership(call) {
  const announcement = await fetchManaged(call);
  const [roll, readers] = await Promise.all([
    fetchRow(rollRef(call.company, announcement)),
    fetchManyRows(readersOf(call.company, announcement)),
  ]);
  return { announcement, people: readershipOf(announcement, roll ?? {}, readers) };
}

export const remind = action({ schema: announcementIdSchema }, async (call) => {
  const { announcement, people } = await fetchReadership(call);
  const reached = new Set(await fetchAudienceIds(call.company, announcement.audience));
  const waiting = people.filter(
    (person) => reached.has(person.id) && isWaitedFor(announcement, person),
  );
  await sendReminder(
    noticeOf(call.company, announcement, {
      key: `announcement-reminder-${announcement.id}`,
      memberIds: waiting.map(({ id }) => id),
      title: announcement.mustConfirm
        ? msg('Please read and confirm')
        : msg('Please read this announcement'),
    }),
  );
});

/** A row for each confirmation, and for each person who has given none. A wording stands in its version's first row. */
export const exportReaders = action({ schema: exportReadersSchema }, async (call) => {
  const { company, input } = call;
  const { announcement, people } = await fetchReadership(call);
  const [{ timeZone }, members, versions] = await Promise.all([
    fetchRow(company),
    fetchRowsById(
      company.collection('members'),
      people.map(({ id }) => id),
    ),
    fetchRows(versionsOf(company, announcement)).then(indexById),
  ]);
  const when = (time) => time && momentAt(time, timeZone);

  const rows = people.flatMap(
    ({ isLater, stage, reader: { readAt, confirmedAt = {}, byLink } = {} }, index) => {
      const { name, email, staffNumber } = members[index];
      const person = [
        name,
        email,
        staffNumber,
        isLater ? 'yes' : 'no',
        stage === 'unread' ? 'no' : 'yes',
        when(readAt),
      ];
      const given = Object.entries(confirmedAt).map(([version, at]) => [
        ...person,
        when(at),
        byLink?.[version] ?? null,
        Number(version),
      ]);
      return given.length > 0 ? given : [[...person, null, null, null]];
    },
  );
  for (const row of byName(rows)) {
    const id = String(row.at(-1));
    const wording = versions.get(id);
    row.push(wording && `${wording.title}\n${wording.body}`);
    versions.delete(id);
  }
  return tableFile({ name: announcement.title, format: input.format, columns: COLUMNS, rows });
});
