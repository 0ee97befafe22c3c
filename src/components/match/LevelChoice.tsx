import { useState } from 'react';
import { useMe } from '../../hooks/useMe';
import type { Level } from '../../types/limits';
import { Labelled } from '../primitives/Field';
import { Segments } from '../primitives/Segments';
import { LEVEL_OPTIONS } from './levelOptions';

/** A new match starts at its organiser's level. */
export const useNewMatchLevel = () => useState<Level>(useMe().level ?? 'intermediate');

export const LevelChoice = (props: { value: Level; onValueChange(level: Level): void }) => (
  <Labelled label="Level">
    <Segments label="Level" options={LEVEL_OPTIONS} {...props} />
  </Labelled>
);
