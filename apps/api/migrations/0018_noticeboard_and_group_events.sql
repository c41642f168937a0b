CREATE TABLE "announcements" (
	"id" uuid PRIMARY KEY NOT NULL,
	"group_id" uuid NOT NULL,
	"author_id" uuid,
	"title" text NOT NULL,
	"text" text NOT NULL,
	"files" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"section_ids" uuid[] DEFAULT '{}' NOT NULL,
	"pinned" boolean DEFAULT false NOT NULL,
	"ends_at" timestamp (3) with time zone,
	"ended" boolean DEFAULT false NOT NULL,
	"seq" bigint NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"edited_at" timestamp (3) with time zone,
	"reminded_at" timestamp (3) with time zone
);
--> statement-breakpoint
ALTER TABLE "events" DROP CONSTRAINT "events_owner_id_users_id_fk";
--> statement-breakpoint
ALTER TABLE "groups" DROP CONSTRAINT "groups_pinned_by_users_id_fk";
--> statement-breakpoint
DROP INDEX "groups_pinned_by_index";--> statement-breakpoint
ALTER TABLE "events" ALTER COLUMN "owner_id" DROP NOT NULL;--> statement-breakpoint
ALTER TABLE "event_groups" ADD COLUMN "section_ids" uuid[] DEFAULT '{}' NOT NULL;--> statement-breakpoint
ALTER TABLE "events" ADD COLUMN "owner_left" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "events" ADD COLUMN "editor_id" uuid;--> statement-breakpoint
ALTER TABLE "events" ADD COLUMN "all_day" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "uploads" ADD COLUMN "announcement_id" uuid;--> statement-breakpoint
ALTER TABLE "uploads" ADD COLUMN "format" text DEFAULT 'jpg' NOT NULL;--> statement-breakpoint
ALTER TABLE "announcements" ADD CONSTRAINT "announcements_group_id_groups_id_fk" FOREIGN KEY ("group_id") REFERENCES "public"."groups"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "announcements" ADD CONSTRAINT "announcements_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "noticeboard" ON "announcements" USING btree ("group_id","ended","pinned","seq");--> statement-breakpoint
CREATE UNIQUE INDEX "one_pinned_notice" ON "announcements" USING btree ("group_id") WHERE pinned;--> statement-breakpoint
CREATE INDEX "announcements_ends_at_index" ON "announcements" USING btree ("ends_at") WHERE not ended;--> statement-breakpoint
CREATE INDEX "announcements_author_id_index" ON "announcements" USING btree ("author_id");--> statement-breakpoint
ALTER TABLE "events" ADD CONSTRAINT "events_editor_id_users_id_fk" FOREIGN KEY ("editor_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "events" ADD CONSTRAINT "events_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "uploads" ADD CONSTRAINT "uploads_announcement_id_announcements_id_fk" FOREIGN KEY ("announcement_id") REFERENCES "public"."announcements"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "events_editor_id_index" ON "events" USING btree ("editor_id");--> statement-breakpoint
CREATE INDEX "uploads_announcement_id_index" ON "uploads" USING btree ("announcement_id");--> statement-breakpoint
INSERT INTO "announcements" (id, group_id, author_id, title, text, pinned, seq, created_at)
SELECT pin_id, id, pinned_by, '', pinned_notice, true, nextval('timeline'), pinned_at
FROM "groups" WHERE pinned_notice IS NOT NULL ORDER BY pinned_at;--> statement-breakpoint
INSERT INTO "seen_marks" (user_id, subject_id, position)
SELECT user_id, id, seq FROM "memberships" JOIN "announcements" ON id = read_pin_id;--> statement-breakpoint
ALTER TABLE "groups" DROP COLUMN "pinned_notice";--> statement-breakpoint
ALTER TABLE "groups" DROP COLUMN "pin_id";--> statement-breakpoint
ALTER TABLE "groups" DROP COLUMN "pinned_by";--> statement-breakpoint
ALTER TABLE "groups" DROP COLUMN "pinned_at";--> statement-breakpoint
ALTER TABLE "memberships" DROP COLUMN "read_pin_id";