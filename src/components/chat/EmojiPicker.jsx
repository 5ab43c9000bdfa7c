import { mdiCloudOffOutline, mdiMagnify } from '@mdi/js';
import { groupBy } from '@muster/domain/groupBy';
import { chunk } from '@muster/domain/lists';
import { createSearch } from '@muster/domain/search/textTerms';
import { t } from '@muster/domain/words';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useRecentEmojis } from '../../hooks/chat/useRecentEmojis';
import { useDraft } from '../../hooks/useDraft';
import { useFetched } from '../../hooks/useFetched';
import { fetchEmojis } from '../../services/chat/emoji';
import { sizes, space } from '../../theme';
import Banner from '../common/Banner';
import BlankSlate from '../common/BlankSlate';
import List from '../common/List';
import SearchField from '../common/SearchField';
import SkeletonRows from '../common/SkeletonRows';
import Stack from '../common/Stack';
import Text from '../common/Text';
import EmojiButton from './EmojiButton';

const PER_ROW = 7;
const HANDS = ['✋', '✋🏻', '✋🏼', '✋🏽', '✋🏾', '✋🏿'];

// By Unicode's numbers.
const GROUPS = {
  0: t('Smileys'),
  1: t('People'),
  3: t('Animals and nature'),
  4: t('Food and drink'),
  5: t('Travel and places'),
  6: t('Activities'),
  7: t('Objects'),
  8: t('Symbols'),
  9: t('Flags'),
};

const rowsOf = (title, emojis) => [
  ...(title ? [{ id: title, title }] : []),
  ...chunk(emojis, PER_ROW).map((cells, index) => ({ id: `${title}/${index}`, cells })),
];

/** For a tall Sheet: every emoji, under the recent ones. */
export default function EmojiPicker({ onPick }) {
  const { value: all, failure, retry } = useFetched(fetchEmojis);
  const [recent, noteUse] = useRecentEmojis();
  const [shade = 0, setShade] = useDraft('chat-skin-tone');
  const [text, setText] = useState('');
  const search = useMemo(() => createSearch(all ?? [], ({ words }) => words), [all]);

  const rows = useMemo(() => {
    if (text.trim() !== '') return rowsOf('', search(text));
    const used = recent.slice(0, 2 * PER_ROW).map((emoji) => ({ shades: [emoji] }));
    const groups = [...groupBy(all ?? [], ({ group }) => GROUPS[group])];
    return [[t('Recent'), used], ...groups].flatMap((section) => rowsOf(...section));
  }, [all, recent, search, text]);

  function renderCell({ label, shades }) {
    const emoji = shades[shade] ?? shades[0];
    function pick() {
      noteUse(emoji);
      onPick(emoji);
    }
    return (
      <View key={emoji} style={styles.cell}>
        <EmojiButton emoji={emoji} label={label} onPress={pick} />
      </View>
    );
  }

  const renderRow = ({ title, cells }) =>
    title ? (
      <Text variant="caption" weight="semibold" color="muted" style={styles.title}>
        {title}
      </Text>
    ) : (
      <View style={styles.row}>{cells.map(renderCell)}</View>
    );

  return (
    <>
      <Stack row gap="xs" style={styles.bar}>
        <Stack grow>
          <SearchField
            label={t('Search emoji')}
            placeholder={t('Search')}
            value={text}
            onChangeText={setText}
          />
        </Stack>
        <EmojiButton
          repeatable
          emoji={HANDS[shade]}
          label={t('Change the skin tone')}
          onPress={() => setShade((shade + 1) % HANDS.length)}
        />
      </Stack>
      <Banner
        fullWidth
        tone="slate"
        icon={mdiCloudOffOutline}
        message={failure}
        action={{ label: t('Try again'), onPress: retry }}
      />
      <List
        key={text}
        rows={rows}
        rowHeight={sizes.target}
        renderRow={renderRow}
        empty={
          all || failure ? (
            <BlankSlate
              icon={mdiMagnify}
              title={t('Nothing found')}
              message={t('Try another word.')}
            />
          ) : (
            <SkeletonRows />
          )
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  bar: { paddingLeft: space.lg, paddingRight: space.sm, paddingBottom: space.sm },
  title: { paddingHorizontal: space.lg, paddingTop: space.md, paddingBottom: space.xs },
  row: { flexDirection: 'row', paddingHorizontal: 6 },
  cell: { width: `${100 / PER_ROW}%`, alignItems: 'center' },
});
