import { mdiFileDocumentOutline, mdiTrayArrowDown } from '@mdi/js';
import { formatBytes } from '@muster/domain/media/format';
import { describeMedia } from '@muster/domain/media/reference';
import { t } from '@muster/domain/words';
import { View } from 'react-native';
import { useMediaFile } from '../../hooks/media/useMediaFile';
import { makeStyles, radius, space } from '../../theme';
import IconButton from '../common/IconButton';
import IconTile from '../common/IconTile';
import Text from '../common/Text';
import Touchable from '../common/Touchable';

/** A file that opens on a press, beside a button that saves it or, with `action`, does that instead. */
export default function FileCard({ url, action, onLongPress }) {
  const styles = useStyles();
  const { name, size } = describeMedia(url);
  const { open, save, progress } = useMediaFile(url);

  return (
    <View style={styles.card}>
      <Touchable
        label={t('Open {name}', { name })}
        onPress={open}
        onLongPress={onLongPress}
        style={styles.file}
      >
        <IconTile icon={mdiFileDocumentOutline} tone="blue" />
        <View style={styles.words}>
          <Text variant="small" weight="semibold" numberOfLines={2}>
            {name}
          </Text>
          <Text variant="tiny" color="muted">
            {progress === null
              ? formatBytes(size)
              : t('Loading {progress, number, percent}', { progress })}
          </Text>
        </View>
      </Touchable>
      <IconButton
        icon={mdiTrayArrowDown}
        size={20}
        label={t('Save {name}', { name })}
        onPress={save}
        {...action}
      />
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  card: {
    width: 272,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
    overflow: 'hidden',
  },
  file: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    padding: space.sm,
    paddingRight: 0,
  },
  words: { flex: 1 },
}));
