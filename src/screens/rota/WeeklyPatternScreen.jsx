import { mdiBackupRestore, mdiCalendarRemoveOutline } from '@mdi/js';
import { addDays } from '@muster/domain/calendar';
import { weekdayName } from '@muster/domain/repeat';
import { usualSlotOf } from '@muster/domain/rota/rows';
import { patternSchema } from '@muster/domain/rota/schemas';
import { t } from '@muster/domain/words';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import Card from '../../components/common/Card';
import ConfirmRow from '../../components/common/ConfirmRow';
import DateField from '../../components/common/form/DateField';
import Form from '../../components/common/form/Form';
import ListRow from '../../components/common/ListRow';
import Page from '../../components/common/Page';
import Screen from '../../components/common/Screen';
import Unavailable from '../../components/common/Unavailable';
import { describeSlot, lookOf } from '../../components/rota/shiftLook';
import SlotMenu from '../../components/rota/SlotMenu';
import { useCompany, useMember } from '../../hooks/directory/usePeople';
import { usePlannedPlaces } from '../../hooks/rota/usePlannedPlaces';
import { useToday } from '../../hooks/useNow';
import { useRouter } from '../../hooks/useRouter';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { savePattern } from '../../services/rota/rota';
import { WEEKDAY_OPTIONS } from '../../utils/options';

const DAY_OFF = { icon: mdiCalendarRemoveOutline, tone: 'slate' };

const usualDaysAt = (workplace) =>
  Object.fromEntries(
    WEEKDAY_OPTIONS.map(({ value }) => [
      value,
      workplace.workdays.includes(value) ? [usualSlotOf(workplace)] : [],
    ]),
  );

function PatternForm({ member, workplace }) {
  const router = useRouter();
  const company = useCompany();
  const [opened, setOpened] = useState(null);
  const latest = member.patterns?.at(-1);
  const tomorrow = addDays(useToday(), 1);
  const save = (values) => savePattern(values).then(router.back);
  const form = useSchemaForm({
    schema: patternSchema,
    defaults: {
      memberId: member.id,
      since: latest?.since > tomorrow ? latest.since : tomorrow,
      days: latest?.days ?? usualDaysAt(workplace),
    },
    draftKey: `pattern/${member.id}`,
    onSubmit: save,
  });
  const days = useWatch({ control: form.control, name: 'days' });

  return (
    <Page>
      <Form form={form} submitLabel={t('Save')}>
        <Card>
          {Object.entries(days).map(([day, slots]) => (
            <ListRow
              key={day}
              {...(slots.length > 0 ? lookOf(slots[0]) : DAY_OFF)}
              title={weekdayName(day)}
              subtitle={slots.map((slot) => describeSlot(slot, company)).join('\n') || t('Day off')}
              subtitleLines={0}
              onPress={() => setOpened(day)}
            />
          ))}
        </Card>
        <DateField
          form={form}
          name="since"
          label={t('First day')}
          hint={t('From then on it holds wherever no rota is published, but not on holidays.')}
        />
      </Form>
      {Boolean(latest?.days) && (
        <Card>
          <ConfirmRow
            icon={mdiBackupRestore}
            title={t('End the pattern')}
            question={t('Back to the usual hours?')}
            message={t('The workplace’s usual hours hold again from the first day above.')}
            onConfirm={() => save({ ...form.getValues(), days: null })}
          />
        </Card>
      )}
      {opened !== null && (
        <SlotMenu
          title={weekdayName(opened)}
          member={member}
          slots={days[opened]}
          workplace={workplace}
          onChange={(change) =>
            form.setValue(
              'days',
              { ...days, [opened]: change(days[opened], member) },
              { shouldDirty: true },
            )
          }
          onClose={() => setOpened(null)}
        />
      )}
    </Page>
  );
}

export default function WeeklyPatternScreen({ memberId }) {
  const member = useMember(memberId);
  const workplace = usePlannedPlaces().find(
    ({ mayEdit, members }) => mayEdit && members.includes(member),
  );
  return (
    <Screen title={t('Weekly pattern')} subtitle={member?.name}>
      {workplace ? <PatternForm member={member} workplace={workplace} /> : <Unavailable />}
    </Screen>
  );
}
