DROP INDEX "tencent_groups_open";--> statement-breakpoint
DROP INDEX "notifications_unread";--> statement-breakpoint
CREATE INDEX "matches_end" ON "matches" USING btree ("end_at");--> statement-breakpoint
CREATE INDEX "attempts_expiry" ON "attempts" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "tencent_groups_open" ON "tencent_groups" USING btree ("closes_at") WHERE status <> 'destroyed';--> statement-breakpoint
CREATE INDEX "notifications_unread" ON "notifications" USING btree ("user_id","type") WHERE read_at is null;