import { startOfMonth } from '@muster/domain/calendar';
import { t } from '@muster/domain/words';
import { useState } from 'react';
import ExportButtons from '../../components/common/ExportButtons';
import MonthStepper from '../../components/common/MonthStepper';
import Page from '../../components/common/Page';
import Screen from '../../components/common/Screen';
import Text from '../../components/common/Text';
import { useToday } from '../../hooks/useNow';

export default function ExportRequestsScreen() {
  const today = useToday();
  const [month, setMonth] = useState(startOfMonth(today));

  return (
    <Screen title={t('Export for payroll')}>
      <Page>
        <Text color="muted">
          {t('Everyone’s leave, expenses and trips that fall in the month, with their status.')}
        </Text>
        <MonthStepper month={month} onChange={setMonth} />
        <ExportButtons action="requests.exportMonth" input={{ month }} />
      </Page>
    </Screen>
  );
}
