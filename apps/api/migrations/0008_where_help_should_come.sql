ALTER TABLE "users" ADD COLUMN "home_confirmed" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "alerts" ADD COLUMN "away_stated" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "alerts" ADD COLUMN "place" text DEFAULT '' NOT NULL;--> statement-breakpoint
UPDATE "alerts" SET "away_stated" = true WHERE "away_from_home";--> statement-breakpoint
UPDATE "alerts" SET "lat" = NULL, "lng" = NULL, "accuracy_m" = NULL, "located_at" = NULL WHERE "lat" = 0 AND "lng" = 0;
