import { t } from '@muster/domain/words';
import { StyleSheet, View } from 'react-native';
import { useOpenSwaps } from '../../hooks/rota/useSwaps';
import { useIsRoomy } from '../../hooks/useIsWide';
import { useRouter } from '../../hooks/useRouter';
import { radius, sizes } from '../../theme';
import WorkplaceChoice from '../attendance/WorkplaceChoice';
import DatesStepper from '../common/DatesStepper';
import SearchField from '../common/SearchField';
import Stack from '../common/Stack';
import StatusPill from '../common/StatusPill';
import Touchable from '../common/Touchable';

const FITS_A_PHONE = 12;

/** What chooses the `view` of a rota: `{ date, workplaceId, sought, onlyWarned }`. `onChange` gets a part of it. */
export default function RotaTools({ view, places, place, week, warningCount, onChange }) {
  const router = useRouter();
  const isRoomy = useIsRoomy();
  const swaps = useOpenSwaps(place.id).rows.filter(
    ({ status, workplaceId }) => status === 'accepted' && workplaceId === place.id,
  );
  const openSwaps = () =>
    swaps.length === 1
      ? router.open('Swap', { swapId: swaps[0].id })
      : router.open('Swaps', { workplaceId: place.id });
  const pills = [
    swaps.length > 0 && {
      label: t('{count, plural, one {# swap} other {# swaps}} to approve', { count: swaps.length }),
      tone: 'amber',
      onPress: openSwaps,
    },
    (warningCount > 0 || view.onlyWarned) && {
      label: view.onlyWarned
        ? t('Show everyone')
        : t('{count, plural, one {# warning} other {# warnings}}', { count: warningCount }),
      tone: 'red',
      onPress: () => onChange({ onlyWarned: !view.onlyWarned }),
    },
  ].filter((pill) => pill && place.mayEdit);

  return (
    <Stack row wrap gap="sm">
      <DatesStepper
        startDate={week[0]}
        endDate={week.at(-1)}
        onChange={(date) => onChange({ date })}
      />
      <View style={styles.places}>
        <WorkplaceChoice
          workplaces={places}
          value={place.id}
          onChange={(workplaceId) => onChange({ workplaceId })}
        />
      </View>
      {pills.map(({ onPress, ...pill }) => (
        <Touchable key={pill.tone} onPress={onPress} style={styles.pill}>
          <StatusPill {...pill} />
        </Touchable>
      ))}
      {(isRoomy || place.members.length > FITS_A_PHONE) && (
        <View style={isRoomy ? styles.search : styles.whole}>
          <SearchField
            placeholder={t('Name or title')}
            value={view.sought}
            onChangeText={(sought) => onChange({ sought })}
          />
        </View>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  whole: { width: '100%' },
  places: { marginRight: 'auto', maxWidth: '100%' },
  search: { width: 200 },
  pill: { minHeight: sizes.target, justifyContent: 'center', borderRadius: radius.round },
});
