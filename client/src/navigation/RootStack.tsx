import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { getRequiredStage, useSessionStage } from './sessionStage';
import { STACK_PRESENTATION, StackScreenFrame } from './StackScreenFrame';
import { useStageRedirect } from './useStageRedirect';

/** From iOS 26, a swipe anywhere goes back, which would take the touch from a held SOS button. */
const EDGE_SWIPE_ROUTE_NAMES = ['sos/index', 'ride/[id]/live'];

/** A component of its own, so that a change of route does not render the stack again. */
function StageRedirect(): null {
  useStageRedirect();
  return null;
}

function RouteGuard({
  routeName,
  children,
}: {
  routeName: string;
  children: ReactNode;
}): ReactNode {
  return useSessionStage() === getRequiredStage(routeName) ? children : null;
}

export function RootStack(): ReactNode {
  return (
    <>
      <Stack
        screenOptions={({ route }) => ({
          headerShown: false,
          ...(EDGE_SWIPE_ROUTE_NAMES.includes(route.name) && { fullScreenGestureEnabled: false }),
          presentation: STACK_PRESENTATION,
          animation: route.name.startsWith('(modals)/') ? 'slide_from_bottom' : 'default',
        })}
        screenLayout={({ route, children }) => (
          <StackScreenFrame>
            <RouteGuard routeName={route.name}>{children}</RouteGuard>
          </StackScreenFrame>
        )}
      />
      <StageRedirect />
    </>
  );
}
