CREATE TABLE "import_baselines" (
	"record_id" uuid PRIMARY KEY NOT NULL,
	"match_keys" json NOT NULL,
	"fields" json NOT NULL,
	"details" json,
	"is_in_file" boolean NOT NULL
);
--> statement-breakpoint
CREATE TABLE "import_jobs" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"file_name" text NOT NULL,
	"choices" json NOT NULL,
	"state" json NOT NULL,
	"progress" double precision,
	"updated_at" timestamp (3) with time zone NOT NULL
);
