CREATE EXTENSION IF NOT EXISTS btree_gist;
--> statement-breakpoint
-- A contract is in force from its start until its end, or until a later one replaces it.
ALTER TABLE "contracts" ADD CONSTRAINT "one_signed_contract_a_date" EXCLUDE USING gist (
	"employee_id" WITH =,
	daterange("start_date", greatest("start_date", least("end_date" + 1, "replaced_from", 'infinity'))) WITH &&
) WHERE ("signed_at" IS NOT NULL);
