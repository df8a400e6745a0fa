CREATE TABLE `cached_tiles` (
	`key` text PRIMARY KEY NOT NULL,
	`byte_count` integer NOT NULL,
	`last_used_at` integer NOT NULL,
	`expires_at` integer NOT NULL,
	`mime_type` text NOT NULL,
	`etag` text,
	`last_modified` text
);
--> statement-breakpoint
CREATE TABLE `drafts` (
	`id` text PRIMARY KEY NOT NULL,
	`version` integer NOT NULL,
	`payload` text NOT NULL,
	`updated_at` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `lookup_cache` (
	`query` text PRIMARY KEY NOT NULL,
	`response_json` text NOT NULL,
	`fetched_at` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `media` (
	`id` text PRIMARY KEY NOT NULL,
	`observation_id` text NOT NULL,
	`kind` text NOT NULL,
	`file_uri` text NOT NULL,
	`thumb_uri` text NOT NULL,
	`sort_index` integer NOT NULL,
	`exif_lat` real,
	`exif_lon` real,
	`saved_to_library` integer NOT NULL,
	`updated_at` text NOT NULL,
	FOREIGN KEY (`observation_id`) REFERENCES `observations`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `media_observation` ON `media` (`observation_id`,`sort_index`);--> statement-breakpoint
CREATE INDEX `media_file` ON `media` (`file_uri`);--> statement-breakpoint
CREATE INDEX `media_thumb` ON `media` (`thumb_uri`);--> statement-breakpoint
CREATE TABLE `metadata` (
	`key` text PRIMARY KEY NOT NULL,
	`value` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `observations` (
	`id` text PRIMARY KEY NOT NULL,
	`taxon_id` text,
	`last_observed_at` text NOT NULL,
	`search_key` text NOT NULL,
	`common_names` text NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`notes_md` text NOT NULL,
	FOREIGN KEY (`taxon_id`) REFERENCES `taxa`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `observations_time` ON `observations` (`last_observed_at`,`id`);--> statement-breakpoint
CREATE INDEX `observations_taxon` ON `observations` (`taxon_id`,`last_observed_at`,`id`);--> statement-breakpoint
CREATE TABLE `sightings` (
	`id` text PRIMARY KEY NOT NULL,
	`observation_id` text NOT NULL,
	`observed_at` text NOT NULL,
	`utc_offset_minutes` integer,
	`lat` real NOT NULL,
	`lon` real NOT NULL,
	`accuracy_m` real,
	`source` text NOT NULL,
	`individual_count` integer,
	`note` text,
	`import_key` text,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	FOREIGN KEY (`observation_id`) REFERENCES `observations`(`id`) ON UPDATE no action ON DELETE cascade,
	CONSTRAINT "sightings_lat_range" CHECK(lat BETWEEN -90 AND 90),
	CONSTRAINT "sightings_lon_range" CHECK(lon BETWEEN -180 AND 180),
	CONSTRAINT "sightings_accuracy_positive" CHECK(accuracy_m > 0),
	CONSTRAINT "sightings_count_positive" CHECK(individual_count > 0)
);
--> statement-breakpoint
CREATE INDEX `sightings_observation` ON `sightings` (`observation_id`,`observed_at`,`lat`,`lon`);--> statement-breakpoint
CREATE UNIQUE INDEX `sightings_import_key` ON `sightings` (`import_key`) WHERE import_key IS NOT NULL;--> statement-breakpoint
CREATE TABLE `taxa` (
	`id` text PRIMARY KEY NOT NULL,
	`parent_id` text,
	`name` text NOT NULL,
	`name_key` text NOT NULL,
	`rank` text NOT NULL,
	`search_key` text NOT NULL,
	`common_names` text NOT NULL,
	`is_starter` integer NOT NULL,
	`external_key` text,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	FOREIGN KEY (`parent_id`) REFERENCES `taxa`(`id`) ON UPDATE no action ON DELETE no action,
	CONSTRAINT "taxa_name_not_empty" CHECK(name_key <> ''),
	CONSTRAINT "taxa_not_own_parent" CHECK(parent_id <> id)
);
--> statement-breakpoint
CREATE UNIQUE INDEX `taxa_sibling_name` ON `taxa` (`parent_id`,`name_key`);--> statement-breakpoint
CREATE UNIQUE INDEX `taxa_root_name` ON `taxa` (`name_key`) WHERE parent_id IS NULL;--> statement-breakpoint
CREATE INDEX `taxa_name` ON `taxa` (`name_key`);--> statement-breakpoint
CREATE INDEX `taxa_search` ON `taxa` (`search_key`,`rank`,`id`);