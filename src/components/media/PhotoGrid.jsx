import { t } from '@muster/domain/words';
import { useState } from 'react';
import { View } from 'react-native';
import Stack from '../common/Stack';
import PhotoViewer from './PhotoViewer';
import RemoveButton from './RemoveButton';
import Thumbnail from './Thumbnail';

export const TILE = { width: 96, height: 96 };

/** Thumbnails that open the viewer. With `onRemove`, each has a cross. `children` are further tiles. */
export default function PhotoGrid({ urls, onRemove, wrap = true, children }) {
  const [openUrl, setOpenUrl] = useState(null);
  if (urls.length === 0 && !children) return null;

  return (
    <Stack row wrap={wrap} gap="sm">
      {urls.map((url, index) => (
        <View key={url}>
          <Thumbnail
            url={url}
            label={t('Photo {number}', { number: index + 1 })}
            onPress={() => setOpenUrl(url)}
            style={TILE}
          />
          {Boolean(onRemove) && (
            <RemoveButton
              label={t('Remove photo {number}', { number: index + 1 })}
              onPress={() => onRemove(url)}
            />
          )}
        </View>
      ))}
      {children}
      {openUrl !== null && (
        <PhotoViewer
          key={openUrl}
          urls={urls}
          firstUrl={openUrl}
          onClose={() => setOpenUrl(null)}
        />
      )}
    </Stack>
  );
}
