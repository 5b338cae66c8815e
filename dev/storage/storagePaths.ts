// Paths in the origin private file system (OPFS).
export const CACHE_DIRECTORY = '/cache';
export const PRIVATE_DIRECTORY = '/private';
export const SQLITE_DIRECTORY = '/sqlite';
