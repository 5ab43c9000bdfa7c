import { mdiDeleteOutline } from '@mdi/js';
import { nameOf } from '@muster/domain/directory/names';
import { hasRole } from '@muster/domain/roles';
import { t } from '@muster/domain/words';
import { useState } from 'react';
import Readership from '../../components/announcements/Readership';
import Avatar from '../../components/common/Avatar';
import ConfirmSheet from '../../components/common/ConfirmSheet';
import LinkedText from '../../components/common/LinkedText';
import RecordCard from '../../components/common/RecordCard';
import RecordScreen from '../../components/common/RecordScreen';
import { useIsUnread } from '../../hooks/announcements/useIsUnread';
import { useMe, useMember } from '../../hooks/directory/usePeople';
import { useDates } from '../../hooks/useDates';
import { useMarkRead } from '../../hooks/useMarkRead';
import { useRecord } from '../../hooks/useRecord';
import { useRouter } from '../../hooks/useRouter';
import {
  announcementReadMark,
  removeAnnouncement,
} from '../../services/announcements/announcements';

export default function AnnouncementScreen({ announcementId }) {
  const { formatMoment } = useDates();
  const router = useRouter();
  const live = useRecord('announcements', announcementId);
  const author = useMember(live.row?.authorId);
  const mayManage = hasRole(useMe(), 'admin') && live.storedRows.length > 0;
  const [isDeleting, setIsDeleting] = useState(false);
  useMarkRead(live.rows.some(useIsUnread(live.rows)), announcementReadMark, { announcementId });

  const actions = () => [
    mayManage && {
      icon: mdiDeleteOutline,
      label: t('Delete announcement'),
      onPress: () => setIsDeleting(true),
    },
  ];
  return (
    <RecordScreen
      title={t('Announcement')}
      live={live}
      sharedFrom="announcements"
      actions={actions}
    >
      {(announcement) => (
        <>
          <RecordCard
            record={announcement}
            leading={<Avatar member={author} />}
            title={announcement.title}
            subtitle={`${nameOf(author)}. ${formatMoment(announcement.publishedAt)}`}
          >
            <LinkedText selectable text={announcement.body} />
          </RecordCard>
          {mayManage && <Readership announcement={announcement} />}
          {isDeleting && (
            <ConfirmSheet
              title={t('Delete this announcement?')}
              message={t('It is removed for everyone.')}
              confirmLabel={t('Delete')}
              onConfirm={() => removeAnnouncement(announcementId).then(router.back)}
              onClose={() => setIsDeleting(false)}
            />
          )}
        </>
      )}
    </RecordScreen>
  );
}
