import { View } from 'react-native';
import { makeStyles, radius, space } from '../../theme';
import Text from './Text';
import Touchable from './Touchable';

/** Figures that open what is behind them. Each is `{ key, label, value, tone }`. */
export default function FigureGrid({
  figures,
  columns = 4,
  variant = 'title',
  chosenKey,
  onPress,
}) {
  const styles = useStyles();
  return (
    <View style={styles.grid}>
      {figures.map(({ key, label, value, tone }) => (
        <Touchable
          key={key}
          label={`${label}: ${value}`}
          aria-current={key === chosenKey}
          onPress={() => onPress(key)}
          style={[
            styles.figure,
            { width: `${100 / columns}%` },
            key === chosenKey && styles.chosen,
          ]}
        >
          <Text variant={variant} color={tone} centered>
            {value}
          </Text>
          <Text variant="tiny" color="muted" centered>
            {label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = makeStyles(({ tones }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', padding: space.xs },
  figure: { justifyContent: 'flex-end', paddingVertical: space.sm, borderRadius: radius.field },
  chosen: { backgroundColor: tones.brand.tint },
}));
