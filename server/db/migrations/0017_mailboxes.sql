ALTER TABLE "users" ADD COLUMN "mailbox_hash" text COLLATE "C" GENERATED ALWAYS AS (encode(sha256(decode(replace(regexp_replace(email, '[+][^@]*@', '@'), chr(92), repeat(chr(92), 2)), 'escape')), 'hex')) STORED;--> statement-breakpoint
CREATE INDEX "users_mailbox_hash" ON "users" USING btree ("mailbox_hash");--> statement-breakpoint
ALTER TABLE "matches" ADD COLUMN "removed_mailboxes" text[] DEFAULT '{}' NOT NULL;--> statement-breakpoint
CREATE INDEX "matches_with_removals" ON "matches" USING btree ("end_at") WHERE removed_mailboxes <> '{}';--> statement-breakpoint
CREATE TABLE "kept_apart" (
	"user_id" text COLLATE "C" NOT NULL,
	"blocked_id" text COLLATE "C" NOT NULL,
	"mailbox_hash" text COLLATE "C" NOT NULL,
	"other_hash" text COLLATE "C" NOT NULL
);
--> statement-breakpoint
CREATE TABLE "past_invites" (
	"to_user_id" text COLLATE "C" NOT NULL,
	"match_id" text COLLATE "C" NOT NULL,
	"from_user_id" text COLLATE "C" NOT NULL,
	CONSTRAINT "past_invites_to_user_id_match_id_from_user_id_pk" PRIMARY KEY("to_user_id","match_id","from_user_id")
);
--> statement-breakpoint
ALTER TABLE "kept_apart" ADD CONSTRAINT "kept_apart_block_fk" FOREIGN KEY ("user_id","blocked_id") REFERENCES "public"."blocked_players"("user_id","blocked_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "past_invites" ADD CONSTRAINT "past_invites_to_user_id_users_id_fk" FOREIGN KEY ("to_user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "past_invites" ADD CONSTRAINT "past_invites_match_id_matches_id_fk" FOREIGN KEY ("match_id") REFERENCES "public"."matches"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "past_invites" ADD CONSTRAINT "past_invites_from_user_id_users_id_fk" FOREIGN KEY ("from_user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "kept_apart_mailbox" ON "kept_apart" USING btree ("mailbox_hash","other_hash");--> statement-breakpoint
CREATE INDEX "kept_apart_block" ON "kept_apart" USING btree ("user_id","blocked_id");--> statement-breakpoint
INSERT INTO "kept_apart" ("user_id", "blocked_id", "mailbox_hash", "other_hash")
	SELECT user_id, blocked_id, way.* FROM blocked_players
	JOIN users blocker ON blocker.id = user_id JOIN users blocked ON blocked.id = blocked_id,
	LATERAL (VALUES (blocker.mailbox_hash, blocked.mailbox_hash), (blocked.mailbox_hash, blocker.mailbox_hash)) way
	WHERE blocker.email IS NOT NULL AND blocked.email IS NOT NULL;--> statement-breakpoint
UPDATE "matches" SET "removed_mailboxes" = removed.hashes
	FROM (SELECT match_id, array_agg(DISTINCT mailbox_hash) AS hashes FROM match_players JOIN users ON users.id = user_id
		WHERE status = 'removed' AND email IS NOT NULL GROUP BY match_id) removed
	WHERE matches.id = removed.match_id;--> statement-breakpoint
INSERT INTO "past_invites" ("to_user_id", "match_id", "from_user_id")
	SELECT to_user_id, match_id, from_user_id FROM invites
	UNION SELECT user_id, match_id, player_id FROM notifications WHERE type = 'invite' AND match_id IS NOT NULL AND player_id IS NOT NULL;
