import { useFonts } from 'expo-font';
import { hide as hideSplash } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { useSelector } from 'react-redux';
import { selectOutdatedSide } from '../redux/connection';
import { selectSession } from '../redux/session';
import SignInScreen from '../screens/auth/SignInScreen';
import UpdateScreen from '../screens/UpdateScreen';
import { fontFiles } from '../theme/typography';
import { logWarning } from '../utils/log';
import { laterScreen, loadLaterScreens } from './laterScreen';
import Workspace from './Workspace';

const CreateOrJoinScreen = laterScreen('CreateOrJoin');

export default function Root() {
  const { isReady, identity, notice } = useSelector(selectSession);
  const outdatedSide = useSelector(selectOutdatedSide);
  const [areFontsLoaded, fontError] = useFonts(fontFiles);
  const canShow = isReady && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    if (!canShow) return;
    if (fontError) logWarning(fontError);
    hideSplash();
  }, [canShow, fontError]);

  const isSigningIn = canShow && !identity;
  useEffect(() => {
    if (isSigningIn) loadLaterScreens().catch(logWarning);
  }, [isSigningIn]);

  if (!canShow) return null;
  if (identity?.memberId && !outdatedSide) return <Workspace key={identity.memberId} />;

  const wayIn = identity ? <CreateOrJoinScreen /> : <SignInScreen notice={notice} />;
  return (
    <>
      <StatusBar style="auto" />
      {outdatedSide ? <UpdateScreen outdatedSide={outdatedSide} /> : wayIn}
    </>
  );
}
