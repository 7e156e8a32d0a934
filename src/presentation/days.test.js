import { byDay, dayName } from './days.js';

test('entries fall under the local day on which they were made', () => {
  const now = new Date(2027, 0, 1, 9);
  const made = [now, new Date(2027, 0, 1, 0, 0), new Date(2026, 11, 31, 23, 59), new Date(2026, 11, 30, 12)];
  const sections = byDay(made.map((date) => ({ createdAt: date.toISOString() })));
  const names = (language) => sections.map(({ day }) => dayName(day, language, now));

  expect(sections.map(({ data }) => data.length)).toEqual([2, 1, 1]);
  expect(names('en')).toEqual(['Today', 'Yesterday', 'December 30, 2026']);
  expect(names('es')).toEqual(['Hoy', 'Ayer', '30 de diciembre de 2026']);
});
