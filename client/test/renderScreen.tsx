import { QueryClientProvider } from '@tanstack/react-query';
import { Stack } from 'expo-router';
import { renderRouter } from 'expo-router/testing-library';
import { queryClient } from '../src/api/queryClient';
import { dismissToast } from '../src/components/feedback/toastStore';
import { PortsContext } from '../src/ports/Ports';
import { useSessionStore } from '../src/session/sessionStore';

const defaultUser = {
  id: '5b0e1c0a-7d0c-4b53-9a51-3f1f6f0c2a11',
  phone: '+919845012345',
  name: 'Meera Hegde',
  city: 'Bengaluru',
  photoUrl: null,
};

/**
 * Renders `element` as the route `/` of a real router, under Jest's fake timers.
 *
 * - `apiClient`: one function for each endpoint that the screen calls.
 * - `ports`: the other ports that it uses.
 * - `routes`: further routes, as `{ 'ride/[id]': Component }`.
 * - `user`: the signed-in rider, or null.
 */
export function renderScreen(
  element,
  { apiClient = {}, ports = {}, routes = {}, user = defaultUser } = {},
) {
  const allPorts = { serverUrl: 'https://ghatline.test', apiClient, ...ports };
  queryClient.clear();
  dismissToast();
  useSessionStore.setState({ token: user && 'test-token', user });

  return renderRouter(
    {
      _layout: () => <Stack screenOptions={{ headerShown: false }} />,
      index: () => element,
      ...routes,
    },
    {
      wrapper: ({ children }) => (
        <PortsContext value={allPorts}>
          <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
        </PortsContext>
      ),
    },
  );
}
