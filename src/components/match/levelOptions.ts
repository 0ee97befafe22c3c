import { LEVELS } from '../../types/limits';
import { LEVEL_NAMES } from '../format';

export const LEVEL_OPTIONS = LEVELS.map((value) => ({ value, label: LEVEL_NAMES[value] }));
