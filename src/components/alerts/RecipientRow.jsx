import { mdiCheck } from '@mdi/js';
import { StyleSheet } from 'react-native';
import { formatMoment } from '../../utils/dates';
import PersonRow from '../common/PersonRow';
import Stack from '../common/Stack';
import StatusPill from '../common/StatusPill';

const PILLS = {
  queued: { label: 'Queued', tone: 'amber' },
  delivered: { label: 'Delivered', tone: 'blue' },
  answered: { label: 'Answered', tone: 'indigo' },
  failed: { label: 'Failed', tone: 'red' },
};

export default function RecipientRow({ alert }) {
  const { recipientId, status, reason, confirmedAt, updatedAt } = alert;
  return (
    <PersonRow
      testID="alert-recipient"
      memberId={recipientId}
      subtitle={
        reason ? reason[0].toUpperCase() + reason.slice(1) : formatMoment(confirmedAt ?? updatedAt)
      }
      subtitleLines={3}
      trailing={
        <Stack gap="xs" style={styles.pills}>
          <StatusPill {...PILLS[status]} />
          {Boolean(confirmedAt) && <StatusPill label="Confirmed" tone="green" icon={mdiCheck} />}
        </Stack>
      }
    />
  );
}

const styles = StyleSheet.create({ pills: { alignItems: 'flex-end' } });
