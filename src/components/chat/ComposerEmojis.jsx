import { t } from '@muster/domain/words';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import Sheet from '../common/Sheet';
import EmojiPicker from './EmojiPicker';
import EmojiRow from './EmojiRow';

export default function ComposerEmojis({ onPick }) {
  const [showsAll, setShowsAll] = useState(false);

  function pickAndClose(emoji) {
    setShowsAll(false);
    onPick(emoji);
  }

  return (
    <>
      <EmojiRow
        repeatable
        count={23}
        onPick={onPick}
        onMore={() => setShowsAll(true)}
        style={styles.rows}
      />
      {showsAll && (
        <Sheet tall title={t('Emoji')} onClose={() => setShowsAll(false)}>
          <EmojiPicker onPick={pickAndClose} />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({ rows: { flexWrap: 'wrap' } });
