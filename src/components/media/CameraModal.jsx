import { mdiCamera, mdiCameraFlipOutline } from '@mdi/js';
import { t } from '@muster/domain/words';
import { CameraView } from 'expo-camera';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAction } from '../../hooks/useAction';
import { usePermission } from '../../hooks/usePermission';
import { cameraPermission } from '../../services/media/pickers';
import { space } from '../../theme';
import { logWarning } from '../../utils/log';
import Banner from '../common/Banner';
import Button from '../common/Button';
import IconButton from '../common/IconButton';
import PermissionBanner from '../common/PermissionBanner';
import Stack from '../common/Stack';
import DarkModal from './DarkModal';

/** Asks for the camera, and gives `onTaken` one photo's source. */
export default function CameraModal({ facing: firstFacing = 'back', onTaken, onClose }) {
  const camera = useRef(null);
  const permission = usePermission(cameraPermission);
  const [facing, setFacing] = useState(firstFacing);
  const [isReady, setIsReady] = useState(false);
  const [failure, setFailure] = useState(null);

  function onError(error) {
    logWarning(error);
    setFailure(t('The camera is not working. Close other apps that use it, and try again.'));
  }

  const ask = useEffectEvent(() => permission.ask().catch(onError));
  useEffect(() => void ask(), []);

  const [shoot, isBusy] = useAction(
    async () => onTaken({ uri: (await camera.current.takePictureAsync()).uri }),
    { onError },
  );

  return (
    <DarkModal title={t('Camera')} onClose={onClose}>
      <PermissionBanner
        fullWidth
        permission={permission}
        message={t('The camera is off for Muster, so you cannot take a photo.')}
      />
      <Banner fullWidth message={failure} />
      <View style={styles.fill}>
        {permission.isGranted && (
          <CameraView
            ref={camera}
            facing={facing}
            onCameraReady={() => setIsReady(true)}
            onMountError={onError}
            style={styles.fill}
          />
        )}
      </View>
      <Stack row style={styles.buttons}>
        <Button
          icon={mdiCamera}
          label={t('Take the photo')}
          disabled={!isReady}
          isBusy={isBusy}
          onPress={shoot}
        />
        <IconButton
          icon={mdiCameraFlipOutline}
          label={t('Switch camera')}
          disabled={!isReady}
          onPress={() => setFacing(facing === 'back' ? 'front' : 'back')}
        />
      </Stack>
    </DarkModal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  buttons: { justifyContent: 'center', padding: space.lg },
});
