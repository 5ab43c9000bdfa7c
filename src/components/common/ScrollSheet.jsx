import { ScrollView, StyleSheet, View } from 'react-native';
import { space } from '../../theme';
import Sheet from './Sheet';

/** A sheet whose content scrolls when the keyboard or large text leaves it too little room. A `footer` stays. */
export default function ScrollSheet({ footer, children, ...sheet }) {
  return (
    <Sheet {...sheet}>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
        {children}
      </ScrollView>
      {Boolean(footer) && <View style={styles.footer}>{footer}</View>}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.lg, paddingBottom: space.sm, gap: space.lg },
  footer: { paddingHorizontal: space.lg, paddingVertical: space.sm },
});
