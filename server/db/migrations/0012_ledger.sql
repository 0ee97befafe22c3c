CREATE SEQUENCE "public"."ledger_order" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1;--> statement-breakpoint
CREATE TABLE "adjustments" (
	"id" bigint PRIMARY KEY DEFAULT nextval('ledger_order') NOT NULL,
	"booking_id" text COLLATE "C" NOT NULL,
	"kind" text NOT NULL,
	"from_cents" bigint,
	"cents" bigint,
	"made_at" timestamp with time zone NOT NULL,
	"made_by_id" text COLLATE "C"
);--> statement-breakpoint
CREATE TABLE "day_closes" (
	"centre_id" text COLLATE "C" NOT NULL,
	"opening_day" date NOT NULL,
	"currency" text NOT NULL,
	"float_cents" bigint NOT NULL,
	"counted_cash_cents" bigint NOT NULL,
	"difference_cents" bigint NOT NULL,
	"closed_at" timestamp with time zone NOT NULL,
	"closed_by_id" text COLLATE "C" NOT NULL,
	CONSTRAINT "day_closes_centre_id_opening_day_pk" PRIMARY KEY("centre_id","opening_day")
);--> statement-breakpoint
CREATE TABLE "ledger_entries" (
	"id" bigint PRIMARY KEY DEFAULT nextval('ledger_order') NOT NULL,
	"centre_id" text COLLATE "C" NOT NULL,
	"booking_id" text COLLATE "C" NOT NULL,
	"amount_cents" bigint NOT NULL,
	"currency" text NOT NULL,
	"method" text NOT NULL,
	"vat_percent" numeric(5, 2),
	"vat_cents" bigint NOT NULL,
	"opening_day" date NOT NULL,
	"made_at" timestamp with time zone NOT NULL,
	"taken_by_id" text COLLATE "C",
	"payer_id" text COLLATE "C",
	"match_id" text COLLATE "C",
	"undoes_id" bigint,
	CONSTRAINT "ledger_entries_amount" CHECK (amount_cents <> 0)
);--> statement-breakpoint
DROP INDEX "bookings_missed_by_user";--> statement-breakpoint
DROP INDEX "bookings_missed_by_customer";--> statement-breakpoint
ALTER TABLE "bookings" ADD COLUMN "opening_day" date;--> statement-breakpoint
ALTER TABLE "bookings" ADD COLUMN "paid_cents" bigint DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "bookings" ADD COLUMN "kept_cents" bigint DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "bookings" ADD COLUMN "is_waived" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "bookings" ADD COLUMN "is_no_show" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "bookings" ADD COLUMN "left_account_at" timestamp with time zone;--> statement-breakpoint
ALTER TABLE "bookings" ADD COLUMN "left_account_count" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "centres" ADD COLUMN "business_details" text;--> statement-breakpoint
ALTER TABLE "centres" ADD COLUMN "vat_percent" numeric(5, 2);--> statement-breakpoint
ALTER TABLE "customers" ADD COLUMN "is_to_erase" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "match_players" ADD COLUMN "ticked_cents" bigint DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "match_players" ADD COLUMN "fronted_cents" bigint DEFAULT 0 NOT NULL;--> statement-breakpoint
-- The opening day of an instant: the day before, while a late night under the hours of that day still runs.
CREATE FUNCTION "opening_day_at"(centre text, instant timestamptz) RETURNS date LANGUAGE sql STABLE AS $$
	SELECT CASE WHEN hours ->> 'closeTime' <= hours ->> 'openTime' AND clock::time < (hours ->> 'closeTime')::time
		THEN eve ELSE eve + 1 END
	FROM centres,
		-- PostgreSQL would read these four zones as abbreviations, which have no summer time.
		LATERAL (SELECT instant AT TIME ZONE CASE timezone WHEN 'CET' THEN 'Europe/Brussels' WHEN 'MET' THEN 'Europe/Brussels'
			WHEN 'EET' THEN 'Europe/Athens' WHEN 'WET' THEN 'Europe/Lisbon' ELSE timezone END AS clock OFFSET 0) c,
		LATERAL (SELECT clock::date - 1 AS eve) e,
		LATERAL (SELECT coalesce(
			coalesce((SELECT days FROM earlier_openings WHERE centre_id = centres.id AND last_date >= eve ORDER BY last_date LIMIT 1), centres.days)
				-> (extract(isodow FROM eve)::int - 1),
			jsonb_build_object('openTime', open_time, 'closeTime', close_time)) AS hours OFFSET 0) h
	WHERE centres.id = centre COLLATE "C"
