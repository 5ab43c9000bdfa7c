import { mdiChatOutline, mdiFileDocumentOutline, mdiImageOutline, mdiLinkVariant } from '@mdi/js';
import { mediaUrlsOf } from '@muster/domain/chat/conversation';
import { firstNameOf } from '@muster/domain/directory/names';
import { chunk } from '@muster/domain/lists';
import { formatBytes } from '@muster/domain/media/format';
import { describeMedia } from '@muster/domain/media/reference';
import { t } from '@muster/domain/words';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useMessageSearch } from '../../hooks/chat/useMessageSearch';
import { useMember } from '../../hooks/directory/usePeople';
import { useMediaFile } from '../../hooks/media/useMediaFile';
import { useDates } from '../../hooks/useDates';
import { openLink } from '../../services/device/openLink';
import { space } from '../../theme';
import { webLinksIn } from '../../utils/links';
import IconButton from '../common/IconButton';
import ListRow from '../common/ListRow';
import Segmented from '../common/Segmented';
import PhotoViewer from '../media/PhotoViewer';
import Thumbnail from '../media/Thumbnail';
import HitList from './HitList';

const PHOTOS_PER_ROW = 3;

function SharedRow({ message, detail, showMessage, ...row }) {
  const { formatRecent } = useDates();
  const facts = [detail, firstNameOf(useMember(message.senderId)), formatRecent(message.sentAt)];
  return (
    <ListRow
      tone="blue"
      subtitle={facts.filter(Boolean).join(' · ')}
      buttons={
        <IconButton
          icon={mdiChatOutline}
          size={20}
          label={t('Show in the chat')}
          onPress={() => showMessage(message)}
        />
      }
      {...row}
    />
  );
}

function FileRow({ message, ...props }) {
  const { name, size } = describeMedia(message.mediaUrl);
  const { open, progress } = useMediaFile(message.mediaUrl);
  const detail =
    progress === null ? formatBytes(size) : t('Loading {progress, number, percent}', { progress });
  return (
    <SharedRow
      message={message}
      icon={mdiFileDocumentOutline}
      title={name}
      detail={detail}
      onPress={open}
      {...props}
    />
  );
}

const Files = ({ messages, showMessage, ...list }) => (
  <HitList
    rows={messages}
    renderRow={(message) => <FileRow message={message} showMessage={showMessage} />}
    {...list}
  />
);

function Links({ messages, showMessage, ...list }) {
  const rows = messages.flatMap((message) =>
    webLinksIn(message.body).map((link, index) => ({
      id: `${message.id}/${index}`,
      message,
      ...link,
    })),
  );
  const renderLink = ({ message, text, address }) => (
    <SharedRow
      role="link"
      message={message}
      icon={mdiLinkVariant}
      title={text}
      showMessage={showMessage}
      onPress={() => openLink(address)}
    />
  );
  return <HitList rows={rows} renderRow={renderLink} {...list} />;
}

function Photos({ messages, showMessage, ...list }) {
  const [openUrl, setOpenUrl] = useState(null);
  const urls = messages.flatMap(mediaUrlsOf);
  const renderPhoto = (url) => (
    <View key={url} style={styles.cell}>
      <Thumbnail
        url={url}
        label={t('Photo {number}', { number: urls.indexOf(url) + 1 })}
        onPress={() => setOpenUrl(url)}
        style={styles.photo}
      />
    </View>
  );

  return (
    <>
      <HitList
        rows={chunk(urls, PHOTOS_PER_ROW).map((cells) => ({ id: cells[0], cells }))}
        rowHeight={110}
        renderRow={({ cells }) => <View style={styles.photos}>{cells.map(renderPhoto)}</View>}
        {...list}
      />
      {openUrl !== null && (
        <PhotoViewer urls={urls} firstUrl={openUrl} onClose={() => setOpenUrl(null)} />
      )}
    </>
  );
}

const TABS = [
  {
    value: 'image',
    label: t('Photos'),
    Content: Photos,
    icon: mdiImageOutline,
    title: t('No photos yet'),
  },
  {
    value: 'file',
    label: t('Files'),
    Content: Files,
    icon: mdiFileDocumentOutline,
    title: t('No files yet'),
  },
  {
    value: 'link',
    label: t('Links'),
    Content: Links,
    icon: mdiLinkVariant,
    title: t('No links yet'),
  },
];

/** The photos, files and links of a chat and its threads, newest first. */
export default function ChatShelf({ conversation: { id, recalledIds = [] }, showMessage }) {
  const [kind, setKind] = useState('image');
  const search = useMessageSearch({ kind }, id);
  const { Content, icon, title } = TABS.find(({ value }) => value === kind);

  return (
    <>
      <Segmented options={TABS} value={kind} onChange={setKind} style={styles.tabs} />
      <Content
        search={search}
        messages={search.hits.filter((message) => !recalledIds.includes(message.id))}
        emptiness={{ icon, title, message: t('Those that are sent in this chat gather here.') }}
        showMessage={showMessage}
      />
    </>
  );
}

const styles = StyleSheet.create({
  tabs: { marginHorizontal: space.lg, marginBottom: space.sm },
  photos: { flexDirection: 'row', paddingHorizontal: 14 },
  cell: { width: `${100 / PHOTOS_PER_ROW}%`, padding: 2 },
  photo: { aspectRatio: 1 },
});
