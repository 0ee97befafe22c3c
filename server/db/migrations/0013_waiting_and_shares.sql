CREATE TABLE "match_waiters" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "match_waiters_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"match_id" text COLLATE "C" NOT NULL,
	"user_id" text COLLATE "C" NOT NULL,
	"guest_count" integer NOT NULL,
	"guest_names" text[] DEFAULT '{}' NOT NULL,
	"match_start_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "match_players" ADD COLUMN "guest_names" text[] DEFAULT '{}' NOT NULL;--> statement-breakpoint
ALTER TABLE "match_players" ADD COLUMN "is_paid" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "matches" ADD COLUMN "run_id" text COLLATE "C";--> statement-breakpoint
ALTER TABLE "matches" ADD COLUMN "kick_off_price_cents" bigint;--> statement-breakpoint
ALTER TABLE "match_waiters" ADD CONSTRAINT "match_waiters_match_id_matches_id_fk" FOREIGN KEY ("match_id") REFERENCES "public"."matches"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "match_waiters" ADD CONSTRAINT "match_waiters_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE UNIQUE INDEX "match_waiters_match" ON "match_waiters" USING btree ("match_id","user_id");--> statement-breakpoint
CREATE INDEX "match_waiters_user" ON "match_waiters" USING btree ("user_id","match_start_at");--> statement-breakpoint
CREATE INDEX "matches_run" ON "matches" USING btree ("run_id","end_at") WHERE run_id is not null and cancelled_at is null;