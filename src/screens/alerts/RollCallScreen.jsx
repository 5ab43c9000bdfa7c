import { mdiClockAlertOutline } from '@mdi/js';
import { nameOf } from '@muster/domain/directory/names';
import { groupBy } from '@muster/domain/groupBy';
import { t } from '@muster/domain/words';
import { useState } from 'react';
import { standingOf, STANDINGS } from '../../components/alerts/answers';
import BoardRow from '../../components/alerts/BoardRow';
import Button from '../../components/common/Button';
import Card from '../../components/common/Card';
import ConfirmSheet from '../../components/common/ConfirmSheet';
import ExportButtons from '../../components/common/ExportButtons';
import FigureGrid from '../../components/common/FigureGrid';
import List from '../../components/common/List';
import ListRow from '../../components/common/ListRow';
import NotLoaded from '../../components/common/NotLoaded';
import Screen from '../../components/common/Screen';
import Stack from '../../components/common/Stack';
import StatusPill from '../../components/common/StatusPill';
import Text from '../../components/common/Text';
import { useMember } from '../../hooks/directory/usePeople';
import { useDates } from '../../hooks/useDates';
import { useLive } from '../../hooks/useLive';
import { alertsOfSendQuery, rollCallQuery } from '../../redux/alerts/queries';
import { endRollCall } from '../../services/alerts/alerts';

const UNPUNCHED = { id: 'unpunched' };

const renderRow = (row) =>
  row === UNPUNCHED ? (
    <ListRow
      icon={mdiClockAlertOutline}
      tone="slate"
      title={t('On the rota, and not clocked in')}
      subtitle={t('They may be in the building')}
    />
  ) : (
    <BoardRow alert={row} />
  );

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
      {Boolean(endedAt) && <ExportButtons action="alerts.exportRollCall" input={{ sendId: id }} />}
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
  const [chosen, setChosen] = useState(null);
  const groups = groupBy(alerts, standingOf);
  const alertsOf = (standing) => groups.get(standing) ?? [];
  const figures = Object.entries(STANDINGS).map(([key, look]) => ({
    key,
    ...look,
    value: alertsOf(key).length,
  }));

  const shown = (chosen ? [chosen] : Object.keys(STANDINGS)).flatMap(alertsOf);
  // A call for help stays on top, wherever it comes from.
  const apart = shown.filter(({ isUnpunched, answer }) => isUnpunched && answer !== 'help');
  const rows = [
    ...shown.filter((alert) => !apart.includes(alert)),
    ...(apart.length > 0 ? [UNPUNCHED, ...apart] : []),
  ];

  return (
    <List
      inCard
      rows={rows}
      renderRow={renderRow}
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
