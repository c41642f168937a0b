-- == Plain names ==

ALTER TABLE "chat_lines" RENAME TO "chat_messages";--> statement-breakpoint
ALTER TABLE "alert_replies" RENAME COLUMN "mark" TO "seq";--> statement-breakpoint
ALTER INDEX "alert_replies_alert_id_mark_index" RENAME TO "alert_replies_alert_id_seq_index";--> statement-breakpoint
ALTER TABLE "alerts" RENAME COLUMN "mark" TO "seq";--> statement-breakpoint
ALTER INDEX "alerts_sender_id_mark_index" RENAME TO "alerts_sender_id_seq_index";--> statement-breakpoint
ALTER TABLE "checklists" RENAME COLUMN "mark" TO "seq";--> statement-breakpoint
ALTER TABLE "chat_messages" RENAME COLUMN "mark" TO "seq";--> statement-breakpoint
ALTER INDEX "chat_lines_conversation_id_deleted_mark_index" RENAME TO "chat_messages_conversation_id_deleted_seq_index";--> statement-breakpoint
ALTER INDEX "chat_lines_author_id_index" RENAME TO "chat_messages_author_id_index";--> statement-breakpoint
ALTER TABLE "chat_messages" RENAME CONSTRAINT "chat_lines_conversation_id_conversations_id_fk" TO "chat_messages_conversation_id_conversations_id_fk";--> statement-breakpoint
ALTER TABLE "chat_messages" RENAME CONSTRAINT "chat_lines_author_id_users_id_fk" TO "chat_messages_author_id_users_id_fk";--> statement-breakpoint
ALTER TABLE "chat_participants" RENAME COLUMN "read_mark" TO "read_seq";--> statement-breakpoint
ALTER TABLE "conversations" RENAME COLUMN "last_mark" TO "last_seq";--> statement-breakpoint
ALTER TABLE "event_groups" RENAME COLUMN "audience_mark" TO "audience_seq";--> statement-breakpoint
ALTER TABLE "feed_entries" RENAME COLUMN "mark" TO "seq";--> statement-breakpoint
ALTER TABLE "feed_entries" RENAME COLUMN "audience_mark" TO "audience_seq";--> statement-breakpoint
ALTER INDEX "feed_entries_group_id_mark_index" RENAME TO "feed_entries_group_id_seq_index";--> statement-breakpoint
ALTER INDEX "feed_entries_group_id_type_mark_index" RENAME TO "feed_entries_group_id_type_seq_index";--> statement-breakpoint
ALTER TABLE "admin_log" RENAME COLUMN "mark" TO "seq";--> statement-breakpoint
ALTER TABLE "admin_log" RENAME CONSTRAINT "admin_log_group_id_mark_pk" TO "admin_log_group_id_seq_pk";--> statement-breakpoint
ALTER TABLE "join_requests" RENAME COLUMN "mark" TO "seq";--> statement-breakpoint
ALTER TABLE "memberships" RENAME COLUMN "joined_mark" TO "joined_seq";--> statement-breakpoint
ALTER TABLE "memberships" RENAME COLUMN "feed_read_mark" TO "feed_read_seq";--> statement-breakpoint
ALTER TABLE "memberships" RENAME COLUMN "chat_read_mark" TO "chat_read_seq";--> statement-breakpoint
ALTER INDEX "memberships_user_id_joined_mark_index" RENAME TO "memberships_user_id_joined_seq_index";--> statement-breakpoint
ALTER TABLE "removals" RENAME COLUMN "mark" TO "seq";--> statement-breakpoint
ALTER TABLE "notice_readers" RENAME COLUMN "read_mark" TO "read_seq";--> statement-breakpoint
ALTER TABLE "notices" RENAME COLUMN "mark" TO "seq";--> statement-breakpoint
ALTER TABLE "ntfy_topics" RENAME COLUMN "since_mark" TO "since_seq";--> statement-breakpoint
ALTER TABLE "report_comments" RENAME COLUMN "mark" TO "seq";--> statement-breakpoint
ALTER INDEX "report_comments_report_id_mark_index" RENAME TO "report_comments_report_id_seq_index";--> statement-breakpoint
ALTER INDEX "chat_lines_pkey" RENAME TO "chat_messages_pkey";--> statement-breakpoint

-- == One kind of tombstone ==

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
CREATE INDEX "chat_messages_conversation_id_seq_index" ON "chat_messages" USING btree ("conversation_id","seq");--> statement-breakpoint

-- == Notifications as data ==

