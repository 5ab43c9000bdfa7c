import { companyCodeSchema, companySchema } from '@muster/domain/admin/schemas';
import { withVersionEnded } from '@muster/domain/attendance/pastWorkplaces';
import { MAIN_WORKPLACE } from '@muster/domain/attendance/workplaces';
import { prepareInviteCode } from '../auth/inviteCodes.js';
import { fetchRow, stored } from '../platform/database.js';
import { orgAction } from './orgAction.js';

const LABELS = { name: 'name', country: 'country', currency: 'currency', timeZone: 'time zone' };

export const updateCompany = orgAction(
  companySchema,
  async ({ input, company, transaction, log }) => {
    const before = await fetchRow(company, transaction);
    // The company's time zone is also its main workplace's.
    const { timeZone } = input;
    const pastWorkplaces = withVersionEnded(before, MAIN_WORKPLACE, { timeZone }, Date.now());
    transaction.update(company, stored({ ...input, pastWorkplaces }));
    for (const [field, label] of Object.entries(LABELS)) {
      if (input[field] === before[field]) continue;
      log(`Changed the company’s ${label} from ${before[field]} to ${input[field]}`);
    }
  },
);

export const replaceCompanyCode = orgAction(companyCodeSchema, async (context) => {
  const { input, company, transaction, log } = context;
  const invite = { companyId: company.id, target: 'company', code: input.code };
  const reserveCode = await prepareInviteCode(transaction, invite);
  if (reserveCode()) log('Replaced the invite code');
});
