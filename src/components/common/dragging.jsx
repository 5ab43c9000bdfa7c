// A touch screen scrolls where a mouse would drag, so there these only hold their content.
import { StyleSheet, View } from 'react-native';

export const Draggable = ({ children }) => children;

export const DropZone = ({ children }) => <View style={styles.zone}>{children(false)}</View>;

const styles = StyleSheet.create({ zone: { flex: 1 } });
