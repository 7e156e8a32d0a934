import { create } from 'zustand';
import { i18n } from '@/presentation/i18n';

const SHOWN_MS = 4000;
const CONFIRMED_MS = 1800;

export const useToastStore = create(() => ({ text: null }));

let timer;

/** A short message at the foot of whichever screen is open. */
export function showToast(text, ms = SHOWN_MS) {
  clearTimeout(timer);
  useToastStore.setState({ text });
  timer = setTimeout(() => useToastStore.setState({ text: null }), ms);
}

/** Says that a tap worked, and is gone before it could seem to speak of the next screen. */
export const showConfirmation = (text) => showToast(text, CONFIRMED_MS);

export const couldNotSave = () => showToast(i18n.t('common.couldNotSave'));
