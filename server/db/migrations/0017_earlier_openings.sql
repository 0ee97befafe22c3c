CREATE TABLE "earlier_openings" (
	"centre_id" text COLLATE "C" NOT NULL,
	"last_date" date NOT NULL,
	"days" jsonb NOT NULL,
	"pitch_ids" jsonb NOT NULL,
	CONSTRAINT "earlier_openings_centre_id_last_date_pk" PRIMARY KEY("centre_id","last_date")
);
--> statement-breakpoint
ALTER TABLE "earlier_openings" ADD CONSTRAINT "earlier_openings_centre_id_centres_id_fk" FOREIGN KEY ("centre_id") REFERENCES "public"."centres"("id") ON DELETE no action ON UPDATE no action;