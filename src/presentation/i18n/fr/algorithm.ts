import type { algorithm as english } from '../en/algorithm';

export const algorithm: typeof english = {
  title: 'Algorithme',
  showList: 'Afficher en liste',
  showChart: 'Afficher le diagramme',
  stepsLabel: 'Étapes, dans l’ordre de traitement',
  stepPosition: 'Étape %{position} sur %{total}',
  answer: {
    yes: 'oui',
    no: 'non',
  },
  branch: {
    yes: 'Si oui : %{action}',
    no: 'Si non : %{action}',
  },
  step: {
    bleeding: 'Le patient saigne-t-il ?',
    preconditions: 'Corriger les prérequis',
    HYPERFIBRINOLYSIS: 'Lyse du caillot ?',
    HEPARIN_EFFECT: 'Effet de l’héparine ?',
    FIBRINOGEN_DEFICIT: 'Fibrinogène bas ?',
    PLATELET_DEFICIT: 'Déficit plaquettaire ?',
    FACTOR_DEFICIT: 'Déficit en facteurs ?',
    HYPERCOAGULABLE: 'Hypercoagulabilité ?',
    anyFinding: 'Un profil détecté ?',
    repeatTest: 'Répéter le test',
  },
  action: {
    bleeding: 'Ne pas traiter',
    HYPERFIBRINOLYSIS: 'Antifibrinolytique',
    HEPARIN_EFFECT: 'Protamine',
    FIBRINOGEN_DEFICIT: 'Fibrinogène',
    PLATELET_DEFICIT: 'Plaquettes',
    FACTOR_DEFICIT: 'CCP ou plasma',
    HYPERCOAGULABLE: 'Évaluer le risque thrombotique',
    anyFinding: 'Chercher une autre cause',
  },
  repeatDelay: '10–15 min après traitement',
  precondition: {
    intro:
      'La coagulation exige ces conditions, que ce test ne mesure pas. Corrigez-les en parallèle de tout traitement.',
    temperature: 'Temp. > %{limit} °C',
    ph: 'pH > %{limit}',
    calcium: 'Ca ionisé > %{limit} mmol/L',
    hemoglobin: 'Hb ≥ %{limit} g/dL',
  },
  status: {
    found: 'Présent',
    deferred: 'Présent, autre étape d’abord',
    notAssessable: 'Non évaluable',
    notFound: 'Non détecté',
  },
  note: {
    repeatFirst: 'Répéter d’abord le test',
    afterLysis: 'Traiter d’abord la lyse',
    afterFibrinogen: 'Fibrinogène d’abord',
    fibtemFirst: 'FIBTEM d’abord',
    heptemFirst: 'HEPTEM d’abord',
    caveat: 'voir réserve',
    missingValue: 'Valeur manquante',
    maskedByFibrinogen: 'Masqué par le fibrinogène bas',
    probablyNeeded: 'Probablement nécessaires',
    maskedByHeparin: 'Masqué par l’héparine',
  },
  caseNote: {
    tranexamicAcidWithoutDelay: 'Ne pas retarder l’ATX',
    heparinPartlyCorrected: 'L’héparine peut contribuer',
    heptemHighNotHeparin: 'HEPTEM CT long',
    flatFibtem: 'FIBTEM plat',
  },
  sheet: {
    thisTest: 'Ce test',
    condition: 'Présent si',
    marked: 'Marqué si',
    advice: 'Si présent',
    openGuide: 'À propos de ce profil',
    notBleeding: 'Un résultat anormal sans saignement ne justifie ni produits sanguins ni concentrés.',
    traumaOrObstetric: 'Hémorragie traumatique ou obstétricale',
    repeatReason:
      'Reprenez ensuite les étapes : un déficit peut en masquer un autre, et un traitement peut corriger plusieurs valeurs.',
  },
  rule: {
    amplitude: '%{channel} A5 %{a5} (sans A5 : A10 %{a10} ; sans les deux : MCF %{mcf})',
    HYPERFIBRINOLYSIS: {
      short: '%{firstComparison}',
      condition: 'EXTEM ML > %{extemMl}.',
      marked:
        'APTEM ML ≤ %{aptemMl}, ou APTEM MCF supérieure d’au moins %{aptemGain} à EXTEM MCF, ou EXTEM ML ≥ %{markedMl}.',
      caution:
        'Une ML basse au début n’exclut rien. Dans une hémorragie traumatique ou obstétricale, n’attendez jamais ce test pour donner l’acide tranexamique.',
    },
    HEPARIN_EFFECT: {
      short:
        '%{firstComparison} et HEPTEM\u00a0CT plus\u00a0court :\u00a0%{secondLimit}\u00a0ou\u00a0de ≥ %{shortening}',
      condition:
        'INTEM CT > %{intemCt} et HEPTEM CT plus court : ≤ %{heptemCt}, ou raccourci d’au moins %{shortening}.',
      marked: 'HEPTEM CT est plus court qu’INTEM CT d’au moins %{shortening}.',
      caution:
        'Si INTEM CT ÷ HEPTEM CT < %{protamineRatio}, répétez le test : pas de protamine sur ce seul résultat.',
    },
    FIBRINOGEN_DEFICIT: {
      short: '%{firstComparison}',
      condition: '%{fibtemLow}.',
      marked: '%{fibtemVeryLow}, ou %{extemVeryLow}.',
      caution:
        'Hors obstétrique, les algorithmes publiés ne donnent du fibrinogène que si l’EXTEM est bas aussi.',
    },
    PLATELET_DEFICIT: {
      short: '%{firstComparison} et\u00a0%{secondComparison}',
      condition: '%{extemLow} et %{fibtemNotLow}.',
      marked: '%{extemVeryLow}.',
      caution:
        'En cas de lyse avec un caillot ferme dans l’APTEM, traitez d’abord la lyse. Un FIBTEM bas peut masquer ce profil.',
    },
    FACTOR_DEFICIT: {
      short: '%{firstComparison}, non\u00a0masqué\u00a0par\u00a0l’héparine',
      condition:
        'EXTEM CT > %{extemCt}, sauf s’il est masqué par un effet de l’héparine avec INTEM CT ÷ HEPTEM CT ≥ %{protamineRatio}.',
      marked: 'EXTEM CT ≥ %{markedCt} ; avec un déficit en fibrinogène, ≥ %{markedCtWithLowFibrinogen}.',
      caution: 'Un fibrinogène bas allonge aussi le CT : corrigez-le d’abord, puis répétez le test.',
    },
    HYPERCOAGULABLE: {
      short: '%{firstComparison}, %{secondComparison} ou\u00a0%{thirdComparison}',
      condition: 'EXTEM MCF > %{extemMcf}, INTEM MCF > %{intemMcf} ou FIBTEM MCF > %{fibtemMcf}.',
      marked: 'La MCF est élevée dans au moins %{channelCount} de ces canaux.',
      caution: 'Ce profil n’explique pas un saignement : continuez d’en chercher la cause.',
    },
  },
};
