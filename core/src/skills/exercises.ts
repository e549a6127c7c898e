/** A way to work through a skill in the app. The `id` of a `lesson` is its skill's. */
export interface ExerciseReference {
  kind: 'worksheet' | 'guide' | 'meditation' | 'lesson';
  id: string;
}
