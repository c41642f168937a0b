/** A failure whose message tells whoever runs the program what to do. */
export class EmbeddedPostgresError extends Error {}

/** Another process has the data folder open. */
export class DataFolderLocked extends EmbeddedPostgresError {}

/** The database was made by another major version of PostgreSQL. */
export class OtherPostgresVersion extends EmbeddedPostgresError {}
