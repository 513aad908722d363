import type { common as english } from '../en/common';

export const common: typeof english = {
  back: 'Atrás',
  close: 'Cerrar',
  cancel: 'Cancelar',
  undo: 'Deshacer',
  retry: 'Reintentar',
  untitledTest: 'Prueba sin etiqueta',
  tabs: {
    Entry: 'Nuevo',
    History: 'Historial',
    Algorithm: 'Algoritmo',
    Guide: 'Guía',
    Settings: 'Ajustes',
  },
  keypad: {
    previous: 'Campo anterior',
    next: 'Campo siguiente',
    done: 'Listo',
  },
  disclaimer: {
    title: 'Antes de empezar',
    changedTitle: 'Este aviso ha cambiado',
    tagline: 'Interprete una tromboelastometría a pie de cama.',
    accept: 'Entendido',
    footer: 'Ayuda educativa, no es un producto sanitario. Verifique con su protocolo local.',
    purpose: {
      title: 'Formación y apoyo a la decisión',
      body: 'Para profesionales sanitarios. No es un producto sanitario, no diagnostica y no sustituye al juicio clínico.',
    },
    verify: {
      title: 'Verifique cada rango y cada dosis',
      body: 'Son orientativos y dependen de su laboratorio, reactivo y protocolo. Ningún clínico ha revisado estas reglas.',
    },
    privacy: {
      title: 'Todo queda en este teléfono',
      body: 'Sin cuenta y sin recogida de datos personales. Solo sale del dispositivo lo que usted comparta.',
    },
    independence: {
      title: 'Independiente',
      body: 'Sin relación con ningún fabricante de analizadores ni su respaldo.',
    },
  },
  crash: {
    title: 'Algo ha fallado',
    message: 'Se conservan los valores introducidos y sus pruebas guardadas.',
    action: 'Volver a Nuevo',
  },
  settingsFault: {
    preferences: {
      load: 'No se han podido leer sus preferencias y se aplican las predeterminadas, incluidos los rangos de adulto. Los cambios no se guardan.',
      save: 'No se han podido guardar sus preferencias. Se aplican hasta que se cierre la aplicación.',
    },
    protocol: {
      load: 'No se han podido leer sus rangos y constantes de dosis locales y se aplican los predeterminados. Los cambios no se guardan.',
      save: 'No se han podido guardar sus rangos y constantes de dosis. Se aplican hasta que se cierre la aplicación.',
    },
    replace: 'Sustituir',
    replaceTitle: '¿Sustituir los ajustes ilegibles?',
    replaceMessage:
      'Los ajustes almacenados se borran definitivamente y se guardan en su lugar los que están en uso.',
  },
  errorCount: {
    one: '1 error',
    other: '%{count} errores',
  },
  zoom: {
    in: 'Ampliar',
    out: 'Reducir',
    reset: 'Restablecer el zoom, ahora %{scale}',
  },
};
