import { mdiPencilOutline } from '@mdi/js';
import { nameOf } from '@muster/domain/directory/names';
import { formatPeriod } from '@muster/domain/reports/periods';
import { t } from '@muster/domain/words';
import Comments from '../../components/comments/Comments';
import Avatar from '../../components/common/Avatar';
import Columns from '../../components/common/Columns';
import LinkedText from '../../components/common/LinkedText';
import RecordCard from '../../components/common/RecordCard';
import RecordScreen from '../../components/common/RecordScreen';
import Text from '../../components/common/Text';
import PhotoGrid from '../../components/media/PhotoGrid';
import VoicePlayer from '../../components/media/VoicePlayer';
import { ifWrittenBy, reportStatus, reportTitle } from '../../components/reports/reportLook';
import { useMe, useMember } from '../../hooks/directory/usePeople';
import { useDates } from '../../hooks/useDates';
import { useMarkRead } from '../../hooks/useMarkRead';
import { useRecord } from '../../hooks/useRecord';
import { useRouter } from '../../hooks/useRouter';
import { reportReadMark } from '../../services/reports/reports';

export default function ReportScreen({ reportId }) {
  const { formatMoment } = useDates();
  const router = useRouter();
  const me = useMe();
  const live = useRecord('reports', reportId);
  const author = useMember(live.row?.authorId);
  const recipient = useMember(live.row?.recipientId);
  const { readAt: storedReadAt, revision } = live.storedRows[0] ?? {};
  useMarkRead(recipient === me && !storedReadAt, reportReadMark, { reportId, revision });

  const actions = ({ type, periodStart, readAt }) => [
    author === me &&
      !readAt && {
        icon: mdiPencilOutline,
        label: t('Edit'),
        onPress: () => router.open('WriteReport', { type, periodStart }),
      },
  ];
  return (
    <RecordScreen
      title={live.row ? reportTitle(live.row) : t('Report')}
      live={live}
      actions={actions}
    >
      {(report) => (
        <Columns second={<Comments parentType="report" live={live} />}>
          <RecordCard
            record={ifWrittenBy(me, report)}
            leading={<Avatar member={author} />}
            title={formatPeriod(report)}
            subtitle={t('{author} to {recipient}', {
              author: nameOf(author),
              recipient: nameOf(recipient),
            })}
            status={reportStatus(report)}
          >
            {report.text !== '' && <LinkedText selectable text={report.text} />}
            <PhotoGrid urls={report.imageUrls} />
            {report.voiceUrls.map((url) => (
              <VoicePlayer key={url} url={url} />
            ))}
            <Text variant="caption" color="muted">
              {t('Written: {moment}', { moment: formatMoment(report.updatedAt) })}
              {Boolean(report.readAt) &&
                `\n${t('Opened: {moment}', { moment: formatMoment(report.readAt) })}`}
            </Text>
          </RecordCard>
        </Columns>
      )}
    </RecordScreen>
  );
}
