ALTER TABLE "users" ADD COLUMN "language" text;--> statement-breakpoint
ALTER TABLE "groups" ADD COLUMN "language" text DEFAULT 'en' NOT NULL;