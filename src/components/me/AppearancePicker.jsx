import { t } from '@muster/domain/words';
import { useDispatch, useSelector } from 'react-redux';
import { chooseAppearance, selectAppearance } from '../../redux/appearance';
import { tellFailure } from '../../utils/feedback';
import Section from '../common/Section';
import Segmented from '../common/Segmented';

const OPTIONS = [
  { value: 'system', label: t('System') },
  { value: 'light', label: t('Light') },
  { value: 'dark', label: t('Dark') },
];

export default function AppearancePicker() {
  const dispatch = useDispatch();
  const appearance = useSelector(selectAppearance);
  const choose = (value) => dispatch(chooseAppearance(value)).catch(tellFailure);

  return (
    <Section title={t('Appearance')}>
      <Segmented options={OPTIONS} value={appearance} onChange={choose} />
    </Section>
  );
}
