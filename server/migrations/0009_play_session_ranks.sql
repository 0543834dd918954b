CREATE TABLE "play_session_ranks" (
	"player_id" uuid NOT NULL,
	"ended_at" timestamp (3) with time zone NOT NULL,
	"ranks" jsonb NOT NULL,
	CONSTRAINT "play_session_ranks_player_id_ended_at_pk" PRIMARY KEY("player_id","ended_at")
);
--> statement-breakpoint
CREATE TABLE "play_session_sweep" (
	"id" boolean PRIMARY KEY DEFAULT true NOT NULL,
	"played_at" timestamp (3) with time zone NOT NULL,
	"play_id" uuid NOT NULL
);
