import { useState } from 'react';
import { useMe } from '../../hooks/account/useMe';
import type { Level } from '../../types/rules/limits';
import { Labelled } from '../primitives/Field';
import { Segments } from '../primitives/Segments';
import { describeLevel, LEVEL_OPTIONS } from './levelOptions';

/** A new match starts at its organiser's level. */
export const useNewMatchLevel = () => useState<Level>(useMe().level ?? 'intermediate');

export const LevelChoice = (props: { value: Level; onValueChange(level: Level): void }) => (
  <Labelled label="Level" hint={describeLevel(props.value)}>
    <Segments label="Level" options={LEVEL_OPTIONS} {...props} />
  </Labelled>
);
