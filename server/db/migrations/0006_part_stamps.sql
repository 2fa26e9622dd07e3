ALTER TABLE "profiles" ADD COLUMN "part_stamps" jsonb DEFAULT '{}'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "habits" ADD COLUMN "part_stamps" jsonb DEFAULT '{}'::jsonb NOT NULL;