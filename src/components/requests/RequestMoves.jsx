import { mdiCheck, mdiClose } from '@mdi/js';
import { kindThatShortens } from '@muster/domain/requests/kinds';
import { decisionFormSchema } from '@muster/domain/requests/schemas';
import { obstacleTo } from '@muster/domain/requests/statuses';
import { t } from '@muster/domain/words';
import { useState } from 'react';
import { useMe } from '../../hooks/directory/usePeople';
import { useNow } from '../../hooks/useNow';
import { useRouter } from '../../hooks/useRouter';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { moveRequest } from '../../services/requests/requests';
import Banner from '../common/Banner';
import Button from '../common/Button';
import ConfirmSheet from '../common/ConfirmSheet';
import TextField from '../common/form/TextField';
import Stack from '../common/Stack';

const QUESTIONS = {
  rejected: {
    title: t('Reject this request?'),
    message: t('The requester is told, with your comment.'),
    confirmLabel: t('Reject request'),
  },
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

/** What the user can do with a stored request. A refusal stays in view after the buttons have gone. */
export default function RequestMoves({ request }) {
  const router = useRouter();
  const me = useMe();
  const now = useNow();
  const [asking, setAsking] = useState(null);
  const may = (status) => obstacleTo(status, request, me.id, now) === null;
  const mayShorten =
    request.memberId === me.id &&
    request.status === 'approved' &&
    Boolean(kindThatShortens(request.kind));
  const moveTo = (status, values) => moveRequest({ ...values, requestId: request.id, status });
  const form = useSchemaForm({
    schema: decisionFormSchema,
    defaults: { comment: '' },
    onSubmit: (values) => moveTo('approved', values),
  });

  return (
    <>
      {(may('approved') || may('cancelled')) && (
        <TextField form={form} name="comment" label={t('Comment with your decision')} />
      )}
      <Banner message={form.failure} />
      {may('approved') && (
        <Stack row>
          <Button
            grow
            variant="outlined"
            tone="red"
            icon={mdiClose}
            label={t('Reject')}
            onPress={() => setAsking('rejected')}
          />
          <Button
            grow
            icon={mdiCheck}
            label={t('Approve')}
            isBusy={form.isSubmitting}
            onPress={form.submit}
          />
        </Stack>
      )}
      {may('withdrawn') && (
        <Button
          variant="outlined"
          tone="red"
          label={t('Withdraw request')}
          onPress={() => setAsking('withdrawn')}
        />
      )}
      {may('cancelled') && (
        <Button
          variant="outlined"
          tone="red"
          label={t('Cancel approval')}
          onPress={() => setAsking('cancelled')}
        />
      )}
      {mayShorten && (
        <Button
          variant="outlined"
          label={t('Shorten or cancel')}
          onPress={() =>
            router.open('RequestForm', {
              kind: kindThatShortens(request.kind),
              absenceId: request.id,
            })
          }
        />
      )}
      {asking !== null && (
        <ConfirmSheet
          {...QUESTIONS[asking]}
          onConfirm={() => moveTo(asking, form.getValues())}
          onClose={() => setAsking(null)}
        />
      )}
    </>
  );
}
