import { datesBetween, datesWords, dayOfMonth, formatDate } from '@muster/domain/calendar';
import { countPeople } from '@muster/domain/directory/names';
import { chunk, sumOf } from '@muster/domain/lists';
import { say, t } from '@muster/domain/words';
import { useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useToday } from '../../hooks/useNow';
import { sizes, space, useTheme } from '../../theme';
import { clockLength } from '../attendance/dayLook';
import Chips from '../common/Chips';
import StatusPill from '../common/StatusPill';
import Grid, { GridCell, GridLabel, GridRow } from '../common/table/Grid';
import { PersonCell } from '../common/table/TableCells';
import Text from '../common/Text';
import { dayLook, lineStatus } from './lineLook';

const [NAMES, TOTAL, STATUS] = [170, 72, 100];
const BESIDE_DAYS = sizes.rail + sizes.column + 2 * space.lg + NAMES + 2 * TOTAL + STATUS;
const NARROWEST_DAY = 42;

function DayCell({ line, date, onPress }) {
  const { colors, tones } = useTheme();
  const day = line.days[date];
  const { hours, hasOvertime, mark } = dayLook(day ?? []);
  const backgroundColor = day ? tones[mark?.tone]?.tint : colors.page;
  const label = [
    line.member.name,
    formatDate(date, 'MMMEd'),
    hours,
    hasOvertime && t('Overtime'),
    mark?.label,
  ];
  return (
    <GridCell
      aria-label={say(label.filter(Boolean))}
      style={backgroundColor && { backgroundColor }}
      onPress={onPress}
    >
      {hours !== '' && (
        <Text
          variant="caption"
          weight={hasOvertime ? 'bold' : 'regular'}
          color={hasOvertime ? 'blue' : 'text'}
        >
          {hours}
        </Text>
      )}
      {Boolean(mark) && (
        <Text variant="tiny" weight="semibold" color={mark.tone} numberOfLines={1}>
          {mark.label}
        </Text>
      )}
    </GridCell>
  );
}

/** A period on a computer. Where its days do not all fit, they come in parts. `onOpen` gets a line and any date. */
export default function PeriodGrid({ period, lines, empty, onOpen }) {
  const all = datesBetween(period.startDate, period.endDate);
  const fitting = Math.floor((useWindowDimensions().width - BESIDE_DAYS) / NARROWEST_DAY);
  const parts = chunk(all, Math.ceil(all.length / Math.ceil(all.length / fitting)));
  const [shownDate, setShownDate] = useState(useToday());
  const dates = parts.find((part) => part.includes(shownDate)) ?? parts[0];

  function renderLine(line) {
    const status = lineStatus(line, period);
    return (
      <GridRow aria-label={line.member.name}>
        <GridCell isFirst role="rowheader" width={NAMES} onPress={() => onOpen(line)}>
          <PersonCell member={line.member} />
        </GridCell>
        {dates.map((date) => (
          <DayCell key={date} line={line} date={date} onPress={() => onOpen(line, date)} />
        ))}
        <GridCell width={TOTAL}>
          <Text variant="caption" weight="bold">
            {clockLength(line.regular)}
          </Text>
        </GridCell>
        <GridCell width={TOTAL}>
          <Text variant="caption" weight="bold" color="blue">
            {line.overtime > 0 && clockLength(line.overtime)}
          </Text>
        </GridCell>
        <GridCell width={STATUS} onPress={() => onOpen(line)}>
          {status && <StatusPill {...status} />}
        </GridCell>
      </GridRow>
    );
  }

  return (
    <>
      <Grid
        label={t('Timesheet')}
        rows={lines}
        heightOf={() => sizes.target + 1}
        renderRow={renderLine}
        empty={empty}
        head={
          <>
            <GridLabel isFirst role="columnheader" width={NAMES}>
              {t('Name')}
            </GridLabel>
            {dates.map((date) => (
              <GridLabel key={date} role="columnheader">
                {[formatDate(date, 'EEEEE'), dayOfMonth(date)].join('\n')}
              </GridLabel>
            ))}
            <GridLabel role="columnheader" width={TOTAL}>
              {t('Regular')}
            </GridLabel>
            <GridLabel role="columnheader" width={TOTAL}>
              {t('Overtime')}
            </GridLabel>
            <GridLabel role="columnheader" width={STATUS}>
              {t('Status')}
            </GridLabel>
          </>
        }
        foot={
          lines.length > 0 && (
            <>
              <GridLabel isFirst>{countPeople(lines.length)}</GridLabel>
              {['regular', 'overtime'].map((key) => (
                <GridLabel key={key} width={TOTAL}>
                  {clockLength(sumOf(lines, (line) => line[key]))}
                </GridLabel>
              ))}
              <GridCell width={STATUS} />
            </>
          )
        }
      />
      {parts.length > 1 && (
        <Chips
          label={t('Dates')}
          options={parts.map((part) => ({
            value: part[0],
            label: say(datesWords(part[0], part.at(-1))),
          }))}
          value={dates[0]}
          onChange={setShownDate}
        />
      )}
    </>
  );
}
