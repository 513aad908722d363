export const settings = {
  title: 'Settings',
  appearance: 'Display',
  language: 'Language',
  theme: 'Theme',
  option: {
    system: 'System',
    light: 'Light',
    dark: 'Dark',
  },
  protocol: 'Local protocol',
  protocolCaption: 'Match these to your laboratory and reagent.',
  about: 'About',
  disclaimer: 'Disclaimer',
  version: 'Version %{version}',
  editor: {
    subtitle: 'Changes apply once saved',
    save: 'Save changes',
    saved: 'Saved. Tests already in History are unchanged.',
    notStored: 'Not saved: these values apply only until the app closes.',
    correctField: 'To save, correct: %{field}',
    edited: 'edited',
    defaultValue: 'Default %{value}',
    noDefault: 'Default: none',
    discardTitle: 'Discard your changes?',
    discardMessage: 'They are not saved, so the previous values stay in use.',
    discard: 'Discard changes',
    reset: 'Reset to defaults',
    resetTitle: 'Reset to the defaults?',
  },
  ranges: {
    title: 'Reference ranges',
    active: 'Active ranges',
    activeCaption:
      'An obstetric or pediatric context, or a weight under %{weight}, selects its own ranges. You can also pick them for one case in New.',
    edit: 'Edit limits',
    editCaption: 'Saved tests keep the limits that they were read with.',
    unedited: 'Defaults',
    editedCount: {
      one: '1 edited',
      other: '%{count} edited',
    },
    editedSummary: {
      one: '1 limit differs from the defaults.',
      other: '%{count} limits differ from the defaults.',
    },
    resetMessage:
      'Every limit of this set returns to its default. The other sets and your saved tests do not change.',
    help: 'A value equal to a limit is in range, and a blank limit never flags. APTEM and HEPTEM have their own limits.',
    limitLabel: {
      low: 'Low',
      high: 'High',
      trigger: 'Trigger',
    },
    limitName: {
      low: 'low limit',
      high: 'high limit',
      trigger: 'treatment trigger',
    },
    triggerTitle: 'The low A5 and A10 limits are treatment triggers',
    triggerWarning:
      'The minimum printed by the device is lower. Copying it here would miss fibrinogen deficiency in a bleeding patient.',
    error: {
      lowAboveHigh: 'The low limit cannot be above the high limit.',
      requiredByRule: 'A rule needs this limit, so it cannot be blank.',
    },
  },
  constants: {
    title: 'Dose constants',
    limits: 'From %{min} to %{max}',
    example: 'Worked example',
    editedSummary: 'The constants in use differ from the defaults.',
    resetMessage:
      'The divisor returns to %{divisor}, and the rise per unit to %{platelets}. Your saved tests do not change.',
    fibrinogenDivisor: {
      name: 'Divisor',
      formula: 'Grams = target A5 rise × weight ÷ divisor',
      example: 'An adult of %{weight}, to raise FIBTEM A5 by %{amplitude}.',
      caption: 'A lower divisor gives a higher dose, under %{weight} too.',
    },
    plateletMmPerUnit: {
      name: 'Rise per unit',
      formula: 'Units = (low limit − EXTEM amplitude) ÷ rise per unit',
      example: 'An adult of %{weight} with EXTEM A5 %{amplitude}, on the default ranges.',
      caption:
        'A unit is one adult pooled or apheresis dose. Under %{weight}, the dose is in mL/kg and does not use this constant.',
    },
  },
  privacy: {
    title: 'Privacy',
    summary: 'On this phone only',
    collection: {
      title: 'Nothing is collected',
      body: 'There is no account, no analytics and no server. The app works offline.',
    },
    storage: {
      title: 'What is stored',
      body: 'Your saved tests, your settings and the entry in progress. They are left out of backups and protected only by the phone’s own lock.',
    },
    labels: {
      title: 'Keep labels anonymous',
      body: 'Use a room or a bed, never a name or a record number. The label appears on the report.',
    },
    photos: {
      title: 'Photos',
      body: 'A scanned result is read on this phone. The photo is never uploaded, and is not saved with the test.',
    },
    sharing: {
      title: 'What leaves the phone',
      body: 'Only a report that you share. Opening a source in the Guide contacts that website and sends it no test data.',
    },
    deletion: {
      title: 'Deleting your data',
      body: 'Delete all, in History, erases every test and the entry in progress. Uninstalling the app erases your settings too.',
    },
  },
};
