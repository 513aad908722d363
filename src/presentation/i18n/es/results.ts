import type { results as english } from '../en/results';

export const results: typeof english = {
  title: 'Resultados',
  editValues: 'Editar valores',
  save: 'Guardar',
  saved: 'Guardado',
  saveFailed: 'No se ha podido guardar; el resultado sigue en pantalla',
  report: 'Informe',
  recordDate: 'Prueba guardada del %{date}',
  recordCaveat: 'Se muestra con los rangos y las constantes de dosis de entonces.',
  repeatTest: 'Repetir la prueba',
  showOnAlgorithm: 'Ver en el algoritmo',
  aboutPattern: 'Sobre este patrón',
  replaceEntryTitle: '¿Sustituir la entrada en curso?',
  replaceEntryMessage: 'En Nuevo hay valores sin guardar. Se borrarán.',
  replaceEntry: 'Sustituir',
  comparison: {
    title: 'Desde la prueba anterior',
    elapsed: '%{duration} después de la prueba del %{date}',
    noFindings: 'No se detecta ningún patrón en ninguna de las dos pruebas.',
    missingTests: 'Una prueba anterior de este caso se ha borrado o no se ha podido leer.',
    trendTitle: 'Evolución',
    status: {
      resolved: 'Resuelto',
      persisting: 'Persiste',
      new: 'Nuevo',
      notReassessed: 'No reevaluado',
      notSeenSoFar: 'No visto por ahora',
      nowAssessable: 'Ahora valorable: presente',
      nowMasked: 'Ahora enmascarado',
      inconclusive: 'Valor aún alterado',
    },
  },
  staleNotice:
    'Estos valores se introdujeron el %{date}. Compruebe que siguen vigentes y que son de este paciente.',
};
