import { View } from 'react-native';
import { space } from '../../theme';

// Beyond this, a narrow phone would have no room left for the name.
const DEEPEST_SHOWN = 3;

export default function Indent({ depth, children }) {
  return <View style={{ paddingLeft: Math.min(depth, DEEPEST_SHOWN) * space.xl }}>{children}</View>;
}
