import { LEAD_STAGES } from '@muster/domain/sales/kinds';
import { t } from '@muster/domain/words';
import Button from '../../components/common/Button';
import Chips from '../../components/common/Chips';
import RecordCard from '../../components/common/RecordCard';
import RecordScreen from '../../components/common/RecordScreen';
import Section from '../../components/common/Section';
import CallButton from '../../components/sales/CallButton';
import { contactFacts, salesPill } from '../../components/sales/salesLook';
import { useSalesRecord } from '../../hooks/sales/useSalesRecord';
import { useAction } from '../../hooks/useAction';
import { useRouter } from '../../hooks/useRouter';
import { convertLead } from '../../services/sales/sales';
import { optionsOf } from '../../utils/options';

const STAGES = optionsOf(LEAD_STAGES).filter(({ value }) => value !== 'converted');

export default function LeadScreen({ id }) {
  const router = useRouter();
  const { live, actions, mayChange, change, ownerName } = useSalesRecord('leads', id, 'LeadForm');
  const openCustomer = () => router.replace('Customer', { id });
  const [convert, isConverting] = useAction(() => convertLead(id).then(openCustomer));

  return (
    <RecordScreen title={t('Lead')} live={live} actions={actions}>
      {(lead) => (
        <>
          <RecordCard
            record={lead}
            title={lead.name}
            subtitle={lead.company}
            status={salesPill(lead.stage)}
            facts={{ ...contactFacts(lead), [t('Owner')]: ownerName }}
          >
            <CallButton phone={lead.phone} />
          </RecordCard>
          {mayChange && (
            <Section title={t('Stage')}>
              <Chips
                label={t('Stage')}
                options={STAGES}
                value={lead.stage}
                onChange={(stage) => change({ stage })}
              />
              <Button
                label={t('Convert to customer')}
                disabled={lead.outbox?.status === 'sending'}
                isBusy={isConverting}
                onPress={convert}
              />
            </Section>
          )}
          {lead.stage === 'converted' && (
            <Button label={t('Open the customer')} onPress={openCustomer} />
          )}
        </>
      )}
    </RecordScreen>
  );
}
