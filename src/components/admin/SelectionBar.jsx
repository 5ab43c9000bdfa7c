import { t } from '@muster/domain/words';
import { useState } from 'react';
import { makeStyles, space } from '../../theme';
import Button from '../common/Button';
import Stack from '../common/Stack';
import Text from '../common/Text';
import MoveMembersSheet from './MoveMembersSheet';

export default function SelectionBar({ memberIds, onSelectAll, onDone }) {
  const styles = useStyles();
  const [field, setField] = useState(null);
  const disabled = memberIds.length === 0;

  return (
    <Stack gap="xs" style={styles.bar}>
      <Stack row gap="xs">
        <Text variant="label" style={styles.count}>
          {t('{count, number} selected', { count: memberIds.length })}
        </Text>
        <Button variant="text" label={t('Select all')} onPress={onSelectAll} />
        <Button variant="text" tone="slate" label={t('Cancel')} onPress={onDone} />
      </Stack>
      <Stack row>
        <Button
          grow
          label={t('Department')}
          disabled={disabled}
          onPress={() => setField('departmentId')}
        />
        <Button
          grow
          label={t('Manager')}
          disabled={disabled}
          onPress={() => setField('managerId')}
        />
      </Stack>
      {field !== null && (
        <MoveMembersSheet
          field={field}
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
