import { render, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import Button from './Button';

// Only a phone's layout shows this fault: there, such a child stretches the button over the whole screen.
test('nothing inside a button grows', () => {
  render(<Button label="Solve" />);
  const inside = screen.getByRole('button').findAll(({ type }) => type === 'View');
  const growth = inside
    .map(({ props }) => StyleSheet.flatten([props.style]))
    .map((style) => style.flexGrow ?? style.flex ?? 0);
  expect(Math.max(...growth)).toBe(0);
});
