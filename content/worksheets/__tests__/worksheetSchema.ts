import glyphMap from '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/Ionicons.json';
import { array, boolean, lazy, number, object, string } from 'yup';
import { BUILT_IN_SKILLS } from '@content/skills';

const text = string().trim().required();
const icon = string().oneOf(Object.keys(glyphMap), '${path} is not an Ionicons name');
const skillId = string().oneOf(BUILT_IN_SKILLS.map(({ id }) => id));
const appearance = {
  icon,
  letter: string().max(2),
  tone: string().oneOf(['accent', 'emotion', 'info', 'success']),
};
const conditions = { when: object(), unless: object() };

function defineList(fields) {
  return array(object(fields).noUnknown()).min(1).required();
}

const options = defineList({
  id: text,
  label: text,
  description: string(),
  notes: object(),
  ...appearance,
});
const STEP_FIELDS = {
  text: { isQuote: boolean(), linksStepId: string() },
  list: {},
  choice: { options, isMultiple: boolean() },
  rating: { lowLabel: text, highLabel: text },
  links: { options, linkLabel: text, skillLabel: text },
};

const answersSectionFields = {
  title: string(),
  items: defineList({ stepId: text, ...appearance }),
};
const SECTION_FIELDS = {
  answers: answersSectionFields,
  boxes: answersSectionFields,
  checklist: answersSectionFields,
  rows: answersSectionFields,
  statement: answersSectionFields,
  timeline: answersSectionFields,
  advice: { icon: icon.required(), title: text, text, skillId },
  change: { title: text, titleStepId: string(), beforeStepId: text, afterStepId: text },
  score: {
    stepIds: array(text).required(),
    bands: defineList({ minCount: number().required(), title: text, text }),
  },
};

const stepSchema = lazy((step) =>
  object({
    id: text,
    type: text.oneOf(Object.keys(STEP_FIELDS)),
    question: text.max(48),
    label: text,
    hint: text,
    example: string(),
    recallStepIds: array(text),
    noteName: string(),
    ...conditions,
    ...STEP_FIELDS[step.type],
  }).noUnknown(),
);

const sectionSchema = lazy((section) =>
  object({
    layout: text.oneOf(Object.keys(SECTION_FIELDS)),
    ...conditions,
    ...SECTION_FIELDS[section.layout],
  }).noUnknown(),
);

export const worksheetSchema = object({
  id: text.matches(/^[a-z-]+$/),
  title: text.max(40),
  summary: text,
  skillIds: array(skillId.required()).required(),
  durationMinutes: number().integer().positive().required(),
  caution: string(),
  canPinToCrisis: boolean(),
  steps: array(stepSchema).required(),
  resultTitle: text,
  resultSections: array(sectionSchema).min(1).required(),
}).noUnknown();
