import { StyleSheet } from 'react-native';
import { space } from '../../theme';
import Stack from './Stack';
import Text from './Text';

export default function Section({ title, trailing, children }) {
  return (
    <Stack gap="sm">
      <Stack row style={styles.head}>
        <Text role="heading" aria-level={2} weight="bold" style={styles.title}>
          {title}
        </Text>
        {trailing}
      </Stack>
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({ head: { paddingHorizontal: space.xs }, title: { flex: 1 } });
