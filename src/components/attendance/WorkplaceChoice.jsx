import { t } from '@muster/domain/words';
import { useState } from 'react';
import Chips from '../common/Chips';
import PickerButton from '../common/form/PickerButton';
import OptionSheet from '../common/OptionSheet';

const MOST_CHIPS = 3;

/** One of `workplaces` by its id or, if it `offersAll`, null. It shows nothing where there is only one. */
export default function WorkplaceChoice({ workplaces, offersAll = false, value, onChange }) {
  const [isOpen, setIsOpen] = useState(false);
  const label = t('Workplace');
  const options = [
    ...(offersAll ? [{ value: null, label: t('All workplaces') }] : []),
    ...workplaces.map(({ id, officeName }) => ({ value: id, label: officeName })),
  ];
  if (workplaces.length < 2) return null;
  if (!offersAll && options.length <= MOST_CHIPS)
    return <Chips {...{ label, options, value, onChange }} />;

  function pick(id) {
    setIsOpen(false);
    onChange(id);
  }
  return (
    <>
      <PickerButton
        label={label}
        value={options.find((option) => option.value === value)?.label}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={label}
          options={options}
          value={value}
          onPick={pick}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
