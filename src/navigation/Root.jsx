import { SECOND } from '@muster/domain/time';
import { hide as hideSplash } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { useSelector } from 'react-redux';
import { useAppFonts } from '../hooks/useAppFonts';
import { useBundle } from '../hooks/useBundle';
import { useHeldFor } from '../hooks/useHeldFor';
import { selectOutdatedSide } from '../redux/connection';
import { selectSession } from '../redux/session';
import SignInScreen from '../screens/auth/SignInScreen';
import UpdateScreen from '../screens/UpdateScreen';
import { connect } from '../services/backend/connect';
import { laterBundle } from '../services/device/laterBundle';
import { keepAppOffline } from '../services/device/page';
import { logWarning } from '../utils/log';
import { laterScreen, laterScreens } from './laterScreen';

const CreateOrJoinScreen = laterScreen('CreateOrJoin');

const workspace = laterBundle(() => import('./Workspace'));

function LaterWorkspace() {
  const Workspace = useBundle(workspace)?.default;
  return Workspace && <Workspace />;
}

/** One at a time and in the order of need, so that on a slow link none holds up the one before. */
async function fetchTheRest() {
  for (const step of [connect, laterScreens.load, keepAppOffline]) await step().catch(logWarning);
}

export default function Root() {
  const { isReady, identity, notice } = useSelector(selectSession);
  const outdatedSide = useSelector(selectOutdatedSide);
  const canShow = useAppFonts() && isReady;

  // It loads while the session is read from disk.
  useEffect(() => {
    workspace.load().catch(logWarning);
  }, []);

  useEffect(() => {
    if (canShow) hideSplash();
  }, [canShow]);

  // A member's first screen must not queue behind all that code.
  const mayFetch = useHeldFor(canShow, identity ? SECOND : 0);
  useEffect(() => {
    if (mayFetch) fetchTheRest();
  }, [mayFetch]);

  if (!canShow) return null;
  if (identity?.memberId && !outdatedSide) return <LaterWorkspace key={identity.memberId} />;

  const wayIn = identity ? <CreateOrJoinScreen /> : <SignInScreen notice={notice} />;
  return (
    <>
      <StatusBar style="auto" />
      {outdatedSide ? <UpdateScreen outdatedSide={outdatedSide} /> : wayIn}
    </>
  );
}
