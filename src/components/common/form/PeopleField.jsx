import { listNames } from '@muster/domain/directory/names';
import { t } from '@muster/domain/words';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { useMembersById } from '../../../hooks/directory/usePeople';
import { space } from '../../../theme';
import Button from '../Button';
import PeopleChecklist from '../PeopleChecklist';
import PeopleList from '../PeopleList';
import Sheet from '../Sheet';
import Field from './Field';
import PickerButton from './PickerButton';

/** Picks from `people`: several if the form's value is a list of ids, else one, which `noneLabel` clears. */
export default function PeopleField({ form, name, label, hint, noneLabel, ...list }) {
  const { field, fieldState } = useController({ control: form.control, name });
  const membersById = useMembersById();
  const [isOpen, setIsOpen] = useState(false);
  const isMany = Array.isArray(field.value);
  const ids = [field.value].flat().filter(Boolean);

  const close = () => setIsOpen(false);
  function choose(id) {
    field.onChange(id);
    close();
  }

  return (
    <Field label={label} hint={hint} error={fieldState.error}>
      <PickerButton
        label={label}
        value={listNames(ids.map((id) => membersById.get(id)))}
        placeholder={field.value === '' ? undefined : noneLabel}
        isInvalid={fieldState.invalid}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet tall title={label} onClose={close}>
          {isMany ? (
            <PeopleChecklist {...list} ids={ids} onChange={field.onChange} />
          ) : (
            <PeopleList {...list} onPick={choose} />
          )}
          <View style={styles.footer}>
            {isMany && (
              <Button
                label={ids.length > 0 ? t('Done ({count})', { count: ids.length }) : t('Done')}
                onPress={close}
              />
            )}
            {!isMany && Boolean(noneLabel) && (
              <Button variant="outlined" label={noneLabel} onPress={() => choose(null)} />
            )}
          </View>
        </Sheet>
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  footer: { paddingHorizontal: space.lg, paddingVertical: space.sm },
});
