import type { practice as english } from '../en/practice';

export const practice: typeof english = {
  title: 'Cas pratiques',
  summary: '%{caseCount} patients fictifs',
  intro:
    'Lisez les courbes, nommez les profils, puis comparez avec l’application. Les cas utilisent les normes par défaut et rien n’est enregistré.',
  position: 'Cas %{number} sur %{caseCount}',
  fictional: 'Cas fictif',
  question: 'Quels profils voyez-vous ?',
  questionHint: 'Plusieurs réponses possibles.',
  noPattern: 'Aucun profil',
  check: 'Vérifier',
  next: 'Cas suivant',
  finish: 'Tous les cas',
  verdict: { correct: 'Exact', partlyCorrect: 'En partie exact', incorrect: 'Pas cette fois' },
  mark: {
    identified: 'Bien vu',
    missed: 'Manqué',
    notFound: 'Non retenu',
    masked: 'Possible, mais masqué',
    notAssessable: 'Non évaluable',
  },
  evaluation: 'La lecture de l’application',
  case: {
    hipRevision: {
      title: 'Reprise de hanche',
      story:
        'Un patient de 72 ans a perdu 2 L pendant une reprise de hanche, compensés par solutés et globules rouges. La plaie suinte toujours.',
      explanation:
        'L’EXTEM est bas et le FIBTEM dit pourquoi : il l’est aussi. Les plaquettes ne s’évaluent qu’une fois le fibrinogène corrigé.',
    },
    roadCrash: {
      title: 'Accident de la route',
      story: 'Un patient de 34 ans arrive 40 min après un accident, en choc, avec une fracture du bassin.',
      explanation:
        'Le caillot se forme bien, puis se dissout dans l’EXTEM et tient dans l’APTEM. En traumatologie, l’acide tranexamique ne doit pas attendre ce résultat.',
    },
    valveReplacement: {
      title: 'Remplacement valvulaire',
      story:
        'Un patient de 66 ans est sorti de CEC pour un remplacement valvulaire. Les drains se remplissent vite.',
      explanation:
        'Le CT INTEM est long et se corrige dans l’HEPTEM : l’héparine est encore active. Les amplitudes sont dans la norme.',
    },
    melena: {
      title: 'Hémorragie digestive',
      story: 'Une patiente de 58 ans traitée pour un cancer a un méléna et une hémoglobine en baisse.',
      explanation:
        'L’EXTEM est bas et le FIBTEM dans la norme. La fibrine n’est pas en cause : restent les plaquettes.',
    },
    bowelResection: {
      title: 'Après une colectomie',
      story:
        'Deux heures après une colectomie, un patient de 61 ans est tachycarde, avec du sang frais dans le drain.',
      explanation:
        'Tout est dans la norme, mais le patient saigne. Cherchez ce que le test ne voit pas, comme une cause chirurgicale.',
    },
    fallAtHome: {
      title: 'À domicile',
      story:
        'Une patiente de 81 ans est trouvée chez elle avec un hématome de cuisse qui grossit. Son traitement est inconnu.',
      explanation:
        'L’EXTEM démarre tard, mais le caillot est ferme. FIBTEM et INTEM sont dans la norme : ni le fibrinogène ni l’héparine ne l’expliquent. Recherchez un anticoagulant.',
    },
    intensiveCare: {
      title: 'Avant un drainage',
      story:
        'Un patient de 55 ans, en réanimation depuis dix jours, attend un drainage thoracique. Il ne saigne pas.',
      explanation:
        'La MCF est au-dessus de sa limite dans les trois canaux. Rien ne justifie un procoagulant.',
    },
    postpartum: {
      title: 'Après l’accouchement',
      story: 'Une femme de 31 ans a perdu 1,5 L après l’accouchement et saigne encore.',
      explanation:
        'Ce FIBTEM passerait avec les normes adultes, mais il est sous le seuil obstétrical, plus élevé.',
    },
    toddlerSurgery: {
      title: 'Un enfant au bloc',
      story: 'Un enfant de 2 ans saigne en nappe à la fin d’une longue exérèse tumorale.',
      explanation:
        'Avec les normes pédiatriques, l’EXTEM est bas et le FIBTEM ne l’est pas. À ce poids, les plaquettes se dosent en volume, jamais en unités adultes.',
    },
    liverTransplant: {
      title: 'Greffe de foie',
      story:
        'Un patient de 52 ans saigne en nappe pendant une greffe de foie. Cet analyseur ne donne aucune A5 et le test est en cours.',
      explanation:
        'Sans A5, lisez l’A10 : le FIBTEM est très bas. Seul, le CT long orienterait vers les facteurs, mais le fibrinogène passe avant.',
    },
    coronaryBypass: {
      title: 'Pontage coronarien',
      story:
        'Un patient de 70 ans suinte encore après une deuxième dose de protamine. Le chirurgien en demande une troisième.',
      explanation:
        'Le CT INTEM est long, mais l’HEPTEM ne le raccourcit pas : ce n’est pas l’héparine. Un excès de protamine allonge les deux temps.',
    },
    labor: {
      title: 'En salle de naissance',
      story:
        'Une femme de 29 ans, en bonne santé, est testée pendant le travail car elle a saigné à son dernier accouchement.',
      explanation:
        'Les normes adultes concluraient à une hypercoagulabilité. Pour une femme en travail, tout est dans la norme.',
    },
    aorticRepair: {
      title: 'Chirurgie aortique',
      story:
        'Un patient de 63 ans saigne en nappe au terme de quatre heures de CEC pour une chirurgie aortique.',
      explanation:
        'L’HEPTEM corrige le CT mais pas l’amplitude, et le FIBTEM est dans la norme. L’héparine masque les facteurs : jugez le CT EXTEM long sur un nouveau test.',
    },
    fallFromHeight: {
      title: 'Chute de hauteur',
      story: 'Un patient de 45 ans, tombé de trois étages, est en choc et sous transfusion massive.',
      explanation:
        'L’ordre compte : la lyse, puis le fibrinogène, et les facteurs seulement si le CT reste long. Avec un EXTEM si bas, il faudra probablement aussi des plaquettes.',
    },
  },
};
