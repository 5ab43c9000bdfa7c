import { t } from '@muster/domain/words';
import { useOpenCover } from '../../hooks/cover/useComing';
import { useMe } from '../../hooks/directory/usePeople';
import { useAction } from '../../hooks/useAction';
import { saveWishes } from '../../services/cover/cover';
import Card from '../common/Card';
import SwitchRow from '../common/SwitchRow';

const WISHES = {
  wantsExtraShifts: {
    title: t('Offer me extra shifts'),
    subtitle: t('You may be texted or called about extra shifts at any hour.'),
  },
  approvesCover: {
    title: t('I approve cover first'),
    subtitle: t('When one of your people is sick, a yes waits for you.'),
  },
};

export function WishRow({ name }) {
  const [save, isSaving] = useAction((isOn) => saveWishes({ [name]: isOn }));
  return (
    <SwitchRow
      {...WISHES[name]}
      subtitleLines={0}
      value={Boolean(useMe()[name])}
      disabled={isSaving}
      onChange={save}
    />
  );
}

export default function CoverWishes() {
  return (
    <Card>
      <WishRow name="wantsExtraShifts" />
      {useOpenCover().mayLead && <WishRow name="approvesCover" />}
    </Card>
  );
}
