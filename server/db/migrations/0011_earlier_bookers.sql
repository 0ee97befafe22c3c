-- The server replaces each empty term with its player's own when it starts.
INSERT INTO "customer_terms" ("centre_id", "term", "owner_id") SELECT DISTINCT "centre_id", '', "user_id" FROM "bookings";
