ALTER TABLE "users" ALTER COLUMN "email" DROP NOT NULL;--> statement-breakpoint
ALTER TABLE "groups" ADD COLUMN "established" boolean DEFAULT false NOT NULL;--> statement-breakpoint
UPDATE "groups" SET "established" = true;
