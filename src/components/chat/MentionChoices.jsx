import { mdiAt } from '@mdi/js';
import { EVERYONE } from '@muster/domain/chat/mentions';
import { t } from '@muster/domain/words';
import { View } from 'react-native';
import ListRow from '../common/ListRow';
import PersonRow from '../common/PersonRow';

/** Who an `@` may mean. Enter takes the first. */
export default function MentionChoices({ choices, onPick }) {
  return (
    <View role="group" aria-label={t('People to mention')}>
      {choices.map((choice, index) => {
        const row = { isSelected: index === 0, trailing: null, onPress: () => onPick(choice) };
        if (choice !== EVERYONE) return <PersonRow key={choice.id} memberId={choice.id} {...row} />;
        return (
          <ListRow
            key={choice.id}
            icon={mdiAt}
            title={EVERYONE.name}
            subtitle={t('Notifies the whole group')}
            {...row}
          />
        );
      })}
    </View>
  );
}
