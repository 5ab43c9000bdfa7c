import { mdiPlus } from '@mdi/js';
import { formatTotals } from '@muster/domain/money';
import { ORDER_STATUSES } from '@muster/domain/sales/kinds';
import { t } from '@muster/domain/words';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useLoadAll } from '../../hooks/useLoadAll';
import { optionsOf } from '../../utils/options';
import Button from '../common/Button';
import Card from '../common/Card';
import Section from '../common/Section';
import Stack from '../common/Stack';
import Text from '../common/Text';

/** A customer's orders by status and currency. No total stops at a page. */
export default function OrderTotals({ orders, onAdd }) {
  const { rows, hasMore, isLoaded } = orders;
  const [wantsAll, setWantsAll] = useState(false);
  useLoadAll(orders, wantsAll);
  const totals = optionsOf(ORDER_STATUSES)
    .map(({ value, label }) => ({
      label,
      texts: formatTotals(rows.filter(({ status }) => status === value)).sort(),
    }))
    .filter(({ texts }) => texts.length > 0);

  return (
    <Section
      title={t('Orders')}
      trailing={
        Boolean(onAdd) && (
          <Button variant="text" icon={mdiPlus} label={t('New order')} onPress={onAdd} />
        )
      }
    >
      {hasMore && (
        <Button
          variant="outlined"
          label={t('Load all, with totals')}
          isBusy={wantsAll}
          onPress={() => setWantsAll(true)}
        />
      )}
      {isLoaded && !hasMore && (
        <Card padded>
          <Stack row wrap gap="xl" role="list" aria-label={t('Totals')} style={styles.totals}>
            {totals.length === 0 && (
              <Text role="listitem" color="muted">
                {t('No orders yet')}
              </Text>
            )}
            {totals.map(({ label, texts }) => (
              <Stack key={label} gap={null} role="listitem" style={styles.total}>
                <Text variant="caption" color="muted">
                  {label}
                </Text>
                <Text variant="heading">{texts.join('\n')}</Text>
              </Stack>
            ))}
          </Stack>
        </Card>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  totals: { alignItems: 'flex-start' },
  total: { flexShrink: 1 },
});
