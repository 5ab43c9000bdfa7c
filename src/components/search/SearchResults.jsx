import { mdiMagnify } from '@mdi/js';
import { t } from '@muster/domain/words';
import { StyleSheet, View } from 'react-native';
import { useMe } from '../../hooks/directory/usePeople';
import { useNow } from '../../hooks/useNow';
import { CHATS_AT_ONCE } from '../../services/chat/search';
import { space } from '../../theme';
import Button from '../common/Button';
import BlankSlate from '../common/BlankSlate';
import List from '../common/List';
import Section from '../common/Section';
import SkeletonRows from '../common/SkeletonRows';
import Stack from '../common/Stack';
import Text from '../common/Text';
import { useSearchKinds } from './kinds';

export const HITS_PER_KIND = 3;

const rowsOf = (kind, hits) => hits.map((hit) => ({ id: `${kind}/${hit.id}`, kind, hit }));

const REST = { id: 'rest' };

/** The offer to search the rest of the chats follows the messages, or else ends the list. */
function withRest(rows) {
  const place = rows.findLastIndex(({ kind }) => kind === 'messages') + 1 || rows.length;
  return [...rows.slice(0, place), REST, ...rows.slice(place)];
}

/** The first few hits of each of `kinds` under a heading, or all the hits of the `only` kind. */
export default function SearchResults({ text, results, kinds, only, onNarrow, onOpen }) {
  const me = useMe();
  const searchKinds = useSearchKinds();
  const now = useNow();
  const shown = only ? [results[only]] : Object.values(results);
  const rows = only
    ? rowsOf(only, results[only].hits)
    : kinds.flatMap((kind) => [
        { id: kind, kind },
        ...rowsOf(kind, results[kind].hits.slice(0, HITS_PER_KIND)),
      ]);
  const further = results[only]?.hasMore && {
    label: t('Search further'),
    isBusy: results[only].isLoadingMore,
    onPress: results[only].loadMore,
  };

  const { hasRest, loadRest, isLoadingMore } = results.messages;
  const rest = hasRest &&
    [null, 'chats', 'messages'].includes(only) && {
      message: t('Searched your {count} latest chats.', { count: CHATS_AT_ONCE }),
      action: { label: t('Search all chats'), isBusy: isLoadingMore, onPress: loadRest },
    };

  function renderRow({ id, kind, hit }) {
    if (id === REST.id) {
      return (
        <Stack gap="xs" style={styles.rest}>
          <Text variant="caption" color="muted" centered>
            {rest.message}
          </Text>
          <Button variant="text" {...rest.action} />
        </Stack>
      );
    }
    const { label, render } = searchKinds[kind];
    const { hits, hasMore, dropHit } = results[kind];
    if (hit) return render(hit, { text, me, now, dropHit, open: () => onOpen(kind, hit) });

    const more = (hits.length > HITS_PER_KIND || Boolean(hasMore)) && (
      <Button
        variant="text"
        label={t('More {things}', { things: label.toLowerCase() })}
        onPress={() => onNarrow(kind)}
      />
    );
    return (
      <View style={styles.heading}>
        <Section title={label} trailing={more} />
      </View>
    );
  }

  return (
    <List
      rows={rest && rows.length > 0 ? withRest(rows) : rows}
      renderRow={renderRow}
      empty={
        shown.some(({ isSearching }) => isSearching) ? (
          <SkeletonRows />
        ) : (
          <BlankSlate
            icon={mdiMagnify}
            title={t('Nothing found')}
            message={t('Try other words, or fewer.')}
            action={further}
            {...rest}
          />
        )
      }
      ListFooterComponent={further ? <Button variant="text" {...further} /> : null}
      keyboardDismissMode="on-drag"
    />
  );
}

const styles = StyleSheet.create({
  rest: { paddingTop: space.md, paddingHorizontal: space.lg },
  heading: { minHeight: 44, justifyContent: 'center', paddingHorizontal: space.md },
});
