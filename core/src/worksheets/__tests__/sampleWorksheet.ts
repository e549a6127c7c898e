export const WORKSHEET = {
  id: 'sample',
  title: 'Sample',
  steps: [
    { id: 'event', type: 'text', label: 'Event' },
    { id: 'before', type: 'rating', label: 'Before' },
    {
      id: 'fits',
      type: 'choice',
      label: 'Fits',
      options: [
        { id: 'yes', label: 'Yes' },
        { id: 'no', label: 'No' },
      ],
    },
    { id: 'ideas', type: 'list', label: 'Ideas', when: { fits: ['yes'] } },
    {
      id: 'links',
      type: 'links',
      label: 'Links',
      linkLabel: 'Link',
      skillLabel: 'Next time',
      options: [{ id: 'thought', label: 'Thought' }],
      unless: { fits: ['no'] },
    },
    { id: 'after', type: 'rating', label: 'After' },
    { id: 'addedText', type: 'text', label: 'Also written' },
  ],
  resultSections: [
    { layout: 'boxes', items: [{ stepId: 'event' }, { stepId: 'ideas' }] },
    { layout: 'change', title: 'Strength', beforeStepId: 'before', afterStepId: 'after' },
  ],
};
