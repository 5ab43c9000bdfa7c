import {
  mdiCalendarEditOutline,
  mdiCalendarWeekBeginOutline,
  mdiTimerOutline,
  mdiWeatherSunsetUp,
} from '@mdi/js';
import { HOUR } from '@muster/domain/time';
import { t } from '@muster/domain/words';
import { nextMonday } from 'date-fns/nextMonday';
import { setHours } from 'date-fns/setHours';
import { startOfTomorrow } from 'date-fns/startOfTomorrow';
import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useDates } from '../../hooks/useDates';
import { useNow } from '../../hooks/useNow';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { space } from '../../theme';
import { comingMomentSchema, momentFields, momentOf } from '../../utils/moments';
import DateField from '../common/form/DateField';
import FieldPair from '../common/form/FieldPair';
import Form from '../common/form/Form';
import ListRow from '../common/ListRow';
import Stack from '../common/Stack';

const morningOf = (day) => setHours(day, 9).getTime();

export const MomentFields = ({ form }) => (
  <FieldPair>
    <DateField form={form} name="date" label={t('Date')} />
    <DateField form={form} name="time" mode="time" label={t('Time')} />
  </FieldPair>
);

function OtherMoment({ submitLabel, onPick }) {
  const form = useSchemaForm({
    schema: comingMomentSchema,
    defaults: momentFields(morningOf(startOfTomorrow())),
    onSubmit: (values) => onPick(momentOf(values)),
  });
  return (
    <Stack gap="lg" style={styles.form}>
      <Form form={form} submitLabel={submitLabel}>
        <MomentFields form={form} />
      </Form>
    </Stack>
  );
}

/** For a Sheet: a time to come, from a few usual ones or any other. `children` are choices above those. */
export default function MomentPicker({ children, ...props }) {
  const { formatMoment } = useDates();
  const now = useNow();
  const [wantsOther, setWantsOther] = useState(false);
  const choice = (icon, title, moment) => (
    <ListRow
      icon={icon}
      title={title}
      subtitle={formatMoment(moment)}
      trailing={null}
      onPress={() => props.onPick(moment)}
    />
  );

  return (
    <ScrollView>
      {wantsOther ? (
        <OtherMoment {...props} />
      ) : (
        <>
          {children}
          {choice(mdiTimerOutline, t('In an hour'), now + HOUR)}
          {choice(mdiWeatherSunsetUp, t('Tomorrow morning'), morningOf(startOfTomorrow()))}
          {choice(
            mdiCalendarWeekBeginOutline,
            t('Next week'),
            morningOf(nextMonday(startOfTomorrow())),
          )}
          <ListRow
            icon={mdiCalendarEditOutline}
            title={t('Another time')}
            onPress={() => setWantsOther(true)}
          />
        </>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  form: { paddingHorizontal: space.lg, paddingBottom: space.sm },
});
