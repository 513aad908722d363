import type { history as english } from '../en/history';

export const history: typeof english = {
  title: 'Historial',
  search: 'Buscar por etiqueta',
  clearSearch: 'Borrar la búsqueda',
  today: 'Hoy',
  yesterday: 'Ayer',
  testPosition: 'Prueba %{number} de %{total}',
  firstTestTime: 'primera: %{time}',
  firstTestDate: 'primera: %{date}',
  recordCount: {
    one: '1 prueba guardada',
    other: '%{count} pruebas guardadas',
  },
  matchCount: {
    one: '1 coincidencia',
    other: '%{count} coincidencias',
  },
  swipeHint: 'Deslice una prueba a la izquierda para eliminarla.',
  loading: 'Cargando las pruebas guardadas…',
  searchingOlder: 'Buscando en pruebas más antiguas…',
  emptyTitle: 'Aún no hay interpretaciones guardadas',
  emptyMessage: 'Pulse Guardar en un resultado para conservarlo aquí, solo en este teléfono.',
  startTest: 'Nueva prueba',
  noMatchTitle: 'Ninguna etiqueta coincide',
  noMatchMessage: 'Revise la ortografía o pruebe con una parte más corta de la etiqueta.',
  loadFailedTitle: 'No se ha podido cargar el historial',
  unreadableTitle: {
    one: 'No se ha podido leer 1 prueba guardada',
    other: 'No se han podido leer %{count} pruebas guardadas',
  },
  nothingErased: 'No se ha borrado nada. Reinténtelo o actualice la aplicación.',
  delete: 'Eliminar',
  deleted: 'Prueba eliminada',
  deleteAll: 'Eliminar todo',
  deleteAllTitle: '¿Eliminar todas las pruebas?',
  deleteAllMessage:
    'Se borran todas las pruebas guardadas, incluidas las ilegibles, y los datos en curso en Nuevo. No se puede deshacer. Sus ajustes se conservan.',
  failure: {
    deleteOne: 'No se ha podido eliminar la prueba; sigue guardada.',
    deleteAll: 'No se ha podido eliminar todo; las pruebas de la lista siguen guardadas.',
    undo: 'No se ha podido restaurar la prueba eliminada.',
  },
};
