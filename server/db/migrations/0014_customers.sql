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
INSERT INTO "erasures" SELECT DISTINCT "centre_id", 'earlier' FROM "customers" WHERE "name" IS NULL;
