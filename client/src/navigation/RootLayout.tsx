import { hide as hideSplashScreen } from 'expo-splash-screen';
import { type ReactNode, useEffect } from 'react';
import { AppFrame } from '../components/layout/AppFrame';
import { SessionServices } from '../session/SessionServices';
import { useSessionStore } from '../session/sessionStore';
import { RootStack } from './RootStack';

export function RootLayout(): ReactNode {
  const token = useSessionStore((state) => state.token);
  useEffect(() => hideSplashScreen(), []);
  return (
    <AppFrame>
      <RootStack />
      {token && <SessionServices token={token} />}
    </AppFrame>
  );
}
