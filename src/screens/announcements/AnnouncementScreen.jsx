import { mdiCheck, mdiCheckAll, mdiDeleteOutline, mdiPencilOutline } from '@mdi/js';
import { hasConfirmed, mayAnnounce, mayManage } from '@muster/domain/announcements/announcement';
import { formatDate } from '@muster/domain/calendar';
import { nameOf } from '@muster/domain/directory/names';
import { t } from '@muster/domain/words';
import { useState } from 'react';
import { announcementStatus } from '../../components/announcements/announcementLook';
import Readership from '../../components/announcements/Readership';
import Avatar from '../../components/common/Avatar';
import Banner from '../../components/common/Banner';
import Button from '../../components/common/Button';
import ConfirmSheet from '../../components/common/ConfirmSheet';
import FormattedText from '../../components/common/FormattedText';
import RecordCard from '../../components/common/RecordCard';
import RecordScreen from '../../components/common/RecordScreen';
import SendFailure from '../../components/common/SendFailure';
import Text from '../../components/common/Text';
import Attachments from '../../components/media/Attachments';
import { useOwed } from '../../hooks/announcements/useOwed';
import { useAudience } from '../../hooks/directory/useAudience';
import { useCompany, useMe, useMember } from '../../hooks/directory/usePeople';
import { useAction } from '../../hooks/useAction';
import { useDates } from '../../hooks/useDates';
import { useMarkRead } from '../../hooks/useMarkRead';
import { useRecord } from '../../hooks/useRecord';
import { useRouter } from '../../hooks/useRouter';
import { useSend } from '../../hooks/useSend';
import {
  announcementReadMark,
  confirmation,
  removeAnnouncement,
} from '../../services/announcements/announcements';

function Notice({ announcement }) {
  const { formatMoment } = useDates();
  const send = useSend();
  const { id: announcementId, version, lastDate } = announcement;
  const author = useMember(announcement.authorId);
  const audience = useAudience(announcement.chosen);
  const { owedFor, markOf } = useOwed([announcement]);
  const [owed, mark] = [owedFor(announcement), markOf(announcement)];
  useMarkRead(owed !== null && !mark, announcementReadMark, { announcementId });
  const [confirm] = useAction(() => send(confirmation, { announcementId, version }));

  const notes = [
    announcement.isForTeam
      ? t('For: {audience}, in the team of {name}', {
          audience: audience.name,
          name: nameOf(author),
        })
      : t('For: {audience}', { audience: audience.name }),
    lastDate && t('Until {date}', { date: formatDate(lastDate) }),
    version > 1 && t('Edited, version {version}', { version }),
  ];
  return (
    <>
      <RecordCard
        record={announcement}
        leading={<Avatar member={author} />}
        title={announcement.title}
        subtitle={`${nameOf(author)}. ${formatMoment(announcement.publishedAt)}`}
        status={announcementStatus(announcement)}
      >
        <FormattedText selectable text={announcement.body} />
        <Attachments urls={announcement.mediaUrls} />
        <Text variant="caption" color="muted">
          {notes.filter(Boolean).join(' · ')}
        </Text>
      </RecordCard>
      {owed === 'confirm' && (
        <>
          <Banner
            tone="amber"
            message={mark?.confirmedVersion > 0 && t('It has changed since you confirmed it.')}
          />
          <Button icon={mdiCheck} label={t('I have read and understood this')} onPress={confirm} />
        </>
      )}
      <SendFailure outbox={mark?.outbox} />
      {hasConfirmed(announcement, mark) && mark.outbox?.status !== 'failed' && (
        <Banner tone="green" icon={mdiCheckAll} message={t('You have confirmed this.')} />
      )}
    </>
  );
}

export default function AnnouncementScreen({ announcementId }) {
  const router = useRouter();
  const me = useMe();
  const mayEdit = mayAnnounce(me, useCompany());
  const live = useRecord('announcements', announcementId);
  // Its roll is written as it is published, and a listener that races that write can miss it.
  const isPublished = live.storedRows.some(({ state }) => state !== 'scheduled');
  const isManager = live.storedRows.some((announcement) => mayManage(announcement, me));
  const [isDeleting, setIsDeleting] = useState(false);

  const actions = (announcement) => [
    mayEdit &&
      mayManage(announcement, me) && {
        icon: mdiPencilOutline,
        label: t('Edit'),
        onPress: () => router.open('EditAnnouncement', { announcementId }),
      },
    isManager && {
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
          <Notice announcement={announcement} />
          {isManager && isPublished && <Readership announcement={announcement} />}
          {isDeleting && (
            <ConfirmSheet
              title={t('Delete this announcement?')}
              message={
                announcement.mustConfirm
                  ? t('It is removed for everyone, with the record of who confirmed it.')
                  : t('It is removed for everyone.')
              }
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
