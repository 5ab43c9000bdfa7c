import { nameOf } from '@muster/domain/directory/names';
import { groupBy } from '@muster/domain/groupBy';
import { t } from '@muster/domain/words';
import { useState } from 'react';
import { standingOf, STANDINGS } from '../../components/alerts/answers';
import ProgressRow from '../../components/alerts/ProgressRow';
import Button from '../../components/common/Button';
import Card from '../../components/common/Card';
import ConfirmSheet from '../../components/common/ConfirmSheet';
import FigureGrid from '../../components/common/FigureGrid';
import List from '../../components/common/List';
import NotLoaded from '../../components/common/NotLoaded';
import Screen from '../../components/common/Screen';
import Stack from '../../components/common/Stack';
import StatusPill from '../../components/common/StatusPill';
import Text from '../../components/common/Text';
import { useMember } from '../../hooks/directory/usePeople';
import { useDates } from '../../hooks/useDates';
import { useLive } from '../../hooks/useLive';
import { useRouter } from '../../hooks/useRouter';
import { alertsOfSendQuery, rollCallQuery } from '../../redux/alerts/queries';
import { endRollCall } from '../../services/alerts/alerts';

function Summary({ rollCall: { id, text, senderId, endedAt }, safeCount, total }) {
  const caller = useMember(senderId);
  const [isEnding, setIsEnding] = useState(false);
  const tally = { count: safeCount, total };
  return (
    <Card padded>
      <Stack gap="xs">
        <Stack row>
          <Stack grow>
            <Text variant="title">{t('{count} of {total} safe', tally)}</Text>
          </Stack>
          {endedAt ? (
            <StatusPill label={t('Ended')} />
          ) : (
            <Button variant="text" tone="red" label={t('End')} onPress={() => setIsEnding(true)} />
          )}
        </Stack>
        <Text selectable>{text}</Text>
        <Text variant="caption" color="muted">
          {t('Started by {name}', { name: nameOf(caller) })}
        </Text>
      </Stack>
      {isEnding && (
        <ConfirmSheet
          title={t('End with {count} of {total} safe?', tally)}
          message={t('The banners go, and nobody is called or chased any more. The board is kept.')}
          confirmLabel={t('End roll-call')}
          onConfirm={() => endRollCall(id)}
          onClose={() => setIsEnding(false)}
        />
      )}
    </Card>
  );
}

function Board({ rollCall, alerts }) {
  const router = useRouter();
  const [chosen, setChosen] = useState(null);
  const groups = groupBy(alerts, standingOf);
  const alertsOf = (standing) => groups.get(standing) ?? [];
  const figures = Object.entries(STANDINGS).map(([key, look]) => ({
    key,
    ...look,
    value: alertsOf(key).length,
  }));

  const renderPerson = (alert) => (
    <ProgressRow
      alert={alert}
      trailing={<StatusPill {...STANDINGS[standingOf(alert)]} />}
      onPress={() => router.open('Profile', { memberId: alert.recipientId })}
    />
  );

  return (
    <List
      inCard
      rows={(chosen ? [chosen] : Object.keys(STANDINGS)).flatMap(alertsOf)}
      renderRow={renderPerson}
      header={
        <Stack>
          <Summary rollCall={rollCall} safeCount={alertsOf('safe').length} total={alerts.length} />
          <Card>
            <FigureGrid
              columns={3}
              figures={figures}
              chosenKey={chosen}
              onPress={(key) => setChosen(key === chosen ? null : key)}
            />
          </Card>
        </Stack>
      }
      empty={
        <Button
          variant="text"
          label={t('Nobody here. Show everyone')}
          onPress={() => setChosen(null)}
        />
      }
    />
  );
}

export default function RollCallScreen({ sendId }) {
  const { formatMoment } = useDates();
  const live = useLive(rollCallQuery, { sendId });
  const rollCall = live.row;
  const alerts = useLive(
    alertsOfSendQuery,
    rollCall ? { sendId, workplaceId: rollCall.workplaceId } : null,
  );

  return (
    <Screen
      title={t('Roll-call')}
      subtitle={rollCall && `${rollCall.workplaceName} · ${formatMoment(rollCall.createdAt)}`}
    >
      {rollCall && alerts.isLoaded ? (
        <Board rollCall={rollCall} alerts={alerts.rows} />
      ) : (
        <NotLoaded live={rollCall ? alerts : live} />
      )}
    </Screen>
  );
}
