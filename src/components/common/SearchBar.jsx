import { StyleSheet, View } from 'react-native';
import { space } from '../../theme';
import SearchField from './SearchField';

/** A search field above a list that runs from edge to edge. */
export default function SearchBar(props) {
  return (
    <View style={styles.bar}>
      <SearchField {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: space.lg, paddingVertical: space.sm },
});
