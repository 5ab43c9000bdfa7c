import { companyCodeSchema, companySchema } from '@muster/domain/admin/schemas';
import { withVersionEnded } from '@muster/domain/attendance/pastWorkplaces';
import { MAIN_WORKPLACE } from '@muster/domain/directory/workplaces';
import { resolveEdit } from '@muster/domain/edits';
import { prepareInviteCode } from '../directory/inviteCodes.js';
import { askAreas } from '../platform/areas.js';
import { fetchRow, stored } from '../platform/database.js';
import { wholeOrEdit } from '../platform/edits.js';
import { orgAction } from '../directory/orgAction.js';

const LABELS = { name: 'name', country: 'country', currency: 'currency', timeZone: 'time zone' };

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
    for (const [field, label] of Object.entries(LABELS)) {
      if (after[field] === before[field]) continue;
      log(`Changed the company’s ${label} from ${before[field]} to ${after[field]}`);
    }
  },
);

export const replaceCompanyCode = orgAction(companyCodeSchema, async (context) => {
  const { input, company, transaction, log } = context;
  const invite = { companyId: company.id, target: 'company', code: input.code };
  const reserveCode = await prepareInviteCode(transaction, invite);
  if (reserveCode()) log('Replaced the invite code');
});
