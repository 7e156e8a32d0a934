import { getStringAsync } from 'expo-clipboard';

/** The text that was just pasted into a one-line field, with the line ends that the field has dropped. */
export const justPasted = () => getStringAsync();
