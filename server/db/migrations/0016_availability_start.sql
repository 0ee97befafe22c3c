DROP INDEX "availabilities_centre";--> statement-breakpoint
ALTER TABLE "availabilities" ADD COLUMN "start_at" timestamp with time zone NOT NULL;--> statement-breakpoint
CREATE INDEX "availabilities_centre" ON "availabilities" USING btree ("centre_id","expires_at");