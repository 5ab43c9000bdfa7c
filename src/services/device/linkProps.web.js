import { t } from '@muster/domain/words';
import { tellDone, tellFailure } from '../../utils/feedback';
import { copyText } from './clipboard';

// Few computers have an app for maps.
const copyStreet = ({ currentTarget }) =>
  copyText(currentTarget.textContent).then(() => tellDone(t('Copied')), tellFailure);

export const linkProps = (address) =>
  address.startsWith('geo:')
    ? { href: address, onPress: copyStreet }
    : { href: address, hrefAttrs: { target: '_blank', rel: 'noreferrer' } };
