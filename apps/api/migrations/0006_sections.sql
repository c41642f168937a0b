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
CREATE INDEX "section_by_joining" ON "memberships" USING btree ("section_id","group_id","joined_seq","user_id");