import type { dose as english } from '../en/dose';

export const dose: typeof english = {
  indicative: 'Dose indicative',
  estimatedTotal: 'Total estimé',
  fibrinogen: 'Fibrinogène',
  platelets: 'Plaquettes',
  enterWeight: 'Saisissez le poids',
  weightMissing: 'Poids non saisi',
  calculate: 'Calculer',
  target: 'Hausse d’A5 visée',
  decreaseTarget: 'Diminuer la hausse d’A5 visée',
  increaseTarget: 'Augmenter la hausse d’A5 visée',
  reachGoal: 'Viser A5 %{goal} (+%{increase})',
  expectedA5: 'A5 FIBTEM attendue ensuite : %{value}.',
  cryoprecipitate: {
    one: 'Ou environ 1 unité de cryoprécipité ; la teneur varie selon le pays.',
    other: 'Ou environ %{count} unités de cryoprécipité ; la teneur varie selon le pays.',
  },
  aboveUsualFirstDose: 'La première dose habituelle est de %{min} à %{max} g, suivie d’un nouveau test.',
  roundedUp: 'arrondi au-dessus',
  unit: {
    one: 'unité',
    other: 'unités',
  },
  unitDefinition: 'Une unité est une dose adulte, en mélange ou d’aphérèse.',
  giveFirstDose: 'Donnez-en jusqu’à %{count}, puis répétez le test',
  volumeCapped: 'Limité à %{value}, soit environ une dose adulte.',
  adultAssumed: 'Poids non saisi : il s’agit d’une dose adulte.',
  afterLysis: 'Seulement si le besoin persiste après le traitement de la lyse.',
  calculator: 'Calculateur de fibrinogène',
  calculatorCaveat:
    'Aucun déficit en fibrinogène n’a été trouvé dans ces valeurs. Ce chiffre n’est ni enregistré ni repris dans le rapport.',
};
