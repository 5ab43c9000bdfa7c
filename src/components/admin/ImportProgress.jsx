import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ProgressBar } from 'react-native-paper';
import { useLive } from '../../hooks/useLive';
import { importQuery } from '../../redux/admin/queries';
import { radius, space } from '../../theme';
import Card from '../common/Card';
import Page from '../common/Page';
import Text from '../common/Text';

/** The server stores an import in steps, and counts them where this can see it. */
export default function ImportProgress() {
  const { row } = useLive(importQuery);
  const [share, setShare] = useState(0);
  // A finished count may be that of an earlier import.
  if (row && row.done < row.total && row.done / row.total > share) setShare(row.done / row.total);

  return (
    <Page>
      <Card padded>
        <Text variant="heading">Importing… {Math.round(share * 100)}%</Text>
        <View style={styles.track}>
          <ProgressBar aria-label="Import progress" progress={share} style={styles.track} />
        </View>
        <Text variant="small" color="muted">
          You can leave this screen. The import finishes by itself.
        </Text>
      </Card>
    </Page>
  );
}

const styles = StyleSheet.create({ track: { height: space.sm, borderRadius: radius.round } });
