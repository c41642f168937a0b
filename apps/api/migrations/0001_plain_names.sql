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
ALTER INDEX "chat_lines_pkey" RENAME TO "chat_messages_pkey";
