import { mdiAccountGroupOutline } from '@mdi/js';
import { audienceKey, EVERYONE, idsNamed } from '@muster/domain/directory/audience';
import { countPeople } from '@muster/domain/directory/names';
import { toggled } from '@muster/domain/lists';
import { t } from '@muster/domain/words';
import { StyleSheet } from 'react-native';
import { useAudience } from '../../hooks/directory/useAudience';
import { useActiveMembers } from '../../hooks/directory/usePeople';
import { space } from '../../theme';
import Button from './Button';
import { checkRow } from './checkRow';
import ListRow from './ListRow';
import PeopleOrGroups from './PeopleOrGroups';
import Sheet from './Sheet';
import Stack from './Stack';
import Text from './Text';

/** Picks everyone, or any departments, workplaces and people. Any `children` replace its button. */
export default function AudienceSheet({ title, audience, onChange, onClose, children }) {
  const everyone = useActiveMembers();
  const { members, keys } = useAudience(audience);
  const isEveryone = audience.includes(EVERYONE);
  const toggle = (key) => onChange(isEveryone ? [key] : toggled(keys, key));

  return (
    <Sheet tall title={title} onClose={onClose}>
      <ListRow
        icon={mdiAccountGroupOutline}
        tone="brand"
        title={t('Everyone')}
        subtitle={countPeople(everyone.length)}
        onPress={() => onChange(isEveryone ? [] : [EVERYONE])}
        {...checkRow(isEveryone)}
      />
      <PeopleOrGroups
        startsWith="department"
        people={everyone}
        checkedIds={idsNamed(audience, 'member')}
        isGroupChecked={({ id }) => audience.includes(id)}
        onPick={(id) => toggle(audienceKey('member', id))}
        onPickGroup={({ id }) => toggle(id)}
      />
      <Stack gap="sm" style={styles.footer}>
        <Text variant="caption" color="muted" centered>
          {t('{count, plural, one {# person} other {# people}} today. It follows the Directory.', {
            count: members.length,
          })}
        </Text>
        {children ?? <Button label={t('Done')} onPress={onClose} />}
      </Stack>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  footer: { paddingHorizontal: space.lg, paddingVertical: space.sm },
});
