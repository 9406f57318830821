CREATE TABLE "published_content" (
	"id" integer PRIMARY KEY DEFAULT 1 NOT NULL,
	"json" text NOT NULL
);
