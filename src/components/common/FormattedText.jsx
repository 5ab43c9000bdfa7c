import { parseFormatting } from '@muster/domain/formatting';
import { Fragment, useMemo } from 'react';
import { View } from 'react-native';
import { makeStyles, space, weights } from '../../theme';
import { marks } from '../../theme/marks';
import { withLinks } from './LinkedText';
import Text from './Text';

/**
 * What a person wrote, with its bold, italics, strikes, code, lists and quotes. `renderWords(text)` gives
 * the children for each stretch that is not code.
 */
export default function FormattedText({ text, renderWords = withLinks, testID, ...props }) {
  const styles = useStyles();
  const blocks = useMemo(() => parseFormatting(text), [text]);

  function renderSpan({ text: words, isBold, isItalic, isStruck, isCode }, index) {
    const style = [
      isBold && styles.bold,
      isItalic && styles.italic,
      isBold && isItalic && styles.boldItalic,
      isStruck && styles.struck,
      isCode && styles.code,
    ];
    if (!style.some(Boolean)) return <Fragment key={index}>{renderWords(words)}</Fragment>;
    return (
      <Text key={index} variant="inherit" style={style}>
        {isCode ? words : renderWords(words)}
      </Text>
    );
  }

  function renderBlock({ type, bullet, isNested, spans }, index) {
    return (
      <View key={index} style={[styles[`${type}Block`], isNested && styles.nested]}>
        {type === 'item' && (
          <Text {...props} style={styles.bullet}>
            {bullet}
          </Text>
        )}
        <Text {...props} style={styles.words}>
          {spans.map(renderSpan)}
        </Text>
      </View>
    );
  }

  if (blocks.length === 1 && blocks[0].type === 'text')
    return (
      <Text testID={testID} {...props}>
        {blocks[0].spans.map(renderSpan)}
      </Text>
    );
  return (
    <View testID={testID} style={styles.blocks}>
      {blocks.map(renderBlock)}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  ...marks,
  bold: weights.bold,
  struck: { textDecorationLine: 'line-through' },
  code: { ...marks.code, borderRadius: space.xs, backgroundColor: colors.page },
  blocks: { gap: 2 },
  words: { flexShrink: 1 },
  itemBlock: { flexDirection: 'row', gap: 6 },
  nested: { paddingLeft: space.lg },
  bullet: { minWidth: space.md, flexShrink: 0, textAlign: 'right' },
  quoteBlock: { paddingLeft: space.sm, borderLeftWidth: 3, borderLeftColor: colors.border },
  codeBlock: {
    marginVertical: 2,
    padding: space.sm,
    borderRadius: space.sm,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.page,
  },
}));
