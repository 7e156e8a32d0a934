import { rootPresenters } from './roots/index.js';

export const presenters = { ...rootPresenters };
