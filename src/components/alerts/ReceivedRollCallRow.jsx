import { mdiAlarmLightOutline } from '@mdi/js';
import { nameOf } from '@muster/domain/directory/names';
import { t } from '@muster/domain/words';
import { StyleSheet } from 'react-native';
import { useMember } from '../../hooks/directory/usePeople';
import { useDates } from '../../hooks/useDates';
import { space } from '../../theme';
import ListRow from '../common/ListRow';
import RowCorner from '../common/RowCorner';
import StatusPill from '../common/StatusPill';
import { standingOf, STANDINGS } from './answers';
import RollCallAnswer from './RollCallAnswer';

export default function ReceivedRollCallRow({ alert }) {
  const { formatRecent } = useDates();
  const caller = useMember(alert.senderId);
  return (
    <>
      <ListRow
        icon={mdiAlarmLightOutline}
        tone={alert.endedAt ? 'slate' : 'red'}
        title={
          alert.endedAt
            ? t('Ended: roll-call from {name}', { name: nameOf(caller) })
            : t('Roll-call from {name}', { name: nameOf(caller) })
        }
        subtitle={alert.text}
        subtitleLines={0}
        trailing={
          <RowCorner text={formatRecent(alert.createdAt)}>
            <StatusPill {...STANDINGS[standingOf(alert)]} />
          </RowCorner>
        }
      />
      {!alert.endedAt && !alert.awaitsConfirmation && (
        <RollCallAnswer alert={alert} style={styles.answer} />
      )}
    </>
  );
}

const styles = StyleSheet.create({ answer: { padding: space.lg, paddingTop: space.xs } });
