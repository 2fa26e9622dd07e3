ALTER TABLE "file_imports" ADD COLUMN "first_date" date NOT NULL;--> statement-breakpoint
ALTER TABLE "file_imports" ADD COLUMN "last_date" date NOT NULL;--> statement-breakpoint
ALTER TABLE "file_imports" ADD COLUMN "definition_ids" jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "file_imports" ADD COLUMN "replaced" jsonb NOT NULL;