import { View } from 'react-native';
import { makeStyles, radius, sizes, space } from '../../theme';
import Text from './Text';
import Touchable from './Touchable';

/** Tabs within a screen. Each option is `{ value, label }`. */
export default function Segmented({ options, value, onChange, style }) {
  const styles = useStyles();
  return (
    <View role="tablist" style={[styles.track, style]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.segment}
          >
            <View style={[styles.face, isSelected && styles.selected]}>
              <Text
                variant="small"
                weight="semibold"
                color={isSelected ? 'text' : 'muted'}
                centered
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles(({ colors, tones, shadows }) => ({
  track: {
    maxWidth: 480,
    flexDirection: 'row',
    borderRadius: radius.field,
    backgroundColor: tones.slate.tint,
  },
  segment: { flex: 1, minHeight: sizes.target, padding: 3, borderRadius: radius.field },
  face: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: space.xs,
    borderRadius: radius.field - 3,
  },
  selected: { backgroundColor: colors.card, ...shadows.low },
}));
