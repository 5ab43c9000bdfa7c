import { mdiMapMarkerOutline, mdiPencilOutline, mdiTrashCanOutline } from '@mdi/js';
import { nameOf } from '@muster/domain/directory/names';
import { t } from '@muster/domain/words';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useMe, useMembersById } from '../../hooks/directory/usePeople';
import { useDates } from '../../hooks/useDates';
import { editActivity, removeActivity } from '../../services/sales/activities';
import { space } from '../../theme';
import MapView from '../attendance/MapView';
import Card from '../common/Card';
import ConfirmRow from '../common/ConfirmRow';
import { Fact } from '../common/Facts';
import IconButton from '../common/IconButton';
import LinkedText from '../common/LinkedText';
import ListRow from '../common/ListRow';
import RecordPill from '../common/RecordPill';
import SendFailure from '../common/SendFailure';
import Sheet from '../common/Sheet';
import Stack from '../common/Stack';
import Text from '../common/Text';
import Signature from '../forms/Signature';
import Attachments from '../media/Attachments';
import { ACTIVITY_LOOKS } from './activityLook';
import ActivitySheet from './ActivitySheet';

const describe = (position) =>
  position
    ? `${position.lat.toFixed(5)}, ${position.lng.toFixed(5)}`
    : t('No position was recorded');

function PositionSheet({ activity: { arrival, departure }, onClose }) {
  return (
    <Sheet padded title={t('Where it was')} onClose={onClose}>
      <MapView stops={[arrival, departure]} />
      <Text selectable>{t('1. Arrived: {position}', { position: describe(arrival) })}</Text>
      <Text selectable>{t('2. Left: {position}', { position: describe(departure) })}</Text>
    </Sheet>
  );
}

function EditSheet({ activity: { id, kind, text }, onClose }) {
  return (
    <ActivitySheet
      title={t('Change this entry')}
      kind={kind}
      text={text}
      draftKey={id}
      onSave={(typed) => editActivity({ activityId: id, text: typed })}
      onClose={onClose}
    >
      <Card>
        <ConfirmRow
          icon={mdiTrashCanOutline}
          title={t('Delete')}
          question={t('Delete this entry?')}
          message={t('It is removed from the history for everyone.')}
          onConfirm={() => removeActivity(id)}
        />
      </Card>
    </ActivitySheet>
  );
}

export default function Activity({ activity }) {
  const { kind, authorId, toId, at, editedAt, text, mediaUrls, signature, outbox } = activity;
  const { formatMoment } = useDates();
  const membersById = useMembersById();
  const isTypedByMe = useMe().id === authorId && Boolean(activity.clientId);
  const [sheet, setSheet] = useState(null);
  const { titleOf, ...look } = ACTIVITY_LOOKS[kind];
  const hasBody = Boolean(text || signature || outbox?.reason) || mediaUrls.length > 0;
  const opener = (icon, label, name) => (
    <IconButton icon={icon} size={20} label={label} onPress={() => setSheet(name)} />
  );

  return (
    <View role="article">
      <ListRow
        {...look}
        title={titleOf(activity, nameOf(membersById.get(toId)))}
        subtitle={[nameOf(membersById.get(authorId)), formatMoment(at), editedAt && t('Edited')]
          .filter(Boolean)
          .join(' · ')}
        subtitleLines={2}
        trailing={<RecordPill record={activity} />}
        buttons={
          <Stack row gap={null}>
            {Boolean(activity.arrival ?? activity.departure) &&
              opener(mdiMapMarkerOutline, t('Where it was'), 'map')}
            {isTypedByMe && opener(mdiPencilOutline, t('Change this entry'), 'edit')}
          </Stack>
        }
      />
      {hasBody && (
        <Stack gap="sm" style={styles.body}>
          {text !== '' && <LinkedText selectable text={text} />}
          <Attachments urls={mediaUrls} />
          <Fact
            label={t('Signature')}
            value={signature ? <Signature {...signature} label={t('Signature')} /> : null}
          />
          <SendFailure outbox={outbox} />
        </Stack>
      )}
      {sheet === 'map' && <PositionSheet activity={activity} onClose={() => setSheet(null)} />}
      {sheet === 'edit' && <EditSheet activity={activity} onClose={() => setSheet(null)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  body: { paddingHorizontal: space.lg, paddingBottom: space.md },
});
