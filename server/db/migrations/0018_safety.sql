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
WHERE "quote" IS NOT NULL;
