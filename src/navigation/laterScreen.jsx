import SkeletonRows from '../components/common/SkeletonRows';
import { useBundle } from '../hooks/useBundle';
import { laterBundle } from '../services/device/laterBundle';

// One bundle for all of them: what several share would have to load before the Messages list.
export const laterScreens = laterBundle(() => import('./laterScreens'));

export function laterScreen(name, Fallback = SkeletonRows) {
  return function LaterScreen(props) {
    const screens = useBundle(laterScreens);
    if (!screens) return <Fallback />;

    const Screen = screens.SCREENS[name];
    return (
      <screens.LaterFrame>
        <Screen {...props} />
      </screens.LaterFrame>
    );
  };
}
