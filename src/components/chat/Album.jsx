import { mediaUrlsOf } from '@muster/domain/chat/conversation';
import { chunk } from '@muster/domain/lists';
import { describeMedia } from '@muster/domain/media/reference';
import { t } from '@muster/domain/words';
import { StyleSheet, View } from 'react-native';
import { makeStyles } from '../../theme';
import Text from '../common/Text';
import Thumbnail from '../media/Thumbnail';
import { useChatActions } from './chatContexts';

const WIDTH = 240;
const MOST_SHOWN = 4;

function heightAlone(url) {
  const { width, height } = describeMedia(url);
  return WIDTH * Math.min(Math.max(height / width, 0.4), 4 / 3);
}

/** A message's photos: one in its own shape, or the first four as tiles. */
export default function Album({ message, onLongPress }) {
  const styles = useStyles();
  const { showPhoto } = useChatActions();
  const urls = mediaUrlsOf(message);
  const { length: count } = urls;

  const renderTile = (url, index) => (
    <Thumbnail
      key={url}
      url={url}
      label={count > 1 ? t('Photo {number} of {count}', { number: index + 1, count }) : t('Photo')}
      onPress={() => showPhoto(url, count > 1 ? urls : null)}
      onLongPress={onLongPress}
      style={[styles.tile, { height: count > 1 ? WIDTH / 2 : heightAlone(url) }]}
    >
      {index === MOST_SHOWN - 1 && count > MOST_SHOWN && (
        <View style={[StyleSheet.absoluteFill, styles.more]}>
          <Text variant="title" color="onSolid">
            +{count - MOST_SHOWN}
          </Text>
        </View>
      )}
    </Thumbnail>
  );

  return (
    <View style={styles.album}>
      {chunk(urls.slice(0, MOST_SHOWN).map(renderTile), 2).map((pair, index) => (
        <View key={index} style={styles.pair}>
          {pair}
        </View>
      ))}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  album: { width: WIDTH, maxWidth: '100%', gap: 3, marginVertical: 2 },
  pair: { flexDirection: 'row', gap: 3 },
  tile: { flex: 1 },
  more: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.scrim },
}));
