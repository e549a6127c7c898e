import { findSensitiveTopic } from '../screenItem';

function screenText(title) {
  return findSensitiveTopic({ title, description: '', theme: '', audioUrl: '' });
}

it.each([
  ['Bile, Phelgm, Pus, Blood, Sweat, Fat', 'body parts'],
  ['Skin, Flesh and Bones', 'body parts'],
  ['Head Hair, Body Hair, Nails', 'body parts'],
  ['Nails, Teeth & Skin', 'body parts'],
  ['Heart, Liver, Diaphragm', 'body parts'],
  ['Large and Small Intestines', 'body parts'],
  ['Tears, Grease, Saliva', 'body parts'],
  ['Contemplation of the Bones', 'body parts'],
  ['The Parts of the Body', 'body parts'],
  ['32 Bodily Parts', 'body parts'],
  ['32parts', 'body parts'],
  ['Thirty-two-part Practice', 'body parts'],
  ['Contemplating Dissolution of the Body', 'bodily decay'],
  ['Impermanence of the Body', 'bodily decay'],
  ['This Body Is Impermanent', 'bodily decay'],
  ['The Ageing Body', 'bodily decay'],
  ['Five Subjects for Frequent Recollection', 'death contemplation'],
  ['Five Things for Recollection', 'death contemplation'],
  ['The 5 Rememberances', 'death contemplation'],
  ['The Five Great Reflections', 'death contemplation'],
  ['A Daily Recollection', 'death contemplation'],
  ['Aging, Sickness and Loss', 'death contemplation'],
  ['Maranussati', 'death contemplation'],
  ['A-subha Practice', 'body repulsion'],
  ['Kāya gatā sati', 'body repulsion'],
  ['The Un-Beautiful', 'body repulsion'],
  ['The Body as a Bag of Filth', 'body repulsion'],
  ['Thirty-Two Aspects of the Body', 'body parts'],
  ['Heart, Lungs, Stomach', 'body parts'],
  ['Tendons and Bones', 'body parts'],
  ['This Body Will Not Last', 'bodily decay'],
  ['The Withering Body', 'bodily decay'],
  ['The Bloated and Festering', 'bodily decay'],
  ['Five Facts to Reflect On', 'death contemplation'],
  ['I Am of the Nature to Grow Ill', 'death contemplation'],
  ['Your Last Day', 'death contemplation'],
  ['Imagining Your Own Burial', 'death contemplation'],
])('screens %j for %s', (text, expectedTopic) => {
  expect(screenText(text)).toBe(expectedTopic);
});

it.each([
  'Guided Body Scan',
  'Body Scan, Part 2',
  'Early Morning - Body (Part 1)',
  'Whole Body Breathing',
  'Kindness for the Body',
  'Feeling Your Sitting Bones',
  'Last Day Guided Meditation',
  'Relaxing into Impermanence',
  'Recollecting Our Goodness',
  'Day 5 Reflections and Guided Metta',
  'A scan of each part of the body, feeling the air on your skin',
])('keeps %j', (text) => {
  expect(screenText(text)).toBeUndefined();
});
