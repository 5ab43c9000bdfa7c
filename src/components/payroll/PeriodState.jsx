import { mdiCheckCircleOutline, mdiLockOutline } from '@mdi/js';
import { nameOf } from '@muster/domain/directory/names';
import { t } from '@muster/domain/words';
import { StyleSheet, View } from 'react-native';
import { useMember } from '../../hooks/directory/usePeople';
import { useAction } from '../../hooks/useAction';
import { useDates } from '../../hooks/useDates';
import { askToMend } from '../../services/payroll/payroll';
import Banner from '../common/Banner';
import Stack from '../common/Stack';
import { FILTERS } from './lineLook';

/**
 * Where a period stands, with its next step. A signature lapses with the next punch, so only
 * lines of a period that has reached its last day are `signable` all at once.
 */
export default function PeriodState({ timesheet, signable, onSign, onShowLate }) {
  const { startDate, closure, lines, late } = timesheet;
  const { formatMoment } = useDates();
  const closer = useMember(closure?.closedBy);
  const ready = signable.filter(
    ({ maySign, signedBy, flagged }) => maySign && !signedBy && !flagged,
  );
  const doubtful = closure ? [] : lines.filter(FILTERS.flagged.holds);
  const [sign, isSigning] = useAction(() => onSign(ready));
  const [ask, isAsking] = useAction(() => askToMend(startDate), {
    success: t('They have been asked'),
  });

  const banners = [
    closure && {
      tone: 'slate',
      icon: mdiLockOutline,
      message: t('Closed by {name}, {time}', {
        name: nameOf(closer),
        time: formatMoment(closure.closedAt),
      }),
    },
    late.length > 0 && {
      tone: 'amber',
      message: t('{count, plural, one {# day has} other {# days have}} changed since.', {
        count: late.length,
      }),
      action: { label: t('Show them'), onPress: onShowLate },
    },
    doubtful.length > 0 && {
      tone: 'amber',
      message: t('{count, plural, one {# person has} other {# people have}} days to check.', {
        count: doubtful.length,
      }),
      action: { label: t('Ask them to mend'), isBusy: isAsking, onPress: ask },
    },
    ready.length > 0 && {
      tone: 'brand',
      icon: mdiCheckCircleOutline,
      message: t('{count, plural, one {# person has} other {# people have}} nothing to check.', {
        count: ready.length,
      }),
      action: { label: t('Sign them off'), isBusy: isSigning, onPress: sign },
    },
  ].filter(Boolean);

  return (
    banners.length > 0 && (
      <Stack row wrap gap="sm">
        {banners.map((banner) => (
          <View key={banner.tone} style={styles.banner}>
            <Banner {...banner} />
          </View>
        ))}
      </Stack>
    )
  );
}

const styles = StyleSheet.create({ banner: { flexGrow: 1, flexShrink: 1, flexBasis: 400 } });
