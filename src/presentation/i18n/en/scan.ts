export const scan = {
  title: 'Scan photo',
  subtitle: 'Read on this device, never sent',
  pickPhoto: 'Choose from gallery',
  enterManually: 'Enter manually',
  retake: 'Retake',
  asking: {
    title: 'Allow the camera',
    message: 'The camera only photographs the result. The photo is read on this device, then deleted.',
  },
  denied: {
    title: 'Camera access is off',
    message:
      'To photograph a result, allow the camera in the system settings. You can also use a photo that you already have.',
    openSettings: 'Open settings',
  },
  unavailable: {
    title: 'The camera did not start',
    message: 'Another app may be using it.',
  },
  camera: {
    hint: 'Fill the frame, with the channel names in view.',
    shutter: 'Take photo',
    gallery: 'Gallery',
    torch: 'Torch',
  },
  reading: {
    title: 'Reading the values…',
    note: 'You check every value before it is used.',
  },
  noValues: 'No values found; try better light or enter manually',
  tooManyWords: 'Too much text; photograph only the result',
  otherAnalyzer: {
    title: 'This looks like a %{name} result',
    message:
      '%{name} has its own reference ranges. This app interprets only EXTEM, INTEM, FIBTEM, APTEM and HEPTEM, so do not type these values either.',
  },
  tips: {
    title: 'For a better photo',
    frame: 'Move closer, and keep the channel names in view.',
    glare: 'Avoid glare. Use the torch on paper, not on a screen.',
    steady: 'Hold the phone still and square to the result.',
  },
  review: {
    title: 'Check the values',
    subtitle: { one: '1 value found', other: '%{count} values found' },
    include: 'Use %{field}',
    missingValue: 'No value was read. Type it if the result shows one.',
    correctRow: 'Correct or untick %{field}',
    nothingIncluded: 'Tick a value to apply',
    apply: { one: 'Apply 1 value', other: 'Apply %{count} values' },
  },
  status: {
    clear: 'Clear',
    check: 'Check',
    unsure: 'Unsure',
    missing: 'Not read',
    edited: 'Edited',
  },
  statusCount: {
    clear: { one: '1 clear', other: '%{count} clear' },
    check: { one: '1 to check', other: '%{count} to check' },
    unsure: { one: '1 unsure', other: '%{count} unsure' },
    missing: { one: '1 not read', other: '%{count} not read' },
  },
  reason: {
    overLimit: 'Beyond the measurable limit.',
    conflictingValues: 'The photo shows more than one value for it.',
    contradictsChannel: 'Implausible, or at odds with the other values.',
    unitMayBeDigit: 'The unit may have been read as a digit.',
    valueMisread: 'A digit was hard to read.',
    channelUncertain: 'It may belong to another channel.',
    weakAlignment: 'It may belong to another parameter.',
    notFinal: 'Not final: the test was still running.',
    labelMisread: 'The parameter name was hard to read.',
    unitMissing: 'No unit was read beside it.',
  },
  photo: {
    title: 'Photo',
    open: 'Enlarge the photo',
    description: 'The photo, with the values that were read outlined',
    hint: 'Pinch to zoom',
  },
};
