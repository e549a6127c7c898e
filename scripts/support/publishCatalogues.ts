import type { Firestore } from 'firebase-admin/firestore';
import { AFFIRMATIONS } from '@content/affirmations';
import { ASSESSMENTS } from '@content/assessmentCatalogue';
import { BUILT_IN_CRISIS_ITEMS } from '@content/crisis';
import { QUIZ_QUESTIONS } from '@content/quiz';
import { BUILT_IN_SKILLS } from '@content/skills';

const CATALOGUES: Record<string, readonly { id: string }[]> = {
  skills: BUILT_IN_SKILLS,
  crisisItems: BUILT_IN_CRISIS_ITEMS,
  quizQuestions: QUIZ_QUESTIONS,
  assessments: ASSESSMENTS,
  affirmations: AFFIRMATIONS,
};

/** Makes each catalogue collection equal to the bundled content. Returns the document count. */
export async function publishCatalogues(database: Firestore): Promise<number> {
  for (const [name, items] of Object.entries(CATALOGUES)) {
    const collection = database.collection(name);
    const batch = database.batch();
    for (const { id, ref } of (await collection.select().get()).docs) {
      if (!items.some((item) => item.id === id)) batch.delete(ref);
    }
    for (const item of items) batch.set(collection.doc(item.id), item);
    await batch.commit();
  }
  return Object.values(CATALOGUES).flat().length;
}
