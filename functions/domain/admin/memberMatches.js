// Which member a row of a staff sheet is. Where that is in doubt the row gets a `question`, which is
// `{ message, choices, answer }`. An answer is a member's id, 'new' or 'skip'.
import { CONTACT_KINDS } from '../directory/contact.js';
import { contactsOf, staffNumberKey } from '../directory/records.js';
import { groupBy } from '../groupBy.js';
import { nameKey } from './personFinder.js';

const SOMEONE_ELSE = { value: 'new', label: 'Someone else, who is new' };
const INVITE_AGAIN = { value: 'new', label: 'Invite them' };
const SKIP = { value: 'skip', label: 'Skip this row' };
const MOST_OFFERED = 5;

const sameAs = ({ id, name, title, email, phone }) => ({
  value: id,
  label: `The same person as ${[name, title, email || phone].filter(Boolean).join(', ')}`,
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

const NOUNS = { staffNumber: 'staff number', email: 'email', phone: 'phone' };

/** By what a member has today: `{ member }`, `{ problem }`, `{ question }` or null. */
function matchByRecord(person, found) {
  const [field, ...others] = ['staffNumber', ...CONTACT_KINDS].filter((each) => found[each]);
  if (!field) return null;
  const member = found[field];
  const whose = (each) => `${NOUNS[each]} is ${found[each].name}’s`;
  const clash = others.find((each) => found[each] !== member);
  if (clash) return { problem: `The ${whose(field)}, but the ${whose(clash)}.` };
  if (others.length > 0 || hasSameName(person, member)) return { member };

  if (field === 'staffNumber') {
    const message = `The ${whose(field)}, whose name and contacts are all different.`;
    return { question: { message, choices: [sameAs(member), SOMEONE_ELSE, SKIP] } };
  }
  return hasOtherNumber(person, member)
    ? { problem: `The ${whose(field)}, who has another name and staff number.` }
    : { member };
}

function matchByHistory(person, { pastContact, namesakes }, former) {
  if (pastContact && hasSameName(person, pastContact)) return { member: pastContact };

  const leaver = former.staffNumber ?? former.email ?? former.phone ?? former.pastContact;
  if (leaver) {
    const message = `${leaver.name} was removed from the company, or left it.`;
    const choices = [SKIP, ...namesakes.map(sameAs), INVITE_AGAIN];
    return { question: { message, choices, answer: SKIP.value } };
  }

  const candidates = [pastContact ?? [], namesakes].flat();
  if (candidates.length > 0) {
    const message = pastContact
      ? `This email or phone used to be ${pastContact.name}’s.`
      : 'A member has this name, with other contacts.';
    return { question: { message, choices: [...candidates.map(sameAs), SOMEONE_ELSE, SKIP] } };
  }
  const message = 'Someone of this name has left the company.';
  return former.namesakes.length > 0
    ? { question: { message, choices: [INVITE_AGAIN, SKIP] } }
    : {};
}

function twinsAmong(people) {
  const rowsByMember = groupBy(people, ({ member }) => member);
  return people.flatMap(({ row, member }) => {
    const twin = member && rowsByMember.get(member).find((person) => person.row !== row);
    return twin ? { row, message: `This row and row ${twin.row} are both ${member.name}.` } : [];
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

  for (const { person, member = null, problem, question } of matches) {
    const { row, name } = person;
    const choices = question?.choices.filter(({ value }) => !takenIds.has(value));
    const chosen = choices?.find(({ value }) => value === answers[row]);
    const answer = chosen?.value ?? question?.answer ?? null;

    if (problem) problems.push({ row, message: problem });
    if (question) questions.push({ row, name, ...question, choices, answer });
    if (!question || (answer && answer !== SKIP.value))
      people.push({ ...person, member: members.get(answer) ?? member });
  }

  const skipped = sheet.skipped.map(({ person, ...line }) => {
    const found = person && lookUp(person);
    const isMember = Boolean(found && (found.staffNumber ?? found.email ?? found.phone));
    const advice = isMember ? ' They are still a member: remove them under Members.' : '';
    return { ...line, message: line.message + advice };
  });
  return { people, questions, skipped, problems: [...problems, ...twinsAmong(people)] };
}
