import type { scan as english } from '../en/scan';

export const scan: typeof english = {
  title: 'Escanear',
  subtitle: 'Se lee en el dispositivo, no se envía',
  pickPhoto: 'Elegir de la galería',
  enterManually: 'Introducir a mano',
  retake: 'Otra foto',
  asking: {
    title: 'Permita el uso de la cámara',
    message: 'La cámara solo fotografía el resultado. La foto se lee en este dispositivo y después se borra.',
  },
  denied: {
    title: 'Sin acceso a la cámara',
    message:
      'Para fotografiar un resultado, permita la cámara en los ajustes del sistema. También puede usar una foto que ya tenga.',
    openSettings: 'Abrir ajustes',
  },
  unavailable: {
    title: 'La cámara no se ha iniciado',
    message: 'Puede que la esté usando otra aplicación.',
  },
  camera: {
    hint: 'Llene el encuadre, con los nombres de los canales.',
    shutter: 'Hacer foto',
    gallery: 'Galería',
    torch: 'Linterna',
  },
  reading: {
    title: 'Leyendo los valores…',
    note: 'Usted revisa cada valor antes de usarlo.',
  },
  noValues: 'No se han encontrado valores; pruebe con mejor luz o introdúzcalos a mano',
  tooManyWords: 'Demasiado texto; fotografíe solo el resultado',
  otherAnalyzer: {
    title: 'Parece un resultado de %{name}',
    message:
      '%{name} tiene sus propios rangos de referencia. Esta aplicación solo interpreta EXTEM, INTEM, FIBTEM, APTEM y HEPTEM: tampoco introduzca estos valores a mano.',
  },
  tips: {
    title: 'Para una foto mejor',
    frame: 'Acérquese, sin dejar fuera los nombres de los canales.',
    glare: 'Evite los reflejos. Use la linterna con papel, no con pantallas.',
    steady: 'Mantenga el teléfono quieto y de frente al resultado.',
  },
  review: {
    title: 'Revise los valores',
    subtitle: { one: '1 valor encontrado', other: '%{count} valores encontrados' },
    include: 'Usar %{field}',
    missingValue: 'No se ha leído ningún valor. Escríbalo si figura en el resultado.',
    correctRow: 'Corrija o desmarque %{field}',
    nothingIncluded: 'Marque un valor para aplicarlo',
    apply: { one: 'Aplicar 1 valor', other: 'Aplicar %{count} valores' },
  },
  status: {
    clear: 'Claro',
    check: 'Revisar',
    unsure: 'Dudoso',
    missing: 'Sin leer',
    edited: 'Editado',
  },
  statusCount: {
    clear: { one: '1 claro', other: '%{count} claros' },
    check: { one: '1 por revisar', other: '%{count} por revisar' },
    unsure: { one: '1 dudoso', other: '%{count} dudosos' },
    missing: { one: '1 sin leer', other: '%{count} sin leer' },
  },
  reason: {
    overLimit: 'Fuera del límite de medida.',
    conflictingValues: 'La foto muestra más de un valor para este campo.',
    contradictsChannel: 'Inverosímil o incoherente con los demás valores.',
    unitMayBeDigit: 'La unidad puede haberse leído como una cifra.',
    valueMisread: 'Una cifra se lee mal.',
    channelUncertain: 'Puede ser de otro canal.',
    weakAlignment: 'Puede ser de otro parámetro.',
    notFinal: 'Provisional: la prueba seguía en curso.',
    labelMisread: 'El nombre del parámetro se lee mal.',
    unitMissing: 'No se ha leído su unidad.',
  },
  photo: {
    title: 'Foto',
    open: 'Ampliar la foto',
    description: 'La foto, con los valores leídos recuadrados',
    hint: 'Pellizque para ampliar',
  },
};
