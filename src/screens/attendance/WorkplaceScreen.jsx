import { mdiDeleteOutline } from '@mdi/js';
import { workplaceFormSchema } from '@muster/domain/attendance/schemas';
import { MAIN_WORKPLACE, workplaceNamed } from '@muster/domain/directory/workplaces';
import { newCompany } from '@muster/domain/directory/records';
import { editInput } from '@muster/domain/edits';
import { t } from '@muster/domain/words';
import { useWatch } from 'react-hook-form';
import HolidaysField, { withHoliday } from '../../components/attendance/HolidaysField';
import LocationFields from '../../components/attendance/LocationFields';
import Card from '../../components/common/Card';
import ConfirmRow from '../../components/common/ConfirmRow';
import ChoiceField from '../../components/common/form/ChoiceField';
import DateField from '../../components/common/form/DateField';
import FieldPair from '../../components/common/form/FieldPair';
import Form from '../../components/common/form/Form';
import PeopleField from '../../components/common/form/PeopleField';
import SelectField from '../../components/common/form/SelectField';
import TextField from '../../components/common/form/TextField';
import Page from '../../components/common/Page';
import Screen from '../../components/common/Screen';
import Text from '../../components/common/Text';
import { useActiveMembers, useCompany } from '../../hooks/directory/usePeople';
import { useFetched } from '../../hooks/useFetched';
import { useRouter } from '../../hooks/useRouter';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { fetchRegions } from '../../services/directory/people';
import { deleteWorkplace, saveWorkplace } from '../../services/attendance/attendance';
import { newClientId } from '../../services/outbox/items';
import { WEEKDAY_OPTIONS } from '../../utils/options';

const PLACES = [
  { value: true, label: t('At a location') },
  { value: false, label: t('Anywhere') },
];
const REPORTING = [
  { value: true, label: t('Expected') },
  { value: false, label: t('Optional') },
];

const toValues = ({ id, officeLat, officeLng, radiusM, ...workplace }) => ({
  ...workplace,
  pickedHoliday: '',
  hasCircle: radiusM !== null,
  position: officeLat === null ? '' : `${officeLat}, ${officeLng}`,
  radiusM: radiusM ?? newCompany().radiusM,
});

const toInput = ({ hasCircle, position, radiusM, pickedHoliday, ...values }) => ({
  ...values,
  holidays: withHoliday(values.holidays, pickedHoliday),
  ...(hasCircle
    ? { officeLat: position.lat, officeLng: position.lng, radiusM }
    : { officeLat: null, officeLng: null, radiusM: null }),
});

/** With no id, a new workplace that starts from the main one's hours. */
export default function WorkplaceScreen({ workplaceId }) {
  const router = useRouter();
  const members = useActiveMembers();
  const workplace = workplaceNamed(workplaceId, useCompany());
  const isMain = workplaceId === MAIN_WORKPLACE;
  const zones = useFetched(fetchRegions).value?.timeZone ?? [
    { value: workplace.timeZone, label: workplace.timeZone },
  ];

  const staff = members.filter((member) => workplaceId && member.workplaceId === workplaceId);
  const before = { ...workplace, memberIds: staff.map((member) => member.id) };
  const save = (input) =>
    saveWorkplace(workplaceId ? { workplaceId, ...editInput(before, input) } : input);

  const form = useSchemaForm({
    schema: workplaceFormSchema,
    defaults: { ...toValues(before), officeName: '' },
    stored: workplace.id === workplaceId ? toValues(before) : undefined,
    draftKey: `workplace/${workplaceId ?? 'new'}`,
    newIds: () => ({ workplaceId: workplaceId ?? newClientId() }),
    onSubmit: (values) => save(toInput(values)).then(router.back),
  });
  const hasCircle = useWatch({ control: form.control, name: 'hasCircle' });

  return (
    <Screen
      title={workplaceId ? t('Workplace') : t('New workplace')}
      subtitle={isMain && t('For everyone who has no other')}
    >
      <Page>
        <Form form={form} submitLabel={t('Save workplace')}>
          <TextField form={form} name="officeName" label={t('thing|Name')} />
          <ChoiceField form={form} name="hasCircle" label={t('People clock in')} options={PLACES} />
          {hasCircle && <LocationFields form={form} />}
          <FieldPair>
            <DateField form={form} name="workStart" label={t('noun|Start')} mode="time" />
            <DateField
              form={form}
              name="workEnd"
              label={t('noun|End')}
              mode="time"
              hint={t('An earlier time means the next day.')}
            />
          </FieldPair>
          <SelectField form={form} name="timeZone" label={t('Time zone')} options={zones} />
          <ChoiceField
            form={form}
            name="workdays"
            label={t('Working days')}
            options={WEEKDAY_OPTIONS}
          />
          <HolidaysField form={form} />
          <ChoiceField
            form={form}
            name="expectsReports"
            label={t('A daily report is')}
            options={REPORTING}
          />
          {!isMain && (
            <PeopleField
              form={form}
              name="memberIds"
              label={t('Who works here')}
              people={members}
            />
          )}
          <Text variant="small" color="muted">
            {t(
              'Changes count from now on. Past days keep the hours, working days and holidays that they had.',
            )}
          </Text>
        </Form>
        {Boolean(workplaceId) && !isMain && (
          <Card>
            <ConfirmRow
              icon={mdiDeleteOutline}
              title={t('Delete workplace')}
              question={t('Delete this workplace?')}
              message={t('Its people move to the main workplace. Their records stay.')}
              onConfirm={() => deleteWorkplace(workplaceId).then(router.back)}
            />
          </Card>
        )}
      </Page>
    </Screen>
  );
}
