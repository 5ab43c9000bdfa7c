import { mdiCalendarSyncOutline, mdiPlus } from '@mdi/js';
import { dayOfMonth, formatDate, formatDateTitle } from '@muster/domain/calendar';
import { shiftTypesOf } from '@muster/domain/rota/slots';
import { inHours } from '@muster/domain/time';
import { say, t } from '@muster/domain/words';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCompany } from '../../hooks/directory/usePeople';
import { useToday } from '../../hooks/useNow';
import Avatar from '../common/Avatar';
import Card from '../common/Card';
import FigureGrid from '../common/FigureGrid';
import Icon from '../common/Icon';
import List from '../common/List';
import ListRow from '../common/ListRow';
import Stack from '../common/Stack';
import Text from '../common/Text';
import DayPlan, { chipsOf, describeCell } from './DayPlan';
import { headcountsOn, rowName } from './lineLook';
import SlotMenu from './SlotMenu';

/** A week on a phone, one day at a time. It takes what RotaGrid does, and `tools` to scroll with it. */
export default function RotaDay({ place, week, lines, empty, tools, onChange, onOpenPerson }) {
  const company = useCompany();
  const [column, setColumn] = useState(Math.max(week.indexOf(useToday()), 0));
  const [openedId, setOpenedId] = useState(null);
  const opened = lines.find(({ id }) => id === openedId);
  const date = week[column];
  const types = shiftTypesOf(company);

  const renderLine = ({ id, row: { member }, cells, minutes }) => (
    <ListRow
      leading={!member.isOpenRow && <Avatar member={member} size={30} />}
      title={rowName(member)}
      subtitle={!member.isOpenRow && t('{hours, number} h this week', { hours: inHours(minutes) })}
      subtitleLines={2}
      trailing={
        <View style={styles.plan}>
          <DayPlan cell={cells[column]} company={company} />
          {place.mayEdit && chipsOf(cells[column], company).length === 0 && (
            <Icon path={mdiPlus} size={20} />
          )}
        </View>
      }
      {...(place.mayEdit && {
        label: say([rowName(member), describeCell(cells[column], company)]),
        onPress: () => setOpenedId(id),
      })}
    />
  );

  const header = (
    <Stack gap="sm">
      {tools}
      <Card>
        <FigureGrid
          figures={week.map((day, key) => ({
            key,
            label: formatDateTitle(day, 'E'),
            value: dayOfMonth(day),
            tone: lines.some(({ cells }) => cells[key].warning) ? 'red' : undefined,
          }))}
          columns={week.length}
          variant="label"
          chosenKey={column}
          onPress={setColumn}
        />
      </Card>
      <Text variant="caption" color="muted" centered>
        {headcountsOn(column, lines, types)
          .flatMap((count, index) => (count > 0 ? `${types[index].name} ${count}` : []))
          .join(' · ')}
      </Text>
    </Stack>
  );

  return (
    <>
      <List inCard rows={lines} header={header} renderRow={renderLine} empty={empty} />
      {Boolean(opened) && (
        <SlotMenu
          title={say([rowName(opened.row.member), formatDate(date, 'MMMEd')])}
          member={opened.row.member}
          slots={opened.cells[column].slots}
          workplace={place}
          onChange={(change) => onChange([opened], [date], change)}
          onClose={() => setOpenedId(null)}
          more={{
            icon: mdiCalendarSyncOutline,
            title: t('Weekly pattern'),
            onPress() {
              setOpenedId(null);
              onOpenPerson(opened.row.member);
            },
          }}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  plan: { width: '42%', maxWidth: 200, alignItems: 'center', gap: 2 },
});
