ALTER TABLE "centres" ADD COLUMN "country" text;--> statement-breakpoint
ALTER TABLE "bookings" ADD COLUMN "outside_minutes" integer DEFAULT 0 NOT NULL;
