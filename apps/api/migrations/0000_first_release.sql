CREATE SEQUENCE "public"."timeline" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1;--> statement-breakpoint
CREATE TABLE "alarm_notices" (
	"id" uuid PRIMARY KEY NOT NULL,
	"owner_id" uuid NOT NULL,
	"status" text NOT NULL,
	"note" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "alert_closures" (
	"alert_id" uuid NOT NULL,
	"group_id" uuid NOT NULL,
	"closed_by" uuid,
	"reason" text NOT NULL,
	"closed_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "alert_closures_alert_id_group_id_pk" PRIMARY KEY("alert_id","group_id")
);
--> statement-breakpoint
CREATE TABLE "alert_mails" (
	"alert_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"sent" boolean DEFAULT false NOT NULL,
	CONSTRAINT "alert_mails_alert_id_user_id_pk" PRIMARY KEY("alert_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "alert_replies" (
	"id" uuid PRIMARY KEY NOT NULL,
	"mark" bigint NOT NULL,
	"alert_id" uuid NOT NULL,
	"author_id" uuid,
	"text" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "alert_responses" (
	"alert_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"seen" boolean NOT NULL,
	"answer" text,
	"called_112" boolean NOT NULL,
	"responded_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "alert_responses_alert_id_user_id_pk" PRIMARY KEY("alert_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "alerts" (
	"id" uuid PRIMARY KEY NOT NULL,
	"mark" bigint NOT NULL,
	"sender_id" uuid,
	"kind" text NOT NULL,
	"drill" boolean NOT NULL,
	"lat" double precision,
	"lng" double precision,
	"accuracy_m" double precision,
	"located_at" timestamp (3) with time zone,
	"home_address" text,
	"away_from_home" boolean NOT NULL,
	"cannot_talk" boolean NOT NULL,
	"sender_call" text,
	"note" text NOT NULL,
	"outcome" text,
	"raised_at" timestamp (3) with time zone NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"reopened_at" timestamp (3) with time zone,
	"expires_at" timestamp (3) with time zone NOT NULL,
	"resolved_at" timestamp (3) with time zone,
	"blurred" boolean NOT NULL,
	"revision" integer NOT NULL,
	"member_count" integer NOT NULL,
	"delivered_count" integer NOT NULL,
	"seen_count" integer NOT NULL,
	"coming_count" integer NOT NULL,
	"called_112_count" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "withdrawn_alerts" (
	"sender_id" uuid NOT NULL,
	"alert_id" uuid NOT NULL,
	CONSTRAINT "withdrawn_alerts_sender_id_alert_id_pk" PRIMARY KEY("sender_id","alert_id")
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"refresh_token_fingerprint" text NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "sessions_refreshTokenFingerprint_unique" UNIQUE("refresh_token_fingerprint")
);
--> statement-breakpoint
CREATE TABLE "sign_in_codes" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email_fingerprint" text NOT NULL,
	"code_fingerprint" text NOT NULL,
	"wrong_tries" integer DEFAULT 0 NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "checklist_people" (
	"checklist_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	CONSTRAINT "checklist_people_checklist_id_user_id_pk" PRIMARY KEY("checklist_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "checklists" (
	"id" uuid PRIMARY KEY NOT NULL,
	"mark" bigint NOT NULL,
	"owner_id" uuid NOT NULL,
	"title" text NOT NULL,
	"items" jsonb NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "chat_lines" (
	"id" uuid PRIMARY KEY NOT NULL,
	"conversation_id" uuid NOT NULL,
	"mark" bigint NOT NULL,
	"author_id" uuid,
	"text" text NOT NULL,
	"deleted" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "chat_participants" (
	"conversation_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"read_mark" bigint DEFAULT 0 NOT NULL,
	"started" boolean NOT NULL,
	CONSTRAINT "chat_participants_conversation_id_user_id_pk" PRIMARY KEY("conversation_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "conversations" (
	"id" uuid PRIMARY KEY NOT NULL,
	"group_id" uuid,
	"participant_key" text,
	"last_mark" bigint DEFAULT 0 NOT NULL,
	CONSTRAINT "conversations_groupId_unique" UNIQUE("group_id"),
	CONSTRAINT "conversations_participantKey_unique" UNIQUE("participant_key")
);
--> statement-breakpoint
CREATE TABLE "erased_ids" (
	"id" uuid PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE "event_groups" (
	"event_id" uuid NOT NULL,
	"group_id" uuid NOT NULL,
	"audience_mark" bigint,
	"starts_at" timestamp (3) with time zone NOT NULL,
	"ends_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "event_groups_event_id_group_id_pk" PRIMARY KEY("event_id","group_id")
);
--> statement-breakpoint
CREATE TABLE "event_people" (
	"event_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	CONSTRAINT "event_people_event_id_user_id_pk" PRIMARY KEY("event_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "events" (
	"id" uuid PRIMARY KEY NOT NULL,
	"owner_id" uuid NOT NULL,
	"title" text NOT NULL,
	"type" text NOT NULL,
	"starts_at" timestamp (3) with time zone NOT NULL,
	"ends_at" timestamp (3) with time zone NOT NULL,
	"note" text
);
--> statement-breakpoint
CREATE TABLE "feed_entries" (
	"item_id" uuid NOT NULL,
	"group_id" uuid NOT NULL,
	"type" text NOT NULL,
	"mark" bigint NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"audience_mark" bigint,
	"author_id" uuid,
	"alarm_notice_id" uuid,
	CONSTRAINT "feed_entries_item_id_group_id_pk" PRIMARY KEY("item_id","group_id")
);
--> statement-breakpoint
CREATE TABLE "admin_log" (
	"group_id" uuid NOT NULL,
	"mark" bigint NOT NULL,
	"action" text NOT NULL,
	"actor_id" uuid,
	"subject_id" uuid,
	"count" integer,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "admin_log_group_id_mark_pk" PRIMARY KEY("group_id","mark")
);
--> statement-breakpoint
CREATE TABLE "groups" (
	"id" uuid PRIMARY KEY NOT NULL,
	"name" text NOT NULL,
	"description" text NOT NULL,
	"type" text NOT NULL,
	"rules" text DEFAULT '' NOT NULL,
	"emergency_instructions" text DEFAULT '' NOT NULL,
	"invite_code" text NOT NULL,
	"archived" boolean DEFAULT false NOT NULL,
	"approval_required" boolean DEFAULT false NOT NULL,
	"first_steps_hidden" boolean DEFAULT false NOT NULL,
	"pinned_notice" text,
	"pin_id" uuid,
	"pinned_by" uuid,
	"pinned_at" timestamp (3) with time zone,
	"member_count" integer DEFAULT 0 NOT NULL,
	"created_by" uuid,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "groups_inviteCode_unique" UNIQUE("invite_code")
);
--> statement-breakpoint
CREATE TABLE "join_requests" (
	"group_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"address_label" text,
	"mark" bigint NOT NULL,
	"requested_at" timestamp (3) with time zone NOT NULL,
	"declined" boolean DEFAULT false NOT NULL,
	CONSTRAINT "join_requests_group_id_user_id_pk" PRIMARY KEY("group_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "memberships" (
	"group_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"role" text NOT NULL,
	"address_label" text,
	"name_order" text collate "C" NOT NULL,
	"name_search" text NOT NULL,
	"address_order" text collate "C" NOT NULL,
	"address_search" text NOT NULL,
	"read_pin_id" uuid,
	"joined_at" timestamp (3) with time zone NOT NULL,
	"joined_mark" bigint NOT NULL,
	"feed_read_mark" bigint NOT NULL,
	"chat_read_mark" bigint NOT NULL,
	"notify_reports" boolean DEFAULT true NOT NULL,
	"notify_alarms" boolean DEFAULT true NOT NULL,
	"notify_chat" boolean DEFAULT true NOT NULL,
	CONSTRAINT "memberships_group_id_user_id_pk" PRIMARY KEY("group_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "removals" (
	"group_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"address_label" text,
	"mark" bigint NOT NULL,
	"removed_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "removals_group_id_user_id_pk" PRIMARY KEY("group_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "invitations" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"position" bigserial NOT NULL,
	"group_id" uuid NOT NULL,
	"round_id" uuid NOT NULL,
	"invited_by" uuid,
	"fingerprint" text NOT NULL,
	"code" text NOT NULL,
	"email" text,
	"name" text,
	"address" text,
	"search_text" text,
	"state" text NOT NULL,
	"mailings" integer NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "invitations_code_unique" UNIQUE("code"),
	CONSTRAINT "invitations_groupId_fingerprint_unique" UNIQUE("group_id","fingerprint")
);
--> statement-breakpoint
CREATE TABLE "notice_readers" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"read_mark" bigint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "notices" (
	"id" uuid PRIMARY KEY NOT NULL,
	"mark" bigint NOT NULL,
	"recipient_ids" uuid[] NOT NULL,
	"group_ids" uuid[] NOT NULL,
	"topic" text NOT NULL,
	"title" text NOT NULL,
	"body" text NOT NULL,
	"path" text NOT NULL,
	"subject_id" uuid NOT NULL,
	"author_id" uuid,
	"rings" boolean NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "ntfy_topics" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"session_id" uuid NOT NULL,
	"fingerprint" text NOT NULL,
	"sealed_topic" text NOT NULL,
	"since_mark" bigint NOT NULL,
	"heard_at" timestamp (3) with time zone,
	CONSTRAINT "ntfy_topics_fingerprint_unique" UNIQUE("fingerprint")
);
--> statement-breakpoint
CREATE TABLE "push_tokens" (
	"token" text PRIMARY KEY NOT NULL,
	"session_id" uuid NOT NULL
);
--> statement-breakpoint
CREATE TABLE "outbox" (
	"id" bigserial PRIMARY KEY NOT NULL,
	"job" text NOT NULL,
	"lane" text NOT NULL,
	"rank" smallint NOT NULL,
	"payload" jsonb NOT NULL,
	"due_at" timestamp (3) with time zone NOT NULL,
	"give_up_at" timestamp (3) with time zone NOT NULL,
	"attempts" integer DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"display_name" text DEFAULT '' NOT NULL,
	"area_label" text,
	"photo_url" text,
	"home" jsonb,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "users_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "socket_io_attachments" (
	"id" bigserial PRIMARY KEY NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"payload" "bytea" NOT NULL
);
--> statement-breakpoint
CREATE TABLE "report_comments" (
	"id" uuid PRIMARY KEY NOT NULL,
	"report_id" uuid NOT NULL,
	"author_id" uuid,
	"text" text NOT NULL,
	"mark" bigint NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "reports" (
	"id" uuid PRIMARY KEY NOT NULL,
	"author_id" uuid,
	"category" text NOT NULL,
	"description" text NOT NULL,
	"occurred_at" timestamp (3) with time zone NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	"photo_urls" text[] NOT NULL,
	"status" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "rate_windows" (
	"rate" text NOT NULL,
	"holder" text NOT NULL,
	"spent" integer NOT NULL,
	"ends_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "rate_windows_rate_holder_pk" PRIMARY KEY("rate","holder")
);
--> statement-breakpoint
CREATE TABLE "uploads" (
	"id" uuid PRIMARY KEY NOT NULL,
	"owner_id" uuid,
	"report_id" uuid,
	"expires_at" timestamp (3) with time zone
);
--> statement-breakpoint
ALTER TABLE "alarm_notices" ADD CONSTRAINT "alarm_notices_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "alert_closures" ADD CONSTRAINT "alert_closures_alert_id_alerts_id_fk" FOREIGN KEY ("alert_id") REFERENCES "public"."alerts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "alert_closures" ADD CONSTRAINT "alert_closures_group_id_groups_id_fk" FOREIGN KEY ("group_id") REFERENCES "public"."groups"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "alert_closures" ADD CONSTRAINT "alert_closures_closed_by_users_id_fk" FOREIGN KEY ("closed_by") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "alert_mails" ADD CONSTRAINT "alert_mails_alert_id_alerts_id_fk" FOREIGN KEY ("alert_id") REFERENCES "public"."alerts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "alert_mails" ADD CONSTRAINT "alert_mails_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "alert_replies" ADD CONSTRAINT "alert_replies_alert_id_alerts_id_fk" FOREIGN KEY ("alert_id") REFERENCES "public"."alerts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "alert_replies" ADD CONSTRAINT "alert_replies_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "alert_responses" ADD CONSTRAINT "alert_responses_alert_id_alerts_id_fk" FOREIGN KEY ("alert_id") REFERENCES "public"."alerts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "alert_responses" ADD CONSTRAINT "alert_responses_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "alerts" ADD CONSTRAINT "alerts_sender_id_users_id_fk" FOREIGN KEY ("sender_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "withdrawn_alerts" ADD CONSTRAINT "withdrawn_alerts_sender_id_users_id_fk" FOREIGN KEY ("sender_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "checklist_people" ADD CONSTRAINT "checklist_people_checklist_id_checklists_id_fk" FOREIGN KEY ("checklist_id") REFERENCES "public"."checklists"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "checklist_people" ADD CONSTRAINT "checklist_people_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "checklists" ADD CONSTRAINT "checklists_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "chat_lines" ADD CONSTRAINT "chat_lines_conversation_id_conversations_id_fk" FOREIGN KEY ("conversation_id") REFERENCES "public"."conversations"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "chat_lines" ADD CONSTRAINT "chat_lines_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "chat_participants" ADD CONSTRAINT "chat_participants_conversation_id_conversations_id_fk" FOREIGN KEY ("conversation_id") REFERENCES "public"."conversations"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "chat_participants" ADD CONSTRAINT "chat_participants_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "conversations" ADD CONSTRAINT "conversations_group_id_groups_id_fk" FOREIGN KEY ("group_id") REFERENCES "public"."groups"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "event_groups" ADD CONSTRAINT "event_groups_event_id_events_id_fk" FOREIGN KEY ("event_id") REFERENCES "public"."events"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "event_groups" ADD CONSTRAINT "event_groups_group_id_groups_id_fk" FOREIGN KEY ("group_id") REFERENCES "public"."groups"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "event_people" ADD CONSTRAINT "event_people_event_id_events_id_fk" FOREIGN KEY ("event_id") REFERENCES "public"."events"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "event_people" ADD CONSTRAINT "event_people_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "events" ADD CONSTRAINT "events_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "feed_entries" ADD CONSTRAINT "feed_entries_group_id_groups_id_fk" FOREIGN KEY ("group_id") REFERENCES "public"."groups"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "feed_entries" ADD CONSTRAINT "feed_entries_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "feed_entries" ADD CONSTRAINT "feed_entries_alarm_notice_id_alarm_notices_id_fk" FOREIGN KEY ("alarm_notice_id") REFERENCES "public"."alarm_notices"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "admin_log" ADD CONSTRAINT "admin_log_group_id_groups_id_fk" FOREIGN KEY ("group_id") REFERENCES "public"."groups"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "admin_log" ADD CONSTRAINT "admin_log_actor_id_users_id_fk" FOREIGN KEY ("actor_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "admin_log" ADD CONSTRAINT "admin_log_subject_id_users_id_fk" FOREIGN KEY ("subject_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "groups" ADD CONSTRAINT "groups_pinned_by_users_id_fk" FOREIGN KEY ("pinned_by") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "groups" ADD CONSTRAINT "groups_created_by_users_id_fk" FOREIGN KEY ("created_by") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "join_requests" ADD CONSTRAINT "join_requests_group_id_groups_id_fk" FOREIGN KEY ("group_id") REFERENCES "public"."groups"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "join_requests" ADD CONSTRAINT "join_requests_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "memberships" ADD CONSTRAINT "memberships_group_id_groups_id_fk" FOREIGN KEY ("group_id") REFERENCES "public"."groups"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "memberships" ADD CONSTRAINT "memberships_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "removals" ADD CONSTRAINT "removals_group_id_groups_id_fk" FOREIGN KEY ("group_id") REFERENCES "public"."groups"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "removals" ADD CONSTRAINT "removals_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invitations" ADD CONSTRAINT "invitations_group_id_groups_id_fk" FOREIGN KEY ("group_id") REFERENCES "public"."groups"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invitations" ADD CONSTRAINT "invitations_invited_by_users_id_fk" FOREIGN KEY ("invited_by") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notice_readers" ADD CONSTRAINT "notice_readers_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notices" ADD CONSTRAINT "notices_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ntfy_topics" ADD CONSTRAINT "ntfy_topics_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ntfy_topics" ADD CONSTRAINT "ntfy_topics_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "push_tokens" ADD CONSTRAINT "push_tokens_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "report_comments" ADD CONSTRAINT "report_comments_report_id_reports_id_fk" FOREIGN KEY ("report_id") REFERENCES "public"."reports"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "report_comments" ADD CONSTRAINT "report_comments_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "uploads" ADD CONSTRAINT "uploads_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "uploads" ADD CONSTRAINT "uploads_report_id_reports_id_fk" FOREIGN KEY ("report_id") REFERENCES "public"."reports"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "alarm_notices_owner_id_created_at_index" ON "alarm_notices" USING btree ("owner_id","created_at");--> statement-breakpoint
CREATE INDEX "alert_mails_user_id_index" ON "alert_mails" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "alert_replies_alert_id_mark_index" ON "alert_replies" USING btree ("alert_id","mark");--> statement-breakpoint
CREATE INDEX "alert_replies_author_id_index" ON "alert_replies" USING btree ("author_id");--> statement-breakpoint
CREATE INDEX "alert_responses_user_id_index" ON "alert_responses" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "alert_helpers" ON "alert_responses" USING btree ("alert_id") WHERE called_112 or answer in ('coming', 'watching');--> statement-breakpoint
CREATE INDEX "alerts_sender_id_mark_index" ON "alerts" USING btree ("sender_id","mark");--> statement-breakpoint
CREATE INDEX "alerts_created_at_index" ON "alerts" USING btree ("created_at");--> statement-breakpoint
CREATE INDEX "alerts_active" ON "alerts" USING btree ("expires_at") WHERE outcome is null;--> statement-breakpoint
CREATE INDEX "alerts_to_blur" ON "alerts" USING btree ("resolved_at") WHERE not blurred;--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "sessions_expires_at_index" ON "sessions" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "sign_in_codes_email_fingerprint_index" ON "sign_in_codes" USING btree ("email_fingerprint");--> statement-breakpoint
CREATE INDEX "checklist_people_user_id_index" ON "checklist_people" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "checklists_owner_id_index" ON "checklists" USING btree ("owner_id");--> statement-breakpoint
CREATE INDEX "chat_lines_conversation_id_deleted_mark_index" ON "chat_lines" USING btree ("conversation_id","deleted","mark");--> statement-breakpoint
CREATE INDEX "chat_lines_author_id_index" ON "chat_lines" USING btree ("author_id");--> statement-breakpoint
CREATE INDEX "chat_participants_user_id_index" ON "chat_participants" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "group_calendar" ON "event_groups" USING btree ("group_id","ends_at","starts_at","event_id");--> statement-breakpoint
CREATE INDEX "event_people_user_id_index" ON "event_people" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "events_owner_id_index" ON "events" USING btree ("owner_id");--> statement-breakpoint
CREATE INDEX "feed_entries_group_id_mark_index" ON "feed_entries" USING btree ("group_id","mark");--> statement-breakpoint
CREATE INDEX "feed_entries_group_id_type_mark_index" ON "feed_entries" USING btree ("group_id","type","mark");--> statement-breakpoint
CREATE INDEX "feed_entries_group_id_created_at_index" ON "feed_entries" USING btree ("group_id","created_at");--> statement-breakpoint
CREATE INDEX "feed_entries_author_id_index" ON "feed_entries" USING btree ("author_id");--> statement-breakpoint
CREATE INDEX "feed_entries_alarm_notice_id_index" ON "feed_entries" USING btree ("alarm_notice_id");--> statement-breakpoint
CREATE INDEX "admin_log_actor_id_index" ON "admin_log" USING btree ("actor_id");--> statement-breakpoint
CREATE INDEX "admin_log_subject_id_index" ON "admin_log" USING btree ("subject_id");--> statement-breakpoint
CREATE INDEX "groups_created_by_index" ON "groups" USING btree ("created_by");--> statement-breakpoint
CREATE INDEX "groups_pinned_by_index" ON "groups" USING btree ("pinned_by");--> statement-breakpoint
CREATE INDEX "join_requests_user_id_index" ON "join_requests" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "memberships_user_id_joined_mark_index" ON "memberships" USING btree ("user_id","joined_mark");--> statement-breakpoint
CREATE INDEX "members_by_role" ON "memberships" USING btree ("group_id","role","name_order","user_id");--> statement-breakpoint
CREATE INDEX "members_by_name" ON "memberships" USING btree ("group_id","name_order","address_order","user_id");--> statement-breakpoint
CREATE INDEX "members_by_address" ON "memberships" USING btree ("group_id","address_order","name_order","user_id");--> statement-breakpoint
CREATE INDEX "members_by_joining" ON "memberships" USING btree ("group_id","joined_mark","user_id");--> statement-breakpoint
CREATE INDEX "removals_user_id_index" ON "removals" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "invitations_group_id_position_index" ON "invitations" USING btree ("group_id","position");--> statement-breakpoint
CREATE INDEX "invitations_round_id_index" ON "invitations" USING btree ("round_id");--> statement-breakpoint
CREATE INDEX "invitations_invited_by_index" ON "invitations" USING btree ("invited_by");--> statement-breakpoint
CREATE INDEX "notices_recipient_ids_index" ON "notices" USING gin ("recipient_ids");--> statement-breakpoint
CREATE INDEX "notices_author_id_index" ON "notices" USING btree ("author_id");--> statement-breakpoint
CREATE INDEX "notices_subject_id_index" ON "notices" USING btree ("subject_id");--> statement-breakpoint
CREATE INDEX "notices_topic_created_at_index" ON "notices" USING btree ("topic","created_at");--> statement-breakpoint
CREATE INDEX "ntfy_topics_session_id_index" ON "ntfy_topics" USING btree ("session_id");--> statement-breakpoint
CREATE INDEX "push_tokens_session_id_index" ON "push_tokens" USING btree ("session_id");--> statement-breakpoint
CREATE INDEX "outbox_lane_rank_id_index" ON "outbox" USING btree ("lane","rank","id");--> statement-breakpoint
CREATE INDEX "report_comments_report_id_mark_index" ON "report_comments" USING btree ("report_id","mark");--> statement-breakpoint
CREATE INDEX "report_comments_author_id_index" ON "report_comments" USING btree ("author_id");--> statement-breakpoint
CREATE INDEX "reports_author_id_index" ON "reports" USING btree ("author_id");--> statement-breakpoint
CREATE INDEX "reports_created_at_index" ON "reports" USING btree ("created_at");--> statement-breakpoint
CREATE INDEX "uploads_owner_id_report_id_index" ON "uploads" USING btree ("owner_id","report_id");--> statement-breakpoint
CREATE INDEX "uploads_report_id_index" ON "uploads" USING btree ("report_id");--> statement-breakpoint
CREATE INDEX "uploads_expires_at_index" ON "uploads" USING btree ("expires_at");