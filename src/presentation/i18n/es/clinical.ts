import type { clinical as english } from '../en/clinical';

export const clinical: typeof english = {
  context: {
    trauma: 'Trauma',
    cardiac: 'Cardíaco',
    obstetric: 'Obstétrico',
    perioperative: 'Perioperatorio',
    pediatric: 'Pediátrico',
    other: 'Otro',
  },
  rangeSet: {
    adult: 'Adulto',
    obstetric: 'Obstétrico',
    pediatric: 'Pediátrico',
  },
  rangeSetPhrase: {
    adult: 'Rangos de adulto',
    obstetric: 'Rangos obstétricos',
    pediatric: 'Rangos pediátricos',
  },
  rangeSetEdited: '%{name} (con cambios)',
  rangeSetNote: {
    adult: 'Adultos y niños a partir de 12 años.',
    obstetric: 'Parto y posparto, con un umbral de fibrinógeno más alto.',
    pediatric:
      'Los rangos pediátricos combinan varios estudios, del recién nacido a término a los 11 años; no valen para prematuros.',
  },
  channel: {
    EXTEM: 'Vía extrínseca',
    INTEM: 'Vía intrínseca',
    FIBTEM: 'Fibrina sin plaquetas',
    APTEM: 'EXTEM con la lisis inhibida',
    HEPTEM: 'INTEM sin heparina',
  },
  spokenUnit: {
    s: 'segundos',
    mm: 'milímetros',
    '%': 'por ciento',
  },
  rangeStatus: {
    low: 'por debajo del rango',
    high: 'por encima del rango',
  },
  fieldError: {
    notANumber: 'Use solo cifras, con una coma o un punto decimal como máximo.',
    negative: 'El valor no puede ser negativo.',
    ambiguousSeparator: 'Ambiguo: escriba el número sin separador, por ejemplo 1200.',
    outsideLimits: 'Introduzca un valor entre %{min} y %{max}.',
  },
  flatTraceHelp: '¿Trazado plano? Introduzca CT %{max} y amplitud 0.',
  curve: {
    referenceBand: 'Rango de referencia',
    estimated: 'Estimada: sin %{params}',
    previous: 'Prueba anterior',
    caption: 'Las curvas se dibujan a partir de los valores; no son el trazado del analizador.',
    summary: 'Curva de %{channel}: %{values}',
    noValues: 'sin valores, solo el rango de referencia',
  },
  finding: {
    HYPERFIBRINOLYSIS: 'Hiperfibrinólisis',
    HEPARIN_EFFECT: 'Efecto de heparina',
    FIBRINOGEN_DEFICIT: 'Déficit de fibrinógeno',
    PLATELET_DEFICIT: 'Déficit o disfunción plaquetaria',
    FACTOR_DEFICIT: 'Déficit de factores',
    HYPERCOAGULABLE: 'Hipercoagulabilidad',
  },
  findingShort: {
    HYPERFIBRINOLYSIS: 'Hiperfibrinólisis',
    HEPARIN_EFFECT: 'Heparina',
    FIBRINOGEN_DEFICIT: 'Fibrinógeno',
    PLATELET_DEFICIT: 'Plaquetas',
    FACTOR_DEFICIT: 'Factores',
    HYPERCOAGULABLE: 'Hipercoagulable',
  },
  severity: {
    mild: 'Leve',
    marked: 'Marcado',
  },
  headline: {
    findings: {
      one: '1 hallazgo',
      other: '%{count} hallazgos, en orden de tratamiento',
    },
    noPattern: 'No se detecta ningún patrón en los valores introducidos',
    outOfRange: {
      one: 'Ningún patrón detectado, pero 1 valor está fuera de rango',
      other: 'Ningún patrón detectado, pero %{count} valores están fuera de rango',
    },
  },
  noPatternShort: 'Ningún patrón detectado',
  outOfRangeCount: {
    one: '1 fuera de rango',
    other: '%{count} fuera de rango',
  },
  treatOnlyIfBleeding: 'Trate solo si el paciente sangra.',
  repeatAfterTreatment: 'Repita la prueba 10–15 min después del tratamiento.',
  blindSpotsTitle: 'Lo que esta prueba no detecta',
  blindSpots:
    'Sangrado quirúrgico, antiagregantes, enfermedad de von Willebrand, algunos anticoagulantes, hipotermia, acidosis e hipocalcemia.',
  earlyLysisCaveat: 'La ML aumenta durante la prueba: una ML baja al principio no descarta nada.',
  advice: {
    antifibrinolytic: 'Considere un antifibrinolítico (ácido tranexámico), según el protocolo local.',
    confirmLysisWithAptem: 'Confirme con APTEM, sin retrasar el tratamiento.',
    lysisNotConfirmed:
      'La ML de APTEM también es alta y la lisis no se confirma: piense en retracción del coágulo o déficit de factor XIII.',
    lysisCommonInChildren: 'Una ML alta es frecuente en niños sanos.',
    protamine:
      'Considere protamina según el protocolo local, salvo que la heparina sea intencionada (CEC, ECMO) o la muestra proceda de una vía heparinizada.',
    repeatWithoutProtamine:
      'Considere repetir la prueba: INTEM y HEPTEM difieren poco. No administre protamina solo por este resultado.',
    fibrinogen: 'Considere concentrado de fibrinógeno o crioprecipitado.',
    clotFirmOverall:
      'El coágulo es firme en conjunto: los algoritmos publicados solo indican fibrinógeno si EXTEM también es bajo.',
    platelets: 'Considere transfundir plaquetas. Revise el recuento plaquetario y los antiagregantes.',
    treatLysisFirst: 'Considere tratar primero la lisis y repetir la prueba: el coágulo es firme en APTEM.',
    factors: 'Considere CCP o plasma, según el protocolo local. Pregunte por anticoagulantes.',
    replaceFibrinogenFirst:
      'Considere reponer primero el fibrinógeno y repetir la prueba: un fibrinógeno bajo también alarga el CT.',
    checkFibtemFirst: 'Considere comprobar primero FIBTEM: un fibrinógeno bajo también alarga el CT.',
    runHeptemFirst:
      'Considere realizar primero HEPTEM: el CT de INTEM es largo y la causa puede ser la heparina.',
    repeatForProtamineExcess:
      'Considere repetir primero la prueba en 10 min: un CT de HEPTEM largo puede deberse a exceso de protamina.',
    noProcoagulant:
      'Considere valorar el riesgo trombótico una vez controlado el sangrado. No administre procoagulantes por este hallazgo.',
  },
  notAssessableTitle: 'No valorable',
  reason: {
    noExtemMl: 'Falta la ML de EXTEM.',
    noIntemCt: 'Falta el CT de INTEM.',
    noHeptemCt: 'El CT de INTEM es largo: falta el CT de HEPTEM.',
    noFibtemAmplitude: 'Falta A5, A10 o MCF de FIBTEM.',
    noExtemAmplitude: 'Falta A5, A10 o MCF de EXTEM.',
    lowExtemWithoutFibtem: 'EXTEM es bajo: falta FIBTEM para distinguir plaquetas de fibrinógeno.',
    maskedByFibrinogen:
      'Puede coexistir, enmascarado por el fibrinógeno bajo; repita la prueba tras el tratamiento.',
    maskedByFibrinogenWeakClot:
      'Puede coexistir. EXTEM es muy bajo y probablemente también hagan falta plaquetas; repita la prueba tras el tratamiento.',
    noExtemCt: 'Falta el CT de EXTEM.',
    maskedByHeparin: 'Puede coexistir, enmascarado por la heparina; repita la prueba tras el tratamiento.',
    noMcf: 'Falta la MCF de EXTEM, INTEM o FIBTEM.',
  },
  caseNote: {
    tranexamicAcidWithoutDelay:
      'No espere nunca a esta prueba para administrar ácido tranexámico (en las primeras 3 h).',
    heparinPartlyCorrected: 'HEPTEM corrige el CT solo en parte: la heparina puede contribuir.',
    heptemHighNotHeparin:
      'Un CT de HEPTEM largo no se debe a heparina: piense en exceso de protamina, factores de la vía intrínseca o un anticoagulante. No administre más protamina por este resultado.',
    flatFibtem: 'Un FIBTEM plano sugiere fibrinógeno muy bajo o lisis.',
  },
  otherOutOfRangeTitle: 'Otros valores fuera de rango',
  typoTitle: 'Compruebe si hay una errata',
  typo: {
    amplitudeAboveMcf: '%{first} supera a %{second}, que es el máximo.',
    fibtemAboveExtem: '%{first} supera a %{second}; FIBTEM es solo una parte del coágulo.',
    cftWithLowMcf: 'Se ha introducido %{first}, pero %{second} no llega a 20 mm.',
    lowWeightForContext: 'El peso es de un niño, pero el contexto no es pediátrico.',
    highWeightForRangeSet: 'El peso es de un adulto, pero se usan los rangos pediátricos.',
  },
  outOfRangeTitle: 'Valores fuera de rango',
};
