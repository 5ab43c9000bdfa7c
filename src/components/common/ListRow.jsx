import { mdiChevronRight } from '@mdi/js';
import { use } from 'react';
import { View } from 'react-native';
import { makeStyles, space } from '../../theme';
import Icon from './Icon';
import IconTile from './IconTile';
import { LayoutContext } from './layout';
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
  titleLines = 2,
  subtitle,
  subtitleLines = 1,
  trailing,
  buttons,
  isSelected = false,
  onPress,
  ...props
}) {
  const styles = useStyles();
  const isInBubble = use(LayoutContext) === 'bubble';
  const Frame = onPress ? Touchable : View;
  const hasChevron = Boolean(onPress) && trailing === undefined && !buttons;

  return (
    <View style={[!isInBubble && styles.row, isSelected && styles.selected]}>
      <Frame onPress={onPress} style={[styles.content, !isInBubble && styles.fill]} {...props}>
        {icon ? <IconTile icon={icon} tone={tone} /> : leading}
        <View style={styles.fill}>
          <Text variant="label" numberOfLines={titleLines}>
            {title}
          </Text>
          {Boolean(subtitle) && (
            <Text variant="caption" color="muted" numberOfLines={subtitleLines}>
              {subtitle}
            </Text>
          )}
          {isInBubble && Boolean(trailing) && <View style={styles.below}>{trailing}</View>}
        </View>
        {!isInBubble && (hasChevron ? <Icon path={mdiChevronRight} size={20} /> : trailing)}
      </Frame>
      {Boolean(buttons) && (
        <Stack row gap="sm" style={[styles.buttons, isInBubble && styles.buttonsBelow]}>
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
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: 10,
  },
  fill: { flex: 1 },
  below: { alignSelf: 'flex-start', marginTop: space.xs },
  buttonsBelow: { justifyContent: 'flex-end', paddingBottom: space.md },
  buttons: { paddingRight: space.md },
}));
