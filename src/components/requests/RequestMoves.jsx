import { mdiCashCheck, mdiPencilOutline } from '@mdi/js';
import { hasDuty } from '@muster/domain/duties';
import { kindThatShortens } from '@muster/domain/requests/kinds';
import { obstacleTo } from '@muster/domain/requests/statuses';
import { t } from '@muster/domain/words';
import { useState } from 'react';
import { useMe } from '../../hooks/directory/usePeople';
import { useAction } from '../../hooks/useAction';
import { useNow } from '../../hooks/useNow';
import { useRouter } from '../../hooks/useRouter';
import { markPaid, moveRequest } from '../../services/requests/requests';
import Button from '../common/Button';
import ConfirmSheet from '../common/ConfirmSheet';
import Input from '../common/Input';

const QUESTIONS = {
  withdrawn: {
    title: t('Withdraw this request?'),
    message: t('It leaves your approver’s queue.'),
    confirmLabel: t('Withdraw'),
  },
  cancelled: {
    title: t('Cancel this approval?'),
    message: t('The requester is told, with your comment.'),
    confirmLabel: t('Yes, cancel it'),
  },
};

export const editRouteOf = ({ id, kind, fields: { formId } }) => [
  'RequestForm',
  { kind, requestId: id, ...(formId && { formId }) },
];

/** What the user can do with a request, other than decide it. */
export default function RequestMoves({ request }) {
  const router = useRouter();
  const me = useMe();
  const now = useNow();
  const [asking, setAsking] = useState(null);
  const [comment, setComment] = useState('');
  const { id, kind, status, payment, outbox } = request;
  const [switchPayment, isBusy] = useAction(() => markPaid([request], payment === 'due'));

  const isOwn = request.memberId === me.id;
  const may = (move) => !outbox && obstacleTo(move, request, me.id, now) === null;
  const paysIt = hasDuty(me, 'finance');
  const shorter = kindThatShortens(kind);
  const buttons = [
    (outbox ? outbox.status === 'failed' : isOwn && status === 'returned') && {
      variant: 'filled',
      icon: mdiPencilOutline,
      label: t('Edit and resend'),
      onPress: () => router.open(...editRouteOf(request)),
    },
    paysIt &&
      payment === 'due' && {
        variant: 'filled',
        icon: mdiCashCheck,
        label: t('Mark as paid'),
        isBusy,
        onPress: switchPayment,
      },
    paysIt &&
      payment === 'paid' && {
        tone: 'slate',
        label: t('Mark as not paid'),
        isBusy,
        onPress: switchPayment,
      },
    may('withdrawn') && {
      tone: 'red',
      label: t('Withdraw request'),
      onPress: () => setAsking('withdrawn'),
    },
    may('cancelled') && {
      tone: 'red',
      label: t('Cancel approval'),
      onPress: () => setAsking('cancelled'),
    },
    isOwn &&
      status === 'approved' &&
      shorter && {
        label: t('Shorten or cancel'),
        onPress: () => router.open('RequestForm', { kind: shorter, absenceId: id }),
      },
  ];

  return (
    <>
      {buttons.filter(Boolean).map((button) => (
        <Button key={button.label} variant="outlined" {...button} />
      ))}
      {asking !== null && (
        <ConfirmSheet
          {...QUESTIONS[asking]}
          onConfirm={() => moveRequest(request, { status: asking, comment })}
          onClose={() => setAsking(null)}
        >
          {asking === 'cancelled' && (
            <Input
              label={t('Comment')}
              placeholder={t('Comment')}
              value={comment}
              onChangeText={setComment}
            />
          )}
        </ConfirmSheet>
      )}
    </>
  );
}
