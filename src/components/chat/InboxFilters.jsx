import { t } from '@muster/domain/words';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { selectHasArchived } from '../../redux/chat/filters';
import { space } from '../../theme';
import Chips from '../common/Chips';
import SearchButton from '../common/SearchButton';

export const FILTERS = [
  { value: 'all', label: t('All') },
  { value: 'unread', label: t('Unread'), whenEmpty: t('You have read everything') },
  { value: 'mentions', label: t('Mentions'), whenEmpty: t('No unread message mentions you') },
  { value: 'teams', label: t('Teams'), whenEmpty: t('You are in no team yet') },
  { value: 'archived', label: t('Archived'), whenEmpty: t('Nothing is archived') },
];

/** Above the Messages list: its filters and, with `onSearch`, the way into search. */
export default function InboxFilters({ filter, onChange, onSearch }) {
  const showsArchive = useSelector(selectHasArchived) || filter === 'archived';
  return (
    <View style={styles.frame}>
      {Boolean(onSearch) && (
        <View style={styles.search}>
          <SearchButton label={t('Search')} onPress={onSearch} />
        </View>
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

const styles = StyleSheet.create({
  frame: { paddingTop: space.xs },
  chips: { flexWrap: 'nowrap', paddingHorizontal: space.lg },
  search: { marginHorizontal: space.lg, marginBottom: space.xs },
});
