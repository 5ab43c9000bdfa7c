import { mdiChevronLeft, mdiChevronRight, mdiTrayArrowDown } from '@mdi/js';
import { describeMedia } from '@muster/domain/media/reference';
import { t } from '@muster/domain/words';
import { Image } from 'expo-image';
import { useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useMediaFile } from '../../hooks/media/useMediaFile';
import { useMediaUri } from '../../hooks/media/useMediaUri';
import { space } from '../../theme';
import Banner from '../common/Banner';
import IconButton from '../common/IconButton';
import Stack from '../common/Stack';
import DarkModal from './DarkModal';
import Zoomable from './Zoomable';

// Android cannot draw a picture of over 100 MB. A moving one may be larger than its URL says.
const MOST_PIXELS_DRAWN = 20_000_000;

/** Photos in full, beginning with `firstUrl`. The thumbnail stands in while one loads. */
export default function PhotoViewer({ urls, firstUrl, onClose }) {
  const [url, setUrl] = useState(firstUrl);
  const [stage, setStage] = useState({ width: 0, height: 0 });
  const full = useMediaUri(url);
  const small = useMediaUri(url, { isThumbnail: true });
  const { save } = useMediaFile(url);

  const index = urls.indexOf(url);
  if (index < 0) return null;

  const { width, height, isMoving } = describeMedia(url);
  const scale = Math.min(stage.width / width, stage.height / height);
  // A long screenshot is read at the width of the screen, or at its own if that is less.
  const readingZoom =
    Math.min(Math.max(stage.width / width, stage.height / height), 1) / scale || 1;
  const uri = full.uri ?? small.uri;
  const step = (by) => setUrl(urls[index + by] ?? url);
  const stepButton = (by, icon, label) =>
    urls.length > 1 && (
      <IconButton icon={icon} label={label} disabled={!urls[index + by]} onPress={() => step(by)} />
    );

  return (
    <DarkModal
      title={
        urls.length > 1
          ? t('Photo {number} of {count}', { number: index + 1, count: urls.length })
          : t('Photo')
      }
      onClose={onClose}
    >
      <Banner fullWidth message={full.error?.message} />
      <View style={styles.stage} onLayout={({ nativeEvent }) => setStage(nativeEvent.layout)}>
        <Zoomable
          key={url}
          size={{ width: width * scale, height: height * scale }}
          readingZoom={readingZoom}
          onStep={step}
        >
          {Boolean(uri) && (
            <Image
              source={{ uri }}
              accessibilityLabel={full.uri ? t('The photo in full') : t('A preview of the photo')}
              cachePolicy="memory"
              allowDownscaling={isMoving || width * height > MOST_PIXELS_DRAWN}
              style={StyleSheet.absoluteFill}
            />
          )}
        </Zoomable>
        {!full.uri && !full.error && (
          <ActivityIndicator
            aria-label={t('Loading')}
            size="large"
            style={StyleSheet.absoluteFill}
          />
        )}
      </View>
      <Stack row gap="xl" style={styles.buttons}>
        {stepButton(-1, mdiChevronLeft, t('Previous photo'))}
        <IconButton icon={mdiTrayArrowDown} label={t('Save')} disabled={!full.uri} onPress={save} />
        {stepButton(1, mdiChevronRight, t('Next photo'))}
      </Stack>
    </DarkModal>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, overflow: 'hidden' },
  buttons: { justifyContent: 'center', padding: space.sm },
});
