import { useState } from 'react';
import OptionSheet from '../OptionSheet';
import PickerButton from './PickerButton';

/** One of `options`, each `{ value, label }`, chosen in a sheet. A value may be null. */
export default function Select({ label, options, value, onChange, ...button }) {
  const [isOpen, setIsOpen] = useState(false);

  const close = () => setIsOpen(false);
  function pick(picked) {
    onChange(picked);
    close();
  }

  return (
    <>
      <PickerButton
        label={label}
        value={options.find((option) => option.value === value)?.label}
        onPress={() => setIsOpen(true)}
        {...button}
      />
      {isOpen && (
        <OptionSheet title={label} options={options} value={value} onPick={pick} onClose={close} />
      )}
    </>
  );
}
