CREATE TABLE "activity_codes" (
	"id" uuid PRIMARY KEY NOT NULL,
	"version" integer NOT NULL,
	"version_id" uuid,
	"is_deleted" boolean NOT NULL,
	"sequence" bigint NOT NULL,
	"activity_id" uuid NOT NULL,
	"code_type_id" uuid NOT NULL,
	"value" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "attachments" (
	"id" uuid PRIMARY KEY NOT NULL,
	"version" integer NOT NULL,
	"version_id" uuid,
	"is_deleted" boolean NOT NULL,
	"sequence" bigint NOT NULL,
	"activity_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"remote_url" text NOT NULL,
	"mime" text NOT NULL,
	"size_bytes" integer NOT NULL,
	"duration_seconds" double precision,
	"created_by" uuid NOT NULL,
	"created_by_name" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "code_types" (
	"id" uuid PRIMARY KEY NOT NULL,
	"version" integer NOT NULL,
	"version_id" uuid,
	"is_deleted" boolean NOT NULL,
	"sequence" bigint NOT NULL,
	"name" text NOT NULL,
	"values" text[] NOT NULL
);
--> statement-breakpoint
CREATE TABLE "documents" (
	"id" uuid PRIMARY KEY NOT NULL,
	"version" integer NOT NULL,
	"version_id" uuid,
	"is_deleted" boolean NOT NULL,
	"sequence" bigint NOT NULL,
	"activity_id" uuid NOT NULL,
	"title" text NOT NULL,
	"url" text NOT NULL,
	"mime" text NOT NULL,
	"size_bytes" integer
);
--> statement-breakpoint
CREATE TABLE "notebook_topics" (
	"id" uuid PRIMARY KEY NOT NULL,
	"version" integer NOT NULL,
	"version_id" uuid,
	"is_deleted" boolean NOT NULL,
	"sequence" bigint NOT NULL,
	"activity_id" uuid NOT NULL,
	"topic" text NOT NULL,
	"body" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "stars" (
	"id" uuid PRIMARY KEY NOT NULL,
	"version" integer NOT NULL,
	"version_id" uuid,
	"is_deleted" boolean NOT NULL,
	"sequence" bigint NOT NULL,
	"activity_id" uuid NOT NULL,
	"user_id" uuid NOT NULL
);
--> statement-breakpoint
CREATE TABLE "steps" (
	"id" uuid PRIMARY KEY NOT NULL,
	"version" integer NOT NULL,
	"version_id" uuid,
	"is_deleted" boolean NOT NULL,
	"sequence" bigint NOT NULL,
	"activity_id" uuid NOT NULL,
	"seq" integer NOT NULL,
	"name" text NOT NULL,
	"description" text NOT NULL,
	"weight" double precision NOT NULL,
	"percent" integer NOT NULL,
	"completed" boolean NOT NULL
);
--> statement-breakpoint
CREATE TABLE "udf_defs" (
	"id" uuid PRIMARY KEY NOT NULL,
	"version" integer NOT NULL,
	"version_id" uuid,
	"is_deleted" boolean NOT NULL,
	"sequence" bigint NOT NULL,
	"name" text NOT NULL,
	"type" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "udf_values" (
	"id" uuid PRIMARY KEY NOT NULL,
	"version" integer NOT NULL,
	"version_id" uuid,
	"is_deleted" boolean NOT NULL,
	"sequence" bigint NOT NULL,
	"activity_id" uuid NOT NULL,
	"udf_id" uuid NOT NULL,
	"value" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "authorization_codes" (
	"code_hash" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"code_challenge" text NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" text PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"token_hash" text NOT NULL,
	"user_id" uuid NOT NULL,
	"lifetime_seconds" integer NOT NULL,
	"expires_at" timestamp with time zone NOT NULL,
	CONSTRAINT "sessions_tokenHash_unique" UNIQUE("token_hash")
);
--> statement-breakpoint
CREATE TABLE "sign_in_requests" (
	"id_hash" text PRIMARY KEY NOT NULL,
	"email" text NOT NULL,
	"code_hash" text NOT NULL,
	"attempt_count" integer DEFAULT 0 NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "address_lookups" (
	"address_key" text PRIMARY KEY NOT NULL,
	"address" text NOT NULL,
	"state" text DEFAULT 'pending' NOT NULL,
	"lat" double precision,
	"lon" double precision,
	"failure_count" integer DEFAULT 0 NOT NULL,
	"due_at" timestamp with time zone DEFAULT now()
);
--> statement-breakpoint
CREATE TABLE "geocoding_cursor" (
	"id" integer PRIMARY KEY NOT NULL,
	"sequence" bigint NOT NULL
);
--> statement-breakpoint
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
--> statement-breakpoint
CREATE TABLE "organizations" (
	"id" uuid PRIMARY KEY NOT NULL,
	"version" integer NOT NULL,
	"version_id" uuid,
	"is_deleted" boolean NOT NULL,
	"sequence" bigint NOT NULL,
	"week_start_day" integer NOT NULL,
	"timesheet_due_offset_days" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "resources" (
	"id" uuid PRIMARY KEY NOT NULL,
	"version" integer NOT NULL,
	"version_id" uuid,
	"is_deleted" boolean NOT NULL,
	"sequence" bigint NOT NULL,
	"name" text NOT NULL,
	"code" text NOT NULL,
	"type" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY NOT NULL,
	"version" integer NOT NULL,
	"version_id" uuid,
	"is_deleted" boolean NOT NULL,
	"sequence" bigint NOT NULL,
	"name" text NOT NULL,
	"email" text NOT NULL,
	"role" text NOT NULL,
	"resource_id" uuid NOT NULL,
	"is_license_active" boolean NOT NULL
);
--> statement-breakpoint
CREATE TABLE "activities" (
	"id" uuid PRIMARY KEY NOT NULL,
	"version" integer NOT NULL,
	"version_id" uuid,
	"is_deleted" boolean NOT NULL,
	"sequence" bigint NOT NULL,
	"project_id" uuid NOT NULL,
	"wbs_id" uuid NOT NULL,
	"code" text NOT NULL,
	"name" text NOT NULL,
	"type" text NOT NULL,
	"percent_complete_type" text NOT NULL,
	"planned_start" date NOT NULL,
	"planned_finish" date NOT NULL,
	"planned_start_time" text,
	"planned_finish_time" text,
	"original_duration_hours" double precision NOT NULL,
	"total_float_hours" double precision,
	"primary_resource_id" uuid,
	"location_text" text,
	"lat" double precision,
	"lon" double precision,
	"status" text NOT NULL,
	"actual_start" date,
	"actual_finish" date,
	"percent_complete" integer NOT NULL,
	"remaining_hours" double precision NOT NULL,
	"completed_at" timestamp (3) with time zone,
	"updated_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "assignment_rules" (
	"id" uuid PRIMARY KEY NOT NULL,
	"version" integer NOT NULL,
	"version_id" uuid,
	"is_deleted" boolean NOT NULL,
	"sequence" bigint NOT NULL,
	"project_id" uuid NOT NULL,
	"resource_id" uuid NOT NULL,
	"wbs_id" uuid,
	"source_resource_id" uuid
);
--> statement-breakpoint
CREATE TABLE "assignments" (
	"id" uuid PRIMARY KEY NOT NULL,
	"version" integer NOT NULL,
	"version_id" uuid,
	"is_deleted" boolean NOT NULL,
	"sequence" bigint NOT NULL,
	"activity_id" uuid NOT NULL,
	"resource_id" uuid NOT NULL,
	"remaining_units" double precision NOT NULL,
	"actual_units" double precision NOT NULL,
	"actual_start" date,
	"actual_finish" date
);
--> statement-breakpoint
CREATE TABLE "imported_units" (
	"assignment_id" uuid PRIMARY KEY NOT NULL,
	"first_imported_units" double precision NOT NULL,
	"latest_imported_units" double precision NOT NULL
);
--> statement-breakpoint
CREATE TABLE "projects" (
	"id" uuid PRIMARY KEY NOT NULL,
	"version" integer NOT NULL,
	"version_id" uuid,
	"is_deleted" boolean NOT NULL,
	"sequence" bigint NOT NULL,
	"code" text NOT NULL,
	"name" text NOT NULL,
	"wbs_root_id" uuid NOT NULL,
	"created_by" uuid,
	"data_date" date,
	"workday_start_time" text NOT NULL,
	"workday_end_time" text NOT NULL,
	"hours_per_day" double precision NOT NULL,
	"is_archived" boolean NOT NULL
);
--> statement-breakpoint
CREATE TABLE "relationships" (
	"id" uuid PRIMARY KEY NOT NULL,
	"version" integer NOT NULL,
	"version_id" uuid,
	"is_deleted" boolean NOT NULL,
	"sequence" bigint NOT NULL,
	"predecessor_id" uuid NOT NULL,
	"successor_id" uuid NOT NULL,
	"type" text NOT NULL,
	"lag_hours" double precision NOT NULL
);
--> statement-breakpoint
CREATE TABLE "wbs_nodes" (
	"id" uuid PRIMARY KEY NOT NULL,
	"version" integer NOT NULL,
	"version_id" uuid,
	"is_deleted" boolean NOT NULL,
	"sequence" bigint NOT NULL,
	"project_id" uuid NOT NULL,
	"parent_id" uuid,
	"code" text NOT NULL,
	"name" text NOT NULL,
	"seq" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "stored_files" (
	"record_id" uuid NOT NULL,
	"entity" text NOT NULL,
	"file_name" uuid NOT NULL,
	CONSTRAINT "stored_files_record_id_entity_pk" PRIMARY KEY("record_id","entity")
);
--> statement-breakpoint
CREATE TABLE "change_results" (
	"user_id" uuid NOT NULL,
	"change_id" uuid NOT NULL,
	"status" text NOT NULL,
	"error_code" text,
	"error_message" text,
	"changed_by" jsonb,
	CONSTRAINT "change_results_user_id_change_id_pk" PRIMARY KEY("user_id","change_id")
);
--> statement-breakpoint
CREATE TABLE "commits" (
	"sequence" bigint PRIMARY KEY NOT NULL,
	"id" uuid NOT NULL
);
--> statement-breakpoint
CREATE TABLE "feed_resets" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"sequence" bigint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "history" (
	"record_id" uuid NOT NULL,
	"entity" text NOT NULL,
	"version" integer NOT NULL,
	"id" uuid NOT NULL,
	"sequence" bigint NOT NULL,
	"activity_id" uuid,
	"user_id" uuid,
	"device_id" text,
	"old_values" jsonb,
	"new_values" jsonb NOT NULL,
	"device_time" timestamp (3) with time zone,
	"server_time" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "history_record_id_entity_version_pk" PRIMARY KEY("record_id","entity","version")
);
--> statement-breakpoint
CREATE TABLE "socket_io_attachments" (
	"id" bigserial PRIMARY KEY NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"payload" "bytea"
);
--> statement-breakpoint
CREATE TABLE "time_entries" (
	"id" uuid PRIMARY KEY NOT NULL,
	"version" integer NOT NULL,
	"version_id" uuid,
	"is_deleted" boolean NOT NULL,
	"sequence" bigint NOT NULL,
	"timesheet_id" uuid NOT NULL,
	"resource_id" uuid NOT NULL,
	"activity_id" uuid NOT NULL,
	"activity_code" text NOT NULL,
	"activity_name" text NOT NULL,
	"day" date NOT NULL,
	"hours" double precision NOT NULL
);
--> statement-breakpoint
CREATE TABLE "timesheets" (
	"id" uuid PRIMARY KEY NOT NULL,
	"version" integer NOT NULL,
	"version_id" uuid,
	"is_deleted" boolean NOT NULL,
	"sequence" bigint NOT NULL,
	"resource_id" uuid NOT NULL,
	"period_start" date NOT NULL,
	"period_end" date NOT NULL,
	"due_date" date NOT NULL,
	"state" text NOT NULL,
	"submitted_at" timestamp (3) with time zone,
	"reviewer_comment" text,
	"reviewed_by" uuid,
	"reviewed_by_name" text,
	"reviewed_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE UNIQUE INDEX "activity_codes_sequence_index" ON "activity_codes" USING btree ("sequence");--> statement-breakpoint
CREATE INDEX "activity_codes_activity_id_index" ON "activity_codes" USING btree ("activity_id");--> statement-breakpoint
CREATE UNIQUE INDEX "attachments_sequence_index" ON "attachments" USING btree ("sequence");--> statement-breakpoint
CREATE INDEX "attachments_activity_id_index" ON "attachments" USING btree ("activity_id");--> statement-breakpoint
CREATE UNIQUE INDEX "code_types_sequence_index" ON "code_types" USING btree ("sequence");--> statement-breakpoint
CREATE UNIQUE INDEX "documents_sequence_index" ON "documents" USING btree ("sequence");--> statement-breakpoint
CREATE INDEX "documents_activity_id_index" ON "documents" USING btree ("activity_id");--> statement-breakpoint
CREATE UNIQUE INDEX "notebook_topics_sequence_index" ON "notebook_topics" USING btree ("sequence");--> statement-breakpoint
CREATE INDEX "notebook_topics_activity_id_index" ON "notebook_topics" USING btree ("activity_id");--> statement-breakpoint
CREATE UNIQUE INDEX "stars_sequence_index" ON "stars" USING btree ("sequence");--> statement-breakpoint
CREATE INDEX "stars_activity_id_index" ON "stars" USING btree ("activity_id");--> statement-breakpoint
CREATE INDEX "stars_user_id_index" ON "stars" USING btree ("user_id");--> statement-breakpoint
CREATE UNIQUE INDEX "steps_sequence_index" ON "steps" USING btree ("sequence");--> statement-breakpoint
CREATE INDEX "steps_activity_id_index" ON "steps" USING btree ("activity_id");--> statement-breakpoint
CREATE UNIQUE INDEX "udf_defs_sequence_index" ON "udf_defs" USING btree ("sequence");--> statement-breakpoint
CREATE UNIQUE INDEX "udf_values_sequence_index" ON "udf_values" USING btree ("sequence");--> statement-breakpoint
CREATE INDEX "udf_values_activity_id_index" ON "udf_values" USING btree ("activity_id");--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "address_lookups_due_at_index" ON "address_lookups" USING btree ("due_at");--> statement-breakpoint
CREATE UNIQUE INDEX "resources_sequence_index" ON "resources" USING btree ("sequence");--> statement-breakpoint
CREATE UNIQUE INDEX "users_sequence_index" ON "users" USING btree ("sequence");--> statement-breakpoint
CREATE INDEX "users_resource_id_index" ON "users" USING btree ("resource_id");--> statement-breakpoint
CREATE INDEX "users_role_index" ON "users" USING btree ("role");--> statement-breakpoint
CREATE UNIQUE INDEX "users_email_index" ON "users" USING btree ("email");--> statement-breakpoint
CREATE UNIQUE INDEX "activities_sequence_index" ON "activities" USING btree ("sequence");--> statement-breakpoint
CREATE INDEX "activities_project_id_index" ON "activities" USING btree ("project_id");--> statement-breakpoint
CREATE INDEX "activities_wbs_id_index" ON "activities" USING btree ("wbs_id");--> statement-breakpoint
CREATE INDEX "activities_code_index" ON "activities" USING hash ("code");--> statement-breakpoint
CREATE UNIQUE INDEX "assignment_rules_sequence_index" ON "assignment_rules" USING btree ("sequence");--> statement-breakpoint
CREATE UNIQUE INDEX "assignments_sequence_index" ON "assignments" USING btree ("sequence");--> statement-breakpoint
CREATE INDEX "assignments_activity_id_index" ON "assignments" USING btree ("activity_id");--> statement-breakpoint
CREATE INDEX "assignments_resource_id_index" ON "assignments" USING btree ("resource_id");--> statement-breakpoint
CREATE UNIQUE INDEX "projects_sequence_index" ON "projects" USING btree ("sequence");--> statement-breakpoint
CREATE UNIQUE INDEX "relationships_sequence_index" ON "relationships" USING btree ("sequence");--> statement-breakpoint
CREATE INDEX "relationships_predecessor_id_index" ON "relationships" USING btree ("predecessor_id");--> statement-breakpoint
CREATE INDEX "relationships_successor_id_index" ON "relationships" USING btree ("successor_id");--> statement-breakpoint
CREATE UNIQUE INDEX "wbs_nodes_sequence_index" ON "wbs_nodes" USING btree ("sequence");--> statement-breakpoint
CREATE INDEX "wbs_nodes_project_id_index" ON "wbs_nodes" USING btree ("project_id");--> statement-breakpoint
CREATE INDEX "wbs_nodes_parent_id_index" ON "wbs_nodes" USING btree ("parent_id");--> statement-breakpoint
CREATE INDEX "history_activity_id_sequence_index" ON "history" USING btree ("activity_id","sequence") WHERE "history"."activity_id" is not null;--> statement-breakpoint
CREATE INDEX "history_user_edits_index" ON "history" USING btree ("server_time") WHERE "history"."user_id" is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "time_entries_sequence_index" ON "time_entries" USING btree ("sequence");--> statement-breakpoint
CREATE INDEX "time_entries_resource_id_sequence_index" ON "time_entries" USING btree ("resource_id","sequence");--> statement-breakpoint
CREATE INDEX "time_entries_timesheet_id_index" ON "time_entries" USING btree ("timesheet_id");--> statement-breakpoint
CREATE INDEX "time_entries_activity_id_index" ON "time_entries" USING btree ("activity_id");--> statement-breakpoint
CREATE INDEX "time_entries_day_index" ON "time_entries" USING btree ("day");--> statement-breakpoint
CREATE UNIQUE INDEX "timesheets_sequence_index" ON "timesheets" USING btree ("sequence");--> statement-breakpoint
CREATE INDEX "timesheets_resource_id_sequence_index" ON "timesheets" USING btree ("resource_id","sequence");