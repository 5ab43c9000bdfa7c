import { formatDate } from '@muster/domain/calendar';
import { formatMoney } from '@muster/domain/money';
import { EXPENSE_CATEGORIES, formatMileage } from '@muster/domain/requests/expenses';
import { say, t } from '@muster/domain/words';
import { StyleSheet } from 'react-native';
import { space } from '../../theme';
import Card from '../common/Card';
import LinkedText from '../common/LinkedText';
import ListRow from '../common/ListRow';
import Stack from '../common/Stack';
import StatusPill from '../common/StatusPill';
import Text from '../common/Text';
import { APP_LOOKS } from './appLooks';
import { WARNINGS } from './requestLook';

export const describeLine = ({ date, foreign, mileage }, currency) =>
  [
    formatDate(date),
    foreign && t('Paid as {amount}', { amount: formatMoney(foreign.amount, foreign.currency) }),
    mileage &&
      t('{distance} at {rate}', {
        distance: formatMileage(mileage),
        rate: formatMoney(mileage.rate, currency),
      }),
  ]
    .filter(Boolean)
    .join(' · ');

export default function ClaimLines({ claim: { fields, currency } }) {
  return (
    <Card>
      {fields.lines.map((line, index) => (
        <Stack key={index} gap="xs" style={styles.line}>
          <Stack row>
            <Text variant="label" style={styles.category}>
              {line.mileage ? t('Mileage') : say(EXPENSE_CATEGORIES[line.category].label)}
            </Text>
            <Text variant="label">{formatMoney(line.amount, currency)}</Text>
          </Stack>
          <Stack row wrap gap="sm">
            <Text variant="caption" color="muted">
              {describeLine(line, currency)}
            </Text>
            {Boolean(line.isLikelyDuplicate) && <StatusPill {...WARNINGS.duplicate} />}
          </Stack>
          {Boolean(line.note) && <LinkedText selectable text={line.note} />}
        </Stack>
      ))}
      {Boolean(fields.tripDestination) && (
        <ListRow
          {...APP_LOOKS.trip}
          title={t('Trip to {destination}', { destination: fields.tripDestination })}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  line: { paddingHorizontal: space.lg, paddingVertical: space.md },
  category: { flex: 1 },
});
