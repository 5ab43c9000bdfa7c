import { startOfMonth } from '@muster/domain/calendar';
import { hasDuty } from '@muster/domain/duties';
import { dutyOver } from '@muster/domain/requests/kinds';
import { t } from '@muster/domain/words';
import { useState } from 'react';
import ExportButtons from '../../components/common/ExportButtons';
import MonthStepper from '../../components/common/MonthStepper';
import Page from '../../components/common/Page';
import Screen from '../../components/common/Screen';
import Section from '../../components/common/Section';
import Text from '../../components/common/Text';
import { useMe } from '../../hooks/directory/usePeople';
import { useRequestForms } from '../../hooks/requests/useRequestForms';
import { useLive } from '../../hooks/useLive';
import { useToday } from '../../hooks/useNow';
import { approvalsQuery } from '../../redux/requests/queries';

export default function ExportRequestsScreen() {
  const today = useToday();
  const [month, setMonth] = useState(startOfMonth(today));
  const me = useMe();
  const toPay = useLive(approvalsQuery, { stage: 'toPay' });
  const forms = useRequestForms().forms.filter(
    (fields) => fields.version > 0 && hasDuty(me, dutyOver({ kind: 'form', fields })),
  );

  return (
    <Screen title={t('Export for payroll')}>
      <Page>
        <Text color="muted">
          {t('Everyone’s leave, expenses and trips that fall in the month, with their status.')}
        </Text>
        <MonthStepper month={month} onChange={setMonth} />
        <ExportButtons action="requests.exportMonth" input={{ month }} />
        {forms.map(({ id, name }) => (
          <Section key={id} title={t('The month’s answers to {name}', { name })}>
            <ExportButtons action="requests.exportForm" input={{ month, formId: id }} />
          </Section>
        ))}
        {Boolean(toPay.row) && (
          <Section title={t('All claims that are to pay')}>
            <ExportButtons action="requests.exportToPay" />
          </Section>
        )}
      </Page>
    </Screen>
  );
}
