export const ASSESSMENTS: { id: string }[] = [];
