import { mdiAccountGroupOutline } from '@mdi/js';
import { formatDateTitle, shiftDate, startOfMonth } from '@muster/domain/calendar';
import { formatMoney } from '@muster/domain/money';
import { funnelOf, wonByCurrency } from '@muster/domain/sales/summary';
import { formatCount } from '@muster/domain/text';
import { t } from '@muster/domain/words';
import { useState } from 'react';
import { useCompany } from '../../hooks/directory/usePeople';
import { useLive } from '../../hooks/useLive';
import { useToday } from '../../hooks/useNow';
import { useRouter } from '../../hooks/useRouter';
import { salesSummariesQuery } from '../../redux/sales/queries';
import Button from '../common/Button';
import Card from '../common/Card';
import Chips from '../common/Chips';
import Columns from '../common/Columns';
import Section from '../common/Section';
import Text from '../common/Text';
import BarChart from './BarChart';
import { salesPill } from './salesLook';

const MONTHS_SHOWN = 6;

export default function SalesOverview({ ownerIds }) {
  const router = useRouter();
  const thisMonth = startOfMonth(useToday());
  const [chosen, setChosen] = useState(useCompany().currency);
  const { rows: summaries } = useLive(salesSummariesQuery, { ownerIds });
  const heading = (
    <Section
      title={t('Orders')}
      trailing={
        <Button
          variant="text"
          icon={mdiAccountGroupOutline}
          label={t('Figures by person')}
          onPress={() => router.open('SalesFigures')}
        />
      }
    />
  );
  if (summaries.length === 0) return heading;

  const months = Array.from({ length: MONTHS_SHOWN }, (_, index) =>
    shiftDate(thisMonth, { months: index + 1 - MONTHS_SHOWN }),
  );
  const series = wonByCurrency(summaries, months);
  const {
    currency = chosen,
    total = 0,
    amounts,
  } = series.find((one) => one.currency === chosen) ?? series[0] ?? {};
  const won = months.map((month, index) => {
    const value = amounts?.[index] ?? 0;
    return {
      label: formatDateTitle(month, 'yMMM'),
      value,
      figure: formatMoney(value, currency),
      tone: 'brand',
    };
  });
  const funnel = funnelOf(summaries).map(({ stage, count }) => ({
    ...salesPill(stage),
    value: count,
    figure: formatCount(count),
  }));

  return (
    <>
      <Columns
        second={
          <Section title={t('Lead funnel')}>
            <Card padded>
              <BarChart label={t('Leads by stage')} bars={funnel} />
            </Card>
          </Section>
        }
      >
        <Section title={t('Won in {count} months', { count: MONTHS_SHOWN })}>
          <Card padded>
            <Text variant="display">{formatMoney(total, currency)}</Text>
            <BarChart label={t('Won by month')} bars={won} />
            {series.length > 1 && (
              <Chips
                label={t('Currency')}
                options={series.map((one) => ({ value: one.currency, label: one.currency }))}
                value={currency}
                onChange={setChosen}
              />
            )}
          </Card>
        </Section>
      </Columns>
      {heading}
    </>
  );
}
