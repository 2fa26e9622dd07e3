ALTER TABLE "chat_messages" ADD COLUMN "workout_date" date;--> statement-breakpoint
ALTER TABLE "chat_messages" ADD COLUMN "unverified" jsonb NOT NULL;