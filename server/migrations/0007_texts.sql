CREATE TYPE "public"."template_purpose" AS ENUM('general', 'thanks', 'missed_call');--> statement-breakpoint
CREATE TYPE "public"."text_direction" AS ENUM('out', 'in');--> statement-breakpoint
CREATE TYPE "public"."text_failure_reason" AS ENUM('rejected', 'opted_out', 'sender_changed', 'expired', 'unconfirmed');--> statement-breakpoint
CREATE TYPE "public"."text_status" AS ENUM('queued', 'sent', 'delivered', 'failed');--> statement-breakpoint
CREATE TABLE "text_template_seeds" (
	"campaign_id" uuid PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE "text_templates" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"campaign_id" uuid NOT NULL,
	"sequence" bigint GENERATED ALWAYS AS IDENTITY (sequence name "text_templates_sequence_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"name" text NOT NULL,
	"body" text NOT NULL,
	"purpose" "template_purpose" NOT NULL
);
--> statement-breakpoint
CREATE TABLE "texts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"thread_id" uuid NOT NULL,
	"sequence" bigint GENERATED ALWAYS AS IDENTITY (sequence name "texts_sequence_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"direction" text_direction NOT NULL,
	"campaign_e164" text NOT NULL,
	"body" text NOT NULL,
	"status" text_status NOT NULL,
	"failure_reason" text_failure_reason,
	"sender_id" uuid,
	"is_automatic" boolean DEFAULT false NOT NULL,
	"is_outside_hours_confirmed" boolean DEFAULT false NOT NULL,
	"provider_id" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	"queued_at" timestamp (3) with time zone,
	"sent_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "thread_reads" (
	"thread_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"sequence" bigint NOT NULL,
	CONSTRAINT "thread_reads_thread_id_user_id_pk" PRIMARY KEY("thread_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "threads" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"campaign_id" uuid NOT NULL,
	"contact_id" uuid,
	"e164" text NOT NULL,
	"call_id" uuid,
	"last_sequence" bigint,
	CONSTRAINT "threads_contactId_e164_unique" UNIQUE("contact_id","e164")
);
--> statement-breakpoint
ALTER TABLE "notification_settings" ADD COLUMN "is_text_reply_enabled" boolean DEFAULT true NOT NULL;--> statement-breakpoint
ALTER TABLE "text_template_seeds" ADD CONSTRAINT "text_template_seeds_campaign_id_campaigns_id_fk" FOREIGN KEY ("campaign_id") REFERENCES "public"."campaigns"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "text_templates" ADD CONSTRAINT "text_templates_campaign_id_campaigns_id_fk" FOREIGN KEY ("campaign_id") REFERENCES "public"."campaigns"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "texts" ADD CONSTRAINT "texts_thread_id_threads_id_fk" FOREIGN KEY ("thread_id") REFERENCES "public"."threads"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "texts" ADD CONSTRAINT "texts_sender_id_users_id_fk" FOREIGN KEY ("sender_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "thread_reads" ADD CONSTRAINT "thread_reads_thread_id_threads_id_fk" FOREIGN KEY ("thread_id") REFERENCES "public"."threads"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "thread_reads" ADD CONSTRAINT "thread_reads_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "threads" ADD CONSTRAINT "threads_campaign_id_campaigns_id_fk" FOREIGN KEY ("campaign_id") REFERENCES "public"."campaigns"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "threads" ADD CONSTRAINT "threads_contact_id_contacts_id_fk" FOREIGN KEY ("contact_id") REFERENCES "public"."contacts"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "threads" ADD CONSTRAINT "threads_call_id_calls_id_fk" FOREIGN KEY ("call_id") REFERENCES "public"."calls"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "text_templates_campaign_id_sequence_index" ON "text_templates" USING btree ("campaign_id","sequence");--> statement-breakpoint
CREATE INDEX "texts_thread_id_sequence_index" ON "texts" USING btree ("thread_id","sequence");--> statement-breakpoint
CREATE UNIQUE INDEX "texts_provider_id_index" ON "texts" USING btree ("provider_id") WHERE provider_id is not null;--> statement-breakpoint
CREATE INDEX "threads_campaign_id_last_sequence_index" ON "threads" USING btree ("campaign_id","last_sequence");--> statement-breakpoint
CREATE INDEX "threads_e164_index" ON "threads" USING btree ("e164");--> statement-breakpoint
CREATE INDEX "threads_call_id_index" ON "threads" USING btree ("call_id");