$$;--> statement-breakpoint
INSERT INTO "ledger_entries" ("centre_id", "booking_id", "amount_cents", "currency", "method", "vat_cents", "opening_day", "made_at", "taken_by_id")
	SELECT centre_id, id, price_cents, currency, settlement, 0, opening_day_at(centre_id, settled_at), settled_at, settled_by_id
	FROM "bookings" WHERE settlement IN ('cash', 'card') AND price_cents > 0 ORDER BY settled_at, id;--> statement-breakpoint
INSERT INTO "adjustments" ("booking_id", "kind", "cents", "made_at", "made_by_id")
	SELECT id, settlement, CASE WHEN settlement = 'waived' THEN price_cents END, settled_at, settled_by_id
	FROM "bookings" WHERE settlement IN ('waived', 'no_show') ORDER BY settled_at, id;--> statement-breakpoint
-- Every booking is rewritten, and building this once afterwards is far quicker than keeping it up row by row.
ALTER TABLE "bookings" DROP CONSTRAINT "bookings_no_overlap";--> statement-breakpoint
UPDATE "bookings" SET
	opening_day = opening_day_at(centre_id, start_at),
	paid_cents = CASE WHEN settlement IN ('cash', 'card') THEN price_cents ELSE 0 END,
	is_waived = settlement = 'waived',
	is_no_show = settlement = 'no_show';--> statement-breakpoint
DROP FUNCTION "opening_day_at";--> statement-breakpoint
ALTER TABLE "bookings" ALTER COLUMN "opening_day" SET NOT NULL;--> statement-breakpoint
ALTER TABLE "bookings" ADD COLUMN "due_cents" bigint GENERATED ALWAYS AS (case when status <> 'confirmed' then least(kept_cents, paid_cents)
          when is_waived then least(kept_cents, paid_cents, price_cents) else price_cents end - paid_cents) STORED NOT NULL;--> statement-breakpoint
ALTER TABLE "bookings" ADD CONSTRAINT "bookings_no_overlap"
	EXCLUDE USING gist (tstzrange("start_at", "end_at") WITH &&, "pitch_id" WITH =) WHERE (status = 'confirmed');--> statement-breakpoint
-- A tick becomes the share that was shown beside it. Someone who has left is counted as if they were still in.
UPDATE "match_players" player SET ticked_cents = (1 + guest_count) * unit * ceil(
		coalesce(kick_off_price_cents, price_cents)::numeric / unit
		/ least(capacity, occupied + CASE WHEN player.status = 'joined' THEN 0 ELSE 1 + guest_count END))
	FROM "matches" JOIN "bookings" ON bookings.id = matches.booking_id,
		LATERAL (SELECT CASE WHEN currency IN ('AFN','ALL','BIF','CLP','COP','DJF','GNF','HUF','IDR','IQD','IRR','ISK','JPY','KMF','KPW','KRW','LAK','LBP','MGA','MMK','PKR','PYG','RWF','SLL','SOS','SYP','UGX','VND','VUV','XAF','XOF','XPF','YER') THEN 100 ELSE 1 END AS unit) u
	WHERE matches.id = player.match_id AND is_paid;--> statement-breakpoint
