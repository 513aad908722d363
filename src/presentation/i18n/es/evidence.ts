import type { evidence as english } from '../en/evidence';

export const evidence: typeof english = {
  title: 'Evidencia y guías',
  summary: 'Qué se sabe y con qué certeza',
  overviewTitle: 'La evidencia es limitada',
  overview:
    'Procede sobre todo de la cirugía cardíaca y es de baja calidad. Un ensayo en trauma y otro en obstetricia no hallaron beneficio.',
  group: { guidelines: 'Guías clínicas', trials: 'Revisiones y ensayos', methods: 'Algoritmos y rangos' },
  link: {
    idle: 'Abrir fuente',
    offline: 'Requiere conexión',
    offlineHint: 'La fuente no responde. Compruebe la conexión y vuelva a pulsar.',
    failed: 'No se ha podido abrir el navegador. Pulse para reintentar.',
  },
  basis: {
    secondHand: 'Resumen basado en fuentes secundarias.',
    partlySecondHand: 'Resumen basado en parte en fuentes secundarias.',
    abstract: 'Basado en el resumen publicado.',
    scope: 'Solo se resume su alcance: consulte las recomendaciones en la fuente.',
  },
  source: {
    europeanTrauma: {
      name: 'Guía europea de trauma',
      summary:
        'La sexta edición pide monitorizar la coagulación de forma precoz y repetida, y guiar el tratamiento con pruebas de laboratorio o viscoelásticas, sin preferir ninguna. La quinta indicaba una primera dosis de fibrinógeno de 3 a 4 g, y CCP solo con el fibrinógeno ya normal.',
    },
    esaic: {
      name: 'ESAIC: hemorragia perioperatoria grave',
      summary: 'Trate el sangrado con algoritmos de umbrales y objetivos viscoelásticos predefinidos.',
    },
    eacts: {
      name: 'EACTS/EACTAIC: cirugía cardíaca',
      summary:
        'Actualiza la guía de 2017 sobre gestión de la sangre del paciente en cirugía cardíaca de adultos.',
    },
    bsh: {
      name: 'Guía de la BSH',
      summary:
        'El trazado nunca justifica omitir el ácido tranexámico en la hemorragia traumática u obstétrica. Un paciente cardíaco que no sangra no necesita hemocomponentes. Un trazado normal no descarta antiagregantes ni anticoagulantes.',
    },
    nice: {
      name: 'Guía del NICE',
      summary:
        'Recomienda la prueba durante y tras la cirugía cardíaca, con personal formado. Ve insuficiente la evidencia para su uso sistemático en trauma o hemorragia posparto.',
    },
    cochrane: {
      name: 'Revisión Cochrane',
      summary:
        '17 ensayos con 1493 pacientes, sobre todo de cirugía cardíaca. El tratamiento guiado redujo las transfusiones de hematíes, plasma y plaquetas, y quizá la mortalidad (riesgo relativo 0,52; de 0,28 a 0,95). La evidencia es de baja calidad.',
    },
    itactic: {
      name: 'Ensayo ITACTIC',
      summary:
        'Sin beneficio frente a las pruebas convencionales en 396 pacientes con trauma: el 67 % frente al 64 % estaban vivos y sin transfusión masiva a las 24 h.',
    },
    obs2: {
      name: 'Ensayo OBS2',
      summary:
        'En 55 mujeres con hemorragia posparto, aleatorizadas con A5 de FIBTEM de 15 mm o menos, el fibrinógeno no redujo la transfusión. No parece necesario por encima de 12 mm; por debajo no se demostró beneficio.',
    },
    algorithms: {
      name: 'Algoritmos basados en A5',
      summary:
        'Para trauma y cirugía cardíaca, obstétrica y hepática. Todos parten del sangrado clínico, corrigen el fibrinógeno antes que los factores y repiten la prueba a los 10–15 min. La heparina es el segundo paso en el cardíaco y va después en los demás.',
    },
    pediatricRanges: {
      name: 'Rangos pediátricos',
      summary:
        '359 niños en seis grupos de edad. Hasta los 3 meses, el CT de EXTEM fue de 38 a 65 s y la MCF de 54 a 74 mm (descritos como cuartiles). Casi un tercio de los niños sanos tenía un índice de lisis inferior al 85 %.',
    },
    newbornRanges: {
      name: 'Rangos neonatales',
      summary: 'Rangos de referencia de 215 neonatos a término, con CT y CFT en s y amplitudes en mm.',
    },
  },
  defaults: {
    title: 'Origen de los valores predeterminados',
    caption:
      'Los analizadores y reactivos difieren. Verifique los rangos con su laboratorio y modifique los necesarios en Ajustes.',
    adult:
      'Se basan en los rangos de ROTEM delta, con la A5 de INTEM de los rangos de EE. UU. El límite de A5 de FIBTEM es un umbral de tratamiento en el sangrado: un adulto sano puede bajar a 5 mm. De él deriva el de A10, y el de CT es el criterio de trazado plano de los algoritmos basados en A5.',
    obstetric:
      'Los de adulto, con el umbral de A5 de FIBTEM de OBS2 y la BSH. El rango de MCF de FIBTEM y los límites superiores de MCF proceden de 161 mujeres de parto (de Lange et al., Br J Anaesth 2014;112:852).',
    pediatric:
      'Una combinación, no una tabla publicada. EXTEM e INTEM toman las cifras más amplias de adultos, neonatos y lactantes; la A10 de FIBTEM sigue el estudio neonatal; los límites de A5 derivan de A10. Un estudio (doi:10.1093/ajcp/aqad015) respalda un solo conjunto hasta los 11 años. No valen para prematuros.',
    dosesTitle: 'Dosis',
    doses:
      'La fórmula del fibrinógeno es la de los algoritmos basados en A5. Una dosis de plaquetas de adulto sube la A5 de EXTEM de 8 a 10 mm con 80 kg, y los algoritmos publicados no pasan de dos. En niños, las fuentes dan de 5 a 10 mL/kg, o de 10 a 20 mL/kg con menos de 15 kg.',
    severityTitle: 'Leve o marcado',
    severity:
      'La mayoría de los umbrales de hallazgo marcado se eligieron para esta aplicación y no figuran en ninguna publicación. Ningún clínico ha revisado estas reglas.',
  },
};
