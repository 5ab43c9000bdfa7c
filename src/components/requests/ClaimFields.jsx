import { mdiCarOutline, mdiPlus } from '@mdi/js';
import { dateAt } from '@muster/domain/calendar';
import { LIMITS } from '@muster/domain/limits';
import { formatMoney, sumOfAmounts } from '@muster/domain/money';
import { expenseRulesOf, mileageFor } from '@muster/domain/requests/expenses';
import { formatSpan } from '@muster/domain/spans';
import { say, t } from '@muster/domain/words';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useCompany } from '../../hooks/directory/usePeople';
import { useWorkplace } from '../../hooks/directory/useWorkplace';
import { useLive } from '../../hooks/useLive';
import { myRequestsQuery } from '../../redux/requests/queries';
import { amountAsTyped, amountTyped } from '../../services/device/typedNumbers';
import Button from '../common/Button';
import RowsField from '../common/form/RowsField';
import SelectField from '../common/form/SelectField';
import Text from '../common/Text';
import PhotosField from '../media/PhotosField';
import ClaimLineFields from './ClaimLineFields';
import MileageSheet from './MileageSheet';

export const newLine = (date) => ({
  amount: '',
  date,
  category: 'travel',
  note: '',
  foreign: null,
  mileage: null,
});

export const typedClaim = ({ lines, tripId }) => ({
  tripId,
  lines: lines.map(({ isLikelyDuplicate, amount, foreign, ...line }) => ({
    ...line,
    amount: amountAsTyped(amount),
    foreign: foreign && { ...foreign, amount: amountAsTyped(foreign.amount) },
  })),
});

function TripField({ form }) {
  const trips = useLive(myRequestsQuery, { kind: 'trip' })
    .storedRows.filter(({ kind, status }) => kind === 'trip' && status === 'approved')
    .map(({ id, fields }) => ({ value: id, label: say([fields.destination, formatSpan(fields)]) }));
  if (trips.length === 0) return null;
  const options = [{ value: null, label: t('No trip') }, ...trips];
  return (
    <SelectField form={form} name="fields.tripId" label={t('Business trip')} options={options} />
  );
}

export default function ClaimFields({ form, currency, requestId }) {
  const company = useCompany();
  const { timeZone } = useWorkplace();
  const { receiptAbove, mileageRate } = expenseRulesOf(company);
  const lines = useWatch({ control: form.control, name: 'fields.lines' });
  const others = useLive(myRequestsQuery, { kind: 'expense' }).rows.filter(
    ({ id }) => id !== requestId,
  );
  const [isPickingRoute, setIsPickingRoute] = useState(false);
  const total = sumOfAmounts(lines.map(({ amount }) => amountTyped(amount)));

  function withMileage(route) {
    const { mileage, amount } = mileageFor(route, company);
    const line = {
      ...newLine(dateAt(route.startedAt, timeZone)),
      mileage,
      amount: amountAsTyped(amount),
    };
    return [...lines.filter((other) => other.amount || other.note || other.foreign), line];
  }

  const renderAdding = (append, replace) => (
    <>
      <Button
        variant="text"
        icon={mdiPlus}
        label={t('Add a line')}
        onPress={() => append(newLine(lines.at(-1).date))}
      />
      {mileageRate !== null && (
        <Button
          variant="text"
          icon={mdiCarOutline}
          label={t('Add mileage')}
          onPress={() => setIsPickingRoute(true)}
        />
      )}
      {isPickingRoute && (
        <MileageSheet
          takenIds={lines.map(({ mileage }) => mileage?.routeId)}
          onPick={(route) => replace(withMileage(route))}
          onClose={() => setIsPickingRoute(false)}
        />
      )}
    </>
  );

  return (
    <>
      <RowsField
        isPlainAlone
        form={form}
        name="fields.lines"
        most={LIMITS.claimLines}
        titleOf={(number) => t('Line {number}', { number })}
        renderAdding={renderAdding}
      >
        {(path) => <ClaimLineFields form={form} path={path} currency={currency} others={others} />}
      </RowsField>
      {lines.length > 1 && (
        <Text role="status" variant="heading">
          {t('Total: {amount}', { amount: formatMoney(total, currency) })}
        </Text>
      )}
      <PhotosField
        withFiles
        form={form}
        name="mediaUrls"
        label={t('Receipts')}
        most={LIMITS.claimLines}
        hint={
          receiptAbove !== null &&
          t('A claim over {amount} needs a receipt.', {
            amount: formatMoney(receiptAbove, company.currency),
          })
        }
      />
      <TripField form={form} />
    </>
  );
}
