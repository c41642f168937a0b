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
ALTER TABLE "memberships" DROP COLUMN "chat_read_seq";