ALTER TABLE "adjustments" ADD CONSTRAINT "adjustments_booking_id_bookings_id_fk" FOREIGN KEY ("booking_id") REFERENCES "public"."bookings"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "adjustments" ADD CONSTRAINT "adjustments_made_by_id_users_id_fk" FOREIGN KEY ("made_by_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "day_closes" ADD CONSTRAINT "day_closes_centre_id_centres_id_fk" FOREIGN KEY ("centre_id") REFERENCES "public"."centres"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "day_closes" ADD CONSTRAINT "day_closes_closed_by_id_users_id_fk" FOREIGN KEY ("closed_by_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ledger_entries" ADD CONSTRAINT "ledger_entries_centre_id_centres_id_fk" FOREIGN KEY ("centre_id") REFERENCES "public"."centres"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ledger_entries" ADD CONSTRAINT "ledger_entries_booking_id_bookings_id_fk" FOREIGN KEY ("booking_id") REFERENCES "public"."bookings"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ledger_entries" ADD CONSTRAINT "ledger_entries_taken_by_id_users_id_fk" FOREIGN KEY ("taken_by_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ledger_entries" ADD CONSTRAINT "ledger_entries_payer_id_users_id_fk" FOREIGN KEY ("payer_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ledger_entries" ADD CONSTRAINT "ledger_entries_match_id_matches_id_fk" FOREIGN KEY ("match_id") REFERENCES "public"."matches"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ledger_entries" ADD CONSTRAINT "ledger_entries_undoes_id_ledger_entries_id_fk" FOREIGN KEY ("undoes_id") REFERENCES "public"."ledger_entries"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "adjustments_booking" ON "adjustments" USING btree ("booking_id");--> statement-breakpoint
CREATE INDEX "ledger_entries_day" ON "ledger_entries" USING btree ("centre_id","opening_day","id");--> statement-breakpoint
CREATE INDEX "ledger_entries_booking" ON "ledger_entries" USING btree ("booking_id","id");--> statement-breakpoint
CREATE UNIQUE INDEX "ledger_entries_undone" ON "ledger_entries" USING btree ("undoes_id") WHERE undoes_id is not null;--> statement-breakpoint
CREATE INDEX "bookings_day" ON "bookings" USING btree ("centre_id","opening_day") WHERE status = 'confirmed';--> statement-breakpoint
CREATE INDEX "bookings_to_refund" ON "bookings" USING btree ("centre_id","start_at","id") WHERE due_cents < 0;--> statement-breakpoint
CREATE INDEX "bookings_to_refund_by_user" ON "bookings" USING btree ("user_id") WHERE due_cents < 0;--> statement-breakpoint
CREATE INDEX "bookings_left_account" ON "bookings" USING btree ("centre_id","left_account_at","id") WHERE left_account_count > 0;--> statement-breakpoint
CREATE INDEX "customers_to_erase" ON "customers" USING btree ("person_id") WHERE is_to_erase;--> statement-breakpoint
CREATE INDEX "bookings_missed_by_user" ON "bookings" USING btree ("user_id","centre_id") WHERE is_no_show;--> statement-breakpoint
CREATE INDEX "bookings_missed_by_customer" ON "bookings" USING btree ("customer_id") WHERE is_no_show;--> statement-breakpoint
ALTER TABLE "bookings" DROP COLUMN "settlement";--> statement-breakpoint
ALTER TABLE "match_players" DROP COLUMN "is_paid";--> statement-breakpoint
ALTER TABLE "matches" DROP COLUMN "kick_off_price_cents";--> statement-breakpoint
ALTER TABLE "bookings" ADD CONSTRAINT "bookings_paid" CHECK (paid_cents >= 0);--> statement-breakpoint
CREATE FUNCTION "refuse_change"() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
	RAISE EXCEPTION '% is append-only', TG_TABLE_NAME;
END $$;--> statement-breakpoint
CREATE TRIGGER "ledger_entries_append_only" BEFORE UPDATE OR DELETE OR TRUNCATE ON "ledger_entries"
	FOR EACH STATEMENT EXECUTE FUNCTION "refuse_change"();--> statement-breakpoint
CREATE TRIGGER "adjustments_append_only" BEFORE UPDATE OR DELETE OR TRUNCATE ON "adjustments"
	FOR EACH STATEMENT EXECUTE FUNCTION "refuse_change"();--> statement-breakpoint
CREATE TRIGGER "day_closes_append_only" BEFORE UPDATE OR DELETE OR TRUNCATE ON "day_closes"
	FOR EACH STATEMENT EXECUTE FUNCTION "refuse_change"();--> statement-breakpoint
CREATE FUNCTION "post_entries"() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
	IF EXISTS (SELECT FROM added WHERE (SELECT true FROM day_closes
		WHERE day_closes.centre_id = added.centre_id AND day_closes.opening_day = added.opening_day))
	THEN
		RAISE EXCEPTION 'A closed day takes no entry';
	END IF;
	UPDATE bookings SET paid_cents = paid_cents + posted.cents, settled_by_id = posted.taken_by_id, settled_at = posted.made_at
	FROM (SELECT DISTINCT ON (booking_id) booking_id, taken_by_id, made_at, sum(amount_cents) OVER (PARTITION BY booking_id) AS cents
		FROM added ORDER BY booking_id, id DESC) posted
	WHERE bookings.id = posted.booking_id;
	RETURN NULL;
END $$;--> statement-breakpoint
CREATE TRIGGER "ledger_entries_posted" AFTER INSERT ON "ledger_entries" REFERENCING NEW TABLE AS added
	FOR EACH STATEMENT EXECUTE FUNCTION "post_entries"();
