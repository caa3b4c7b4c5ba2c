CREATE TABLE `cached_cell` (
	`dataset` text NOT NULL,
	`cell_id` text NOT NULL,
	`checked_at` integer,
	`saved_at` integer NOT NULL,
	`items` text NOT NULL,
	PRIMARY KEY(`dataset`, `cell_id`)
);
--> statement-breakpoint
CREATE TABLE `collection_member` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` integer NOT NULL,
	`updated_by` text NOT NULL,
	`deleted` integer NOT NULL,
	`collection_id` text NOT NULL,
	`hike_id` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `collection_member_collection_index` ON `collection_member` (`collection_id`);--> statement-breakpoint
CREATE INDEX `collection_member_hike_index` ON `collection_member` (`hike_id`);--> statement-breakpoint
CREATE TABLE `collection` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` integer NOT NULL,
	`updated_by` text NOT NULL,
	`deleted` integer NOT NULL,
	`name` text NOT NULL,
	`kind` text NOT NULL,
	`created_at` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `device` (
	`id` text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE `hike` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` integer NOT NULL,
	`updated_by` text NOT NULL,
	`deleted` integer NOT NULL,
	`name` text NOT NULL,
	`status` text NOT NULL,
	`source` text NOT NULL,
	`planned_route_id` text,
	`started_at` integer NOT NULL,
	`ended_at` integer,
	`time_zone` text NOT NULL,
	`local_date` text NOT NULL,
	`distance_m` real NOT NULL,
	`ascent_m` real,
	`descent_m` real,
	`max_ele_m` real,
	`moving_time_s` integer,
	`total_time_s` integer,
	`track_fingerprint` text,
	`notes` text NOT NULL,
	`preview_line` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `hike_date_index` ON `hike` (`local_date`,`started_at`,`id`,`deleted`,`status`,`distance_m`,`ascent_m`,`descent_m`,`max_ele_m`,`moving_time_s`,`total_time_s`);--> statement-breakpoint
CREATE INDEX `hike_status_index` ON `hike` (`id`,`deleted`,`status`,`local_date`);--> statement-breakpoint
CREATE INDEX `hike_track_fingerprint_index` ON `hike` (`track_fingerprint`);--> statement-breakpoint
CREATE TABLE `photo` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` integer NOT NULL,
	`updated_by` text NOT NULL,
	`deleted` integer NOT NULL,
	`hike_id` text NOT NULL,
	`taken_at` integer,
	`lat` real,
	`lon` real,
	`caption` text NOT NULL,
	`created_at` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `photo_hike_index` ON `photo` (`hike_id`);--> statement-breakpoint
CREATE TABLE `track` (
	`hike_id` text PRIMARY KEY NOT NULL,
	`encoded_track` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `area_tile` (
	`area_id` text NOT NULL,
	`tile_key` text NOT NULL,
	PRIMARY KEY(`area_id`, `tile_key`)
);
--> statement-breakpoint
CREATE INDEX `area_tile_tile_key` ON `area_tile` (`tile_key`);--> statement-breakpoint
CREATE TABLE `offline_area` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`bbox` text NOT NULL,
	`status` text NOT NULL,
	`failure` text,
	`created_at` integer NOT NULL,
	`requested_at` integer NOT NULL,
	`downloaded_at` integer,
	`staged_version` integer,
	`is_installing` integer DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE `tile` (
	`key` text PRIMARY KEY NOT NULL,
	`size_bytes` integer NOT NULL,
	`data_version` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `recorded_point` (
	`id` integer PRIMARY KEY NOT NULL,
	`segment_index` integer NOT NULL,
	`lat` real NOT NULL,
	`lon` real NOT NULL,
	`ele` real,
	`t` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `recording` (
	`hike_id` text PRIMARY KEY NOT NULL,
	`state` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `planned_route` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` integer NOT NULL,
	`updated_by` text NOT NULL,
	`deleted` integer NOT NULL,
	`name` text NOT NULL,
	`source` text NOT NULL,
	`is_round_trip` integer NOT NULL,
	`planned_date` text NOT NULL,
	`max_grade` text NOT NULL,
	`distance_m` real NOT NULL,
	`ascent_m` real,
	`descent_m` real,
	`est_duration_min` real NOT NULL,
	`difficulty` text NOT NULL,
	`created_at` integer NOT NULL,
	`restriction_hits` text NOT NULL,
	`preview_line` text NOT NULL,
	`waypoints` text NOT NULL,
	`path_grades` text NOT NULL,
	`challenging_segments` text NOT NULL,
	`geometry` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `ascent` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` integer NOT NULL,
	`updated_by` text NOT NULL,
	`deleted` integer NOT NULL,
	`summit_id` text NOT NULL,
	`hike_id` text NOT NULL,
	`reached_at` integer NOT NULL,
	`confirmed` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `ascent_summit_index` ON `ascent` (`summit_id`,`deleted`,`confirmed`,`hike_id`);--> statement-breakpoint
CREATE INDEX `ascent_hike_index` ON `ascent` (`hike_id`,`deleted`,`confirmed`,`summit_id`);--> statement-breakpoint
CREATE TABLE `summit_check` (
	`hike_id` text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE `summit` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` integer NOT NULL,
	`updated_by` text NOT NULL,
	`deleted` integer NOT NULL,
	`osm_id` text NOT NULL,
	`name` text,
	`lat` real NOT NULL,
	`lon` real NOT NULL,
	`ele_m` real,
	`note` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `cloud_attachment` (
	`type` text NOT NULL,
	`id` text NOT NULL,
	`is_complete` integer NOT NULL,
	PRIMARY KEY(`type`, `id`)
);
--> statement-breakpoint
CREATE TABLE `cloud_file` (
	`name` text PRIMARY KEY NOT NULL,
	`size_bytes` integer NOT NULL,
	`record_count` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `cloud_record` (
	`type` text NOT NULL,
	`id` text NOT NULL,
	`file_name` text NOT NULL,
	`updated_at` integer NOT NULL,
	`updated_by` text NOT NULL,
	`pending_entry` text,
	PRIMARY KEY(`type`, `id`)
);
--> statement-breakpoint
CREATE INDEX `cloud_record_file_index` ON `cloud_record` (`file_name`);