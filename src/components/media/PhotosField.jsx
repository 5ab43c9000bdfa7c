import { mdiCameraPlusOutline } from '@mdi/js';
import { t } from '@muster/domain/words';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { ActivityIndicator } from 'react-native';
import { useAttach } from '../../hooks/media/useAttach';
import { makeStyles, radius } from '../../theme';
import Field from '../common/form/Field';
import Icon from '../common/Icon';
import Touchable from '../common/Touchable';
import AttachSheet from './AttachSheet';
import PhotoGrid, { TILE } from './PhotoGrid';

/** Its value is a list of at most `most` media URLs. */
export default function PhotosField({ form, name, label, most }) {
  const styles = useStyles();
  const { field, fieldState } = useController({ control: form.control, name });
  const [isChoosing, setIsChoosing] = useState(false);
  const read = () => form.getValues(name) ?? [];
  const [attach, isBusy] = useAttach({ most, read, write: field.onChange });
  const urls = field.value ?? [];

  return (
    <Field
      label={label}
      hint={t('{part} of {whole}', { part: urls.length, whole: most })}
      error={fieldState.error}
    >
      <PhotoGrid urls={urls} onRemove={(url) => field.onChange(urls.filter((one) => one !== url))}>
        {urls.length < most && (
          <Touchable
            label={t('Add photos')}
            disabled={isBusy}
            onPress={() => setIsChoosing(true)}
            style={styles.add}
          >
            {isBusy ? (
              <ActivityIndicator aria-hidden />
            ) : (
              <Icon path={mdiCameraPlusOutline} size={28} color="brand" />
            )}
          </Touchable>
        )}
      </PhotoGrid>
      {isChoosing && (
        <AttachSheet
          title={t('Add photos')}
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
