import { mdiChevronLeft, mdiChevronRight } from '@mdi/js';
import { t } from '@muster/domain/words';
import { makeStyles, radius } from '../../theme';
import IconButton from './IconButton';
import Stack from './Stack';
import Text from './Text';

/** Steps through days, weeks or months. `onStep` gets -1 or 1. */
export default function Stepper({ label, isLatest = false, onStep }) {
  const styles = useStyles();
  return (
    <Stack row gap="xs" style={styles.frame}>
      <IconButton
        repeatable
        icon={mdiChevronLeft}
        label={t('Earlier')}
        onPress={() => onStep(-1)}
      />
      <Text variant="label" centered aria-live="polite" style={styles.label}>
        {label}
      </Text>
      <IconButton
        repeatable
        icon={mdiChevronRight}
        label={t('Later')}
        disabled={isLatest}
        onPress={() => onStep(1)}
      />
    </Stack>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  frame: {
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: radius.field,
    backgroundColor: colors.card,
  },
  label: { flex: 1 },
}));
