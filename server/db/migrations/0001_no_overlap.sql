CREATE EXTENSION IF NOT EXISTS btree_gist;--> statement-breakpoint
ALTER TABLE "bookings" ADD CONSTRAINT "bookings_no_overlap"
	EXCLUDE USING gist (tstzrange("start_at", "end_at") WITH &&, "pitch_id" WITH =) WHERE (status = 'confirmed');
