CREATE TABLE "tombstones" (
	"id" uuid PRIMARY KEY NOT NULL,
	"creator_id" uuid
);--> statement-breakpoint
CREATE INDEX "tombstones_creator_id_index" ON "tombstones" USING btree ("creator_id");--> statement-breakpoint
-- A deleted report was an emptied row in no feed.
INSERT INTO "tombstones" SELECT "id", "author_id" FROM "reports"
WHERE NOT EXISTS (SELECT FROM "feed_entries" WHERE "item_id" = "reports"."id" AND "type" = 'report');--> statement-breakpoint
UPDATE "uploads" SET "report_id" = NULL, "expires_at" = 'epoch' WHERE "report_id" IN (SELECT "id" FROM "tombstones");--> statement-breakpoint
DELETE FROM "reports" WHERE "id" IN (SELECT "id" FROM "tombstones");--> statement-breakpoint
INSERT INTO "tombstones" SELECT "id", "author_id" FROM "chat_messages" WHERE "deleted" ON CONFLICT DO NOTHING;--> statement-breakpoint
DELETE FROM "chat_messages" WHERE "deleted";--> statement-breakpoint
INSERT INTO "tombstones" SELECT "alert_id", "sender_id" FROM "withdrawn_alerts" ON CONFLICT DO NOTHING;--> statement-breakpoint
INSERT INTO "tombstones" ("id") SELECT "id" FROM "erased_ids" ON CONFLICT DO NOTHING;--> statement-breakpoint
DROP TABLE "withdrawn_alerts";--> statement-breakpoint
DROP TABLE "erased_ids";--> statement-breakpoint
DROP INDEX "chat_messages_conversation_id_deleted_seq_index";--> statement-breakpoint
ALTER TABLE "chat_messages" DROP COLUMN "deleted";--> statement-breakpoint
CREATE INDEX "chat_messages_conversation_id_seq_index" ON "chat_messages" USING btree ("conversation_id","seq");
