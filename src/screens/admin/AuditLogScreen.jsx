import { mdiHistory } from '@mdi/js';
import { say, t } from '@muster/domain/words';
import { StyleSheet } from 'react-native';
import BlankSlate from '../../components/common/BlankSlate';
import LiveList from '../../components/common/LiveList';
import Screen from '../../components/common/Screen';
import Stack from '../../components/common/Stack';
import Text from '../../components/common/Text';
import { useDates } from '../../hooks/useDates';
import { useLive } from '../../hooks/useLive';
import { auditLogQuery } from '../../redux/admin/queries';
import { space } from '../../theme';

export default function AuditLogScreen() {
  const { formatMoment } = useDates();
  const renderEntry = ({ summary, actorName, at }) => (
    <Stack gap="xs" style={styles.entry}>
      <Text variant="small" weight="medium" selectable>
        {say(summary)}
      </Text>
      <Text variant="caption" color="muted">
        {actorName} · {formatMoment(at)}
      </Text>
    </Stack>
  );

  return (
    <Screen title={t('Audit log')}>
      <LiveList
        inCard
        tabIndex={0}
        live={useLive(auditLogQuery)}
        renderRow={renderEntry}
        empty={
          <BlankSlate
            icon={mdiHistory}
            tone="slate"
            title={t('No changes yet')}
            message={t('Changes to people, departments and settings are listed here.')}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  entry: { paddingHorizontal: space.lg, paddingVertical: space.md },
});
