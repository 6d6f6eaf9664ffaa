CREATE TABLE "geocoding_cursor" (
	"id" integer PRIMARY KEY NOT NULL,
	"sequence" bigint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "stored_files" (
	"record_id" uuid NOT NULL,
	"entity" text NOT NULL,
	"file_name" uuid NOT NULL,
	CONSTRAINT "stored_files_record_id_entity_pk" PRIMARY KEY("record_id","entity")
);
--> statement-breakpoint
CREATE INDEX "activities_code_index" ON "activities" USING hash ("code");--> statement-breakpoint
ALTER TABLE "address_lookups" DROP COLUMN "attempt_count";--> statement-breakpoint
ALTER TABLE "address_lookups" DROP COLUMN "next_attempt_at";