export const common = {
  back: 'Back',
  close: 'Close',
  cancel: 'Cancel',
  undo: 'Undo',
  retry: 'Try again',
  untitledTest: 'Unlabeled test',
  tabs: {
    Entry: 'New',
    History: 'History',
    Algorithm: 'Algorithm',
    Guide: 'Guide',
    Settings: 'Settings',
  },
  keypad: {
    previous: 'Previous field',
    next: 'Next field',
    done: 'Done',
  },
  disclaimer: {
    title: 'Before you start',
    changedTitle: 'This notice has changed',
    tagline: 'Read a thromboelastometry result at the bedside.',
    accept: 'I understand',
    footer: 'Educational aid, not a medical device. Verify with local protocol.',
    purpose: {
      title: 'Education and decision support',
      body: 'For healthcare professionals. It is not a medical device, does not diagnose and does not replace clinical judgment.',
    },
    verify: {
      title: 'Verify every range and dose',
      body: 'They are indicative and depend on your laboratory, reagent and protocol. No clinician has reviewed these rules.',
    },
    privacy: {
      title: 'Everything stays on this phone',
      body: 'No account and no personal data collected. Only what you share leaves the device.',
    },
    independence: {
      title: 'Independent',
      body: 'Not affiliated with or endorsed by the maker of any test device.',
    },
  },
  crash: {
    title: 'Something went wrong',
    message: 'The values you typed and your saved tests are kept.',
    action: 'Back to New',
  },
  settingsFault: {
    preferences: {
      load: 'Your preferences could not be read, so the defaults apply, including the Adult ranges. Changes are not saved.',
      save: 'Your preferences could not be saved. They apply until the app closes.',
    },
    protocol: {
      load: 'Your local ranges and dose constants could not be read, so the defaults apply. Changes are not saved.',
      save: 'Your ranges and dose constants could not be saved. They apply until the app closes.',
    },
    replace: 'Replace',
    replaceTitle: 'Replace the unreadable settings?',
    replaceMessage: 'The stored settings are erased for good, and the ones now in use are kept instead.',
  },
  errorCount: {
    one: '1 error',
    other: '%{count} errors',
  },
  zoom: {
    in: 'Zoom in',
    out: 'Zoom out',
    reset: 'Reset zoom, now %{scale}',
  },
};
