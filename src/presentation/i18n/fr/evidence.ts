import type { evidence as english } from '../en/evidence';

export const evidence: typeof english = {
  title: 'Preuves et recommandations',
  summary: 'Ce qui est connu, avec quelle certitude',
  overviewTitle: 'Les preuves sont limitées',
  overview:
    'Elles viennent surtout de la chirurgie cardiaque et sont de faible qualité. Un essai en traumatologie et un autre en obstétrique n’ont pas montré de bénéfice.',
  group: { guidelines: 'Recommandations', trials: 'Revues et essais', methods: 'Algorithmes et normes' },
  link: {
    idle: 'Ouvrir la source',
    offline: 'Connexion requise',
    offlineHint: 'La source ne répond pas. Vérifiez la connexion, puis réessayez.',
    failed: 'Impossible d’ouvrir le navigateur. Touchez pour réessayer.',
  },
  basis: {
    secondHand: 'Résumé d’après des sources secondaires.',
    partlySecondHand: 'Résumé en partie d’après des sources secondaires.',
    abstract: 'D’après le résumé publié.',
    scope: 'Seul le champ est résumé : lisez les recommandations dans la source.',
  },
  source: {
    europeanTrauma: {
      name: 'Recommandations européennes en traumatologie',
      summary:
        'La sixième édition demande un suivi précoce et répété de la coagulation, et un traitement guidé par les tests de laboratoire ou viscoélastiques, sans préférence. La cinquième indiquait une première dose de fibrinogène de 3 à 4 g, et du CCP seulement une fois le fibrinogène normal.',
    },
    esaic: {
      name: 'ESAIC : hémorragie périopératoire sévère',
      summary:
        'Traitez le saignement avec des algorithmes aux seuils et aux cibles viscoélastiques prédéfinis.',
    },
    eacts: {
      name: 'EACTS/EACTAIC : chirurgie cardiaque',
      summary:
        'Met à jour les recommandations de 2017 sur la gestion du capital sanguin en chirurgie cardiaque adulte.',
    },
    bsh: {
      name: 'Recommandations de la BSH',
      summary:
        'Le tracé ne justifie jamais d’omettre l’acide tranexamique dans une hémorragie traumatique ou obstétricale. Pas de produits sanguins pour un opéré cardiaque qui ne saigne pas. Un tracé normal n’exclut ni antiagrégants ni anticoagulants.',
    },
    nice: {
      name: 'Avis du NICE',
      summary:
        'Recommande le test pendant et après la chirurgie cardiaque, pour un personnel formé. Juge les preuves insuffisantes pour un usage courant en traumatologie ou dans l’hémorragie du post-partum.',
    },
    cochrane: {
      name: 'Revue Cochrane',
      summary:
        '17 essais et 1493 patients, surtout en chirurgie cardiaque. Le traitement guidé a réduit les transfusions de globules rouges, de plasma et de plaquettes, et peut-être la mortalité (risque relatif 0,52 ; de 0,28 à 0,95). Les preuves sont de faible qualité.',
    },
    itactic: {
      name: 'Essai ITACTIC',
      summary:
        'Aucun bénéfice par rapport aux tests classiques chez 396 traumatisés : 67 % contre 64 % étaient vivants et sans transfusion massive à 24 h.',
    },
    obs2: {
      name: 'Essai OBS2',
      summary:
        'Chez 55 femmes en hémorragie du post-partum, randomisées pour une A5 FIBTEM de 15 mm ou moins, le fibrinogène n’a pas réduit la transfusion. Il semble inutile au-dessus de 12 mm ; en dessous, son bénéfice n’est pas démontré.',
    },
    algorithms: {
      name: 'Algorithmes fondés sur l’A5',
      summary:
        'Pour la traumatologie et la chirurgie cardiaque, obstétricale et hépatique. Tous partent du saignement clinique, corrigent le fibrinogène avant les facteurs et répètent le test après 10 à 15 min. L’héparine est la deuxième étape en cardiaque, et vient plus tard ailleurs.',
    },
    pediatricRanges: {
      name: 'Normes pédiatriques',
      summary:
        '359 enfants en six groupes d’âge. Jusqu’à 3 mois, le CT EXTEM allait de 38 à 65 s et la MCF de 54 à 74 mm (présentés comme des quartiles). Près d’un tiers des enfants sains avaient un indice de lyse sous 85 %.',
    },
    newbornRanges: {
      name: 'Normes néonatales',
      summary: 'Normes établies chez 215 nouveau-nés à terme, avec CT et CFT en s et amplitudes en mm.',
    },
  },
  defaults: {
    title: 'Origine des valeurs par défaut',
    caption:
      'Analyseurs et réactifs diffèrent. Vérifiez les normes avec votre laboratoire et modifiez-les dans Réglages.',
    adult:
      'Fondées sur les normes du ROTEM delta, avec l’A5 INTEM des normes américaines. La limite d’A5 FIBTEM est un seuil de traitement en cas de saignement : un adulte sain peut descendre à 5 mm. Celle d’A10 en est dérivée, et celle du CT est le critère de tracé plat des algorithmes fondés sur l’A5.',
    obstetric:
      'Les normes adultes, avec le seuil d’A5 FIBTEM d’OBS2 et de la BSH. La plage de MCF FIBTEM et les limites hautes de MCF viennent de 161 femmes en travail (de Lange et al., Br J Anaesth 2014;112:852).',
    pediatric:
      'Un composite, pas une table publiée. EXTEM et INTEM reprennent les valeurs les plus larges de l’adulte, du nouveau-né et du nourrisson ; l’A10 FIBTEM suit l’étude néonatale ; les limites d’A5 sont dérivées de l’A10. Une étude (doi:10.1093/ajcp/aqad015) appuie des normes uniques jusqu’à 11 ans. Hors prématurés.',
    dosesTitle: 'Doses',
    doses:
      'La formule du fibrinogène est celle des algorithmes fondés sur l’A5. Une dose adulte de plaquettes élève l’A5 EXTEM de 8 à 10 mm pour 80 kg, et les algorithmes publiés s’arrêtent à deux. Chez l’enfant, les sources donnent 5 à 10 mL/kg, ou 10 à 20 mL/kg sous 15 kg.',
    severityTitle: 'Léger ou marqué',
    severity:
      'La plupart des seuils d’anomalie marquée ont été choisis pour cette application et ne figurent dans aucune publication. Aucun clinicien n’a relu ces règles.',
  },
};
