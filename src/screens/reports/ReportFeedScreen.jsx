import { SECOND } from '@muster/domain/time';
import { t } from '@muster/domain/words';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { CommentThread } from '../../components/comments/Comments';
import BlankSlate from '../../components/common/BlankSlate';
import { KeyboardAvoidingView } from '../../components/common/keyboard';
import LiveList from '../../components/common/LiveList';
import Screen from '../../components/common/Screen';
import { APP_LOOK } from '../../components/reports/appLooks';
import ReportCard from '../../components/reports/ReportCard';
import { useHeldFor } from '../../hooks/useHeldFor';
import { useIdsOnScreen } from '../../hooks/useIdsOnScreen';
import { useIsInView } from '../../hooks/useIsInView';
import { useLive } from '../../hooks/useLive';
import { reportsQuery } from '../../redux/reports/queries';
import { space } from '../../theme';

const Entry = memo(function Entry({ report, stored, isOnScreen }) {
  const isSeen = useHeldFor(isOnScreen, SECOND);
  return (
    <View style={styles.entry}>
      <ReportCard report={report} stored={stored} isSeen={isSeen}>
        <CommentThread parentType="report" parentId={report.id} />
      </ReportCard>
    </View>
  );
});

/** All that the user has received, on one page. */
export default function ReportFeedScreen() {
  const live = useLive(reportsQuery, { side: 'received' });
  const unread = useLive(reportsQuery, { side: 'unread' });
  const isInView = useIsInView();
  const [idsOnScreen, viewProps] = useIdsOnScreen();
  const count = unread.rows.filter(({ readAt }) => !readAt).length + unread.unlisted;

  const renderReport = (report) => (
    <Entry
      report={report}
      stored={live.storedRows.find(({ id }) => id === report.id)}
      isOnScreen={isInView && idsOnScreen.has(report.id)}
    />
  );
  return (
    <Screen
      title={t('Received reports')}
      subtitle={
        unread.isLoaded &&
        (count > 0
          ? t('{count, plural, one {# unread report} other {# unread reports}}', { count })
          : t('All are read'))
      }
    >
      <KeyboardAvoidingView automaticOffset behavior="padding" style={styles.fill}>
        <LiveList
          live={live}
          rowHeight={300}
          renderRow={renderReport}
          ListFooterComponent={<View style={styles.entry} />}
          empty={
            <BlankSlate
              {...APP_LOOK}
              title={t('No reports yet')}
              message={t('Reports that are sent to you show here.')}
            />
          }
          {...viewProps}
        />
      </KeyboardAvoidingView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  entry: { paddingHorizontal: space.lg, paddingTop: space.lg },
});
