import { mdiImageOffOutline } from '@mdi/js';
import { describeMedia } from '@muster/domain/media/reference';
import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';
import { useMediaUri } from '../../hooks/media/useMediaUri';
import { makeStyles, radius } from '../../theme';
import Icon from '../common/Icon';
import Touchable from '../common/Touchable';

const LARGEST_PLAYED_UNASKED = 5 * 1024 * 1024;

const playsInPlace = ({ isMoving, size }) => isMoving && size <= LARGEST_PLAYED_UNASKED;

/** A photo's small copy, as a button of the size that `style` gives it. */
export default function Thumbnail({ url, label, style, children, ...props }) {
  const styles = useStyles();
  const { uri, error } = useMediaUri(url, { isThumbnail: !playsInPlace(describeMedia(url)) });

  return (
    <Touchable label={label} style={[styles.frame, style]} {...props}>
      {Boolean(uri) && (
        <Image
          source={{ uri }}
          accessibilityLabel=""
          cachePolicy="memory"
          style={StyleSheet.absoluteFill}
        />
      )}
      {Boolean(error) && <Icon path={mdiImageOffOutline} />}
      {children}
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.field,
    backgroundColor: colors.pressed,
    overflow: 'hidden',
  },
}));
