import { endOfMonth, formatDate, monthsBetween } from '@muster/domain/calendar';
import { pick } from '@muster/domain/edits';
import {
  isUsualLeaveType,
  leaveTypeNamed,
  NEW_LEAVE_TYPE,
  policyIn,
} from '@muster/domain/requests/leaveTypes';
import { yearOf } from '@muster/domain/requests/ledger';
import { saveLeaveTypeSchema } from '@muster/domain/requests/settingSchemas';
import { say, t } from '@muster/domain/words';
import { useWatch } from 'react-hook-form';
import Form from '../../components/common/form/Form';
import SelectField from '../../components/common/form/SelectField';
import TextField from '../../components/common/form/TextField';
import TickField from '../../components/common/form/TickField';
import Page from '../../components/common/Page';
import Screen from '../../components/common/Screen';
import Unavailable from '../../components/common/Unavailable';
import { useCompany } from '../../hooks/directory/usePeople';
import { useToday } from '../../hooks/useNow';
import { useRouter } from '../../hooks/useRouter';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { newClientId } from '../../services/outbox/items';
import { saveLeaveType } from '../../services/requests/settings';
import { asTyped } from '../../services/device/typedNumbers';

const EXAMPLE_POLICY = { allowance: 20, carryOver: 5, lapsesOn: '03-31' };

// A leap year, so that February's end is its end in any year.
const LAPSES = [
  { value: null, label: t('lapse|Never') },
  ...monthsBetween('2000-01-01', '2000-12-01').map((month) => ({
    value: endOfMonth(month).slice(5),
    label: t('At the end of {month}', { month: formatDate(month, 'MMMM') }),
  })),
];

function valuesOf(type, year) {
  const policy = policyIn(year, type);
  const { allowance, carryOver, lapsesOn } = policy ?? EXAMPLE_POLICY;
  return {
    ...pick(type, ['name', 'isOn', 'isPaid', 'countsAtOnce', 'mayGoBelowZero']),
    keepsBalance: policy !== null,
    allowance: asTyped(allowance),
    carryOver: asTyped(carryOver),
    lapsesOn,
  };
}

function LeaveTypeForm({ type }) {
  const router = useRouter();
  const year = yearOf(useToday());
  const form = useSchemaForm({
    schema: saveLeaveTypeSchema,
    ...(type
      ? { defaults: { leaveType: type.id }, stored: valuesOf(type, year) }
      : {
          defaults: valuesOf({ ...NEW_LEAVE_TYPE, name: '' }, year),
          newIds: () => ({ leaveType: newClientId() }),
        }),
    draftKey: `leave-type/${type?.id ?? 'new'}`,
    onSubmit: (values) => saveLeaveType(values).then(router.back),
  });
  const keepsBalance = useWatch({ control: form.control, name: 'keepsBalance' });

  return (
    <Form form={form} submitLabel={t('Save')}>
      {!isUsualLeaveType(type?.id) && <TextField form={form} name="name" label={t('thing|Name')} />}
      <TickField form={form} name="isOn" label={t('People can ask for it')} />
      <TickField form={form} name="isPaid" label={t('It is paid')} />
      <TickField form={form} name="countsAtOnce" label={t('It counts as soon as it is reported')} />
      <TickField form={form} name="keepsBalance" label={t('Keep a balance')} />
      {keepsBalance && (
        <>
          <TextField
            form={form}
            name="allowance"
            label={t('Days a year')}
            hint={t('From {year} on. Joiners and leavers get their share, by whole months.', {
              year: String(year),
            })}
            inputMode="decimal"
          />
          <TextField
            form={form}
            name="carryOver"
            label={t('Most days to carry over')}
            inputMode="decimal"
          />
          <SelectField
            form={form}
            name="lapsesOn"
            label={t('Carried days lapse')}
            options={LAPSES}
          />
          <TickField form={form} name="mayGoBelowZero" label={t('The balance may go below 0')} />
        </>
      )}
    </Form>
  );
}

export default function LeaveTypeScreen({ leaveType }) {
  const type = leaveTypeNamed(leaveType, useCompany());
  return (
    <Screen title={say(type?.title) ?? t('New type of leave')}>
      {leaveType && !type ? (
        <Unavailable />
      ) : (
        <Page>
          <LeaveTypeForm type={type} />
        </Page>
      )}
    </Screen>
  );
}
