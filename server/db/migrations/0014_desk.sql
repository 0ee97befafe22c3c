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
ALTER TABLE "customers" ADD CONSTRAINT "customers_centre_id_centres_id_fk" FOREIGN KEY ("centre_id") REFERENCES "public"."centres"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "series" ADD CONSTRAINT "series_centre_id_centres_id_fk" FOREIGN KEY ("centre_id") REFERENCES "public"."centres"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "customer_terms_owner" ON "customer_terms" USING btree ("owner_id","centre_id");--> statement-breakpoint
CREATE INDEX "customers_person" ON "customers" USING btree ("person_id");--> statement-breakpoint
CREATE INDEX "customers_email" ON "customers" USING btree ("email") WHERE email is not null;--> statement-breakpoint
CREATE INDEX "series_ending" ON "series" USING btree ("centre_id","last_date");--> statement-breakpoint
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
ALTER TABLE "bookings" ADD CONSTRAINT "bookings_holder" CHECK (user_id is not null or customer_id is not null);