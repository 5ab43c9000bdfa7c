import { toggled } from '@muster/domain/lists';
import { View } from 'react-native';
import { makeStyles, radius, sizes, space } from '../../theme';
import Text from './Text';
import Touchable from './Touchable';

/** One choice among a few or, if `value` is a list, several. Each option is `{ value, label }`. */
export default function Chips({ label, options, value, onChange, style }) {
  const styles = useStyles();
  const isMany = Array.isArray(value);
  const choose = (chosen) => onChange(isMany ? toggled(value, chosen) : chosen);

  return (
    <View role={isMany ? 'group' : 'radiogroup'} aria-label={label} style={[styles.group, style]}>
      {options.map((option) => {
        const isChosen = [value].flat().includes(option.value);
        return (
          <Touchable
            key={option.label}
            role={isMany ? 'checkbox' : 'radio'}
            aria-checked={isChosen}
            onPress={() => choose(option.value)}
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
