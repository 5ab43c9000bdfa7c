import { companyCodeSchema, companySchema } from '@muster/domain/admin/schemas';
import { withVersionEnded } from '@muster/domain/attendance/pastWorkplaces';
import { MAIN_WORKPLACE } from '@muster/domain/attendance/workplaces';
import { phoneCountries } from '@muster/domain/auth/contact';
import { noInput } from '@muster/domain/auth/schemas';
import { prepareInviteCode } from '../auth/inviteCodes.js';
import { action } from '../platform/callable.js';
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

const optionsOf = (values, labelOf) =>
  values
    .map((value) => ({ value, label: labelOf(value) }))
    .sort((a, b) => a.label.localeCompare(b.label, 'en'));

function zoneLabel(timeZone) {
  const format = new Intl.DateTimeFormat('en', { timeZone, timeZoneName: 'longGeneric' });
  return `${timeZone.replaceAll('_', ' ')} (${format.formatToParts().at(-1).value})`;
}

/** The choices for a company's region. A phone's JavaScript engine has no such lists. */
export const listRegions = action({ who: 'admin', schema: noInput }, () => {
  const countries = new Intl.DisplayNames('en', { type: 'region' });
  const currencies = new Intl.DisplayNames('en', { type: 'currency' });
  return {
    country: optionsOf(phoneCountries(), (code) => countries.of(code)),
    currency: optionsOf(
      Intl.supportedValuesOf('currency'),
      (code) => `${currencies.of(code)} (${code})`,
    ),
    timeZone: optionsOf([...new Set([...Intl.supportedValuesOf('timeZone'), 'UTC'])], zoneLabel),
  };
});
