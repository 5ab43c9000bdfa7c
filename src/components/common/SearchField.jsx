import { mdiClose, mdiMagnify } from '@mdi/js';
import { t } from '@muster/domain/words';
import IconButton from './IconButton';
import Input from './Input';

export default function SearchField({ label = t('Search'), value, onChangeText, ...props }) {
  const clear = (
    <IconButton icon={mdiClose} size={20} label={t('Clear')} onPress={() => onChangeText('')} />
  );
  return (
    <Input
      quiet
      role="searchbox"
      label={label}
      icon={mdiMagnify}
      value={value}
      onChangeText={onChangeText}
      trailing={value !== '' && clear}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      {...props}
    />
  );
}
