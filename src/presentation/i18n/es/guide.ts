import type { guide as english } from '../en/guide';

export const guide: typeof english = {
  title: 'Guía',
  patterns: 'Patrones, en orden de tratamiento',
  tests: {
    title: 'Pruebas y canales',
    summary: 'Cómo leer un trazado',
    anatomy: 'Leer la curva',
    anatomySummary:
      'Curva del coágulo: plana hasta el CT, se ensancha por CFT, A5 y A10 hasta la MCF y se estrecha con la ML.',
    anatomyIntro: 'A trazado más ancho, coágulo más firme. El eje de tiempo amplía los primeros minutos.',
    provisional: 'En el analizador, un asterisco marca un valor provisional.',
    param: {
      ct: { name: 'Tiempo de coagulación', meaning: 'Desde el inicio hasta que el trazado llega a 2 mm.' },
      cft: { name: 'Tiempo de formación', meaning: 'De 2 a 20 mm. Un coágulo más débil no lo tiene.' },
      a5: { name: 'Amplitud a los 5 min', meaning: 'Contados desde el CT. Las reglas la leen primero.' },
      a10: { name: 'Amplitud a los 10 min', meaning: 'Contados desde el CT. Se lee si falta A5.' },
      mcf: { name: 'Firmeza máxima', meaning: 'La mayor anchura del trazado.' },
      ml: { name: 'Lisis máxima', meaning: 'La parte de la MCF perdida hasta el momento.' },
    },
    channels: 'Los cinco canales',
    channel: {
      EXTEM:
        'Empiece aquí. Un CT largo apunta a los factores; una amplitud baja, al fibrinógeno o las plaquetas; una ML alta, a la lisis.',
      INTEM: 'Compare con HEPTEM: un CT largo hace sospechar heparina.',
      FIBTEM:
        'Compare con un EXTEM bajo: si también es bajo, falta fibrinógeno; si está en rango, plaquetas.',
      APTEM: 'Compare con EXTEM: si la lisis desaparece, queda confirmada.',
      HEPTEM: 'Compare con INTEM: si el CT se acorta claramente, apunta a la heparina.',
    },
  },
  pattern: {
    example: 'Ejemplo ficticio',
    rule: 'La regla',
    rangeSet: 'Rangos de referencia',
    advice: 'Qué considerar',
    plateletFormula: 'Unidades = (límite inferior de EXTEM − amplitud de EXTEM) ÷ %{constant}, al alza',
    childPlatelets: 'Con menos de %{weight}: %{volume}, hasta %{maximum}.',
    pitfalls: 'Precauciones',
    next: 'Siguiente patrón',
    appearance: {
      HYPERFIBRINOLYSIS:
        'El coágulo se forma y luego se disuelve. En APTEM, con la lisis inhibida, se mantiene.',
      HEPARIN_EFFECT:
        'INTEM sigue plano demasiado tiempo. En HEPTEM, sin heparina, el coágulo empieza a tiempo.',
      FIBRINOGEN_DEFICIT: 'FIBTEM es poco más que una línea, y EXTEM se estrecha con él.',
      PLATELET_DEFICIT: 'EXTEM es estrecho y FIBTEM está en rango: lo que falta son las plaquetas.',
      FACTOR_DEFICIT: 'El coágulo empieza tarde, pero es firme una vez formado.',
      HYPERCOAGULABLE: 'El trazado sobrepasa la banda de referencia.',
    },
    situation: {
      earlyReading: 'La prueba sigue en curso',
      traumaOrObstetric: 'Hemorragia traumática u obstétrica',
      noAptem: 'Sin APTEM',
      aptemUncorrected: 'APTEM no la corrige',
      child: 'En un niño',
      smallCtRatio: 'CT de INTEM ÷ CT de HEPTEM menor de %{ratio}',
      heptemLongHighRatio: 'CT de HEPTEM largo, cociente desde %{ratio}',
      heptemLongLowRatio: 'CT de HEPTEM largo, cociente menor de %{ratio}',
      extemCtLong: 'CT de EXTEM también largo',
      extemNotLow: 'EXTEM no es bajo, fuera de obstetricia',
      bothLow: 'EXTEM y FIBTEM bajos a la vez',
      fibtemCtLong: 'CT de FIBTEM largo',
      notBleeding: 'El paciente no sangra',
      lysis: 'Lisis, con APTEM firme',
      antiplatelets: 'Antiagregantes o anticoagulantes',
      fibtemLow: 'FIBTEM bajo',
      noFibtem: 'Sin FIBTEM',
      noHeptem: 'Sin HEPTEM',
      afterProtamine: 'Cirugía cardíaca, tras la protamina',
      labor: 'Durante el parto',
    },
    caution: {
      factorsMasked:
        'La heparina puede enmascarar un déficit de factores. Repita la prueba tras el tratamiento.',
      plateletsMasked: 'El fibrinógeno bajo enmascara un déficit plaquetario. Repóngalo y repita la prueba.',
      triggerNotMinimum:
        'El valor inferior de FIBTEM es un umbral de tratamiento en el sangrado. Un adulto sano puede quedar por debajo.',
      drugsNotExcluded: 'Un trazado en rango no los descarta.',
      obstetricRanges: 'Un coágulo sano puede superar los límites de adulto. Use los rangos obstétricos.',
      needsMcf: 'Esta regla solo lee la MCF: una A5 o A10 alta no la activa.',
    },
  },
  fibrinogen: {
    title: 'Cálculo del fibrinógeno',
    summary: 'La fórmula, con un ejemplo',
    formula: 'La fórmula',
    dose: 'Dosis (g)',
    numerator: 'aumento de A5 (mm) × peso (kg)',
    goal: 'El aumento es lo que falta para el objetivo de A5 de FIBTEM: %{goal}, o %{obstetricGoal} en obstetricia. La app parte de un aumento de %{initialRise}.',
    example: 'Ejemplo resuelto',
    exampleCurve:
      'FIBTEM ficticio: A5 de %{before} antes de la dosis (trazo fino) y %{after} esperados tras ella.',
    divisors: '¿%{low} o %{high}?',
    divisorsBody:
      'La fórmula publicada divide por %{high} y admite hasta %{low}, según el volumen plasmático. Con %{low} la dosis es un %{difference} mayor antes de redondear. Fije su divisor en Ajustes.',
    inUse: 'En uso',
    children: 'Niños',
    childrenBody:
      'Con menos de %{weight}, la fórmula es la misma, pero la dosis se redondea a %{childStep} y se expresa en mg. Los pasos de %{adultStep} son excesivos para un recién nacido.',
  },
};
