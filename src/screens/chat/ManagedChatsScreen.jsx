import { EVERYONE } from '@muster/domain/directory/audience';
import { countPeople } from '@muster/domain/directory/names';
import { LIMITS } from '@muster/domain/limits';
import { t } from '@muster/domain/words';
import { useState } from 'react';
import { View } from 'react-native';
import ChatAvatar from '../../components/chat/ChatAvatar';
import Button from '../../components/common/Button';
import ConfirmSheet from '../../components/common/ConfirmSheet';
import List from '../../components/common/List';
import ListRow from '../../components/common/ListRow';
import Screen from '../../components/common/Screen';
import Text from '../../components/common/Text';
import { useGroups } from '../../hooks/directory/useGroups';
import { useActiveMembers, useCompany } from '../../hooks/directory/usePeople';
import { useAction } from '../../hooks/useAction';
import { endManagedChat, startManagedChat } from '../../services/chat/conversations';

function AudienceRow({ id, name, count, isRunning, onEnd }) {
  const [start, isBusy] = useAction(() => startManagedChat(id));
  const state = count > LIMITS.groupMembers ? t('Chat is full') : t('Has a chat');

  return (
    <ListRow
      leading={<ChatAvatar conversation={{ name, audienceKey: id }} size={40} />}
      title={name}
      subtitle={
        <>
          {isRunning && (
            <Text variant="caption" weight="semibold" color="green">
              {`${state} · `}
            </Text>
          )}
          {countPeople(count)}
        </>
      }
      subtitleLines={2}
      buttons={
        isRunning ? (
          <Button variant="text" tone="slate" label={t('verb|End')} onPress={onEnd} />
        ) : (
          <Button variant="text" label={t('verb|Start')} isBusy={isBusy} onPress={start} />
        )
      }
    />
  );
}

export default function ManagedChatsScreen() {
  const { chatAudience = [] } = useCompany();
  const members = useActiveMembers();
  const { workplace, department } = useGroups(members);
  const [ending, setEnding] = useState(null);
  const rows = [
    { id: EVERYONE, name: t('Everyone'), count: members.length },
    ...[...workplace, ...department].map(({ memberIds, ...row }) => ({
      ...row,
      count: memberIds.length,
    })),
  ];

  return (
    <Screen title={t('Company chats')}>
      <List
        inCard
        rows={rows}
        header={
          <Text variant="small" color="muted">
            {t(
              'People join and leave these chats as they are hired, move or go. Except in Everyone, they see only what was sent since they joined.',
            )}
          </Text>
        }
        renderRow={(row) => (
          <View role="group" aria-label={row.name}>
            <AudienceRow
              {...row}
              isRunning={chatAudience.includes(row.id)}
              onEnd={() => setEnding(row)}
            />
          </View>
        )}
      />
      {ending !== null && (
        <ConfirmSheet
          title={t('End the chat for {name}?', { name: ending.name })}
          message={t(
            'Its members can still read it, but nobody can post or join. You can start it again.',
          )}
          confirmLabel={t('End the chat')}
          onConfirm={() => endManagedChat(ending.id)}
          onClose={() => setEnding(null)}
        />
      )}
    </Screen>
  );
}
