import { payeeNameOf } from '@muster/domain/directory/names';
import { REQUEST_KINDS, titleOf } from '@muster/domain/requests/kinds';
import { say, t } from '@muster/domain/words';
import { StyleSheet } from 'react-native';
import { useDepartments } from '../../hooks/directory/useDepartments';
import { useMember } from '../../hooks/directory/usePeople';
import CorrectionPreview from '../attendance/CorrectionPreview';
import Avatar from '../common/Avatar';
import Card from '../common/Card';
import Facts from '../common/Facts';
import RecordPill from '../common/RecordPill';
import Section from '../common/Section';
import Stack from '../common/Stack';
import StatusPill from '../common/StatusPill';
import Text from '../common/Text';
import Answers from '../forms/Answers';
import Attachments from '../media/Attachments';
import ClaimLines from './ClaimLines';
import { requestStatus, WARNINGS } from './requestLook';

export function RequestHead({ request }) {
  const requester = useMember(request.memberId);
  const department = useDepartments().byId.get(requester?.departmentId);
  return (
    <Stack row wrap>
      <Avatar member={requester} size={52} />
      <Stack grow gap={null} style={styles.words}>
        <Text role="heading" aria-level={2} variant="title">
          {titleOf(request)}
        </Text>
        <Text variant="caption" color="muted">
          {say([payeeNameOf(requester), department?.name].filter(Boolean))}
        </Text>
      </Stack>
      {Boolean(request.isOverBalance) && <StatusPill {...WARNINGS.overBalance} />}
      <RecordPill record={request} status={requestStatus(request)} />
    </Stack>
  );
}

function ClaimDetails({ claim }) {
  return (
    <>
      <Section title={t('Details')}>
        <ClaimLines claim={claim} />
      </Section>
      <Section title={t('Receipts')}>
        <Attachments urls={claim.mediaUrls} />
        {claim.mediaUrls.length === 0 && (
          <Card padded>
            <Text color="muted">{t('No receipt is attached.')}</Text>
          </Card>
        )}
      </Section>
    </>
  );
}

/** What was filled in. `days` are its working days, where they are known. */
export default function RequestDetails({ request, days }) {
  const { id, kind, fields, currency, outbox } = request;
  const deputy = useMember(fields.deputyId);
  if (kind === 'expense') return <ClaimDetails claim={request} />;
  return (
    <>
      <Section title={t('Details')}>
        <Card padded>
          <Facts facts={REQUEST_KINDS[kind].factsOf?.(request, { days, deputy }) ?? {}} />
          {kind === 'form' && (
            <Answers fields={fields.questions} answers={fields.answers} currency={currency} />
          )}
        </Card>
      </Section>
      {!outbox && kind === 'correction' && <CorrectionPreview requestId={id} />}
    </>
  );
}

const styles = StyleSheet.create({ words: { minWidth: 150 } });
