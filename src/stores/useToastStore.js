import { create } from 'zustand';

const SHOWN_MS = 4000;

export const useToastStore = create(() => ({ text: null }));

let timer;

/** A short message at the foot of whichever screen is open. */
export function showToast(text) {
  clearTimeout(timer);
  useToastStore.setState({ text });
  timer = setTimeout(() => useToastStore.setState({ text: null }), SHOWN_MS);
}
