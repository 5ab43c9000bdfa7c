// An approved correction is copied out of its request, without the reason, to where all who may see
// the member's punches can read it.
import { accountOn, compareAccounts } from '@muster/domain/attendance/account';
import {
  correctionOf,
  isSamePunch,
  obstacleToCorrection,
} from '@muster/domain/attendance/corrections';
import { Refusal } from '@muster/domain/refusal';
import { idField } from '@muster/domain/schema';
import { spanOf } from '@muster/domain/spans';
import { hasRole } from '@muster/domain/roles';
import { t } from '@muster/domain/words';
import Joi from 'joi';
import { fetchMember } from '../directory/members.js';
import { action, denied } from '../platform/callable.js';
import { fetchRow, stored } from '../platform/database.js';
import { fetchFacts } from './facts.js';
import { noteChangedDay } from './followUps.js';

async function fetchCorrection(company, request, transaction) {
  const member = await fetchMember(company, request.memberId, transaction);
  const facts = await fetchFacts(company, member, spanOf(request), transaction);
  const approved = facts.corrections.find(({ id }) => id === request.id);
  return {
    facts,
    correction: approved ?? { ...correctionOf(request.fields, facts), id: request.id },
  };
}

/**
 * Refuses a correction that its day does not allow. Resolves to a function that writes its status.
 * `entry` holds what one keeps that has no request behind it.
 */
export async function prepareCorrection(company, request, transaction, entry = {}) {
  const { facts, correction } = await fetchCorrection(company, request, transaction);
  const { id, ...fields } = correction;
  const { punches } = accountOn(fields.shiftDate, facts);
  const ref = company.collection('corrections').doc(id);

  if (request.status === 'cancelled') {
    if (fields.added && !punches.some((punch) => isSamePunch(punch, fields.added)))
      throw new Refusal(t('A later correction changed this punch. Cancel that one first.'));
    return () => {
      transaction.delete(ref);
      noteChangedDay(transaction, facts, fields.shiftDate);
    };
  }

  const obstacle = obstacleToCorrection(correction, punches, facts.now);
  if (obstacle) throw new Refusal(obstacle);
  return () => {
    transaction.set(ref, stored({ ...fields, ...entry }));
    noteChangedDay(transaction, facts, fields.shiftDate);
  };
}

/** A correction's day before and after it. An approver need not be someone who may read the punches. */
export const previewCorrection = action(
  { schema: Joi.object({ requestId: idField.required() }) },
  async ({ input, caller, company }) => {
    const request = await fetchRow(company.collection('requests').doc(input.requestId));
    const mayRead =
      hasRole(caller, 'admin') ||
      [request?.memberId, request?.approverId].includes(caller.id) ||
      request?.involved[caller.id];
    if (!mayRead || request?.kind !== 'correction')
      throw denied(t('This correction is not yours to see.'));

    const { facts, correction } = await fetchCorrection(company, request);
    return compareAccounts(correction, facts);
  },
);
