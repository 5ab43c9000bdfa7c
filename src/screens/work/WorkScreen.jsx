import { mdiMagnify } from '@mdi/js';
import { t } from '@muster/domain/words';
import Card from '../../components/common/Card';
import Columns from '../../components/common/Columns';
import CountBadge from '../../components/common/CountBadge';
import Page from '../../components/common/Page';
import RouteRow from '../../components/common/RouteRow';
import Screen from '../../components/common/Screen';
import SearchButton from '../../components/common/SearchButton';
import Section from '../../components/common/Section';
import AppGrid from '../../components/work/AppGrid';
import FollowingUp from '../../components/work/FollowingUp';
import NeedsYou from '../../components/work/NeedsYou';
import TodayList from '../../components/work/TodayList';
import { useDeclared } from '../../hooks/useDeclared';
import { useIsWide } from '../../hooks/useIsWide';
import { useRouter } from '../../hooks/useRouter';
import { useCountedTiles, useNeeds } from '../../hooks/work/useNeeds';

function PhoneApps({ needs }) {
  const tiles = useCountedTiles(needs);
  const { name, icon, tone, count } = tiles.find(({ id }) => id === 'notices');
  const isInGrid = ({ isColumnOnly, reachedBy }) =>
    reachedBy ? !tiles.some(({ id }) => id === reachedBy) : !isColumnOnly;
  return (
    <>
      <Section title={t('Apps')}>
        <AppGrid tiles={tiles.filter(isInGrid)} />
      </Section>
      <Card>
        <RouteRow
          route="Notices"
          icon={icon}
          tone={tone}
          title={name}
          trailing={count > 0 ? <CountBadge count={count} /> : undefined}
        />
      </Card>
    </>
  );
}

function BesideNeeds() {
  const [lists, cards] = [useDeclared('todayList'), useDeclared('TodaySideCard')];
  return (
    <>
      {lists.map((list) => (
        <TodayList key={list.collection} {...list} />
      ))}
      {cards.map((SideCard, index) => (
        <SideCard key={index} />
      ))}
    </>
  );
}

/** On a computer the apps have a column of their own, and this is Today. */
export default function WorkScreen() {
  const router = useRouter();
  const isWide = useIsWide();
  const { needs, isCurrent } = useNeeds();
  const cards = useDeclared('TodayCard');
  const search = () => router.open('Search');

  return (
    <Screen
      title={isWide ? t('Today') : t('Work')}
      actions={[!isWide && { icon: mdiMagnify, label: t('Search'), onPress: search }]}
      tools={isWide && <SearchButton label={t('Search everything')} onPress={search} />}
    >
      <Page>
        <Columns second={isWide ? <BesideNeeds /> : <PhoneApps needs={needs} />}>
          <NeedsYou needs={needs} isCurrent={isCurrent} />
          {cards.map((TodayCard, index) => (
            <TodayCard key={index} />
          ))}
          {isWide && <FollowingUp />}
        </Columns>
      </Page>
    </Screen>
  );
}
