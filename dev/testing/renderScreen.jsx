import { createStackNavigator } from '@react-navigation/stack';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { DEFAULT_SETTINGS } from '@/constants/settings';
import { persistedStoresLoaded } from '@/stores/persistedStore';
import { useSettingsStore } from '@/stores/useSettingsStore';
import Providers from '../../app/Providers';

const Stack = createStackNavigator();
const ROUTES = ['Home', 'Methods', 'Symbolic', 'MethodInput', 'Result', 'PdfPreview'];
const Elsewhere = () => null;

/**
 * Renders one screen, or any component, inside the app's providers and a real navigator.
 * `currentRoute()` then tells where it has navigated to, as `{ name, params }`.
 */
export async function renderScreen(Component, { params, settings } = {}) {
  await persistedStoresLoaded();
  useSettingsStore.getState().change({ ...DEFAULT_SETTINGS, ...settings });

  let current;
  const noteRoute = ({ route }) => ({ focus: () => (current = { name: route.name, params: route.params }) });
  render(
    <Providers>
      <Stack.Navigator screenListeners={noteRoute} screenOptions={{ headerShown: false, animation: 'none' }}>
        <Stack.Screen name="Tested" component={Component} initialParams={params} />
        {ROUTES.map((name) => (
          <Stack.Screen key={name} name={name} component={Elsewhere} />
        ))}
      </Stack.Navigator>
    </Providers>,
  );
  await act(async () => {});
  return { currentRoute: () => current };
}

/** Presses a control by its name, and lets whatever that starts settle. */
export const press = (name, role = 'button') =>
  act(async () => fireEvent.press(screen.getByRole(role, { name })));
