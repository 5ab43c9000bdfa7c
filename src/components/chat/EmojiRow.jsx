import { mdiEmoticonPlusOutline } from '@mdi/js';
import { t } from '@muster/domain/words';
import { StyleSheet, View } from 'react-native';
import { useRecentEmojis } from '../../hooks/chat/useRecentEmojis';
import { space } from '../../theme';
import IconButton from '../common/IconButton';
import EmojiButton from './EmojiButton';

/** The `count` emoji that were used last, with the `chosen` one among them, and the way to all the others. */
export default function EmojiRow({ count, chosen, repeatable, onPick, onMore, style }) {
  const [recent, noteUse] = useRecentEmojis();
  const first = recent.slice(0, count);
  const emojis = !chosen || first.includes(chosen) ? first : [chosen, ...first.slice(0, -1)];

  return (
    <View style={[styles.row, style]}>
      {emojis.map((emoji) => (
        <EmojiButton
          key={emoji}
          emoji={emoji}
          repeatable={repeatable}
          isChosen={emoji === chosen}
          label={emoji === chosen ? t('Take back {emoji}', { emoji }) : emoji}
          onPress={() => {
            noteUse(emoji);
            onPick(emoji);
          }}
        />
      ))}
      <IconButton icon={mdiEmoticonPlusOutline} label={t('More emoji')} onPress={onMore} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', paddingHorizontal: space.sm, paddingVertical: space.xs },
});
