import { mdiAccountSearchOutline } from '@mdi/js';
import { t } from '@muster/domain/words';
import { usePeopleSearch } from '../../hooks/directory/usePeopleSearch';
import { useDeclared } from '../../hooks/useDeclared';
import { checkRow } from './checkRow';
import BlankSlate from './BlankSlate';
import List from './List';
import PersonRow from './PersonRow';
import SearchBar from './SearchBar';

/** People to search and pick from. With `checkedIds`, each row is a checkbox. */
export default function PeopleList({
  people,
  checkedIds,
  header,
  emptyMessage = t('There is nobody to choose yet.'),
  onPick,
}) {
  const { text, setText, matches } = usePeopleSearch(people);
  const [{ useAvailability, withAvailability }] = useDeclared('availability');
  const availabilityOf = useAvailability();
  const message = people.length > 0 ? t('Try another name, title or number.') : emptyMessage;

  return (
    <>
      <SearchBar
        label={t('Search people')}
        placeholder={t('Name, title or phone')}
        value={text}
        onChangeText={setText}
      />
      <List
        rows={matches}
        header={text === '' ? header : null}
        empty={
          <BlankSlate icon={mdiAccountSearchOutline} title={t('Nobody found')} message={message} />
        }
        renderRow={({ id, ...person }) => (
          <PersonRow
            memberId={id}
            subtitle={withAvailability(person.title, availabilityOf({ id, ...person }))}
            trailing={null}
            onPress={() => onPick(id)}
            {...(checkedIds && checkRow(checkedIds.includes(id)))}
          />
        )}
      />
    </>
  );
}
