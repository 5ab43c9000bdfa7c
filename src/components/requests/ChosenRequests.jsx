import { formatTotals } from '@muster/domain/money';
import { Refusal } from '@muster/domain/refusal';
import { formatList } from '@muster/domain/text';
import { t } from '@muster/domain/words';
import { useState } from 'react';
import { approveRequests, markPaid } from '../../services/requests/requests';
import Button from '../common/Button';
import ConfirmSheet from '../common/ConfirmSheet';
import ExportButtons from '../common/ExportButtons';
import FooterBar from '../common/FooterBar';
import Stack from '../common/Stack';
import Text from '../common/Text';

async function approveAll(requests) {
  const { refusals } = await approveRequests(requests);
  if (refusals.length === 0) return;
  throw new Refusal(
    t('{count, number} could not be approved, and any others were. {reasons}', {
      count: refusals.length,
      reasons: [...new Set(refusals.map(({ reason }) => reason))].join(' '),
    }),
  );
}

const AT_ONCE = {
  waiting: {
    label: t('Approve'),
    question: t('Approve all of these?'),
    confirmLabel: t('Approve all'),
    run: approveAll,
  },
  toPay: {
    label: t('Mark as paid'),
    question: t('Have all of these been paid?'),
    confirmLabel: t('Yes, tell the claimants'),
    run: (claims) => markPaid(claims, true),
  },
};

function describeTotal(requests) {
  const count = t('{count, plural, one {# request} other {# requests}}', {
    count: requests.length,
  });
  const amounts = formatTotals(requests);
  return amounts.length === 0
    ? count
    : t('{count}, {amount} in all', { count, amount: formatList(amounts) });
}

/** The total of the chosen `requests`, and what can be done with them all at that `stage`. */
export default function ChosenRequests({ stage, requests, onChooseAll, onDone }) {
  // What was looked at is what is approved, whatever the list does meanwhile.
  const [confirming, setConfirming] = useState(null);
  const { label, question, confirmLabel, run } = AT_ONCE[stage];

  return (
    <FooterBar>
      <Text role="status" variant="label">
        {describeTotal(requests)}
      </Text>
      {stage === 'toPay' && requests.length > 0 && (
        <ExportButtons
          action="requests.exportToPay"
          input={{ requestIds: requests.map(({ id }) => id) }}
        />
      )}
      <Stack row>
        <Button
          grow
          variant="outlined"
          tone="slate"
          label={t('Select all')}
          onPress={onChooseAll}
        />
        <Button
          grow
          label={`${label} (${requests.length})`}
          disabled={requests.length === 0}
          onPress={() => setConfirming(requests)}
        />
      </Stack>
      {confirming !== null && (
        <ConfirmSheet
          tone="brand"
          title={question}
          message={describeTotal(confirming)}
          confirmLabel={confirmLabel}
          onConfirm={() => run(confirming).then(onDone)}
          onClose={() => setConfirming(null)}
        />
      )}
    </FooterBar>
  );
}
