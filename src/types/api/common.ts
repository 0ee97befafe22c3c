// The app imports only the types of this folder, which keeps zod out of its bundle.
import { z } from 'zod';
import { REFUSAL_STATUS } from '../protocol/refusals';
import { LEVELS } from '../rules/limits';

export const text = z.string();
export const count = z.int();
export const level = z.enum(LEVELS, `Choose ${LEVELS.join(', ')}.`);

export const listOf = <Item extends z.ZodType>(item: Item) => z.object({ items: z.array(item) });
export const pageOf = <Item extends z.ZodType>(item: Item) =>
  listOf(item).extend({ nextCursor: text.nullable() });
export interface List<Item> {
  items: Item[];
}
export interface Page<Item> extends List<Item> {
  nextCursor: string | null;
}

export const NoContent = z.undefined();

/** A date on which a pitch is not free for what the desk asked. */
export const Clash = z.object({ pitchId: text, localDate: text });

export const RefusalReply = z.object({
  code: z.enum(Object.keys(REFUSAL_STATUS)),
  message: text,
  fields: z.record(text, text).optional(),
  priceCents: count.optional(),
  currency: text.optional(),
  endAt: text.optional(),
  clashes: z.array(Clash).optional(),
  until: text.optional(),
  pitchIds: z.array(text).optional(),
});

/** A date or time that the server has spelled, so a reply's writer need not look in it for anything to escape. */
export const clockText = z.string();

export const Times = z.object({
  startAt: clockText,
  endAt: clockText,
  localDate: clockText,
  localStart: clockText,
  localEnd: clockText,
});
export type Times = z.infer<typeof Times>;

/** When a player's right to cancel ends, in UTC and on the centre's clock. */
export const Deadline = z.object({
  cancellableUntil: clockText,
  localCancelDate: clockText,
  localCancelTime: clockText,
  canCancel: z.boolean(),
});
export type Deadline = z.infer<typeof Deadline>;

export const place = { centreId: text, centreName: text, addressText: text, pitchId: text, pitchName: text };
export const price = { priceCents: count, currency: text };
