import { createStackNavigator } from '@react-navigation/stack';
import { useReducedMotion } from 'react-native-reanimated';
import { guardScreen } from '@/Components/Navigation/ScreenGuard';
import HomeTabs from './HomeTabs';
import MethodInput from './stack/MethodInput';
import PdfPreview from './stack/PdfPreview';
import Result from './stack/Result';

const Stack = createStackNavigator();

export default function RootStack() {
  const animation = useReducedMotion() ? 'none' : undefined;

  return (
    <Stack.Navigator
      screenLayout={guardScreen}
      screenOptions={{ headerShown: false, cardStyle: { flex: 1 }, animation }}
    >
      <Stack.Screen name="Home" component={HomeTabs} />
      <Stack.Screen name="MethodInput" component={MethodInput} />
      <Stack.Screen name="Result" component={Result} />
      <Stack.Screen name="PdfPreview" component={PdfPreview} />
    </Stack.Navigator>
  );
}
