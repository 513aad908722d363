import type { scan as english } from '../en/scan';

export const scan: typeof english = {
  title: 'Scanner',
  subtitle: 'Lecture sur l’appareil, aucun envoi',
  pickPhoto: 'Choisir dans la galerie',
  enterManually: 'Saisir à la main',
  retake: 'Refaire',
  asking: {
    title: 'Autorisez l’appareil photo',
    message: 'Il ne sert qu’à photographier le résultat. La photo est lue sur cet appareil, puis supprimée.',
  },
  denied: {
    title: 'Appareil photo non autorisé',
    message:
      'Pour photographier un résultat, autorisez l’appareil photo dans les réglages du système. Vous pouvez aussi utiliser une photo existante.',
    openSettings: 'Ouvrir les réglages',
  },
  unavailable: {
    title: 'L’appareil photo n’a pas démarré',
    message: 'Une autre application l’utilise peut-être.',
  },
  camera: {
    hint: 'Remplissez le cadre, noms des canaux compris.',
    shutter: 'Prendre la photo',
    gallery: 'Galerie',
    torch: 'Lampe',
  },
  reading: {
    title: 'Lecture des valeurs…',
    note: 'Vous vérifiez chaque valeur avant son utilisation.',
  },
  noValues: 'Aucune valeur trouvée ; améliorez l’éclairage ou saisissez-les à la main',
  tooManyWords: 'Trop de texte ; ne photographiez que le résultat',
  otherAnalyzer: {
    title: 'Cela ressemble à un résultat %{name}',
    message:
      '%{name} a ses propres normes. Cette application n’interprète que EXTEM, INTEM, FIBTEM, APTEM et HEPTEM : ne saisissez pas non plus ces valeurs.',
  },
  tips: {
    title: 'Pour une meilleure photo',
    frame: 'Rapprochez-vous, en gardant les noms des canaux visibles.',
    glare: 'Évitez les reflets. La lampe aide sur papier, pas sur un écran.',
    steady: 'Tenez le téléphone immobile, bien en face du résultat.',
  },
  review: {
    title: 'Valeurs à vérifier',
    subtitle: { one: '%{count} valeur trouvée', other: '%{count} valeurs trouvées' },
    include: 'Utiliser %{field}',
    missingValue: 'Aucune valeur lue. Saisissez-la si elle figure sur le résultat.',
    correctRow: 'Corrigez ou décochez %{field}',
    nothingIncluded: 'Cochez une valeur à appliquer',
    apply: { one: 'Appliquer %{count} valeur', other: 'Appliquer %{count} valeurs' },
  },
  status: {
    clear: 'Nette',
    check: 'À vérifier',
    unsure: 'Douteuse',
    missing: 'Non lue',
    edited: 'Modifiée',
  },
  statusCount: {
    clear: { one: '%{count} nette', other: '%{count} nettes' },
    check: { one: '%{count} à vérifier', other: '%{count} à vérifier' },
    unsure: { one: '%{count} douteuse', other: '%{count} douteuses' },
    missing: { one: '%{count} non lue', other: '%{count} non lues' },
  },
  reason: {
    overLimit: 'Au-delà de la limite de mesure.',
    conflictingValues: 'La photo montre plusieurs valeurs pour ce champ.',
    contradictsChannel: 'Invraisemblable ou incohérente avec les autres valeurs.',
    unitMayBeDigit: 'L’unité a pu être lue comme un chiffre.',
    valueMisread: 'Un chiffre est peu lisible.',
    channelUncertain: 'Elle vient peut-être d’un autre canal.',
    weakAlignment: 'Elle vient peut-être d’un autre paramètre.',
    notFinal: 'Provisoire : le test était encore en cours.',
    labelMisread: 'Le nom du paramètre est peu lisible.',
    unitMissing: 'Son unité n’a pas été lue.',
  },
  photo: {
    title: 'Photo',
    open: 'Agrandir la photo',
    description: 'La photo, avec les valeurs lues encadrées',
    hint: 'Pincez pour zoomer',
  },
};
