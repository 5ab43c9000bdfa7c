import { canBeInvited, invitationStatus, invitedContactOf } from '@muster/domain/auth/invitations';
import { sendInvitationsSchema } from '@muster/domain/auth/schemas';
import { nameList } from '@muster/domain/directory/names';
import { groupBy } from '@muster/domain/groupBy';
import { currentLocale, msg, say } from '@muster/domain/words';
import pLimit from 'p-limit';
import { mayDial } from '../delivery/alerter.js';
import { audit } from '../directory/audit.js';
import { action } from '../platform/callable.js';
import { fetchRow, fetchRowsById, inBatch, serverTime, stored } from '../platform/database.js';
import { inLocale } from '../platform/languages.js';
import { deliverInvitation } from './deliverInvitation.js';
import { admitInvitations, refundInvitation } from './invitationLimits.js';
import { fetchOptOuts } from './optOuts.js';

const SENT_AT_ONCE = 10;

export const invitationsOf = (company) => company.collection('invitations');

function obstacleTo({ email, phone }, hasOptedOut) {
  if (hasOptedOut) return msg('They have asked for no more invitations.');
  return email || mayDial(phone) ? null : msg('SMS cannot be sent to this number’s country.');
}

/** Leaves out whoever has come, has declined or was just invited, so that a repeat sends nothing twice. */
async function fetchDue(company, memberIds) {
  const [members, earlier] = await Promise.all([
    fetchRowsById(company.collection('members'), memberIds),
    fetchRowsById(invitationsOf(company), memberIds),
  ]);
  const due = members.flatMap((member, index) => {
    const last = earlier[index];
    if (!member?.active || !canBeInvited(invitationStatus(member, last, Date.now()))) return [];
    const contact = invitedContactOf(member);
    const sentAt = last?.contact === contact ? last.sentAt : null;
    return {
      member,
      contact,
      sentAt,
      channel: member.email ? 'mail' : 'sms',
      isReminder: sentAt !== null,
    };
  });
  const optOuts = await fetchOptOuts(due.map(({ contact }) => contact));
  return due.map((each, index) => ({ ...each, problem: obstacleTo(each.member, optOuts[index]) }));
}

async function sendBy(channel, invitations, { company, ...names }) {
  const problems = await admitInvitations(
    company,
    channel,
    invitations.map(({ contact }) => contact),
  );
  const senderLocale = currentLocale();
  return pLimit(SENT_AT_ONCE).map(invitations, async (invitation, index) => {
    if (problems[index]) return { ...invitation, problem: problems[index] };
    const locale = invitation.member.language ?? senderLocale;
    const outcome = await inLocale(locale, () => deliverInvitation(invitation, names));
    return { ...invitation, ...outcome, wasCounted: true };
  });
}

/** Invites or reminds. Resolves to how many were `sent`, and each `problem` that held one back. */
export const sendInvitations = action(
  { who: 'people', schema: sendInvitationsSchema },
  async ({ input, caller, company }) => {
    const [due, { name: companyName }] = await Promise.all([
      fetchDue(company, input.memberIds),
      fetchRow(company),
    ]);
    const outcomes = due.flatMap((each) => (each.problem ? { ...each, isBarred: true } : []));
    const byChannel = groupBy(
      due.filter(({ problem }) => !problem),
      ({ channel }) => channel,
    );
    for (const [channel, invitations] of byChannel)
      outcomes.push(
        ...(await sendBy(channel, invitations, { company, companyName, senderName: caller.name })),
      );

    const invited = outcomes.filter(({ problem }) => !problem).map(({ member }) => member);
    await inBatch((batch) => {
      for (const outcome of outcomes) {
        const { member, contact, problem, isBarred = false } = outcome;
        const sentAt = problem ? outcome.sentAt : serverTime();
        batch.set(
          invitationsOf(company).doc(member.id),
          stored({ contact, sentAt, problem, isBarred, updatedAt: serverTime() }),
        );
        if (problem && outcome.wasCounted) refundInvitation(batch, company, outcome);
      }
      if (invited.length > 0)
        audit(
          batch,
          company,
          caller,
          msg('Sent an invitation to {names}', { names: nameList(invited) }),
        );
    });
    return {
      sent: invited.length,
      problems: outcomes.flatMap(({ problem }) => say(problem) ?? []),
    };
  },
);
