ALTER TABLE "feed_entries" ADD COLUMN "report_category" text;--> statement-breakpoint
ALTER TABLE "feed_entries" ADD COLUMN "report_status" text;--> statement-breakpoint
UPDATE "feed_entries" SET "report_category" = "category", "report_status" = "status" FROM "reports" WHERE "type" = 'report' AND "reports"."id" = "item_id";--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "report_as_filtered" UNIQUE("id","category","status");--> statement-breakpoint
ALTER TABLE "feed_entries" ADD CONSTRAINT "entry_follows_report" FOREIGN KEY ("item_id","report_category","report_status") REFERENCES "public"."reports"("id","category","status") ON DELETE cascade ON UPDATE cascade;--> statement-breakpoint
CREATE INDEX "reports_by_category" ON "feed_entries" USING btree ("group_id","report_category","seq") WHERE report_category is not null;--> statement-breakpoint
CREATE INDEX "reports_by_status" ON "feed_entries" USING btree ("group_id","report_status","seq") WHERE report_status is not null;--> statement-breakpoint
CREATE INDEX "reports_by_category_and_status" ON "feed_entries" USING btree ("group_id","report_category","report_status","seq") WHERE report_category is not null;--> statement-breakpoint
CREATE INDEX "invitations_group_id_state_position_index" ON "invitations" USING btree ("group_id","state","position");--> statement-breakpoint
CREATE INDEX "invitations_section_id_position_index" ON "invitations" USING btree ("section_id","position");
