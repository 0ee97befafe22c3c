CREATE TABLE "pending_staff" (
	"id" text COLLATE "C" PRIMARY KEY NOT NULL,
	"email" text COLLATE "C" NOT NULL,
	"centre_id" text COLLATE "C" NOT NULL,
	CONSTRAINT "pending_staff_email_unique" UNIQUE("email")
);
--> statement-breakpoint
ALTER TABLE "pending_staff" ADD CONSTRAINT "pending_staff_centre_id_centres_id_fk" FOREIGN KEY ("centre_id") REFERENCES "public"."centres"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "pending_staff_centre" ON "pending_staff" USING btree ("centre_id");