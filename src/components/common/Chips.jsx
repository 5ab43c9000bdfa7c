import { toggled } from '@muster/domain/lists';
import { View } from 'react-native';
import { Chip } from 'react-native-paper';
import { makeStyles, radius, sizes, space, typography, weights } from '../../theme';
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
            label={option.label}
            aria-checked={isChosen}
            onPress={() => choose(option.value)}
            style={styles.target}
          >
            <Chip
              compact
              aria-hidden
              mode="outlined"
              accessibilityRole="none"
              style={[styles.chip, isChosen && styles.chosen]}
              textStyle={[styles.label, isChosen && styles.chosenLabel]}
            >
              {option.label}
            </Chip>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles(({ colors, tones }) => ({
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
  target: {
    maxWidth: '100%',
    minHeight: sizes.target,
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: 'transparent',
  },
  // The press goes to the larger target, which can also tell a screen reader what is chosen.
  chip: {
    pointerEvents: 'none',
    borderRadius: radius.round,
    borderColor: colors.line,
    backgroundColor: tones.slate.tint,
  },
  chosen: { borderColor: tones.brand.ink, backgroundColor: tones.brand.tint },
  label: { ...typography.small, ...weights.medium, color: tones.slate.ink },
  chosenLabel: { ...weights.bold, color: tones.brand.ink },
}));
