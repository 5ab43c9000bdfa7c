import { officeOf } from '@muster/domain/directory/workplaces';
import { t } from '@muster/domain/words';
import { memo, useState } from 'react';
import { View } from 'react-native';
import Svg, { Image } from 'react-native-svg';
import { useAppSettings } from '../../hooks/useAppSettings';
import { fitView, tilesOf } from './mapGeometry';
import { Grid, Office, Position, Route, ScaleBar, Stops, Tag } from './MapLayers';

/** A workplace's circle, a route's `points` and `stops`, and the user's `fix`. The ref is the drawing's. */
function MapView({ ref, workplace, points = [], stops = [], fix, caption, height = 230 }) {
  const [width, setWidth] = useState(0);
  // There is no default tile server, so that nobody learns where staff are.
  const { tileUrl } = useAppSettings();
  const office = workplace && officeOf(workplace);
  const places = [office, fix, ...points, ...stops].filter(Boolean);
  const view = width > 0 && places.length > 0 ? fitView(places, { width, height }) : null;

  return (
    <View
      role="img"
      aria-label={caption ?? t('Map')}
      style={{ height }}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      <Svg ref={ref} width={width} height={height}>
        <Grid width={width} height={height} />
        {view !== null && (
          <>
            {Boolean(tileUrl) &&
              tilesOf(view, tileUrl).map((tile) => <Image key={`${tile.x} ${tile.y}`} {...tile} />)}
            {Boolean(office) && (
              <Office view={view} office={office} name={workplace.officeName} fix={fix} />
            )}
            {points.length > 0 && <Route view={view} points={points} />}
            <Stops view={view} stops={stops} />
            {Boolean(fix) && <Position view={view} fix={fix} />}
            <ScaleBar view={view} />
            {Boolean(caption) && <Tag x={width / 2} y={20} text={caption} />}
          </>
        )}
      </Svg>
    </View>
  );
}

export default memo(MapView);
