import { addDays, createSeededRandom } from '@midpath/core';

const MOOD_NAMES = ['awful', 'bad', 'meh', 'good', 'rad'];
const ACTIVITY_NAMES = [
  ...['family', 'friends', 'date', 'party', 'movies & tv', 'reading', 'gaming', 'sport', 'relax'],
  ...['good sleep', 'bad sleep', 'early night', 'exercise', 'eat healthy', 'drink water', 'walk'],
  ...['meditation', 'kindness', 'listen', 'donate', 'shopping', 'cleaning', 'cooking', 'laundry'],
  ...['work', 'study', 'therapy', 'music', 'garden', 'café', 'travel', 'art'],
];
const ACTIVITIES_PER_ENTRY = 8;
const NOTES = [
  'Dinner with Sam.<br>Said ""no"" to a second plan, and it was <b>fine</b>.',
  'Couldn’t settle after work, so I walked around the block twice before going in.',
  '',
  'A slow day. Did the washing, rang my sister, and read for an hour.',
];

/** Returns a Daylio export of `dayCount` days that end on `endDate`: two entries a day, each with eight activities. */
export function buildDaylioCsv(endDate: string, dayCount: number): string {
  const random = createSeededRandom('daylio');
  const lines = ['\uFEFFfull_date,date,weekday,time,mood,activities,scales,note_title,note'];
  for (let daysAgo = 0; daysAgo < dayCount; daysAgo += 1) {
    const date = addDays(endDate, -daysAgo);
    for (const meridiem of ['pm', 'am']) {
      const time = `${7 + Math.floor(random() * 4)}:${10 + Math.floor(random() * 50)} ${meridiem}`;
      const mood = MOOD_NAMES[Math.floor(1.5 + Math.sin(daysAgo / 45) + random() * 2.4)];
      const firstIndex = Math.floor(random() * ACTIVITY_NAMES.length);
      const stride = 1 + 2 * Math.floor(random() * 16);
      const activities = Array.from(
        { length: ACTIVITIES_PER_ENTRY },
        (_, index) => ACTIVITY_NAMES[(firstIndex + index * stride) % ACTIVITY_NAMES.length],
      );
      const note = NOTES[Math.floor(random() * NOTES.length)];
      const uniqueNote = note && `${note} Day ${dayCount - daysAgo}.`;
      lines.push(`${date},,,${time},${mood},"${activities.join(' | ')}","","","${uniqueNote}"`);
    }
  }
  return lines.join('\n');
}
