import { mdiCameraOutline, mdiPaperclip, mdiPoll } from '@mdi/js';
import { t } from '@muster/domain/words';
import { useState } from 'react';
import { preparePhoto } from '../../services/media/prepare';
import { afterClosing } from '../common/ActionSheet';
import IconButton from '../common/IconButton';
import ListRow from '../common/ListRow';
import AttachSheet from '../media/AttachSheet';
import CameraModal from '../media/CameraModal';
import PollSheet from './PollSheet';

export default function AttachButtons({ conversation, composer, onSent }) {
  const { isBlank, spareCount, attach, sendContent } = composer;
  const [opened, setOpened] = useState(null);
  const onClose = () => setOpened(null);

  function onTaken(source) {
    onClose();
    attach(preparePhoto, [source]);
  }

  function startPoll() {
    onClose();
    afterClosing(() => setOpened('poll'));
  }

  return (
    <>
      <IconButton
        icon={mdiPaperclip}
        size={22}
        label={t('Attach')}
        onPress={() => setOpened('sheet')}
      />
      {isBlank && (
        <IconButton
          icon={mdiCameraOutline}
          size={22}
          label={t('Take a photo')}
          onPress={() => setOpened('camera')}
        />
      )}
      {opened === 'sheet' && (
        <AttachSheet
          withFiles
          title={t('Attach')}
          room={Math.max(spareCount, 1)}
          onPick={attach}
          onClose={onClose}
        >
          {conversation.type !== 'direct' && (
            <ListRow icon={mdiPoll} tone="amber" title={t('Poll')} onPress={startPoll} />
          )}
        </AttachSheet>
      )}
      {opened === 'camera' && <CameraModal onTaken={onTaken} onClose={onClose} />}
      {opened === 'poll' && (
        <PollSheet
          conversationId={conversation.id}
          sendContent={(poll) => sendContent(poll).then(onSent)}
          onClose={onClose}
        />
      )}
    </>
  );
}
