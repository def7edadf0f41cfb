import { ApiError } from '@ghatline/domain/contract/errors';
import { beforeEach, expect, jest, test } from '@jest/globals';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Redirect } from 'expo-router';
import { Share } from 'react-native';
import { findAndPressButton, pressButton } from '../../../test/pressButton';
import { renderScreen } from '../../../test/renderScreen';
import { NetworkError } from '../../api/NetworkError';
import { endSession, useSessionStore } from '../../session/sessionStore';
import { SignOutRow } from '../auth/components/SignOutRow';
import { ExpenseFormScreen } from './screens/ExpenseFormScreen';
import { ExpensesScreen } from './screens/ExpensesScreen';
import { synchronizeExpenses } from './sync/synchronizeExpenses';
import { discardAllWrites, enqueueWrite, findQueue } from './sync/writeQueueStore';

const ledger = {
  rideId: 'coorg',
  title: 'New Year in Coorg',
  startAt: '2027-01-02T00:30:00.000Z',
  viewer: { userId: 'meera', isLead: false },
  riders: ['Meera', 'Farhan'].map((name, index) => ({
    userId: name.toLowerCase(),
    name,
    participantNumber: index + 1,
    isJoined: true,
    balanceMinor: null,
  })),
  entries: [],
  settlements: [],
};
const waitingWrite = { entry: { id: 'fuel' }, status: 'waiting' };

beforeEach(discardAllWrites);

test('an expense added offline counts at once, and stays with its reason if it is rejected', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({});
  const apiClient = {
    getLedger: () => Promise.resolve(ledger),
    saveExpense: jest.fn().mockRejectedValue(new NetworkError('saveExpense')),
  };
  renderScreen(<Redirect href="/ride/coorg/expenses" />, {
    apiClient,
    routes: { 'ride/[id]/expenses': ExpensesScreen, 'ride/[id]/expense': ExpenseFormScreen },
  });
  await findAndPressButton('Add expense');
  fireEvent.changeText(await screen.findByLabelText('Amount'), '19.99');
  fireEvent.press(screen.getByRole('radio', { name: 'Fuel' }));
  pressButton('Save');
  await findAndPressButton('Share summary');
  expect(screen.getByText('Waiting to sync')).toBeOnTheScreen();
  expect(share).toHaveBeenCalledWith({
    message: 'New Year in Coorg: ₹19.99 in 1 expense\n\nFarhan owes Meera ₹9.99',
  });

  const fields = { payerId: 'The payer is not on this ride' };
  apiClient.saveExpense.mockRejectedValue(
    new ApiError('INVALID_INPUT', 'invalid payerId', { fields }),
  );
  await act(() => synchronizeExpenses(apiClient));
  expect(screen.getByText('Not saved: The payer is not on this ride')).toBeOnTheScreen();
  expect(screen.queryByText('You get back')).toBeNull();
});

test('signing out with an unsynced expense asks first, then discards it', async () => {
  renderScreen(<SignOutRow />, { ports: { tokenRevoker: { revokeToken: jest.fn() } } });
  act(() => enqueueWrite(ledger, waitingWrite));
  pressButton('Sign out');
  expect(await screen.findByText(/1 expense not synced/)).toBeOnTheScreen();
  pressButton('Sign out anyway');
  await waitFor(() => expect(findQueue('coorg')).toBeUndefined());
});

test('after a forced sign-out, the queue is kept for the same rider only', () => {
  function signInAgain(userId) {
    endSession();
    useSessionStore.setState({ token: 'new-token', user: { id: userId } });
  }
  enqueueWrite(ledger, waitingWrite);
  signInAgain('meera');
  expect(findQueue('coorg').writes).toEqual([waitingWrite]);
  signInAgain('farhan');
  expect(findQueue('coorg')).toBeUndefined();
});
