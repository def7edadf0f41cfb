import type { NotificationKind } from '@ghatline/domain/notifications/schemas';
import { expect, jest, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { renderScreen } from '../../../../test/renderScreen';
import { NotificationRow } from './NotificationRow';

test('a notification of a kind that only a newer server knows is shown', () => {
  const notification = {
    id: 'notification-1',
    kind: 'unknown_kind' as NotificationKind,
    title: 'Road closed',
    body: 'Take the bypass.',
    path: '/',
    createdAt: '2027-01-03T00:00:00.000Z',
    readAt: null,
  };
  renderScreen(<NotificationRow notification={notification} onPress={jest.fn()} />);
  expect(screen.getByText('Road closed')).toBeOnTheScreen();
});
