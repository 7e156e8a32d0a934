import roots from './roots.json' with { type: 'json' };

/** Each method's examples by name, as neutral text. Their titles and notes are in the locales. */
export const examples = { ...roots };
