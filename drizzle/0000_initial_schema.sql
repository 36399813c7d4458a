CREATE TABLE `Client` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`taxId` text NOT NULL,
	`phone` text NOT NULL,
	`email` text NOT NULL,
	`address` text NOT NULL,
	`notes` text NOT NULL,
	`archived` integer NOT NULL,
	`createdAt` text NOT NULL,
	`updatedAt` text NOT NULL,
	`sortName` text NOT NULL,
	`searchText` text NOT NULL,
	CONSTRAINT "Client_name" CHECK(name <> '')
);
--> statement-breakpoint
CREATE INDEX `Client_by_name` ON `Client` (`archived`,`sortName`,`id`,`searchText`);--> statement-breakpoint
CREATE TABLE `BackupStatus` (
	`id` integer PRIMARY KEY NOT NULL,
	`lastBackupAt` text,
	`firstChangeSinceBackupAt` text,
	`reminderDismissedAt` text,
	CONSTRAINT "BackupStatus_single_row" CHECK(id = 1)
);
--> statement-breakpoint
CREATE TABLE `EditorDraft` (
	`documentId` text PRIMARY KEY NOT NULL,
	`value` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `Document` (
	`id` text PRIMARY KEY NOT NULL,
	`type` text NOT NULL,
	`number` text NOT NULL,
	`seq` integer NOT NULL,
	`status` text NOT NULL,
	`currency` text NOT NULL,
	`clientId` text,
	`documentGroupId` text NOT NULL,
	`sourceDocumentId` text,
	`sourceDocumentNumber` text,
	`reissueOf` text,
	`replacedDocumentNumber` text,
	`replacedAt` text,
	`issueDate` text NOT NULL,
	`validUntil` text,
	`dueDate` text,
	`paidDate` text,
	`paymentMethod` text,
	`discountType` text NOT NULL,
	`discountValue` integer NOT NULL,
	`pricesIncludeTax` integer NOT NULL,
	`subtotalCents` integer NOT NULL,
	`taxCents` integer NOT NULL,
	`totalCents` integer NOT NULL,
	`balanceAfterCents` integer,
	`signaturePath` text,
	`pdfPath` text,
	`sentAt` text,
	`createdAt` text NOT NULL,
	`updatedAt` text NOT NULL,
	`searchText` text NOT NULL,
	`summaryDate` text GENERATED ALWAYS AS (coalesce(paidDate, issueDate)) STORED NOT NULL,
	`simpleReceipt` text,
	`clientSnapshot` text,
	`issuerSnapshot` text,
	`presentationSnapshot` text,
	`clientApproval` text,
	`jobDetails` text,
	`notes` text NOT NULL,
	`logoPath` text GENERATED ALWAYS AS (issuerSnapshot ->> 'logoPath') VIRTUAL,
	`approvalSignaturePath` text GENERATED ALWAYS AS (clientApproval ->> 'signaturePath') VIRTUAL,
	FOREIGN KEY (`clientId`) REFERENCES `Client`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`sourceDocumentId`) REFERENCES `Document`(`id`) ON UPDATE no action ON DELETE set null,
	FOREIGN KEY (`reissueOf`) REFERENCES `Document`(`id`) ON UPDATE no action ON DELETE set null,
	CONSTRAINT "Document_status" CHECK((type = 'quote' and status in ('draft', 'sent', 'accepted', 'rejected', 'expired'))
          or (type = 'invoice' and status in ('draft', 'sent', 'paid', 'cancelled'))
          or (type = 'receipt' and status in ('draft', 'issued'))),
	CONSTRAINT "Document_dates" CHECK((validUntil is not null) = (type = 'quote') and (dueDate is not null) = (type = 'invoice')
          and (paidDate is not null) = (type = 'receipt') and coalesce(validUntil, dueDate, issueDate) >= issueDate),
	CONSTRAINT "Document_discount" CHECK(discountType in ('none', 'amount', 'percent') and discountValue >= 0),
	CONSTRAINT "Document_amounts" CHECK(subtotalCents >= 0 and taxCents >= 0 and totalCents >= 0),
	CONSTRAINT "Document_complete" CHECK(status = 'draft' or (totalCents > 0 and clientId is not null and clientSnapshot is not null
          and issuerSnapshot is not null and presentationSnapshot is not null))
);
--> statement-breakpoint
CREATE UNIQUE INDEX `Document_number` ON `Document` (`number`,`type`);--> statement-breakpoint
CREATE UNIQUE INDEX `Document_uncancelled_invoice` ON `Document` (`documentGroupId`) WHERE type = 'invoice' and status <> 'cancelled';--> statement-breakpoint
CREATE INDEX `Document_by_date` ON `Document` (`issueDate`,`createdAt`,`id`,`clientId`,`searchText`);--> statement-breakpoint
CREATE INDEX `Document_by_type` ON `Document` (`type`,`issueDate`,`createdAt`,`id`,`clientId`,`searchText`);--> statement-breakpoint
CREATE INDEX `Document_by_status` ON `Document` (`status`,`issueDate`,`createdAt`,`id`,`type`,`replacedAt`,`clientId`,`searchText`,`currency`,`totalCents`,`dueDate`,`validUntil`,`documentGroupId`);--> statement-breakpoint
CREATE INDEX `Document_by_client` ON `Document` (`clientId`,`issueDate`,`createdAt`,`id`);--> statement-breakpoint
CREATE INDEX `Document_by_group` ON `Document` (`documentGroupId`,`status`,`replacedAt`,`totalCents`);--> statement-breakpoint
CREATE INDEX `Document_by_summary_date` ON `Document` (`type`,`summaryDate`,`currency`,`status`,`replacedAt`,`totalCents`);--> statement-breakpoint
CREATE INDEX `Document_by_source` ON `Document` (`sourceDocumentId`) WHERE sourceDocumentId is not null;--> statement-breakpoint
CREATE INDEX `Document_by_original` ON `Document` (`reissueOf`) WHERE reissueOf is not null;--> statement-breakpoint
CREATE INDEX `Document_by_signature` ON `Document` (`signaturePath`) WHERE signaturePath is not null;--> statement-breakpoint
CREATE INDEX `Document_by_logo` ON `Document` (`logoPath`) WHERE logoPath is not null;--> statement-breakpoint
CREATE INDEX `Document_by_approval` ON `Document` (`approvalSignaturePath`) WHERE approvalSignaturePath is not null;--> statement-breakpoint
CREATE TABLE `LineItem` (
	`id` text PRIMARY KEY NOT NULL,
	`documentId` text NOT NULL,
	`position` integer NOT NULL,
	`description` text NOT NULL,
	`quantityThousandths` integer NOT NULL,
	`unit` text NOT NULL,
	`unitPriceCents` integer NOT NULL,
	`lineTotalCents` integer NOT NULL,
	`taxRate` text,
	`category` text,
	FOREIGN KEY (`documentId`) REFERENCES `Document`(`id`) ON UPDATE no action ON DELETE cascade,
	CONSTRAINT "LineItem_values" CHECK(description <> '' and quantityThousandths > 0 and unitPriceCents >= 0)
);
--> statement-breakpoint
CREATE UNIQUE INDEX `LineItem_position` ON `LineItem` (`documentId`,`position`);--> statement-breakpoint
CREATE TABLE `Photo` (
	`documentId` text NOT NULL,
	`position` integer NOT NULL,
	`path` text NOT NULL,
	`caption` text NOT NULL,
	PRIMARY KEY(`documentId`, `position`),
	FOREIGN KEY (`documentId`) REFERENCES `Document`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `Photo_by_path` ON `Photo` (`path`);--> statement-breakpoint
CREATE TABLE `PriceListEntry` (
	`id` text PRIMARY KEY NOT NULL,
	`currency` text NOT NULL,
	`description` text NOT NULL,
	`unit` text NOT NULL,
	`unitPriceCents` integer NOT NULL,
	`taxRate` text,
	`category` text,
	`useCount` integer NOT NULL,
	`searchText` text NOT NULL,
	CONSTRAINT "PriceListEntry_values" CHECK(description <> '' and unitPriceCents >= 0)
);
--> statement-breakpoint
CREATE UNIQUE INDEX `PriceListEntry_description` ON `PriceListEntry` (`searchText`,`currency`);--> statement-breakpoint
CREATE INDEX `PriceListEntry_by_use` ON `PriceListEntry` (`currency`,"useCount" desc,`searchText`);--> statement-breakpoint
CREATE TABLE `BusinessProfile` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`taxId` text NOT NULL,
	`phone` text NOT NULL,
	`email` text NOT NULL,
	`address` text NOT NULL,
	`logoPath` text,
	`signaturePath` text,
	`currency` text NOT NULL,
	`updatedAt` text NOT NULL,
	CONSTRAINT "BusinessProfile_single_row" CHECK(id = 'profile')
);
--> statement-breakpoint
CREATE TABLE `NumberingSetting` (
	`type` text PRIMARY KEY NOT NULL,
	`prefix` text NOT NULL,
	`nextSeq` integer NOT NULL,
	CONSTRAINT "NumberingSetting_nextSeq" CHECK(nextSeq > 0)
);
--> statement-breakpoint
CREATE TABLE `Settings` (
	`id` integer PRIMARY KEY NOT NULL,
	`value` text NOT NULL,
	CONSTRAINT "Settings_single_row" CHECK(id = 1)
);
--> statement-breakpoint
CREATE TABLE `UsedSeries` (
	`type` text NOT NULL,
	`prefix` text NOT NULL,
	`highestSeq` integer NOT NULL,
	PRIMARY KEY(`type`, `prefix`)
);
