CREATE TABLE `grants` (
	`id` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`bookmark` text NOT NULL,
	`isDirectory` integer NOT NULL,
	`libraryId` text
);
--> statement-breakpoint
CREATE UNIQUE INDEX `grant_bookmark` ON `grants` (`bookmark`);--> statement-breakpoint
CREATE TABLE `item_files` (
	`itemId` text PRIMARY KEY NOT NULL,
	`grantId` integer,
	`relativePath` text,
	`locationKey` text,
	`displayPath` text NOT NULL,
	`observedSize` integer,
	`observedModifiedAtMs` integer,
	`isMissing` integer DEFAULT true NOT NULL,
	`errorCode` text,
	`isQueued` integer DEFAULT false NOT NULL,
	`attemptCount` integer DEFAULT 0 NOT NULL,
	`thumbnailPath` text,
	`thumbnailHash` text
);
--> statement-breakpoint
CREATE INDEX `file_location` ON `item_files` (`locationKey`);--> statement-breakpoint
CREATE INDEX `file_grant` ON `item_files` (`grantId`);--> statement-breakpoint
CREATE TABLE `item_index` (
	`id` text PRIMARY KEY NOT NULL,
	`libraryId` text,
	`format` text NOT NULL,
	`favorite` integer NOT NULL,
	`dateRank` integer NOT NULL,
	`ratingRank` integer NOT NULL,
	`sortName` text NOT NULL,
	`contentHash` text,
	`isMissing` integer DEFAULT false NOT NULL,
	`isAnalyzable` integer DEFAULT false NOT NULL,
	`sourceDirectory` text DEFAULT '' NOT NULL,
	`foldedName` text NOT NULL,
	`foldedNotes` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `item_name` ON `item_index` (`sortName`,`id`);--> statement-breakpoint
CREATE INDEX `item_date` ON `item_index` (`dateRank`,`sortName`,`id`);--> statement-breakpoint
CREATE INDEX `item_rating` ON `item_index` (`ratingRank`,`sortName`,`id`);--> statement-breakpoint
CREATE INDEX `item_library_name` ON `item_index` (`libraryId`,`sortName`,`id`);--> statement-breakpoint
CREATE INDEX `item_library_date` ON `item_index` (`libraryId`,`dateRank`,`sortName`,`id`);--> statement-breakpoint
CREATE INDEX `item_library_rating` ON `item_index` (`libraryId`,`ratingRank`,`sortName`,`id`);--> statement-breakpoint
CREATE INDEX `item_favorite` ON `item_index` (`favorite`) WHERE favorite = 1;--> statement-breakpoint
CREATE INDEX `item_missing` ON `item_index` (`isMissing`) WHERE isMissing = 1;--> statement-breakpoint
CREATE INDEX `item_analyzable` ON `item_index` (`dateRank`,`sortName`,`id`) WHERE isAnalyzable = 1;--> statement-breakpoint
CREATE INDEX `item_directory` ON `item_index` (`sourceDirectory`);--> statement-breakpoint
CREATE INDEX `item_content` ON `item_index` (`contentHash`) WHERE contentHash is not null;--> statement-breakpoint
CREATE TABLE `item_merges` (
	`mergedItemId` text PRIMARY KEY NOT NULL,
	`keptItemId` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `item_tags` (
	`itemId` text NOT NULL,
	`tagId` text NOT NULL,
	PRIMARY KEY(`itemId`, `tagId`)
);
--> statement-breakpoint
CREATE INDEX `item_tags_tag` ON `item_tags` (`tagId`,`itemId`);--> statement-breakpoint
CREATE TABLE `items` (
	`id` text PRIMARY KEY NOT NULL,
	`deleted` integer NOT NULL,
	`record` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `libraries` (
	`id` text PRIMARY KEY NOT NULL,
	`deleted` integer NOT NULL,
	`record` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `local_changes` (
	`sequence` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`type` text NOT NULL,
	`id` text NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `change_record` ON `local_changes` (`id`,`type`);--> statement-breakpoint
CREATE TABLE `print_index` (
	`id` text PRIMARY KEY NOT NULL,
	`itemId` text NOT NULL,
	`printedOn` text NOT NULL,
	`updatedAtMs` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `print_item` ON `print_index` (`itemId`);--> statement-breakpoint
CREATE INDEX `print_date` ON `print_index` (`printedOn`,`updatedAtMs`);--> statement-breakpoint
CREATE TABLE `prints` (
	`id` text PRIMARY KEY NOT NULL,
	`deleted` integer NOT NULL,
	`record` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `state_values` (
	`key` text PRIMARY KEY NOT NULL,
	`value` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `synced_thumbnails` (
	`itemId` text PRIMARY KEY NOT NULL,
	`thumbnailHash` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `tags` (
	`id` text PRIMARY KEY NOT NULL,
	`deleted` integer NOT NULL,
	`record` text NOT NULL
);
