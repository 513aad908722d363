import type { guide as english } from '../en/guide';

export const guide: typeof english = {
  title: 'Guide',
  patterns: 'Profils, dans l’ordre de traitement',
  tests: {
    title: 'Tests et canaux',
    summary: 'Comment lire un tracé',
    anatomy: 'Lire la courbe',
    anatomySummary:
      'Courbe du caillot : plate jusqu’au CT, elle s’élargit par le CFT, l’A5 et l’A10 jusqu’à la MCF, puis se resserre avec la ML.',
    anatomyIntro:
      'Plus le tracé est large, plus le caillot est ferme. L’axe du temps étire les premières minutes.',
    provisional: 'Sur l’analyseur, un astérisque signale une valeur provisoire.',
    param: {
      ct: { name: 'Temps de coagulation', meaning: 'Du départ jusqu’à une amplitude de 2 mm.' },
      cft: { name: 'Temps de formation', meaning: 'De 2 à 20 mm. Absent si le caillot reste plus faible.' },
      a5: { name: 'Amplitude à 5 min', meaning: 'Comptées depuis le CT. Les règles la lisent en premier.' },
      a10: { name: 'Amplitude à 10 min', meaning: 'Comptées depuis le CT. Lue en l’absence d’A5.' },
      mcf: { name: 'Fermeté maximale', meaning: 'La plus grande largeur du tracé.' },
      ml: { name: 'Lyse maximale', meaning: 'La part de la MCF perdue à ce stade.' },
    },
    channels: 'Les cinq canaux',
    channel: {
      EXTEM:
        'Commencez ici. Un CT long oriente vers les facteurs, une amplitude basse vers le fibrinogène ou les plaquettes, une ML élevée vers la lyse.',
      INTEM: 'Comparez à l’HEPTEM : un CT long fait suspecter l’héparine.',
      FIBTEM: 'Comparez à un EXTEM bas : bas aussi, c’est le fibrinogène ; dans la norme, les plaquettes.',
      APTEM: 'Comparez à l’EXTEM : si la lyse disparaît, elle est confirmée.',
      HEPTEM: 'Comparez à l’INTEM : un CT nettement plus court oriente vers l’héparine.',
    },
  },
  pattern: {
    example: 'Exemple fictif',
    rule: 'La règle',
    rangeSet: 'Normes de référence',
    advice: 'Conduite à envisager',
    plateletFormula: 'Unités = (limite basse EXTEM − amplitude EXTEM) ÷ %{constant}, arrondi au-dessus',
    childPlatelets: 'Sous %{weight} : %{volume}, au plus %{maximum}.',
    pitfalls: 'Pièges',
    next: 'Profil suivant',
    appearance: {
      HYPERFIBRINOLYSIS:
        'Le caillot se forme, puis se dissout. Dans l’APTEM, où la lyse est inhibée, il tient.',
      HEPARIN_EFFECT:
        'L’INTEM reste plat trop longtemps. Dans l’HEPTEM, sans héparine, le caillot démarre à temps.',
      FIBRINOGEN_DEFICIT: 'Le FIBTEM se réduit presque à un trait, et l’EXTEM est étroit lui aussi.',
      PLATELET_DEFICIT:
        'L’EXTEM est étroit et le FIBTEM dans la norme : ce sont les plaquettes qui manquent.',
      FACTOR_DEFICIT: 'Le caillot démarre tard, mais il est ferme une fois formé.',
      HYPERCOAGULABLE: 'Le tracé dépasse la zone de référence.',
    },
    situation: {
      earlyReading: 'Le test est encore en cours',
      traumaOrObstetric: 'Hémorragie traumatique ou obstétricale',
      noAptem: 'Sans APTEM',
      aptemUncorrected: 'Pas de correction par APTEM',
      child: 'Chez un enfant',
      smallCtRatio: 'CT INTEM ÷ CT HEPTEM sous %{ratio}',
      heptemLongHighRatio: 'CT HEPTEM long, rapport de %{ratio} ou plus',
      heptemLongLowRatio: 'CT HEPTEM long, rapport sous %{ratio}',
      extemCtLong: 'CT EXTEM long lui aussi',
      extemNotLow: 'EXTEM non abaissé, hors obstétrique',
      bothLow: 'EXTEM et FIBTEM bas tous les deux',
      fibtemCtLong: 'CT FIBTEM long',
      notBleeding: 'Le patient ne saigne pas',
      lysis: 'Lyse, avec un APTEM ferme',
      antiplatelets: 'Antiagrégants ou anticoagulants',
      fibtemLow: 'FIBTEM bas',
      noFibtem: 'Sans FIBTEM',
      noHeptem: 'Sans HEPTEM',
      afterProtamine: 'Chirurgie cardiaque, après la protamine',
      labor: 'Pendant le travail',
    },
    caution: {
      factorsMasked: 'L’héparine peut masquer un déficit en facteurs. Répétez le test après le traitement.',
      plateletsMasked:
        'Un fibrinogène bas masque un déficit plaquettaire. Corrigez-le, puis répétez le test.',
      triggerNotMinimum:
        'La limite basse du FIBTEM est un seuil de traitement en cas de saignement. Un adulte sain peut se situer en dessous.',
      drugsNotExcluded: 'Un tracé dans la norme ne les exclut pas.',
      obstetricRanges:
        'Un caillot sain peut dépasser les limites adultes. Utilisez les normes obstétricales.',
      needsMcf: 'Cette règle ne lit que la MCF : une A5 ou une A10 élevée ne la déclenche pas.',
    },
  },
  fibrinogen: {
    title: 'Calcul du fibrinogène',
    summary: 'La formule, avec un exemple',
    formula: 'La formule',
    dose: 'Dose (g)',
    numerator: 'hausse d’A5 (mm) × poids (kg)',
    goal: 'La hausse est l’écart à l’A5 FIBTEM visée : %{goal}, ou %{obstetricGoal} en obstétrique. L’application part d’une hausse de %{initialRise}.',
    example: 'Exemple chiffré',
    exampleCurve: 'FIBTEM fictif : A5 de %{before} avant la dose (trait fin), %{after} attendus ensuite.',
    divisors: '%{low} ou %{high} ?',
    divisorsBody:
      'La formule publiée divise par %{high} et admet jusqu’à %{low}, selon le volume plasmatique. Diviser par %{low} donne %{difference} de plus avant arrondi. Fixez votre diviseur dans Réglages.',
    inUse: 'Utilisé',
    children: 'Enfants',
    childrenBody:
      'Sous %{weight}, la formule est la même, mais la dose est arrondie à %{childStep} et exprimée en mg. Un pas de %{adultStep} est trop grand pour un nouveau-né.',
  },
};
