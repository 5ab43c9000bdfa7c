import { t } from '@muster/domain/words';
import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useActiveMembers, useMember } from '../../hooks/directory/usePeople';
import Button from '../common/Button';
import Chips from '../common/Chips';
import DateInput from '../common/form/DateInput';
import Field from '../common/form/Field';
import PickerButton from '../common/form/PickerButton';
import OptionSheet from '../common/OptionSheet';
import Stack from '../common/Stack';

const KINDS = [
  { value: null, label: t('Any kind') },
  { value: 'image', label: t('Photos') },
  { value: 'file', label: t('Files') },
  { value: 'link', label: t('Links') },
  { value: 'voice', label: t('Voice') },
  { value: 'poll', label: t('Polls') },
];

const ANYONE = { value: null, label: t('From anyone') };

function SenderSheet({ memberIds, ...sheet }) {
  const inChat = memberIds && new Set(memberIds);
  const options = useActiveMembers()
    .filter(({ id }) => inChat?.has(id) ?? true)
    .map(({ id, name }) => ({ value: id, label: name }));
  return <OptionSheet title={t('Sender')} options={[ANYONE, ...options]} {...sheet} />;
}

/** Narrows a search for messages. `filters` are `{ kind, senderId, from, until }`. */
export default function MessageFilters({ filters, memberIds, onChange }) {
  const { kind = null, senderId = null } = filters;
  const sender = useMember(senderId);
  const [isPicking, setIsPicking] = useState(false);
  const changing = (name) => (value) => onChange({ ...filters, [name]: value });

  const dateField = (name, label) => (
    <Stack grow>
      <Field label={label}>
        <DateInput
          label={label}
          mode="date"
          value={filters[name] ?? ''}
          onChange={changing(name)}
        />
      </Field>
    </Stack>
  );

  return (
    <Stack gap="sm">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
      >
        <Chips
          label={t('Kind of message')}
          options={KINDS}
          value={kind}
          onChange={changing('kind')}
          style={styles.chips}
        />
      </ScrollView>
      <Stack row gap="sm">
        <Stack grow>
          <PickerButton
            label={t('Sender')}
            value={sender?.name}
            placeholder={ANYONE.label}
            onPress={() => setIsPicking(true)}
          />
        </Stack>
        {Object.values(filters).some(Boolean) && (
          <Button variant="text" label={t('Clear filters')} onPress={() => onChange({})} />
        )}
      </Stack>
      <Stack row gap="sm">
        {dateField('from', t('Sent from'))}
        {dateField('until', t('Sent until'))}
      </Stack>
      {isPicking && (
        <SenderSheet
          memberIds={memberIds}
          value={senderId}
          onPick={(id) => {
            setIsPicking(false);
            changing('senderId')(id);
          }}
          onClose={() => setIsPicking(false)}
        />
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({ chips: { flexWrap: 'nowrap' } });
