CREATE TABLE "contract_papers" (
	"contract_id" uuid PRIMARY KEY NOT NULL,
	"text" jsonb NOT NULL,
	"owner_sign_url" text NOT NULL,
	"emp_sign_url" text,
	"signed_html" jsonb
);
--> statement-breakpoint
ALTER TABLE "contracts" ADD COLUMN "payment_method" text;--> statement-breakpoint
ALTER TABLE "contracts" ADD COLUMN "worker_address" text DEFAULT '' NOT NULL;--> statement-breakpoint
ALTER TABLE "contract_papers" ADD CONSTRAINT "contract_papers_contract_id_contracts_id_fk" FOREIGN KEY ("contract_id") REFERENCES "public"."contracts"("id") ON DELETE no action ON UPDATE no action;