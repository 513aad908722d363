export const algorithm = {
  title: 'Algorithm',
  rule: {
    amplitude: '%{channel} A5 %{a5} (without A5: A10 %{a10}; without either: MCF %{mcf})',
    HYPERFIBRINOLYSIS: {
      condition: 'EXTEM ML > %{extemMl}.',
      marked:
        'APTEM ML ≤ %{aptemMl}, or APTEM MCF at least %{aptemGain} above EXTEM MCF, or EXTEM ML ≥ %{markedMl}.',
    },
    HEPARIN_EFFECT: {
      condition:
        'INTEM CT > %{intemCt}, and HEPTEM CT is shorter: ≤ %{heptemCt}, or by at least %{shortening}.',
      marked: 'HEPTEM CT is at least %{shortening} shorter than INTEM CT.',
    },
    FIBRINOGEN_DEFICIT: {
      condition: '%{fibtemLow}.',
      marked: '%{fibtemVeryLow}, or %{extemVeryLow}.',
    },
    PLATELET_DEFICIT: {
      condition: '%{extemLow}, and %{fibtemNotLow}.',
      marked: '%{extemVeryLow}.',
    },
    FACTOR_DEFICIT: {
      condition:
        'EXTEM CT > %{extemCt}, unless a heparin effect with INTEM CT ÷ HEPTEM CT ≥ %{protamineRatio} masks it.',
      marked: 'EXTEM CT ≥ %{markedCt}; with a fibrinogen deficiency, ≥ %{markedCtWithLowFibrinogen}.',
    },
    HYPERCOAGULABLE: {
      condition: 'EXTEM MCF > %{extemMcf}, INTEM MCF > %{intemMcf} or FIBTEM MCF > %{fibtemMcf}.',
      marked: 'MCF is high in at least %{channelCount} of these channels.',
    },
  },
};
