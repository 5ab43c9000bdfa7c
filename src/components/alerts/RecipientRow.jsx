import { mdiCheck } from '@mdi/js';
import { t } from '@muster/domain/words';
import { StyleSheet } from 'react-native';
import Stack from '../common/Stack';
import StatusPill from '../common/StatusPill';
import AlertProgressRow from './AlertProgressRow';

const PILLS = {
  queued: { label: t('Queued'), tone: 'amber' },
  delivered: { label: t('Delivered'), tone: 'blue' },
  answered: { label: t('Answered'), tone: 'indigo' },
  failed: { label: t('Failed'), tone: 'red' },
};

export default function RecipientRow({ alert }) {
  return (
    <AlertProgressRow
      alert={alert}
      trailing={
        <Stack gap="xs" style={styles.pills}>
          <StatusPill {...PILLS[alert.status]} />
          {Boolean(alert.confirmedAt) && (
            <StatusPill label={t('Confirmed')} tone="green" icon={mdiCheck} />
          )}
        </Stack>
      }
    />
  );
}

const styles = StyleSheet.create({ pills: { alignItems: 'flex-end' } });
