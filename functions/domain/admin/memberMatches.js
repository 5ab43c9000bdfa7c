// Which member a row of a staff sheet is. Where that is in doubt the row gets a `question`, which is
// `{ message, choices, answer }`. An answer is a member's id, 'new' or 'skip'.
import { CONTACT_KINDS } from '../directory/contact.js';
import { MEMBER_FIELDS } from '../directory/memberChanges.js';
import { contactsOf, staffNumberKey } from '../directory/records.js';
import { groupBy } from '../groupBy.js';
import { msg, say, t } from '../words.js';
import { nameKey } from '../directory/personFinder.js';

export const SOMEONE_ELSE = { value: 'new', label: msg('Someone else, who is new') };
const INVITE_AGAIN = { value: 'new', label: msg('Invite them') };
export const SKIP = { value: 'skip', label: msg('Skip this row') };
const MOST_OFFERED = 5;

const sameAs = ({ id, name, title, email, phone }) => ({
  value: id,
  label: t('The same person as {person}', {
    person: [name, title, email || phone].filter(Boolean),
  }),
});

/** Returns a function that gives those of `members` who share each thing with a person. */
function createLookUp(members) {
  function indexBy(keysOf) {
    const pairs = members.flatMap((member) => keysOf(member).map((key) => ({ key, member })));
    const groups = groupBy(pairs, ({ key }) => key);
    return (key) =>
      (key &&
        groups
          .get(key)
          ?.slice(0, MOST_OFFERED)
          .map(({ member }) => member)) ||
      [];
  }
  const withNumber = indexBy(({ staffNumber }) => [staffNumberKey(staffNumber)]);
  const withContact = indexBy(contactsOf);
  const withPastContact = indexBy(({ history }) => history.past);
  const withName = indexBy(({ name }) => [nameKey(name)]);

  return (person) => ({
    staffNumber: withNumber(staffNumberKey(person.staffNumber))[0],
    email: withContact(person.email)[0],
    phone: withContact(person.phone)[0],
    pastContact: contactsOf(person).flatMap(withPastContact)[0],
    namesakes: withName(nameKey(person.name)),
  });
}

const hasSameName = (person, member) => nameKey(person.name) === nameKey(member.name);

const hasOtherNumber = (person, member) =>
  Boolean(person.staffNumber && member.staffNumber) &&
  staffNumberKey(person.staffNumber) !== staffNumberKey(member.staffNumber);

/** By what a member has today: `{ member }`, `{ problem, field }`, `{ question }` or null. */
function matchByRecord(person, found) {
  const [field, ...others] = ['staffNumber', ...CONTACT_KINDS].filter((each) => found[each]);
  if (!field) return null;
  const member = found[field];
  const whose = { field: MEMBER_FIELDS[field], name: member.name };
  const clash = others.find((each) => found[each] !== member);
  if (clash)
    return {
      field: person.sourceOf[clash],
      problem: t('The {field} is {name}’s, but the {otherField} is {otherName}’s.', {
        field: MEMBER_FIELDS[field],
        name: member.name,
        otherField: MEMBER_FIELDS[clash],
        otherName: found[clash].name,
      }),
    };
  if (others.length > 0 || hasSameName(person, member)) return { member };

  if (field === 'staffNumber') {
    const message = t('The {field} is {name}’s, whose name and contacts are all different.', whose);
    return { question: { message, choices: [sameAs(member), SOMEONE_ELSE, SKIP] } };
  }
  return hasOtherNumber(person, member)
    ? {
        field: person.sourceOf[field],
        problem: t('The {field} is {name}’s, who has another name and staff number.', whose),
      }
    : { member };
}

function matchByHistory(person, { pastContact, namesakes }, former) {
  if (pastContact && hasSameName(person, pastContact)) return { member: pastContact };

  const leaver = former.staffNumber ?? former.email ?? former.phone ?? former.pastContact;
  if (leaver) {
    const message = t('{name} was removed from the company, or left it.', { name: leaver.name });
    const choices = [SKIP, ...namesakes.map(sameAs), INVITE_AGAIN];
    return { question: { message, choices, answer: SKIP.value } };
  }

  const candidates = [pastContact ?? [], namesakes].flat();
  if (candidates.length > 0) {
    const message = pastContact
      ? t('This email or phone used to be {name}’s.', { name: pastContact.name })
      : t('A member has this name, with other contacts.');
    return { question: { message, choices: [...candidates.map(sameAs), SOMEONE_ELSE, SKIP] } };
  }
  const message = t('Someone of this name has left the company.');
  return former.namesakes.length > 0
    ? { question: { message, choices: [INVITE_AGAIN, SKIP] } }
    : {};
}

function twinsAmong(people) {
  const rowsByMember = groupBy(people, ({ member }) => member);
  return people.flatMap(({ row, member }) => {
    const twin = member && rowsByMember.get(member).find((person) => person.row !== row);
    return twin
      ? {
          row,
          message: t('This row and row {row} are both {name}.', {
            row: twin.row,
            name: member.name,
          }),
        }
      : [];
  });
}

/**
 * Reads a sheet against `everyone` who is or was in the company, with the admin's `answers` by row.
 * Its `people` are then those to import, each with their `member` or null. It gains `questions`, and
 * may gain `problems`.
 */
export function matchMembers(sheet, everyone, answers = {}) {
  const members = new Map(everyone.filter(({ active }) => active).map((row) => [row.id, row]));
  const lookUp = createLookUp([...members.values()]);
  const lookUpFormer = createLookUp(everyone.filter((row) => !row.active && !row.replacedById));
  const [people, questions, problems] = [[], [], []];

  const matches = sheet.people.map((person) => {
    const found = lookUp(person);
    return {
      person,
      ...(matchByRecord(person, found) ?? matchByHistory(person, found, lookUpFormer(person))),
    };
  });
  const takenIds = new Set(matches.map(({ member }) => member?.id));

  for (const { person, member = null, problem, field, question } of matches) {
    const { row, name } = person;
    const choices = question?.choices
      .filter(({ value }) => !takenIds.has(value))
      .map(({ value, label }) => ({ value, label: say(label) }));
    const chosen = choices?.find(({ value }) => value === answers[row]);
    const answer = chosen?.value ?? question?.answer ?? null;

    if (problem) problems.push({ row, field, message: problem });
    if (question) questions.push({ row, name, ...question, choices, answer });
    if (!question || (answer && answer !== SKIP.value))
      people.push({ ...person, member: members.get(answer) ?? member });
  }

  const skipped = sheet.skipped.map(({ person, ...line }) => {
    const found = person && lookUp(person);
    const isMember = Boolean(found && (found.staffNumber ?? found.email ?? found.phone));
    const message = isMember
      ? t('{reason} They are still a member: remove them under Members.', { reason: line.message })
      : line.message;
    return { ...line, message };
  });
  return { people, questions, skipped, problems: [...problems, ...twinsAmong(people)] };
}
