// A swap is asked of a colleague or offered to all, accepted, and approved by someone who plans both.
// With nothing to `take` in return, the shift is given away.
import { shiftFrom } from '@muster/domain/attendance/schedule';
import { addDays } from '@muster/domain/calendar';
import { workplaceOf } from '@muster/domain/directory/workplaces';
import { withStep } from '@muster/domain/history';
import { Refusal } from '@muster/domain/refusal';
import { plans } from '@muster/domain/rota/rows';
import { askSwapSchema, moveSwapSchema } from '@muster/domain/rota/schemas';
import { dayWords } from '@muster/domain/rota/slots';
import {
  obstacleToTrade,
  otherSideOf,
  SWAP_STATUSES,
  warningsOfTrade,
} from '@muster/domain/rota/trades';
import { msg, t } from '@muster/domain/words';
import {
  activeMembersOf,
  fetchActiveMembers,
  fetchAdmins,
  fetchManagersAbove,
} from '../directory/members.js';
import { notify } from '../notifications/notify.js';
import { settleNotices } from '../notifications/settle.js';
import { denied } from '../platform/callable.js';
import { fetchRow, fetchRows, fetchRowsById, inTransaction, stored } from '../platform/database.js';
import { isRepeat, requestMark } from '../platform/repeats.js';
import { fetchUnderIds, rotaAction } from './planners.js';
import { fetchRotaRows, writeTrade } from './rows.js';

const pathOf = (swapId) => `/swaps/${swapId}`;

const idsOf = ({ askerId, takerId }) => [askerId, takerId].filter(Boolean);

/** Each side's `{ trade, row }`. Refuses, with the cause, a swap that cannot be made as things stand. */
async function fetchSides(call, swap, transaction) {
  const members = await fetchActiveMembers(call.company, idsOf(swap));
  if (members.some((member) => workplaceOf(member, call.companyRow).id !== swap.workplaceId))
    throw new Refusal(t('Shifts can be swapped only within a workplace.'));

  const dates = [swap.give.date, swap.take?.date ?? swap.give.date].sort();
  const span = { startDate: addDays(dates[0], -7), endDate: addDays(dates[1], 7) };
  const rows = await fetchRotaRows(call, members, span, transaction);
  const sides = rows.map((row, at) => ({ row, trade: at === 0 ? swap : otherSideOf(swap) }));
  const obstacle = sides.map(({ trade, row }) => obstacleToTrade(trade, row)).find(Boolean);
  if (obstacle) throw new Refusal(obstacle);
  return sides;
}

const warningsOf = (sides) => sides.flatMap(({ trade, row }) => warningsOfTrade(trade, row));

async function plansAll({ company, companyRow }, planner, members) {
  const underIds = await fetchUnderIds(company, planner);
  return members.every((member) => plans(planner, underIds, member, companyRow));
}

/** The nearest manager of both, else the workplace's Rota duty, else an admin. One of the two comes last. */
async function pickApprover(call, swap, members) {
  const { company } = call;
  const onDuty = activeMembersOf(company).where(
    'rotaWorkplaceIds',
    'array-contains',
    swap.workplaceId,
  );
  const found = await Promise.all([
    fetchManagersAbove(company, members[0]),
    fetchRows(onDuty),
    fetchAdmins(company),
  ]);
  const rankOf = ({ id, userId }) => (idsOf(swap).includes(id) ? 2 : Number(!userId));
  for (const candidate of found.flat().sort((a, b) => rankOf(a) - rankOf(b))) {
    if (await plansAll(call, candidate, members)) return candidate.id;
  }
  throw new Error('A company has no admin.');
}

const titleOf = ({ status, take }, { name }) =>
  status === 'asked'
    ? msg(
        '{kind, select, swap {{name} asks to swap shifts} other {{name} asks you to take a shift}}',
        { kind: take ? 'swap' : 'gift', name },
      )
    : msg(
        '{status, select, accepted {{name} accepted a shift swap} approved {{name} approved your shift swap} declined {{name} declined your shift swap} rejected {{name} rejected your shift swap} other {{name} withdrew a shift swap}}',
        { status, name },
      );

