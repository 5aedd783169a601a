/** The number of rows in one page of a list; a multiple of the album grid's three columns. */
export const PAGE_SIZE = 48;
