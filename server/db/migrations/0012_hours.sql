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
ALTER TABLE "centres" ADD COLUMN "days" jsonb;--> statement-breakpoint
ALTER TABLE "centres" ADD COLUMN "price_bands" jsonb DEFAULT '[]'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "closures" ADD CONSTRAINT "closures_centre_id_centres_id_fk" FOREIGN KEY ("centre_id") REFERENCES "public"."centres"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "closures_centre" ON "closures" USING btree ("centre_id","end_at");