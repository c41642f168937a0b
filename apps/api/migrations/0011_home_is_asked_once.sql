ALTER TABLE "users" ADD COLUMN "home_asked" boolean DEFAULT false NOT NULL;--> statement-breakpoint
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
FROM ended GROUP BY group_id, name;
