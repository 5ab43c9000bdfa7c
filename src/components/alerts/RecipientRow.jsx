import { mdiCheck } from '@mdi/js';
import { StyleSheet } from 'react-native';
import Stack from '../common/Stack';
import StatusPill from '../common/StatusPill';
import ProgressRow from './ProgressRow';

const PILLS = {
  queued: { label: 'Queued', tone: 'amber' },
  delivered: { label: 'Delivered', tone: 'blue' },
  answered: { label: 'Answered', tone: 'indigo' },
  failed: { label: 'Failed', tone: 'red' },
};

export default function RecipientRow({ alert }) {
  return (
    <ProgressRow
      alert={alert}
      trailing={
        <Stack gap="xs" style={styles.pills}>
          <StatusPill {...PILLS[alert.status]} />
          {Boolean(alert.confirmedAt) && (
            <StatusPill label="Confirmed" tone="green" icon={mdiCheck} />
          )}
        </Stack>
      }
    />
  );
}

const styles = StyleSheet.create({ pills: { alignItems: 'flex-end' } });
