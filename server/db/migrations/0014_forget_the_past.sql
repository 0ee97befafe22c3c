CREATE TABLE "pending_upgrades" (
	"release" text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
-- What SQL cannot do in every encoding and locale is left to server/upgrades, which takes this row and drops "tied_customers".
INSERT INTO "pending_upgrades" VALUES ('0.4');--> statement-breakpoint
CREATE TABLE "tied_customers" AS
	SELECT id, earlier_person_id AS person_id FROM customers WHERE earlier_person_id IS NOT NULL;--> statement-breakpoint
ALTER TABLE "tied_customers" ADD PRIMARY KEY ("id");--> statement-breakpoint
DROP INDEX "customers_unsorted";--> statement-breakpoint
ALTER TABLE "customers" DROP COLUMN "earlier_person_id";--> statement-breakpoint
DROP INDEX "deletion_requests_open";--> statement-breakpoint
UPDATE "centres" SET days = to_jsonb(array_fill(jsonb_build_object('openTime', open_time, 'closeTime', close_time), ARRAY[7]))
	WHERE days IS NULL;--> statement-breakpoint
ALTER TABLE "centres" ALTER COLUMN "days" SET NOT NULL;--> statement-breakpoint
ALTER TABLE "centres" DROP COLUMN "open_time";--> statement-breakpoint
ALTER TABLE "centres" DROP COLUMN "close_time";--> statement-breakpoint
DROP INDEX "users_mailbox";--> statement-breakpoint
ALTER TABLE "users" DROP COLUMN "mailbox_hash";--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "canonical_email" text COLLATE "C";--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "mailbox_hash" text COLLATE "C" GENERATED ALWAYS AS (encode(sha256(decode(replace(regexp_replace(coalesce(canonical_email, email), '[+][^@]*@', '@'), chr(92), repeat(chr(92), 2)), 'escape')), 'hex')) STORED;--> statement-breakpoint
CREATE INDEX "users_mailbox_hash" ON "users" USING btree ("mailbox_hash");--> statement-breakpoint
-- The first default marks the rows that are already stored.
ALTER TABLE "receipts" ADD COLUMN "cipher" text DEFAULT 'aes-256-ctr' NOT NULL;--> statement-breakpoint
ALTER TABLE "receipts" ALTER COLUMN "cipher" SET DEFAULT 'aes-256-gcm';--> statement-breakpoint
ALTER TABLE "suspensions" ADD COLUMN "cipher" text DEFAULT 'aes-256-ctr' NOT NULL;--> statement-breakpoint
ALTER TABLE "suspensions" ALTER COLUMN "cipher" SET DEFAULT 'aes-256-gcm';--> statement-breakpoint
ALTER TABLE "bookings" ADD COLUMN "noted_for_ids" text[];--> statement-breakpoint
ALTER TABLE "series" ADD COLUMN "noted_for_ids" text[];--> statement-breakpoint
CREATE INDEX "bookings_noted_for" ON "bookings" USING gin ("noted_for_ids") WHERE noted_for_ids is not null;--> statement-breakpoint
CREATE INDEX "series_noted_for" ON "series" USING gin ("noted_for_ids") WHERE noted_for_ids is not null;--> statement-breakpoint
CREATE INDEX "matches_booking" ON "matches" USING btree ("booking_id");
