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
DROP FUNCTION notification_data;
