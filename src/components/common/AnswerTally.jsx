import { StyleSheet, View } from 'react-native';
import { radius, space, useTheme } from '../../theme';
import Stack from './Stack';
import Text from './Text';

/** How far a question to many has got. Each of `shares` is `{ tone, count }`. */
export default function AnswerTally({ title, shares, note }) {
  const { tones } = useTheme();
  return (
    <Stack gap="sm">
      <Text variant="title">{title}</Text>
      <Stack row gap="xs" aria-hidden>
        {shares
          .filter(({ count }) => count > 0)
          .map(({ tone, count }) => (
            <View
              key={tone}
              style={[styles.share, { flex: count, backgroundColor: tones[tone].ink }]}
            />
          ))}
      </Stack>
      {Boolean(note) && (
        <Text variant="caption" color="muted">
          {note}
        </Text>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  share: { minWidth: space.sm, height: space.sm, borderRadius: radius.round },
});
