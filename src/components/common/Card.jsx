import { Children, Fragment } from 'react';
import { View } from 'react-native';
import { Divider } from 'react-native-paper';
import { makeStyles, radius, space } from '../../theme';

/** Rows with a line between each two or, when `padded`, any content. */
export default function Card({ padded = false, style, children }) {
  const styles = useStyles();
  if (padded) return <View style={[styles.card, styles.padded, style]}>{children}</View>;

  return (
    <View style={[styles.card, styles.rows, style]}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider bold />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  card: {
    backgroundColor: colors.card,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.line,
  },
  padded: { padding: space.lg, gap: space.lg },
  rows: { overflow: 'hidden' },
}));
