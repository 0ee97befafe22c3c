CREATE TABLE "availabilities" (
	"id" text COLLATE "C" NOT NULL,
	"centre_id" text COLLATE "C" NOT NULL,
	"user_id" text COLLATE "C" NOT NULL,
	"local_from" text COLLATE "C" NOT NULL,
	"local_to" text COLLATE "C" NOT NULL,
	"start_at" timestamp with time zone NOT NULL,
	"expires_at" timestamp with time zone NOT NULL,
	CONSTRAINT "availabilities_id_centre_id_pk" PRIMARY KEY("id","centre_id")
);
--> statement-breakpoint
CREATE TABLE "calendar_feeds" (
	"user_id" text COLLATE "C" PRIMARY KEY NOT NULL,
	"secret" text COLLATE "C" NOT NULL,
	CONSTRAINT "calendar_feeds_secret_unique" UNIQUE("secret")
);
--> statement-breakpoint
CREATE TABLE "sent_reminders" (
	"start_at" timestamp with time zone NOT NULL,
	"match_id" text COLLATE "C" NOT NULL,
	"type" text NOT NULL,
	CONSTRAINT "sent_reminders_start_at_match_id_type_pk" PRIMARY KEY("start_at","match_id","type")
);
--> statement-breakpoint
CREATE TABLE "closures" (
	"id" text COLLATE "C" PRIMARY KEY NOT NULL,
	"centre_id" text COLLATE "C" NOT NULL,
	"from_date" date NOT NULL,
	"to_date" date NOT NULL,
	"start_at" timestamp with time zone NOT NULL,
	"end_at" timestamp with time zone NOT NULL,
	"pitch_ids" text[],
	"reason" text NOT NULL,
	CONSTRAINT "closures_dates" CHECK (to_date >= from_date)
);
--> statement-breakpoint
CREATE TABLE "customer_terms" (
	"centre_id" text COLLATE "C" NOT NULL,
	"term" text COLLATE "C" NOT NULL,
	"owner_id" text COLLATE "C" NOT NULL,
	CONSTRAINT "customer_terms_centre_id_term_owner_id_pk" PRIMARY KEY("centre_id","term","owner_id")
);
--> statement-breakpoint
CREATE TABLE "customers" (
	"id" text COLLATE "C" PRIMARY KEY NOT NULL,
	"centre_id" text COLLATE "C" NOT NULL,
	"person_id" text COLLATE "C" NOT NULL,
	"name" text,
	"phone" text,
	"email" text COLLATE "C"
);
--> statement-breakpoint
CREATE TABLE "series" (
	"id" text COLLATE "C" PRIMARY KEY NOT NULL,
	"centre_id" text COLLATE "C" NOT NULL,
	"pitch_ids" jsonb NOT NULL,
	"local_start" text NOT NULL,
	"minutes" integer NOT NULL,
	"every_weeks" integer NOT NULL,
	"until" text COLLATE "C" NOT NULL,
	"last_date" text COLLATE "C" NOT NULL,
	"price_cents" bigint,
	"currency" text NOT NULL,
	"is_let_go" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE "earlier_openings" (
	"centre_id" text COLLATE "C" NOT NULL,
	"last_date" date NOT NULL,
	"days" jsonb NOT NULL,
	"pitch_ids" jsonb NOT NULL,
	CONSTRAINT "earlier_openings_centre_id_last_date_pk" PRIMARY KEY("centre_id","last_date")
);
--> statement-breakpoint
CREATE TABLE "pending_staff" (
	"id" text COLLATE "C" PRIMARY KEY NOT NULL,
	"email" text COLLATE "C" NOT NULL,
	"centre_id" text COLLATE "C" NOT NULL,
	CONSTRAINT "pending_staff_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "match_waiters" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "match_waiters_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"match_id" text COLLATE "C" NOT NULL,
	"user_id" text COLLATE "C" NOT NULL,
	"guest_count" integer NOT NULL,
	"guest_names" text[] DEFAULT '{}' NOT NULL,
	"match_start_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "bookings" ALTER COLUMN "user_id" DROP NOT NULL;--> statement-breakpoint
ALTER TABLE "bookings" ADD COLUMN "customer_id" text COLLATE "C";--> statement-breakpoint
ALTER TABLE "bookings" ADD COLUMN "series_id" text COLLATE "C";--> statement-breakpoint
ALTER TABLE "bookings" ADD COLUMN "note" text;--> statement-breakpoint
ALTER TABLE "bookings" ADD COLUMN "is_outside_hours" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "bookings" ADD COLUMN "move_count" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "bookings" ADD COLUMN "settlement" text DEFAULT 'unpaid' NOT NULL;--> statement-breakpoint
ALTER TABLE "bookings" ADD COLUMN "settled_by_id" text COLLATE "C";--> statement-breakpoint
ALTER TABLE "bookings" ADD COLUMN "settled_at" timestamp with time zone;--> statement-breakpoint
ALTER TABLE "bookings" ADD COLUMN "created_by_id" text COLLATE "C";--> statement-breakpoint
ALTER TABLE "bookings" ADD COLUMN "cancelled_by_id" text COLLATE "C";--> statement-breakpoint
ALTER TABLE "bookings" ADD COLUMN "cancelled_at" timestamp with time zone;--> statement-breakpoint
ALTER TABLE "bookings" ADD COLUMN "created_count" integer DEFAULT 1 NOT NULL;--> statement-breakpoint
ALTER TABLE "bookings" ADD COLUMN "cancelled_count" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "centres" ADD COLUMN "days" jsonb;--> statement-breakpoint
ALTER TABLE "centres" ADD COLUMN "price_bands" jsonb DEFAULT '[]'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "match_players" ADD COLUMN "guest_names" text[] DEFAULT '{}' NOT NULL;--> statement-breakpoint
ALTER TABLE "match_players" ADD COLUMN "is_paid" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "matches" ADD COLUMN "run_id" text COLLATE "C";--> statement-breakpoint
ALTER TABLE "matches" ADD COLUMN "kick_off_price_cents" bigint;--> statement-breakpoint
ALTER TABLE "notifications" ADD COLUMN "following_count" integer;--> statement-breakpoint
ALTER TABLE "notifications" ADD COLUMN "was_start_at" timestamp with time zone;--> statement-breakpoint
ALTER TABLE "availabilities" ADD CONSTRAINT "availabilities_centre_id_centres_id_fk" FOREIGN KEY ("centre_id") REFERENCES "public"."centres"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "availabilities" ADD CONSTRAINT "availabilities_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "calendar_feeds" ADD CONSTRAINT "calendar_feeds_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sent_reminders" ADD CONSTRAINT "sent_reminders_match_id_matches_id_fk" FOREIGN KEY ("match_id") REFERENCES "public"."matches"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "closures" ADD CONSTRAINT "closures_centre_id_centres_id_fk" FOREIGN KEY ("centre_id") REFERENCES "public"."centres"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "customers" ADD CONSTRAINT "customers_centre_id_centres_id_fk" FOREIGN KEY ("centre_id") REFERENCES "public"."centres"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "series" ADD CONSTRAINT "series_centre_id_centres_id_fk" FOREIGN KEY ("centre_id") REFERENCES "public"."centres"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "earlier_openings" ADD CONSTRAINT "earlier_openings_centre_id_centres_id_fk" FOREIGN KEY ("centre_id") REFERENCES "public"."centres"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pending_staff" ADD CONSTRAINT "pending_staff_centre_id_centres_id_fk" FOREIGN KEY ("centre_id") REFERENCES "public"."centres"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "match_waiters" ADD CONSTRAINT "match_waiters_match_id_matches_id_fk" FOREIGN KEY ("match_id") REFERENCES "public"."matches"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "match_waiters" ADD CONSTRAINT "match_waiters_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "availabilities_centre" ON "availabilities" USING btree ("centre_id","expires_at");--> statement-breakpoint
CREATE INDEX "availabilities_user" ON "availabilities" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "availabilities_expiry" ON "availabilities" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "closures_centre" ON "closures" USING btree ("centre_id","end_at");--> statement-breakpoint
CREATE INDEX "customer_terms_owner" ON "customer_terms" USING btree ("owner_id","centre_id");--> statement-breakpoint
CREATE INDEX "customers_person" ON "customers" USING btree ("person_id");--> statement-breakpoint
CREATE INDEX "customers_email" ON "customers" USING btree ("email") WHERE email is not null;--> statement-breakpoint
CREATE INDEX "series_ending" ON "series" USING btree ("centre_id","last_date");--> statement-breakpoint
CREATE INDEX "pending_staff_centre" ON "pending_staff" USING btree ("centre_id");--> statement-breakpoint
CREATE UNIQUE INDEX "match_waiters_match" ON "match_waiters" USING btree ("match_id","user_id");--> statement-breakpoint
CREATE INDEX "match_waiters_user" ON "match_waiters" USING btree ("user_id","match_start_at");--> statement-breakpoint
ALTER TABLE "bookings" ADD CONSTRAINT "bookings_customer_id_customers_id_fk" FOREIGN KEY ("customer_id") REFERENCES "public"."customers"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bookings" ADD CONSTRAINT "bookings_series_id_series_id_fk" FOREIGN KEY ("series_id") REFERENCES "public"."series"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bookings" ADD CONSTRAINT "bookings_settled_by_id_users_id_fk" FOREIGN KEY ("settled_by_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bookings" ADD CONSTRAINT "bookings_created_by_id_users_id_fk" FOREIGN KEY ("created_by_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bookings" ADD CONSTRAINT "bookings_cancelled_by_id_users_id_fk" FOREIGN KEY ("cancelled_by_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "bookings_customer" ON "bookings" USING btree ("customer_id","end_at") WHERE customer_id is not null;--> statement-breakpoint
CREATE INDEX "bookings_series" ON "bookings" USING btree ("series_id","start_at") WHERE series_id is not null;--> statement-breakpoint
CREATE INDEX "bookings_missed_by_user" ON "bookings" USING btree ("user_id","centre_id") WHERE settlement = 'no_show';--> statement-breakpoint
CREATE INDEX "bookings_missed_by_customer" ON "bookings" USING btree ("customer_id") WHERE settlement = 'no_show';--> statement-breakpoint
CREATE INDEX "bookings_created" ON "bookings" USING btree ("centre_id","created_at","id") WHERE created_count > 0;--> statement-breakpoint
CREATE INDEX "bookings_cancelled" ON "bookings" USING btree ("centre_id","cancelled_at","id") WHERE cancelled_count > 0;--> statement-breakpoint
CREATE INDEX "matches_run" ON "matches" USING btree ("run_id","end_at") WHERE run_id is not null and cancelled_at is null;--> statement-breakpoint
CREATE INDEX "notifications_available" ON "notifications" USING btree ("match_id","user_id") WHERE type = 'match_available';--> statement-breakpoint
ALTER TABLE "bookings" ADD CONSTRAINT "bookings_holder" CHECK (user_id is not null or customer_id is not null);