import { mdiMagnify } from '@mdi/js';
import { t } from '@muster/domain/words';
import { ScrollView, View } from 'react-native';
import { useSelector } from 'react-redux';
import { selectHasArchived } from '../../redux/chat/filters';
import { SEARCH_KEY } from '../../services/device/page';
import { makeStyles, radius, sizes, space } from '../../theme';
import Chips from '../common/Chips';
import Icon from '../common/Icon';
import Text from '../common/Text';
import Touchable from '../common/Touchable';

export const FILTERS = [
  { value: 'all', label: t('All') },
  { value: 'unread', label: t('Unread'), whenEmpty: t('You have read everything') },
  { value: 'mentions', label: t('Mentions'), whenEmpty: t('No unread message mentions you') },
  { value: 'teams', label: t('Teams'), whenEmpty: t('You are in no team yet') },
  { value: 'archived', label: t('Archived'), whenEmpty: t('Nothing is archived') },
];

/** Above the Messages list: its filters and, with `onSearch`, the way into search. */
export default function InboxFilters({ filter, onChange, onSearch }) {
  const styles = useStyles();
  const showsArchive = useSelector(selectHasArchived) || filter === 'archived';
  return (
    <View style={styles.frame}>
      {Boolean(onSearch) && (
        <Touchable label={t('Search')} onPress={onSearch} style={styles.search}>
          <Icon path={mdiMagnify} size={20} />
          <Text variant="small" color="muted" style={styles.prompt}>
            {t('Search')}
          </Text>
          <Text variant="tiny" color="muted">
            {SEARCH_KEY}
          </Text>
        </Touchable>
      )}
      <ScrollView horizontal showsHorizontalScrollIndicator={false}>
        <Chips
          label={t('Show')}
          options={FILTERS.filter(({ value }) => value !== 'archived' || showsArchive)}
          value={filter}
          onChange={onChange}
          style={styles.chips}
        />
      </ScrollView>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  frame: { paddingTop: space.xs },
  chips: { flexWrap: 'nowrap', paddingHorizontal: space.lg },
  prompt: { flex: 1 },
  search: {
    minHeight: sizes.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    marginHorizontal: space.lg,
    marginBottom: space.xs,
    paddingHorizontal: space.md,
    borderRadius: radius.field,
    backgroundColor: colors.page,
  },
}));
