export const clinical = {
  context: {
    trauma: 'Trauma',
    cardiac: 'Cardiac',
    obstetric: 'Obstetric',
    perioperative: 'Perioperative',
    pediatric: 'Pediatric',
    other: 'Other',
  },
  rangeSet: {
    adult: 'Adult',
    obstetric: 'Obstetric',
    pediatric: 'Pediatric',
  },
  rangeSetPhrase: {
    adult: 'Adult ranges',
    obstetric: 'Obstetric ranges',
    pediatric: 'Pediatric ranges',
  },
  rangeSetEdited: '%{name} (edited)',
  rangeSetNote: {
    adult: 'Adults, and children from 12 years.',
    obstetric: 'Labor and postpartum, with a higher fibrinogen trigger.',
    pediatric: 'Pediatric ranges are a composite for term newborns to 11 years, not for preterm infants.',
  },
  channel: {
    EXTEM: 'Extrinsic pathway',
    INTEM: 'Intrinsic pathway',
    FIBTEM: 'Fibrin without platelets',
    APTEM: 'EXTEM with lysis blocked',
    HEPTEM: 'INTEM without heparin',
  },
  spokenUnit: {
    s: 'seconds',
    mm: 'millimeters',
    '%': 'percent',
  },
  rangeStatus: {
    low: 'below range',
    high: 'above range',
  },
  fieldError: {
    notANumber: 'Use digits only, with at most one decimal comma or point.',
    negative: 'The value cannot be negative.',
    ambiguousSeparator: 'Ambiguous: type the number without a separator, such as 1200.',
    outsideLimits: 'Enter a value from %{min} to %{max}.',
  },
  flatTraceHelp: 'Flat trace? Enter CT %{max} and amplitude 0.',
  curve: {
    referenceBand: 'Reference range',
    estimated: 'Estimated: no %{params}',
    previous: 'Previous test',
    caption: 'Curves are drawn from the values, not the device’s trace.',
    summary: '%{channel} curve: %{values}',
    noValues: 'no values, reference range only',
  },
  finding: {
    HYPERFIBRINOLYSIS: 'Hyperfibrinolysis',
    HEPARIN_EFFECT: 'Heparin effect',
    FIBRINOGEN_DEFICIT: 'Fibrinogen deficiency',
    PLATELET_DEFICIT: 'Platelet deficit or dysfunction',
    FACTOR_DEFICIT: 'Factor deficiency',
    HYPERCOAGULABLE: 'Hypercoagulability',
  },
  findingShort: {
    HYPERFIBRINOLYSIS: 'Hyperfibrinolysis',
    HEPARIN_EFFECT: 'Heparin',
    FIBRINOGEN_DEFICIT: 'Fibrinogen',
    PLATELET_DEFICIT: 'Platelets',
    FACTOR_DEFICIT: 'Factors',
    HYPERCOAGULABLE: 'Hypercoagulable',
  },
  severity: {
    mild: 'Mild',
    marked: 'Marked',
  },
  headline: {
    findings: {
      one: '1 finding',
      other: '%{count} findings, in treatment order',
    },
    noPattern: 'No pattern detected in the values entered',
    outOfRange: {
      one: 'No pattern detected, but 1 value is out of range',
      other: 'No pattern detected, but %{count} values are out of range',
    },
  },
  noPatternShort: 'No pattern detected',
  outOfRangeCount: {
    one: '1 out of range',
    other: '%{count} out of range',
  },
  treatOnlyIfBleeding: 'Treat only if the patient is bleeding.',
  repeatAfterTreatment: 'Repeat the test 10–15 min after treatment.',
  blindSpotsTitle: 'What this test cannot see',
  blindSpots:
    'Surgical bleeding, antiplatelet drugs, von Willebrand disease, some anticoagulants, hypothermia, acidosis and low calcium.',
  earlyLysisCaveat: 'ML grows during a run, so a low early ML excludes nothing.',
  advice: {
    antifibrinolytic: 'Consider an antifibrinolytic (tranexamic acid), per local protocol.',
    confirmLysisWithAptem: 'Confirm with APTEM, without delaying treatment.',
    lysisNotConfirmed:
      'APTEM ML is high too, so lysis is not confirmed: think of clot retraction or low factor XIII.',
    lysisCommonInChildren: 'A high ML is common in healthy children.',
    protamine:
      'Consider protamine per local protocol, unless heparin is intended (bypass, ECMO) or the sample came from a heparinized line.',
    repeatWithoutProtamine:
      'Consider repeating the test: INTEM and HEPTEM differ little. No protamine on this result alone.',
    fibrinogen: 'Consider fibrinogen concentrate or cryoprecipitate.',
    clotFirmOverall:
      'The clot is firm overall: published algorithms give fibrinogen only when EXTEM is low too.',
    platelets: 'Consider a platelet transfusion. Check the platelet count and antiplatelet drugs.',
    treatLysisFirst: 'Consider treating the lysis first, then repeat the test: the clot is firm in APTEM.',
    factors: 'Consider PCC or plasma, per local protocol. Ask about anticoagulants.',
    replaceFibrinogenFirst:
      'Consider replacing fibrinogen first, then repeat the test: low fibrinogen also prolongs CT.',
    checkFibtemFirst: 'Consider checking FIBTEM first: low fibrinogen also prolongs CT.',
    runHeptemFirst: 'Consider running HEPTEM first: INTEM CT is long, so heparin may be the cause.',
    repeatForProtamineExcess:
      'Consider repeating the test in 10 min first: a long HEPTEM CT may be protamine excess.',
    noProcoagulant:
      'Consider reviewing thrombosis risk once bleeding is controlled. Give no procoagulant for this.',
  },
  notAssessableTitle: 'Not assessable',
  reason: {
    noExtemMl: 'Needs EXTEM ML.',
    noIntemCt: 'Needs INTEM CT.',
    noHeptemCt: 'INTEM CT is long: needs HEPTEM CT.',
    noFibtemAmplitude: 'Needs FIBTEM A5, A10 or MCF.',
    noExtemAmplitude: 'Needs EXTEM A5, A10 or MCF.',
    lowExtemWithoutFibtem: 'EXTEM is low: needs FIBTEM to tell platelets from fibrinogen.',
    maskedByFibrinogen: 'May also be present, masked by low fibrinogen; repeat the test after treatment.',
    maskedByFibrinogenWeakClot:
      'May also be present. EXTEM is very low, so platelets are probably needed as well; repeat the test after treatment.',
    noExtemCt: 'Needs EXTEM CT.',
    maskedByHeparin: 'May also be present, masked by heparin; repeat the test after treatment.',
    noMcf: 'Needs an EXTEM, INTEM or FIBTEM MCF.',
  },
  caseNote: {
    tranexamicAcidWithoutDelay: 'Never wait for this test to give tranexamic acid (within 3 h).',
    heparinPartlyCorrected: 'HEPTEM only partly corrects the CT, so heparin may contribute.',
    heptemHighNotHeparin:
      'A long HEPTEM CT is not heparin: think of protamine excess, intrinsic factors or an anticoagulant. No more protamine on this result.',
    flatFibtem: 'A flat FIBTEM suggests very low fibrinogen or lysis.',
  },
  otherOutOfRangeTitle: 'Other values out of range',
  typoTitle: 'Check for a typo',
  typo: {
    amplitudeAboveMcf: '%{first} is above %{second}, which is the maximum.',
    fibtemAboveExtem: '%{first} is above %{second}; FIBTEM is only part of the clot.',
    cftWithLowMcf: '%{first} is entered, but %{second} never reaches 20 mm.',
    lowWeightForContext: 'The weight is a child’s, but the context is not pediatric.',
    highWeightForRangeSet: 'The weight is an adult’s, but the pediatric ranges are in use.',
  },
  outOfRangeTitle: 'Values out of range',
};
