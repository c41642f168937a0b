ALTER TABLE "alert_responses" ADD COLUMN "news_revision" integer;--> statement-breakpoint
ALTER TABLE "alert_responses" ADD COLUMN "news_seen" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "alerts" ADD COLUMN "repeat_count" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "alerts" ADD COLUMN "reopened_after_end" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "alerts" ADD COLUMN "changed" text;--> statement-breakpoint
ALTER TABLE "alerts" ADD COLUMN "changed_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "alerts" ADD COLUMN "cannot_help_count" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "feed_entries" ADD COLUMN "held_since" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "memberships" ADD COLUMN "alerts_to_coordinators" boolean DEFAULT false NOT NULL;--> statement-breakpoint
UPDATE "alerts" SET "reopened_after_end" = true WHERE "reopened_at" IS NOT NULL;--> statement-breakpoint
UPDATE "alerts" SET "cannot_help_count" = "counted"."people"
FROM (SELECT "alert_id", count(*) AS "people" FROM "alert_responses" WHERE "answer" = 'cannot_help' GROUP BY "alert_id") "counted"
WHERE "counted"."alert_id" = "alerts"."id";
