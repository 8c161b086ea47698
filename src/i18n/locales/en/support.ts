export const support = {
  search: {
    label: 'Search help',
    resultCount_one: '{{count}} result',
    resultCount_other: '{{count}} results',
    noResultsTitle: 'No articles found',
    noResultsMessage: 'Try other words, or contact us below.',
  },
  sectionsLabel: 'Help sections',
  sections: {
    faq: 'FAQs',
    troubleshooting: 'Troubleshooting',
    documentation: 'Documentation',
  },
  filter: {
    label: 'Asset type',
    all: 'All',
  },
  empty: {
    title: 'No articles here yet',
    message: 'Try another section, or contact us below.',
  },
  article: {
    updated: 'Updated {{date}}',
  },
  suggestion: 'Try first: {{title}}',
  contact: {
    title: 'Still need help?',
    email: 'E-mail {{email}}',
  },
  urgent: {
    title: 'Urgent help',
    subtitle: 'Make it safe, then call us',
    warning:
      'Stay away from powered equipment while the floor is wet. If anyone is hurt, or you see sparks or smoke, call the emergency services.',
    stepsTitle: 'Make it safe',
    contactTitle: 'Then call us',
    problems: {
      leak: {
        label: 'Leak',
        step1: {
          title: 'Switch off the power',
          detail: 'Only from a dry place, with dry hands.',
        },
        step2: {
          title: 'Stop the water',
          detail:
            'Close the feed valve or the main supply. On a bottled dispenser, lift off the bottle.',
        },
        step3: {
          title: 'Leave it off',
          detail:
            'Do not open any housing or panel. Flooded equipment needs an inspection before you use it again.',
        },
      },
      noWater: {
        label: 'No water',
        step1: {
          title: 'Stop a pump that is running dry',
          detail: 'If it runs but no water comes, switch it off at once.',
        },
        step2: {
          title: 'Check the supply',
          detail:
            'Try another tap. See that the feed valve is open and the sump or feed tank has water.',
        },
        step3: {
          title: 'Note any alarm',
          detail: 'Equipment can stop to protect itself. Never bypass a safety switch.',
        },
      },
      overflow: {
        label: 'Overflow',
        step1: {
          title: 'Switch off the pump',
          detail: 'Use the main switch if the area around it is wet.',
        },
        step2: {
          title: 'Check the controller',
          detail: 'In Manual, the pump keeps running when the tank is full. It should be in Auto.',
        },
        step3: {
          title: 'Stay out of the tank',
          detail: 'Leave a stuck float or an electrical panel to a technician.',
        },
      },
    },
  },
};
