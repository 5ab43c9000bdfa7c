// A route is `{ steps, copiedIds }`, and a step `{ who, memberId, aboveAmount, aboveDays }`. A request
// keeps the steps that applied when it was sent, each with who it was `approvedById`, and `isCover` if
// they stood in for someone on leave.
import { managersAbove } from '../directory/chain.js';
import { DUTIES, holdsDuty } from '../duties.js';
import { msg } from '../words.js';

export const APPROVERS = {
  manager: { label: msg('Manager') },
  nextManager: { label: msg('The next manager up') },
  people: DUTIES.people,
  finance: DUTIES.finance,
  person: { label: msg('A named person') },
};

export const stepFor = (who) => ({ who, memberId: null, aboveAmount: null, aboveDays: null });

const ONE_STEP = { steps: [stepFor('manager')], copiedIds: [] };

/** `key` is a kind of request, or the id of a company's own form. */
export const routeNamed = (key, company) => company.approvalRoutes?.[key] ?? ONE_STEP;

/** Nothing is converted, so an amount in another currency counts as above any limit. */
export const isAbove = (limit, { amount, currency }, company) =>
  limit !== null && amount > 0 && (amount > limit || currency !== company.currency);

/** The route that a request takes. `days` are its working days. Someone always decides. */
export function routeFor(request, days, company) {
  const { steps, copiedIds } = routeNamed(request.fields.formId ?? request.kind, company);
  const applying = steps.filter(
    ({ aboveAmount, aboveDays }) =>
      (aboveAmount ?? aboveDays) === null ||
      isAbove(aboveAmount, request, company) ||
      (aboveDays !== null && days > aboveDays),
  );
  return {
    steps: (applying.length > 0 ? applying : ONE_STEP.steps).map((step) => ({
      ...step,
      approvedById: null,
    })),
    copiedIds: copiedIds.filter((id) => id !== request.memberId),
  };
}

export const openStepOf = ({ steps }) => steps.find(({ approvedById }) => !approvedById);

export const approverIdsOf = ({ steps }) => steps.flatMap(({ approvedById }) => approvedById ?? []);

export function withStepApproved(request, approvedById, coveredIds = []) {
  const open = openStepOf(request);
  const isCover = coveredIds.length > 0 && coveredIds[0] !== approvedById;
  const approved = { ...open, approvedById, ...(isCover && { isCover }) };
  return { ...request, steps: request.steps.map((step) => (step === open ? approved : step)) };
}

const signedInFirst = (a, b) => !a.userId - !b.userId || (a.id < b.id ? -1 : 1);

/** Who could take a step, the most fitting first. The requester is never among them. */
export function candidatesFor({ who, memberId }, requester, membersById) {
  const everyone = (isWanted) =>
    [...membersById.values()].filter((one) => one.active && isWanted(one)).sort(signedInFirst);
  const others = (...lists) =>
    [...new Set(lists.flat())].filter((one) => one?.active && one.id !== requester.id);

  const admins = everyone(({ role }) => role === 'admin');
  const above = others(managersAbove(requester, membersById), admins);
  const named = membersById.get(memberId);
  if (who === 'manager') return above;
  if (who === 'nextManager') return others(above.slice(1), above);
  if (who === 'person') return others([named], managersAbove(named, membersById), admins, above);
  return others(
    everyone((one) => holdsDuty(one, who)),
    admins,
    above,
  );
}

/** Who a step is meant for. Of a duty's holders, one who has not approved an earlier step comes first. */
export const firstChoiceFor = (step, candidates, earlierIds) =>
  candidates.find((one) => holdsDuty(one, step.who) && !earlierIds.includes(one.id)) ??
  candidates[0];
