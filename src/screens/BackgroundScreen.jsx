import AlertBanner from '../components/alerts/AlertBanner';
import TrackSync from '../components/attendance/TrackSync';
import NotificationSync from '../components/notifications/NotificationSync';
import NeedsCounter from '../components/work/NeedsCounter';
import { useKeyboardAssist } from '../hooks/useKeyboardAssist';

/** What runs, or shows above the panes, whichever screen is open. */
export default function BackgroundScreen() {
  useKeyboardAssist();

  return (
    <>
      <NotificationSync />
      <TrackSync />
      <NeedsCounter />
      <AlertBanner />
    </>
  );
}
