import {
  mdiAccountCircle,
  mdiAccountCircleOutline,
  mdiAccountGroup,
  mdiAccountGroupOutline,
  mdiChat,
  mdiChatOutline,
  mdiShieldAccount,
  mdiShieldAccountOutline,
  mdiViewGrid,
  mdiViewGridOutline,
} from '@mdi/js';
import { t } from '@muster/domain/words';
import { selectUnreadTotal } from '../redux/chat/unread';
import { selectNeedsCount } from '../redux/needs';
import MessagesScreen from '../screens/chat/MessagesScreen';
import { laterScreen } from './laterScreen';

/**
 * On a wide screen `Home` fills the detail pane while nothing is open, and a narrow `Column` can take
 * the place of the tab's `Screen`. `role` is who sees
 * the tab. One that is `under` another has a button on the rail only.
 */
export const TABS = [
  {
    name: 'Messages',
    title: t('Messages'),
    path: '',
    tone: 'brand',
    icon: mdiChatOutline,
    activeIcon: mdiChat,
    Home: laterScreen('NewChat'),
    selectCount: selectUnreadTotal,
    Screen: MessagesScreen,
  },
  {
    name: 'Directory',
    title: t('Directory'),
    path: 'directory',
    tone: 'amber',
    icon: mdiAccountGroupOutline,
    activeIcon: mdiAccountGroup,
    Home: laterScreen('OwnProfile'),
    Screen: laterScreen('Directory'),
  },
  {
    name: 'Work',
    title: t('Work'),
    path: 'work',
    tone: 'indigo',
    icon: mdiViewGridOutline,
    activeIcon: mdiViewGrid,
    Column: laterScreen('WorkColumn'),
    Home: laterScreen('Work'),
    selectCount: selectNeedsCount,
    Screen: laterScreen('Work'),
  },
  {
    name: 'Me',
    title: t('Me'),
    path: 'me',
    tone: 'violet',
    icon: mdiAccountCircleOutline,
    activeIcon: mdiAccountCircle,
    Home: laterScreen('EditProfile'),
    Screen: laterScreen('Me'),
  },
  {
    name: 'Admin',
    title: t('section|Admin'),
    path: 'admin',
    role: 'people',
    under: 'Me',
    tone: 'blue',
    icon: mdiShieldAccountOutline,
    activeIcon: mdiShieldAccount,
    Home: laterScreen('Members'),
    Screen: laterScreen('Console'),
  },
];

export const tabNamed = (name) => TABS.find((tab) => tab.name === name);
