import { mdiLogin, mdiLogout } from '@mdi/js';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme';
import ListRow from '../common/ListRow';
import RecordPill from '../common/RecordPill';
import SendFailure from '../common/SendFailure';
import { punchRemarks, punchTitle } from './punchLook';

function statusOf({ kind, late, inRange, isCorrection }) {
  if (isCorrection) return { label: 'Corrected', tone: 'blue' };
  if (late) return { label: 'Late', tone: 'amber' };
  if (!inRange) return { label: 'Out of range', tone: 'red' };
  return kind === 'in' ? { label: 'On time', tone: 'green' } : null;
}

export default function PunchRow({ punch, workplace, onPress }) {
  const look =
    punch.kind === 'in' ? { icon: mdiLogin, tone: 'green' } : { icon: mdiLogout, tone: 'slate' };
  return (
    <View>
      <ListRow
        {...look}
        title={punchTitle(punch, workplace)}
        subtitle={punchRemarks(punch, workplace).join('\n') || workplace.officeName}
        subtitleLines={0}
        trailing={<RecordPill record={punch} status={statusOf(punch)} />}
        onPress={onPress}
      />
      <View style={styles.failure}>
        <SendFailure outbox={punch.outbox} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ failure: { paddingHorizontal: space.lg } });
