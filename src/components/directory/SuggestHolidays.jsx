import { mdiCalendarRemoveOutline, mdiCalendarStarOutline } from '@mdi/js';
import { formatDateTitle } from '@muster/domain/calendar';
import { t } from '@muster/domain/words';
import { useCallback, useState } from 'react';
import { useFetched } from '../../hooks/useFetched';
import { useToggledIds } from '../../hooks/useToggledIds';
import { fetchHolidays } from '../../services/directory/people';
import Banner from '../common/Banner';
import BlankSlate from '../common/BlankSlate';
import Button from '../common/Button';
import Card from '../common/Card';
import { checkRow } from '../common/checkRow';
import Select from '../common/form/Select';
import ListRow from '../common/ListRow';
import ScrollSheet from '../common/ScrollSheet';
import SkeletonRows from '../common/SkeletonRows';

const WHOLE_COUNTRY = { value: null, label: t('The whole country') };

function HolidaySheet({ region, onRegion, onAdd, onClose }) {
  const { value, failure, retry } = useFetched(useCallback(() => fetchHolidays(region), [region]));
  const { holidays = [], regions = [] } = value ?? {};
  const [unwanted, toggle] = useToggledIds();
  const dates = holidays.map(({ date }) => date).filter((date) => !unwanted.includes(date));

  function add() {
    onAdd(dates);
    onClose();
  }
  const label = t('Add {count, plural, one {# holiday} other {# holidays}}', {
    count: dates.length,
  });

  return (
    <ScrollSheet
      tall
      title={t('Public holidays')}
      footer={
        holidays.length > 0 && <Button label={label} disabled={dates.length === 0} onPress={add} />
      }
      onClose={onClose}
    >
      <Banner message={failure} action={{ label: t('Try again'), onPress: retry }} />
      {!value && !failure && <SkeletonRows />}
      {regions.length > 0 && (
        <Select
          label={t('Region')}
          options={[WHOLE_COUNTRY, ...regions]}
          value={region}
          onChange={onRegion}
        />
      )}
      {Boolean(value) && holidays.length === 0 && (
        <BlankSlate
          icon={mdiCalendarRemoveOutline}
          message={t('Muster knows none for the company’s country. Add them by date.')}
        />
      )}
      {holidays.length > 0 && (
        <Card>
          {holidays.map(({ date, name }) => (
            <ListRow
              key={date}
              title={name}
              subtitle={formatDateTitle(date, 'yMMMEd')}
              onPress={() => toggle(date)}
              {...checkRow(dates.includes(date))}
            />
          ))}
        </Card>
      )}
    </ScrollSheet>
  );
}

/** Offers the coming year's public holidays, and gives `onAdd` the dates that were kept. */
export default function SuggestHolidays({ onAdd }) {
  const [isOpen, setIsOpen] = useState(false);
  const [region, setRegion] = useState(null);
  return (
    <>
      <Button
        variant="outlined"
        icon={mdiCalendarStarOutline}
        label={t('Suggest public holidays')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <HolidaySheet
          key={region}
          region={region}
          onRegion={setRegion}
          onAdd={onAdd}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
