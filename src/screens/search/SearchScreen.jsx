import { mdiCloudOffOutline, mdiMagnify } from '@mdi/js';
import { createPeopleSearch } from '@muster/domain/directory/search';
import { SECOND } from '@muster/domain/time';
import { t } from '@muster/domain/words';
import { useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import MessageFilters from '../../components/chat/MessageFilters';
import Banner from '../../components/common/Banner';
import Chips from '../../components/common/Chips';
import BlankSlate from '../../components/common/BlankSlate';
import Screen from '../../components/common/Screen';
import SearchField from '../../components/common/SearchField';
import Stack from '../../components/common/Stack';
import { useSearchKinds } from '../../components/search/kinds';
import SearchResults, { HITS_PER_KIND } from '../../components/search/SearchResults';
import { useChatSearch } from '../../hooks/chat/useChatSearch';
import { useMessageSearch } from '../../hooks/chat/useMessageSearch';
import { useColleagues } from '../../hooks/directory/usePeople';
import { usePeopleSearch } from '../../hooks/directory/usePeopleSearch';
import { useRecordSearch } from '../../hooks/search/useRecordSearch';
import { useHeldFor } from '../../hooks/useHeldFor';
import { useRouter } from '../../hooks/useRouter';
import { useTiles } from '../../hooks/useTiles';
import { selectIsConnected } from '../../redux/connection';
import { HITS_PER_PAGE } from '../../services/chat/search';
import { watchSearchKey } from '../../services/device/page';
import { space } from '../../theme';
import { optionsOf } from '../../utils/options';

const ALL = { value: null, label: t('All') };

export default function SearchScreen() {
  const router = useRouter();
  const searchKinds = useSearchKinds();
  const field = useRef(null);
  const isOffline = useHeldFor(!useSelector(selectIsConnected), SECOND);
  const [only, setOnly] = useState(null);
  const [filters, setFilters] = useState({});
  const { text, setText, matches: people } = usePeopleSearch(useColleagues());
  const messages = useMessageSearch(
    { ...(only === 'messages' && filters), text },
    null,
    only === 'messages' ? HITS_PER_PAGE : HITS_PER_KIND,
  );
  const results = {
    apps: { hits: createPeopleSearch(useTiles())(text) },
    people: { hits: people },
    chats: {
      hits: useChatSearch(text, messages.otherChats).filter(({ type }) => type !== 'direct'),
    },
    messages,
    ...useRecordSearch(text, isOffline),
  };
  const { isBlank } = messages;
  const kinds = Object.keys(searchKinds).filter(
    (kind) => !isBlank && (results[kind].hits.length > 0 || results[kind].hasMore),
  );
  const choices = optionsOf(searchKinds).filter(
    ({ value }) => value === only || kinds.includes(value),
  );

  useEffect(() => watchSearchKey(() => field.current.focus()), []);

  function open(kind, hit) {
    const route = hit && searchKinds[kind].routeOf?.(hit);
    if (route) router.open(...route);
  }

  function narrowTo(kind) {
    setOnly(kind);
    if (kind === 'messages' && messages.hasMore && messages.hits.length < HITS_PER_PAGE)
      messages.loadMore();
  }
  const topKind = only ?? kinds[0];

  return (
    <Screen title={t('Search')} background="card">
      <Stack gap="xs" style={styles.controls}>
        <SearchField
          ref={field}
          autoFocus
          label={t('Search Muster')}
          placeholder={t('People, chats, records…')}
          value={text}
          onChangeText={setText}
          onSubmitEditing={() => open(topKind, results[topKind]?.hits[0])}
        />
        {choices.length > 0 && (
          <ScrollView
            horizontal
            showsHorizontalScrollIndicator={false}
            keyboardShouldPersistTaps="handled"
          >
            <Chips
              label={t('Show')}
              options={[ALL, ...choices]}
              value={only}
              onChange={narrowTo}
              style={styles.chips}
            />
          </ScrollView>
        )}
        {only === 'messages' && <MessageFilters filters={filters} onChange={setFilters} />}
        {(isOffline || Boolean(messages.failure)) && (
          <Banner
            tone="slate"
            icon={mdiCloudOffOutline}
            message={t('Searching only what is on this device.')}
            action={!isOffline && { label: t('Try again'), onPress: messages.retry }}
          />
        )}
      </Stack>
      {isBlank ? (
        <BlankSlate
          icon={mdiMagnify}
          title={t('Search everything')}
          message={t('People, chats, messages, apps and all their records.')}
        />
      ) : (
        <SearchResults
          text={text}
          results={results}
          kinds={kinds}
          only={only}
          onNarrow={narrowTo}
          onOpen={open}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: space.lg, paddingTop: space.sm },
  chips: { flexWrap: 'nowrap' },
});
