import NeedsCounter from '../../components/work/NeedsCounter';
import WorkColumnScreen from './WorkColumnScreen';
import WorkScreen from './WorkScreen';
import UnsentScreen from './UnsentScreen';
import BackgroundScreen from './BackgroundScreen';

export default {
  screens: {
    WorkColumn: WorkColumnScreen,
    Work: WorkScreen,
    Unsent: UnsentScreen,
    Background: BackgroundScreen,
  },
  Background: NeedsCounter,
};
