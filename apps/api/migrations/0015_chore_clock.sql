CREATE TABLE "chore_clock" (
	"id" smallint PRIMARY KEY NOT NULL,
	"ran_at" timestamp (3) with time zone NOT NULL
);
