ALTER TABLE "address_lookups" ADD COLUMN "failure_count" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "address_lookups" ADD COLUMN "due_at" timestamp with time zone DEFAULT now();--> statement-breakpoint
CREATE INDEX "address_lookups_due_at_index" ON "address_lookups" USING btree ("due_at");