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
FROM "outbox" WHERE job = 'sign-in code' AND payload->>'codeId' = "sign_in_codes".id::text;
