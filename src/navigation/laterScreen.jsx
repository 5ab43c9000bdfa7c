import { useEffect, useState } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import SkeletonRows from '../components/common/SkeletonRows';
import { reloadIfRedeployed } from '../services/device/redeploy';

let loadedScreens = null;

// One bundle for all of them: Metro would load what several bundles share before the first paint.
export async function loadLaterScreens() {
  loadedScreens ??= await import('./laterScreens').catch(reloadIfRedeployed);
  return loadedScreens;
}

/** Like `React.lazy`, which would hold its fallback for 300 ms even when the code is at hand. */
export function laterScreen(name, Fallback = SkeletonRows) {
  return function LaterScreen(props) {
    const [screens, setScreens] = useState(loadedScreens);
    const { showBoundary } = useErrorBoundary();

    useEffect(() => {
      loadLaterScreens().then(setScreens, showBoundary);
    }, [showBoundary]);

    if (!screens) return <Fallback />;

    const Screen = screens.SCREENS[name];
    return (
      <screens.LaterFrame>
        <Screen {...props} />
      </screens.LaterFrame>
    );
  };
}
