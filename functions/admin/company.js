import { companyCodeSchema, companySchema } from '@muster/domain/admin/schemas';
import { withVersionEnded } from '@muster/domain/attendance/pastWorkplaces';
import { MAIN_WORKPLACE } from '@muster/domain/directory/workplaces';
import { resolveEdit } from '@muster/domain/edits';
import { msg } from '@muster/domain/words';
import { prepareInviteCode } from '../directory/inviteCodes.js';
import { askAreas } from '../platform/areas.js';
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
