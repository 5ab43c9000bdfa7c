import { mdiCameraOutline, mdiPaperclip } from '@mdi/js';
import { t } from '@muster/domain/words';
import { useState } from 'react';
import { preparePhoto } from '../../services/media/prepare';
import IconButton from '../common/IconButton';
import AttachSheet from '../media/AttachSheet';
import CameraModal from '../media/CameraModal';

export default function AttachButtons({ composer: { hasWords, room, attach } }) {
  const [opened, setOpened] = useState(null);
  const onClose = () => setOpened(null);

  function onTaken(source) {
    onClose();
    attach(preparePhoto, [source]);
  }

  return (
    <>
      <IconButton
        icon={mdiPaperclip}
        size={22}
        label={t('Attach')}
        onPress={() => setOpened('sheet')}
      />
      {!hasWords && (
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
          room={Math.max(room, 1)}
          onPick={attach}
          onClose={onClose}
        />
      )}
      {opened === 'camera' && <CameraModal onTaken={onTaken} onClose={onClose} />}
    </>
  );
}
