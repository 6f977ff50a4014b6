ALTER TABLE "payslips" ADD COLUMN "adjustments" jsonb DEFAULT '[]'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "payslips" ADD COLUMN "deductions" jsonb DEFAULT '{}'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "payslips" ADD COLUMN "pay_date" date;--> statement-breakpoint
ALTER TABLE "payslips" ADD COLUMN "frozen_pay" jsonb;--> statement-breakpoint
ALTER TABLE "payslips" ADD COLUMN "statement" jsonb;--> statement-breakpoint
ALTER TABLE "payslips" ADD COLUMN "document" jsonb;