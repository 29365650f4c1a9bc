/** A bare element, since a Text costs two components and their hooks for every token on screen. */
export const TextRun = "span";
