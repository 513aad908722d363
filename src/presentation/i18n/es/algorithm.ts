import type { algorithm as english } from '../en/algorithm';

export const algorithm: typeof english = {
  title: 'Algoritmo',
  showList: 'Ver como lista',
  showChart: 'Ver como diagrama',
  stepsLabel: 'Pasos, en orden de tratamiento',
  stepPosition: 'Paso %{position} de %{total}',
  answer: {
    yes: 'sí',
    no: 'no',
  },
  branch: {
    yes: 'En caso afirmativo: %{action}',
    no: 'Si no: %{action}',
  },
  step: {
    bleeding: '¿Sangra el paciente?',
    preconditions: 'Corregir las condiciones básicas',
    HYPERFIBRINOLYSIS: '¿Lisis del coágulo?',
    HEPARIN_EFFECT: '¿Efecto de heparina?',
    FIBRINOGEN_DEFICIT: '¿Fibrinógeno bajo?',
    PLATELET_DEFICIT: '¿Déficit plaquetario?',
    FACTOR_DEFICIT: '¿Déficit de factores?',
    HYPERCOAGULABLE: '¿Hipercoagulabilidad?',
    anyFinding: '¿Algún patrón?',
    repeatTest: 'Repetir la prueba',
  },
  action: {
    bleeding: 'No tratar',
    HYPERFIBRINOLYSIS: 'Antifibrinolítico',
    HEPARIN_EFFECT: 'Protamina',
    FIBRINOGEN_DEFICIT: 'Fibrinógeno',
    PLATELET_DEFICIT: 'Plaquetas',
    FACTOR_DEFICIT: 'CCP o plasma',
    HYPERCOAGULABLE: 'Valorar riesgo trombótico',
    anyFinding: 'Buscar otras causas',
  },
  repeatDelay: '10–15 min tras tratar',
  precondition: {
    intro:
      'La coagulación necesita estas condiciones y esta prueba no las mide. Corríjalas junto con cualquier tratamiento.',
    temperature: 'Temp. > %{limit} °C',
    ph: 'pH > %{limit}',
    calcium: 'Ca iónico > %{limit} mmol/L',
    hemoglobin: 'Hb ≥ %{limit} g/dL',
  },
  status: {
    found: 'Presente',
    deferred: 'Presente, otro paso antes',
    notAssessable: 'No valorable',
    notFound: 'No detectado',
  },
  note: {
    repeatFirst: 'Antes, repetir la prueba',
    afterLysis: 'Antes, tratar la lisis',
    afterFibrinogen: 'Antes, fibrinógeno',
    fibtemFirst: 'Antes, ver FIBTEM',
    heptemFirst: 'Antes, hacer HEPTEM',
    caveat: 'ver nota',
    missingValue: 'Falta un valor',
    maskedByFibrinogen: 'Enmascarado por fibrinógeno bajo',
    probablyNeeded: 'Probablemente necesarias',
    maskedByHeparin: 'Enmascarado por heparina',
  },
  caseNote: {
    tranexamicAcidWithoutDelay: 'No retrasar el ATX',
    heparinPartlyCorrected: 'La heparina puede contribuir',
    heptemHighNotHeparin: 'HEPTEM CT largo',
    flatFibtem: 'FIBTEM plano',
  },
  sheet: {
    thisTest: 'Esta prueba',
    condition: 'Presente si',
    marked: 'Marcado si',
    advice: 'Si está presente',
    openGuide: 'Sobre este patrón',
    notBleeding:
      'Un resultado alterado sin sangrado no justifica administrar hemocomponentes ni concentrados.',
    traumaOrObstetric: 'Hemorragia traumática u obstétrica',
    repeatReason:
      'Después, recorra de nuevo los pasos: un déficit puede enmascarar otro y un tratamiento puede corregir varios valores.',
  },
  rule: {
    amplitude: '%{channel} A5 %{a5} (sin A5: A10 %{a10}; sin ninguna de las dos: MCF %{mcf})',
    HYPERFIBRINOLYSIS: {
      short: '%{firstComparison}',
      condition: 'EXTEM ML > %{extemMl}.',
      marked:
        'APTEM ML ≤ %{aptemMl}, o APTEM MCF al menos %{aptemGain} por encima de EXTEM MCF, o EXTEM ML ≥ %{markedMl}.',
      caution:
        'Una ML baja al principio no descarta nada. En la hemorragia traumática u obstétrica, no espere nunca a esta prueba para administrar ácido tranexámico.',
    },
    HEPARIN_EFFECT: {
      short:
        '%{firstComparison} y HEPTEM\u00a0CT más\u00a0corto:\u00a0%{secondLimit}\u00a0o\u00a0en ≥ %{shortening}',
      condition:
        'INTEM CT > %{intemCt} y HEPTEM CT más corto: ≤ %{heptemCt}, o acortado al menos un %{shortening}.',
      marked: 'HEPTEM CT es al menos un %{shortening} más corto que INTEM CT.',
      caution:
        'Con INTEM CT ÷ HEPTEM CT < %{protamineRatio}, repita la prueba: no administre protamina solo por ese resultado.',
    },
    FIBRINOGEN_DEFICIT: {
      short: '%{firstComparison}',
      condition: '%{fibtemLow}.',
      marked: '%{fibtemVeryLow}, o %{extemVeryLow}.',
      caution:
        'Fuera de obstetricia, los algoritmos publicados solo indican fibrinógeno si EXTEM también es bajo.',
    },
    PLATELET_DEFICIT: {
      short: '%{firstComparison} y\u00a0%{secondComparison}',
      condition: '%{extemLow} y %{fibtemNotLow}.',
      marked: '%{extemVeryLow}.',
      caution:
        'Con lisis y un coágulo firme en APTEM, trate primero la lisis. Un FIBTEM bajo puede enmascarar este patrón.',
    },
    FACTOR_DEFICIT: {
      short: '%{firstComparison}, no\u00a0enmascarado\u00a0por\u00a0heparina',
      condition:
        'EXTEM CT > %{extemCt}, salvo que lo enmascare un efecto de heparina con INTEM CT ÷ HEPTEM CT ≥ %{protamineRatio}.',
      marked: 'EXTEM CT ≥ %{markedCt}; con déficit de fibrinógeno, ≥ %{markedCtWithLowFibrinogen}.',
      caution: 'Un fibrinógeno bajo también alarga el CT: repóngalo primero y repita la prueba.',
    },
    HYPERCOAGULABLE: {
      short: '%{firstComparison}, %{secondComparison} o\u00a0%{thirdComparison}',
      condition: 'EXTEM MCF > %{extemMcf}, INTEM MCF > %{intemMcf} o FIBTEM MCF > %{fibtemMcf}.',
      marked: 'La MCF es alta en al menos %{channelCount} de estos canales.',
      caution: 'Este patrón no explica un sangrado: siga buscando su causa.',
    },
  },
};
