import { workplacesOf } from '@muster/domain/directory/workplaces';
import { t } from '@muster/domain/words';
import { StyleSheet, View } from 'react-native';
import { useCompany } from '../../hooks/directory/usePeople';
import { useToday } from '../../hooks/useNow';
import WorkplaceChoice from '../attendance/WorkplaceChoice';
import Chips from '../common/Chips';
import DatesStepper from '../common/DatesStepper';
import SearchField from '../common/SearchField';
import Stack from '../common/Stack';
import { FILTERS } from './lineLook';

/**
 * What chooses the `view` of a timesheet: `{ date, filter, workplaceId, sought }`. `onChange` gets a part of
 * it. Of all its `lines`, the filters count those that were `found`.
 */
export default function PeriodTools({ view, period, lines, found, onChange }) {
  const placeIds = new Set(lines.map(({ workplaceId }) => workplaceId)).add(view.workplaceId);
  const workplaces = workplacesOf(useCompany()).filter(({ id }) => placeIds.has(id));
  const filters = Object.entries(FILTERS)
    .filter(([value]) => period.cycle || value !== 'unsigned')
    .map(([value, { label, holds }]) => ({
      value,
      label: lines.length > 0 ? `${label} ${found.filter(holds).length}` : label,
    }));

  return (
    <Stack row wrap gap="sm">
      <DatesStepper
        {...period}
        isLatest={period.endDate >= useToday()}
        onChange={(date) => onChange({ date })}
      />
      <Chips
        label={t('Filter')}
        options={filters}
        value={view.filter}
        onChange={(filter) => onChange({ filter })}
        style={styles.filters}
      />
      {workplaces.length > 1 && (
        <View style={styles.workplace}>
          <WorkplaceChoice
            offersAll
            workplaces={workplaces}
            value={view.workplaceId}
            onChange={(workplaceId) => onChange({ workplaceId })}
          />
        </View>
      )}
      <View style={styles.search}>
        <SearchField
          label={t('Name or staff number')}
          placeholder={t('Search')}
          value={view.sought}
          onChangeText={(sought) => onChange({ sought })}
        />
      </View>
    </Stack>
  );
}

const styles = StyleSheet.create({
  filters: { flexShrink: 1 },
  workplace: { flexGrow: 1, flexBasis: 180 },
  search: { flexGrow: 1, flexBasis: 120 },
});
