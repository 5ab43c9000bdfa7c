import { wasReached } from '@muster/domain/alerts/records';
import { say, t } from '@muster/domain/words';
import { StyleSheet } from 'react-native';
import AnswerTally from '../common/AnswerTally';
import Card from '../common/Card';
import IconTile from '../common/IconTile';
import Stack from '../common/Stack';
import Text from '../common/Text';
import { CHANNEL_ICONS } from './channels';

const STAGE_TONES = { confirmed: 'green', reached: 'blue', waiting: 'slate', failed: 'red' };

const TALLIES = {
  reached: (count) => t('{count} reached', { count }),
  waiting: (count) => t('{count} waiting', { count }),
  failed: (count) => t('{count} failed', { count }),
};

function stageOf(alert) {
  if (alert.confirmedAt) return 'confirmed';
  if (wasReached(alert)) return 'reached';
  return alert.status === 'failed' ? 'failed' : 'waiting';
}

/** An urgent send's text, and how far it has got with its recipients. */
export default function SendSummary({ send, alerts }) {
  const count = (stage) => alerts.filter((alert) => stageOf(alert) === stage).length;
  const stages = Object.keys(STAGE_TONES).filter((stage) => count(stage) > 0);
  const others = stages.filter((stage) => stage !== 'confirmed');

  return (
    <Card padded>
      <Stack row style={styles.message}>
        <IconTile icon={CHANNEL_ICONS[send.channel]} tone="red" />
        <Text selectable style={styles.text}>
          {say(send.text)}
        </Text>
      </Stack>
      <AnswerTally
        title={t('{count} of {total} confirmed', {
          count: count('confirmed'),
          total: alerts.length,
        })}
        shares={stages.map((stage) => ({ tone: STAGE_TONES[stage], count: count(stage) }))}
        note={
          others.length > 0 &&
          t('Not confirmed: {tallies}', {
            tallies: others.map((stage) => TALLIES[stage](count(stage))),
          })
        }
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  message: { alignItems: 'flex-start' },
  text: { flex: 1, alignSelf: 'center' },
});
