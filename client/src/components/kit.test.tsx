import { ApiError } from '@ghatline/domain/contract/errors';
import BottomSheet from '@gorhom/bottom-sheet';
import { expect, jest, test } from '@jest/globals';
import NativePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import { Keyboard, Modal, Platform } from 'react-native';
import { pressButton } from '../../test/pressButton';
import { renderScreen } from '../../test/renderScreen';
import { useApiQuery } from '../api/useApiQuery';
import { Button } from './Button';
import { QueryView } from './feedback/QueryView';
import { showToast } from './feedback/toastStore';
import { DateTimePicker } from './forms/DateTimePicker';
import { Screen } from './layout/Screen';
import { ActionSheet } from './sheets/ActionSheet';
import { DiscardGuard } from './sheets/DiscardGuard';
import { FormSheet } from './sheets/FormSheet';
import { Sheet } from './sheets/Sheet';
import { Text } from './Text';

test('a loading button is announced as busy and disabled', () => {
  renderScreen(<Button label="Save" isLoading onPress={jest.fn()} />);
  expect(screen.getByRole('button', { name: 'Save' })).toBeBusy();
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

test('a failed query shows its reason, and Retry loads the data', async () => {
  function Health() {
    return (
      <QueryView query={useApiQuery('checkHealth', {})}>
        {({ status }) => <Text>{status}</Text>}
      </QueryView>
    );
  }
  const checkHealth = jest
    .fn()
    .mockRejectedValueOnce(new ApiError('RATE_LIMITED', 'limit exceeded'))
    .mockResolvedValue({ status: 'ok' });
  renderScreen(<Health />, { apiClient: { checkHealth } });

  expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
  expect(await screen.findByText('Too many tries.')).toBeOnTheScreen();
  pressButton('Retry');
  expect(await screen.findByText('ok')).toBeOnTheScreen();
});

test('a toast is drawn once while a sheet is open, and its action dismisses it', () => {
  const onUndo = jest.fn();
  renderScreen(
    <Screen title="Expenses">
      <Sheet isOpen title="Settle up" onClose={jest.fn()} />
    </Screen>,
  );

  act(() => showToast('Marked paid', { action: { label: 'Undo', onPress: onUndo } }));
  expect(screen.getAllByText('Marked paid')).toHaveLength(1);
  pressButton('Undo');
  expect(onUndo).toHaveBeenCalledTimes(1);
  expect(screen.queryByText('Marked paid')).toBeNull();
});

test('an action runs once, and on iOS only after its sheet is dismissed', () => {
  const onShare = jest.fn();
  const actions = [{ label: 'Share', icon: Share, onPress: onShare }];
  renderScreen(<ActionSheet isOpen title="Ride" actions={actions} onClose={jest.fn()} />);

  pressButton('Share');
  if (Platform.OS === 'ios') {
    expect(onShare).not.toHaveBeenCalled();
    fireEvent(screen.UNSAFE_getByType(Modal), 'dismiss');
  }
  expect(onShare).toHaveBeenCalledTimes(1);
});

test('a sheet stays shorter than the room that the keyboard leaves', () => {
  const reportHeight = (element, height) =>
    fireEvent(element, 'layout', { nativeEvent: { layout: { height } } });
  renderScreen(
    <Sheet isOpen title="Add a bike" onClose={jest.fn()}>
      <Text>Make</Text>
    </Sheet>,
  );

  reportHeight(screen.getByText('Make'), 500);
  expect(screen.UNSAFE_getByType(BottomSheet).props.snapPoints).toEqual([500]);
  reportHeight(screen.getByTestId('sheet-container'), 420);
  expect(screen.UNSAFE_getByType(BottomSheet).props.snapPoints).toEqual([419]);
});

test('a sheet that opens over a form dismisses the keyboard', () => {
  renderScreen(<FormSheet isOpen hasChanges title="Announcement" onClose={jest.fn()} />);
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

  pressButton('Close');
  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
});

function listVisibleModals() {
  return screen.UNSAFE_getAllByType(Modal).filter(({ props }) => props.visible);
}

test('on iOS a nested sheet adds no modal, so that its parent can close with it', () => {
  const onClose = jest.fn();
  renderScreen(<FormSheet isOpen hasChanges title="Announcement" onClose={onClose} />);

  pressButton('Close');
  expect(listVisibleModals()).toHaveLength(Platform.OS === 'ios' ? 1 : 2);
  pressButton('Discard');
  expect(onClose).toHaveBeenCalledTimes(1);
});

test('on iOS a sheet that replaces another waits for its dismissal', () => {
  function SheetPair() {
    const [isFirstOpen, setIsFirstOpen] = useState(true);
    return (
      <>
        <Sheet isOpen={isFirstOpen} title="First" onClose={jest.fn()}>
          <Button label="Next" onPress={() => setIsFirstOpen(false)} />
        </Sheet>
        <Sheet isOpen={!isFirstOpen} title="Second" onClose={jest.fn()} />
      </>
    );
  }
  renderScreen(<SheetPair />);
  const [firstModal] = listVisibleModals();
  fireEvent(firstModal, 'show');

  pressButton('Next');
  if (Platform.OS === 'ios') {
    expect(screen.queryByText('Second')).toBeNull();
    fireEvent(firstModal, 'dismiss');
  }
  expect(screen.getByText('Second')).toBeOnTheScreen();
});

test('leaving a changed form asks first', () => {
  const { getPathname } = renderScreen(null, {
    routes: { form: () => <DiscardGuard hasChanges /> },
  });
  act(() => router.push('/form'));

  act(() => router.back());
  pressButton('Keep editing');
  expect(getPathname()).toBe('/form');

  act(() => router.back());
  pressButton('Discard');
  expect(getPathname()).toBe('/');
});

test('picking a date keeps the time of day in India', () => {
  const onChange = jest.fn();
  const pickedDate = new Date('2027-01-17T00:00+05:30');
  renderScreen(
    <DateTimePicker
      mode="date"
      label="Day"
      value={new Date('2027-01-10T05:00+05:30')}
      onChange={onChange}
    />,
  );

  pressButton('Day');
  if (Platform.OS === 'ios') {
    fireEvent(screen.UNSAFE_getByType(NativePicker), 'valueChange', {}, pickedDate);
    pressButton('Done');
  } else {
    act(() => DateTimePickerAndroid.open.mock.calls[0][0].onValueChange({}, pickedDate));
  }
  expect(onChange).toHaveBeenCalledWith(new Date('2027-01-17T05:00+05:30'));
});
