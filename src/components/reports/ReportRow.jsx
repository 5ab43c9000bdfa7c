import { nameOf } from '@muster/domain/directory/names';
import { formatPeriod, REPORT_TYPES } from '@muster/domain/reports/periods';
import { say, t } from '@muster/domain/words';
import { useMe, useMember } from '../../hooks/directory/usePeople';
import { useRouter } from '../../hooks/useRouter';
import ListRow from '../common/ListRow';
import PersonRow from '../common/PersonRow';
import RecordPill from '../common/RecordPill';
import { APP_LOOK } from './appLooks';
import { ifWrittenBy, reportStatus, reportTitle } from './reportLook';

export default function ReportRow({ report }) {
  const router = useRouter();
  const me = useMe();
  const recipient = useMember(report.recipientId);
  const row = {
    trailing: <RecordPill record={ifWrittenBy(me, report)} status={reportStatus(report, me)} />,
    onPress: () => router.open('Report', { reportId: report.id }),
  };

  if (report.authorId === me.id) {
    return (
      <ListRow
        {...APP_LOOK}
        title={formatPeriod(report)}
        subtitle={t('{report} to {name}', { report: reportTitle(report), name: nameOf(recipient) })}
        {...row}
      />
    );
  }
  return (
    <PersonRow
      memberId={report.authorId}
      subtitle={say([report.form?.name ?? REPORT_TYPES[report.type].label, formatPeriod(report)])}
      {...row}
    />
  );
}
