import { mdiAlarmLightOutline } from '@mdi/js';
import { countPeople } from '@muster/domain/directory/names';
import { hasRole } from '@muster/domain/roles';
import { t } from '@muster/domain/words';
import Button from '../../components/common/Button';
import BlankSlate from '../../components/common/BlankSlate';
import { LayoutContext } from '../../components/common/layout';
import ListRow from '../../components/common/ListRow';
import LiveList from '../../components/common/LiveList';
import Screen from '../../components/common/Screen';
import Stack from '../../components/common/Stack';
import StatusPill from '../../components/common/StatusPill';
import { useWorkplace } from '../../hooks/directory/useWorkplace';
import { useMe } from '../../hooks/directory/usePeople';
import { useDates } from '../../hooks/useDates';
import { useLive } from '../../hooks/useLive';
import { useRouter } from '../../hooks/useRouter';
import { rollCallsQuery } from '../../redux/alerts/queries';

export default function RollCallsScreen() {
  const { formatMoment } = useDates();
  const router = useRouter();
  const me = useMe();
  const workplace = useWorkplace();
  const live = useLive(rollCallsQuery, hasRole(me, 'admin') ? {} : { workplaceId: workplace.id });

  const renderRollCall = ({ id, workplaceName, recipientCount, createdAt, endedAt }) => (
    <ListRow
      icon={mdiAlarmLightOutline}
      tone={endedAt ? 'slate' : 'red'}
      title={workplaceName}
      subtitle={`${countPeople(recipientCount)} · ${formatMoment(createdAt)}`}
      subtitleLines={2}
      trailing={
        endedAt ? <StatusPill label={t('Ended')} /> : <StatusPill label={t('Live')} tone="red" />
      }
      onPress={() => router.open('RollCall', { sendId: id })}
    />
  );

  return (
    <Screen title={t('Roll-calls')}>
      <LiveList
        inCard
        live={live}
        header={
          <LayoutContext value="page">
            <Stack>
              <Button
                tone="red"
                icon={mdiAlarmLightOutline}
                label={t('Start a roll-call')}
                onPress={() => router.open('NewRollCall')}
              />
            </Stack>
          </LayoutContext>
        }
        renderRow={renderRollCall}
        empty={
          <BlankSlate
            icon={mdiAlarmLightOutline}
            tone="red"
            title={t('No roll-calls yet')}
            message={t(
              'In an emergency or a drill, ask everyone who is clocked in whether they are safe.',
            )}
          />
        }
      />
    </Screen>
  );
}
