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
import { selectUnreadTotal } from '../redux/chat/unread';
import { selectNeedsCount } from '../redux/needs';
import MessagesScreen from '../screens/chat/MessagesScreen';
import { laterScreen } from './laterScreen';

/**
 * `hint` fills the detail pane of a wide screen while nothing is open. `role` is the lowest that sees
 * the tab. One that is `under` another has a button on the rail only.
 */
export const TABS = [
  {
    name: 'Messages',
    path: '',
    tone: 'brand',
    icon: mdiChatOutline,
    activeIcon: mdiChat,
    hint: 'Choose a conversation, or start a new one.',
    selectCount: selectUnreadTotal,
    Screen: MessagesScreen,
  },
  {
    name: 'Directory',
    path: 'directory',
    tone: 'amber',
    icon: mdiAccountGroupOutline,
    activeIcon: mdiAccountGroup,
    hint: 'Find a colleague by name, title or phone.',
    Screen: laterScreen('Directory'),
  },
  {
    name: 'Work',
    path: 'work',
    tone: 'indigo',
    icon: mdiViewGridOutline,
    activeIcon: mdiViewGrid,
    hint: 'Choose what to work on.',
    selectCount: selectNeedsCount,
    Screen: laterScreen('Work'),
  },
  {
    name: 'Me',
    path: 'me',
    tone: 'violet',
    icon: mdiAccountCircleOutline,
    activeIcon: mdiAccountCircle,
    hint: 'Your profile and settings.',
    Screen: laterScreen('Me'),
  },
  {
    name: 'Admin',
    path: 'admin',
    role: 'admin',
    under: 'Me',
    tone: 'blue',
    icon: mdiShieldAccountOutline,
    activeIcon: mdiShieldAccount,
    hint: 'Manage people, departments and company settings.',
    Screen: laterScreen('Console'),
  },
];

export const tabNamed = (name) => TABS.find((tab) => tab.name === name);
