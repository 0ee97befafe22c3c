-- A match that went with its booking told its players so. One that was cancelled before that did not.
UPDATE "matches" SET "cancelled_by" = CASE WHEN "id" IN (
	SELECT n."match_id" FROM "notifications" n JOIN "bookings" b ON b."id" = n."booking_id"
	WHERE n."type" = 'booking_cancelled' AND b."status" = 'cancelled_by_centre'
) THEN 'centre' ELSE 'organiser' END WHERE "cancelled_at" IS NOT NULL;
