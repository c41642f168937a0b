ALTER TABLE "memberships" ADD COLUMN "nordic_order" text collate "C";--> statement-breakpoint
UPDATE memberships SET nordic_order = coalesce((
	SELECT lower(regexp_replace(normalize(translate(normalize(display_name), 'ÅåÄäÆæÖöØøÜü', '{{||||}}}}yy'), NFD), '[\u0300-\u036f]', '', 'g'))
	FROM users WHERE id = user_id AND normalize(display_name) ~ '[ÅåÄäÆæÖöØøÜü]'
), name_order);--> statement-breakpoint
ALTER TABLE "memberships" ALTER COLUMN "nordic_order" SET NOT NULL;--> statement-breakpoint
CREATE INDEX "members_by_role_nordic" ON "memberships" USING btree ("group_id","role","nordic_order","user_id");--> statement-breakpoint
CREATE INDEX "members_by_name_nordic" ON "memberships" USING btree ("group_id","nordic_order","address_order","user_id");--> statement-breakpoint
CREATE INDEX "section_by_name_nordic" ON "memberships" USING btree ("section_id","group_id","nordic_order","address_order","user_id");