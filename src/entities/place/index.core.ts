/** The part of the public API that loads without React Native. */
export { CATEGORY_LABELS, STATE_NAMES } from './config/labels';
