import { fireEvent, screen } from '@testing-library/react-native';

export function pressButton(name) {
  fireEvent.press(screen.getByRole('button', { name }));
}

export async function findAndPressButton(name) {
  fireEvent.press(await screen.findByRole('button', { name }));
}
