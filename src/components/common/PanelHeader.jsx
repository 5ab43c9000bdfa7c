import { mdiClose } from '@mdi/js';
import { t } from '@muster/domain/words';
import { StyleSheet } from 'react-native';
import { space } from '../../theme';
import IconButton from './IconButton';
import Stack from './Stack';
import Text from './Text';

export default function PanelHeader({ title, onClose }) {
  return (
    <Stack row style={styles.header}>
      <Text role="heading" aria-level={2} variant="heading" numberOfLines={2} style={styles.title}>
        {title}
      </Text>
      <IconButton icon={mdiClose} label={t('Close')} onPress={onClose} />
    </Stack>
  );
}

const styles = StyleSheet.create({
  header: { paddingLeft: space.lg, paddingRight: space.sm, paddingVertical: space.sm },
  title: { flex: 1 },
});
