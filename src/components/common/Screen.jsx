import { use } from 'react';
import { View } from 'react-native';
import { FAB } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsWide } from '../../hooks/useIsWide';
import { PaneContext } from '../../hooks/panes';
import { makeStyles, radius, space, useTheme } from '../../theme';
import ConnectionBar from './ConnectionBar';
import Header from './Header';
import Icon from './Icon';
import { FloatingButtonContext } from './floatingButton';
import { withPressHandlers } from './pressHandlers';

/**
 * The frame of every screen. `actions` and `mainAction` are `{ icon, label, onPress }`. The main one
 * floats on a phone, and joins the header on a computer. `tools` follow them there. `aside` is a SidePanel.
 */
export default function Screen({
  actions = [],
  mainAction,
  background = 'page',
  aside,
  children,
  ...header
}) {
  const styles = useStyles();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isWide = useIsWide();
  const pane = use(PaneContext);
  const isFloating = Boolean(mainAction) && !isWide;
  const inHeader = mainAction && isWide && { ...mainAction, variant: 'tinted', color: 'brand' };
  const paddingBottom = pane === 'tab' ? 0 : insets.bottom;

  return (
    <View style={styles.panes}>
      <View style={[styles.fill, { backgroundColor: colors[background], paddingBottom }]}>
        <Header actions={[...actions, inHeader]} {...header} />
        {(!isWide || pane === 'list') && <ConnectionBar />}
        <View style={styles.fill}>
          <FloatingButtonContext value={isFloating}>{children}</FloatingButtonContext>
          {isFloating && (
            <FAB
              mode="flat"
              animated={false}
              accessibilityLabel={mainAction.label}
              icon={() => <Icon path={mainAction.icon} size={28} color="onBrand" />}
              onPress={withPressHandlers(mainAction).onPress}
              style={styles.floating}
            />
          )}
        </View>
      </View>
      {aside}
    </View>
  );
}

const useStyles = makeStyles(({ colors, shadows }) => ({
  panes: { flex: 1, flexDirection: 'row' },
  fill: { flex: 1 },
  floating: {
    position: 'absolute',
    right: space.lg,
    bottom: space.lg,
    borderRadius: radius.card,
    backgroundColor: colors.primary,
    ...shadows.high,
  },
}));
