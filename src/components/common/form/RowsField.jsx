import { mdiArrowDown, mdiArrowUp, mdiTrashCanOutline } from '@mdi/js';
import { t } from '@muster/domain/words';
import { use } from 'react';
import { get, useFieldArray, useFormState } from 'react-hook-form';
import { makeStyles, radius, space } from '../../../theme';
import Banner from '../Banner';
import IconButton from '../IconButton';
import { LayoutContext } from '../layout';
import Stack from '../Stack';
import Text from '../Text';

/**
 * A list of like parts, such as a claim's lines. `children(path, index)` gives one's fields, and
 * `renderAdding(append, replace)` the controls that add one, while there are fewer than `most`. A part
 * that `isPlainAlone` gets its frame and title only once there is a second.
 */
export default function RowsField({
  form,
  name,
  least = 1,
  most,
  isOrdered = false,
  isPlainAlone = false,
  titleOf,
  renderAdding,
  children,
}) {
  const styles = useStyles();
  const { control } = form;
  const {
    fields: rows,
    append,
    move,
    remove,
    replace,
  } = useFieldArray({ control, name, keyName: 'key' });
  const error = get(useFormState({ control, name }).errors, name);

  const isPlain = isPlainAlone && rows.length === 1;
  const outerLayout = use(LayoutContext);

  function renderRow(row, index) {
    const title = titleOf(index + 1, row);
    const mover = (icon, label, to) =>
      isOrdered &&
      to in rows && (
        <IconButton icon={icon} size={20} label={label} onPress={() => move(index, to)} />
      );
    return (
      <Stack
        key={row.key}
        role="group"
        aria-label={title}
        gap={isPlain ? 'lg' : 'md'}
        style={!isPlain && styles.row}
      >
        {!isPlain && (
          <Stack row gap="xs" style={styles.head}>
            <Text variant="label" color="muted" style={styles.title}>
              {title}
            </Text>
            {mover(mdiArrowUp, t('Move up'), index - 1)}
            {mover(mdiArrowDown, t('Move down'), index + 1)}
            {rows.length > least && (
              <IconButton
                icon={mdiTrashCanOutline}
                size={20}
                label={t('Remove')}
                onPress={() => remove(index)}
              />
            )}
          </Stack>
        )}
        {children(`${name}.${index}`, row)}
      </Stack>
    );
  }

  return (
    <LayoutContext value={isPlain ? outerLayout : 'narrow'}>
      <Stack>
        {rows.map(renderRow)}
        <Banner message={(error?.root ?? error)?.message} />
        {rows.length < most && (
          <Stack row wrap gap="sm">
            {renderAdding(append, replace)}
          </Stack>
        )}
      </Stack>
    </LayoutContext>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  row: {
    padding: space.md,
    paddingTop: 0,
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
  head: { minHeight: 44, marginRight: -space.sm, marginBottom: -space.sm },
  title: { flex: 1 },
}));
