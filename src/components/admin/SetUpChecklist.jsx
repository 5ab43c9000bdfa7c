import { mdiCheck } from '@mdi/js';
import { isSettingUpFor } from '@muster/domain/directory/records';
import { t } from '@muster/domain/words';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSetUpSteps } from '../../hooks/admin/useSetUpSteps';
import { useColleagues, useCompany, useMe } from '../../hooks/directory/usePeople';
import { useRouter } from '../../hooks/useRouter';
import { finishSetUp, startChatsFor } from '../../services/admin/organisation';
import { space } from '../../theme';
import { logWarning } from '../../utils/log';
import Button from '../common/Button';
import Card from '../common/Card';
import ConfirmSheet from '../common/ConfirmSheet';
import ListRow from '../common/ListRow';
import Section from '../common/Section';
import StatusPill from '../common/StatusPill';
import SignedInMeter from './SignedInMeter';

const DONE = {
  icon: mdiCheck,
  tone: 'green',
  trailing: <StatusPill label={t('Done')} tone="green" />,
};

const HIDE_QUESTION = {
  title: t('Hide this list?'),
  message: t('Each step stays in the admin console.'),
  confirmLabel: t('Hide'),
  onConfirm: finishSetUp,
};

const chatQuestion = ({ title, chats }) => ({
  title,
  message: t(
    'Everyone gets a chat, and so does each workplace if there are several. People enter and leave them as they join or move. Departments can have theirs in the admin console.',
  ),
  confirmLabel: t('Start {count, plural, one {# chat} other {# chats}}', { count: chats.length }),
  onConfirm: () => startChatsFor(chats),
});

function Checklist({ company }) {
  const router = useRouter();
  const steps = useSetUpSteps();
  const hasColleagues = useColleagues().length > 0;
  const [question, setQuestion] = useState(null);
  const isFinished = steps.every(({ isDone }) => isDone);

  // Once stored, the next person who is added does not bring the list back.
  useEffect(() => {
    if (isFinished) finishSetUp().catch(logWarning);
  }, [isFinished]);
  if (isFinished) return null;

  const take = (step) =>
    step.chats?.length > 0 ? setQuestion(chatQuestion(step)) : router.open(...step.route);
  return (
    <Section
      title={t('Set up {name}', { name: company.name })}
      trailing={
        <Button
          variant="text"
          tone="slate"
          label={t('Hide')}
          onPress={() => setQuestion(HIDE_QUESTION)}
        />
      }
    >
      <Card>
        {steps.map((step) => (
          <ListRow
            key={step.title}
            icon={step.icon}
            tone={step.tone}
            title={step.title}
            subtitle={step.subtitle}
            subtitleLines={2}
            onPress={() => take(step)}
            {...(step.isDone && DONE)}
          />
        ))}
        {hasColleagues && (
          <View style={styles.meter}>
            <SignedInMeter />
          </View>
        )}
      </Card>
      {question !== null && (
        <ConfirmSheet tone="brand" {...question} onClose={() => setQuestion(null)} />
      )}
    </Section>
  );
}

export default function SetUpChecklist() {
  const company = useCompany();
  return isSettingUpFor(useMe(), company) && <Checklist company={company} />;
}

const styles = StyleSheet.create({ meter: { padding: space.lg } });
