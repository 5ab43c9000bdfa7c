import { mdiDeleteOutline } from '@mdi/js';
import { workplaceFormSchema } from '@muster/domain/attendance/schemas';
import { MAIN_WORKPLACE, workplaceNamed } from '@muster/domain/attendance/workplaces';
import { newCompany } from '@muster/domain/directory/records';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { WEEKDAYS } from '../../components/attendance/dayLook';
import HolidaysField from '../../components/attendance/HolidaysField';
import LocationFields from '../../components/attendance/LocationFields';
import Card from '../../components/common/Card';
import ConfirmRow from '../../components/common/ConfirmRow';
import ChoiceField from '../../components/common/form/ChoiceField';
import DateField from '../../components/common/form/DateField';
import FieldPair from '../../components/common/form/FieldPair';
import PeopleField from '../../components/common/form/PeopleField';
import SelectField from '../../components/common/form/SelectField';
import SubmitButton from '../../components/common/form/SubmitButton';
import TextField from '../../components/common/form/TextField';
import Page from '../../components/common/Page';
import Screen from '../../components/common/Screen';
import Text from '../../components/common/Text';
import { useActiveMembers, useCompany } from '../../hooks/directory/usePeople';
import { useFetched } from '../../hooks/useFetched';
import { useRouter } from '../../hooks/useRouter';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { fetchRegions } from '../../services/admin/organisation';
import { deleteWorkplace, saveWorkplace } from '../../services/attendance/attendance';
import { newClientId } from '../../services/outbox/items';

const PLACES = [
  { value: true, label: 'At a location' },
  { value: false, label: 'Anywhere' },
];
const REPORTING = [
  { value: true, label: 'Expected' },
  { value: false, label: 'Optional' },
];
const DAYS = WEEKDAYS.map((label, index) => ({ value: index + 1, label }));

const toValues = ({ id, officeLat, officeLng, radiusM, ...workplace }) => ({
  ...workplace,
  hasCircle: radiusM !== null,
  position: officeLat === null ? '' : `${officeLat}, ${officeLng}`,
  radiusM: radiusM ?? newCompany().radiusM,
});

const toInput = ({ hasCircle, position, radiusM, ...values }) =>
  hasCircle
    ? { ...values, officeLat: position.lat, officeLng: position.lng, radiusM }
    : { ...values, officeLat: null, officeLng: null, radiusM: null };

/** With no id, a new workplace that starts from the main one's hours. */
export default function WorkplaceScreen({ workplaceId }) {
  const router = useRouter();
  const members = useActiveMembers();
  const workplace = workplaceNamed(workplaceId, useCompany());
  const [id] = useState(() => workplaceId ?? newClientId());
  const isMain = id === MAIN_WORKPLACE;
  const zones = useFetched(fetchRegions).value?.timeZone ?? [
    { value: workplace.timeZone, label: workplace.timeZone },
  ];

  const form = useSchemaForm({
    schema: workplaceFormSchema,
    defaults: {
      ...toValues(workplace),
      ...(!workplaceId && { officeName: '' }),
      memberIds: members.filter((member) => member.workplaceId === id).map((member) => member.id),
    },
    onSubmit: (values) => saveWorkplace({ ...toInput(values), workplaceId: id }).then(router.back),
  });
  const hasCircle = useWatch({ control: form.control, name: 'hasCircle' });

  return (
    <Screen
      title={workplaceId ? 'Workplace' : 'New workplace'}
      subtitle={isMain && 'For everyone who has no other'}
    >
      <Page>
        <TextField form={form} name="officeName" label="Name" />
        <ChoiceField form={form} name="hasCircle" label="People clock in" options={PLACES} />
        {hasCircle && <LocationFields form={form} />}
        <FieldPair>
          <DateField form={form} name="workStart" label="Start" mode="time" />
          <DateField
            form={form}
            name="workEnd"
            label="End"
            mode="time"
            hint="An earlier time means the next day."
          />
        </FieldPair>
        <SelectField form={form} name="timeZone" label="Time zone" options={zones} />
        <ChoiceField form={form} name="workdays" label="Working days" options={DAYS} />
        <HolidaysField form={form} />
        <ChoiceField
          form={form}
          name="expectsReports"
          label="A daily report is"
          options={REPORTING}
        />
        {!isMain && (
          <PeopleField form={form} name="memberIds" label="Who works here" people={members} />
        )}
        <Text variant="small" color="muted">
          Changes count from now on. Past days keep the hours, working days and holidays that they
          had.
        </Text>
        <SubmitButton form={form} label="Save workplace" />
        {Boolean(workplaceId) && !isMain && (
          <Card>
            <ConfirmRow
              icon={mdiDeleteOutline}
              title="Delete workplace"
              question="Delete this workplace?"
              message="Its people move to the main workplace. Their records stay."
              onConfirm={() => deleteWorkplace(id).then(router.back)}
            />
          </Card>
        )}
      </Page>
    </Screen>
  );
}