ALTER TABLE "notice_readers" RENAME TO "notification_readers";--> statement-breakpoint
ALTER TABLE "notification_readers" RENAME CONSTRAINT "notice_readers_user_id_users_id_fk" TO "notification_readers_user_id_users_id_fk";--> statement-breakpoint
ALTER INDEX "notice_readers_pkey" RENAME TO "notification_readers_pkey";--> statement-breakpoint
ALTER TABLE "notices" RENAME TO "notifications";--> statement-breakpoint
ALTER TABLE "notifications" RENAME CONSTRAINT "notices_author_id_users_id_fk" TO "notifications_author_id_users_id_fk";--> statement-breakpoint
ALTER INDEX "notices_pkey" RENAME TO "notifications_pkey";--> statement-breakpoint
ALTER INDEX "notices_recipient_ids_index" RENAME TO "notifications_recipient_ids_index";--> statement-breakpoint
ALTER INDEX "notices_author_id_index" RENAME TO "notifications_author_id_index";--> statement-breakpoint
ALTER INDEX "notices_subject_id_index" RENAME TO "notifications_subject_id_index";--> statement-breakpoint
ALTER INDEX "notices_topic_created_at_index" RENAME TO "notifications_topic_created_at_index";--> statement-breakpoint
CREATE TABLE "pushed_notifications" (
	"notification_id" uuid PRIMARY KEY NOT NULL
);--> statement-breakpoint
ALTER TABLE "pushed_notifications" ADD CONSTRAINT "pushed_notifications_notification_id_notifications_id_fk" FOREIGN KEY ("notification_id") REFERENCES "public"."notifications"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint

-- Reads finished sentences back into {kind, params}. Whatever matches no kind exactly is kept word for word.
CREATE FUNCTION notification_data(topic text, title text, body text, path text, subject text, rings boolean)
RETURNS jsonb LANGUAGE sql AS $$
  SELECT coalesce((
    SELECT jsonb_build_object('kind', kind, 'params', params) FROM (
      SELECT 'alert_active' AS kind, 'alert' AS its_topic, '/alerts/' || subject AS its_path,
        jsonb_build_object('alertId', subject, 'kind', alert_kind, 'drill', drill, 'senderName', coalesce(found[1], '')) AS params
      FROM (VALUES ('crime', 'Crime in progress'), ('scared', 'Feeling scared'), ('injury', 'Injury'), ('fire', 'Fire')) kinds(alert_kind, name),
        LATERAL (VALUES
          (false, name || ': (.*) needs help', 'Call 112 if anyone may be in danger. Open the alert to see where, and to answer.'),
          (true, 'Drill, not a real emergency: ' || name, 'Nobody needs help. Do not call 112. Open it and answer, for practice.')
        ) forms(drill, pattern, its_body), regexp_match(title, '^' || pattern || '$') found
      WHERE found IS NOT NULL AND body = its_body
      UNION ALL
      SELECT 'alert_ended', 'alert', '/alerts/' || subject,
        jsonb_build_object('alertId', subject, 'outcome', outcome, 'drill', drill, 'anotherIsActive', another, 'senderName', CASE WHEN drill THEN '' ELSE found[1] END)
      FROM (VALUES
          ('safe', false, false, 'All clear: (.*) is safe'),
          ('help_arrived', false, false, 'All clear: help has reached (.*)'),
          ('mistake', false, false, 'All clear: (.*) sent it by mistake'),
          ('unconfirmed', false, false, 'Ended, nobody confirmed that (.*) is safe'),
          ('unconfirmed', false, true, '(.*) still has another active alert'),
          ('unconfirmed', true, false, 'The drill is over')
        ) forms(outcome, drill, another, pattern), regexp_match(title, '^' || pattern || '$') found
      WHERE found IS NOT NULL AND body = CASE
        WHEN drill THEN 'Thank you for taking part.'
        WHEN outcome = 'unconfirmed' THEN 'This is not an all-clear. If you are worried about them, call 112.'
        ELSE 'The alert has ended, and no more help is needed.' END
      UNION ALL
      SELECT 'alert_closed', 'alert', '/alerts/' || subject, jsonb_build_object('alertId', subject, 'senderName', found[1])
      FROM regexp_match(title, '^A coordinator closed (.*)''s alert for your group$') found
      WHERE found IS NOT NULL AND body = 'This is not an all-clear. Open it to read why.'
      UNION ALL
      SELECT 'test_alert', 'alert', '/settings/alert-reach', jsonb_build_object('userId', subject)
      WHERE title = 'Test alert, not a real emergency'
        AND body = 'You asked for this test, and nobody else got it. A real alert can reach you the same way.'
      UNION ALL
      SELECT 'report_posted', 'report', '/reports/' || subject,
        jsonb_build_object('reportId', subject, 'category', replace(lower(name), ' ', '_'), 'authorName', found[1])
      FROM unnest(ARRAY['Suspicious activity', 'Theft', 'Burglary', 'Vandalism', 'Natural disaster', 'Other']) name,
        regexp_match(body, '^(.*) has posted a report\. Open it to see what happened and where\.$') found
      WHERE found IS NOT NULL AND title = 'New report: ' || name
      UNION ALL
      SELECT 'alarm_status', 'alarm', '/alarm-notices/' || subject,
        jsonb_build_object('alarmId', subject, 'status', replace(lower(name), ' ', '_'), 'ownerName', found[1])
      FROM (VALUES
          ('Triggered', 'Their alarm has gone off. It is not known yet whether it is real.'),
          ('False alarm', 'Their alarm went off, but it was a false alarm.'),
          ('Real incident', 'Their alarm went off, and they say that it is a real incident.')
        ) forms(name, its_body), regexp_match(title, '^(.*)’s alarm: ' || name || '$') found
      WHERE found IS NOT NULL AND body = its_body
      UNION ALL
      SELECT 'chat_message', 'chat', '/conversation/' || subject,
        jsonb_build_object('conversationId', subject, 'groupName', CASE WHEN found[1] IS NOT NULL THEN title END, 'authorName', coalesce(found[1], title))
      FROM regexp_match(body, '^New message(?: from (.*))?$') found
      WHERE found IS NOT NULL
      UNION ALL
      SELECT group_kind, 'group', replace(opens, 'ID', subject),
        jsonb_build_object('groupId', subject, 'groupName', title)
          || CASE WHEN param IS NULL THEN '{}' ELSE jsonb_build_object(param, found[1]) END
      FROM (VALUES
          ('member_joined', '/groups/ID/roster', 'memberName', '(.*) has joined.'),
          ('join_requested', '/groups/ID/roster', 'memberName', '(.*) asks to join.'),
          ('notice_pinned', '/groups/ID', 'text', 'Pinned notice: (.*)'),
          ('join_approved', '/groups/ID', NULL, 'Your request was approved. You are now a member.'),
          ('member_promoted', '/groups/ID', NULL, 'You are now a coordinator of this group.'),
          ('member_demoted', '/groups/ID', NULL, 'You are no longer a coordinator of this group. You are still a member.'),
          ('group_archived', '/groups/ID', NULL, 'This group has been archived. It will carry no more alerts. In an emergency, call 112.'),
          ('group_unarchived', '/groups/ID', NULL, 'This group is open again, and carries alerts as before.'),
          ('join_declined', '/groups', NULL, 'Your request to join was declined.'),
          ('member_removed', '/groups', NULL, 'A coordinator has removed you. Your alerts no longer reach this group, nor its alerts you.'),
          ('member_moved_out', '/groups', NULL, 'A coordinator has marked you as moved out. Your alerts no longer reach this group, nor its alerts you.'),
          ('member_allowed_back', '/groups', NULL, 'You may join again, with the group''s code.'),
          ('group_deleted', '/groups', NULL, 'The group that you asked to join has been deleted.')
        ) forms(group_kind, opens, param, pattern), regexp_match(body, '^' || pattern || '$') found
      WHERE found IS NOT NULL
    ) matches
    WHERE its_topic = topic AND its_path = path AND rings = (kind IN ('alert_active', 'test_alert'))
    LIMIT 1
  ), jsonb_build_object('kind', 'verbatim', 'params',
    jsonb_build_object('topic', topic, 'title', title, 'body', body, 'path', path, 'subjectId', subject, 'rings', rings)))
