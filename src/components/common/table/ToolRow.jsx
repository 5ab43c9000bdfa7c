import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import Stack from '../Stack';

/** The controls above a table or a board. `last` stands at the far end. */
export default function ToolRow({ last, children }) {
  return (
    <Stack row wrap>
      {Children.map(children, (tool) => tool && <View style={styles.tool}>{tool}</View>)}
      {Boolean(last) && <View style={styles.last}>{last}</View>}
    </Stack>
  );
}

const styles = StyleSheet.create({
  tool: { minWidth: 260 },
  last: { width: 260, marginLeft: 'auto' },
});
