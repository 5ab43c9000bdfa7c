import { mdiCloudOffOutline, mdiMagnify } from '@mdi/js';
import { t } from '@muster/domain/words';
import { useState } from 'react';
import { useMessageSearch } from '../../hooks/chat/useMessageSearch';
import Banner from '../common/Banner';
import Button from '../common/Button';
import BlankSlate from '../common/BlankSlate';
import List from '../common/List';
import SearchBar from '../common/SearchBar';
import SkeletonRows from '../common/SkeletonRows';
import MessageHit from './MessageHit';

/** A search field over its hits, in one chat. */
export default function MessageSearch({ conversationId, onPick }) {
  const [text, setText] = useState('');
  const search = useMessageSearch(text, conversationId);
  const isBlank = text.trim() === '';
  const more = search.hasMore && {
    label: t('Search older messages'),
    isBusy: search.isLoadingMore,
    onPress: search.loadMore,
  };

  function describeEmpty() {
    if (isBlank)
      return {
        title: t('Search the whole history'),
        message: t('Type a word, a number or a file’s name.'),
      };
    if (search.failure) {
      const action = { label: t('Try again'), onPress: search.retry };
      return { icon: mdiCloudOffOutline, tone: 'slate', message: search.failure, action };
    }
    if (more) return { title: t('Nothing recent matches'), action: more };
    return { title: t('No messages found'), message: t('Try other words, or fewer.') };
  }

  return (
    <>
      <SearchBar
        autoFocus
        label={t('Search messages')}
        placeholder={t('Search')}
        value={text}
        onChangeText={setText}
      />
      {Boolean(search.failure) && search.hits.length > 0 && (
        <Banner
          fullWidth
          tone="slate"
          icon={mdiCloudOffOutline}
          message={t('Only messages on this device.')}
        />
      )}
      <List
        rows={search.hits}
        renderRow={(message) => (
          <MessageHit
            found={message}
            query={text}
            inOneChat
            onGone={search.dropHit}
            onPress={() => onPick(message)}
          />
        )}
        empty={
          search.isSearching ? (
            <SkeletonRows />
          ) : (
            <BlankSlate icon={mdiMagnify} {...describeEmpty()} />
          )
        }
        ListFooterComponent={more ? <Button variant="text" {...more} /> : null}
        keyboardDismissMode="on-drag"
      />
    </>
  );
}
