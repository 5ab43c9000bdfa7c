import { DAY, HOUR } from '@muster/domain/time';
import { importStaff } from '../../../functions/admin/staff/actions.js';
import { invitationsOf } from '../../../functions/auth/sendInvitations.js';
import { fetchContactHolders } from '../../../functions/directory/members.js';
import { staffSheetOf } from '../../data/admin.js';
import { chatStateOf } from '../../data/chat.js';
import { storeAll } from '../../data/company.js';
import { addTeam } from '../../data/teams.js';

// They have never signed in, so signing in as one of them shows an invitation. One can be reminded.
const NEW_STARTERS = [
  'Name,Email,Phone,Job title,Department,Manager,Language',
  'Nina Holm,nina@harbor.example,201 555 0190,Sales trainee,Sales,Maya Cohen,English',
  'Theo Baptiste,theo@harbor.example,201 555 0191,Assistant accountant,Finance,Mei Lin,Spanish',
];

// Who, days ago, and what.
const HISTORY = [
  ['grace', 40, 'Created the company'],
  ['amara', 39, 'Imported staff.xlsx: 38 added, 0 updated'],
  ['grace', 38, 'Changed Dana Reyes (role: admin)'],
  ['dana', 12, 'Moved the department Transport to Operations'],
  ['dana', 5, 'Set the manager of Hana Sato, Mateo Ruiz to Tom Becker'],
];

async function addSafetyTeam(company) {
  const { dana, tom, viktor, zoe, amara } = company.people;
  const members = [dana, tom, viktor, zoe, amara];
  const sentAt = Date.now() - 2 * DAY;
  const team = await addTeam(company, {
    name: 'Safety committee',
    members,
    messages: [
      {
        from: dana,
        body: 'Pass our invite code to anyone who wants to help.',
        sentAt: sentAt - HOUR,
        readBy: members.slice(1),
      },
      {
        from: tom,
        body: 'The fire drill is booked for next week.',
        sentAt,
        readBy: [dana, viktor, zoe, amara],
      },
    ],
  });
  await storeAll(members.map((member) => chatStateOf(company, member, team, { readAt: sentAt })));
}

async function backdateInvitation({ ref }, contact) {
  const [{ id }] = await fetchContactHolders(ref, { email: contact });
  const sentAt = Date.now() - 3 * DAY;
  await storeAll([
    [invitationsOf(ref).doc(id), { contact, sentAt, problem: null, updatedAt: sentAt }],
  ]);
}

export default async function seedOrganisation(company) {
  const { ref, people } = company;
  await addSafetyTeam(company);
  await importStaff.run({ company: ref, caller: people.amara, input: staffSheetOf(NEW_STARTERS) });
  await backdateInvitation(company, 'nina@harbor.example');
  await storeAll(
    HISTORY.map(([key, daysAgo, summary]) => [
      ref.collection('auditLog').doc(),
      {
        actorId: people[key].id,
        actorName: people[key].name,
        summary,
        at: Date.now() - daysAgo * DAY,
      },
    ]),
  );
}
