import { mdiHomeOutline } from '@mdi/js';
import { t } from '@muster/domain/words';
import { Fragment, use } from 'react';
import { ScrollView } from 'react-native';
import CountBadge from '../../components/common/CountBadge';
import IconTile from '../../components/common/IconTile';
import Screen from '../../components/common/Screen';
import Text from '../../components/common/Text';
import Touchable from '../../components/common/Touchable';
import { tileLabel } from '../../components/work/AppGrid';
import { OpenRouteContext } from '../../hooks/panes';
import { useRouter } from '../../hooks/useRouter';
import { useCountedTiles, useNeeds } from '../../hooks/work/useNeeds';
import { bringIntoView, hasMouse } from '../../services/device/page';
import { makeStyles, radius, sizes, space } from '../../theme';

const GROUPS = { daily: '', time: t('section|Time'), selling: t('Selling'), urgent: t('Urgent') };

const isOpenAt = (open, { route: [name, params = {}], innerRoutes = [] }) =>
  innerRoutes.includes(open?.name) ||
  (open?.name === name && Object.keys(params).every((key) => open.params[key] === params[key]));

/** The mini apps of a computer, beside the open one. */
export default function WorkColumnScreen() {
  const styles = useStyles();
  const router = useRouter();
  const openRoute = use(OpenRouteContext);
  const { needs, count: total } = useNeeds();
  const tiles = useCountedTiles(needs);

  const renderEntry = ({ name, icon, tone, count }, isOpen, onPress) => (
    <Touchable
      key={name}
      ref={isOpen ? bringIntoView : undefined}
      label={tileLabel({ name, count })}
      aria-current={isOpen}
      onPress={onPress}
      style={[styles.entry, hasMouse() && styles.fitted, isOpen && styles.open]}
    >
      <IconTile icon={icon} tone={tone} size={26} />
      <Text variant="label" weight={isOpen ? 'bold' : 'regular'} style={styles.name}>
        {name}
      </Text>
      <CountBadge count={count} />
    </Touchable>
  );

  function renderGroup([group, title]) {
    const own = tiles.filter((tile) => (tile.group ?? 'daily') === group);
    return (
      <Fragment key={group}>
        {title !== '' && own.length > 0 && (
          <Text variant="caption" weight="semibold" color="muted" style={styles.heading}>
            {title}
          </Text>
        )}
        {own.map((tile) =>
          renderEntry(tile, isOpenAt(openRoute, tile), () => router.open(...tile.target)),
        )}
      </Fragment>
    );
  }

  const today = { name: t('Today'), icon: mdiHomeOutline, count: total };
  return (
    <Screen title={t('Work')} background="card">
      <ScrollView contentContainerStyle={styles.entries}>
        {renderEntry(today, openRoute === null, () => router.openTab('Work'))}
        {Object.entries(GROUPS).map(renderGroup)}
      </ScrollView>
    </Screen>
  );
}

const useStyles = makeStyles(({ tones }) => ({
  entries: { flexGrow: 1, paddingHorizontal: space.sm, paddingBottom: space.sm },
  entry: {
    minHeight: sizes.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 10,
    borderRadius: radius.field,
  },
  // A mouse needs less than a finger, so the rows give way before the column scrolls.
  fitted: { flexGrow: 1, minHeight: 32, maxHeight: sizes.target },
  open: { backgroundColor: tones.brand.tint },
  name: { flex: 1 },
  heading: { paddingHorizontal: 10, paddingTop: space.sm, paddingBottom: space.xs },
}));
