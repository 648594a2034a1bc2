CREATE TYPE "public"."crm_system" AS ENUM('ngp8', 'ngp7', 'campaigndeputy');--> statement-breakpoint
CREATE TYPE "public"."integration_status" AS ENUM('ok', 'invalid');--> statement-breakpoint
CREATE TYPE "public"."sync_job_kind" AS ENUM('result', 'correction', 'notes', 'do_not_call');--> statement-breakpoint
CREATE TYPE "public"."sync_job_state" AS ENUM('queued', 'sending', 'done', 'error', 'awaiting_export', 'dismissed');--> statement-breakpoint
CREATE TABLE "crm_people" (
	"contact_id" uuid NOT NULL,
	"integration_id" uuid NOT NULL,
	"legacy_id" bigint,
	"creation_started_at" timestamp (3) with time zone,
	CONSTRAINT "crm_people_contact_id_integration_id_pk" PRIMARY KEY("contact_id","integration_id")
);
--> statement-breakpoint
CREATE TABLE "integrations" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"campaign_id" uuid NOT NULL,
	"system" "crm_system" NOT NULL,
	"status" "integration_status" DEFAULT 'ok' NOT NULL,
	"encrypted_credentials" text NOT NULL,
	"account_name" text,
	"connected_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "integrations_campaignId_system_unique" UNIQUE("campaign_id","system")
);
--> statement-breakpoint
CREATE TABLE "sync_jobs" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"position" bigint GENERATED ALWAYS AS IDENTITY (sequence name "sync_jobs_position_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"campaign_id" uuid NOT NULL,
	"integration_id" uuid NOT NULL,
	"contact_id" uuid NOT NULL,
	"attempt_id" uuid,
	"kind" "sync_job_kind" NOT NULL,
	"result" jsonb,
	"steps" jsonb DEFAULT '{}'::jsonb NOT NULL,
	"state" "sync_job_state" DEFAULT 'queued' NOT NULL,
	"tries" integer DEFAULT 0 NOT NULL,
	"last_error" text,
	"error_detail" text,
	"next_run_at" timestamp (3) with time zone,
	"lease_id" uuid,
	"created_at" timestamp (3) with time zone NOT NULL,
	"finished_at" timestamp (3) with time zone
);
--> statement-breakpoint
ALTER TABLE "crm_people" ADD CONSTRAINT "crm_people_contact_id_contacts_id_fk" FOREIGN KEY ("contact_id") REFERENCES "public"."contacts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "crm_people" ADD CONSTRAINT "crm_people_integration_id_integrations_id_fk" FOREIGN KEY ("integration_id") REFERENCES "public"."integrations"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "integrations" ADD CONSTRAINT "integrations_campaign_id_campaigns_id_fk" FOREIGN KEY ("campaign_id") REFERENCES "public"."campaigns"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sync_jobs" ADD CONSTRAINT "sync_jobs_campaign_id_campaigns_id_fk" FOREIGN KEY ("campaign_id") REFERENCES "public"."campaigns"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sync_jobs" ADD CONSTRAINT "sync_jobs_integration_id_integrations_id_fk" FOREIGN KEY ("integration_id") REFERENCES "public"."integrations"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sync_jobs" ADD CONSTRAINT "sync_jobs_contact_id_contacts_id_fk" FOREIGN KEY ("contact_id") REFERENCES "public"."contacts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sync_jobs" ADD CONSTRAINT "sync_jobs_attempt_id_attempts_id_fk" FOREIGN KEY ("attempt_id") REFERENCES "public"."attempts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "sync_jobs_campaign_id_state_position_index" ON "sync_jobs" USING btree ("campaign_id","state","position");--> statement-breakpoint
CREATE INDEX "sync_jobs_integration_id_state_finished_at_index" ON "sync_jobs" USING btree ("integration_id","state","finished_at");--> statement-breakpoint
CREATE INDEX "sync_jobs_contact_id_position_index" ON "sync_jobs" USING btree ("contact_id","position");--> statement-breakpoint
CREATE INDEX "sync_jobs_attempt_id_index" ON "sync_jobs" USING btree ("attempt_id") WHERE attempt_id is not null;