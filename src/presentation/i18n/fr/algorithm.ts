import type { algorithm as english } from '../en/algorithm';

export const algorithm: typeof english = {
  title: 'Algorithme',
  rule: {
    amplitude: '%{channel} A5 %{a5} (sans A5 : A10 %{a10} ; sans les deux : MCF %{mcf})',
    HYPERFIBRINOLYSIS: {
      condition: 'EXTEM ML > %{extemMl}.',
      marked:
        'APTEM ML ≤ %{aptemMl}, ou APTEM MCF supérieure d’au moins %{aptemGain} à EXTEM MCF, ou EXTEM ML ≥ %{markedMl}.',
    },
    HEPARIN_EFFECT: {
      condition:
        'INTEM CT > %{intemCt} et HEPTEM CT plus court : ≤ %{heptemCt}, ou raccourci d’au moins %{shortening}.',
      marked: 'HEPTEM CT est plus court qu’INTEM CT d’au moins %{shortening}.',
    },
    FIBRINOGEN_DEFICIT: {
      condition: '%{fibtemLow}.',
      marked: '%{fibtemVeryLow}, ou %{extemVeryLow}.',
    },
    PLATELET_DEFICIT: {
      condition: '%{extemLow} et %{fibtemNotLow}.',
      marked: '%{extemVeryLow}.',
    },
    FACTOR_DEFICIT: {
      condition:
        'EXTEM CT > %{extemCt}, sauf s’il est masqué par un effet de l’héparine avec INTEM CT ÷ HEPTEM CT ≥ %{protamineRatio}.',
      marked: 'EXTEM CT ≥ %{markedCt} ; avec un déficit en fibrinogène, ≥ %{markedCtWithLowFibrinogen}.',
    },
    HYPERCOAGULABLE: {
      condition: 'EXTEM MCF > %{extemMcf}, INTEM MCF > %{intemMcf} ou FIBTEM MCF > %{fibtemMcf}.',
      marked: 'La MCF est élevée dans au moins %{channelCount} de ces canaux.',
    },
  },
};
