import { mdiFilterVariant } from '@mdi/js';
import { t } from '@muster/domain/words';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '../../theme';
import IconButton from '../common/IconButton';
import SearchField from '../common/SearchField';
import Stack from '../common/Stack';
import HitList from './HitList';
import MessageFilters from './MessageFilters';
import MessageHit from './MessageHit';

const UNASKED = {
  title: t('Search the whole history'),
  message: t('Type a word, a number or a file’s name.'),
};

const NOTHING = { title: t('No messages found'), message: t('Try other words, or fewer.') };

/** A search field and its filters over the hits, in one chat. `finder` comes from `useChatFinder`. */
export default function MessageSearch({ conversation, finder }) {
  const { text, ...filters } = finder.criteria;
  const isFiltered = Object.values(filters).some(Boolean);
  const [showsFilters, setShowsFilters] = useState(isFiltered);

  return (
    <>
      <Stack gap="xs" style={styles.controls}>
        <Stack row gap="sm">
          <Stack grow>
            <SearchField
              autoFocus={finder.isBlank}
              label={t('Search messages')}
              placeholder={t('Search')}
              value={text}
              onChangeText={(typed) => finder.setCriteria({ ...filters, text: typed })}
            />
          </Stack>
          <IconButton
            icon={mdiFilterVariant}
            variant={isFiltered ? 'tinted' : 'plain'}
            label={t('Filter by sender, date or kind')}
            aria-expanded={showsFilters}
            onPress={() => setShowsFilters(!showsFilters)}
          />
        </Stack>
        {showsFilters && (
          <MessageFilters
            filters={filters}
            memberIds={conversation.memberIds}
            onChange={(changed) => finder.setCriteria({ ...changed, text })}
          />
        )}
      </Stack>
      <HitList
        search={finder}
        emptiness={finder.isBlank ? UNASKED : NOTHING}
        renderRow={(message) => (
          <MessageHit
            inOneChat
            found={message}
            query={text}
            isSelected={message === finder.hits[finder.place]}
            onGone={finder.dropHit}
            onPress={() => finder.show(message)}
          />
        )}
      />
    </>
  );
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: space.lg, paddingVertical: space.sm },
});
