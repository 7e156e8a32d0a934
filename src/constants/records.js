export const LONGEST_TITLE = 120;
export const LONGEST_NOTES = 4000;
