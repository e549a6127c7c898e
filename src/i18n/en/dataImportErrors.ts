export const fileErrors = {
  damagedJson: {
    title: 'This export is incomplete',
    message: 'It was cut short or edited. Export it from Midpath again, and choose the new file.',
  },
  daylioBackup: {
    title: 'This is a Daylio backup',
    message: 'Only Daylio can open it. In Daylio, choose More, Export Entries, then CSV.',
  },
  empty: {
    title: 'This file has no entries',
    message: 'Export or save it again, and check that your days are in it.',
  },
  noDates: {
    title: 'We couldn’t find a column of dates',
    message: 'Give each day its own row, with a date that includes the year, such as 2026-03-09.',
  },
  noHeader: {
    title: 'We couldn’t find the column names',
    message:
      'Choose a CSV file with a row of names at the top, such as Date, Mood and Notes, and a row for each day below.',
  },
  notUtf8: {
    title: 'This file isn’t UTF-8 text',
    message: 'Open it in your spreadsheet app, save it as “CSV UTF-8”, and choose that file.',
  },
  textBeforeJson: {
    title: 'This JSON file has extra text in it',
    message:
      'Remove everything before its first { and after its last }, or export it from Midpath again.',
  },
  tooLarge: {
    title: 'This file is too large',
    message: 'The limit is {{megabytes}} MB. Split it by year, and import one part at a time.',
  },
  tooManyCells: {
    title: 'This table is too large',
    message:
      'The limit is {{rowCount}} rows and {{columnCount}} columns. Delete the empty ones, or split the file.',
  },
  unclosedQuote: {
    title: 'A quotation mark isn’t closed',
    message:
      'It’s in the row on line {{lineNumber}}. Remove or close it, and choose the file again.',
  },
  unknownJson: {
    title: 'This isn’t a Midpath export',
    message: 'From another app, export a CSV file and choose that instead.',
  },
  unreadable: {
    title: 'We couldn’t open this file',
    message: 'If it’s stored online, download it to your phone first, then try again.',
  },
  workbook: {
    title: 'This is a workbook or a ZIP file',
    message:
      'Open it in your spreadsheet app, save the sheet as “CSV UTF-8”, and choose that file.',
  },
};

export const skipReasons = {
  aboveHeader: {
    title: 'Rows above the column names',
    remedy: 'If one of these is a day, move it below the names and import the file again.',
  },
  ambiguousDate: {
    title: 'Rows with an unclear date',
    remedy: 'The day and month could be in either order. Write these as 2026-03-09.',
  },
  deleted: {
    title: 'Recently deleted in Midpath',
    remedy: 'You deleted these here. Restore or replace them, then import the file again.',
  },
  extraCells: {
    title: 'Rows with too many cells',
    remedy: 'A comma may have split a value in two. Put that value in quotation marks.',
  },
  futureDate: {
    title: 'Days in the future',
    remedy: 'An entry can’t be dated after today. Check the year, and the order of day and month.',
  },
  invalidDate: {
    title: 'Rows with an unreadable date',
    remedy: 'A date needs a day, a month and a year, such as 2026-03-09.',
  },
  invalidRow: {
    title: 'Damaged items',
    remedy: 'These aren’t as Midpath exports them. A new export should include them.',
  },
  invalidValue: {
    title: 'Unreadable answers',
    remedy: 'These don’t fit their column’s scale or unit. The rest of each row is imported.',
  },
  limitReached: {
    title: 'Items over a limit',
    remedy: 'A card holds 75 targets, 75 skills and 75 activities, and you can have 40 reminders.',
  },
  missingDate: {
    title: 'Rows without a date',
    remedy: 'Add a date to each of these, and import the file again.',
  },
  needsSubscription: {
    title: 'Items that need a subscription',
    remedy:
      'Your own card items, skills, crisis items and extra reminders aren’t added. Every past answer to them is. If you subscribe, import the file again.',
  },
  needsUpdate: {
    title: 'Items from a newer Midpath',
    remedy: 'Update the app, then import the file again.',
  },
  repeatedAnswer: {
    title: 'Second answers for a day',
    remedy: 'The file answers these twice on one day, differently. The first answer is imported.',
  },
  unmappedMood: {
    title: 'Moods without a number',
    remedy: 'Go back to give these a number. The entries’ notes and activities are still imported.',
  },
  unmatchedColumn: {
    title: 'Columns not imported',
    remedy: 'Go back to match any of these that you want to bring.',
  },
};
