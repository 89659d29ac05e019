/** The response header that holds a catalog list's revision, a whole number that only rises. */
export const CATALOG_REVISION_HEADER = 'Catalog-Revision';
