import { ApiError } from '@ghatline/domain/contract/errors';
import { expect, jest, test } from '@jest/globals';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { pressButton } from '../../../test/pressButton';
import { renderScreen } from '../../../test/renderScreen';
import { NetworkError } from '../../api/NetworkError';
import { useSessionStore } from '../../session/sessionStore';
import { SignInScreen } from './screens/SignInScreen';
import { VerifyScreen } from './screens/VerifyScreen';

const CODE_REQUEST = { phone: '+919845012345', resendAfterSeconds: 30 };

function submitPhone(apiClient, text = '98450 12345') {
  renderScreen(<SignInScreen />, { apiClient, routes: { verify: VerifyScreen }, user: null });
  fireEvent.changeText(screen.getByLabelText('Mobile number'), text);
  pressButton('Send code');
}

test('a landline is refused beside the field, without a request', async () => {
  const requestSignInCode = jest.fn();
  submitPhone({ requestSignInCode }, '011 2345 6789');
  expect(await screen.findByText(/cannot receive an SMS/)).toBeOnTheScreen();
  expect(requestSignInCode).not.toHaveBeenCalled();
});

test('a 429 disables Send code and counts the wait down', async () => {
  const error = new ApiError('RATE_LIMITED', 'limit exceeded', { retryAfterSeconds: 90 });
  submitPhone({ requestSignInCode: jest.fn().mockRejectedValue(error) });
  expect(await screen.findByText('Too many tries. Try again in 2 min.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send code' })).toBeDisabled();

  act(() => jest.advanceTimersByTime(80_000));
  expect(screen.getByText(/Try again in 10 seconds/)).toBeOnTheScreen();
  act(() => jest.advanceTimersByTime(11_000));
  expect(screen.getByRole('button', { name: 'Send code' })).toBeEnabled();
});

test('Retry resends after a network failure, and an autofilled code starts the session', async () => {
  const requestSignInCode = jest
    .fn()
    .mockRejectedValueOnce(new NetworkError('requestSignInCode'))
    .mockResolvedValue(CODE_REQUEST);
  const verifySignInCode = jest.fn().mockResolvedValue({ token: 'new-token', user: {} });
  submitPhone({ requestSignInCode, verifySignInCode });
  fireEvent.press(await screen.findByRole('button', { name: 'Retry', disabled: false }));

  const codeField = await screen.findByLabelText('6-digit code');
  expect(codeField).toHaveProp('autoComplete', 'one-time-code');
  expect(screen.getByText(/^Resend code in 0:/)).toBeOnTheScreen();
  fireEvent.changeText(codeField, '482713');
  await waitFor(() => expect(useSessionStore.getState().token).toBe('new-token'));
  expect(verifySignInCode.mock.calls).toEqual([[{ phone: CODE_REQUEST.phone, code: '482713' }]]);
});
