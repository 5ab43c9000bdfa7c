import { mdiChatOutline, mdiExportVariant } from '@mdi/js';
import { formatDistance } from '@muster/domain/attendance/geo';
import { trackDistance } from '@muster/domain/attendance/track';
import { t } from '@muster/domain/words';
import { useRef, useState } from 'react';
import { useSelector } from 'react-redux';
import MapView from '../../components/attendance/MapView';
import Button from '../../components/common/Button';
import Card from '../../components/common/Card';
import BlankSlate from '../../components/common/BlankSlate';
import ListRow from '../../components/common/ListRow';
import NotLoaded from '../../components/common/NotLoaded';
import Page from '../../components/common/Page';
import Screen from '../../components/common/Screen';
import Sheet from '../../components/common/Sheet';
import { APP_LOOKS } from '../../components/attendance/appLooks';
import StatusPill from '../../components/common/StatusPill';
import { useTrackPoints } from '../../hooks/attendance/useTrack';
import { useAction } from '../../hooks/useAction';
import { useDates } from '../../hooks/useDates';
import { useDeclared } from '../../hooks/useDeclared';
import { useRouter } from '../../hooks/useRouter';
import { selectScope } from '../../redux/session';
import { pictureOf, shareDrawing } from '../../services/device/shareDrawing';
import { preparePhoto } from '../../services/media/prepare';
import { formatClock } from '../../utils/dates';

export default function RouteScreen({ sessionId }) {
  const { formatMoment } = useDates();
  const [PostInChats] = useDeclared('PostInChats');
  const scope = useSelector(selectScope);
  const live = useTrackPoints(sessionId);
  const drawing = useRef(null);
  const [isPicking, setIsPicking] = useState(false);
  const [sendOut] = useAction(() => shareDrawing(drawing.current, t('Route')));
  const points = live.rows;
  const router = useRouter();
  const span = points.length > 0 ? { start: points[0].at, end: points.at(-1).at } : null;
  const stops = useDeclared('useRouteStops').flatMap((ask) => ask(span));
  const caption = t('Route, {distance}', { distance: formatDistance(trackDistance(points)) });

  async function makeContent() {
    const mediaUrl = await preparePhoto(scope, {
      uri: `data:image/png;base64,${await pictureOf(drawing.current)}`,
    });
    return { body: caption, mediaUrl };
  }

  if (points.length === 0) {
    return (
      <Screen title={t('Route')}>
        {live.isLoaded ? (
          <BlankSlate {...APP_LOOKS.routes} title={t('No position was recorded')} />
        ) : (
          <NotLoaded live={live} />
        )}
      </Screen>
    );
  }
  return (
    <Screen
      title={t('Route')}
      subtitle={t('{start} to {end}', {
        start: formatMoment(points[0].at),
        end: formatClock(points.at(-1).at),
      })}
    >
      <Page>
        <Card>
          <MapView
            ref={drawing}
            points={points}
            stops={stops.map(({ position }) => position)}
            caption={caption}
            height={380}
          />
          {stops.map(({ id, name, at, leftAt, route }, index) => (
            <ListRow
              key={id}
              leading={<StatusPill tone="brand" label={String(index + 1)} />}
              title={name}
              subtitle={t('{start} to {end}', { start: formatClock(at), end: formatClock(leftAt) })}
              onPress={() => router.open(...route)}
            />
          ))}
        </Card>
        <Button
          icon={mdiChatOutline}
          label={t('Post in a chat')}
          onPress={() => setIsPicking(true)}
        />
        <Button
          variant="outlined"
          icon={mdiExportVariant}
          label={t('Share as a picture')}
          onPress={sendOut}
        />
      </Page>
      {isPicking && (
        <Sheet tall title={t('Post the route in')} onClose={() => setIsPicking(false)}>
          <PostInChats
            success={t('Route posted')}
            makeContent={makeContent}
            onDone={() => setIsPicking(false)}
          />
        </Sheet>
      )}
    </Screen>
  );
}
