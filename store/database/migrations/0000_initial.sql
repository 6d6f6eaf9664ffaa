CREATE TABLE `noteDrafts` (
	`id` text PRIMARY KEY NOT NULL,
	`activityId` text NOT NULL,
	`topic` text NOT NULL,
	`body` text NOT NULL,
	`version` integer NOT NULL,
	`versionId` text
);
--> statement-breakpoint
CREATE TABLE `activities` (
	`id` text PRIMARY KEY NOT NULL,
	`version` integer NOT NULL,
	`versionId` text,
	`isDeleted` integer NOT NULL,
	`pullGeneration` integer NOT NULL,
	`projectId` text NOT NULL,
	`wbsId` text NOT NULL,
	`code` text NOT NULL,
	`name` text NOT NULL,
	`type` text NOT NULL,
	`status` text NOT NULL,
	`percentCompleteType` text NOT NULL,
	`plannedStart` text NOT NULL,
	`plannedFinish` text NOT NULL,
	`plannedStartTime` text,
	`plannedFinishTime` text,
	`actualStart` text,
	`actualFinish` text,
	`percentComplete` integer NOT NULL,
	`remainingHours` real NOT NULL,
	`originalDurationHours` real NOT NULL,
	`totalFloatHours` real,
	`primaryResourceId` text,
	`locationText` text,
	`lat` real,
	`lon` real,
	`completedAt` text,
	`updatedAt` text NOT NULL,
	`searchText` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `activities_plannedFinish` ON `activities` (`plannedFinish`,`code`);--> statement-breakpoint
CREATE TABLE `activityCodes` (
	`id` text PRIMARY KEY NOT NULL,
	`version` integer NOT NULL,
	`versionId` text,
	`isDeleted` integer NOT NULL,
	`pullGeneration` integer NOT NULL,
	`activityId` text NOT NULL,
	`codeTypeId` text NOT NULL,
	`value` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `activityCodes_activityId` ON `activityCodes` (`activityId`);--> statement-breakpoint
CREATE TABLE `assignmentRules` (
	`id` text PRIMARY KEY NOT NULL,
	`version` integer NOT NULL,
	`versionId` text,
	`isDeleted` integer NOT NULL,
	`pullGeneration` integer NOT NULL,
	`projectId` text NOT NULL,
	`resourceId` text NOT NULL,
	`wbsId` text,
	`sourceResourceId` text
);
--> statement-breakpoint
CREATE TABLE `assignments` (
	`id` text PRIMARY KEY NOT NULL,
	`version` integer NOT NULL,
	`versionId` text,
	`isDeleted` integer NOT NULL,
	`pullGeneration` integer NOT NULL,
	`activityId` text NOT NULL,
	`resourceId` text NOT NULL,
	`remainingUnits` real NOT NULL,
	`actualUnits` real NOT NULL,
	`actualStart` text,
	`actualFinish` text
);
--> statement-breakpoint
CREATE INDEX `assignments_activityId` ON `assignments` (`activityId`,`resourceId`);--> statement-breakpoint
CREATE TABLE `attachments` (
	`id` text PRIMARY KEY NOT NULL,
	`version` integer NOT NULL,
	`versionId` text,
	`isDeleted` integer NOT NULL,
	`pullGeneration` integer NOT NULL,
	`activityId` text NOT NULL,
	`kind` text NOT NULL,
	`remoteUrl` text NOT NULL,
	`mime` text NOT NULL,
	`sizeBytes` integer NOT NULL,
	`durationSeconds` real,
	`createdBy` text NOT NULL,
	`createdByName` text NOT NULL,
	`createdAt` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `attachments_activityId` ON `attachments` (`activityId`);--> statement-breakpoint
CREATE TABLE `codeTypes` (
	`id` text PRIMARY KEY NOT NULL,
	`version` integer NOT NULL,
	`versionId` text,
	`isDeleted` integer NOT NULL,
	`pullGeneration` integer NOT NULL,
	`name` text NOT NULL,
	`values` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `documents` (
	`id` text PRIMARY KEY NOT NULL,
	`version` integer NOT NULL,
	`versionId` text,
	`isDeleted` integer NOT NULL,
	`pullGeneration` integer NOT NULL,
	`activityId` text NOT NULL,
	`title` text NOT NULL,
	`url` text NOT NULL,
	`mime` text NOT NULL,
	`sizeBytes` integer
);
--> statement-breakpoint
CREATE INDEX `documents_activityId` ON `documents` (`activityId`);--> statement-breakpoint
CREATE TABLE `notebookTopics` (
	`id` text PRIMARY KEY NOT NULL,
	`version` integer NOT NULL,
	`versionId` text,
	`isDeleted` integer NOT NULL,
	`pullGeneration` integer NOT NULL,
	`activityId` text NOT NULL,
	`topic` text NOT NULL,
	`body` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `notebookTopics_activityId` ON `notebookTopics` (`activityId`);--> statement-breakpoint
CREATE TABLE `organizations` (
	`id` text PRIMARY KEY NOT NULL,
	`version` integer NOT NULL,
	`versionId` text,
	`isDeleted` integer NOT NULL,
	`pullGeneration` integer NOT NULL,
	`weekStartDay` integer NOT NULL,
	`timesheetDueOffsetDays` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `projects` (
	`id` text PRIMARY KEY NOT NULL,
	`version` integer NOT NULL,
	`versionId` text,
	`isDeleted` integer NOT NULL,
	`pullGeneration` integer NOT NULL,
	`code` text NOT NULL,
	`name` text NOT NULL,
	`wbsRootId` text NOT NULL,
	`createdBy` text,
	`dataDate` text,
	`workdayStartTime` text NOT NULL,
	`workdayEndTime` text NOT NULL,
	`hoursPerDay` real NOT NULL,
	`isArchived` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `relationships` (
	`id` text PRIMARY KEY NOT NULL,
	`version` integer NOT NULL,
	`versionId` text,
	`isDeleted` integer NOT NULL,
	`pullGeneration` integer NOT NULL,
	`predecessorId` text NOT NULL,
	`successorId` text NOT NULL,
	`type` text NOT NULL,
	`lagHours` real NOT NULL
);
--> statement-breakpoint
CREATE INDEX `relationships_predecessorId` ON `relationships` (`predecessorId`);--> statement-breakpoint
CREATE INDEX `relationships_successorId` ON `relationships` (`successorId`);--> statement-breakpoint
CREATE TABLE `resources` (
	`id` text PRIMARY KEY NOT NULL,
	`version` integer NOT NULL,
	`versionId` text,
	`isDeleted` integer NOT NULL,
	`pullGeneration` integer NOT NULL,
	`name` text NOT NULL,
	`code` text NOT NULL,
	`type` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `stars` (
	`id` text PRIMARY KEY NOT NULL,
	`version` integer NOT NULL,
	`versionId` text,
	`isDeleted` integer NOT NULL,
	`pullGeneration` integer NOT NULL,
	`userId` text NOT NULL,
	`activityId` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `stars_activityId` ON `stars` (`activityId`);--> statement-breakpoint
CREATE TABLE `steps` (
	`id` text PRIMARY KEY NOT NULL,
	`version` integer NOT NULL,
	`versionId` text,
	`isDeleted` integer NOT NULL,
	`pullGeneration` integer NOT NULL,
	`activityId` text NOT NULL,
	`seq` integer NOT NULL,
	`name` text NOT NULL,
	`description` text NOT NULL,
	`weight` real NOT NULL,
	`percent` integer NOT NULL,
	`completed` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `steps_activityId` ON `steps` (`activityId`);--> statement-breakpoint
CREATE TABLE `timeEntries` (
	`id` text PRIMARY KEY NOT NULL,
	`version` integer NOT NULL,
	`versionId` text,
	`isDeleted` integer NOT NULL,
	`pullGeneration` integer NOT NULL,
	`timesheetId` text NOT NULL,
	`resourceId` text NOT NULL,
	`activityId` text NOT NULL,
	`activityCode` text NOT NULL,
	`activityName` text NOT NULL,
	`day` text NOT NULL,
	`hours` real NOT NULL
);
--> statement-breakpoint
CREATE INDEX `timeEntries_timesheetId` ON `timeEntries` (`timesheetId`);--> statement-breakpoint
CREATE INDEX `timeEntries_resourceId` ON `timeEntries` (`resourceId`,`day`);--> statement-breakpoint
CREATE TABLE `timesheets` (
	`id` text PRIMARY KEY NOT NULL,
	`version` integer NOT NULL,
	`versionId` text,
	`isDeleted` integer NOT NULL,
	`pullGeneration` integer NOT NULL,
	`resourceId` text NOT NULL,
	`periodStart` text NOT NULL,
	`periodEnd` text NOT NULL,
	`dueDate` text NOT NULL,
	`state` text NOT NULL,
	`submittedAt` text,
	`reviewerComment` text,
	`reviewedBy` text,
	`reviewedByName` text,
	`reviewedAt` text
);
--> statement-breakpoint
CREATE TABLE `udfDefs` (
	`id` text PRIMARY KEY NOT NULL,
	`version` integer NOT NULL,
	`versionId` text,
	`isDeleted` integer NOT NULL,
	`pullGeneration` integer NOT NULL,
	`name` text NOT NULL,
	`type` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `udfValues` (
	`id` text PRIMARY KEY NOT NULL,
	`version` integer NOT NULL,
	`versionId` text,
	`isDeleted` integer NOT NULL,
	`pullGeneration` integer NOT NULL,
	`activityId` text NOT NULL,
	`udfId` text NOT NULL,
	`value` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `udfValues_activityId` ON `udfValues` (`activityId`);--> statement-breakpoint
CREATE TABLE `users` (
	`id` text PRIMARY KEY NOT NULL,
	`version` integer NOT NULL,
	`versionId` text,
	`isDeleted` integer NOT NULL,
	`pullGeneration` integer NOT NULL,
	`name` text NOT NULL,
	`email` text NOT NULL,
	`role` text NOT NULL,
	`resourceId` text NOT NULL,
	`isLicenseActive` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `wbsNodes` (
	`id` text PRIMARY KEY NOT NULL,
	`version` integer NOT NULL,
	`versionId` text,
	`isDeleted` integer NOT NULL,
	`pullGeneration` integer NOT NULL,
	`projectId` text NOT NULL,
	`parentId` text,
	`code` text NOT NULL,
	`name` text NOT NULL,
	`seq` integer NOT NULL,
	`searchText` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `wbsNodes_parentId` ON `wbsNodes` (`parentId`);--> statement-breakpoint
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
CREATE TABLE `pendingChanges` (
	`createdAt` integer PRIMARY KEY NOT NULL,
	`id` text NOT NULL,
	`entity` text NOT NULL,
	`entityId` text NOT NULL,
	`patch` text NOT NULL,
	`isWholeRecord` integer NOT NULL,
	`baseVersion` integer NOT NULL,
	`baseVersionId` text,
	`state` text NOT NULL,
	`activityId` text,
	`timesheetId` text,
	`subject` text NOT NULL,
	`conflict` text,
	`errorCode` text,
	`errorMessage` text
);
--> statement-breakpoint
CREATE INDEX `pendingChanges_entityId` ON `pendingChanges` (`entityId`);--> statement-breakpoint
CREATE INDEX `pendingChanges_activityId` ON `pendingChanges` (`activityId`);--> statement-breakpoint
CREATE TABLE `pulledRecords` (
	`entityId` text NOT NULL,
	`entity` text NOT NULL,
	`record` text,
	`pullGeneration` integer NOT NULL,
	PRIMARY KEY(`entityId`, `entity`)
);
--> statement-breakpoint
CREATE TABLE `syncState` (
	`id` integer PRIMARY KEY NOT NULL,
	`cursor` text,
	`pullGeneration` integer DEFAULT 0 NOT NULL,
	`isResetting` integer DEFAULT false NOT NULL,
	`lastSyncAt` text,
	`lastChangeCreatedAt` integer DEFAULT 0 NOT NULL,
	`isLicenseInactive` integer DEFAULT false NOT NULL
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
