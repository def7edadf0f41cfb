import { hide as hideSplashScreen } from 'expo-splash-screen';
import { type ReactNode, useEffect } from 'react';
import { AppFrame } from '../components/layout/AppFrame';
// The router would otherwise evaluate Live ride's modules within the tap that opens it.
import '../features/live/screens/LiveRideScreen';
import { SosHost } from '../features/sos/components/SosHost';
import { SessionServices } from '../session/SessionServices';
import { useSessionStore } from '../session/sessionStore';
import { RootStack } from './RootStack';
import { useSessionStage } from './sessionStage';

export function RootLayout(): ReactNode {
  const token = useSessionStore((state) => state.token);
  const stage = useSessionStage();
  useEffect(() => hideSplashScreen(), []);
  return (
    <AppFrame>
      <RootStack />
      {token && <SessionServices token={token} />}
      {stage === 'signedIn' && <SosHost />}
    </AppFrame>
  );
}
