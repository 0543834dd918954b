ALTER TABLE "presence" ALTER COLUMN "last_seen_at" DROP NOT NULL;--> statement-breakpoint
ALTER TABLE "presence" ADD COLUMN "app_seen_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "presence" ADD COLUMN "hidden_until" timestamp (3) with time zone;--> statement-breakpoint
CREATE INDEX "presence_in_app" ON "presence" USING btree ("app_seen_at") WHERE app_seen_at is not null;