import { mdiCalendarMonthOutline, mdiLogin, mdiLogout, mdiMapMarkerOffOutline } from '@mdi/js';
import { formatMinutes, minutesSoFar } from '@muster/domain/attendance/days';
import { lacksLocation } from '@muster/domain/attendance/workplaces';
import { hasRole } from '@muster/domain/roles';
import AttendanceLinks from '../../components/attendance/AttendanceLinks';
import MapView from '../../components/attendance/MapView';
import PositionLine from '../../components/attendance/PositionLine';
import PunchNoteSheet from '../../components/attendance/PunchNoteSheet';
import PunchRow from '../../components/attendance/PunchRow';
import TrackSection from '../../components/attendance/TrackSection';
import Banner from '../../components/common/Banner';
import Button from '../../components/common/Button';
import Card from '../../components/common/Card';
import ListRow from '../../components/common/ListRow';
import Page from '../../components/common/Page';
import PermissionBanner from '../../components/common/PermissionBanner';
import Screen from '../../components/common/Screen';
import Section from '../../components/common/Section';
import Stack from '../../components/common/Stack';
import Text from '../../components/common/Text';
import { usePunchClock } from '../../hooks/attendance/usePunchClock';
import { useMyShift } from '../../hooks/attendance/useRecentPunches';
import { useTrack, useTrackPoints } from '../../hooks/attendance/useTrack';
import { useWorkplace } from '../../hooks/attendance/useWorkplace';
import { useMe } from '../../hooks/directory/usePeople';
import { useNow } from '../../hooks/useNow';
import { useRouter } from '../../hooks/useRouter';

const BUTTONS = [
  { kind: 'in', label: 'Clock In', icon: mdiLogin },
  { kind: 'out', label: 'Clock Out', icon: mdiLogout },
];

export default function CheckInScreen() {
  const router = useRouter();
  const now = useNow();
  const isAdmin = hasRole(useMe(), 'admin');
  const workplace = useWorkplace();
  const shift = useMyShift(now);
  const clock = usePunchClock(workplace, shift.recent);
  const { recording } = useTrack();
  const { rows: points } = useTrackPoints(recording?.sessionId);

  const fix = recording?.last?.at > clock.fix?.at ? { ...clock.fix, ...recording.last } : clock.fix;
  const isBlocked = clock.permission.isDenied || lacksLocation(workplace);
  const worked = minutesSoFar(shift.punches, now);
  const setLocation = {
    label: 'Set it',
    onPress: () => router.open('Workplace', { workplaceId: workplace.id }),
  };

  return (
    <Screen
      title="Check-in"
      subtitle={`${workplace.officeName}, ${workplace.workStart} to ${workplace.workEnd}`}
      actions={[
        { icon: mdiCalendarMonthOutline, label: 'Calendar', onPress: () => router.open('Month') },
      ]}
    >
      <Page>
        <PermissionBanner
          permission={clock.permission}
          message="Location is off for Muster, so you cannot clock in or out."
        />
        {lacksLocation(workplace) && (
          <Banner
            tone="amber"
            icon={mdiMapMarkerOffOutline}
            message="Check-in starts once an admin has set this workplace’s location."
            action={isAdmin && setLocation}
          />
        )}
        <Card>
          <MapView workplace={workplace} points={points} fix={fix} />
          <PositionLine fix={fix} workplace={workplace} />
        </Card>
        {Boolean(clock.problem) && (
          <Banner
            tone="amber"
            message={clock.problem.message}
            action={{ label: 'Retry', onPress: clock.problem.retry }}
          />
        )}
        <Stack row>
          {BUTTONS.map(({ kind, ...button }) => (
            <Button
              key={kind}
              grow
              {...button}
              variant={kind === (shift.open ? 'out' : 'in') ? 'filled' : 'outlined'}
              disabled={isBlocked}
              isBusy={clock.busyKind === kind}
              onPress={() => clock.punch(kind)}
            />
          ))}
        </Stack>
        <Section
          title="Today"
          trailing={
            worked > 0 && (
              <Text variant="small" color="muted">
                {formatMinutes(worked)} {shift.open ? 'so far' : 'worked'}
              </Text>
            )
          }
        >
          <Card>
            {shift.punches.length === 0 && <ListRow title="No records yet" />}
            {shift.punches.map((punch) => (
              <PunchRow key={punch.id} punch={punch} workplace={workplace} />
            ))}
          </Card>
        </Section>
        <TrackSection recording={recording} permission={clock.permission} />
        <AttendanceLinks />
      </Page>
      {clock.needsNote !== null && <PunchNoteSheet onSave={clock.finish} onClose={clock.cancel} />}
    </Screen>
  );
}
