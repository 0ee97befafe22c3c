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
DROP FUNCTION "made_at", "zone_of";--> statement-breakpoint
DROP INDEX "customers_person";--> statement-breakpoint
DROP INDEX "customers_to_erase";--> statement-breakpoint
ALTER TABLE "customers" RENAME COLUMN "person_id" TO "earlier_person_id";--> statement-breakpoint
ALTER TABLE "customers" ALTER COLUMN "earlier_person_id" DROP NOT NULL;--> statement-breakpoint
ALTER TABLE "customers" ADD COLUMN "other_names" jsonb DEFAULT '[]'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "customers" ADD COLUMN "other_phones" jsonb DEFAULT '[]'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "customers" ADD COLUMN "merged_into_id" text COLLATE "C";--> statement-breakpoint
ALTER TABLE "customers" ADD CONSTRAINT "customers_merged_into_id_customers_id_fk" FOREIGN KEY ("merged_into_id") REFERENCES "public"."customers"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "customers_to_erase" ON "customers" USING btree ("id") WHERE is_to_erase;--> statement-breakpoint
CREATE INDEX "customers_merged" ON "customers" USING btree ("merged_into_id") WHERE merged_into_id is not null;--> statement-breakpoint
CREATE INDEX "customers_unsorted" ON "customers" USING btree ("centre_id") WHERE earlier_person_id is not null;--> statement-breakpoint
CREATE TABLE "erasures" (
	"centre_id" text COLLATE "C" PRIMARY KEY NOT NULL,
	"revision" text NOT NULL
);
--> statement-breakpoint
ALTER TABLE "erasures" ADD CONSTRAINT "erasures_centre_id_centres_id_fk" FOREIGN KEY ("centre_id") REFERENCES "public"."centres"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
-- So that devices drop the callers who were erased before now.
INSERT INTO "erasures" SELECT DISTINCT "centre_id", 'earlier' FROM "customers" WHERE "name" IS NULL;--> statement-breakpoint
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
CREATE INDEX "series_customer" ON "series" USING btree ("customer_id");--> statement-breakpoint
ALTER TABLE "bookings" ADD COLUMN "moved_at" timestamp with time zone;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "mailbox_hash" text COLLATE "C" GENERATED ALWAYS AS (encode(sha256(decode(replace(regexp_replace(email, '[+][^@]*@', '@'), chr(92), repeat(chr(92), 2)), 'escape')), 'hex')) STORED;--> statement-breakpoint
CREATE INDEX "users_mailbox_hash" ON "users" USING btree ("mailbox_hash");--> statement-breakpoint
ALTER TABLE "matches" ADD COLUMN "removed_mailboxes" text[] DEFAULT '{}' NOT NULL;--> statement-breakpoint
CREATE INDEX "matches_with_removals" ON "matches" USING btree ("end_at") WHERE removed_mailboxes <> '{}';--> statement-breakpoint
CREATE TABLE "kept_apart" (
	"user_id" text COLLATE "C" NOT NULL,
	"blocked_id" text COLLATE "C" NOT NULL,
	"mailbox_hash" text COLLATE "C" NOT NULL,
	"other_hash" text COLLATE "C" NOT NULL
);
--> statement-breakpoint
CREATE TABLE "past_invites" (
	"to_user_id" text COLLATE "C" NOT NULL,
	"match_id" text COLLATE "C" NOT NULL,
	"from_user_id" text COLLATE "C" NOT NULL,
	CONSTRAINT "past_invites_to_user_id_match_id_from_user_id_pk" PRIMARY KEY("to_user_id","match_id","from_user_id")
);
--> statement-breakpoint
ALTER TABLE "kept_apart" ADD CONSTRAINT "kept_apart_block_fk" FOREIGN KEY ("user_id","blocked_id") REFERENCES "public"."blocked_players"("user_id","blocked_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "past_invites" ADD CONSTRAINT "past_invites_to_user_id_users_id_fk" FOREIGN KEY ("to_user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "past_invites" ADD CONSTRAINT "past_invites_match_id_matches_id_fk" FOREIGN KEY ("match_id") REFERENCES "public"."matches"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "past_invites" ADD CONSTRAINT "past_invites_from_user_id_users_id_fk" FOREIGN KEY ("from_user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "kept_apart_mailbox" ON "kept_apart" USING btree ("mailbox_hash","other_hash");--> statement-breakpoint
CREATE INDEX "kept_apart_block" ON "kept_apart" USING btree ("user_id","blocked_id");--> statement-breakpoint
INSERT INTO "kept_apart" ("user_id", "blocked_id", "mailbox_hash", "other_hash")
	SELECT user_id, blocked_id, way.* FROM blocked_players
	JOIN users blocker ON blocker.id = user_id JOIN users blocked ON blocked.id = blocked_id,
	LATERAL (VALUES (blocker.mailbox_hash, blocked.mailbox_hash), (blocked.mailbox_hash, blocker.mailbox_hash)) way
	WHERE blocker.email IS NOT NULL AND blocked.email IS NOT NULL;--> statement-breakpoint
UPDATE "matches" SET "removed_mailboxes" = removed.hashes
	FROM (SELECT match_id, array_agg(DISTINCT mailbox_hash) AS hashes FROM match_players JOIN users ON users.id = user_id
		WHERE status = 'removed' AND email IS NOT NULL GROUP BY match_id) removed
	WHERE matches.id = removed.match_id;--> statement-breakpoint
INSERT INTO "past_invites" ("to_user_id", "match_id", "from_user_id")
	SELECT to_user_id, match_id, from_user_id FROM invites
	UNION SELECT user_id, match_id, player_id FROM notifications WHERE type = 'invite' AND match_id IS NOT NULL AND player_id IS NOT NULL;--> statement-breakpoint
ALTER TABLE "messages" ADD COLUMN "is_removed" boolean DEFAULT false NOT NULL;--> statement-breakpoint
-- The default comes second, so that the messages which are already stored keep null.
ALTER TABLE "messages" ADD COLUMN "tencent_seqs" integer[];--> statement-breakpoint
ALTER TABLE "messages" ALTER COLUMN "tencent_seqs" SET DEFAULT '{}';--> statement-breakpoint
CREATE INDEX "messages_removed" ON "messages" USING btree ("match_id") WHERE is_removed;--> statement-breakpoint
ALTER TABLE "reports" ADD COLUMN "message_id" bigint;--> statement-breakpoint
ALTER TABLE "reports" ADD COLUMN "mailbox" jsonb;--> statement-breakpoint
ALTER TABLE "reports" ADD COLUMN "kept_until" timestamp with time zone;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_message_id_messages_id_fk" FOREIGN KEY ("message_id") REFERENCES "public"."messages"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
-- An open report quotes the last such message that its reporter could have read.
UPDATE "reports" SET "message_id" = (
  SELECT max(messages.id) FROM messages
  WHERE messages.user_id = reports.user_id AND messages.text = reports.quote AND messages.created_at <= reports.created_at
    AND messages.match_id IN (SELECT match_id FROM match_players WHERE match_players.user_id = reports.reporter_id))
WHERE "quote" IS NOT NULL;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "unsubscribe_id" uuid DEFAULT gen_random_uuid();--> statement-breakpoint
UPDATE "users" SET "unsubscribe_id" = NULL WHERE "deleted_at" IS NOT NULL;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "terms_url" text;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "terms_accepted_at" timestamp with time zone;--> statement-breakpoint
CREATE UNIQUE INDEX "users_unsubscribe_id" ON "users" USING btree ("unsubscribe_id") WHERE unsubscribe_id is not null;--> statement-breakpoint
CREATE TABLE "held_notifications" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "held_notifications_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"user_id" text COLLATE "C" NOT NULL,
	"type" text NOT NULL,
	"booking_id" text COLLATE "C",
	"match_id" text COLLATE "C",
	"player_id" text COLLATE "C",
	"guest_count" integer NOT NULL,
	"following_count" integer,
	"was_start_at" timestamp with time zone,
	"matter" text COLLATE "C" NOT NULL,
	"ration" text COLLATE "C" NOT NULL,
	"held_until" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "rations" (
	"key" text COLLATE "C" PRIMARY KEY NOT NULL,
	"used" integer NOT NULL,
	"ends_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "held_notifications" ADD CONSTRAINT "held_notifications_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "held_notifications" ADD CONSTRAINT "held_notifications_booking_id_bookings_id_fk" FOREIGN KEY ("booking_id") REFERENCES "public"."bookings"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "held_notifications" ADD CONSTRAINT "held_notifications_match_id_matches_id_fk" FOREIGN KEY ("match_id") REFERENCES "public"."matches"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "held_notifications" ADD CONSTRAINT "held_notifications_player_id_users_id_fk" FOREIGN KEY ("player_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE UNIQUE INDEX "held_notifications_matter" ON "held_notifications" USING btree ("user_id","matter");--> statement-breakpoint
CREATE TABLE "calendar_revisions" (
	"id" text COLLATE "C" PRIMARY KEY NOT NULL,
	"count" integer NOT NULL
);
--> statement-breakpoint
-- Its argument names the column that holds the centre's or the booking's id.
CREATE FUNCTION "revise_calendars"() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
	INSERT INTO "calendar_revisions" VALUES (to_jsonb(NEW) ->> TG_ARGV[0], 1)
		ON CONFLICT ("id") DO UPDATE SET "count" = "calendar_revisions"."count" + 1;
	RETURN NULL;
END $$;--> statement-breakpoint
CREATE TRIGGER "centres_revise_calendars" AFTER UPDATE OF "name", "address_text" ON "centres"
	FOR EACH ROW WHEN ((OLD."name", OLD."address_text") <> (NEW."name", NEW."address_text"))
	EXECUTE FUNCTION "revise_calendars"('id');--> statement-breakpoint
CREATE TRIGGER "pitches_revise_calendars" AFTER UPDATE OF "name" ON "pitches"
	FOR EACH ROW WHEN (OLD."name" <> NEW."name")
	EXECUTE FUNCTION "revise_calendars"('centre_id');--> statement-breakpoint
CREATE TRIGGER "matches_revise_calendars" AFTER UPDATE OF "cancelled_at" ON "matches"
	FOR EACH ROW WHEN (OLD."cancelled_at" IS NULL AND NEW."cancelled_at" IS NOT NULL)
	EXECUTE FUNCTION "revise_calendars"('booking_id');
