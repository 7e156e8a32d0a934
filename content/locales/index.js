import en from './en/index.js';
import es from './es/index.js';

export const locales = { en, es };
