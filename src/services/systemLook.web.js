/** A browser's screen reader picks its voice by the page's language. */
export function followSettings({ language }) {
  document.documentElement.lang = language;
}
