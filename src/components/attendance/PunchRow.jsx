import { mdiCoffeeOutline, mdiLogin, mdiLogout } from '@mdi/js';
import { t } from '@muster/domain/words';
import { StyleSheet, View } from 'react-native';
import { useRouter } from '../../hooks/useRouter';
import { space } from '../../theme';
import ListRow from '../common/ListRow';
import RecordPill from '../common/RecordPill';
import SendFailure from '../common/SendFailure';
import { punchRemarks, punchTitle } from './punchLook';

const ICONS = { in: mdiLogin, out: mdiLogout };

function statusOf({ isStruck, late, isCorrection, inRange, isArrival }) {
  if (isStruck) return { label: t('Struck'), tone: 'slate' };
  if (late) return { label: t('Late'), tone: 'amber' };
  if (isCorrection) return { label: t('Corrected'), tone: 'blue' };
  if (!inRange) return { label: t('Out of range'), tone: 'red' };
  return isArrival ? { label: t('On time'), tone: 'green' } : null;
}

function subtitleOf(punch, workplace) {
  if (punch.isStruck) return t('No longer counts');
  if (punch.enteredBy) return t('By a manager’s correction');
  if (punch.isCorrection) return t('By an approved correction');
  return punchRemarks(punch, workplace).join('\n') || workplace.officeName;
}

export default function PunchRow({ punch, workplace }) {
  const router = useRouter();
  const { id, kind, isStruck, isCorrection, isBreak, enteredBy, outbox } = punch;
  return (
    <View>
      <ListRow
        icon={isBreak ? mdiCoffeeOutline : ICONS[kind]}
        tone={kind === 'in' && !isStruck ? 'green' : 'slate'}
        title={punchTitle(punch, workplace)}
        subtitle={subtitleOf(punch, workplace)}
        subtitleLines={0}
        trailing={<RecordPill record={punch} status={statusOf(punch)} />}
        onPress={isCorrection && !enteredBy && (() => router.open('Request', { requestId: id }))}
      />
      <View style={styles.failure}>
        <SendFailure outbox={outbox} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ failure: { paddingHorizontal: space.lg } });
