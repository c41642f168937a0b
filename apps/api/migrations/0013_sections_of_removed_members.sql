ALTER TABLE "kept_places" ADD COLUMN "section_id" uuid;--> statement-breakpoint
ALTER TABLE "removals" ADD COLUMN "section_id" uuid;--> statement-breakpoint
ALTER TABLE "kept_places" ADD CONSTRAINT "kept_places_section_id_sections_id_fk" FOREIGN KEY ("section_id") REFERENCES "public"."sections"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "removals" ADD CONSTRAINT "removals_section_id_sections_id_fk" FOREIGN KEY ("section_id") REFERENCES "public"."sections"("id") ON DELETE set null ON UPDATE no action;