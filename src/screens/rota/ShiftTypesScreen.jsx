import { mdiPlus } from '@mdi/js';
import { shiftTypeSchema } from '@muster/domain/rota/schemas';
import { hoursWords, shiftTypesOf } from '@muster/domain/rota/slots';
import { say, t } from '@muster/domain/words';
import { useState } from 'react';
import Button from '../../components/common/Button';
import Form from '../../components/common/form/Form';
import TextField from '../../components/common/form/TextField';
import List from '../../components/common/List';
import ListRow from '../../components/common/ListRow';
import Screen from '../../components/common/Screen';
import ScrollSheet from '../../components/common/ScrollSheet';
import Text from '../../components/common/Text';
import HoursFields from '../../components/rota/HoursFields';
import NoRota from '../../components/rota/NoRota';
import { lookOf } from '../../components/rota/shiftLook';
import { useCompany } from '../../hooks/directory/usePeople';
import { useAction } from '../../hooks/useAction';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { saveShiftTypes } from '../../services/rota/rota';

const NEW_TYPE = { name: '', start: '09:00', end: '17:00', breakMinutes: 30 };

function ShiftTypeSheet({ type, onClose }) {
  const replaces = type.name || null;
  const save = (...shiftTypes) => saveShiftTypes({ replaces, shiftTypes }).then(onClose);
  const form = useSchemaForm({
    schema: shiftTypeSchema,
    defaults: type,
    onSubmit: (values) => save(values),
  });
  const [remove, isRemoving] = useAction(save);
  return (
    <ScrollSheet title={replaces ?? t('New shift')} onClose={onClose}>
      <Form form={form} submitLabel={t('Save')}>
        <TextField form={form} name="name" label={t('thing|Name')} />
        <HoursFields form={form} />
      </Form>
      {replaces !== null && (
        <Button
          variant="text"
          tone="red"
          label={t('Delete')}
          isBusy={isRemoving}
          onPress={remove}
        />
      )}
    </ScrollSheet>
  );
}

export default function ShiftTypesScreen() {
  const types = shiftTypesOf(useCompany());
  const [edited, setEdited] = useState(null);

  const renderType = (type) => (
    <ListRow
      {...lookOf(type)}
      title={type.name}
      subtitle={say([hoursWords(type), t('{minutes} min break', { minutes: type.breakMinutes })])}
      subtitleLines={2}
      onPress={() => setEdited(type)}
    />
  );
  const note = (
    <Text variant="small" color="muted">
      {t(
        'Shifts that are already planned keep their hours. With no named shift, the rota is turned off.',
      )}
    </Text>
  );
  return (
    <Screen
      title={t('Named shifts')}
      mainAction={{ icon: mdiPlus, label: t('New shift'), onPress: () => setEdited(NEW_TYPE) }}
    >
      <List
        inCard
        rows={types}
        keyExtractor={({ name }) => name}
        header={types.length > 0 ? note : null}
        renderRow={renderType}
        empty={<NoRota />}
      />
      {edited !== null && <ShiftTypeSheet type={edited} onClose={() => setEdited(null)} />}
    </Screen>
  );
}
