import { mdiCheckboxBlankOutline, mdiCheckboxMarked } from '@mdi/js';
import Icon from './Icon';

/** The box of a checkbox. The row around it has the role. */
export default function Tick({ isOn }) {
  return (
    <Icon
      path={isOn ? mdiCheckboxMarked : mdiCheckboxBlankOutline}
      color={isOn ? 'brand' : 'muted'}
    />
  );
}
