import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, useMemo } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useShallow } from 'zustand/react/shallow';
import { useTheme } from '@/hooks/useTheme';
import { i18n } from '@/presentation/i18n';
import { followSettings } from '@/services/systemLook';
import { useSettingsStore } from '@/stores/useSettingsStore';

const navigationThemeOf = ({ scheme, colors }) => ({
  ...DefaultTheme,
  dark: scheme === 'dark',
  colors: { ...DefaultTheme.colors, background: colors.page },
});

export default function Providers({ onReady, children }) {
  const theme = useTheme();
  const navigationTheme = useMemo(() => navigationThemeOf(theme), [theme]);
  const look = useSettingsStore(
    useShallow(({ settings }) => ({ theme: settings.theme, language: settings.language })),
  );

  useEffect(() => {
    followSettings(look);
  }, [look]);

  // The window shows behind the screens while the phone turns.
  useEffect(() => {
    setBackgroundColorAsync(theme.colors.page);
  }, [theme]);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <I18nextProvider i18n={i18n}>
          <StatusBar style={navigationTheme.dark ? 'light' : 'dark'} />
          <NavigationContainer theme={navigationTheme} documentTitle={{ enabled: false }} onReady={onReady}>
            {children}
          </NavigationContainer>
        </I18nextProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
