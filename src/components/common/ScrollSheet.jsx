import { ScrollView, StyleSheet } from 'react-native';
import { space } from '../../theme';
import Sheet from './Sheet';

/** A sheet whose content scrolls when the keyboard or large text leaves it too little room. */
export default function ScrollSheet({ children, ...sheet }) {
  return (
    <Sheet {...sheet}>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
        {children}
      </ScrollView>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.lg, paddingBottom: space.sm, gap: space.lg },
});
