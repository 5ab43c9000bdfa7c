import { tokenize } from 'linkifyjs';
import { StyleSheet } from 'react-native';
import { linkProps } from '../../services/device/linkProps';
import Text from './Text';

const SAFE_ADDRESS = /^(https?|mailto):/i;

// The tokenizer takes a moment to set itself up, and most texts hold nothing like an address.
const MAY_HOLD_LINK = /\S\.\S|:\/\//;

/** The children of a Text: `text`, with its web and mail addresses made tappable. */
export function withLinks(text) {
  if (!MAY_HOLD_LINK.test(text)) return text;
  return tokenize(text).map((token, index) => {
    const address = token.isLink ? token.toHref('https') : '';
    if (!SAFE_ADDRESS.test(address)) return token.toString();
    return (
      <Text key={index} role="link" color="blue" style={styles.link} {...linkProps(address)}>
        {token.toString()}
      </Text>
    );
  });
}

/** What a person wrote. */
export default function LinkedText({ text, ...props }) {
  return <Text {...props}>{withLinks(text)}</Text>;
}

const styles = StyleSheet.create({ link: { textDecorationLine: 'underline' } });
