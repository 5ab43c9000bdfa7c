import {
  mdiCalendarMonthOutline,
  mdiCoffeeOutline,
  mdiLogin,
  mdiLogout,
  mdiMapMarkerOffOutline,
} from '@mdi/js';
import { hourRulesOn } from '@muster/domain/attendance/hourRules';
import { isDoubleTap } from '@muster/domain/attendance/punches';
import { slotsOn } from '@muster/domain/attendance/schedule';
import { workplaceFor } from '@muster/domain/attendance/today';
import { clockAt, formatTime } from '@muster/domain/calendar';
import { lacksLocation } from '@muster/domain/directory/workplaces';
import { hasRole } from '@muster/domain/roles';
import { say, t } from '@muster/domain/words';
import { useState } from 'react';
import AttendanceLinks from '../../components/attendance/AttendanceLinks';
import DayDetails from '../../components/attendance/DayDetails';
import { formatHours } from '../../components/attendance/dayLook';
import MapView from '../../components/attendance/MapView';
import PositionLine from '../../components/attendance/PositionLine';
import PunchNoteSheet from '../../components/attendance/PunchNoteSheet';
import TrackSection from '../../components/attendance/TrackSection';
import Banner from '../../components/common/Banner';
import Button from '../../components/common/Button';
import Card from '../../components/common/Card';
import Columns from '../../components/common/Columns';
import ConfirmSheet from '../../components/common/ConfirmSheet';
import Page from '../../components/common/Page';
import PermissionBanner from '../../components/common/PermissionBanner';
import Screen from '../../components/common/Screen';
import Stack from '../../components/common/Stack';
import { useMyDay } from '../../hooks/attendance/useMyDay';
import { usePunchClock } from '../../hooks/attendance/usePunchClock';
import { useTrack, useTrackPoints } from '../../hooks/attendance/useTrack';
import { useMe } from '../../hooks/directory/usePeople';
import { useDeclared } from '../../hooks/useDeclared';
import { useRouter } from '../../hooks/useRouter';

const BUTTONS = [
  { kind: 'in', label: t('Clock In'), icon: mdiLogin },
  { kind: 'out', label: t('Clock Out'), icon: mdiLogout },
];
const ON_BREAK = [{ kind: 'in', label: t('End break'), icon: mdiCoffeeOutline }];

function describeHours({ date, shifts }, facts, workplace) {
  if (!slotsOn(date, facts)) return formatHours(workplace);
  return shifts.length > 0
    ? shifts.map(({ start, end }) => formatHours({ workStart: start, workEnd: end }))
    : t('No shift today');
}

export default function CheckInScreen() {
  const router = useRouter();
  const isAdmin = hasRole(useMe(), 'admin');
  const { account, facts, unsent } = useMyDay();
  const nextKind = account.open ? 'out' : 'in';
  const workplace = workplaceFor({ kind: nextKind, at: facts.now }, facts);
  const followers = useDeclared('useAfterPunch').map((ask) => ask({ account, facts }));
  const clock = usePunchClock(facts, (made) => followers.forEach((follow) => follow(made)));
  const [repeated, setRepeated] = useState(null);
  const { recording } = useTrack();
  const { rows: points } = useTrackPoints(recording?.sessionId);

  const fix = recording?.last?.at > clock.fix?.at ? { ...clock.fix, ...recording.last } : clock.fix;
  const isBlocked = clock.permission.isDenied || lacksLocation(workplace);
  const setLocation = {
    label: t('Set it'),
    onPress: () => router.open('Workplace', { workplaceId: workplace.id }),
  };

  function punch(kind) {
    const last = account.punches.at(-1);
    const isRepeat = last?.kind === kind && !isDoubleTap({ kind, at: facts.now }, [last]);
    if (isRepeat) setRepeated(last);
    else clock.punch(kind);
  }

  return (
    <Screen
      title={t('Check-in')}
      subtitle={say([workplace.officeName, describeHours(account, facts, workplace)])}
      actions={[
        {
          icon: mdiCalendarMonthOutline,
          label: t('Calendar'),
          onPress: () => router.open('Month'),
        },
      ]}
    >
      <Page>
        <PermissionBanner
          permission={clock.permission}
          message={t('Location is off for Muster, so you cannot clock in or out.')}
        />
        {lacksLocation(workplace) && (
          <Banner
            tone="amber"
            icon={mdiMapMarkerOffOutline}
            message={t('Check-in starts once an admin has set this workplace’s location.')}
            action={isAdmin && setLocation}
          />
        )}
        <Columns
          second={
            <>
              <DayDetails title={t('Today')} day={account} unsent={unsent} mayCorrect />
              <TrackSection recording={recording} permission={clock.permission} />
              <AttendanceLinks />
            </>
          }
        >
          <Card>
            <MapView workplace={workplace} points={points} fix={fix} />
            <PositionLine fix={fix} workplace={workplace} />
          </Card>
          {Boolean(clock.problem) && (
            <Banner
              tone="amber"
              message={clock.problem.message}
              action={{ label: t('Retry'), onPress: clock.problem.retry }}
            />
          )}
          <Stack row>
            {(account.openBreak ? ON_BREAK : BUTTONS).map(({ kind, ...button }) => (
              <Button
                key={kind}
                grow
                {...button}
                variant={kind === nextKind ? 'filled' : 'outlined'}
                disabled={isBlocked}
                isBusy={clock.busyKind === kind}
                onPress={() => punch(kind)}
              />
            ))}
          </Stack>
          {Boolean(account.open) && hourRulesOn(account.date, facts.company).hasBreakButton && (
            <Button
              variant="outlined"
              icon={mdiCoffeeOutline}
              label={t('Break')}
              disabled={isBlocked}
              isBusy={clock.busyKind === 'break'}
              onPress={() => clock.punch('break')}
            />
          )}
        </Columns>
      </Page>
      {clock.needsNote !== null && <PunchNoteSheet onSave={clock.finish} onClose={clock.cancel} />}
      {repeated !== null && (
        <ConfirmSheet
          title={repeated.kind === 'in' ? t('Clock in again?') : t('Clock out again?')}
          message={t(
            '{kind, select, in {Clocked in at {time} already.} other {Clocked out at {time} already.}} Two in a row leave the day to check, and the time between them does not count until it is corrected.',
            { kind: repeated.kind, time: formatTime(clockAt(repeated.at, workplace.timeZone)) },
          )}
          confirmLabel={repeated.kind === 'in' ? t('Clock in again') : t('Clock out again')}
          tone="amber"
          onConfirm={() => clock.punch(repeated.kind)}
          onClose={() => setRepeated(null)}
        />
      )}
    </Screen>
  );
}
