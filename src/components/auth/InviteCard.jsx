import { formatInviteCode } from '@muster/domain/inviteCode';
import { excerpt } from '@muster/domain/text';
import { t } from '@muster/domain/words';
import Svg, { G, Rect, Text as SvgText } from 'react-native-svg';
import { QRCode } from 'react-qr-code';
import { space, typography } from '../../theme';
import { themes } from '../../theme/themes';

const WIDTH = 280;
const HEIGHT = 320;
const BAND_HEIGHT = 68;
const QR_SIZE = 168;
const LONGEST_NAME = 22;

// The picture is for sharing and scanning, so it is light in both schemes.
const { colors } = themes.light;

function line(variant, y, fill) {
  const { lineHeight, ...font } = typography[variant];
  return { ...font, x: WIDTH / 2, y, fill, textAnchor: 'middle' };
}

/** One drawing, so that it can be shared as a picture through its `ref`. */
export default function InviteCard({ ref, name, code, scanValue }) {
  return (
    <Svg ref={ref} width={WIDTH} height={HEIGHT} viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
      <Rect width={WIDTH} height={HEIGHT} fill={colors.card} />
      <Rect width={WIDTH} height={BAND_HEIGHT} fill={colors.header} />
      <SvgText {...line('heading', 31, colors.onSolid)}>{excerpt(name, LONGEST_NAME)}</SvgText>
      <SvgText {...line('caption', 52, colors.onSolid)}>{t('Join us on Muster')}</SvgText>
      <G transform={`translate(${(WIDTH - QR_SIZE) / 2} ${BAND_HEIGHT + space.xl})`}>
        <QRCode
          value={scanValue}
          size={QR_SIZE}
          level="M"
          fgColor={colors.text}
          bgColor={colors.card}
        />
      </G>
      <SvgText {...line('display', HEIGHT - 18, colors.text)}>{formatInviteCode(code)}</SvgText>
    </Svg>
  );
}
