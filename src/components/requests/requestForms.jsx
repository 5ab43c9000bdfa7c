import { LIMITS } from '@muster/domain/limits';
import { EXPENSE_CATEGORIES, LEAVE_TYPES } from '@muster/domain/requests/kinds';
import { hasRole } from '@muster/domain/roles';
import { t } from '@muster/domain/words';
import { useColleagues, useMe } from '../../hooks/directory/usePeople';
import { useSubordinates } from '../../hooks/directory/useSubordinates';
import { optionsOf } from '../../utils/options';
import CorrectionFields from '../attendance/CorrectionFields';
import ChoiceField from '../common/form/ChoiceField';
import DateField from '../common/form/DateField';
import FieldPair from '../common/form/FieldPair';
import PeopleField from '../common/form/PeopleField';
import TextField from '../common/form/TextField';
import Text from '../common/Text';
import PhotosField from '../media/PhotosField';
import DateRangeFields from './DateRangeFields';

function LeaveFields({ form }) {
  const colleagues = useColleagues();
  const me = useMe();
  const isApprover = useSubordinates().length > 0 || hasRole(me, 'admin');

  return (
    <>
      <ChoiceField
        form={form}
        name="fields.leaveType"
        label={t('Type')}
        options={optionsOf(LEAVE_TYPES)}
      />
      <DateRangeFields hasHalves form={form} />
      {isApprover && (
        <PeopleField
          form={form}
          name="fields.deputyId"
          label={t('Deputy')}
          hint={t('Decides requests in your place while you are away.')}
          noneLabel={t('The next manager up')}
          people={colleagues}
        />
      )}
      <TextField
        form={form}
        name="fields.reason"
        label={t('Reason')}
        hint={t('Optional. Only your approver and admins see the type and reason.')}
        multiline
      />
    </>
  );
}

function ExpenseFields({ form, currency }) {
  return (
    <>
      <FieldPair>
        <TextField
          form={form}
          name="amount"
          label={t('Amount in {currency}', { currency })}
          inputMode="decimal"
        />
        <DateField form={form} name="fields.date" label={t('Date')} />
      </FieldPair>
      <ChoiceField
        form={form}
        name="fields.category"
        label={t('Category')}
        options={optionsOf(EXPENSE_CATEGORIES)}
      />
      <PhotosField form={form} name="imageUrls" label={t('Receipts')} most={LIMITS.recordPhotos} />
      <TextField form={form} name="fields.note" label={t('Note')} hint={t('Optional.')} multiline />
    </>
  );
}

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
  blank(today, { id, fields: { startDate, startHalf = 'am', endDate, endHalf = 'pm' } }) {
    const isUnderWay = startDate < today && today <= endDate;
    const start = isUnderWay ? { startDate: today, startHalf: 'am' } : { startDate, startHalf };
    return { absenceId: id, ...start, endDate, endHalf, reason: '' };
  },
};

/** For each kind of request: its form's fields, their starting values, and its list's words. */
export const REQUEST_FORMS = {
  leave: {
    Fields: LeaveFields,
    blank: (today) => ({
      leaveType: 'annual',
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
    Fields: ExpenseFields,
    blank: (today) => ({ category: 'travel', date: today, note: '' }),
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
  shorterLeave: SHORTENING,
  shorterTrip: SHORTENING,
};
