import { getLocales } from 'expo-localization';
import { paperOfRegion } from '@/presentation/document/paper';
import { createPersistedStore } from './persistedStore';

/** What every PDF of this student shares. */
export const usePdfStore = createPersistedStore(
  'pdf',
  () => ({ name: '', course: '', paper: paperOfRegion(getLocales()[0].regionCode) }),
  (set) => ({ remember: (changes) => set(changes) }),
);
