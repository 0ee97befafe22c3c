INSERT INTO "catalogue" DEFAULT VALUES;--> statement-breakpoint
CREATE FUNCTION "renew_catalogue"() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
	UPDATE "catalogue" SET "revision" = DEFAULT;
	RETURN NULL;
END $$;--> statement-breakpoint
CREATE TRIGGER "centres_changed" AFTER INSERT OR UPDATE OR DELETE ON "centres"
	FOR EACH STATEMENT EXECUTE FUNCTION "renew_catalogue"();--> statement-breakpoint
CREATE TRIGGER "pitches_changed" AFTER INSERT OR UPDATE OR DELETE ON "pitches"
	FOR EACH STATEMENT EXECUTE FUNCTION "renew_catalogue"();
