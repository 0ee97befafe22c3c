ALTER TABLE "series" ADD COLUMN "customer_id" text COLLATE "C";--> statement-breakpoint
ALTER TABLE "series" ADD COLUMN "note" text;--> statement-breakpoint
ALTER TABLE "series" ADD COLUMN "last_week" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "bookings" ADD COLUMN "series_week" integer;--> statement-breakpoint
ALTER TABLE "bookings" ADD COLUMN "series_lane" integer;--> statement-breakpoint
ALTER TABLE "bookings" ADD COLUMN "own_terms" text[] DEFAULT '{}' NOT NULL;--> statement-breakpoint
-- A booking is in the week of its series that it lies nearest to, counted from the last.
CREATE TEMPORARY TABLE "weeks" AS
	SELECT bookings.id, series_id, pitch_id, customer_id_of AS customer_id, bookings.note, bookings.price_cents, week,
		status = 'confirmed' AS is_standing,
		(SELECT lane - 1 FROM jsonb_array_elements_text(pitch_ids) WITH ORDINALITY lanes (pitch, lane) WHERE pitch = pitch_id) AS lane,
		clock <> last_date::date + week * 7 * every_weeks + local_start::time OR end_at - start_at <> minutes * interval '1 minute' AS is_moved
	FROM "bookings" JOIN "series" ON series.id = bookings.series_id JOIN "centres" ON centres.id = series.centre_id,
		-- PostgreSQL would read these four zones as abbreviations, which have no summer time.
		LATERAL (SELECT bookings.customer_id AS customer_id_of, start_at AT TIME ZONE CASE timezone WHEN 'CET' THEN 'Europe/Brussels'
			WHEN 'MET' THEN 'Europe/Brussels' WHEN 'EET' THEN 'Europe/Athens' WHEN 'WET' THEN 'Europe/Lisbon' ELSE timezone END AS clock) c,
		LATERAL (SELECT round((clock::date - last_date::date) / (7.0 * every_weeks))::int AS week) w;--> statement-breakpoint
CREATE INDEX ON "weeks" ("series_id");--> statement-breakpoint
ANALYZE "weeks";--> statement-breakpoint
-- The rule is the latest value that holds in two weeks or more, and else the first.
UPDATE "series" SET
	customer_id = (SELECT customer_id FROM weeks WHERE series_id = series.id GROUP BY customer_id
		ORDER BY bool_or(is_standing) DESC, CASE WHEN count(DISTINCT week) > 1 THEN max(week) END DESC NULLS LAST, min(week), min(id) LIMIT 1),
	note = (SELECT note FROM weeks WHERE series_id = series.id GROUP BY note
		ORDER BY bool_or(is_standing) DESC, CASE WHEN count(DISTINCT week) > 1 THEN max(week) END DESC NULLS LAST, min(week), min(id) LIMIT 1),
	last_week = coalesce((SELECT -min(week) FROM weeks WHERE series_id = series.id), 0);--> statement-breakpoint
-- A value that only one week has was set for it alone. One that left its pitch takes a pitch that its week lacks.
UPDATE "bookings" SET
	series_week = one.week + last_week,
	series_lane = coalesce(one.lane, (SELECT min(lane) FROM generate_series(0, jsonb_array_length(pitch_ids) - 1) lanes (lane)
		WHERE NOT EXISTS (SELECT FROM weeks WHERE series_id = one.series_id AND week = one.week AND weeks.lane = lanes.lane)), 0),
	own_terms = array_remove(ARRAY[
		CASE WHEN is_moved OR one.lane IS NULL THEN 'time' END,
		CASE WHEN one.customer_id <> series.customer_id AND is_only_customer THEN 'customer' END,
		CASE WHEN one.note IS DISTINCT FROM series.note AND is_only_note THEN 'note' END,
		CASE WHEN one.price_cents IS DISTINCT FROM series.price_cents AND is_only_price
			AND (series.price_cents IS NOT NULL OR last_week > 1) THEN 'price' END], NULL)
	FROM "series" JOIN (SELECT *,
			min(week) OVER customer = max(week) OVER customer AS is_only_customer,
			min(week) OVER note = max(week) OVER note AS is_only_note,
			min(week) OVER price = max(week) OVER price AS is_only_price
		FROM weeks WINDOW customer AS (PARTITION BY series_id, customer_id), note AS (PARTITION BY series_id, note),
			price AS (PARTITION BY series_id, price_cents)) one ON one.series_id = series.id
	WHERE bookings.id = one.id;--> statement-breakpoint
DROP TABLE "weeks";--> statement-breakpoint
ALTER TABLE "series" ALTER COLUMN "customer_id" SET NOT NULL;--> statement-breakpoint
ALTER TABLE "series" ADD CONSTRAINT "series_customer_id_customers_id_fk" FOREIGN KEY ("customer_id") REFERENCES "public"."customers"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "series_customer" ON "series" USING btree ("customer_id");
