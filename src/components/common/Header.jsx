import { mdiArrowLeft } from '@mdi/js';
import { t } from '@muster/domain/words';
import { use } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsWide } from '../../hooks/useIsWide';
import { PaneContext } from '../../hooks/panes';
import { useRouter } from '../../hooks/useRouter';
import { makeStyles, radius, space } from '../../theme';
import IconButton from './IconButton';
import Stack from './Stack';
import Text from './Text';
import Touchable from './Touchable';

export default function Header({ title, subtitle, leading, actions, tools, onTitlePress }) {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const router = useRouter();
  const isWide = useIsWide();
  const pane = use(PaneContext);
  const isHome = pane === 'tab' || pane === 'list';
  const [strong, soft] = isWide ? ['text', 'muted'] : ['onSolid', 'onSolid'];
  const surface = isWide ? [styles.wide, !isHome && styles.ruled] : styles.phone;
  const Words = onTitlePress ? Touchable : View;

  return (
    <View style={[surface, { paddingTop: top }]}>
      <Stack row gap="xs" style={styles.bar}>
        {pane === 'stacked' && (
          <IconButton icon={mdiArrowLeft} label={t('Back')} color={soft} onPress={router.back} />
        )}
        {Boolean(leading) && <View style={pane !== 'stacked' && styles.leading}>{leading}</View>}
        <Words onPress={onTitlePress} style={styles.words}>
          <Text
            role="heading"
            aria-level={1}
            variant={isHome ? 'title' : 'heading'}
            color={strong}
            numberOfLines={1}
          >
            {title}
          </Text>
          {Boolean(subtitle) && (
            <Text variant="tiny" color={soft} numberOfLines={1}>
              {subtitle}
            </Text>
          )}
        </Words>
        {actions.filter(Boolean).map((action) => (
          <IconButton key={action.label} color={soft} {...action} />
        ))}
        {Boolean(tools) && (
          <Stack row gap="sm">
            {tools}
          </Stack>
        )}
      </Stack>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  phone: { backgroundColor: colors.header },
  wide: { backgroundColor: colors.card, paddingRight: space.sm },
  ruled: { borderBottomWidth: 1, borderBottomColor: colors.line },
  bar: { minHeight: 64, paddingHorizontal: space.sm },
  leading: { paddingLeft: space.md },
  words: { flex: 1, borderRadius: radius.field, paddingHorizontal: space.sm },
}));
