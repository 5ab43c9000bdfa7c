import { mdiCheck, mdiMagnify } from '@mdi/js';
import { fold } from '@muster/domain/text';
import { t } from '@muster/domain/words';
import { useState } from 'react';
import { ScrollView } from 'react-native';
import { useBundle } from '../../hooks/useBundle';
import { laterBundle } from '../../services/device/laterBundle';
import BlankSlate from './BlankSlate';
import Icon from './Icon';
import ListRow from './ListRow';
import SearchBar from './SearchBar';
import Sheet from './Sheet';

const MOST_WITHOUT_SEARCH = 8;
const SHOWN_ABOVE_CHOSEN = 3;

const keyOf = ({ value }) => String(value);

// Sign-in has these sheets too, and should not wait for so large a part.
const list = laterBundle(() => import('./List'));

function LaterList(props) {
  const List = useBundle(list)?.default;
  return List && <List {...props} />;
}

/** Picks one of `options`, each `{ value, label }`. A long list can be searched. */
export default function OptionSheet({ title, options, value, onPick, onClose }) {
  const [text, setText] = useState('');
  const renderOption = (option) => (
    <ListRow
      key={keyOf(option)}
      role="radio"
      aria-checked={option.value === value}
      title={option.label}
      trailing={option.value === value ? <Icon path={mdiCheck} color="brand" /> : null}
      onPress={() => onPick(option.value)}
    />
  );

  if (options.length <= MOST_WITHOUT_SEARCH) {
    return (
      <Sheet title={title} onClose={onClose}>
        <ScrollView>{options.map(renderOption)}</ScrollView>
      </Sheet>
    );
  }
  const sought = fold(text.trim());
  const chosenIndex = sought === '' ? options.findIndex((option) => option.value === value) : 0;
  return (
    <Sheet tall title={title} onClose={onClose}>
      <SearchBar placeholder={t('Search')} value={text} onChangeText={setText} />
      <LaterList
        key={sought}
        initialScrollIndex={Math.max(chosenIndex - SHOWN_ABOVE_CHOSEN, 0)}
        rows={options.filter(({ label }) => fold(label).includes(sought))}
        keyExtractor={keyOf}
        rowHeight={52}
        renderRow={renderOption}
        empty={
          <BlankSlate
            icon={mdiMagnify}
            title={t('Nothing found')}
            message={t('Try another word.')}
          />
        }
      />
    </Sheet>
  );
}
