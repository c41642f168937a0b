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
WHERE job = 'alert follow-up';
