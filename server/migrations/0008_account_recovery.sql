CREATE TABLE "deleted_sessions" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sign_in_receipts" (
	"session_id" uuid PRIMARY KEY NOT NULL,
	"request_hash" text NOT NULL,
	"password_cleared" boolean NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "sign_in_receipts_request_unique" UNIQUE("request_hash")
);
--> statement-breakpoint
ALTER TABLE "one_time_codes" DROP CONSTRAINT "one_time_codes_pkey";--> statement-breakpoint
ALTER TABLE "one_time_codes" ADD CONSTRAINT "one_time_codes_email_hash_code_hash_pk" PRIMARY KEY("email_hash","code_hash");--> statement-breakpoint
ALTER TABLE "one_time_codes" ADD COLUMN "kind" text DEFAULT 'mailed' NOT NULL;--> statement-breakpoint
ALTER TABLE "one_time_codes" ADD COLUMN "asked_from" text;--> statement-breakpoint
ALTER TABLE "one_time_codes" ADD COLUMN "tried_from" text[] DEFAULT '{}' NOT NULL;--> statement-breakpoint
ALTER TABLE "profiles" ADD COLUMN "skeleton" text collate "C";--> statement-breakpoint
ALTER TABLE "profiles" ADD COLUMN "folded_skeleton" text collate "C";--> statement-breakpoint
ALTER TABLE "sessions" ADD COLUMN "set_password" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "sign_in_receipts" ADD CONSTRAINT "sign_in_receipts_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "profiles_skeleton" ON "profiles" USING btree ("skeleton");--> statement-breakpoint
CREATE INDEX "profiles_folded_skeleton" ON "profiles" USING btree ("folded_skeleton");--> statement-breakpoint
UPDATE "one_time_codes" SET "tried_from" = array_fill(''::text, ARRAY["wrong_tries"]);--> statement-breakpoint
ALTER TABLE "one_time_codes" DROP COLUMN "wrong_tries";
