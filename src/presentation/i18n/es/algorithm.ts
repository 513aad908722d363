import type { algorithm as english } from '../en/algorithm';

export const algorithm: typeof english = {
  title: 'Algoritmo',
  rule: {
    amplitude: '%{channel} A5 %{a5} (sin A5: A10 %{a10}; sin ninguna de las dos: MCF %{mcf})',
    HYPERFIBRINOLYSIS: {
      condition: 'EXTEM ML > %{extemMl}.',
      marked:
        'APTEM ML ≤ %{aptemMl}, o APTEM MCF al menos %{aptemGain} por encima de EXTEM MCF, o EXTEM ML ≥ %{markedMl}.',
    },
    HEPARIN_EFFECT: {
      condition:
        'INTEM CT > %{intemCt} y HEPTEM CT más corto: ≤ %{heptemCt}, o acortado al menos un %{shortening}.',
      marked: 'HEPTEM CT es al menos un %{shortening} más corto que INTEM CT.',
    },
    FIBRINOGEN_DEFICIT: {
      condition: '%{fibtemLow}.',
      marked: '%{fibtemVeryLow}, o %{extemVeryLow}.',
    },
    PLATELET_DEFICIT: {
      condition: '%{extemLow} y %{fibtemNotLow}.',
      marked: '%{extemVeryLow}.',
    },
    FACTOR_DEFICIT: {
      condition:
        'EXTEM CT > %{extemCt}, salvo que lo enmascare un efecto de heparina con INTEM CT ÷ HEPTEM CT ≥ %{protamineRatio}.',
      marked: 'EXTEM CT ≥ %{markedCt}; con déficit de fibrinógeno, ≥ %{markedCtWithLowFibrinogen}.',
    },
    HYPERCOAGULABLE: {
      condition: 'EXTEM MCF > %{extemMcf}, INTEM MCF > %{intemMcf} o FIBTEM MCF > %{fibtemMcf}.',
      marked: 'La MCF es alta en al menos %{channelCount} de estos canales.',
    },
  },
};
