import NeedsCounter from '../../components/work/NeedsCounter';
import WorkScreen from './WorkScreen';
import UnsentScreen from './UnsentScreen';
import BackgroundScreen from './BackgroundScreen';

export default {
  screens: { Work: WorkScreen, Unsent: UnsentScreen, Background: BackgroundScreen },
  Background: NeedsCounter,
};