$$;--> statement-breakpoint

-- A job that was cut short stores its notification again, and a chat's queued one replaces the last.
DELETE FROM "notifications" USING "outbox"
WHERE job IN ('alert announcement', 'alert ending') AND payload->>'noticeId' = "notifications".id::text
  OR topic = 'chat' AND payload#>>'{payload,subjectId}' = subject_id::text AND payload#>>'{payload,topic}' = 'chat';--> statement-breakpoint
ALTER TABLE "notifications" ADD COLUMN "kind" text, ADD COLUMN "params" jsonb, ADD COLUMN "audience_seq" bigint;--> statement-breakpoint
UPDATE "notifications" SET audience_seq = seq, (kind, params) = (
  SELECT data->>'kind', data->'params' FROM notification_data(topic, title, body, path, subject_id::text, rings) data);--> statement-breakpoint
ALTER TABLE "notifications" ALTER COLUMN "kind" SET NOT NULL, ALTER COLUMN "params" SET NOT NULL, ALTER COLUMN "audience_seq" SET NOT NULL,
  DROP COLUMN "title", DROP COLUMN "body", DROP COLUMN "path", DROP COLUMN "rings";--> statement-breakpoint

-- The jobs that are still queued. An ending and a test alert now queue their own mail.
DELETE FROM "outbox" mail USING "outbox" other
WHERE mail.job = 'alert ending mail' AND other.job = 'alert ending' AND mail.payload->'alertId' = other.payload->'alertId'
  OR mail.job = 'test alert mail' AND other.job = 'personal notice' AND mail.payload->'userId' = other.payload#>'{payload,subjectId}'
    AND other.give_up_at - mail.give_up_at = interval '23 hours';--> statement-breakpoint
