CREATE TABLE "receipts" (
	"key_hash" text COLLATE "C" PRIMARY KEY NOT NULL,
	"request_hash" text,
	"sealed_reply" text,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "blocks" ALTER COLUMN "reason" DROP NOT NULL;--> statement-breakpoint
ALTER TABLE "notifications" ALTER COLUMN "booking_id" DROP NOT NULL;--> statement-breakpoint
ALTER TABLE "blocks" ADD COLUMN "booking_id" text COLLATE "C";--> statement-breakpoint
ALTER TABLE "match_players" ADD COLUMN "earlier_joins" jsonb;--> statement-breakpoint
ALTER TABLE "matches" ADD COLUMN "cancelled_by" text;--> statement-breakpoint
CREATE INDEX "receipts_expiry" ON "receipts" USING btree ("expires_at");--> statement-breakpoint
ALTER TABLE "blocks" ADD CONSTRAINT "blocks_booking_id_bookings_id_fk" FOREIGN KEY ("booking_id") REFERENCES "public"."bookings"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "users_mailbox" ON "users" USING btree (regexp_replace(email, '[+][^@]*@', '@'));