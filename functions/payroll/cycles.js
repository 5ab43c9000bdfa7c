import { obstacleToVersion, withVersion } from '@muster/domain/attendance/hourRules';
import { dateWords } from '@muster/domain/calendar';
import { payCycleSchema } from '@muster/domain/payroll/schemas';
import { Refusal } from '@muster/domain/refusal';
import { msg } from '@muster/domain/words';
import { orgAction } from '../directory/orgAction.js';
import { fetchRow } from '../platform/database.js';
import { planPeriodEnd } from './notices.js';

export const savePayCycle = orgAction(
  payCycleSchema,
  async ({ input, company, transaction, log }) => {
    const before = await fetchRow(company, transaction);
    const obstacle = obstacleToVersion(input, before);
    if (obstacle) throw new Refusal(obstacle, { field: 'since' });

    const payCycles = withVersion(input, before.payCycles);
    transaction.update(company, { payCycles });
    planPeriodEnd(transaction, company, { ...before, payCycles }, Date.now());
    log(msg('Changed the pay periods from {date}', { date: dateWords(input.since) }));
  },
);
