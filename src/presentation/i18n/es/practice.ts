import type { practice as english } from '../en/practice';

export const practice: typeof english = {
  title: 'Casos prácticos',
  summary: '%{caseCount} pacientes ficticios',
  intro:
    'Lea las curvas, identifique los patrones y compare con la app. Los casos usan los rangos predeterminados y no se guarda nada.',
  position: 'Caso %{number} de %{caseCount}',
  fictional: 'Caso ficticio',
  question: '¿Qué patrones ve?',
  questionHint: 'Marque todos los que correspondan.',
  noPattern: 'Ningún patrón',
  check: 'Comprobar',
  next: 'Siguiente caso',
  finish: 'Ver la lista',
  verdict: { correct: 'Correcto', partlyCorrect: 'Correcto en parte', incorrect: 'Esta vez no' },
  mark: {
    identified: 'Bien visto',
    missed: 'Omitido',
    notFound: 'No corresponde',
    masked: 'Posible, pero enmascarado',
    notAssessable: 'No valorable',
  },
  evaluation: 'La lectura de la app',
  case: {
    hipRevision: {
      title: 'Recambio de cadera',
      story:
        'Paciente de 72 años que ha perdido 2 L en un recambio de cadera, repuestos con fluidos y hematíes. La herida sigue rezumando.',
      explanation:
        'EXTEM es bajo y FIBTEM dice por qué: también lo es. Las plaquetas no se pueden valorar hasta reponer el fibrinógeno.',
    },
    roadCrash: {
      title: 'Accidente de tráfico',
      story:
        'Paciente de 34 años que llega 40 min después de un accidente, en shock y con fractura de pelvis.',
      explanation:
        'El coágulo se forma bien, luego se disuelve en EXTEM y se mantiene en APTEM. En trauma, el ácido tranexámico no debe esperar a este resultado.',
    },
    valveReplacement: {
      title: 'Sustitución valvular',
      story:
        'Paciente de 66 años, ya fuera de CEC tras una sustitución valvular. Los drenajes se llenan deprisa.',
      explanation:
        'El CT de INTEM es largo y vuelve al rango en HEPTEM: la heparina sigue activa. Las amplitudes son adecuadas.',
    },
    melena: {
      title: 'Hemorragia digestiva',
      story: 'Paciente de 58 años en tratamiento oncológico, con melenas y hemoglobina en descenso.',
      explanation: 'EXTEM es bajo con FIBTEM en rango. El problema no es la fibrina, sino las plaquetas.',
    },
    bowelResection: {
      title: 'Tras una colectomía',
      story:
        'Paciente de 61 años con taquicardia y sangre fresca en el drenaje dos horas después de una colectomía.',
      explanation:
        'Todo está en rango, pero el paciente sangra. Busque lo que la prueba no detecta, como un origen quirúrgico.',
    },
    fallAtHome: {
      title: 'Aviso a domicilio',
      story: 'Paciente de 81 años con un hematoma creciente en el muslo. Se desconoce su medicación.',
      explanation:
        'EXTEM empieza tarde, pero el coágulo es firme. Con FIBTEM e INTEM en rango, no lo explican ni el fibrinógeno ni la heparina. Pregunte por anticoagulantes.',
    },
    intensiveCare: {
      title: 'Antes de un drenaje',
      story: 'Paciente de 55 años, tras diez días en la UCI, pendiente de un drenaje torácico. No sangra.',
      explanation: 'La MCF supera su rango en los tres canales. Nada indica un procoagulante.',
    },
    postpartum: {
      title: 'Tras el parto',
      story: 'Mujer de 31 años que ha perdido 1,5 L tras el parto y sigue sangrando.',
      explanation:
        'Este FIBTEM pasaría con los rangos de adulto, pero no llega al umbral obstétrico, que es más alto.',
    },
    toddlerSurgery: {
      title: 'Un niño en quirófano',
      story: 'Niño de 2 años con sangrado en sábana al final de una larga resección tumoral.',
      explanation:
        'Con los rangos pediátricos, EXTEM es bajo y FIBTEM no. Con este peso, las plaquetas se dosifican por volumen, nunca en unidades de adulto.',
    },
    liverTransplant: {
      title: 'Trasplante hepático',
      story:
        'Paciente de 52 años con sangrado difuso en un trasplante hepático. El analizador no muestra A5 y la prueba sigue en curso.',
      explanation:
        'Sin A5, lea A10: FIBTEM es muy bajo. El CT largo, por sí solo, apuntaría a los factores, pero el fibrinógeno va primero.',
    },
    coronaryBypass: {
      title: 'Bypass coronario',
      story:
        'Paciente de 70 años que sigue sangrando tras una segunda dosis de protamina. El cirujano pide una tercera.',
      explanation:
        'El CT de INTEM es largo, pero HEPTEM no lo acorta: no es heparina. El exceso de protamina alarga ambos tiempos.',
    },
    labor: {
      title: 'Durante el parto',
      story: 'Mujer sana de 29 años, de parto. Se pide la prueba porque sangró en el anterior.',
      explanation:
        'Con los rangos de adulto sería hipercoagulabilidad. Para una mujer de parto, todos los valores quedan en rango.',
    },
    aorticRepair: {
      title: 'Cirugía de aorta',
      story: 'Paciente de 63 años con sangrado difuso tras cuatro horas de CEC por una cirugía de aorta.',
      explanation:
        'HEPTEM corrige el CT, pero no la amplitud, y FIBTEM queda en rango. La heparina enmascara los factores: valore el CT largo de EXTEM al repetir la prueba.',
    },
    fallFromHeight: {
      title: 'Caída de altura',
      story: 'Paciente de 45 años que ha caído desde un tercer piso, en shock y con transfusión masiva.',
      explanation:
        'El orden importa: lisis, luego fibrinógeno, y factores solo si el CT sigue largo. Con un EXTEM tan bajo, probablemente también hagan falta plaquetas.',
    },
  },
};
