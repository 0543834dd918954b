CREATE TABLE "song_search_keys" (
	"song_id" uuid PRIMARY KEY NOT NULL,
	"search_key" text collate "C" NOT NULL
);
--> statement-breakpoint
DROP INDEX "songs_search";--> statement-breakpoint
ALTER TABLE "song_search_keys" ADD CONSTRAINT "song_search_keys_song_id_songs_id_fk" FOREIGN KEY ("song_id") REFERENCES "public"."songs"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
INSERT INTO "song_search_keys" SELECT "id", "search_key" FROM "songs";--> statement-breakpoint
CREATE INDEX "song_search_grams" ON "song_search_keys" USING gin ((string_to_array(search_key, null) || string_to_array(regexp_replace(search_key, '(.)', '\1 \1', 'g'), ' '))) WITH (gin_pending_list_limit=512);