CREATE TABLE "blocks" (
	"blocker_id" uuid NOT NULL,
	"blocked_id" uuid NOT NULL,
	"receive_alerts" boolean NOT NULL,
	"seq" bigint NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "blocks_blocker_id_blocked_id_pk" PRIMARY KEY("blocker_id","blocked_id")
);
--> statement-breakpoint
CREATE TABLE "complaints" (
	"id" uuid PRIMARY KEY NOT NULL,
	"group_id" uuid NOT NULL,
	"post_type" text NOT NULL,
	"post_id" uuid NOT NULL,
	"author_id" uuid,
	"text" text NOT NULL,
	"is_private" boolean NOT NULL,
	"complainant_id" uuid,
	"seq" bigint NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "one_complaint_each" UNIQUE("post_id","post_type","group_id","complainant_id")
);
--> statement-breakpoint
ALTER TABLE "chat_messages" ADD COLUMN "withheld_from" uuid[] DEFAULT '{}' NOT NULL;--> statement-breakpoint
ALTER TABLE "groups" ADD COLUMN "chat_open" boolean DEFAULT true NOT NULL;--> statement-breakpoint
ALTER TABLE "memberships" ADD COLUMN "paused_until" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "report_comments" ADD COLUMN "group_ids" uuid[] DEFAULT '{}' NOT NULL;--> statement-breakpoint
ALTER TABLE "blocks" ADD CONSTRAINT "blocks_blocker_id_users_id_fk" FOREIGN KEY ("blocker_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "blocks" ADD CONSTRAINT "blocks_blocked_id_users_id_fk" FOREIGN KEY ("blocked_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "complaints" ADD CONSTRAINT "complaints_group_id_groups_id_fk" FOREIGN KEY ("group_id") REFERENCES "public"."groups"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "complaints" ADD CONSTRAINT "complaints_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "complaints" ADD CONSTRAINT "complaints_complainant_id_users_id_fk" FOREIGN KEY ("complainant_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "blocks_blocked_id_index" ON "blocks" USING btree ("blocked_id");--> statement-breakpoint
CREATE INDEX "complaints_group_id_seq_index" ON "complaints" USING btree ("group_id","seq");--> statement-breakpoint
CREATE INDEX "complaints_author_id_index" ON "complaints" USING btree ("author_id");--> statement-breakpoint
CREATE INDEX "complaints_complainant_id_index" ON "complaints" USING btree ("complainant_id");--> statement-breakpoint
-- A stored comment stays in those of its report's groups that its writer is in, or was removed from.
UPDATE "report_comments" c SET "group_ids" = array(
	SELECT e."group_id" FROM "feed_entries" e
	WHERE e."item_id" = c."report_id" AND e."type" = 'report' AND (
		EXISTS (SELECT FROM "memberships" m WHERE m."group_id" = e."group_id" AND m."user_id" = c."author_id")
		OR EXISTS (SELECT FROM "removals" r WHERE r."group_id" = e."group_id" AND r."user_id" = c."author_id" AND r."removed_at" >= c."created_at"))
);--> statement-breakpoint
-- A writer who has left altogether wrote to the report's only group. If it has several, only its author keeps the comment.
UPDATE "report_comments" c SET "group_ids" = sole."group_ids"
FROM (
	SELECT "item_id", "author_id", array_agg("group_id") AS "group_ids" FROM "feed_entries"
	WHERE "type" = 'report' GROUP BY "item_id", "author_id" HAVING count(*) = 1
) sole
WHERE sole."item_id" = c."report_id" AND c."group_ids" = '{}' AND NOT EXISTS (
	SELECT FROM "memberships" mine JOIN "memberships" theirs USING ("group_id")
	WHERE mine."user_id" = c."author_id" AND theirs."user_id" = sole."author_id");
