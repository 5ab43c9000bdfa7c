// A yes takes the open shift as anyone would, so that there is one way to get it and one winner.
import { isAnswerable, isLive, LIVE_STATUSES } from '@muster/domain/cover/cover';
import {
  answerOfferSchema,
  decideCoverSchema,
  coverIdSchema,
  wishesSchema,
} from '@muster/domain/cover/schemas';
import { workplaceOf } from '@muster/domain/directory/workplaces';
import { hasRole } from '@muster/domain/roles';
import { isSameSlot } from '@muster/domain/rota/slots';
import { msg, t } from '@muster/domain/words';
import { fetchActiveMembers, fetchMember, writeMember } from '../directory/members.js';
import { denied } from '../platform/callable.js';
import { fetchRow, fetchRows, inBatch, inTransaction } from '../platform/database.js';
import { runJobNow, scheduleJob } from '../platform/jobs.js';
import { noLongerOpen, takeShift } from '../rota/openShifts.js';
import { rotaAction } from '../rota/planners.js';
import { advanceCover } from './advance.js';
import {
  changeCover,
  closeCover,
  coverJob,
  coversOf,
  fetchCover,
  offerRef,
  shiftOf,
  tell,
  tellLead,
} from './records.js';

const advanceNow = ({ company, input }) =>
  runJobNow(coverJob(company, input.coverId), advanceCover);

/** Someone who took the shift from the list of open ones has no offer. */
function markOffer(writer, company, cover, memberId, status) {
  if (cover.offers.some((offer) => offer.memberId === memberId))
    writer.update(offerRef(company, cover.id, memberId), { status });
}

const tellTaker = (writer, company, cover, title) =>
  tell(writer, company, cover, [cover.takerId], {
    title,
    path: '/shifts',
    link: { kind: 'shifts', subjectId: null, headline: title },
  });

/** Like shifts can be open for several reasons. One that waits for approval is held for its taker. */
function pickCover(covers, { caller, coverId }, openCount) {
  const asking = covers.filter(({ status }) => status === 'asking');
  const cover =
    covers.find(({ takerId }) => takerId === caller.id) ??
    asking.find(({ id }) => id === coverId) ??
    asking[0];
  if (!cover && openCount <= covers.length) throw noLongerOpen();
  return cover;
}

export async function prepareTaking(transaction, call, openCount) {
  const {
    input: { date, slot },
    caller,
    company,
    companyRow,
    approverId,
    byLink = null,
  } = call;
  const ofDay = coversOf(company)
    .where('workplaceId', '==', workplaceOf(caller, companyRow).id)
    .where('date', '==', date)
    .where('status', 'in', LIVE_STATUSES);
  const picked = pickCover(
    (await fetchRows(ofDay, transaction)).filter((one) => isSameSlot(one.slot, slot)),
    call,
    openCount,
  );
  if (!picked) return null;

  const [cover, lead] = await Promise.all([
    fetchCover(company, picked.id, transaction),
    fetchMember(company, picked.leadId),
  ]);
  const isWaiting =
    !approverId &&
    lead.id !== caller.id &&
    (cover.status === 'waiting' || Boolean(lead.active && lead.approvesCover));
  const change = {
    takerId: caller.id,
    events: [
      approverId
        ? { event: 'approved', memberId: approverId }
        : { event: 'accepted', memberId: caller.id, byLink },
    ],
  };

  function hold() {
    if (cover.status === 'waiting') return;
    markOffer(transaction, company, cover, caller.id, 'waiting');
    changeCover(transaction, company, cover, { ...change, status: 'waiting' });
    tellLead(
      transaction,
      company,
      cover,
      msg('{name} can cover, if you approve', { name: caller.name }),
      { asksToAct: true },
    );
  }
  function close() {
    markOffer(transaction, company, cover, caller.id, 'taken');
    closeCover(transaction, company, cover, { ...change, status: 'covered' });
    if (approverId) tellTaker(transaction, company, cover, msg('The shift is yours.'));
    else
      tellLead(transaction, company, cover, msg('{name} covers the shift', { name: caller.name }));
  }
  return { isWaiting, toldId: lead.id, write: isWaiting ? hold : close };
}

const decline = ({ input: { coverId }, caller, company, byLink = null }) =>
  inTransaction(async (transaction) => {
    const cover = await fetchCover(company, coverId, transaction);
    if (cover.offers.find(({ memberId }) => memberId === caller.id).status !== 'offered') return;
    markOffer(transaction, company, cover, caller.id, 'declined');
    changeCover(transaction, company, cover, {
      events: [{ event: 'declined', memberId: caller.id, byLink }],
    });
    scheduleJob(transaction, coverJob(company, coverId));
  });

export const answerOffer = rotaAction(answerOfferSchema, async (call) => {
  const {
    input: { coverId, isYes },
    caller,
    company,
    companyRow,
  } = call;
  const offer = await fetchRow(offerRef(company, coverId, caller.id));
  if (
    offer?.workplaceId !== workplaceOf(caller, companyRow).id ||
    (isYes && offer.status === 'gone')
  )
    throw noLongerOpen();
  if (!isAnswerable(offer)) return;
  if (isYes) await takeShift.run({ ...call, coverId, input: shiftOf(offer) });
  // After a yes it is still open only if they work that very shift already, in someone else's place.
  await decline(call);
  await advanceNow(call);
});

async function fetchLed({ input, caller, company }, transaction) {
  const cover = await fetchCover(company, input.coverId, transaction);
  if (cover && (cover.leadId === caller.id || hasRole(caller, 'admin'))) return cover;
  throw denied(t('Only its lead or an admin can decide this.'));
}

const reject = (call) =>
  inTransaction(async (transaction) => {
    const { company, caller, input } = call;
    const cover = await fetchLed(call, transaction);
    if (cover.status !== 'waiting' || cover.takerId !== input.takerId) return;
    markOffer(transaction, company, cover, cover.takerId, 'gone');
    tellTaker(transaction, company, cover, msg('The shift that you were offered has gone'));
    changeCover(transaction, company, cover, {
      status: 'asking',
      takerId: null,
      events: [{ event: 'rejected', memberId: caller.id }],
    });
    scheduleJob(transaction, coverJob(company, cover.id));
  });

async function approve(call) {
  const cover = await fetchLed(call);
  if (cover.takerId !== call.input.takerId) throw noLongerOpen();
  if (cover.status === 'covered') return;
  const [taker] = await fetchActiveMembers(call.company, [cover.takerId]);
  await takeShift.run({
    ...call,
    caller: taker,
    approverId: call.caller.id,
    input: shiftOf(cover),
  });
}

export const decide = rotaAction(decideCoverSchema, async (call) => {
  await (call.input.isApproved ? approve : reject)(call);
  await advanceNow(call);
});

/** Muster asks nobody more, and the shift stays open in the rota. */
export const takeOver = rotaAction(coverIdSchema, async (call) => {
  await inTransaction(async (transaction) => {
    const cover = await fetchLed(call, transaction);
    const events = [{ event: 'takenOver', memberId: call.caller.id }];
    if (isLive(cover))
      closeCover(transaction, call.company, cover, { status: 'ended', takerId: null, events });
  });
  await advanceNow(call);
});

export const saveWishes = rotaAction(wishesSchema, ({ input, caller, company }) =>
  inBatch((batch) => writeMember(batch, company, caller.id, input)),
);
