import { Text as NativeText, StyleSheet } from 'react-native';
import { colorOf, makeStyles, typography, weights } from '../../theme';

/** `color` names a palette colour or a tone. Within another text, the `variant` 'inherit' keeps its type. */
export default function Text({
  variant = 'body',
  weight,
  color = 'text',
  centered = false,
  style,
  ...props
}) {
  const colors = useColors();
  const styling = [
    styles.shrinkable,
    styles[variant],
    styles[weight],
    colors[color],
    centered && styles.centered,
    style,
  ];
  return <NativeText style={styling} {...props} />;
}

const useColors = makeStyles((theme) => {
  const names = ['text', 'muted', 'onSolid', 'onBrand', ...Object.keys(theme.tones)];
  return Object.fromEntries(names.map((name) => [name, { color: colorOf(theme, name) }]));
});

const styles = StyleSheet.create({
  ...typography,
  ...weights,
  centered: { textAlign: 'center' },
  // In a row, a browser would keep a text as wide as its longest word.
  shrinkable: { minWidth: 0 },
});
