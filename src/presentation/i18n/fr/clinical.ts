import type { clinical as english } from '../en/clinical';

export const clinical: typeof english = {
  context: {
    trauma: 'Trauma',
    cardiac: 'Cardiaque',
    obstetric: 'Obstétrique',
    perioperative: 'Périopératoire',
    pediatric: 'Pédiatrique',
    other: 'Autre',
  },
  rangeSet: {
    adult: 'Adulte',
    obstetric: 'Obstétrique',
    pediatric: 'Pédiatrique',
  },
  rangeSetPhrase: {
    adult: 'Normes adultes',
    obstetric: 'Normes obstétricales',
    pediatric: 'Normes pédiatriques',
  },
  rangeSetEdited: '%{name} (avec modifications)',
  rangeSetNote: {
    adult: 'Adultes et enfants à partir de 12 ans.',
    obstetric: 'Travail et post-partum, avec un seuil de fibrinogène plus élevé.',
    pediatric: 'Les normes pédiatriques sont composites, du nouveau-né à terme à 11 ans, hors prématurés.',
  },
  channel: {
    EXTEM: 'Voie extrinsèque',
    INTEM: 'Voie intrinsèque',
    FIBTEM: 'Fibrine sans plaquettes',
    APTEM: 'EXTEM avec lyse inhibée',
    HEPTEM: 'INTEM sans héparine',
  },
  spokenUnit: {
    s: 'secondes',
    mm: 'millimètres',
    '%': 'pour cent',
  },
  rangeStatus: {
    low: 'sous la norme',
    high: 'au-dessus de la norme',
  },
  fieldError: {
    notANumber: 'Utilisez seulement des chiffres, avec au plus une virgule ou un point.',
    negative: 'La valeur ne peut pas être négative.',
    ambiguousSeparator: 'Ambigu : saisissez le nombre sans séparateur, par exemple 1200.',
    outsideLimits: 'Saisissez une valeur entre %{min} et %{max}.',
  },
  flatTraceHelp: 'Tracé plat ? Saisissez CT %{max} et amplitude 0.',
  curve: {
    referenceBand: 'Zone de référence',
    estimated: 'Estimée : sans %{params}',
    previous: 'Test précédent',
    caption: 'Les courbes sont tracées d’après les valeurs ; ce n’est pas le tracé de l’analyseur.',
    summary: 'Courbe %{channel} : %{values}',
    noValues: 'aucune valeur, zone de référence seule',
  },
  finding: {
    HYPERFIBRINOLYSIS: 'Hyperfibrinolyse',
    HEPARIN_EFFECT: 'Effet de l’héparine',
    FIBRINOGEN_DEFICIT: 'Déficit en fibrinogène',
    PLATELET_DEFICIT: 'Déficit ou dysfonction plaquettaire',
    FACTOR_DEFICIT: 'Déficit en facteurs',
    HYPERCOAGULABLE: 'Hypercoagulabilité',
  },
  findingShort: {
    HYPERFIBRINOLYSIS: 'Hyperfibrinolyse',
    HEPARIN_EFFECT: 'Héparine',
    FIBRINOGEN_DEFICIT: 'Fibrinogène',
    PLATELET_DEFICIT: 'Plaquettes',
    FACTOR_DEFICIT: 'Facteurs',
    HYPERCOAGULABLE: 'Hypercoagulable',
  },
  severity: {
    mild: 'Léger',
    marked: 'Marqué',
  },
  headline: {
    findings: {
      one: '1 anomalie',
      other: '%{count} anomalies, dans l’ordre de traitement',
    },
    noPattern: 'Aucun profil détecté dans les valeurs saisies',
    outOfRange: {
      one: 'Aucun profil détecté, mais 1 valeur est hors norme',
      other: 'Aucun profil détecté, mais %{count} valeurs sont hors norme',
    },
  },
  noPatternShort: 'Aucun profil détecté',
  outOfRangeCount: {
    one: '1 hors norme',
    other: '%{count} hors norme',
  },
  treatOnlyIfBleeding: 'Ne traitez que si le patient saigne.',
  repeatAfterTreatment: 'Répétez le test 10 à 15 min après le traitement.',
  blindSpotsTitle: 'Ce que ce test ne voit pas',
  blindSpots:
    'Saignement chirurgical, antiagrégants, maladie de Willebrand, certains anticoagulants, hypothermie, acidose et hypocalcémie.',
  earlyLysisCaveat: 'La ML augmente pendant le test : une ML basse au début n’exclut rien.',
  advice: {
    antifibrinolytic: 'Envisagez un antifibrinolytique (acide tranexamique), selon le protocole local.',
    confirmLysisWithAptem: 'Confirmez par un APTEM, sans retarder le traitement.',
    lysisNotConfirmed:
      'La ML de l’APTEM est élevée aussi, la lyse n’est donc pas confirmée : pensez à une rétraction du caillot ou à un déficit en facteur XIII.',
    lysisCommonInChildren: 'Une ML élevée est fréquente chez l’enfant sain.',
    protamine:
      'Envisagez la protamine selon le protocole local, sauf si l’héparine est voulue (CEC, ECMO) ou si le prélèvement vient d’une voie héparinée.',
    repeatWithoutProtamine:
      'Envisagez de répéter le test : INTEM et HEPTEM diffèrent peu. Pas de protamine sur ce seul résultat.',
    fibrinogen: 'Envisagez un concentré de fibrinogène ou du cryoprécipité.',
    clotFirmOverall:
      'Le caillot est globalement ferme : les algorithmes publiés ne donnent du fibrinogène que si l’EXTEM est bas aussi.',
    platelets:
      'Envisagez une transfusion de plaquettes. Vérifiez la numération plaquettaire et les antiagrégants.',
    treatLysisFirst:
      'Envisagez de traiter d’abord la lyse, puis de répéter le test : le caillot est ferme dans l’APTEM.',
    factors:
      'Envisagez du CCP ou du plasma, selon le protocole local. Recherchez une prise d’anticoagulants.',
    replaceFibrinogenFirst:
      'Envisagez de corriger d’abord le fibrinogène, puis de répéter le test : un fibrinogène bas allonge aussi le CT.',
    checkFibtemFirst: 'Envisagez de vérifier d’abord le FIBTEM : un fibrinogène bas allonge aussi le CT.',
    runHeptemFirst:
      'Envisagez de faire d’abord un HEPTEM : le CT de l’INTEM est long, l’héparine peut en être la cause.',
    repeatForProtamineExcess:
      'Envisagez de répéter d’abord le test dans 10 min : un CT HEPTEM long peut traduire un excès de protamine.',
    noProcoagulant:
      'Envisagez d’évaluer le risque thrombotique une fois le saignement contrôlé. Pas de procoagulant pour cette anomalie.',
  },
  notAssessableTitle: 'Non évaluable',
  reason: {
    noExtemMl: 'Il manque la ML de l’EXTEM.',
    noIntemCt: 'Il manque le CT de l’INTEM.',
    noHeptemCt: 'Le CT de l’INTEM est long : il manque le CT de l’HEPTEM.',
    noFibtemAmplitude: 'Il manque A5, A10 ou MCF du FIBTEM.',
    noExtemAmplitude: 'Il manque A5, A10 ou MCF de l’EXTEM.',
    lowExtemWithoutFibtem: 'L’EXTEM est bas : il manque le FIBTEM pour distinguer plaquettes et fibrinogène.',
    maskedByFibrinogen:
      'Peut coexister, masqué par le fibrinogène bas ; répétez le test après le traitement.',
    maskedByFibrinogenWeakClot:
      'Peut coexister. L’EXTEM est très bas : des plaquettes sont probablement nécessaires aussi ; répétez le test après le traitement.',
    noExtemCt: 'Il manque le CT de l’EXTEM.',
    maskedByHeparin: 'Peut coexister, masqué par l’héparine ; répétez le test après le traitement.',
    noMcf: 'Il manque la MCF de l’EXTEM, de l’INTEM ou du FIBTEM.',
  },
  caseNote: {
    tranexamicAcidWithoutDelay: 'N’attendez jamais ce test pour donner l’acide tranexamique (dans les 3 h).',
    heparinPartlyCorrected: 'L’HEPTEM ne corrige le CT qu’en partie : l’héparine peut y contribuer.',
    heptemHighNotHeparin:
      'Un CT HEPTEM long n’est pas dû à l’héparine : pensez à un excès de protamine, aux facteurs de la voie intrinsèque ou à un anticoagulant. Pas de protamine supplémentaire sur ce résultat.',
    flatFibtem: 'Un FIBTEM plat évoque un fibrinogène très bas ou une lyse.',
  },
  otherOutOfRangeTitle: 'Autres valeurs hors norme',
  typoTitle: 'Vérifiez la saisie',
  typo: {
    amplitudeAboveMcf: '%{first} dépasse %{second}, qui est le maximum.',
    fibtemAboveExtem: '%{first} dépasse %{second} ; le FIBTEM n’est qu’une partie du caillot.',
    cftWithLowMcf: '%{first} est saisi, mais %{second} n’atteint pas 20 mm.',
    lowWeightForContext: 'Le poids est celui d’un enfant, mais le contexte n’est pas pédiatrique.',
    highWeightForRangeSet: 'Le poids est celui d’un adulte, mais les normes pédiatriques sont utilisées.',
  },
  outOfRangeTitle: 'Valeurs hors norme',
};
