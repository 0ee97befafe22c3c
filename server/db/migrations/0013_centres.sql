ALTER TABLE "centres" ADD COLUMN "country" text;--> statement-breakpoint
ALTER TABLE "bookings" ADD COLUMN "outside_minutes" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "closures" ADD COLUMN "closed_at" timestamp with time zone;--> statement-breakpoint
ALTER TABLE "earlier_openings" ADD COLUMN "closed_at" jsonb DEFAULT '{}'::jsonb NOT NULL;--> statement-breakpoint
CREATE TABLE "callers_to_ring" (
	"booking_id" text COLLATE "C" PRIMARY KEY NOT NULL,
	"centre_id" text COLLATE "C" NOT NULL,
	"end_at" timestamp with time zone NOT NULL
);--> statement-breakpoint
ALTER TABLE "callers_to_ring" ADD CONSTRAINT "callers_to_ring_booking_id_bookings_id_fk" FOREIGN KEY ("booking_id") REFERENCES "public"."bookings"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "callers_to_ring" ADD CONSTRAINT "callers_to_ring_centre_id_centres_id_fk" FOREIGN KEY ("centre_id") REFERENCES "public"."centres"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "callers_to_ring_centre" ON "callers_to_ring" USING btree ("centre_id","end_at");--> statement-breakpoint
-- An id starts with the time at which it was made, in milliseconds and base 36.
CREATE FUNCTION "made_at"(id text) RETURNS timestamptz LANGUAGE sql IMMUTABLE AS $$
	SELECT to_timestamp(sum((strpos('0123456789abcdefghijklmnopqrstuvwxyz', substr(id, place, 1)) - 1) * 36::numeric ^ (9 - place)) / 1000)
	FROM generate_series(1, 9) place WHERE id ~ '^0[0-9a-z]{21}$'
$$;--> statement-breakpoint
-- PostgreSQL would read these four zones as abbreviations, which have no summer time.
CREATE FUNCTION "zone_of"(timezone text) RETURNS text LANGUAGE sql IMMUTABLE AS $$
	SELECT CASE timezone WHEN 'CET' THEN 'Europe/Brussels' WHEN 'MET' THEN 'Europe/Brussels'
		WHEN 'EET' THEN 'Europe/Athens' WHEN 'WET' THEN 'Europe/Lisbon' ELSE timezone END
$$;--> statement-breakpoint
UPDATE "closures" SET closed_at = made_at(id) WHERE made_at(id) > start_at;--> statement-breakpoint
-- What lies outside today's hours is taken as what staff chose.
UPDATE "bookings" SET outside_minutes = round(extract(epoch FROM end_at - start_at - coalesce((
		SELECT sum(greatest(least(end_at, closes) - greatest(start_at, opens), interval '0'))
		FROM centres, generate_series(-1, 1) later,
			LATERAL (SELECT opening_day + later AS day) d,
			LATERAL (SELECT coalesce(days -> (extract(isodow FROM day)::int - 1),
				jsonb_build_object('openTime', open_time, 'closeTime', close_time)) AS hours) h,
			LATERAL (SELECT (hours ->> 'openTime')::time AS open_at, (hours ->> 'closeTime')::time AS close_at) t,
			LATERAL (SELECT (day + open_at) AT TIME ZONE zone_of(timezone) AS opens,
				(day + (close_at <= open_at)::int + close_at) AT TIME ZONE zone_of(timezone) AS closes) o
		WHERE centres.id = centre_id AND open_at IS NOT NULL), interval '0')) / 60)
	WHERE is_outside_hours;--> statement-breakpoint
ALTER TABLE "bookings" DROP COLUMN "is_outside_hours";--> statement-breakpoint
-- When a centre was hidden is not known, so it counts as open up to its last booking that was played.
-- That day must be over in every zone, since a row here also ends the till's day.
CREATE TEMPORARY TABLE "last_played" AS
	SELECT id, (SELECT max(opening_day) FROM bookings WHERE centre_id = centres.id AND status = 'confirmed' AND opening_day < (now() - interval '2 days')::date) AS day
	FROM centres WHERE hidden;--> statement-breakpoint
INSERT INTO "earlier_openings" ("centre_id", "last_date", "days", "pitch_ids")
	SELECT id, day,
		coalesce(held.days, centres.days, to_jsonb(array_fill(jsonb_build_object('openTime', open_time, 'closeTime', close_time), ARRAY[7]))),
		coalesce(held.pitch_ids, to_jsonb(ARRAY(SELECT pitches.id FROM pitches WHERE centre_id = centres.id AND active)))
	FROM last_played JOIN centres USING (id)
	LEFT JOIN LATERAL (SELECT days, pitch_ids FROM earlier_openings
		WHERE centre_id = centres.id AND last_date >= day ORDER BY last_date LIMIT 1) held ON true
	WHERE day IS NOT NULL
	ON CONFLICT DO NOTHING;--> statement-breakpoint
UPDATE "earlier_openings" SET pitch_ids = '[]' FROM last_played
	WHERE centre_id = last_played.id AND (day IS NULL OR last_date > day);--> statement-breakpoint
DROP TABLE "last_played";--> statement-breakpoint
-- A centre was not open before its first pitch. One whose zone PostgreSQL lacks goes by UTC.
INSERT INTO "earlier_openings" ("centre_id", "last_date", "days", "pitch_ids")
	SELECT id, least((since AT TIME ZONE coalesce(known.name, 'UTC'))::date,
			(SELECT min(opening_day) FROM bookings WHERE centre_id = centres.id AND status = 'confirmed')) - 1,
		'[null, null, null, null, null, null, null]', '[]'
	FROM (SELECT centre_id AS id, min(made_at(id)) AS since FROM pitches GROUP BY centre_id) opened JOIN centres USING (id)
	LEFT JOIN pg_timezone_names known ON known.name = zone_of(timezone)
	WHERE since IS NOT NULL
	ON CONFLICT ("centre_id", "last_date") DO UPDATE SET pitch_ids = '[]';--> statement-breakpoint
DROP FUNCTION "made_at", "zone_of";
