import { LIMITS } from '@muster/domain/limits';
import { EXPENSE_CATEGORIES, LEAVE_TYPES } from '@muster/domain/requests/kinds';
import { hasRole } from '@muster/domain/roles';
import { useColleagues, useMe } from '../../hooks/directory/usePeople';
import { useSubordinates } from '../../hooks/directory/useSubordinates';
import { optionsOf } from '../../utils/options';
import ChoiceField from '../common/form/ChoiceField';
import DateField from '../common/form/DateField';
import FieldPair from '../common/form/FieldPair';
import PeopleField from '../common/form/PeopleField';
import TextField from '../common/form/TextField';
import PhotosField from '../media/PhotosField';
import DateRangeFields from './DateRangeFields';

const START_HALVES = [
  { value: 'am', label: 'Morning' },
  { value: 'pm', label: 'Midday' },
];
const END_HALVES = [
  { value: 'am', label: 'Midday' },
  { value: 'pm', label: 'Evening' },
];

const PUNCH_KINDS = [
  { value: 'in', label: 'Clock-in' },
  { value: 'out', label: 'Clock-out' },
];

function LeaveFields({ form }) {
  const colleagues = useColleagues();
  const me = useMe();
  const isApprover = useSubordinates().length > 0 || hasRole(me, 'admin');

  return (
    <>
      <ChoiceField
        form={form}
        name="fields.leaveType"
        label="Type"
        options={optionsOf(LEAVE_TYPES)}
      />
      <DateRangeFields form={form} />
      <FieldPair>
        <ChoiceField form={form} name="fields.startHalf" label="From" options={START_HALVES} />
        <ChoiceField form={form} name="fields.endHalf" label="Until" options={END_HALVES} />
      </FieldPair>
      {isApprover && (
        <PeopleField
          form={form}
          name="fields.deputyId"
          label="Deputy"
          hint="Decides requests in your place while you are away."
          noneLabel="The next manager up"
          people={colleagues}
        />
      )}
      <TextField
        form={form}
        name="fields.reason"
        label="Reason"
        hint="Optional. Only your approver and admins see the type and reason."
        multiline
      />
    </>
  );
}

function ExpenseFields({ form, currency }) {
  return (
    <>
      <FieldPair>
        <TextField form={form} name="amount" label={`Amount in ${currency}`} inputMode="decimal" />
        <DateField form={form} name="fields.date" label="Date" />
      </FieldPair>
      <ChoiceField
        form={form}
        name="fields.category"
        label="Category"
        options={optionsOf(EXPENSE_CATEGORIES)}
      />
      <PhotosField form={form} name="imageUrls" label="Receipts" most={LIMITS.recordPhotos} />
      <TextField form={form} name="fields.note" label="Note" hint="Optional." multiline />
    </>
  );
}

function TripFields({ form, currency }) {
  return (
    <>
      <TextField form={form} name="fields.destination" label="Destination" />
      <DateRangeFields form={form} />
      <TextField form={form} name="fields.purpose" label="Purpose" multiline />
      <TextField
        form={form}
        name="amount"
        label={`Estimated cost in ${currency}`}
        hint="Optional."
        inputMode="decimal"
      />
    </>
  );
}

function CorrectionFields({ form }) {
  return (
    <>
      <ChoiceField
        form={form}
        name="fields.punchKind"
        label="Missing punch"
        options={PUNCH_KINDS}
      />
      <FieldPair>
        <DateField
          form={form}
          name="fields.date"
          label="Shift date"
          hint="The day on which the shift began."
        />
        <DateField form={form} name="fields.clock" label="Time" mode="time" />
      </FieldPair>
      <TextField form={form} name="fields.reason" label="Reason" multiline />
    </>
  );
}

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
    listTitle: 'Leave',
    invitation: 'Ask for leave',
  },
  expense: {
    Fields: ExpenseFields,
    blank: (today) => ({ category: 'travel', date: today, note: '' }),
    listTitle: 'Expenses',
    invitation: 'Claim an expense',
  },
  correction: {
    Fields: CorrectionFields,
    blank: (date) => ({ punchKind: 'out', date, clock: '', reason: '' }),
    listTitle: 'Corrections',
    invitation: 'Mend a forgotten punch',
  },
  trip: {
    Fields: TripFields,
    blank: (today) => ({ destination: '', startDate: today, endDate: today, purpose: '' }),
    listTitle: 'Trips',
    invitation: 'Plan a trip',
  },
};
