ALTER TABLE "bookings" ALTER COLUMN "price_cents" SET DATA TYPE bigint;--> statement-breakpoint
ALTER TABLE "pitches" ALTER COLUMN "price_per_slot_cents" SET DATA TYPE bigint;--> statement-breakpoint
ALTER TABLE "centres" ADD COLUMN "phone" text;--> statement-breakpoint
ALTER TABLE "centres" ADD COLUMN "info" text;--> statement-breakpoint
ALTER TABLE "centres" ADD COLUMN "hidden" boolean DEFAULT false NOT NULL;