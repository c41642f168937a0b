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
UPDATE "invitations" SET "sent_by" = "invited_by";
