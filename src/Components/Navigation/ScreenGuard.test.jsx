import { createStackNavigator } from '@react-navigation/stack';
import { screen } from '@testing-library/react-native';
import { Button } from '@/Components/Kit';
import { press, renderScreen } from '../../../dev/testing/renderScreen';
import { guardScreen } from './ScreenGuard';

const Stack = createStackNavigator();
const Sound = ({ navigation }) => <Button label="Open" onPress={() => navigation.navigate('Broken')} />;
function Broken() {
  throw new Error('A fault in one screen');
}

jest.useFakeTimers();

test('a screen that throws shows a way back', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  await renderScreen(() => (
    <Stack.Navigator screenLayout={guardScreen} screenOptions={{ headerShown: false, animation: 'none' }}>
      <Stack.Screen name="Sound" component={Sound} />
      <Stack.Screen name="Broken" component={Broken} />
    </Stack.Navigator>
  ));
  await press('Open');
  expect(screen.getByText('This screen could not be shown')).toBeOnTheScreen();
  await press('Go back');
  expect(screen.getByRole('button', { name: 'Open' })).toBeOnTheScreen();
});
