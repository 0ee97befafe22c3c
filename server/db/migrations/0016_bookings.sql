ALTER TABLE "bookings" ADD COLUMN "moved_at" timestamp with time zone;
