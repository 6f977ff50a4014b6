ALTER TABLE "published_shifts" ADD COLUMN "break_start" text;--> statement-breakpoint
ALTER TABLE "shifts" ADD COLUMN "break_start" text;