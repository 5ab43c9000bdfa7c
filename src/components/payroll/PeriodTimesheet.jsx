import {
  mdiAccountSearchOutline,
  mdiDownloadOutline,
  mdiLockOpenVariantOutline,
  mdiLockOutline,
  mdiSigma,
} from '@mdi/js';
import { hasDuty, qualifies } from '@muster/domain/duties';
import { t } from '@muster/domain/words';
import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useMe } from '../../hooks/directory/usePeople';
import { usePeriodView } from '../../hooks/payroll/usePeriodView';
import { useIsRoomy } from '../../hooks/useIsWide';
import { useRouter } from '../../hooks/useRouter';
import { space } from '../../theme';
import Banner from '../common/Banner';
import BlankSlate from '../common/BlankSlate';
import Button from '../common/Button';
import List from '../common/List';
import PersonRow from '../common/PersonRow';
import Screen from '../common/Screen';
import SkeletonRows from '../common/SkeletonRows';
import Stack from '../common/Stack';
import StatusPill from '../common/StatusPill';
import { describeTotals, FILTERS, lineStatus } from './lineLook';
import LineSheet from './LineSheet';
import PeriodGrid from './PeriodGrid';
import { PERIOD_SHEETS } from './PeriodSheets';
import PeriodState from './PeriodState';
import PeriodTools from './PeriodTools';

const STEPS = {
  export: { icon: mdiDownloadOutline, label: t('verb|Export') },
  close: { icon: mdiLockOutline, label: t('Close period') },
  reopen: { icon: mdiLockOpenVariantOutline, label: t('Reopen period') },
};

export default function PeriodTimesheet({ firstDate }) {
  const router = useRouter();
  const [me, isRoomy, isFocused] = [useMe(), useIsRoomy(), useIsFocused()];
  const { timesheet, failure, refresh, sign, ...viewing } = usePeriodView(firstDate);
  const { view, period, isLastDayReached, lines, found } = viewing;
  const shown = found.filter(FILTERS[view.filter].holds);
  const [opened, setOpened] = useState({});
  const PeriodSheet = PERIOD_SHEETS[opened.sheet];
  const openedLine = isFocused && lines.find(({ id }) => id === opened.id);
  const onOpen = ({ id }, date) => setOpened({ id, date });
  const sheetProps = { onChanged: refresh, onClose: () => setOpened({}) };

  // Managers may have signed off since it was loaded.
  function openStep(sheet) {
    setOpened({ sheet });
    if (sheet === 'close') refresh();
  }

  const steps = (
    timesheet && hasDuty(me, 'finance')
      ? ['export', period.cycle && isLastDayReached && (timesheet.closure ? 'reopen' : 'close')]
      : []
  )
    .filter(Boolean)
    .map((sheet) => ({ ...STEPS[sheet], onPress: () => openStep(sheet) }));
  const months = qualifies(me, ['people', 'finance']) && {
    icon: mdiSigma,
    label: t('Monthly totals'),
    onPress: () => router.open('MonthTotals'),
  };
  const renderStep = (step) => (
    <Button
      key={step.label}
      variant={step.label === STEPS.close.label ? 'filled' : 'outlined'}
      {...step}
    />
  );

  function renderLine(line) {
    const status = lineStatus(line, period);
    return (
      <PersonRow
        memberId={line.id}
        title={line.member.name}
        subtitle={describeTotals(line)}
        subtitleLines={2}
        trailing={status ? <StatusPill {...status} /> : undefined}
        onPress={() => onOpen(line)}
      />
    );
  }

  const tools = (
    <Stack gap="sm">
      <PeriodTools {...viewing} />
      <Banner tone="amber" message={failure} action={{ label: t('Retry'), onPress: refresh }} />
      {Boolean(timesheet) && (
        <PeriodState
          timesheet={timesheet}
          signable={isLastDayReached ? shown : []}
          onSign={sign}
          onShowLate={() => setOpened({ sheet: 'late' })}
        />
      )}
    </Stack>
  );
  const empty = timesheet ? (
    <BlankSlate icon={mdiAccountSearchOutline} title={t('Nobody here')} />
  ) : (
    !failure && <SkeletonRows />
  );

  return (
    <Screen
      title={t('Timesheet')}
      actions={[months, ...(isRoomy ? [] : steps)]}
      tools={isRoomy && steps.map(renderStep)}
    >
      {isRoomy ? (
        <Stack grow style={styles.page}>
          {tools}
          <PeriodGrid period={period} lines={shown} empty={empty} onOpen={onOpen} />
        </Stack>
      ) : (
        <List inCard rows={shown} header={tools} renderRow={renderLine} empty={empty} />
      )}
      {Boolean(PeriodSheet) && (
        <PeriodSheet timesheet={timesheet} workplaceId={view.workplaceId} {...sheetProps} />
      )}
      {Boolean(openedLine) && (
        <LineSheet line={openedLine} firstDate={opened.date} onSign={sign} {...sheetProps} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ page: { padding: space.lg } });
