import { Image, StyleSheet } from 'react-native';
import { useMediaUri } from '../../hooks/media/useMediaUri';

/** Covers the initials once it has loaded. React Native's own Image keeps the first bundle small. */
export default function AvatarPhoto({ url }) {
  const { uri } = useMediaUri(url, { isThumbnail: true });
  return uri ? <Image source={{ uri }} style={StyleSheet.absoluteFill} /> : null;
}
