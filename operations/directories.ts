/** Immutable logos, signatures and photos. */
export const IMAGE_DIRECTORY = 'images';
/** One subdirectory per document; everything in it can be regenerated. */
export const PDF_DIRECTORY = 'pdf';
/** Backups and reports, kept for a day because the receiving app may read them late. */
export const EXPORT_DIRECTORY = 'exports';
/** The parts of a backup between its validation and its commit. */
export const STAGING_DIRECTORY = 'staging';
