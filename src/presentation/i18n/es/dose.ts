import type { dose as english } from '../en/dose';

export const dose: typeof english = {
  indicative: 'Dosis orientativa',
  estimatedTotal: 'Total estimado',
  fibrinogen: 'Fibrinógeno',
  platelets: 'Plaquetas',
  enterWeight: 'Introduzca el peso',
  weightMissing: 'Peso no introducido',
  calculate: 'Calcular',
  target: 'Aumento de A5',
  decreaseTarget: 'Reducir el aumento de A5 deseado',
  increaseTarget: 'Subir el aumento de A5 deseado',
  reachGoal: 'Llegar a A5 %{goal} (+%{increase})',
  expectedA5: 'A5 de FIBTEM esperada después: %{value}.',
  cryoprecipitate: {
    one: 'O alrededor de 1 unidad de crioprecipitado; el contenido varía según el país.',
    other: 'O unas %{count} unidades de crioprecipitado; el contenido varía según el país.',
  },
  aboveUsualFirstDose: 'La primera dosis habitual es de %{min}–%{max} g, seguida de una nueva prueba.',
  roundedUp: 'redondeado al alza',
  unit: {
    one: 'unidad',
    other: 'unidades',
  },
  unitDefinition: 'Una unidad es una dosis de adulto, de pool o de aféresis.',
  giveFirstDose: 'Administre hasta %{count} y repita la prueba',
  volumeCapped: 'Limitado a %{value}, aproximadamente una dosis de adulto.',
  adultAssumed: 'Peso no introducido: es una dosis de adulto.',
  afterLysis: 'Solo si sigue siendo necesario tras tratar la lisis.',
  calculator: 'Calculadora de fibrinógeno',
  calculatorCaveat:
    'No se ha hallado déficit de fibrinógeno en estos valores. Esta cifra no se guarda ni figura en el informe.',
};
