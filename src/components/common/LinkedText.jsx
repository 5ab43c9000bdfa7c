import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { useCompany } from '../../hooks/directory/usePeople';
import { linkProps } from '../../services/device/linkProps';
import { mayHoldLink, splitAtLinks } from '../../utils/links';
import Text from './Text';

export function Link({ text, address }) {
  return (
    <Text role="link" variant="inherit" color="blue" style={styles.link} {...linkProps(address)}>
      {text}
    </Text>
  );
}

// A bubble is drawn again at each step of its sending, and for each reaction.
const Links = memo(function Links({ text }) {
  return splitAtLinks(text, useCompany().country).map(({ text: part, address }, index) =>
    address ? <Link key={index} text={part} address={address} /> : part,
  );
});

/** The children of a Text: `text`, with its addresses and phone numbers made tappable. */
export const withLinks = (text) => (mayHoldLink(text) ? <Links text={text} /> : text);

/** What a person wrote. */
export default function LinkedText({ text, ...props }) {
  return <Text {...props}>{withLinks(text)}</Text>;
}

const styles = StyleSheet.create({ link: { textDecorationLine: 'underline' } });
