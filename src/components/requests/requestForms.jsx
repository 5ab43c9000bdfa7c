import { leaveTypesOf } from '@muster/domain/requests/leaveTypes';
import { t } from '@muster/domain/words';
import CorrectionFields from '../attendance/CorrectionFields';
import TextField from '../common/form/TextField';
import Text from '../common/Text';
import ClaimFields, { newLine, typedClaim } from './ClaimFields';
import DateRangeFields from './DateRangeFields';
import LeaveFields from './LeaveFields';

function TripFields({ form, currency }) {
  return (
    <>
      <TextField form={form} name="fields.destination" label={t('Destination')} />
      <DateRangeFields form={form} />
      <TextField form={form} name="fields.purpose" label={t('Purpose')} multiline />
      <TextField
        form={form}
        name="amount"
        label={t('Estimated cost in {currency}', { currency })}
        hint={t('Optional.')}
        inputMode="decimal"
      />
    </>
  );
}

function ShorteningFields({ form }) {
  return (
    <>
      <Text color="muted">
        {t(
          'Choose the days that you give back: the first ones, the last ones, or all of them to cancel it.',
        )}
      </Text>
      <DateRangeFields hasHalves form={form} />
      <TextField
        form={form}
        name="fields.reason"
        label={t('Reason')}
        hint={t('Optional.')}
        multiline
      />
    </>
  );
}

const SHORTENING = {
  Fields: ShorteningFields,
  blank(today, { absence: { id, fields } }) {
    const { startDate, startHalf = 'am', endDate, endHalf = 'pm' } = fields;
    const isUnderWay = startDate < today && today <= endDate;
    const start = isUnderWay ? { startDate: today, startHalf: 'am' } : { startDate, startHalf };
    return { absenceId: id, ...start, endDate, endHalf, reason: '' };
  },
};

/** For each kind of request: its form's fields, their values when `blank` or once `typed`, and its list's words. */
export const REQUEST_FORMS = {
  leave: {
    Fields: LeaveFields,
    blank: (today, { company }) => ({
      leaveType: leaveTypesOf(company).find(({ isOn }) => isOn).id,
      deputyId: null,
      startDate: today,
      startHalf: 'am',
      endDate: today,
      endHalf: 'pm',
      reason: '',
    }),
    listTitle: t('Leave'),
    invitation: t('Ask for leave'),
  },
  expense: {
    Fields: ClaimFields,
    blank: (today) => ({ lines: [newLine(today)], tripId: null }),
    typed: typedClaim,
    listTitle: t('Expenses'),
    invitation: t('Claim an expense'),
  },
  correction: {
    Fields: CorrectionFields,
    blank: (date) => ({ date, struck: null, punchKind: 'out', clock: '', reason: '' }),
    listTitle: t('Corrections'),
    invitation: t('Mend a punch'),
  },
  trip: {
    Fields: TripFields,
    blank: (today) => ({ destination: '', startDate: today, endDate: today, purpose: '' }),
    listTitle: t('Trips'),
    invitation: t('Plan a trip'),
  },
  form: { listTitle: t('Forms') },
  shorterLeave: SHORTENING,
  shorterTrip: SHORTENING,
};
