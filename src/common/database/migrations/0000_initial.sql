CREATE TABLE `categories` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`sort_index` integer NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `categories_name_unique` ON `categories` (`name`);--> statement-breakpoint
CREATE TABLE `entries` (
	`id` text PRIMARY KEY NOT NULL,
	`trigger_id` text NOT NULL,
	`label` text NOT NULL,
	`kind` text NOT NULL,
	`text` text,
	`url` text,
	`file_path` text,
	`file_name` text,
	`mime_type` text,
	`size_bytes` integer,
	`remaining_uses` integer,
	`sort_index` integer NOT NULL,
	FOREIGN KEY (`trigger_id`) REFERENCES `triggers`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `entries_trigger_index` ON `entries` (`trigger_id`);--> statement-breakpoint
CREATE TABLE `library_settings` (
	`name` text PRIMARY KEY NOT NULL,
	`value` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `quick_notes` (
	`id` text PRIMARY KEY NOT NULL,
	`text` text NOT NULL,
	`created_at` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `triggers` (
	`id` text PRIMARY KEY NOT NULL,
	`keyword` text NOT NULL,
	`normalized_keyword` text NOT NULL,
	`category_id` text,
	`favorite` integer NOT NULL,
	`sort_index` integer NOT NULL,
	`use_count` integer NOT NULL,
	`last_used_at` integer,
	`remaining_uses` integer,
	`temporary` integer GENERATED ALWAYS AS (remaining_uses IS NOT NULL) VIRTUAL,
	`created_at` integer NOT NULL,
	`updated_at` integer NOT NULL,
	FOREIGN KEY (`category_id`) REFERENCES `categories`(`id`) ON UPDATE no action ON DELETE set null
);
--> statement-breakpoint
CREATE UNIQUE INDEX `triggers_normalized_keyword_unique` ON `triggers` (`normalized_keyword`);--> statement-breakpoint
CREATE INDEX `triggers_category_index` ON `triggers` (`category_id`);--> statement-breakpoint
CREATE TABLE `variables` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`value` text NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `variables_name_unique` ON `variables` (`name`);