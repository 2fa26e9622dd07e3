CREATE TABLE "oauth_states" (
	"state_hash" text PRIMARY KEY NOT NULL,
	"account_id" uuid NOT NULL,
	"profile_id" uuid NOT NULL,
	"provider" text NOT NULL,
	"expires_at" bigint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "provider_links" (
	"id" uuid PRIMARY KEY NOT NULL,
	"account_id" uuid NOT NULL,
	"profile_id" uuid NOT NULL,
	"provider" text NOT NULL,
	"sealed_credentials" text NOT NULL,
	"connected_at" bigint NOT NULL,
	"time_zone" text NOT NULL,
	"cursor" jsonb,
	"skipped" jsonb DEFAULT '{}'::jsonb NOT NULL,
	"due_at" bigint,
	"quiet_until" bigint DEFAULT 0 NOT NULL,
	"failures" integer DEFAULT 0 NOT NULL,
	"lease_id" uuid,
	"leased_until" bigint DEFAULT 0 NOT NULL
);
--> statement-breakpoint
ALTER TABLE "connections" ADD COLUMN "syncing" boolean NOT NULL;--> statement-breakpoint
ALTER TABLE "connections" ADD COLUMN "problem" text;--> statement-breakpoint
ALTER TABLE "connections" ADD COLUMN "partial_access" boolean NOT NULL;--> statement-breakpoint
ALTER TABLE "connections" ADD COLUMN "unreadable" integer NOT NULL;--> statement-breakpoint
ALTER TABLE "connections" ADD COLUMN "withheld" integer NOT NULL;--> statement-breakpoint
ALTER TABLE "oauth_states" ADD CONSTRAINT "oauth_states_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "oauth_states" ADD CONSTRAINT "oauth_states_profile_id_profiles_id_fk" FOREIGN KEY ("profile_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "provider_links" ADD CONSTRAINT "provider_links_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "provider_links" ADD CONSTRAINT "provider_links_profile_id_profiles_id_fk" FOREIGN KEY ("profile_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "provider_links_due_at_index" ON "provider_links" USING btree ("due_at");--> statement-breakpoint
CREATE INDEX "provider_links_account_id_index" ON "provider_links" USING btree ("account_id");--> statement-breakpoint
CREATE INDEX "provider_links_profile_id_index" ON "provider_links" USING btree ("profile_id");