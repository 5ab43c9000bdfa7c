import { t } from '@muster/domain/words';
import { View } from 'react-native';
import { makeStyles, radius, space } from '../../theme';
import Stack from './Stack';

const WIDTHS = ['45%', '60%', '35%', '55%', '40%', '50%'];

export default function SkeletonRows({ count = WIDTHS.length }) {
  const styles = useStyles();
  return (
    <Stack gap="xl" role="progressbar" aria-label={t('Loading')} style={styles.frame}>
      {WIDTHS.slice(0, count).map((width) => (
        <Stack key={width} row>
          <View style={styles.disc} />
          <Stack gap="sm" grow>
            <View style={[styles.line, { width }]} />
            <View style={styles.line} />
          </Stack>
        </Stack>
      ))}
    </Stack>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  frame: { flexGrow: 1, flexShrink: 1, padding: space.lg, overflow: 'hidden' },
  disc: { width: 48, height: 48, borderRadius: radius.round, backgroundColor: colors.pressed },
  line: { height: 12, borderRadius: radius.round, backgroundColor: colors.pressed },
}));
