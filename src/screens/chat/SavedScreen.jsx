import { t } from '@muster/domain/words';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import SavedList from '../../components/chat/SavedList';
import ScheduledList from '../../components/chat/ScheduledList';
import Screen from '../../components/common/Screen';
import Segmented from '../../components/common/Segmented';
import { space } from '../../theme';

const TABS = [
  { value: 'saved', label: t('messages|Saved') },
  { value: 'scheduled', label: t('messages|Scheduled') },
];

export default function SavedScreen({ show }) {
  const [tab, setTab] = useState(show === 'scheduled' ? show : 'saved');
  return (
    <Screen title={t('For later')}>
      <Segmented options={TABS} value={tab} onChange={setTab} style={styles.tabs} />
      {tab === 'saved' ? <SavedList /> : <ScheduledList />}
    </Screen>
  );
}

const styles = StyleSheet.create({ tabs: { marginHorizontal: space.lg, marginTop: space.lg } });
