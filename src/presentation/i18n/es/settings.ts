import type { settings as english } from '../en/settings';

export const settings: typeof english = {
  title: 'Ajustes',
  appearance: 'Pantalla',
  language: 'Idioma',
  theme: 'Tema',
  option: {
    system: 'Sistema',
    light: 'Claro',
    dark: 'Oscuro',
  },
  protocol: 'Protocolo local',
  protocolCaption: 'Adáptelos a su laboratorio y a su reactivo.',
  about: 'Acerca de',
  disclaimer: 'Aviso de uso',
  version: 'Versión %{version}',
  editor: {
    subtitle: 'Los cambios se aplican al guardar',
    save: 'Guardar cambios',
    saved: 'Guardado. Las pruebas del historial no cambian.',
    notStored: 'Sin guardar: estos valores solo se aplican hasta cerrar la aplicación.',
    correctField: 'Para guardar, corrija: %{field}',
    edited: 'modificado',
    defaultValue: 'Original: %{value}',
    noDefault: 'Original: vacío',
    discardTitle: '¿Descartar los cambios?',
    discardMessage: 'No están guardados, así que siguen en uso los valores anteriores.',
    discard: 'Descartar los cambios',
    reset: 'Restablecer',
    resetTitle: '¿Restablecer los valores originales?',
  },
  ranges: {
    title: 'Rangos de referencia',
    active: 'Rangos activos',
    activeCaption:
      'Un contexto obstétrico o pediátrico, o un peso inferior a %{weight}, selecciona sus propios rangos. También puede elegirlos para un caso en Nuevo.',
    edit: 'Editar los límites',
    editCaption: 'Las pruebas guardadas conservan los límites con los que se interpretaron.',
    unedited: 'Originales',
    editedCount: {
      one: '1 cambio',
      other: '%{count} cambios',
    },
    editedSummary: {
      one: '1 límite difiere de los originales.',
      other: '%{count} límites difieren de los originales.',
    },
    resetMessage:
      'Todos los límites de estos rangos vuelven a su valor original. Los demás rangos y sus pruebas guardadas no cambian.',
    help: 'Un valor igual al límite está en rango, y un límite vacío nunca avisa. APTEM y HEPTEM tienen sus propios límites.',
    limitLabel: {
      low: 'Inferior',
      high: 'Superior',
      trigger: 'Umbral',
    },
    limitName: {
      low: 'límite inferior',
      high: 'límite superior',
      trigger: 'umbral de tratamiento',
    },
    triggerTitle: 'Los límites inferiores de A5 y A10 son umbrales de tratamiento',
    triggerWarning:
      'El mínimo que imprime el analizador es más bajo. Si lo copia aquí, puede pasar por alto un déficit de fibrinógeno en un paciente que sangra.',
    error: {
      lowAboveHigh: 'El límite inferior no puede superar al superior.',
      requiredByRule: 'Una regla necesita este límite: no puede quedar vacío.',
    },
  },
  constants: {
    title: 'Constantes de dosis',
    limits: 'De %{min} a %{max}',
    example: 'Ejemplo de cálculo',
    editedSummary: 'Las constantes en uso difieren de las originales.',
    resetMessage:
      'El divisor vuelve a %{divisor} y el aumento por unidad, a %{platelets}. Sus pruebas guardadas no cambian.',
    fibrinogenDivisor: {
      name: 'Divisor',
      formula: 'Gramos = aumento de A5 × peso ÷ divisor',
      example: 'Adulto de %{weight}, para subir %{amplitude} la A5 de FIBTEM.',
      caption: 'Un divisor menor da una dosis mayor, también por debajo de %{weight}.',
    },
    plateletMmPerUnit: {
      name: 'Aumento por unidad',
      formula: 'Unidades = (límite inferior − amplitud de EXTEM) ÷ aumento por unidad',
      example: 'Adulto de %{weight} con A5 de EXTEM de %{amplitude} y los rangos originales.',
      caption:
        'Una unidad es una dosis de adulto, de pool o de aféresis. Por debajo de %{weight}, la dosis va en mL/kg y no usa esta constante.',
    },
  },
  privacy: {
    title: 'Privacidad',
    summary: 'Solo en este teléfono',
    collection: {
      title: 'No se recoge nada',
      body: 'No hay cuenta, ni analítica, ni servidor. La aplicación funciona sin conexión.',
    },
    storage: {
      title: 'Qué se guarda',
      body: 'Sus pruebas guardadas, sus ajustes y los datos en curso. No entran en las copias de seguridad y solo los protege el bloqueo del teléfono.',
    },
    labels: {
      title: 'Etiquetas anónimas',
      body: 'Use una sala o una cama, nunca un nombre ni un número de historia. La etiqueta figura en el informe.',
    },
    photos: {
      title: 'Fotos',
      body: 'El resultado escaneado se lee en este teléfono. La foto nunca se envía ni se guarda con la prueba.',
    },
    sharing: {
      title: 'Qué sale del teléfono',
      body: 'Solo el informe que usted comparta. Al abrir una fuente de la Guía se contacta con ese sitio web, sin enviarle datos de pruebas.',
    },
    deletion: {
      title: 'Eliminar sus datos',
      body: 'Eliminar todo, en Historial, borra todas las pruebas y los datos en curso. Al desinstalar la aplicación se borran también los ajustes.',
    },
  },
};
