import { LEVELS } from '../../types/limits';
import { levelName } from '../format';

export const LEVEL_OPTIONS = LEVELS.map((value) => ({ value, label: levelName(value) }));
