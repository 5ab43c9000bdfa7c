import { useDispatch, useSelector } from 'react-redux';
import { chooseAppearance, selectAppearance } from '../../redux/appearance';
import { tellFailure } from '../../utils/feedback';
import Section from '../common/Section';
import Segmented from '../common/Segmented';

const OPTIONS = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
];

export default function AppearancePicker() {
  const dispatch = useDispatch();
  const appearance = useSelector(selectAppearance);
  const choose = (value) => dispatch(chooseAppearance(value)).catch(tellFailure);

  return (
    <Section title="Appearance">
      <Segmented options={OPTIONS} value={appearance} onChange={choose} />
    </Section>
  );
}
