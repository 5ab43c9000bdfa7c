import { t } from '@muster/domain/words';
import { useState } from 'react';
import { useWorkplaceOptions } from '../../hooks/directory/useWorkplace';
import { makeStyles, space } from '../../theme';
import Button from '../common/Button';
import Stack from '../common/Stack';
import Text from '../common/Text';
import MoveMembersSheet from './MoveMembersSheet';

const LABELS = {
  departmentId: t('Department'),
  workplaceId: t('Workplace'),
  managerId: t('Manager'),
};

export default function SelectionBar({ memberIds, onSelectAll, onDone }) {
  const styles = useStyles();
  const [field, setField] = useState(null);
  const hasWorkplaces = useWorkplaceOptions().length > 1;
  const fields = Object.keys(LABELS).filter((each) => each !== 'workplaceId' || hasWorkplaces);

  return (
    <Stack gap="xs" style={styles.bar}>
      <Stack row gap="xs">
        <Text variant="label" style={styles.count}>
          {t('{count, number} selected', { count: memberIds.length })}
        </Text>
        <Button variant="text" label={t('Select all')} onPress={onSelectAll} />
        <Button variant="text" tone="slate" label={t('Cancel')} onPress={onDone} />
      </Stack>
      <Stack row wrap gap="sm">
        {fields.map((each) => (
          <Button
            key={each}
            label={LABELS[each]}
            disabled={memberIds.length === 0}
            onPress={() => setField(each)}
          />
        ))}
      </Stack>
      {field !== null && (
        <MoveMembersSheet
          field={field}
          label={LABELS[field]}
          memberIds={memberIds}
          onMoved={onDone}
          onClose={() => setField(null)}
        />
      )}
    </Stack>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  bar: {
    paddingHorizontal: space.lg,
    paddingBottom: space.md,
    borderTopWidth: 1,
    borderTopColor: colors.line,
  },
  count: { flex: 1 },
}));
