import { LEVELS, type Level } from '../../types/rules/limits';
import { levelName } from '../format';

const DESCRIPTIONS: Record<Level, string> = {
  beginner: 'New to the game or back after years. An easy pace.',
  intermediate: 'Plays most weeks. Passes well and keeps running.',
  advanced: 'Plays or has played for a club. Fast and competitive.',
};

export const LEVEL_OPTIONS = LEVELS.map((value) => ({
  value,
  label: levelName(value),
  detail: DESCRIPTIONS[value],
}));

export const describeLevel = (level: string) => LEVEL_OPTIONS.find(({ value }) => value === level)?.detail;
