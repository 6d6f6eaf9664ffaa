CREATE TABLE `noteDrafts` (
	`id` text PRIMARY KEY NOT NULL,
	`activityId` text NOT NULL,
	`topic` text NOT NULL,
	`body` text NOT NULL,
	`version` integer NOT NULL,
	`versionId` text
);
