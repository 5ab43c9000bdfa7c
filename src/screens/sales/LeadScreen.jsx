import { formatMoney } from '@muster/domain/money';
import { isOpenLead, LEAD_STAGES } from '@muster/domain/sales/kinds';
import { t } from '@muster/domain/words';
import { useState } from 'react';
import Button from '../../components/common/Button';
import Chips from '../../components/common/Chips';
import Columns from '../../components/common/Columns';
import RecordCard from '../../components/common/RecordCard';
import RecordScreen from '../../components/common/RecordScreen';
import Section from '../../components/common/Section';
import CloseLeadSheet from '../../components/sales/CloseLeadSheet';
import { contactFacts } from '../../components/sales/contactFacts';
import History from '../../components/sales/History';
import NextStep from '../../components/sales/NextStep';
import ReachButtons from '../../components/sales/ReachButtons';
import RecordMenu from '../../components/sales/RecordMenu';
import { salesPill } from '../../components/sales/salesLook';
import { useSalesRecord } from '../../hooks/sales/useSalesRecord';
import { useRouter } from '../../hooks/useRouter';
import { optionsOf } from '../../utils/options';

const STAGES = optionsOf(LEAD_STAGES).filter(({ value }) => value !== 'converted');

export default function LeadScreen({ id }) {
  const router = useRouter();
  const { live, actions, menu, mayChange, change, ownerName } = useSalesRecord(
    'leads',
    id,
    'LeadForm',
  );
  const [closingAs, setClosingAs] = useState(null);
  const move = (stage) => (isOpenLead({ stage }) ? change({ stage }) : setClosingAs(stage));
  const openCustomer = ({ customerId }) => router.replace('Customer', { id: customerId });
  const isConverted = live.row?.stage === 'converted';

  return (
    <RecordScreen title={t('Lead')} live={live} actions={actions}>
      {(lead) => (
        <Columns
          second={
            isConverted ? (
              <Button label={t('Open the customer')} onPress={() => openCustomer(lead)} />
            ) : (
              <History collection="leads" record={lead} />
            )
          }
        >
          <RecordCard
            record={lead}
            title={lead.name}
            subtitle={lead.company}
            status={salesPill(lead.stage)}
            facts={{
              [t('lead|Value')]: lead.amount && formatMoney(lead.amount, lead.currency),
              [t('Why it was lost')]: lead.stage === 'lost' && lead.lostReason,
              ...contactFacts(lead),
              [t('Source')]: lead.source,
              [t('Owner')]: ownerName,
            }}
          >
            {!isConverted && <ReachButtons collection="leads" record={lead} />}
          </RecordCard>
          {isOpenLead(lead) && <NextStep lead={lead} change={mayChange ? change : undefined} />}
          {mayChange && (
            <Section title={t('Stage')}>
              <Chips label={t('Stage')} options={STAGES} value={lead.stage} onChange={move} />
              <Button
                label={t('Convert to customer')}
                disabled={lead.outbox?.status === 'sending'}
                onPress={() => move('converted')}
              />
            </Section>
          )}
          {closingAs !== null && (
            <CloseLeadSheet
              lead={lead}
              stage={closingAs}
              change={change}
              onConverted={openCustomer}
              onClose={() => setClosingAs(null)}
            />
          )}
          <RecordMenu {...menu} />
        </Columns>
      )}
    </RecordScreen>
  );
}
