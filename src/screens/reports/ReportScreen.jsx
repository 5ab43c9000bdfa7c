import { mdiPencilOutline } from '@mdi/js';
import { t } from '@muster/domain/words';
import Comments from '../../components/comments/Comments';
import Columns from '../../components/common/Columns';
import RecordScreen from '../../components/common/RecordScreen';
import ReportCard from '../../components/reports/ReportCard';
import { reportTitle } from '../../components/reports/reportLook';
import { useMe } from '../../hooks/directory/usePeople';
import { useRecord } from '../../hooks/useRecord';
import { useRouter } from '../../hooks/useRouter';

export default function ReportScreen({ reportId }) {
  const router = useRouter();
  const me = useMe();
  const live = useRecord('reports', reportId);

  const actions = ({ authorId, type, periodStart, readAt }) => [
    authorId === me.id &&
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
          <ReportCard isSeen report={report} stored={live.storedRows[0]} />
        </Columns>
      )}
    </RecordScreen>
  );
}
