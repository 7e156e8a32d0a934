import { useShallow } from 'zustand/react/shallow';
import { useSettingsStore } from '@/stores/useSettingsStore';

/** The same object until the language or the separator changes, so it can be a dependency. */
export const useWording = () =>
  useSettingsStore(useShallow(({ settings: { language, decimalSep } }) => ({ language, decimalSep })));
