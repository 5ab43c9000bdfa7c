import { t } from '@muster/domain/words';
import { APP_LOOK } from '../../components/mail/appLooks';
import LinkedMailboxScreen from './LinkedMailboxScreen';
import MailScreen from './MailScreen';

export default {
  order: 60,
  screens: { LinkedMailbox: LinkedMailboxScreen, Mail: MailScreen },
  tiles: { id: 'mail', name: t('Mail'), ...APP_LOOK, route: ['Mail'], order: 40 },
  noticeKinds: { mail: { ...APP_LOOK, title: t('Important mail') } },
};
