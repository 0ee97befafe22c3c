ALTER TABLE "users" ADD COLUMN "unsubscribe_id" uuid DEFAULT gen_random_uuid();--> statement-breakpoint
UPDATE "users" SET "unsubscribe_id" = NULL WHERE "deleted_at" IS NOT NULL;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "terms_url" text;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "terms_accepted_at" timestamp with time zone;--> statement-breakpoint
CREATE UNIQUE INDEX "users_unsubscribe_id" ON "users" USING btree ("unsubscribe_id") WHERE unsubscribe_id is not null;
