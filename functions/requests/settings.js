import { dateAt } from '@muster/domain/calendar';
import { LIMITS } from '@muster/domain/limits';
import { Refusal } from '@muster/domain/refusal';
import { REQUEST_KINDS, ROUTED_KINDS } from '@muster/domain/requests/kinds';
import { isCalled, isUsualLeaveType, leaveTypesOf } from '@muster/domain/requests/leaveTypes';
import { yearOf } from '@muster/domain/requests/ledger';
import { withReadyForms } from '@muster/domain/requests/readyForms';
import {
  saveExpenseRulesSchema,
  saveLeaveTypeSchema,
  saveRouteSchema,
} from '@muster/domain/requests/settingSchemas';
import { clientIdField, validate } from '@muster/domain/schema';
import { msg, t } from '@muster/domain/words';
import { fetchActiveMembers } from '../directory/members.js';
import { orgAction } from '../directory/orgAction.js';
import { fetchRow, fetchRows } from '../platform/database.js';
import { formsOf } from './forms.js';

async function fetchNameOf(key, company) {
  if (ROUTED_KINDS.includes(key)) return REQUEST_KINDS[key].label;
  const form = withReadyForms(await fetchRows(formsOf(company))).find(({ id }) => id === key);
  if (!form) throw new Refusal(t('This form is no longer in use.'));
  return form.name;
}

export const saveRoute = orgAction(
  saveRouteSchema,
  async ({ input, company, transaction, log }) => {
    const { key, steps, copiedIds } = input;
    const name = await fetchNameOf(key, company);
    const namedIds = steps.flatMap(({ memberId }) => memberId ?? []);
    await fetchActiveMembers(company, [...namedIds, ...copiedIds], { transaction });
    const { approvalRoutes } = await fetchRow(company, transaction);
    transaction.update(company, {
      approvalRoutes: { ...approvalRoutes, [key]: { steps, copiedIds } },
    });
    log(
      msg('Set the approval route of {name} to {count, plural, one {# step} other {# steps}}', {
        name,
        count: steps.length,
      }),
    );
  },
);

export const saveExpenseRules = orgAction(
  saveExpenseRulesSchema,
  ({ input, company, transaction, log }) => {
    transaction.update(company, { expenseRules: input });
    log(msg('Changed the rules for receipts and mileage'));
  },
);

function checkOwnType(id, name, others) {
  validate(clientIdField, id);
  if (!name || others.some((type) => isCalled(name, type)))
    throw new Refusal(t('Give it a name that no other type has.'), { field: 'name' });
  if (others.length >= LIMITS.leaveTypes)
    throw new Refusal(t('A company can have {most} types of leave.', { most: LIMITS.leaveTypes }));
}

/** Its allowance holds from this year on. */
export const saveLeaveType = orgAction(
  saveLeaveTypeSchema,
  async ({ input, company, transaction, log }) => {
    const { leaveType: id, name, keepsBalance, allowance, carryOver, lapsesOn, ...flags } = input;
    const settings = await fetchRow(company, transaction);
    const types = leaveTypesOf(settings);
    const before = types.find((type) => type.id === id);
    const others = types.filter((type) => type !== before);
    const isOwn = !isUsualLeaveType(id);
    if (isOwn) checkOwnType(id, name, others);
    if (![flags, ...others].some(({ isOn }) => isOn))
      throw new Refusal(t('One type of leave must stay in use.'));

    const year = yearOf(dateAt(Date.now(), settings.timeZone));
    const policy = allowance === null ? null : { allowance, carryOver, lapsesOn };
    const type = {
      ...flags,
      ...(isOwn && { name }),
      policies: { ...before?.policies, [year]: policy },
    };
    transaction.update(company, { leaveTypes: { ...settings.leaveTypes, [id]: type } });
    log(msg('Saved the leave type {name}', { name: isOwn ? name : before.title }));
  },
);
