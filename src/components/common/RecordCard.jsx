import { StyleSheet } from 'react-native';
import Card from './Card';
import Facts from './Facts';
import RecordPill from './RecordPill';
import Stack from './Stack';
import Text from './Text';

export default function RecordCard({
  record,
  leading,
  title,
  subtitle,
  status,
  facts = {},
  children,
}) {
  return (
    <Card padded>
      <Stack row style={styles.head}>
        {leading}
        <Stack gap="xs" grow>
          <Text role="heading" aria-level={2} variant="heading">
            {title}
          </Text>
          <Stack row wrap gap="sm">
            {Boolean(subtitle) && (
              <Text variant="caption" color="muted" style={styles.subtitle}>
                {subtitle}
              </Text>
            )}
            <RecordPill record={record} status={status} />
          </Stack>
        </Stack>
      </Stack>
      <Facts facts={facts} />
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  head: { alignItems: 'flex-start' },
  subtitle: { flexShrink: 1 },
});
