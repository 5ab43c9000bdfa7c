import { mdiAlertOutline } from '@mdi/js';
import { hasValue, isAnswered } from '@muster/domain/tasks/checklist';
import { formatCount } from '@muster/domain/text';
import { t } from '@muster/domain/words';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme';
import { tellFailure } from '../../utils/feedback';
import Card from '../common/Card';
import IconButton from '../common/IconButton';
import ListRow from '../common/ListRow';
import StatusPill from '../common/StatusPill';
import Tick from '../common/Tick';
import Signature from '../forms/Signature';
import PhotoGrid from '../media/PhotoGrid';
import PointSheet from './PointSheet';
import { OUTCOMES } from './taskLook';

const ASKS = {
  number: t('Enter a number'),
  photo: t('A photo is needed'),
  signature: t('A signature is needed'),
};

function PointRow({ point, answer, onTick, onOpen }) {
  const { kind, label } = point;
  const isGiven = hasValue(answer);
  const lines = [
    isGiven ? kind === 'number' && formatCount(answer.value) : onOpen && ASKS[kind],
    answer?.problem,
  ];
  const control =
    kind === 'tick' && onOpen
      ? {
          role: 'checkbox',
          'aria-checked': isGiven,
          repeatable: true,
          onPress: onTick,
          buttons: (
            <IconButton
              icon={mdiAlertOutline}
              size={20}
              label={t('Report a problem: {label}', { label })}
              onPress={onOpen}
            />
          ),
        }
      : { onPress: onOpen };

  return (
    <View>
      <ListRow
        leading={<Tick isOn={isAnswered(answer)} />}
        title={label}
        titleLines={0}
        subtitle={lines.filter(Boolean).join('\n')}
        subtitleLines={0}
        trailing={
          answer?.problem ? <StatusPill label={OUTCOMES.problem.label} tone="red" /> : undefined
        }
        {...control}
      />
      {isGiven && ['photo', 'signature'].includes(kind) && (
        <View style={styles.drawn}>
          {kind === 'photo' ? (
            <PhotoGrid urls={answer.value} />
          ) : (
            <Signature {...answer.value} label={label} />
          )}
        </View>
      )}
    </View>
  );
}

/** With `onAnswer(point, answer)`, it can be filled in. */
export default function Checklist({ task, part, onAnswer }) {
  const [open, setOpen] = useState(null);
  const { answers = {}, checklist } = part ?? {};
  const points = (!onAnswer && checklist) || task.checklist;
  const controlsOf = (point, { value = false, problem = '' } = answers[point.id] ?? {}) =>
    onAnswer && {
      onTick: () => onAnswer(point, { value: !value, problem }).catch(tellFailure),
      onOpen: () => setOpen(point),
    };

  return (
    <>
      <Card>
        {points.map((point) => (
          <PointRow
            key={point.id}
            point={point}
            answer={answers[point.id]}
            {...controlsOf(point)}
          />
        ))}
      </Card>
      {Boolean(open && onAnswer) && (
        <PointSheet
          taskId={task.id}
          point={open}
          answer={answers[open.id]}
          onAnswer={onAnswer}
          onClose={() => setOpen(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  drawn: { paddingHorizontal: space.lg, paddingBottom: space.md },
});
