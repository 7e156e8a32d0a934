import { useFonts } from 'expo-font';
import { hide as hideSplash, preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { iconFontFiles } from '@/Components/Kit/Icon';
import SolverPage from '@/Components/Symbolic/SolverPage';
import { clearTemporaryPdfs } from '@/services/pdfFiles';
import { persistedStoresLoaded } from '@/stores/persistedStore';
import { useHistoryStore } from '@/stores/useHistoryStore';
import { textFontFiles } from '@/theme/fonts';
import { mathFontFiles } from '@/theme/mathFonts';
import Providers from './Providers';
import RootStack from './RootStack';

preventAutoHideAsync();

const FONT_FILES = { ...textFontFiles, ...mathFontFiles, ...iconFontFiles };

export default function App() {
  const [fontsLoaded, fontError] = useFonts(FONT_FILES);
  const [storesLoaded, setStoresLoaded] = useState(false);

  useEffect(() => {
    clearTemporaryPdfs();
    persistedStoresLoaded().then(() => setStoresLoaded(true));
    useHistoryStore.getState().load();
  }, []);

  if (!storesLoaded || !(fontsLoaded || fontError)) return null;
  return (
    <Providers onReady={hideSplash}>
      <SolverPage />
      <RootStack />
    </Providers>
  );
}
