DROP INDEX "activity_codes_sequence_index";--> statement-breakpoint
DROP INDEX "attachments_sequence_index";--> statement-breakpoint
DROP INDEX "code_types_sequence_index";--> statement-breakpoint
DROP INDEX "documents_sequence_index";--> statement-breakpoint
DROP INDEX "notebook_topics_sequence_index";--> statement-breakpoint
DROP INDEX "stars_sequence_index";--> statement-breakpoint
DROP INDEX "steps_sequence_index";--> statement-breakpoint
DROP INDEX "udf_defs_sequence_index";--> statement-breakpoint
DROP INDEX "udf_values_sequence_index";--> statement-breakpoint
DROP INDEX "resources_sequence_index";--> statement-breakpoint
DROP INDEX "users_sequence_index";--> statement-breakpoint
DROP INDEX "activities_sequence_index";--> statement-breakpoint
DROP INDEX "assignment_rules_sequence_index";--> statement-breakpoint
DROP INDEX "assignments_sequence_index";--> statement-breakpoint
DROP INDEX "projects_sequence_index";--> statement-breakpoint
DROP INDEX "relationships_sequence_index";--> statement-breakpoint
DROP INDEX "wbs_nodes_sequence_index";--> statement-breakpoint
DROP INDEX "time_entries_sequence_index";--> statement-breakpoint
DROP INDEX "timesheets_sequence_index";--> statement-breakpoint
CREATE UNIQUE INDEX "activity_codes_sequence_index" ON "activity_codes" USING btree ("sequence");--> statement-breakpoint
CREATE UNIQUE INDEX "attachments_sequence_index" ON "attachments" USING btree ("sequence");--> statement-breakpoint
CREATE UNIQUE INDEX "code_types_sequence_index" ON "code_types" USING btree ("sequence");--> statement-breakpoint
CREATE UNIQUE INDEX "documents_sequence_index" ON "documents" USING btree ("sequence");--> statement-breakpoint
CREATE UNIQUE INDEX "notebook_topics_sequence_index" ON "notebook_topics" USING btree ("sequence");--> statement-breakpoint
CREATE UNIQUE INDEX "stars_sequence_index" ON "stars" USING btree ("sequence");--> statement-breakpoint
CREATE UNIQUE INDEX "steps_sequence_index" ON "steps" USING btree ("sequence");--> statement-breakpoint
CREATE UNIQUE INDEX "udf_defs_sequence_index" ON "udf_defs" USING btree ("sequence");--> statement-breakpoint
CREATE UNIQUE INDEX "udf_values_sequence_index" ON "udf_values" USING btree ("sequence");--> statement-breakpoint
CREATE UNIQUE INDEX "resources_sequence_index" ON "resources" USING btree ("sequence");--> statement-breakpoint
CREATE UNIQUE INDEX "users_sequence_index" ON "users" USING btree ("sequence");--> statement-breakpoint
CREATE UNIQUE INDEX "activities_sequence_index" ON "activities" USING btree ("sequence");--> statement-breakpoint
CREATE UNIQUE INDEX "assignment_rules_sequence_index" ON "assignment_rules" USING btree ("sequence");--> statement-breakpoint
CREATE UNIQUE INDEX "assignments_sequence_index" ON "assignments" USING btree ("sequence");--> statement-breakpoint
CREATE UNIQUE INDEX "projects_sequence_index" ON "projects" USING btree ("sequence");--> statement-breakpoint
CREATE UNIQUE INDEX "relationships_sequence_index" ON "relationships" USING btree ("sequence");--> statement-breakpoint
CREATE UNIQUE INDEX "wbs_nodes_sequence_index" ON "wbs_nodes" USING btree ("sequence");--> statement-breakpoint
CREATE UNIQUE INDEX "time_entries_sequence_index" ON "time_entries" USING btree ("sequence");--> statement-breakpoint
CREATE UNIQUE INDEX "timesheets_sequence_index" ON "timesheets" USING btree ("sequence");