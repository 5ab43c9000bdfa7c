import { Switch } from 'react-native-paper';
import ListRow from './ListRow';

export default function SwitchRow({ value, disabled = false, onChange, ...row }) {
  const control = (
    <Switch aria-label={row.title} value={value} disabled={disabled} onValueChange={onChange} />
  );
  return <ListRow subtitleLines={2} buttons={control} {...row} />;
}
