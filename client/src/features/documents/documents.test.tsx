import { ApiError } from '@ghatline/domain/contract/errors';
import { beforeEach, expect, jest, test } from '@jest/globals';
import { act, screen } from '@testing-library/react-native';
import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import { Redirect } from 'expo-router';
import { usePreventScreenCapture } from 'expo-screen-capture';
import { openAuthSessionAsync } from 'expo-web-browser';
import { AppState } from 'react-native';
import { findAndPressButton } from '../../../test/pressButton';
import { renderScreen } from '../../../test/renderScreen';
import { deviceAuthenticator } from '../../adapters/deviceAuthenticator';
import { deviceAuthenticator as browserAuthenticator } from '../../adapters/deviceAuthenticator.web';
import { queryClient } from '../../api/queryClient';
import { DocumentsScreen } from './screens/DocumentsScreen';
import { DocumentViewerScreen } from './screens/DocumentViewerScreen';

jest.mock('expo-local-authentication', () => ({
  SecurityLevel: { NONE: 0, SECRET: 1 },
  getEnrolledLevelAsync: jest.fn(),
  authenticateAsync: jest.fn(),
}));
jest.mock('expo-screen-capture');
jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));

const PAGE_LABEL = 'Driving licence, page 1 of 1';
const licence = { id: 'd1', type: 'licence', name: 'Licence', issuer: 'RTO', numberSuffix: '4821' };

beforeEach(() => {
  jest.clearAllMocks();
  getEnrolledLevelAsync.mockResolvedValue(SecurityLevel.SECRET);
});

function renderDocuments(overrides = {}, ports = { deviceAuthenticator }) {
  const pages = [{ dataUrl: 'data:image/webp;base64,AAAA', width: 2, height: 1 }];
  const apiClient = {
    getLockerConnection: jest.fn().mockResolvedValue({ status: 'connected' }),
    listDocuments: jest.fn().mockResolvedValue({ items: [licence], fetchedAt: Date.now() }),
    getDocumentPages: jest.fn().mockResolvedValue({ pages, pageCount: 1 }),
    ...overrides,
  };
  const routes = { 'documents/index': DocumentsScreen, 'documents/[id]': DocumentViewerScreen };
  renderScreen(<Redirect href="/documents" />, { apiClient, ports, routes });
  return apiClient;
}

async function pressView() {
  await findAndPressButton(/View Driving licence/);
}

function findPagesQuery() {
  return queryClient.getQueryCache().find({ queryKey: ['getDocumentPages'], exact: false });
}

test('acceptance check 11: a document opens after authentication and closes in the background', async () => {
  let resolveAuthentication;
  authenticateAsync.mockReturnValue(new Promise((resolve) => (resolveAuthentication = resolve)));
  const { getDocumentPages } = renderDocuments();
  await pressView();
  await screen.findByText('Locked');
  expect(getDocumentPages).not.toHaveBeenCalled();

  resolveAuthentication({ success: true });
  await screen.findByLabelText(PAGE_LABEL);
  expect(usePreventScreenCapture).toHaveBeenCalled();
  expect(findPagesQuery().meta.isPersisted).toBe(false);

  const [, handleAppState] = AppState.addEventListener.mock.calls.at(-1);
  act(() => handleAppState('background'));
  expect(screen.queryByLabelText(PAGE_LABEL)).toBeNull();
  await act(() => jest.advanceTimersByTimeAsync(10));
  expect(findPagesQuery()).toBeUndefined();

  await pressView();
  await screen.findByLabelText(PAGE_LABEL);
  expect(authenticateAsync).toHaveBeenCalledTimes(2);
});

test('a failed authentication returns to the list without a request for the document', async () => {
  authenticateAsync.mockResolvedValue({ success: false, error: 'lockout' });
  const { getDocumentPages } = renderDocuments();
  await pressView();
  await screen.findByText(/couldn’t confirm it’s you/);
  expect(screen.getByText('Locker connected')).toBeTruthy();
  expect(getDocumentPages).not.toHaveBeenCalled();
});

test.each([
  ['a phone without a lock', deviceAuthenticator, 'Set a screen lock first'],
  ['a browser', browserAuthenticator, 'Documents open in the phone app'],
])('%s shows no document and says why', async (_name, authenticator, expectedText) => {
  getEnrolledLevelAsync.mockResolvedValue(SecurityLevel.NONE);
  const { getDocumentPages } = renderDocuments({}, { deviceAuthenticator: authenticator });
  await pressView();
  await screen.findByText(expectedText);
  expect(getDocumentPages).not.toHaveBeenCalled();
});

test('Reconnect completes the connection with the answer of the auth session', async () => {
  openAuthSessionAsync.mockResolvedValue({
    type: 'success',
    url: 'ghatline://documents?state=s1&code=c1',
  });
  const apiClient = renderDocuments({
    listDocuments: jest
      .fn()
      .mockRejectedValue(new ApiError('LOCKER_RECONNECT', 'token has expired')),
    startLockerConnection: jest.fn().mockResolvedValue({ authorizationUrl: 'https://locker.test' }),
    completeLockerConnection: jest.fn(() => {
      apiClient.listDocuments.mockResolvedValue({ items: [], fetchedAt: Date.now() });
      return Promise.resolve({});
    }),
  });
  await findAndPressButton('Reconnect');
  await screen.findByText('No riding documents yet');
  expect(apiClient.startLockerConnection).toHaveBeenCalledWith({ returnTo: 'phone' });
  expect(apiClient.completeLockerConnection.mock.calls).toEqual([[{ state: 's1', code: 'c1' }]]);
});
