CREATE TABLE "left_pauses" (
	"group_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"paused_until" timestamp (3) with time zone,
	CONSTRAINT "left_pauses_group_id_user_id_pk" PRIMARY KEY("group_id","user_id")
);
--> statement-breakpoint
ALTER TABLE "left_pauses" ADD CONSTRAINT "left_pauses_group_id_groups_id_fk" FOREIGN KEY ("group_id") REFERENCES "public"."groups"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "left_pauses" ADD CONSTRAINT "left_pauses_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "left_pauses_user_id_index" ON "left_pauses" USING btree ("user_id");