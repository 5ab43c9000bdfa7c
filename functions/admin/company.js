import { isDeepStrictEqual } from 'node:util';
import {
  approvalSchema,
  appAudienceSchema,
  companyCodeSchema,
  companySchema,
} from '@muster/domain/admin/schemas';
import { withVersionEnded } from '@muster/domain/attendance/pastWorkplaces';
import { MAIN_WORKPLACE } from '@muster/domain/directory/workplaces';
import { resolveEdit } from '@muster/domain/edits';
import { noInput } from '@muster/domain/schema';
import { msg } from '@muster/domain/words';
import { checkAudience } from '../directory/audiences.js';
import { prepareInviteCode } from '../directory/inviteCodes.js';
import { askAreas } from '../platform/areas.js';
import { action } from '../platform/callable.js';
import { fetchRow, stored } from '../platform/database.js';
import { wholeOrEdit } from '../platform/edits.js';
import { orgAction } from '../directory/orgAction.js';

const ENTRIES = {
  name: (values) => msg('Changed the company’s name from {before} to {after}', values),
  country: (values) => msg('Changed the company’s country from {before} to {after}', values),
  currency: (values) => msg('Changed the company’s currency from {before} to {after}', values),
  timeZone: (values) => msg('Changed the company’s time zone from {before} to {after}', values),
};

export const updateCompany = orgAction(
  wholeOrEdit(companySchema),
  async ({ input: { seen, ...changes }, company, transaction, log }) => {
    const before = await fetchRow(company, transaction);
    const changed = resolveEdit(before, { changes, seen });
    const after = { ...before, ...changed };
    // The company's time zone is also its main workplace's.
    const { timeZone } = after;
    const pastWorkplaces = withVersionEnded(before, MAIN_WORKPLACE, { timeZone }, Date.now());
    transaction.update(company, stored({ ...changed, pastWorkplaces }));
    await askAreas('onCompanyChange', transaction, company, { before, after });
    for (const [field, entryOf] of Object.entries(ENTRIES)) {
      if (after[field] === before[field]) continue;
      log(entryOf({ before: before[field], after: after[field] }));
    }
  },
);

export const replaceCompanyCode = orgAction(companyCodeSchema, async (context) => {
  const { input, company, transaction, log } = context;
  const invite = { companyId: company.id, target: 'company', code: input.code };
  const reserveCode = await prepareInviteCode(transaction, invite);
  if (reserveCode()) log(msg('Replaced the invite code'));
});

export const setApproval = orgAction(
  approvalSchema,
  async ({ input, company, transaction, log }) => {
    const { requiresApproval = false } = await fetchRow(company, transaction);
    if (requiresApproval === input.requiresApproval) return;
    transaction.update(company, input);
    log(
      input.requiresApproval
        ? msg('Made joining by code need approval')
        : msg('Let anyone with the code join at once'),
    );
  },
);

export const setAppAudience = orgAction(appAudienceSchema, async (context) => {
  const { company, transaction, log } = context;
  const { appId, name, audience } = context.input;
  const { appAudiences } = await fetchRow(company, transaction);
  if (isDeepStrictEqual(appAudiences?.[appId], audience)) return;

  const words = await checkAudience(company, audience, { field: null, transaction });
  transaction.update(company, { appAudiences: { ...appAudiences, [appId]: audience } });
  log(msg('Set who sees {name}: {audience}', { name, audience: words }));
});

/** Ticks the checklist's step without hiding anything. */
export const keepApps = orgAction(noInput, async ({ company, transaction }) => {
  const { appAudiences = {} } = await fetchRow(company, transaction);
  transaction.update(company, { appAudiences });
});

export const finishSetUp = action({ who: 'admin', schema: noInput }, async ({ company }) => {
  await company.update({ isSettingUp: false });
});
