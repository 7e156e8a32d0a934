import { translatorFor } from './i18n.js';

const midnight = (date, daysLater = 0) =>
  new Date(date.getFullYear(), date.getMonth(), date.getDate() + daysLater).getTime();

/** Groups entries that are in order of time by the local day on which each was made. */
export function byDay(entries) {
  const sections = [];
  for (const entry of entries) {
    const day = midnight(new Date(entry.createdAt));
    if (sections.at(-1)?.day !== day) sections.push({ key: String(day), day, data: [] });
    sections.at(-1).data.push(entry);
  }
  return sections;
}

export function dayName(day, language, now = new Date()) {
  const t = translatorFor(language);
  if (day === midnight(now)) return t('history.today');
  if (day === midnight(now, -1)) return t('history.yesterday');
  return new Date(day).toLocaleDateString(language, { day: 'numeric', month: 'long', year: 'numeric' });
}
