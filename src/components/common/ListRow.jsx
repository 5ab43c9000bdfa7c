import { mdiChevronRight } from '@mdi/js';
import { View } from 'react-native';
import { makeStyles, space } from '../../theme';
import Icon from './Icon';
import IconTile from './IconTile';
import Stack from './Stack';
import Text from './Text';
import Touchable from './Touchable';

/**
 * A tinted `icon` or any `leading`, a title, a muted line, and `trailing`, by default a chevron.
 * `buttons` sit beside the row rather than in it, since a button cannot hold another.
 */
export default function ListRow({
  icon,
  tone,
  leading,
  title,
  subtitle,
  subtitleLines = 1,
  trailing,
  buttons,
  isSelected = false,
  onPress,
  ...props
}) {
  const styles = useStyles();
  const Frame = onPress ? Touchable : View;
  const hasChevron = Boolean(onPress) && trailing === undefined && !buttons;

  return (
    <View style={[styles.row, isSelected && styles.selected]}>
      <Frame onPress={onPress} style={styles.content} {...props}>
        {icon ? <IconTile icon={icon} tone={tone} /> : leading}
        <View style={styles.words}>
          <Text variant="label" numberOfLines={2}>
            {title}
          </Text>
          {Boolean(subtitle) && (
            <Text variant="caption" color="muted" numberOfLines={subtitleLines}>
              {subtitle}
            </Text>
          )}
        </View>
        {hasChevron ? <Icon path={mdiChevronRight} size={20} /> : trailing}
      </Frame>
      {Boolean(buttons) && (
        <Stack row gap="sm" style={styles.buttons}>
          {buttons}
        </Stack>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ tones }) => ({
  row: { flexDirection: 'row' },
  selected: { backgroundColor: tones.brand.tint },
  content: {
    flex: 1,
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: 10,
  },
  words: { flex: 1 },
  buttons: { paddingRight: space.md },
}));
