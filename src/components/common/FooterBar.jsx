import { makeStyles, space } from '../../theme';
import Stack from './Stack';

/** What stays in view below a screen's scrolling content. */
export default function FooterBar(props) {
  const styles = useStyles();
  return <Stack gap="sm" style={styles.bar} {...props} />;
}

const useStyles = makeStyles(({ colors }) => ({
  bar: {
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderTopWidth: 1,
    borderTopColor: colors.line,
    backgroundColor: colors.card,
  },
}));
