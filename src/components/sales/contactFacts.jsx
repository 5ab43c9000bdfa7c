import { formatPhone } from '@muster/domain/directory/contact';
import { t } from '@muster/domain/words';
import { mapLinkTo } from '../../utils/links';
import { Link } from '../common/LinkedText';
import Text from '../common/Text';

/** The whole address is the link, since its street alone may be found in another town. */
export const contactFacts = ({ phone, email, address, note }) => ({
  [t('Phone')]: phone && formatPhone(phone),
  [t('Email')]: email,
  [t('Address')]: address && (
    <Text selectable>
      <Link text={address} address={mapLinkTo(address)} />
    </Text>
  ),
  [t('Note')]: note,
});
