import { formatDistance } from '@muster/domain/attendance/geo';
import { segmentsOf } from '@muster/domain/attendance/track';
import { excerpt } from '@muster/domain/text';
import { Circle, G, Path, Rect, Text as SvgText } from 'react-native-svg';
import { typography, useTheme, weights } from '../../theme';
import { pathThrough, scaleMeters } from './mapGeometry';

const GRID_STEP = 32;
const LETTER_WIDTH = 7;
const { lineHeight, ...LETTERING } = { ...typography.tiny, ...weights.semibold };

export function Grid({ width, height }) {
  const { colors } = useTheme();
  const lines = (length, draw) =>
    Array.from({ length: length / GRID_STEP }, (_, index) => draw((index + 1) * GRID_STEP));
  return (
    <G>
      <Rect width={width} height={height} fill={colors.welcome} />
      <Path
        d={[
          ...lines(width, (x) => `M${x} 0V${height}`),
          ...lines(height, (y) => `M0 ${y}H${width}`),
        ].join('')}
        stroke={colors.line}
      />
    </G>
  );
}

export function Tag({ x, y, text }) {
  const { colors } = useTheme();
  const width = text.length * LETTER_WIDTH + 16;
  return (
    <G>
      <Rect
        x={x - width / 2}
        y={y - lineHeight}
        width={width}
        height={24}
        rx={12}
        fill={colors.card}
      />
      <SvgText x={x} y={y} textAnchor="middle" fill={colors.primary} {...LETTERING}>
        {text}
      </SvgText>
    </G>
  );
}

export function Office({ view, office, name, fix }) {
  const { primary } = useTheme().colors;
  const { x, y } = view.project(office);
  // The name keeps to the side where the person is not.
  const nameY = fix && view.project(fix).y < y ? y + 28 : y - 18;
  return (
    <G>
      <Circle
        cx={x}
        cy={y}
        r={office.radiusM * view.pixelsPerMeter}
        fill={primary}
        fillOpacity={0.12}
        stroke={primary}
        strokeWidth={1.5}
      />
      <Circle cx={x} cy={y} r={5} fill={primary} />
      <Tag x={x} y={nameY} text={excerpt(name, 20)} />
    </G>
  );
}

export function Route({ view, points }) {
  const { colors, tones } = useTheme();
  const [start, end] = [points[0], points.at(-1)].map(view.project);
  return (
    <G stroke={tones.indigo.ink} strokeWidth={3.5} strokeLinecap="round" strokeLinejoin="round">
      <Path d={pathThrough(segmentsOf(points), view)} fill="none" />
      <Circle cx={start.x} cy={start.y} r={5} fill={colors.card} />
      <Circle cx={end.x} cy={end.y} r={3} fill={tones.indigo.ink} />
    </G>
  );
}

/** A stop has only its number, since a picture of the map can be shared. */
export const Stops = ({ view, stops }) =>
  stops.map(
    (stop, index) => stop && <Tag key={index} {...view.project(stop)} text={String(index + 1)} />,
  );

export function Position({ view, fix }) {
  const { colors, tones } = useTheme();
  const { x, y } = view.project(fix);
  return (
    <G fill={tones.blue.ink}>
      <Circle
        cx={x}
        cy={y}
        r={Math.max(fix.accuracyM * view.pixelsPerMeter, 16)}
        fillOpacity={0.2}
      />
      <Circle cx={x} cy={y} r={7.5} stroke={colors.card} strokeWidth={3} />
    </G>
  );
}

export function ScaleBar({ view }) {
  const { muted } = useTheme().colors;
  const meters = scaleMeters(view);
  return (
    <G>
      <SvgText x={14} y={view.height - 26} fill={muted} {...LETTERING}>
        {formatDistance(meters)}
      </SvgText>
      <Path
        d={`M14 ${view.height - 20}v6h${meters * view.pixelsPerMeter}v-6`}
        fill="none"
        stroke={muted}
      />
    </G>
  );
}
