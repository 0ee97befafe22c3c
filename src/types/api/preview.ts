import type { z } from 'zod';
import { Match } from './matches';

/** What a link shows before sign-in: nothing about any person. */
export const MatchPreview = Match.pick({
  startAt: true,
  endAt: true,
  localDate: true,
  localStart: true,
  localEnd: true,
  centreName: true,
  addressText: true,
  pitchName: true,
  currency: true,
  pricePerHeadCents: true,
  pricePerHeadNowCents: true,
  status: true,
  hasStarted: true,
  capacity: true,
  occupied: true,
  freePlaces: true,
});
export type MatchPreview = z.infer<typeof MatchPreview>;

/** What the page of a link hands to the app. */
export interface PaintedLink {
  shareCode: string;
  preview: MatchPreview;
}
