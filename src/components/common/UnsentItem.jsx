import { mdiCloudUploadOutline } from '@mdi/js';
import { t } from '@muster/domain/words';
import { StyleSheet, View } from 'react-native';
import { useAction } from '../../hooks/useAction';
import { useDates } from '../../hooks/useDates';
import { useRouter } from '../../hooks/useRouter';
import { copyText } from '../../services/device/clipboard';
import { space } from '../../theme';
import Banner from './Banner';
import Button from './Button';
import ListRow from './ListRow';
import OutboxButtons from './OutboxButtons';
import RecordPill from './RecordPill';
import Stack from './Stack';
import Text from './Text';
import Attachments from '../media/Attachments';

/** `texts` are what was typed into it. It is mended by `onEdit`, or in the `form` that a route names. */
export default function UnsentItem({
  item,
  icon = mdiCloudUploadOutline,
  tone,
  title = t('Change'),
  subject,
  texts = [],
  form,
  onEdit,
}) {
  const router = useRouter();
  const words = texts.filter(Boolean).join('\n');
  const edit = form ? () => router.open(...form) : onEdit;
  const { formatMoment } = useDates();
  const [copy] = useAction(() => copyText(words), { success: t('Copied') });

  return (
    <View role="article" aria-label={title}>
      <ListRow
        icon={icon}
        tone={tone}
        title={title}
        subtitle={[subject, formatMoment(item.queuedAt)].filter(Boolean).join(' · ')}
        subtitleLines={2}
        trailing={<RecordPill record={{ outbox: item }} />}
      />
      <Stack gap="sm" style={styles.body}>
        {words !== '' && (
          <Text selectable numberOfLines={8}>
            {words}
          </Text>
        )}
        <Attachments urls={item.media?.urls ?? []} />
        <Banner message={item.reason} />
      </Stack>
      <OutboxButtons item={item}>
        {words !== '' && <Button variant="text" label={t('Copy')} onPress={copy} />}
        {Boolean(edit) && <Button variant="text" label={t('Edit')} onPress={edit} />}
      </OutboxButtons>
    </View>
  );
}

const styles = StyleSheet.create({ body: { paddingHorizontal: space.lg } });
