import { mayAnnounce, PLAIN_CHOICES } from '@muster/domain/announcements/announcement';
import { announcementFormSchema } from '@muster/domain/announcements/schemas';
import { addDays, clockAt, dateAt, instantOf } from '@muster/domain/calendar';
import { pick } from '@muster/domain/edits';
import { LIMITS } from '@muster/domain/limits';
import { Refusal } from '@muster/domain/refusal';
import { hasRole } from '@muster/domain/roles';
import { t } from '@muster/domain/words';
import { useWatch } from 'react-hook-form';
import AudienceField from '../../components/common/form/AudienceField';
import ChoiceField from '../../components/common/form/ChoiceField';
import DateField from '../../components/common/form/DateField';
import FieldPair from '../../components/common/form/FieldPair';
import Form from '../../components/common/form/Form';
import TextField from '../../components/common/form/TextField';
import TickField from '../../components/common/form/TickField';
import RecordFormScreen from '../../components/common/RecordFormScreen';
import Unavailable from '../../components/common/Unavailable';
import PhotosField from '../../components/media/PhotosField';
import { useCompany, useMe } from '../../hooks/directory/usePeople';
import { useToday } from '../../hooks/useNow';
import { useRouter } from '../../hooks/useRouter';
import { useSaveRecord } from '../../hooks/useSaveRecord';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { savedAnnouncement } from '../../services/announcements/announcements';
import { deviceRegion } from '../../services/device/region';

const AGAIN = [
  { value: false, label: t('They still count') },
  { value: true, label: t('Ask everyone again') },
];

function valuesOf({ publishAt, lastDate, state, ...announcement }, today) {
  const { timeZone } = deviceRegion();
  return {
    ...pick(announcement, ['title', 'body', 'mediaUrls', 'chosen', 'isPinned', 'mustConfirm']),
    asksAgain: false,
    isLater: state === 'scheduled',
    publishDate: publishAt ? dateAt(publishAt, timeZone) : addDays(today, 1),
    publishTime: publishAt ? clockAt(publishAt, timeZone) : '09:00',
    hasEnd: lastDate !== null,
    lastDate: lastDate ?? addDays(today, 7),
  };
}

function contentOf({ isLater, publishDate, publishTime, hasEnd, lastDate, asksAgain, ...content }) {
  const publishAt = isLater ? instantOf(publishDate, publishTime, deviceRegion().timeZone) : null;
  if (isLater && publishAt <= Date.now())
    throw new Refusal(t('That time has already passed.'), { field: 'publishDate' });
  return {
    ...content,
    publishAt,
    lastDate: hasEnd ? lastDate : null,
    ...(asksAgain && { asksAgain }),
  };
}

function AnnouncementForm({ id: announcementId, live }) {
  const announcement = live.row;
  const router = useRouter();
  const today = useToday();
  const isAdmin = hasRole(useMe(), 'admin');
  const save = useSaveRecord(live);
  const form = useSchemaForm({
    schema: announcementFormSchema,
    defaults: valuesOf({ ...PLAIN_CHOICES, title: '', body: '' }, today),
    stored: announcement && valuesOf(announcement, today),
    draftKey: announcement ? `announcement/${announcementId}` : 'new-announcement',
    onSubmit: (values) =>
      save(savedAnnouncement, { announcementId, content: contentOf(values) }).then(router.back),
  });
  const { isLater, hasEnd, ...typed } = useWatch({ control: form.control });
  const isPublished = live.storedRows.some(({ state }) => state !== 'scheduled');
  const isReworded = ['title', 'body', 'mediaUrls'].some(
    (name) => String(typed[name]) !== String(announcement?.[name]),
  );
  const unpublishedLabel = isLater ? t('verb|Schedule') : t('Publish');

  return (
    <Form form={form} submitLabel={isPublished ? t('Save') : unpublishedLabel}>
      <TextField form={form} name="title" label={t('Title')} autoFocus={!announcement} />
      <TextField
        form={form}
        name="body"
        label={t('Text')}
        hint={t('You can use **bold**, lists and links, as in a chat.')}
        multiline
      />
      <PhotosField
        withFiles
        form={form}
        name="mediaUrls"
        label={t('Attachments')}
        most={LIMITS.recordPhotos}
      />
      <AudienceField
        form={form}
        name="chosen"
        label={t('Send to')}
        hint={!isAdmin && t('Of these, those who report to you get it.')}
      />
      <TickField form={form} name="mustConfirm" label={t('They must confirm it')} />
      {isPublished && announcement.mustConfirm && typed.mustConfirm && isReworded && (
        <ChoiceField
          form={form}
          name="asksAgain"
          label={t('Earlier confirmations')}
          options={AGAIN}
        />
      )}
      <TickField form={form} name="isPinned" label={t('Pin it to the top')} />
      {!isPublished && <TickField form={form} name="isLater" label={t('Publish it later')} />}
      {isLater && (
        <FieldPair>
          <DateField form={form} name="publishDate" label={t('Date')} />
          <DateField form={form} name="publishTime" label={t('Time')} mode="time" />
        </FieldPair>
      )}
      <TickField form={form} name="hasEnd" label={t('End it on a date')} />
      {hasEnd && (
        <DateField
          form={form}
          name="lastDate"
          label={t('Last day')}
          hint={t('After that, only you and admins see it.')}
        />
      )}
    </Form>
  );
}

export default function AnnouncementFormScreen({ announcementId }) {
  return (
    <RecordFormScreen
      title={announcementId ? t('Edit announcement') : t('New announcement')}
      collection="announcements"
      id={announcementId}
      Form={mayAnnounce(useMe(), useCompany()) ? AnnouncementForm : Unavailable}
    />
  );
}
