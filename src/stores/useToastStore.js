import { create } from 'zustand';
import { i18n } from '@/presentation/i18n';

const SHOWN_MS = 4000;

export const useToastStore = create(() => ({ text: null }));

let timer;

/** A short message at the foot of whichever screen is open. */
export function showToast(text) {
  clearTimeout(timer);
  useToastStore.setState({ text });
  timer = setTimeout(() => useToastStore.setState({ text: null }), SHOWN_MS);
}

export const couldNotSave = () => showToast(i18n.t('common.couldNotSave'));
