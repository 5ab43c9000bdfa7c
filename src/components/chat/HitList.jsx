import { mdiCloudOffOutline, mdiMagnify } from '@mdi/js';
import { t } from '@muster/domain/words';
import Banner from '../common/Banner';
import BlankSlate from '../common/BlankSlate';
import Button from '../common/Button';
import List from '../common/List';
import SkeletonRows from '../common/SkeletonRows';

/** A `useMessageSearch` result as a list, with its states. `emptiness` has the words for no hits at all. */
export default function HitList({ search, emptiness, rows = search.hits, ...list }) {
  const more = search.hasMore && {
    label: t('Search older messages'),
    isBusy: search.isLoadingMore,
    onPress: search.loadMore,
  };

  function describeEmpty() {
    if (search.failure) {
      const action = { label: t('Try again'), onPress: search.retry };
      return { icon: mdiCloudOffOutline, tone: 'slate', message: search.failure, action };
    }
    return more ? { title: t('Nothing recent matches'), action: more } : emptiness;
  }

  return (
    <>
      {Boolean(search.failure) && rows.length > 0 && (
        <Banner
          fullWidth
          tone="slate"
          icon={mdiCloudOffOutline}
          message={t('Only messages on this device.')}
        />
      )}
      <List
        rows={rows}
        empty={
          search.isSearching ? (
            <SkeletonRows />
          ) : (
            <BlankSlate icon={mdiMagnify} {...describeEmpty()} />
          )
        }
        ListFooterComponent={more ? <Button variant="text" {...more} /> : null}
        keyboardDismissMode="on-drag"
        {...list}
      />
    </>
  );
}
