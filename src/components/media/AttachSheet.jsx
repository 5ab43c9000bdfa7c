import { mdiCameraOutline, mdiFileOutline, mdiHighDefinitionBox, mdiImageOutline } from '@mdi/js';
import { t } from '@muster/domain/words';
import { useState } from 'react';
import { pickFiles } from '../../services/media/pickers';
import { pickPhotos } from '../../services/media/pickPhotos';
import { prepareFile, preparePhoto } from '../../services/media/prepare';
import { tellFailure } from '../../utils/feedback';
import ListRow from '../common/ListRow';
import Sheet from '../common/Sheet';
import SwitchRow from '../common/SwitchRow';
import CameraModal from './CameraModal';

/**
 * Where to take up to `room` photos from or, `withFiles`, any files. It calls `onPick(prepare, sources)`.
 * It stays open under the system's picker, which iOS would otherwise close along with it.
 */
export default function AttachSheet({
  title,
  room,
  withFiles = false,
  facing,
  onPick,
  onClose,
  children,
}) {
  const [isCameraOpen, setIsCameraOpen] = useState(false);
  const [isOriginal, setIsOriginal] = useState(false);
  const prepareAsAsked = (scope, source) => preparePhoto(scope, source, { isOriginal });

  async function choose(pick, prepare) {
    const sources = await pick(room).catch(tellFailure);
    onClose();
    if (sources?.length > 0) onPick(prepare, sources);
  }

  // The two modals close one after the other, as iOS needs.
  async function onTaken(source) {
    setIsCameraOpen(false);
    await onPick(prepareAsAsked, [source]);
    onClose();
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <ListRow
        icon={mdiCameraOutline}
        tone="rose"
        title={t('Camera')}
        onPress={() => setIsCameraOpen(true)}
      />
      <ListRow
        icon={mdiImageOutline}
        tone="violet"
        title={t('Photo library')}
        onPress={() => choose(pickPhotos, prepareAsAsked)}
      />
      {withFiles && (
        <ListRow
          icon={mdiFileOutline}
          tone="blue"
          title={t('File')}
          onPress={() => choose(pickFiles, prepareFile)}
        />
      )}
      {children}
      {withFiles && (
        <SwitchRow
          icon={mdiHighDefinitionBox}
          tone="slate"
          title={t('Original quality')}
          subtitle={t('Full-size photos, still without their location')}
          value={isOriginal}
          onChange={setIsOriginal}
        />
      )}
      {isCameraOpen && (
        <CameraModal facing={facing} onTaken={onTaken} onClose={() => setIsCameraOpen(false)} />
      )}
    </Sheet>
  );
}
