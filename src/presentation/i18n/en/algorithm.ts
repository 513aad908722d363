export const algorithm = {
  title: 'Algorithm',
  showList: 'Show as a list',
  showChart: 'Show as a chart',
  stepsLabel: 'Steps, in treatment order',
  stepPosition: 'Step %{position} of %{total}',
  answer: {
    yes: 'yes',
    no: 'no',
  },
  branch: {
    yes: 'If yes: %{action}',
    no: 'If no: %{action}',
  },
  step: {
    bleeding: 'Is the patient bleeding?',
    preconditions: 'Correct the preconditions',
    HYPERFIBRINOLYSIS: 'Clot lysis?',
    HEPARIN_EFFECT: 'Heparin effect?',
    FIBRINOGEN_DEFICIT: 'Low fibrinogen?',
    PLATELET_DEFICIT: 'Platelet deficit?',
    FACTOR_DEFICIT: 'Factor deficiency?',
    HYPERCOAGULABLE: 'Hypercoagulability?',
    anyFinding: 'Any pattern found?',
    repeatTest: 'Repeat the test',
  },
  action: {
    bleeding: 'Do not treat',
    HYPERFIBRINOLYSIS: 'Antifibrinolytic',
    HEPARIN_EFFECT: 'Protamine',
    FIBRINOGEN_DEFICIT: 'Fibrinogen',
    PLATELET_DEFICIT: 'Platelets',
    FACTOR_DEFICIT: 'PCC or plasma',
    HYPERCOAGULABLE: 'Review thrombosis risk',
    anyFinding: 'Look for other causes',
  },
  repeatDelay: '10–15 min after treatment',
  precondition: {
    intro:
      'Clotting needs these conditions, and this test does not measure them. Correct them alongside any treatment.',
    temperature: 'Temp. > %{limit} °C',
    ph: 'pH > %{limit}',
    calcium: 'Ionized Ca > %{limit} mmol/L',
    hemoglobin: 'Hb ≥ %{limit} g/dL',
  },
  status: {
    found: 'Found',
    deferred: 'Found, another step first',
    notAssessable: 'Not assessable',
    notFound: 'Not found',
  },
  note: {
    repeatFirst: 'Repeat the test first',
    afterLysis: 'Treat the lysis first',
    afterFibrinogen: 'Fibrinogen first',
    fibtemFirst: 'Check FIBTEM first',
    heptemFirst: 'Run HEPTEM first',
    caveat: 'see caveat',
    missingValue: 'A value is missing',
    maskedByFibrinogen: 'Masked by low fibrinogen',
    probablyNeeded: 'Probably needed too',
    maskedByHeparin: 'Masked by heparin',
  },
  caseNote: {
    tranexamicAcidWithoutDelay: 'Never delay TXA',
    heparinPartlyCorrected: 'Heparin may contribute',
    heptemHighNotHeparin: 'Long HEPTEM CT',
    flatFibtem: 'Flat FIBTEM',
  },
  sheet: {
    thisTest: 'This test',
    condition: 'Found when',
    marked: 'Marked when',
    advice: 'If found',
    openGuide: 'About this pattern',
    notBleeding: 'An abnormal result without bleeding is no reason to give blood components or concentrates.',
    traumaOrObstetric: 'Trauma or obstetric bleeding',
    repeatReason:
      'Then go through the steps again: one deficit can mask another, and a treatment can correct several values.',
  },
  rule: {
    amplitude: '%{channel} A5 %{a5} (without A5: A10 %{a10}; without either: MCF %{mcf})',
    HYPERFIBRINOLYSIS: {
      short: '%{firstComparison}',
      condition: 'EXTEM ML > %{extemMl}.',
      marked:
        'APTEM ML ≤ %{aptemMl}, or APTEM MCF at least %{aptemGain} above EXTEM MCF, or EXTEM ML ≥ %{markedMl}.',
      caution:
        'A low early ML excludes nothing. In trauma or obstetric bleeding, never wait for this test to give tranexamic acid.',
    },
    HEPARIN_EFFECT: {
      short:
        '%{firstComparison} and HEPTEM\u00a0CT shorter:\u00a0%{secondLimit}\u00a0or\u00a0by ≥ %{shortening}',
      condition:
        'INTEM CT > %{intemCt}, and HEPTEM CT is shorter: ≤ %{heptemCt}, or by at least %{shortening}.',
      marked: 'HEPTEM CT is at least %{shortening} shorter than INTEM CT.',
      caution:
        'With INTEM CT ÷ HEPTEM CT < %{protamineRatio}, repeat the test: no protamine on that result alone.',
    },
    FIBRINOGEN_DEFICIT: {
      short: '%{firstComparison}',
      condition: '%{fibtemLow}.',
      marked: '%{fibtemVeryLow}, or %{extemVeryLow}.',
      caution: 'Outside obstetrics, published algorithms give fibrinogen only when EXTEM is low too.',
    },
    PLATELET_DEFICIT: {
      short: '%{firstComparison} and\u00a0%{secondComparison}',
      condition: '%{extemLow}, and %{fibtemNotLow}.',
      marked: '%{extemVeryLow}.',
      caution:
        'With lysis and a firm clot in APTEM, treat the lysis first. A low FIBTEM can mask this pattern.',
    },
    FACTOR_DEFICIT: {
      short: '%{firstComparison}, not\u00a0masked\u00a0by\u00a0heparin',
      condition:
        'EXTEM CT > %{extemCt}, unless a heparin effect with INTEM CT ÷ HEPTEM CT ≥ %{protamineRatio} masks it.',
      marked: 'EXTEM CT ≥ %{markedCt}; with a fibrinogen deficiency, ≥ %{markedCtWithLowFibrinogen}.',
      caution: 'Low fibrinogen also prolongs CT: replace it first, then repeat the test.',
    },
    HYPERCOAGULABLE: {
      short: '%{firstComparison}, %{secondComparison} or\u00a0%{thirdComparison}',
      condition: 'EXTEM MCF > %{extemMcf}, INTEM MCF > %{intemMcf} or FIBTEM MCF > %{fibtemMcf}.',
      marked: 'MCF is high in at least %{channelCount} of these channels.',
      caution: 'This pattern does not explain bleeding: keep looking for its cause.',
    },
  },
};
