CREATE TABLE "known_names" (
	"group_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"look" text collate "C",
	"seq" bigint NOT NULL,
	"common" boolean DEFAULT false NOT NULL,
	CONSTRAINT "known_names_group_id_user_id_pk" PRIMARY KEY("group_id","user_id")
);
--> statement-breakpoint
ALTER TABLE "memberships" ADD COLUMN "title" text;--> statement-breakpoint
ALTER TABLE "known_names" ADD CONSTRAINT "known_names_group_id_groups_id_fk" FOREIGN KEY ("group_id") REFERENCES "public"."groups"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "known_names" ADD CONSTRAINT "known_names_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "known_names_user_id_index" ON "known_names" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "known_names_look_common_index" ON "known_names" USING btree ("look","common");--> statement-breakpoint
CREATE INDEX "common_names" ON "known_names" USING btree ("group_id") WHERE "known_names"."common";--> statement-breakpoint
INSERT INTO known_names (group_id, user_id, seq) SELECT group_id, user_id, joined_seq FROM memberships;--> statement-breakpoint
-- Search keys now have plain apostrophes, quotes and hyphens, and no invisible characters.
CREATE FUNCTION plain_key(key text) RETURNS text LANGUAGE sql RETURN btrim(translate(key,
	U&'\2018\2019\201B\02BC\02BB\2032\0060\00B4\201C\201D\201E\2010\2011\2012\2013\2014\2015\2212\00AD\200B\200C\200D\200E\200F\2060',
	repeat('''', 8) || repeat('"', 3) || repeat('-', 7)));--> statement-breakpoint
UPDATE memberships SET name_order = plain_key(name_order), name_search = plain_key(name_search),
	address_order = plain_key(address_order), address_search = plain_key(address_search);--> statement-breakpoint
UPDATE sections SET name_order = plain_key(name_order);--> statement-breakpoint
UPDATE invitations SET search_text = plain_key(search_text);--> statement-breakpoint
DROP FUNCTION plain_key;
