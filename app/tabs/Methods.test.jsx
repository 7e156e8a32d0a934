import { fireEvent, screen } from '@testing-library/react-native';
import { methods } from '@/engine/methods/catalog';
import { drawings } from '@content/drawings';
import { press, renderScreen } from '../../dev/testing/renderScreen';
import Methods from './Methods';

const search = (text) => fireEvent.changeText(screen.getByRole('searchbox'), text);

jest.useFakeTimers();

test('a method that was searched for opens its form', async () => {
  const { currentRoute } = await renderScreen(Methods, { settings: { language: 'es' } });
  search('regula falsi');
  expect(screen.getByText('1 método')).toBeOnTheScreen();
  await press(/^Regla falsa/);
  expect(currentRoute()).toEqual({ name: 'MethodInput', params: { methodId: 'false-position' } });
});

test('a search that finds nothing offers the whole list', async () => {
  await renderScreen(Methods);
  search('fourier');
  expect(screen.getByText('No method matches')).toBeOnTheScreen();
  await press('Show all methods');
  expect(screen.getByText('Bisection')).toBeOnTheScreen();
});

test('no two methods share a drawing, and none lacks one', () => {
  expect(new Set(methods.map(({ id }) => JSON.stringify(drawings[id])).filter(Boolean)).size).toBe(
    methods.length,
  );
});
