import { fireEvent, render, screen } from '@testing-library/react-native';
import App from './App';

test('the app starts, and changes language at once', async () => {
  render(<App />);
  fireEvent.press(await screen.findByRole('tab', { name: 'Settings' }));
  fireEvent.press(await screen.findByRole('radio', { name: 'Español' }));
  expect(await screen.findByRole('tab', { name: 'Ajustes' })).toBeSelected();
});
