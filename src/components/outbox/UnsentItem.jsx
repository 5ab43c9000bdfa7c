import { StyleSheet, View } from 'react-native';
import { useAction } from '../../hooks/useAction';
import { useDates } from '../../hooks/useDates';
import { copyText } from '../../services/device/clipboard';
import { space } from '../../theme';
import Banner from '../common/Banner';
import Button from '../common/Button';
import ListRow from '../common/ListRow';
import OutboxButtons from '../common/OutboxButtons';
import RecordPill from '../common/RecordPill';
import Stack from '../common/Stack';
import Text from '../common/Text';
import Attachments from '../media/Attachments';

export default function UnsentItem({ item, icon, tone, title, subject, words, onEdit }) {
  const { formatMoment } = useDates();
  const [copy] = useAction(() => copyText(words), { success: 'Copied' });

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
        {words !== '' && <Button variant="text" label="Copy" onPress={copy} />}
        {Boolean(onEdit) && <Button variant="text" label="Edit" onPress={onEdit} />}
      </OutboxButtons>
    </View>
  );
}

const styles = StyleSheet.create({ body: { paddingHorizontal: space.lg } });
