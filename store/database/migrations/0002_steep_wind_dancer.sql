CREATE TABLE `reminders` (
	`id` text PRIMARY KEY NOT NULL,
	`targetType` text NOT NULL,
	`targetId` text NOT NULL,
	`periodStart` text,
	`offsetMinutes` integer NOT NULL,
	`isAssignmentRequired` integer NOT NULL,
	`calendarEventId` text,
	`eventStartsAt` integer,
	`isDeleted` integer DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE `uploads` (
	`id` text PRIMARY KEY NOT NULL,
	`activityId` text NOT NULL,
	`activityCode` text NOT NULL,
	`activityName` text NOT NULL,
	`kind` text NOT NULL,
	`title` text NOT NULL,
	`mime` text NOT NULL,
	`sizeBytes` integer NOT NULL,
	`durationSeconds` real,
	`createdAt` text NOT NULL,
	`localPath` text NOT NULL,
	`uploadState` text DEFAULT 'pending' NOT NULL,
	`failedAttemptCount` integer DEFAULT 0 NOT NULL,
	`nextAttemptAt` integer DEFAULT 0 NOT NULL,
	`isCellularAllowed` integer DEFAULT false NOT NULL,
	`errorMessage` text
);
--> statement-breakpoint
CREATE INDEX `timeEntries_resourceId` ON `timeEntries` (`resourceId`,`day`);