CREATE TABLE "published_exercises" (
	"id" text PRIMARY KEY NOT NULL,
	"logging" text NOT NULL
);
--> statement-breakpoint
ALTER TABLE "catalog_documents" ADD COLUMN "revision" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
INSERT INTO "published_exercises"
SELECT entry ->> 'id', entry ->> 'logging'
FROM "catalog_documents", json_array_elements(convert_from("identity", 'UTF8')::json) entry
WHERE "name" = 'exercises';
