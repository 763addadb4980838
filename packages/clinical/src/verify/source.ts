export type Source = {
  text: string;
  /** The title of the entry and the heading of the section that the text is from. */
  title?: string;
  heading?: string;
  /** The entry's date, YYYY-MM-DD. */
  date?: string;
  /** The entry is a letter that goes back over earlier days. */
  looksBack?: boolean;
};
