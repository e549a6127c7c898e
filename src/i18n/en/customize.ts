export const customize = {
  title: 'Customise card',
  subtitle: 'Past cards keep what you recorded.',
  section: 'Card section',
  onCard: 'On your card',
  offCard: 'Off your card',
  activate: 'Put {{label}} back on my card',
  deactivate: 'Take {{label}} off my card',
  edit: 'Edit {{label}}',
  full: 'This section has room for {{limit}}. Take one off your card first.',
  targets: {
    name: 'Targets',
    add: 'Add a target',
    emptyTitle: 'No targets on your card',
    emptyMessage: 'A target is an urge, thought, feeling or behaviour that you rate each day.',
  },
  skills: {
    name: 'Skills',
    add: 'Add a skill',
    emptyTitle: 'No skills on your card',
    emptyMessage: 'Start with two or three that you’re learning now.',
  },
  activities: {
    name: 'Activities',
    add: 'Add an activity',
    emptyTitle: 'No activities on your card',
    emptyMessage: 'Keep track of things that steady you, such as sleep, meals or a walk.',
  },
};
