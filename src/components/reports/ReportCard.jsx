import { mdiThumbUp, mdiThumbUpOutline } from '@mdi/js';
import { listNames, nameOf } from '@muster/domain/directory/names';
import { formatPeriod } from '@muster/domain/reports/periods';
import { soundAnswersOf } from '@muster/domain/reports/schemas';
import { formatList } from '@muster/domain/text';
import { t } from '@muster/domain/words';
import { useMe, useMembersById } from '../../hooks/directory/usePeople';
import { useAction } from '../../hooks/useAction';
import { useDates } from '../../hooks/useDates';
import { useMarkRead } from '../../hooks/useMarkRead';
import { useSend } from '../../hooks/useSend';
import { reportCheer, reportReadMark } from '../../services/reports/reports';
import Avatar from '../common/Avatar';
import IconButton from '../common/IconButton';
import LinkedText from '../common/LinkedText';
import RecordCard from '../common/RecordCard';
import Stack from '../common/Stack';
import Text from '../common/Text';
import Answers from '../forms/Answers';
import Attachments from '../media/Attachments';
import { ifWrittenBy, reportStatus } from './reportLook';

/** A whole report. Once it `isSeen` by its recipient, its `stored` version counts as read. */
export default function ReportCard({ report, stored, isSeen, children }) {
  const { formatMoment } = useDates();
  const send = useSend();
  const me = useMe();
  const membersById = useMembersById();
  const { id: reportId, authorId, readerIds, cheeredIds = [], form, readAt } = report;
  const isUnread = stored?.recipientId === me.id && !stored.readAt;
  useMarkRead(isSeen && isUnread, reportReadMark, { reportId, revision: stored?.revision });
  const [cheer] = useAction(() => send(reportCheer, { report }));

  const hasCheered = cheeredIds.includes(me.id);
  const isOwn = authorId === me.id;
  const [author, ...readers] = [...new Set([authorId, ...readerIds])].map((id) =>
    nameOf(membersById.get(id)),
  );
  const parties = t('{author} to {recipient}', { author, recipient: formatList(readers) });
  const notes = [
    !isOwn && readers.length > 1 && parties,
    t('Written: {moment}', { moment: formatMoment(report.updatedAt) }),
    readAt && isOwn && t('Opened: {moment}', { moment: formatMoment(readAt) }),
    cheeredIds.length > 0 &&
      t('Thumbs-up from {names}', {
        names: listNames(cheeredIds.map((id) => membersById.get(id))),
      }),
  ];
  return (
    <RecordCard
      record={ifWrittenBy(me, report)}
      leading={<Avatar member={membersById.get(authorId)} />}
      title={isOwn ? formatPeriod(report) : author}
      subtitle={isOwn ? parties : formatPeriod(report)}
      status={reportStatus(report, me)}
    >
      {Boolean(form) && (
        <Answers
          fields={form.questions}
          answers={soundAnswersOf(report)}
          currency={form.currency}
        />
      )}
      {report.text !== '' && <LinkedText selectable text={report.text} />}
      <Attachments urls={[...report.imageUrls, ...report.voiceUrls]} />
      <Stack row>
        <Stack grow>
          <Text variant="caption" color="muted">
            {notes.filter(Boolean).join('\n')}
          </Text>
        </Stack>
        {!isOwn && (
          <IconButton
            icon={hasCheered ? mdiThumbUp : mdiThumbUpOutline}
            variant={hasCheered ? 'tinted' : 'plain'}
            label={hasCheered ? t('Take the thumbs-up back') : t('Give a thumbs-up')}
            onPress={cheer}
          />
        )}
      </Stack>
      {children}
    </RecordCard>
  );
}
