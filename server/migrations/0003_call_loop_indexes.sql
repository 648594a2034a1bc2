DROP INDEX "calls_unassigned_index";--> statement-breakpoint
DROP INDEX "calls_principal_queue_index";--> statement-breakpoint
DROP INDEX "contacts_search_index";--> statement-breakpoint
CREATE INDEX "calls_unassigned_index" ON "calls" USING btree ("campaign_id","position","id") WHERE session_id is null and deleted_at is null and status in ('pending', 'in_progress', 'skipped');--> statement-breakpoint
CREATE INDEX "calls_principal_queue_index" ON "calls" USING btree ("campaign_id","principal_id") WHERE session_id is null and deleted_at is null and status in ('pending', 'in_progress', 'skipped') and principal_id is not null;--> statement-breakpoint
CREATE INDEX "contacts_search_index" ON "contacts" USING gin ((array[campaign_id]),to_tsvector('simple', search_text));