INSERT INTO "outbox" (job, lane, rank, payload, due_at, give_up_at)
SELECT 'ended alerts refresh', lane, rank, jsonb_build_object('alertId', payload->'alertId'), due_at, give_up_at
FROM "outbox" WHERE job IN ('alert announcement', 'alert ending');--> statement-breakpoint
WITH queued AS (
  SELECT id, jsonb_build_object(
    'id', coalesce(payload#>>'{payload,id}', payload->>'noticeId', gen_random_uuid()::text),
    'authorId', payload#>'{payload,authorId}',
    'audienceSeq', coalesce((payload->>'mark')::bigint, (payload->>'seq')::bigint, nextval('timeline')),
    'dueAt', coalesce(payload->'toldAt', to_jsonb(due_at))
  ) || CASE
    WHEN job IN ('group notice', 'personal notice') THEN
      notification_data(payload#>>'{payload,topic}', payload#>>'{payload,title}', payload#>>'{payload,body}',
        payload#>>'{payload,path}', payload#>>'{payload,subjectId}', (payload#>>'{payload,rings}')::boolean)
      || jsonb_build_object('audience', jsonb_strip_nulls(jsonb_build_object(
        'groupIds', payload#>'{payload,groupIds}', 'userIds', payload->'userIds', 'coordinatorsOnly', payload->'coordinatorsOnly')))
    -- An alert's other params are read from the alert when the job runs.
    ELSE jsonb_build_object(
      'kind', CASE WHEN job = 'alert ending' THEN 'alert_ended' ELSE 'alert_active' END,
      'params', jsonb_build_object('alertId', payload->'alertId'),
      'audience', jsonb_strip_nulls(jsonb_build_object('alertId', payload->'alertId', 'firstReachedAt', payload->'wave')))
  END AS notification
  FROM (
    SELECT * FROM "outbox" WHERE job IN ('group notice', 'personal notice', 'alert announcement', 'alert ending')
    ORDER BY id
  ) in_order
)
UPDATE "outbox" SET job = 'notification', payload = notification
FROM queued WHERE queued.id = "outbox".id;--> statement-breakpoint
DROP FUNCTION notification_data;--> statement-breakpoint

-- == Established groups and accounts without email ==

ALTER TABLE "users" ALTER COLUMN "email" DROP NOT NULL;--> statement-breakpoint
ALTER TABLE "groups" ADD COLUMN "established" boolean DEFAULT false NOT NULL;--> statement-breakpoint
UPDATE "groups" SET "established" = true;--> statement-breakpoint

-- == Blocks and complaints ==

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
	WHERE mine."user_id" = c."author_id" AND theirs."user_id" = sole."author_id");--> statement-breakpoint

-- == Sections ==

CREATE TABLE "sections" (
	"id" uuid PRIMARY KEY NOT NULL,
	"group_id" uuid NOT NULL,
	"name" text NOT NULL,
	"name_order" text collate "C" NOT NULL
);
--> statement-breakpoint
CREATE TABLE "list_choices" (
	"group_id" uuid PRIMARY KEY NOT NULL,
	"choices" jsonb NOT NULL
);
--> statement-breakpoint
ALTER TABLE "memberships" ADD COLUMN "section_id" uuid;--> statement-breakpoint
ALTER TABLE "invitations" ADD COLUMN "section_id" uuid;--> statement-breakpoint
ALTER TABLE "sections" ADD CONSTRAINT "sections_group_id_groups_id_fk" FOREIGN KEY ("group_id") REFERENCES "public"."groups"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "list_choices" ADD CONSTRAINT "list_choices_group_id_groups_id_fk" FOREIGN KEY ("group_id") REFERENCES "public"."groups"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "sections_group_id_name_order_index" ON "sections" USING btree ("group_id","name_order");--> statement-breakpoint
ALTER TABLE "memberships" ADD CONSTRAINT "memberships_section_id_sections_id_fk" FOREIGN KEY ("section_id") REFERENCES "public"."sections"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invitations" ADD CONSTRAINT "invitations_section_id_sections_id_fk" FOREIGN KEY ("section_id") REFERENCES "public"."sections"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "section_by_name" ON "memberships" USING btree ("section_id","group_id","name_order","address_order","user_id");--> statement-breakpoint
CREATE INDEX "section_by_address" ON "memberships" USING btree ("section_id","group_id","address_order","name_order","user_id");--> statement-breakpoint
CREATE INDEX "section_by_joining" ON "memberships" USING btree ("section_id","group_id","joined_seq","user_id");--> statement-breakpoint

-- == Alerts while they last ==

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
WHERE "counted"."alert_id" = "alerts"."id";--> statement-breakpoint

-- == Where help should come ==

ALTER TABLE "users" ADD COLUMN "home_confirmed" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "alerts" ADD COLUMN "away_stated" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "alerts" ADD COLUMN "place" text DEFAULT '' NOT NULL;--> statement-breakpoint
UPDATE "alerts" SET "away_stated" = true WHERE "away_from_home";--> statement-breakpoint
UPDATE "alerts" SET "lat" = NULL, "lng" = NULL, "accuracy_m" = NULL, "located_at" = NULL WHERE "lat" = 0 AND "lng" = 0;--> statement-breakpoint

-- == Invitations stay with the group ==

CREATE TABLE "device_codes" (
	"session_id" uuid PRIMARY KEY NOT NULL,
	"code_fingerprint" text NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "device_codes_codeFingerprint_unique" UNIQUE("code_fingerprint")
);
--> statement-breakpoint
CREATE TABLE "kept_places" (
	"group_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"address_label" text,
	CONSTRAINT "kept_places_group_id_user_id_pk" PRIMARY KEY("group_id","user_id")
);
--> statement-breakpoint
ALTER TABLE "invitations" DROP CONSTRAINT "invitations_invited_by_users_id_fk";
--> statement-breakpoint
ALTER TABLE "invitations" ADD COLUMN "sent_by" uuid;--> statement-breakpoint
ALTER TABLE "invitations" ADD COLUMN "note" text;--> statement-breakpoint
ALTER TABLE "invitations" ADD COLUMN "paper_account_id" uuid;--> statement-breakpoint
ALTER TABLE "invitations" ADD COLUMN "attempt_fingerprint" text;--> statement-breakpoint
ALTER TABLE "invitations" ADD COLUMN "listed_fingerprint" text;--> statement-breakpoint
ALTER TABLE "device_codes" ADD CONSTRAINT "device_codes_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "kept_places" ADD CONSTRAINT "kept_places_group_id_groups_id_fk" FOREIGN KEY ("group_id") REFERENCES "public"."groups"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "kept_places" ADD CONSTRAINT "kept_places_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "kept_places_user_id_index" ON "kept_places" USING btree ("user_id");--> statement-breakpoint
ALTER TABLE "invitations" ADD CONSTRAINT "invitations_sent_by_users_id_fk" FOREIGN KEY ("sent_by") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invitations" ADD CONSTRAINT "invitations_paper_account_id_users_id_fk" FOREIGN KEY ("paper_account_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invitations" ADD CONSTRAINT "invitations_invited_by_users_id_fk" FOREIGN KEY ("invited_by") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "invitations_sent_by_index" ON "invitations" USING btree ("sent_by");--> statement-breakpoint
CREATE INDEX "invitations_paper_account_id_index" ON "invitations" USING btree ("paper_account_id");--> statement-breakpoint
UPDATE "invitations" SET "sent_by" = "invited_by";--> statement-breakpoint

-- == Mail and texts ==

CREATE TABLE "alert_messages" (
	"alert_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"channel" text NOT NULL,
	"owed" text,
	"seq" bigint NOT NULL,
	"sent" boolean DEFAULT false NOT NULL,
	"called_at" timestamp (3) with time zone,
	CONSTRAINT "alert_messages_alert_id_user_id_channel_pk" PRIMARY KEY("alert_id","user_id","channel")
);
--> statement-breakpoint
CREATE TABLE "phone_numbers" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"confirmed" text,
	"awaited" text,
	"sealed_code" text,
	"code_expires_at" timestamp (3) with time zone,
	"wrong_tries" integer DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE TABLE "lane_sends" (
	"lane" text NOT NULL,
	"rank" smallint NOT NULL,
	"count" smallint NOT NULL,
	"sent_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
DROP INDEX "outbox_lane_rank_id_index";--> statement-breakpoint
ALTER TABLE "outbox" ADD COLUMN "key" text;--> statement-breakpoint
ALTER TABLE "outbox" ADD COLUMN "version" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "outbox" ADD COLUMN "leased_until" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "alert_messages" ADD CONSTRAINT "alert_messages_alert_id_alerts_id_fk" FOREIGN KEY ("alert_id") REFERENCES "public"."alerts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "alert_messages" ADD CONSTRAINT "alert_messages_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "phone_numbers" ADD CONSTRAINT "phone_numbers_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "alert_messages_user_id_index" ON "alert_messages" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "lane_sends_lane_sent_at_index" ON "lane_sends" USING btree ("lane","sent_at");--> statement-breakpoint
CREATE INDEX "outbox_lane_rank_due_at_id_index" ON "outbox" USING btree ("lane","rank","due_at","id");--> statement-breakpoint
CREATE UNIQUE INDEX "outbox_job_key_index" ON "outbox" USING btree ("job","key");--> statement-breakpoint

-- Queued jobs keep their order among the new ranks. Queued alert mails become one job for each person.
UPDATE "outbox" SET rank = CASE rank WHEN 2 THEN 5 WHEN 3 THEN 7 ELSE rank END;--> statement-breakpoint
INSERT INTO "alert_messages" (alert_id, user_id, channel, seq, sent, owed)
SELECT alert_id, user_id, 'mail', 0, sent,
  CASE WHEN has_call AND outcome IS NULL THEN 'call' WHEN has_ending THEN 'ending' END
FROM "alert_mails" JOIN "alerts" ON "alerts".id = alert_id LEFT JOIN (
  SELECT (payload->>'alertId')::uuid AS alert_id, (payload->>'userId')::uuid AS user_id,
    bool_or(job = 'alert mail') AS has_call, bool_or(job = 'alert ending mail') AS has_ending
  FROM "outbox" WHERE job IN ('alert mail', 'alert ending mail') GROUP BY 1, 2
) queued USING (alert_id, user_id);--> statement-breakpoint
DROP TABLE "alert_mails";--> statement-breakpoint
WITH queued AS (DELETE FROM "outbox" WHERE job IN ('alert mail', 'alert ending mail') RETURNING *)
INSERT INTO "outbox" (job, lane, rank, key, payload, due_at, give_up_at)
SELECT 'alert mail', 'mail', min(rank), payload->>'userId', jsonb_build_object('userId', payload->>'userId'), min(due_at), max(give_up_at)
FROM queued GROUP BY payload->>'userId';--> statement-breakpoint
UPDATE "outbox" SET job = 'alert mail follow-up', payload = jsonb_build_object(
  'alertId', payload->'alertId', 'seq', 0, 'unless', payload->'unless',
  'audience', jsonb_strip_nulls(jsonb_build_object('alertId', payload->'alertId', 'firstReachedAt', payload->'wave')))
WHERE job = 'alert follow-up';--> statement-breakpoint

-- == Home is asked once ==

ALTER TABLE "users" ADD COLUMN "home_asked" boolean DEFAULT false NOT NULL;--> statement-breakpoint
-- == Requests to archived groups ==

-- Nobody can answer a request to join an archived group, so those end, and their makers are told.
WITH ended AS (
	DELETE FROM "join_requests" USING "groups" WHERE id = group_id AND archived AND NOT declined
	RETURNING group_id, name, user_id
)
INSERT INTO "outbox" (job, lane, rank, payload, due_at, give_up_at)
SELECT 'notification', 'local', 5, jsonb_build_object(
	'id', gen_random_uuid(), 'kind', 'join_closed', 'params', jsonb_build_object('groupId', group_id, 'groupName', name),
	'audience', jsonb_build_object('userIds', jsonb_agg(user_id)),
	'authorId', NULL, 'audienceSeq', nextval('timeline'), 'dueAt', now()
), now(), now() + interval '1 day'
FROM ended GROUP BY group_id, name;--> statement-breakpoint

-- == Pauses outlast leaving ==

CREATE TABLE "left_pauses" (
	"group_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"paused_until" timestamp (3) with time zone,
	CONSTRAINT "left_pauses_group_id_user_id_pk" PRIMARY KEY("group_id","user_id")
);
--> statement-breakpoint
ALTER TABLE "left_pauses" ADD CONSTRAINT "left_pauses_group_id_groups_id_fk" FOREIGN KEY ("group_id") REFERENCES "public"."groups"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "left_pauses" ADD CONSTRAINT "left_pauses_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "left_pauses_user_id_index" ON "left_pauses" USING btree ("user_id");--> statement-breakpoint

-- == Sections of removed members ==

ALTER TABLE "kept_places" ADD COLUMN "section_id" uuid;--> statement-breakpoint
ALTER TABLE "removals" ADD COLUMN "section_id" uuid;--> statement-breakpoint
ALTER TABLE "kept_places" ADD CONSTRAINT "kept_places_section_id_sections_id_fk" FOREIGN KEY ("section_id") REFERENCES "public"."sections"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "removals" ADD CONSTRAINT "removals_section_id_sections_id_fk" FOREIGN KEY ("section_id") REFERENCES "public"."sections"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint

-- == Seen marks ==

CREATE TABLE "news_mailings" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"frequency" text DEFAULT 'soon' NOT NULL,
	"mailed_at" timestamp (3) with time zone
);--> statement-breakpoint
CREATE TABLE "seen_notifications" (
	"notification_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	CONSTRAINT "seen_notifications_notification_id_user_id_pk" PRIMARY KEY("notification_id","user_id")
);--> statement-breakpoint
CREATE TABLE "seen_marks" (
	"user_id" uuid NOT NULL,
	"subject_id" uuid NOT NULL,
	"position" bigint NOT NULL,
	CONSTRAINT "seen_marks_user_id_subject_id_pk" PRIMARY KEY("user_id","subject_id")
);--> statement-breakpoint
ALTER TABLE "notifications" ADD COLUMN "position" bigint;--> statement-breakpoint
ALTER TABLE "notifications" ADD COLUMN "line" text;--> statement-breakpoint
ALTER TABLE "news_mailings" ADD CONSTRAINT "news_mailings_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "seen_notifications" ADD CONSTRAINT "seen_notifications_notification_id_notifications_id_fk" FOREIGN KEY ("notification_id") REFERENCES "public"."notifications"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "seen_notifications" ADD CONSTRAINT "seen_notifications_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "seen_marks" ADD CONSTRAINT "seen_marks_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "seen_notifications_user_id_index" ON "seen_notifications" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "notifications_line_seq_index" ON "notifications" USING btree ("line","seq");--> statement-breakpoint
INSERT INTO seen_marks (user_id, subject_id, position)
SELECT user_id, subject_id, max(position) FROM (
	SELECT user_id, group_id AS subject_id, chat_read_seq AS position FROM memberships WHERE chat_read_seq > joined_seq
	UNION ALL SELECT user_id, conversation_id, read_seq FROM chat_participants WHERE read_seq > 0
	UNION ALL SELECT user_id, alert_id, 0 FROM alert_responses WHERE seen AND user_id IS NOT NULL
	UNION ALL SELECT user_id, item_id, 0 FROM memberships m CROSS JOIN LATERAL (
		SELECT item_id FROM feed_entries
		WHERE group_id = m.group_id AND seq > m.joined_seq AND seq <= m.feed_read_seq
			AND author_id IS DISTINCT FROM m.user_id
		ORDER BY seq DESC LIMIT 200) newest
) marks GROUP BY 1, 2;--> statement-breakpoint
UPDATE notifications n SET
	line = CASE WHEN topic IN ('alert', 'alarm', 'chat') THEN subject_id::text
		WHEN kind IN ('member_joined', 'join_requested') THEN kind || ' ' || subject_id END,
	position = CASE WHEN topic IN ('alert', 'alarm') THEN audience_seq WHEN topic = 'report' THEN 0
		WHEN topic = 'chat' THEN (SELECT max(seq) FROM chat_messages WHERE conversation_id = n.subject_id AND seq < n.seq) END;--> statement-breakpoint
UPDATE outbox SET payload = payload || jsonb_build_object('position', coalesce((
	SELECT max(seq) FROM chat_messages
	WHERE conversation_id = (payload #>> '{params,conversationId}')::uuid AND seq < (payload ->> 'audienceSeq')::bigint), 0))
WHERE job = 'notification' AND payload ->> 'kind' IN ('chat_message', 'report_posted');--> statement-breakpoint
INSERT INTO seen_notifications (notification_id, user_id)
SELECT id, user_id FROM notification_readers JOIN notifications ON recipient_ids @> ARRAY[user_id] AND seq < read_seq;--> statement-breakpoint
DROP TABLE "notification_readers";--> statement-breakpoint
ALTER TABLE "chat_participants" DROP COLUMN "read_seq";--> statement-breakpoint
ALTER TABLE "memberships" DROP COLUMN "feed_read_seq";--> statement-breakpoint
ALTER TABLE "memberships" DROP COLUMN "chat_read_seq";--> statement-breakpoint

-- == Chore clock ==

CREATE TABLE "chore_clock" (
	"id" smallint PRIMARY KEY NOT NULL,
	"ran_at" timestamp (3) with time zone NOT NULL
);--> statement-breakpoint

-- == Report place and edits ==

ALTER TABLE "reports" ADD COLUMN "place" text;--> statement-breakpoint
ALTER TABLE "reports" ADD COLUMN "edited_at" timestamp (3) with time zone;--> statement-breakpoint

-- == Response channel ==

ALTER TABLE "alert_responses" ADD COLUMN "channel" text DEFAULT 'app';--> statement-breakpoint

-- == Noticeboard and group events ==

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
ALTER TABLE "memberships" DROP COLUMN "read_pin_id";--> statement-breakpoint

-- == Languages ==

ALTER TABLE "users" ADD COLUMN "language" text;--> statement-breakpoint
ALTER TABLE "groups" ADD COLUMN "language" text DEFAULT 'en' NOT NULL;--> statement-breakpoint

-- == Titles and namesakes ==

CREATE TABLE "known_names" (
	"group_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"look" text collate "C",
	"seq" bigint NOT NULL,
	"common" boolean DEFAULT false NOT NULL,
	CONSTRAINT "known_names_group_id_user_id_pk" PRIMARY KEY("group_id","user_id")
);
--> statement-breakpoint
ALTER TABLE "memberships" ADD COLUMN "title" text;--> statement-breakpoint
ALTER TABLE "known_names" ADD CONSTRAINT "known_names_group_id_groups_id_fk" FOREIGN KEY ("group_id") REFERENCES "public"."groups"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "known_names" ADD CONSTRAINT "known_names_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "known_names_user_id_index" ON "known_names" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "known_names_look_common_index" ON "known_names" USING btree ("look","common");--> statement-breakpoint
CREATE INDEX "common_names" ON "known_names" USING btree ("group_id") WHERE "known_names"."common";--> statement-breakpoint
INSERT INTO known_names (group_id, user_id, seq) SELECT group_id, user_id, joined_seq FROM memberships;--> statement-breakpoint
-- Search keys now have plain apostrophes, quotes and hyphens, and no invisible characters.
CREATE FUNCTION plain_key(key text) RETURNS text LANGUAGE sql RETURN btrim(translate(key,
	U&'\2018\2019\201B\02BC\02BB\2032\0060\00B4\201C\201D\201E\2010\2011\2012\2013\2014\2015\2212\00AD\200B\200C\200D\200E\200F\2060',
	repeat('''', 8) || repeat('"', 3) || repeat('-', 7)));--> statement-breakpoint
UPDATE memberships SET name_order = plain_key(name_order), name_search = plain_key(name_search),
	address_order = plain_key(address_order), address_search = plain_key(address_search);--> statement-breakpoint
UPDATE sections SET name_order = plain_key(name_order);--> statement-breakpoint
UPDATE invitations SET search_text = plain_key(search_text);--> statement-breakpoint
DROP FUNCTION plain_key;--> statement-breakpoint

-- == Own account ==

CREATE TABLE "awaited_emails" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"awaited" text,
	"sealed_code" text,
	"code_expires_at" timestamp (3) with time zone,
	"wrong_tries" integer DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE TABLE "former_emails" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"position" bigserial NOT NULL,
	"user_id" uuid NOT NULL,
	"email" text NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
DROP INDEX "alert_replies_author_id_index";--> statement-breakpoint
DROP INDEX "chat_messages_author_id_index";--> statement-breakpoint
DROP INDEX "report_comments_author_id_index";--> statement-breakpoint
ALTER TABLE "sessions" ADD COLUMN "system" text;--> statement-breakpoint
ALTER TABLE "sessions" ADD COLUMN "browser" text;--> statement-breakpoint
ALTER TABLE "sessions" ADD COLUMN "created_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "sign_in_codes" ADD COLUMN "sealed_email" text;--> statement-breakpoint
ALTER TABLE "sign_in_codes" ADD COLUMN "sealed_code" text;--> statement-breakpoint
ALTER TABLE "awaited_emails" ADD CONSTRAINT "awaited_emails_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "former_emails" ADD CONSTRAINT "former_emails_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "former_emails_user_id_index" ON "former_emails" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "alert_replies_author_id_id_index" ON "alert_replies" USING btree ("author_id","id");--> statement-breakpoint
CREATE INDEX "chat_messages_author_id_id_index" ON "chat_messages" USING btree ("author_id","id");--> statement-breakpoint
CREATE INDEX "report_comments_author_id_id_index" ON "report_comments" USING btree ("author_id","id");--> statement-breakpoint
-- A sign-in mail that is still queued will hold a link, which needs the address.
UPDATE "sign_in_codes" SET sealed_email = payload->>'sealedEmail', sealed_code = payload->>'sealedCode'
FROM "outbox" WHERE job = 'sign-in code' AND payload->>'codeId' = "sign_in_codes".id::text;--> statement-breakpoint

-- == Alert door in parts ==

ALTER TABLE "alerts" ADD COLUMN "door" jsonb;--> statement-breakpoint

-- == Filters in indexes ==

ALTER TABLE "feed_entries" ADD COLUMN "report_category" text;--> statement-breakpoint
ALTER TABLE "feed_entries" ADD COLUMN "report_status" text;--> statement-breakpoint
UPDATE "feed_entries" SET "report_category" = "category", "report_status" = "status" FROM "reports" WHERE "type" = 'report' AND "reports"."id" = "item_id";--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "report_as_filtered" UNIQUE("id","category","status");--> statement-breakpoint
ALTER TABLE "feed_entries" ADD CONSTRAINT "entry_follows_report" FOREIGN KEY ("item_id","report_category","report_status") REFERENCES "public"."reports"("id","category","status") ON DELETE cascade ON UPDATE cascade;--> statement-breakpoint
CREATE INDEX "reports_by_category" ON "feed_entries" USING btree ("group_id","report_category","seq") WHERE report_category is not null;--> statement-breakpoint
CREATE INDEX "reports_by_status" ON "feed_entries" USING btree ("group_id","report_status","seq") WHERE report_status is not null;--> statement-breakpoint
CREATE INDEX "reports_by_category_and_status" ON "feed_entries" USING btree ("group_id","report_category","report_status","seq") WHERE report_category is not null;--> statement-breakpoint
CREATE INDEX "invitations_group_id_state_position_index" ON "invitations" USING btree ("group_id","state","position");--> statement-breakpoint
CREATE INDEX "invitations_section_id_position_index" ON "invitations" USING btree ("section_id","position");--> statement-breakpoint

-- == Nordic order ==

ALTER TABLE "memberships" ADD COLUMN "nordic_order" text collate "C";--> statement-breakpoint
UPDATE memberships SET nordic_order = coalesce((
	SELECT lower(regexp_replace(normalize(translate(normalize(display_name), 'ÅåÄäÆæÖöØøÜü', '{{||||}}}}yy'), NFD), '[\u0300-\u036f]', '', 'g'))
	FROM users WHERE id = user_id AND normalize(display_name) ~ '[ÅåÄäÆæÖöØøÜü]'
), name_order);--> statement-breakpoint
ALTER TABLE "memberships" ALTER COLUMN "nordic_order" SET NOT NULL;--> statement-breakpoint
CREATE INDEX "members_by_role_nordic" ON "memberships" USING btree ("group_id","role","nordic_order","user_id");--> statement-breakpoint
CREATE INDEX "members_by_name_nordic" ON "memberships" USING btree ("group_id","nordic_order","address_order","user_id");--> statement-breakpoint
CREATE INDEX "section_by_name_nordic" ON "memberships" USING btree ("section_id","group_id","nordic_order","address_order","user_id");
