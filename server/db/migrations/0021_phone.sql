CREATE TABLE "calendar_revisions" (
	"id" text COLLATE "C" PRIMARY KEY NOT NULL,
	"count" integer NOT NULL
);
--> statement-breakpoint
-- Its argument names the column that holds the centre's or the booking's id.
CREATE FUNCTION "revise_calendars"() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
	INSERT INTO "calendar_revisions" VALUES (to_jsonb(NEW) ->> TG_ARGV[0], 1)
		ON CONFLICT ("id") DO UPDATE SET "count" = "calendar_revisions"."count" + 1;
	RETURN NULL;
END $$;--> statement-breakpoint
CREATE TRIGGER "centres_revise_calendars" AFTER UPDATE OF "name", "address_text" ON "centres"
	FOR EACH ROW WHEN ((OLD."name", OLD."address_text") <> (NEW."name", NEW."address_text"))
	EXECUTE FUNCTION "revise_calendars"('id');--> statement-breakpoint
CREATE TRIGGER "pitches_revise_calendars" AFTER UPDATE OF "name" ON "pitches"
	FOR EACH ROW WHEN (OLD."name" <> NEW."name")
	EXECUTE FUNCTION "revise_calendars"('centre_id');--> statement-breakpoint
CREATE TRIGGER "matches_revise_calendars" AFTER UPDATE OF "cancelled_at" ON "matches"
	FOR EACH ROW WHEN (OLD."cancelled_at" IS NULL AND NEW."cancelled_at" IS NOT NULL)
	EXECUTE FUNCTION "revise_calendars"('booking_id');
