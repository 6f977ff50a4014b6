CREATE TABLE "record_changes" (
	"attendance_id" uuid NOT NULL,
	"record_version" integer NOT NULL,
	"kind" text NOT NULL,
	"before" jsonb,
	"after" jsonb,
	"changed_by" text NOT NULL,
	"changed_at" timestamp with time zone NOT NULL,
	"reason" text NOT NULL,
	CONSTRAINT "record_changes_attendance_id_record_version_pk" PRIMARY KEY("attendance_id","record_version")
);
--> statement-breakpoint
ALTER TABLE "corrections" ADD COLUMN "break_min" integer;--> statement-breakpoint
ALTER TABLE "corrections" ADD COLUMN "break_at" timestamp with time zone;--> statement-breakpoint
ALTER TABLE "corrections" ADD COLUMN "before" jsonb;--> statement-breakpoint
ALTER TABLE "record_changes" ADD CONSTRAINT "record_changes_attendance_id_attendance_id_fk" FOREIGN KEY ("attendance_id") REFERENCES "public"."attendance"("id") ON DELETE no action ON UPDATE no action;