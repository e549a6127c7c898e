/** In the order of the card. */
export const CARD_SECTIONS = ['targets', 'activities', 'skills'] as const;

export type CardSection = (typeof CARD_SECTIONS)[number];

export const SECTION_DEFINITIONS = {
  targets: { collection: 'targets', icon: 'locate-outline', palette: 'sunrise' },
  skills: { collection: 'cardSkills', icon: 'leaf-outline', palette: 'meadow' },
  activities: { collection: 'activities', icon: 'walk-outline', palette: 'sky' },
} as const;
