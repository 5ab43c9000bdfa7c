import { t } from '@muster/domain/words';
import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useColleagues } from '../../hooks/directory/usePeople';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { addToGroup } from '../../services/teams/teams';
import { space } from '../../theme';
import Form from '../common/form/Form';
import PeopleChecklist from '../common/PeopleChecklist';
import Sheet from '../common/Sheet';
import Stack from '../common/Stack';
import Text from '../common/Text';

export default function AddPeopleSheet({ group, onClose }) {
  const colleagues = useColleagues();
  const [memberIds, setMemberIds] = useState([]);
  const form = useSchemaForm({
    onSubmit: () => addToGroup({ conversationId: group.id, memberIds }).then(onClose),
  });
  const outsiders = useMemo(() => {
    const inside = new Set(group.memberIds);
    return colleagues.filter(({ id }) => !inside.has(id));
  }, [colleagues, group.memberIds]);

  return (
    <Sheet tall title={t('Add people')} onClose={onClose}>
      <PeopleChecklist
        people={outsiders}
        ids={memberIds}
        emptyMessage={t('Everyone is already here.')}
        onChange={setMemberIds}
      />
      <Stack gap="sm" style={styles.footer}>
        <Form
          form={form}
          submitLabel={
            memberIds.length > 0
              ? t('Add {count, plural, one {# person} other {# people}}', {
                  count: memberIds.length,
                })
              : t('Add')
          }
          disabled={memberIds.length === 0}
        >
          <Text variant="caption" color="muted" centered>
            {t('They can read the earlier messages too.')}
          </Text>
        </Form>
      </Stack>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  footer: { paddingHorizontal: space.lg, paddingVertical: space.sm },
});
