CREATE TABLE "availabilities" (
	"id" text COLLATE "C" NOT NULL,
	"centre_id" text COLLATE "C" NOT NULL,
	"user_id" text COLLATE "C" NOT NULL,
	"local_from" text COLLATE "C" NOT NULL,
	"local_to" text COLLATE "C" NOT NULL,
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
ALTER TABLE "notifications" ADD COLUMN "following_count" integer;--> statement-breakpoint
ALTER TABLE "notifications" ADD COLUMN "was_start_at" timestamp with time zone;--> statement-breakpoint
ALTER TABLE "availabilities" ADD CONSTRAINT "availabilities_centre_id_centres_id_fk" FOREIGN KEY ("centre_id") REFERENCES "public"."centres"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "availabilities" ADD CONSTRAINT "availabilities_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "calendar_feeds" ADD CONSTRAINT "calendar_feeds_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sent_reminders" ADD CONSTRAINT "sent_reminders_match_id_matches_id_fk" FOREIGN KEY ("match_id") REFERENCES "public"."matches"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "availabilities_centre" ON "availabilities" USING btree ("centre_id","local_to");--> statement-breakpoint
CREATE INDEX "availabilities_user" ON "availabilities" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "availabilities_expiry" ON "availabilities" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "notifications_available" ON "notifications" USING btree ("match_id","user_id") WHERE type = 'match_available';