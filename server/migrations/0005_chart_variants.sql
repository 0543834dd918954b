ALTER TABLE "charts" ADD COLUMN "variant" text;--> statement-breakpoint
ALTER TABLE "packs" ADD COLUMN "source_digest" text;--> statement-breakpoint
ALTER TABLE "packs" ADD COLUMN "guessed_encodings" jsonb DEFAULT '[]'::jsonb NOT NULL;