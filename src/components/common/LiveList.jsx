import List from './List';
import NotLoaded from './NotLoaded';

/** A `useLive` result as a list, with its loading, offline, denied and empty states and its paging. */
export default function LiveList({ live, empty, ...props }) {
  return (
    <List
      rows={live.rows}
      empty={live.isLoaded ? empty : <NotLoaded live={live} />}
      onEndReached={live.loadMore}
      {...props}
    />
  );
}
