import { mdiCameraPlusOutline, mdiClose, mdiPaperclipPlus } from '@mdi/js';
import { t } from '@muster/domain/words';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { ActivityIndicator } from 'react-native';
import { useAttach } from '../../hooks/media/useAttach';
import { makeStyles, radius } from '../../theme';
import Field from '../common/form/Field';
import Icon from '../common/Icon';
import Touchable from '../common/Touchable';
import { urlsOfKind } from './Attachments';
import AttachSheet from './AttachSheet';
import FileCard from './FileCard';
import PhotoGrid, { TILE } from './PhotoGrid';

/** Its value is a list of at most `most` media URLs: photos and, `withFiles`, any files. */
export default function PhotosField({ form, name, label, most, withFiles = false, hint }) {
  const styles = useStyles();
  const { field, fieldState } = useController({ control: form.control, name });
  const [isChoosing, setIsChoosing] = useState(false);
  const read = () => form.getValues(name) ?? [];
  const [attach, isBusy] = useAttach({ most, read, write: field.onChange });
  const urls = field.value ?? [];
  const remove = (url) => field.onChange(urls.filter((one) => one !== url));
  const adding = withFiles ? t('Add photos or files') : t('Add photos');

  return (
    <Field
      label={label}
      hint={hint || t('{part} of {whole}', { part: urls.length, whole: most })}
      error={fieldState.error}
    >
      <PhotoGrid urls={urlsOfKind(urls, 'image')} onRemove={remove}>
        {urls.length < most && (
          <Touchable
            label={adding}
            disabled={isBusy}
            onPress={() => setIsChoosing(true)}
            style={styles.add}
          >
            {isBusy ? (
              <ActivityIndicator aria-hidden />
            ) : (
              <Icon
                path={withFiles ? mdiPaperclipPlus : mdiCameraPlusOutline}
                size={28}
                color="brand"
              />
            )}
          </Touchable>
        )}
      </PhotoGrid>
      {urlsOfKind(urls, 'file').map((url) => (
        <FileCard
          key={url}
          url={url}
          action={{ icon: mdiClose, label: t('Remove'), onPress: () => remove(url) }}
        />
      ))}
      {isChoosing && (
        <AttachSheet
          title={adding}
          withFiles={withFiles}
          room={most - urls.length}
          onPick={attach}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </Field>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  add: {
    ...TILE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.field,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.border,
  },
}));
