import { mdiCheckboxBlankCircleOutline, mdiCheckCircle } from '@mdi/js';
import Icon from './Icon';

/** The props that make a ListRow a checkbox. */
export const checkRow = (isChecked) => ({
  role: 'checkbox',
  'aria-checked': isChecked,
  trailing: isChecked ? (
    <Icon path={mdiCheckCircle} color="brand" />
  ) : (
    <Icon path={mdiCheckboxBlankCircleOutline} />
  ),
});
