import { mdiAccountArrowRightOutline, mdiCheck, mdiUndoVariant } from '@mdi/js';
import { approverIdsOf } from '@muster/domain/requests/routes';
import { decisionFormSchema } from '@muster/domain/requests/schemas';
import { t } from '@muster/domain/words';
import { useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useColleagues } from '../../hooks/directory/usePeople';
import { useIsWide } from '../../hooks/useIsWide';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { moveRequest, passRequestOn } from '../../services/requests/requests';
import Banner from '../common/Banner';
import Button from '../common/Button';
import ConfirmSheet from '../common/ConfirmSheet';
import FooterBar from '../common/FooterBar';
import TextField from '../common/form/TextField';
import PeopleList from '../common/PeopleList';
import Sheet from '../common/Sheet';
import Stack from '../common/Stack';

/** An approver's choices. A refusal stays in view after they have gone, when the request `isOpen` no more. */
export default function DecisionBar({ request, isOpen }) {
  const isWide = useIsWide();
  const barredIds = [request.memberId, ...approverIdsOf(request)];
  const colleagues = useColleagues().filter(({ id }) => !barredIds.includes(id));
  const [sheet, setSheet] = useState(null);
  const choice = useRef(null);
  const form = useSchemaForm({
    schema: decisionFormSchema,
    defaults: { comment: '' },
    async onSubmit(values) {
      await (choice.current.toId ? passRequestOn : moveRequest)(request, {
        ...values,
        ...choice.current,
      });
      form.reset();
    },
  });

  const close = () => setSheet(null);
  function decide(move) {
    choice.current = move;
    close();
    form.submit();
  }
  const quiet = { variant: 'text', disabled: form.isSubmitting };

  const Frame = isWide ? FooterBar : Stack;

  if (!isOpen && !form.failure) return null;
  return (
    <Frame gap="sm">
      {isOpen && (
        <TextField
          form={form}
          name="comment"
          label={t('Comment with your decision')}
          isLabelInside={isWide}
        />
      )}
      <Banner message={form.failure} />
      {isOpen && (
        <Stack gap="sm" style={isWide && styles.inLine}>
          <Stack row>
            <Button
              grow={!isWide}
              variant="outlined"
              tone="red"
              label={t('Reject')}
              onPress={() => setSheet('reject')}
            />
            <Button
              grow={!isWide}
              icon={mdiCheck}
              label={t('Approve')}
              isBusy={form.isSubmitting}
              onPress={() => decide({ status: 'approved' })}
            />
          </Stack>
          <Stack row wrap gap="xs" style={styles.others}>
            <Button
              {...quiet}
              icon={mdiUndoVariant}
              label={t('verb|Return')}
              onPress={() => decide({ status: 'returned' })}
            />
            <Button
              {...quiet}
              icon={mdiAccountArrowRightOutline}
              label={t('Pass on')}
              onPress={() => setSheet('pass')}
            />
          </Stack>
        </Stack>
      )}
      {sheet === 'reject' && (
        <ConfirmSheet
          title={t('Reject this request?')}
          message={t('The requester is told, with your comment.')}
          confirmLabel={t('Reject request')}
          onConfirm={() => moveRequest(request, { ...form.getValues(), status: 'rejected' })}
          onClose={close}
        />
      )}
      {sheet === 'pass' && (
        <Sheet tall title={t('Who should decide in your place?')} onClose={close}>
          <PeopleList people={colleagues} onPick={(toId) => decide({ toId })} />
        </Sheet>
      )}
    </Frame>
  );
}

const styles = StyleSheet.create({
  inLine: { flexDirection: 'row-reverse', flexWrap: 'wrap', justifyContent: 'space-between' },
  others: { justifyContent: 'center' },
});