/** Stores a swap after a step, and tells the others who have a part in it. */
function writeSwap(transaction, { company, caller }, { id, ...swap }) {
  const partyIds = [...new Set([...idsOf(swap), swap.approverId].filter(Boolean))];
  const history = withStep(swap, { event: swap.status, memberId: caller.id });
  transaction.set(company.collection('swaps').doc(id), stored({ ...swap, partyIds, history }));

  const memberIds = partyIds.filter((memberId) => memberId !== caller.id);
  if (memberIds.length === 0) return;
  notify(transaction, {
    companyId: company.id,
    key: `swap-${id}-${history.length}`,
    memberIds,
    kind: 'shifts',
    title: titleOf(swap, caller),
    body: [swap.give, swap.take].filter(Boolean).map(({ date, slot }) => dayWords(date, [slot])),
    path: pathOf(id),
    asksToAct: Boolean(SWAP_STATUSES[swap.status].isOpen),
  });
}

export const askSwap = rotaAction(askSwapSchema, (call) =>
  inTransaction(async (transaction) => {
    const { caller, company, companyRow } = call;
    const { swapId: id, ...asked } = call.input;
    if (isRepeat(await fetchRow(company.collection('swaps').doc(id), transaction), call)) return;
    if (asked.takerId === caller.id) throw new Refusal(t('Choose a colleague.'));

    const swap = { ...asked, askerId: caller.id, workplaceId: workplaceOf(caller, companyRow).id };
    const sides = await fetchSides(call, swap, transaction);
    const [{ row }] = sides;
    const shifts = [swap.give, swap.take].filter(Boolean);
    writeSwap(transaction, call, {
      ...swap,
      ...requestMark(call),
      id,
      status: swap.takerId ? 'asked' : 'offered',
      approverId: null,
      warnings: warningsOf(sides),
      startAt: Math.min(...shifts.map(({ date, slot }) => shiftFrom(slot, date, row).startAt)),
    });
  }),
);

async function mayDecide(swap, call) {
  if (idsOf(swap).includes(call.caller.id)) return call.caller.id === swap.approverId;
  const members = await fetchRowsById(call.company.collection('members'), idsOf(swap));
  return plansAll(call, call.caller, members);
}

/** For each status: those that it comes `from`, who `may` choose it, and how to `apply` it. */
const MOVES = {
  accepted: {
    from: ['asked', 'offered'],
    may: ({ askerId, takerId, history }, { caller }) =>
      history[0].event === 'offered' ? caller.id !== askerId : caller.id === takerId,
    async apply(offer, call, transaction) {
      const swap = { ...offer, takerId: call.caller.id };
      const sides = await fetchSides(call, swap, transaction);
      const members = sides.map(({ row }) => row.member);
      return {
        takerId: swap.takerId,
        approverId: await pickApprover(call, swap, members),
        warnings: warningsOf(sides),
      };
    },
  },
  approved: {
    from: ['accepted'],
    may: mayDecide,
    async apply(swap, call, transaction) {
      for (const { trade, row } of await fetchSides(call, swap, transaction))
        writeTrade(transaction, call.company, trade, row);
    },
  },
  rejected: { from: ['accepted'], may: mayDecide },
  declined: { from: ['asked', 'accepted'], may: (swap, { caller }) => caller.id === swap.takerId },
  withdrawn: {
    from: ['offered', 'asked', 'accepted'],
    may: (swap, { caller }) => caller.id === swap.askerId,
  },
};

export const moveSwap = rotaAction(moveSwapSchema, async (call) => {
  const { caller, company } = call;
  const { swapId, status } = call.input;
  const move = MOVES[status];

  await inTransaction(async (transaction) => {
    const swap = await fetchRow(company.collection('swaps').doc(swapId), transaction);
    if (!swap || !(await move.may(swap, call)))
      throw denied(t('This swap is not yours to decide.'));
    if (swap.status === status && swap.history.at(-1).memberId === caller.id) return;
    if (!move.from.includes(swap.status))
      throw new Refusal(
        t(
          '{status, select, accepted {Someone has accepted this already.} approved {This swap was already approved.} asked {Nobody has accepted this yet.} offered {Nobody has accepted this yet.} other {This swap is no longer open.}}',
          { status: swap.status },
        ),
      );
    const changes = await move.apply?.(swap, call, transaction);
    writeSwap(transaction, call, { ...swap, ...changes, status });
  });
  const isClosed = !SWAP_STATUSES[status].isOpen;
  await settleNotices(company, pathOf(swapId), { actorId: caller.id, isClosed });
});
