import { View } from 'react-native';
import { makeStyles, radius, sizes, space } from '../../theme';
import Text from './Text';
import Touchable from './Touchable';

/** One choice among a few, as a filter or in a form. Each option is `{ value, label }`. */
export default function Chips({ label, options, value, onChange, style }) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={[styles.group, style]}>
      {options.map((option) => {
        const isChosen = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={isChosen}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.chip, isChosen && styles.chosen]}>
              <Text
                variant="small"
                weight={isChosen ? 'bold' : 'medium'}
                color={isChosen ? 'brand' : 'slate'}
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

const useStyles = makeStyles(({ colors, tones }) => ({
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
  target: {
    minHeight: sizes.target,
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: 'transparent',
  },
  chip: {
    paddingHorizontal: 13,
    paddingVertical: 5,
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: tones.slate.tint,
  },
  chosen: { borderColor: tones.brand.ink, backgroundColor: tones.brand.tint },
}));
