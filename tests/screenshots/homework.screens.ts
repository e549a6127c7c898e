import { addDays } from '@midpath/core';
import { buildHomeworkRow } from '@dev/sampleData/sampleWorksheets';
import { test } from '@tests/support/browserApp';

test('homework on Today and Practice', async ({ app }) => {
  await app.signIn({
    buildExtraRows: (context) => [
      buildHomeworkRow(context, 'next'),
      buildHomeworkRow(context, 'overdue', {
        kind: 'lesson',
        contentId: 'tipp',
        title: 'TIPP',
        dueDate: addDays(context.today, -2),
      }),
      buildHomeworkRow(context, 'done', {
        kind: 'custom',
        contentId: null,
        title: 'Paced breathing every evening',
        completedDate: context.today,
      }),
    ],
  });
  await app.getControl(/^Homework: Check the Facts/).waitFor();
  await app.captureScreen('homework-today');
  await app.pressControl('Practice', 'tab');
  await app.captureScreen('homework');
  await app.pressControl(/^TIPP, Lesson/);
  await app.captureScreen('homework-overdue');
  await app.pressControl('Close');
  await app.pressControl('Add homework');
  await app.captureScreen('homework-new');
  await app.pressControl(/^Due by/);
  await app.captureScreen('homework-due-date');
});
