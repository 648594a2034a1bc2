CREATE TYPE "public"."voicemail_drop_state" AS ENUM('requested', 'playing', 'played', 'interrupted', 'cancelled', 'refused', 'failed');--> statement-breakpoint
CREATE TABLE "paired_browsers" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"campaign_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"name" text NOT NULL,
	"token_hash" text NOT NULL,
	"paired_at" timestamp (3) with time zone NOT NULL,
	"last_added_at" timestamp (3) with time zone,
	CONSTRAINT "paired_browsers_tokenHash_unique" UNIQUE("token_hash")
);
--> statement-breakpoint
CREATE TABLE "pairing_codes" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"campaign_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"code_hash" text NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "pairing_codes_codeHash_unique" UNIQUE("code_hash"),
	CONSTRAINT "pairing_codes_campaignId_userId_unique" UNIQUE("campaign_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "voicemails" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"campaign_id" uuid NOT NULL,
	"name" text NOT NULL,
	"audio" "bytea" NOT NULL,
	"content_type" text NOT NULL,
	"playback_audio" "bytea",
	"duration_sec" integer NOT NULL,
	"is_default" boolean DEFAULT false NOT NULL,
	"identification_confirmed_at" timestamp (3) with time zone,
	"identification_user_id" uuid,
	"creator_id" uuid,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
DROP INDEX "attempts_live_caller_index";--> statement-breakpoint
DROP INDEX "attempts_live_principal_index";--> statement-breakpoint
ALTER TABLE "attempts" ADD COLUMN "voicemail_id" uuid;--> statement-breakpoint
ALTER TABLE "attempts" ADD COLUMN "voicemail_state" "voicemail_drop_state";--> statement-breakpoint
ALTER TABLE "attempts" ADD COLUMN "voicemail_reason" text;--> statement-breakpoint
ALTER TABLE "attempts" ADD COLUMN "voicemail_log" jsonb DEFAULT '[]'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "attempts" ADD COLUMN "voicemail_detection" text;--> statement-breakpoint
ALTER TABLE "attempts" ADD COLUMN "voicemail_detected_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "attempts" ADD COLUMN "voicemail_started_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "attempts" ADD COLUMN "voicemail_token_hash" text;--> statement-breakpoint
ALTER TABLE "attempts" ADD COLUMN "is_detached" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "paired_browsers" ADD CONSTRAINT "paired_browsers_membership_fk" FOREIGN KEY ("campaign_id","user_id") REFERENCES "public"."memberships"("campaign_id","user_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pairing_codes" ADD CONSTRAINT "pairing_codes_membership_fk" FOREIGN KEY ("campaign_id","user_id") REFERENCES "public"."memberships"("campaign_id","user_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "voicemails" ADD CONSTRAINT "voicemails_campaign_id_campaigns_id_fk" FOREIGN KEY ("campaign_id") REFERENCES "public"."campaigns"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "voicemails" ADD CONSTRAINT "voicemails_identification_user_id_users_id_fk" FOREIGN KEY ("identification_user_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "voicemails" ADD CONSTRAINT "voicemails_creator_id_users_id_fk" FOREIGN KEY ("creator_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "paired_browsers_campaign_id_user_id_index" ON "paired_browsers" USING btree ("campaign_id","user_id");--> statement-breakpoint
CREATE INDEX "voicemails_campaign_id_index" ON "voicemails" USING btree ("campaign_id");--> statement-breakpoint
CREATE UNIQUE INDEX "voicemails_default_index" ON "voicemails" USING btree ("campaign_id") WHERE is_default;--> statement-breakpoint
ALTER TABLE "attempts" ADD CONSTRAINT "attempts_voicemail_id_voicemails_id_fk" FOREIGN KEY ("voicemail_id") REFERENCES "public"."voicemails"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "attempts_voicemail_id_index" ON "attempts" USING btree ("voicemail_id") WHERE voicemail_id is not null;--> statement-breakpoint
CREATE INDEX "attempts_voicemail_token_hash_index" ON "attempts" USING btree ("voicemail_token_hash") WHERE voicemail_state = 'playing';--> statement-breakpoint
CREATE INDEX "calls_inbox_index" ON "calls" USING btree ("campaign_id","position","id") WHERE session_id is null and deleted_at is null and status in ('pending', 'in_progress', 'skipped') and source = 'extension' and callback_at is null;--> statement-breakpoint
CREATE UNIQUE INDEX "attempts_live_caller_index" ON "attempts" USING btree ("caller_id") WHERE ended_at is null and not is_detached;--> statement-breakpoint
CREATE UNIQUE INDEX "attempts_live_principal_index" ON "attempts" USING btree ("principal_id") WHERE ended_at is null and not is_detached;