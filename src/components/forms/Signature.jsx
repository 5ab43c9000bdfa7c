import { SIGNATURE } from '@muster/domain/forms/schemas';
import { View } from 'react-native';
import { makeStyles, radius, useTheme } from '../../theme';
import { Path, Svg } from '../common/svg';
import Text from '../common/Text';

const { width, height } = SIGNATURE;

/** A drawn `path`, or the `name` that was typed in its place. */
export default function Signature({ path, name, label, ...props }) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View role="img" aria-label={name ? `${label}: ${name}` : label} style={styles.box} {...props}>
      <View style={styles.ink}>
        {name ? (
          <Text variant="title" weight="regular" centered>
            {name}
          </Text>
        ) : (
          <Svg width="100%" height="100%" viewBox={`0 0 ${width} ${height}`}>
            <Path
              d={path}
              fill="none"
              stroke={colors.text}
              strokeWidth={2.5}
              strokeLinecap="round"
              strokeLinejoin="round"
            />
          </Svg>
        )}
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  box: {
    width: '100%',
    maxWidth: 400,
    aspectRatio: width / height,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.field,
    backgroundColor: colors.card,
    touchAction: 'none',
    userSelect: 'none',
  },
  ink: { position: 'absolute', inset: 0, justifyContent: 'center', pointerEvents: 'none' },
}));
