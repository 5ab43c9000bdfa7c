import { mdiTranslate } from '@mdi/js';
import { currentLocale, LANGUAGES, t } from '@muster/domain/words';
import { useState } from 'react';
import { useAction } from '../../hooks/useAction';
import { chooseLanguage, chosenLanguage } from '../../services/device/language';
import Button from './Button';
import ListRow from './ListRow';
import OptionSheet from './OptionSheet';

const OPTIONS = [
  { value: null, label: t('Same as this device') },
  ...Object.entries(LANGUAGES).map(([value, label]) => ({ value, label })),
];

/** A row for a Card, or a button. */
export default function LanguagePicker({ asButton = false }) {
  const [isOpen, setIsOpen] = useState(false);
  const [choose] = useAction((language) => {
    setIsOpen(false);
    return chooseLanguage(language);
  });
  const current = LANGUAGES[currentLocale().split('-')[0]];
  const opener = { icon: mdiTranslate, tone: 'slate', onPress: () => setIsOpen(true) };

  return (
    <>
      {asButton ? (
        <Button variant="text" label={current} {...opener} />
      ) : (
        <ListRow title={t('Language')} subtitle={current} {...opener} />
      )}
      {isOpen && (
        <OptionSheet
          title={t('Language')}
          options={OPTIONS}
          value={chosenLanguage()}
          onPick={choose}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
