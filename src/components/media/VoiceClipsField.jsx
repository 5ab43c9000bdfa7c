import { mdiCheck, mdiClose } from '@mdi/js';
import { VOICE_SECONDS } from '@muster/domain/media/reference';
import { t } from '@muster/domain/words';
import { useController } from 'react-hook-form';
import Field from '../common/form/Field';
import IconButton from '../common/IconButton';
import Stack from '../common/Stack';
import Text from '../common/Text';
import VoicePlayer from './VoicePlayer';
import ClipRecorder from './ClipRecorder';

const DONE = { icon: mdiCheck, label: t('Keep the recording') };

/** Its value is a list of at most `most` media URLs. */
export default function VoiceClipsField({ form, name, label, most }) {
  const { field, fieldState } = useController({ control: form.control, name });
  const urls = field.value ?? [];
  const add = (url) => field.onChange([...(form.getValues(name) ?? []), url]);

  return (
    <Field
      label={label}
      hint={t('{part} of {whole}', { part: urls.length, whole: most })}
      error={fieldState.error}
    >
      {urls.map((url, index) => (
        <Stack key={url} row>
          <Stack grow>
            <VoicePlayer url={url} />
          </Stack>
          <IconButton
            icon={mdiClose}
            label={t('Remove clip {number}', { number: index + 1 })}
            onPress={() => field.onChange(urls.filter((other) => other !== url))}
          />
        </Stack>
      ))}
      {urls.length < most && (
        <ClipRecorder done={DONE} onClip={add}>
          <Text variant="small" color="muted">
            {t('Hold the microphone to record up to {count} seconds.', { count: VOICE_SECONDS })}
          </Text>
        </ClipRecorder>
      )}
    </Field>
  );
}
