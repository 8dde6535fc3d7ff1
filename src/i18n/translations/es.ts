export default {
  common: {
    back: 'Atrás',
    cancel: 'Cancelar',
    close: 'Cerrar',
    delete: 'Eliminar',
    loading: 'Cargando',
    moreOptions: 'Más opciones',
    ok: 'Aceptar',
    openSettings: 'Abrir ajustes',
    retry: 'Reintentar',
    save: 'Guardar',
    undo: 'Deshacer',
    redo: 'Rehacer',
    yesterday: 'Ayer',
    uncategorised: 'Sin categoría',
    storageFull: 'No se pudo guardar: almacenamiento lleno',
    failed: 'No ha funcionado. Vuelve a intentarlo.',
    untitled: {
      text: 'Nota de texto sin título',
      checklist: 'Lista sin título',
      audio: 'Nota de audio sin título',
      sketch: 'Dibujo sin título',
    },
  },
  notes: {
    title: 'Notas',
    archive: 'Archivadas',
    trash: 'Papelera',
    search: 'Buscar notas',
    clearSearch: 'Borrar búsqueda',
    filter: 'Filtrar por categoría',
    all: 'Todas',
    select: 'Seleccionar notas',
    selectOne: 'Seleccionar',
    selectAll: 'Seleccionar todo',
    endSelection: 'Cancelar selección',
    selected_one: '{{count, number}} seleccionada',
    selected_many: '{{count, number}} seleccionadas',
    selected_other: '{{count, number}} seleccionadas',
    newNote: 'Nueva nota',
    type: {
      text: 'Texto',
      checklist: 'Lista',
      audio: 'Audio',
      sketch: 'Dibujo',
    },
    new: {
      text: 'Nueva nota de texto',
      checklist: 'Nueva lista',
      audio: 'Nueva nota de audio',
      sketch: 'Nuevo dibujo',
    },
    pinned: 'Fijada',
    reminder: 'Con recordatorio',
    preview: {
      locked: 'Bloqueada',
      noText: 'Sin texto',
      noItems: 'Sin elementos',
      noRecording: 'Sin grabación',
      progress: 'Hecho: {{done, number}}/{{total, number}}',
      progressAndOpen: 'Hecho: {{done, number}}/{{total, number}} · {{open}}',
      strokes_one: '{{count, number}} trazo',
      strokes_many: '{{count, number}} de trazos',
      strokes_other: '{{count, number}} trazos',
    },
    empty: {
      notes: {
        title: 'Aún no hay notas. Toca + para crear una.',
        message: 'Todo lo que escribes se queda en este teléfono.',
      },
      archive: {
        title: 'No hay notas archivadas.',
        message:
          'Archiva una nota para quitarla de la vista. Su recordatorio seguirá sonando.',
      },
      trash: {
        title: 'La papelera está vacía.',
        message: 'Las notas que elimines se quedan aquí 30 días.',
      },
    },
    emptyCategory: 'No hay notas en esta categoría.',
    noMatch: 'Ninguna nota coincide con «{{search}}».',
    searchAll: 'Buscar en todas las notas',
    archiveHits: 'Ver resultados en Archivadas',
    trashHint:
      'Las notas se eliminan definitivamente tras 30 días aquí. Restaura una nota para abrirla.',
    unreadable: 'No se pudieron leer tus notas.',
  },
  categories: {
    title: 'Categorías',
    empty: 'Crea categorías para agrupar tus notas.',
    unreadable: 'No se pudieron leer tus categorías.',
    new: 'Nueva categoría',
    edit: 'Editar categoría',
    choose: 'Mover a categoría',
    options: 'Opciones de {{name}}',
    count_one: '{{count, number}} nota',
    count_many: '{{count, number}} de notas',
    count_other: '{{count, number}} notas',
    name: 'Nombre',
    colour: 'Color',
    colours: {
      red: 'Rojo',
      orange: 'Naranja',
      gold: 'Dorado',
      green: 'Verde',
      teal: 'Turquesa',
      blue: 'Azul',
      purple: 'Morado',
      grey: 'Gris',
    },
    fault: {
      empty: 'Escribe un nombre.',
      tooLong: 'Usa {{limit, number}} caracteres como máximo.',
      taken: 'Ese nombre ya está en uso.',
    },
    deleteTitle: '¿Eliminar «{{name}}»?',
    deleteMessage: 'Sus notas se conservan y pasan a «Sin categoría».',
  },
  settings: {
    title: 'Ajustes',
    notes: 'Notas',
    sort: 'Orden predeterminado',
    sortBy: {
      modified: 'Fecha de edición',
      created: 'Fecha de creación',
      title: 'Título',
    },
    checkedToBottom: 'Elementos marcados al final',
    confirmDelete: 'Confirmar antes de eliminar',
    keepDeleted: 'Conservar 30 días las notas eliminadas',
    privacy: 'Privacidad',
    promise: 'Sin anuncios. Sin rastreo.',
    promiseDetail: 'Todos los datos se quedan en este dispositivo.',
    permissions: {
      title: 'Permisos',
      summary: 'Qué se usa y para qué',
      asked: 'Se piden cuando los necesitas',
      android: 'Para los recordatorios en Android',
      never: 'Nunca se usan',
      RECORD_AUDIO: {
        name: 'Micrófono',
        why: 'Graba notas de audio. Se pide la primera vez que tocas «Grabar».',
      },
      POST_NOTIFICATIONS: {
        name: 'Notificaciones',
        why: 'Muestra tus recordatorios. Se pide la primera vez que guardas uno.',
      },
      folder: {
        name: 'Acceso a carpetas',
        why: 'Guarda los archivos que exportas, solo en la carpeta que elijas. Se pide cada vez.',
      },
      SCHEDULE_EXACT_ALARM: {
        name: 'Alarmas y recordatorios',
        why: 'Hace que los recordatorios suenen a la hora exacta. Si se desactiva, pueden retrasarse.',
      },
      RECEIVE_BOOT_COMPLETED: {
        name: 'Ejecutarse al inicio',
        why: 'Vuelve a programar tus recordatorios cuando el teléfono se reinicia.',
      },
      WAKE_LOCK: {
        name: 'Mantener activo',
        why: 'Activa el teléfono el tiempo justo para mostrar un recordatorio.',
      },
      network: {
        name: 'Internet, ubicación, contactos y cámara',
        why: 'La app nunca se conecta a internet ni pide ninguno de estos permisos.',
      },
      cloud: {
        name: 'Copia en la nube y transferencia entre dispositivos',
        why: 'Tus notas no se incluyen en la copia en la nube del teléfono ni se transfieren a uno nuevo. Guarda tu propia copia antes de cambiar de teléfono o desinstalar la app.',
      },
    },
  },
  actions: {
    pin: 'Fijar',
    unpin: 'Desfijar',
    archive: 'Archivar',
    unarchive: 'Desarchivar',
    duplicate: 'Duplicar',
    share: 'Compartir',
    move: 'Mover a categoría',
    export: 'Exportar',
    restore: 'Restaurar',
    deleteForever: 'Eliminar definitivamente',
    emptyTrash: 'Vaciar papelera',
    emptyNote: 'Añade primero un título o algo de contenido.',
    copyTitle: '{{title}} (copia)',
    duplicated: 'Nota duplicada',
    pinned_one: '{{count, number}} nota fijada',
    pinned_many: '{{count, number}} de notas fijadas',
    pinned_other: '{{count, number}} notas fijadas',
    unpinned_one: '{{count, number}} nota desfijada',
    unpinned_many: '{{count, number}} de notas desfijadas',
    unpinned_other: '{{count, number}} notas desfijadas',
    archived_one: '{{count, number}} nota archivada',
    archived_many: '{{count, number}} de notas archivadas',
    archived_other: '{{count, number}} notas archivadas',
    unarchived_one: '{{count, number}} nota desarchivada',
    unarchived_many: '{{count, number}} de notas desarchivadas',
    unarchived_other: '{{count, number}} notas desarchivadas',
    moved_one: '{{count, number}} nota movida',
    moved_many: '{{count, number}} de notas movidas',
    moved_other: '{{count, number}} notas movidas',
    restored_one: '{{count, number}} nota restaurada',
    restored_many: '{{count, number}} de notas restauradas',
    restored_other: '{{count, number}} notas restauradas',
    trashed_one: '{{count, number}} nota movida a la papelera',
    trashed_many: '{{count, number}} de notas movidas a la papelera',
    trashed_other: '{{count, number}} notas movidas a la papelera',
    deleted_one: '{{count, number}} nota eliminada',
    deleted_many: '{{count, number}} de notas eliminadas',
    deleted_other: '{{count, number}} notas eliminadas',
    deleteTitle_one: '¿Eliminar {{count, number}} nota?',
    deleteTitle_many: '¿Eliminar {{count, number}} de notas?',
    deleteTitle_other: '¿Eliminar {{count, number}} notas?',
    deleteFinal: 'Esta acción no se puede deshacer.',
    deleteToTrash: 'Las notas eliminadas se quedan 30 días en la papelera.',
    emptyTrashTitle: '¿Vaciar la papelera?',
    stopKeepingTitle: '¿Dejar de conservar las notas eliminadas?',
    emptyTrashMessage_one:
      'Se eliminará definitivamente {{count, number}} nota de la papelera.',
    emptyTrashMessage_many:
      'Se eliminarán definitivamente {{count, number}} de notas de la papelera.',
    emptyTrashMessage_other:
      'Se eliminarán definitivamente {{count, number}} notas de la papelera.',
  },
  editor: {
    title: 'Título',
    text: 'Texto de la nota',
    textPlaceholder: 'Empieza a escribir',
    category: 'Categoría: {{name}}',
    status: {
      pending: 'Guardando…',
      saved: 'Guardada',
      failed: 'Sin guardar',
    },
    saveFailed:
      'No se pudo guardar: tus cambios se conservan mientras la app esté abierta',
    unlisted: 'Solo se conserva mientras la app esté abierta',
    missing: 'La nota ya no existe',
    unreadable: 'No se pudo abrir esta nota',
    unreadableHint: 'No se ha cambiado nada en ella.',
    didNotFit: {
      title_one:
        'Un título admite hasta {{limit, number}} caracteres. No cupo {{count, number}} carácter.',
      title_many:
        'Un título admite hasta {{limit, number}} caracteres. No cupieron los últimos {{count, number}} que añadiste.',
      title_other:
        'Un título admite hasta {{limit, number}} caracteres. No cupieron los últimos {{count, number}} que añadiste.',
      text_one:
        'Una nota admite hasta {{limit, number}} caracteres. No cupo {{count, number}} carácter.',
      text_many:
        'Una nota admite hasta {{limit, number}} caracteres. No cupieron los últimos {{count, number}} que añadiste.',
      text_other:
        'Una nota admite hasta {{limit, number}} caracteres. No cupieron los últimos {{count, number}} que añadiste.',
      itemText_one:
        'Un elemento admite hasta {{limit, number}} caracteres. No cupo {{count, number}} carácter.',
      itemText_many:
        'Un elemento admite hasta {{limit, number}} caracteres. No cupieron los últimos {{count, number}} que añadiste.',
      itemText_other:
        'Un elemento admite hasta {{limit, number}} caracteres. No cupieron los últimos {{count, number}} que añadiste.',
    },
  },
  checklist: {
    add: 'Añadir elemento',
    itemText: 'Texto del elemento',
    emptyItem: 'Elemento vacío',
    progress: 'Hecho: {{done, number}}/{{total, number}}',
    progressBar: 'Progreso',
    reorder: 'Reordenar {{item}}',
    moveUp: 'Subir',
    moveDown: 'Bajar',
    deleteItem: 'Eliminar elemento',
    uncheckAll: 'Desmarcar todo',
    deleteChecked: 'Eliminar marcados',
    deleted_one: '{{count, number}} elemento eliminado',
    deleted_many: '{{count, number}} de elementos eliminados',
    deleted_other: '{{count, number}} elementos eliminados',
    unchecked_one: '{{count, number}} elemento desmarcado',
    unchecked_many: '{{count, number}} de elementos desmarcados',
    unchecked_other: '{{count, number}} elementos desmarcados',
    tooLateToUndo: 'Ya no se puede deshacer.',
    notAdded: {
      tooManyItems:
        'No se añadió nada. Una lista admite hasta {{limit, number}} elementos y serían {{total, number}}.',
      itemTooLong:
        'No se añadió nada. Un elemento admite hasta {{limit, number}} caracteres y la línea «{{start}}…» tiene {{total, number}}.',
    },
  },
  tools: {
    words_one: '{{count, number}} palabra',
    words_many: '{{count, number}} de palabras',
    words_other: '{{count, number}} palabras',
    nothingToShare: 'Aún no hay texto para compartir.',
    find: {
      open: 'Buscar en la nota',
      close: 'Cerrar búsqueda',
      next: 'Resultado siguiente',
      previous: 'Resultado anterior',
      position: '{{position, number}} de {{total, number}}',
      none: 'Sin resultados',
    },
    convert: {
      toChecklist: 'Convertir en lista',
      toText: 'Convertir en texto',
    },
    notConverted: {
      tooManyItems:
        'No se puede convertir. Una lista admite hasta {{limit, number}} elementos y serían {{total, number}}.',
      itemTooLong:
        'No se puede convertir. Un elemento admite hasta {{limit, number}} caracteres y la línea «{{start}}…» tiene {{total, number}}.',
      textTooLong:
        'No se puede convertir. Una nota de texto admite hasta {{limit, number}} caracteres y serían {{total, number}}.',
    },
    previous: {
      title: 'Versión anterior',
      edited: 'Última edición: {{when}}',
      none: 'Aún no hay versión anterior. Cuando vuelvas y cambies esta nota, su estado previo se guardará aquí una semana.',
      unreadable: 'No se pudo leer la versión anterior',
      restore: 'Restaurar',
      restored: 'Versión anterior restaurada',
      discard: 'Descartar',
      discardTitle: '¿Descartar la versión anterior?',
      discardMessage:
        'No se podrá recuperar. La nota se queda como está ahora.',
      discarded: 'Versión anterior descartada',
    },
  },
  export: {
    running: 'Exportando notas',
    progress: '{{done, number}} de {{total, number}}',
    done_one: '{{count, number}} nota exportada',
    done_many: '{{count, number}} de notas exportadas',
    done_other: '{{count, number}} notas exportadas',
    stopped_one: 'Exportación detenida tras {{count, number}} nota',
    stopped_many: 'Exportación detenida tras {{count, number}} de notas',
    stopped_other: 'Exportación detenida tras {{count, number}} notas',
    noAccess: 'Exportación cancelada: sin acceso a la carpeta.',
    leftOut_one: 'No se exportó {{count, number}} nota',
    leftOut_many: 'No se exportaron {{count, number}} de notas',
    leftOut_other: 'No se exportaron {{count, number}} notas',
    unknownNote: 'Nota desconocida',
    reasons: {
      full: 'No queda espacio en esa carpeta',
      unreadable: 'No se pudo leer',
      unwritable: 'No se pudo escribir: prueba con otra carpeta',
      noRecording: 'Omitida: sin grabación',
      locked: 'Omitida: bloqueada',
      deleted: 'Omitida: se eliminó entretanto',
    },
  },
  sketch: {
    canvas: 'Lienzo',
    canvasHint: 'Dibuja con un dedo. Mueve y amplía la página con dos.',
    colour: 'Color del lápiz',
    colours: {
      black: 'Negro',
      red: 'Rojo',
      orange: 'Naranja',
      green: 'Verde',
      blue: 'Azul',
      purple: 'Morado',
    },
    width: 'Grosor del lápiz',
    widths: {
      thin: 'Fino',
      medium: 'Medio',
      thick: 'Grueso',
    },
    eraser: 'Borrador',
    fit: 'Ajustar página',
    view: {
      zoomIn: 'Ampliar',
      zoomOut: 'Reducir',
      left: 'Desplazar a la izquierda',
      right: 'Desplazar a la derecha',
      up: 'Desplazar hacia arriba',
      down: 'Desplazar hacia abajo',
    },
    clear: 'Borrar',
    clearTitle: '¿Borrar el dibujo?',
    clearMessage:
      'Se quitarán todos los trazos. Puedes deshacerlo mientras no salgas de la nota.',
    full: 'Este dibujo está lleno y no se añadió ese trazo. Empieza otro para seguir dibujando.',
  },
  audio: {
    record: 'Grabar',
    stop: 'Detener',
    pause: 'Pausar',
    resume: 'Reanudar',
    play: 'Reproducir',
    position: 'Posición de reproducción',
    positionOf: '{{position}} de {{duration}}',
    skipBack_one: 'Retroceder {{count, number}} segundo',
    skipBack_many: 'Retroceder {{count, number}} de segundos',
    skipBack_other: 'Retroceder {{count, number}} segundos',
    skipForward_one: 'Avanzar {{count, number}} segundo',
    skipForward_many: 'Avanzar {{count, number}} de segundos',
    skipForward_other: 'Avanzar {{count, number}} segundos',
    speed: '{{speed}}×',
    speedName: 'Velocidad {{speed}}×',
    phase: {
      idle: 'Toca el micrófono para grabar',
      starting: 'Iniciando…',
      recording: 'Grabando',
      paused: 'En pausa',
      saving: 'Finalizando…',
    },
    rerecord: {
      action: 'Volver a grabar',
      title: '¿Reemplazar esta grabación?',
      message: 'Se eliminará cuando se guarde la nueva.',
    },
    refusal: {
      microphone:
        'El acceso al micrófono está desactivado. No se pueden grabar notas de audio.',
      busy: 'Una llamada u otra app está usando el micrófono. Vuelve a intentarlo cuando termine.',
      storage:
        'No hay almacenamiento suficiente para grabar. Libera espacio y vuelve a intentarlo.',
      failed: 'No se pudo iniciar la grabación. Vuelve a intentarlo.',
    },
    fault: {
      missing:
        'Falta el archivo de esta grabación. Puedes grabar otra en su lugar.',
      unplayable:
        'Esta grabación no se puede reproducir en este teléfono. Puedes exportarla y probar con otro reproductor.',
      busy: 'Una llamada u otra app está usando el altavoz. Vuelve a intentarlo cuando termine.',
    },
    stopped: {
      title: 'Grabación detenida',
      limitToast:
        'La grabación se detuvo en el límite de {{minutes, number}} minutos',
      limit:
        'Una grabación puede durar hasta {{minutes, number}} minutos. Se ha guardado entera.',
      background:
        'Privacy Notes solo graba mientras está en pantalla. Se ha guardado lo grabado hasta entonces.',
      call: 'La interrumpió una llamada u otra app. Se ha guardado lo grabado hasta entonces.',
      storage:
        'El almacenamiento está casi lleno. Se ha guardado lo grabado hasta entonces.',
      left: 'La grabación se detuvo al salir de la nota y se ha guardado',
      goOn: 'Continuar en otra nota',
      goOnShort: 'Grabar más',
    },
    failed: {
      title: 'No se pudo guardar la grabación',
      message:
        'El teléfono no terminó de escribirla. Si la nota tenía otra grabación, sigue intacta.',
    },
    unfinished: {
      title: 'No se pudo recuperar la grabación',
      message:
        'Privacy Notes se cerró antes de terminar una grabación. Si la nota tenía otra, sigue intacta.',
    },
    recovered: {
      title_one: 'Grabación recuperada',
      title_many: 'Grabaciones recuperadas',
      title_other: 'Grabaciones recuperadas',
      message_one:
        'Una grabación que no se había guardado ya está en tus notas.',
      message_many:
        '{{count, number}} de grabaciones que no se habían guardado ya están en tus notas.',
      message_other:
        '{{count, number}} grabaciones que no se habían guardado ya están en tus notas.',
      show: 'Ver',
    },
    recoveredTitle: 'Grabación recuperada',
  },
  reminders: {
    title: 'Recordatorio',
    needsContent: 'Añade primero un título o algo de contenido.',
    needsSaving: 'Podrás poner un recordatorio cuando se guarde esta nota.',
    date: 'Fecha',
    time: 'Hora',
    repeat: 'Repetir',
    frequency: {
      never: 'Nunca',
      daily: 'Cada día',
      weekly: 'Cada semana',
      monthly: 'Cada mes',
      yearly: 'Cada año',
    },
    quick: {
      inAnHour: 'En 1 hora',
      thisEvening: 'Esta tarde',
      tomorrow: 'Mañana',
    },
    remove: 'Quitar recordatorio',
    removed: 'Recordatorio quitado',
    set: 'Recordatorio programado: {{when}}',
    snoozed: 'Pospuesto hasta: {{when}}',
    tooSoon:
      'Elige una hora con al menos 1 minuto de antelación. Como pronto: {{when}}.',
    denied:
      'Las notificaciones están desactivadas. Los recordatorios no pueden sonar.',
    inexact:
      'Los recordatorios pueden retrasarse hasta una hora. Activa «Alarmas y recordatorios» para que sean puntuales.',
    makePunctual: 'Sonar a tiempo',
    noteGone: 'La nota ya no existe',
    notification: {
      hidden: 'Tienes un recordatorio',
      snooze: 'Posponer {{minutes, number}} min',
    },
    list: {
      title: 'Recordatorios',
      upcoming: 'Próximos',
      passed: 'Recientes',
      repeating: '{{when}} · {{frequency}}',
      change: 'Cambiar el recordatorio de {{title}}',
      turnOn: 'Activar',
      empty: 'Aún no hay recordatorios.',
      emptyHint: 'Abre una nota y toca la campana para poner uno.',
      unreadable: 'No se pudieron leer tus recordatorios.',
    },
  },
  capture: {
    unknownLink: 'Privacy Notes no puede abrir ese enlace.',
    noText: 'No había texto que guardar. Comparte texto, no un archivo.',
    tooLong: 'Ese texto es demasiado largo para una nota',
    tooLongHint:
      'Tiene {{length}} caracteres y una nota admite {{limit}}. No se guardó nada. Compártelo en partes más pequeñas.',
  },
  backup: {
    section: 'Copia de seguridad',
    backUp: 'Hacer copia',
    never: 'Aún no hay copia. Si pierdes este teléfono, pierdes tus notas.',
    last: 'Última copia: {{date}}',
    hint: {
      never: 'Tus notas solo están en este teléfono.',
      since: 'Tus notas han cambiado desde la última copia ({{date}}).',
      dismiss: 'Ahora no',
    },
    making: {
      title: 'Protege tu copia',
      message:
        'Necesitarás esta frase de acceso para restaurar la copia. Nadie puede restablecerla, así que anótala. Usa varias palabras sin relación para que sea segura.',
      messageWithLocked:
        'Necesitarás esta frase de acceso para restaurar la copia, y es lo único que protege las notas bloqueadas que contiene. Nadie puede restablecerla, así que anótala. Usa varias palabras sin relación para que sea segura.',
      plain: 'Hacer copia sin cifrar',
      plainTitle: '¿Hacer la copia sin cifrar?',
      plainMessage:
        'Quien consiga el archivo podrá leer todas sus notas y reproducir todas sus grabaciones.',
      plainConfirm: 'No cifrar',
      noFolder: 'Copia cancelada: sin acceso a la carpeta.',
      running: 'Haciendo copia',
      writing: 'Copiando tus notas. Mantén la app abierta.',
      checking: 'Leyendo la copia para comprobarla.',
      cancelled: 'Copia cancelada',
      failed: 'No se pudo hacer la copia',
      done: 'Copia guardada',
      summary_one:
        'Se guardó y comprobó {{count, number}} nota en este archivo:',
      summary_many:
        'Se guardaron y comprobaron {{count, number}} de notas en este archivo:',
      summary_other:
        'Se guardaron y comprobaron {{count, number}} notas en este archivo:',
      advice:
        'Ahora cópialo a un equipo o a una memoria USB. Una copia que se queda aquí se pierde con el teléfono.',
      lacksEdits: 'No incluye un cambio que no se pudo guardar.',
      leftOut: {
        note: 'Omitida porque la nota está dañada en este teléfono',
        recording: 'Sin su grabación, que falta o está dañada en este teléfono',
      },
      faults: {
        full: 'No hay sitio suficiente en este teléfono o en esa carpeta. Libera espacio y vuelve a intentarlo.',
        notebookDamaged:
          'El archivo de notas de este teléfono está dañado y la copia quedaría incompleta. Conserva tus copias anteriores y exporta las notas que aún se abran.',
        notReadBack:
          'El archivo no superó la comprobación, así que no sirve como copia. Prueba con otra carpeta.',
        lockClosed:
          'Para copiar notas bloqueadas, el bloqueo debe estar abierto. Vuelve a intentarlo.',
        mustBeEncrypted:
          'Una copia con notas bloqueadas necesita una frase de acceso.',
        unknown:
          'No se pudo escribir la copia. Vuelve a intentarlo o elige otra carpeta.',
      },
    },
    restoring: {
      title: 'Abrir la copia',
      message: 'Escribe la frase de acceso que elegiste para esta copia.',
      wrongPassphrase: 'Frase de acceso incorrecta. No abre esta copia.',
      confirmTitle: '¿Restaurar esta copia?',
      found_one: 'Se hizo el {{date}} y contiene {{count, number}} nota.',
      found_many: 'Se hizo el {{date}} y contiene {{count, number}} de notas.',
      found_other: 'Se hizo el {{date}} y contiene {{count, number}} notas.',
      promise:
        'Se añade lo que falta en este teléfono. No se reemplaza ni se elimina ninguna nota.',
      locked_one:
        '{{count, number}} nota está bloqueada y quedará bajo el bloqueo de este teléfono.',
      locked_many:
        '{{count, number}} de notas están bloqueadas y quedarán bajo el bloqueo de este teléfono.',
      locked_other:
        '{{count, number}} notas están bloqueadas y quedarán bajo el bloqueo de este teléfono.',
      lockedHereTitle: 'Hay que abrir el bloqueo',
      lockedHere:
        'Una nota de esta copia está bloqueada en este teléfono. Abre el bloqueo y la restauración continuará.',
      confirm: 'Restaurar',
      running: 'Restaurando',
      reading: 'Leyendo la copia. Mantén la app abierta.',
      merging: 'Añadiendo las notas.',
      cancelled: 'Restauración cancelada. No se cambió nada.',
      failed: 'No se pudo restaurar',
      unchanged: 'No se cambió nada.',
      done_one: '{{count, number}} nota restaurada',
      done_many: '{{count, number}} de notas restauradas',
      done_other: '{{count, number}} notas restauradas',
      nothingNew: 'No hay notas nuevas',
      complete: 'Todo el contenido de la copia está en este teléfono.',
      known_one: '{{count, number}} nota ya estaba aquí.',
      known_many: '{{count, number}} de notas ya estaban aquí.',
      known_other: '{{count, number}} notas ya estaban aquí.',
      copies_one:
        '{{count, number}} nota era distinta en este teléfono, así que se conservaron ambas versiones.',
      copies_many:
        '{{count, number}} de notas eran distintas en este teléfono, así que se conservaron ambas versiones de cada una.',
      copies_other:
        '{{count, number}} notas eran distintas en este teléfono, así que se conservaron ambas versiones de cada una.',
      trashed_one:
        '{{count, number}} nota está en la papelera, que está activada.',
      trashed_many:
        '{{count, number}} de notas están en la papelera, que está activada.',
      trashed_other:
        '{{count, number}} notas están en la papelera, que está activada.',
      faults: {
        damaged:
          'Esta copia está dañada. Prueba con un duplicado o con una copia anterior.',
        truncated:
          'Esta copia está incompleta: su final falta o está dañado. Vuelve a pasarla a este teléfono.',
        tooNew:
          'Esta copia se hizo con una versión más reciente de Privacy Notes. Actualiza la app y vuelve a intentarlo.',
        foreign: 'Este archivo no es una copia de seguridad de Privacy Notes.',
        unsupported:
          'La app no admite el cifrado de este archivo. Descífralo en un equipo con el comando age y elige el resultado.',
        full: 'No hay sitio suficiente en este teléfono. Libera espacio y vuelve a intentarlo.',
        lockClosed:
          'Para restaurar notas bloqueadas, el bloqueo debe estar abierto. Vuelve a intentarlo.',
        unknown: 'No se pudo leer la copia. Vuelve a intentarlo.',
      },
    },
    passphrase: {
      label: 'Frase de acceso',
      repeat: 'Repite la frase de acceso',
      submit: 'Continuar',
      show: 'Mostrar',
      hide: 'Ocultar',
      missing: 'Escribe una frase de acceso.',
      tooShort_one: 'Usa al menos {{count, number}} carácter.',
      tooShort_many: 'Usa al menos {{count, number}} de caracteres.',
      tooShort_other: 'Usa al menos {{count, number}} caracteres.',
      differs: 'Las frases de acceso no coinciden.',
    },
  },
  importing: {
    title: 'Restaurar o importar',
    summary: 'Desde una copia o desde otra app de notas',
    start: {
      title: 'Trae tus notas',
      detail:
        'Elige una copia de Privacy Notes, una exportación de otra app o archivos de texto. Las notas que ya tienes se quedan como están.',
      choose: 'Elegir archivos',
      files: 'Tus archivos',
      apps: 'De otras apps',
      limits:
        'Cada importación admite hasta {{notes, number}} notas, de archivos de hasta {{gigabytes, number}} GB con un máximo de {{megabytes, number}} MB de texto en cada parte. Tus propias copias no tienen límite.',
    },
    sources: {
      backup: {
        name: 'Privacy Notes',
        file: 'Una copia, cifrada o no',
      },
      text: {
        name: 'Texto y Markdown',
        file: 'Varios archivos, sueltos o en un zip',
      },
      keep: {
        name: 'Google Keep',
        file: 'El archivo de Google Takeout',
      },
      evernote: {
        name: 'Evernote',
        file: 'Un archivo .enex por libreta',
      },
      simplenote: {
        name: 'Simplenote',
        file: 'El zip exportado',
      },
      standardNotes: {
        name: 'Standard Notes',
        file: 'Una copia descifrada',
      },
      joplin: {
        name: 'Joplin',
        file: 'Una exportación .jex',
      },
      notally: {
        name: 'NotallyX',
        file: 'Una copia sin contraseña',
      },
      quillpad: {
        name: 'Quillpad',
        file: 'El zip de la copia',
      },
      privacyFriendly: {
        name: 'Privacy Friendly Notes',
        file: 'El zip con todas las notas o una copia sin cifrar',
      },
      fossify: {
        name: 'Fossify Notes',
        file: 'El archivo .json exportado',
      },
    },
    reading: 'Leyendo tus archivos',
    readingDetail: 'No se añade nada hasta que veas lo que se ha encontrado.',
    writing: 'Añadiendo tus notas',
    found_one: '{{count, number}} nota nueva encontrada',
    found_many: '{{count, number}} de notas nuevas encontradas',
    found_other: '{{count, number}} notas nuevas encontradas',
    foundDetail: 'Aún no se ha añadido nada.',
    confirm_one: 'Importar {{count, number}} nota',
    confirm_many: 'Importar {{count, number}} de notas',
    confirm_other: 'Importar {{count, number}} notas',
    imported_one: '{{count, number}} nota importada',
    imported_many: '{{count, number}} de notas importadas',
    imported_other: '{{count, number}} notas importadas',
    importedDetail: 'Los archivos que elegiste siguen donde estaban.',
    showNotes: 'Ver notas',
    chooseOthers: 'Otros archivos',
    nothingFound: 'No hay notas que importar',
    nothingFoundDetail: 'No se añadió nada. Abajo están los motivos.',
    nothingNew: 'Nada nuevo que importar',
    nothingNewDetail_one: 'Ya tienes esta nota.',
    nothingNewDetail_many: 'Ya tienes estas {{count, number}} de notas.',
    nothingNewDetail_other: 'Ya tienes estas {{count, number}} notas.',
    failed: 'No se importó nada',
    failures: {
      full: 'No hay sitio suficiente en este teléfono. Libera espacio y vuelve a intentarlo.',
      unknown:
        'Algo ha fallado. Tus notas siguen como estaban. Vuelve a intentarlo.',
    },
    counts: {
      title: 'Notas',
      from: 'De {{app}}',
      text: 'Notas de texto',
      checklist: 'Listas',
      audio: 'Notas de audio',
      trashed: 'De ellas, en la papelera',
      known: 'Omitidas porque ya estaban',
    },
    leftOut: 'Sin importar',
    changed: 'Importado con cambios',
    untitled: 'Nota sin título',
    more_one: 'Mostrar {{count, number}} más',
    more_many: 'Mostrar {{count, number}} más',
    more_other: 'Mostrar {{count, number}} más',
    reasons: {
      attachment: 'Aquí las notas no admiten archivos adjuntos.',
      backupAmongOthers:
        'Es una copia de Privacy Notes. Elígela por separado para restaurarla.',
      damaged:
        'Archivo dañado o incompleto. Vuelve a exportarlo o descargarlo.',
      empty: 'No contiene nada.',
      encryptedEvernote:
        'Hay texto cifrado en una nota. Quita el cifrado en Evernote y vuelve a exportar.',
      encryptedJoplin:
        'Contenido cifrado. Escribe tu contraseña maestra en Joplin, deja que descifre las notas y exporta otro archivo .jex.',
      encryptedNotally:
        'Esta copia tiene contraseña. Quítala en los ajustes de NotallyX y vuelve a exportar.',
      encryptedStandardNotes:
        'Esta copia está cifrada. Descarga una copia descifrada en Standard Notes.',
      encryptedZip: 'Este zip tiene contraseña. Vuelve a exportarlo sin ella.',
      fileTooLarge:
        'Ocupa más de {{limit, number}} GB, comprimido o no. Expórtalo en partes más pequeñas.',
      image: 'Aquí las notas no admiten imágenes.',
      linkedFile:
        'Su texto está en un archivo aparte en el teléfono anterior. Importa ese archivo.',
      missing: 'El adjunto no está entre los archivos que elegiste.',
      noNotes: 'No se encontró ninguna nota.',
      notText:
        'Parte del archivo no es texto válido. Guárdalo como texto sin formato en UTF-8 y vuelve a intentarlo.',
      packing:
        'Usa una compresión no admitida. Descomprime el zip y elige los archivos que contiene.',
      recording:
        'Solo se importan las grabaciones AAC que este teléfono puede reproducir.',
      reminder:
        'No se pudo conservar un recordatorio o su repetición. Revisa el recordatorio de la nota.',
      split: 'Era demasiado para una nota, así que se dividió en varias.',
      textTooLarge:
        'Hay más de {{limit, number}} MB de texto seguido. Divídelo y vuelve a intentarlo.',
      tooManyNotes:
        'Hay más de {{limit, number}} notas. Impórtalas en grupos más pequeños.',
      trashed:
        'En la papelera de la otra app. Para importarlas también, activa «$t(settings.keepDeleted)» en Ajustes.',
      unknown:
        'Este tipo de archivo no se puede importar. Si es una copia cifrada, vuelve a exportarla sin cifrar.',
      unlocked: 'Bloqueada u oculta en la otra app; aquí no está bloqueada.',
      unreadable:
        'No se pudo abrir. Guárdalo en este teléfono y vuelve a elegirlo.',
    },
  },
  lock: {
    title: 'Bloqueo',
    summary: 'Cifra las notas que elijas con una frase de acceso',
    on: 'Activado',
    off: 'Desactivado',
    locked: 'Bloqueada',
    lockNow: 'Bloquear ahora',
    closedNow: 'El bloqueo está cerrado',
    intro: {
      title: 'Notas solo para ti',
      message:
        'Una nota bloqueada se cifra en este teléfono y solo se abre con tu frase de acceso o tu código de recuperación. Su título sigue visible.',
      action: 'Configurar el bloqueo',
    },
    setUp: {
      title: 'Elige una frase de acceso',
      message:
        'Las notas bloqueadas se abrirán con esta frase. Usa cuatro o más palabras sin relación para que sea segura.',
    },
    code: {
      title: 'Tu código de recuperación',
      message:
        'Anota este código y guárdalo lejos del teléfono. Abre el bloqueo si olvidas tu frase de acceso y solo se muestra una vez.',
      warning:
        'Sin la frase de acceso ni este código, nadie puede abrir tus notas bloqueadas.',
      done: 'Ya lo he anotado',
    },
    open: {
      title: 'Escribe tu frase de acceso',
      note: 'Esta nota está bloqueada',
      app: 'Privacy Notes está bloqueada',
      beforeExport:
        'El archivo contiene tus notas, así que para exportarlo necesitas tu frase de acceso o tu código de recuperación.',
      wrong: 'Frase de acceso incorrecta. No se cambió nada.',
      keyDamaged:
        'La clave asociada a esta frase de acceso está dañada. Prueba con tu código de recuperación.',
      useCode: 'Usar el código de recuperación',
    },
    recover: {
      label: 'Código de recuperación',
      message:
        'Escribe el código que anotaste al configurar el bloqueo. No importan las mayúsculas ni los espacios.',
      length:
        'Un código de recuperación tiene {{length}} caracteres. Has escrito {{typed}}.',
      wrong: 'Código de recuperación incorrecto. No se cambió nada.',
      keyDamaged:
        'La clave asociada a este código está dañada. Prueba con tu frase de acceso.',
      usePassphrase: 'Usar la frase de acceso',
    },
    change: {
      action: 'Cambiar frase de acceso',
      title: 'Elige otra frase de acceso',
      message: 'Reemplaza a la anterior. Tu código de recuperación no cambia.',
      done: 'Frase de acceso cambiada',
    },
    newCode: {
      action: 'Nuevo código de recuperación',
      question: '¿Reemplazar el código de recuperación?',
      message:
        'El código anterior dejará de funcionar. Ten a mano papel y lápiz.',
      confirm: 'Reemplazar',
    },
    status: {
      heading: 'Notas bloqueadas',
      open: 'El bloqueo está abierto',
      openDetail: 'Se cierra tras un minuto en segundo plano.',
      closed: 'El bloqueo está cerrado',
      closedDetail: 'Las notas bloqueadas piden tu frase de acceso.',
      count_one: '{{count, number}} nota bloqueada',
      count_many: '{{count, number}} de notas bloqueadas',
      count_other: '{{count, number}} notas bloqueadas',
      countDetail:
        'Elige «Bloquear nota» en el menú de una nota. Se cifra su contenido, pero no su título, su categoría ni sus fechas.',
    },
    guard: {
      heading: 'Frase de acceso',
      label: 'Pedir siempre al abrir la app',
      detail:
        'Oculta tus otras notas y los títulos de los recordatorios, pero no los cifra.',
    },
    turnOff: {
      action: 'Desactivar el bloqueo',
      question: '¿Desactivar el bloqueo?',
      message:
        'Todas las notas bloqueadas, también las archivadas y las de la papelera, se guardarán sin cifrar.',
      confirm: 'Desactivar',
      done: 'El bloqueo está desactivado',
      stillOn: 'El bloqueo sigue activado',
      damaged_one:
        'La nota de abajo está dañada y sigue bloqueada. Las demás se han desbloqueado. Elimina definitivamente la dañada para desactivar el bloqueo.',
      damaged_many:
        'Las notas de abajo están dañadas y siguen bloqueadas. Las demás se han desbloqueado. Elimina definitivamente las dañadas para desactivar el bloqueo.',
      damaged_other:
        'Las notas de abajo están dañadas y siguen bloqueadas. Las demás se han desbloqueado. Elimina definitivamente las dañadas para desactivar el bloqueo.',
    },
    lock: {
      action_one: 'Bloquear nota',
      action_many: 'Bloquear notas',
      action_other: 'Bloquear notas',
      progress: 'Bloqueando notas',
      done_one: 'Nota bloqueada. Su título sigue visible.',
      done_many:
        '{{count, number}} de notas bloqueadas. Sus títulos siguen visibles.',
      done_other:
        '{{count, number}} notas bloqueadas. Sus títulos siguen visibles.',
    },
    unlock: {
      action_one: 'Desbloquear nota',
      action_many: 'Desbloquear notas',
      action_other: 'Desbloquear notas',
      progress: 'Desbloqueando notas',
      done_one: 'Nota desbloqueada. Ya no está cifrada.',
      done_many:
        '{{count, number}} de notas desbloqueadas. Ya no están cifradas.',
      done_other:
        '{{count, number}} notas desbloqueadas. Ya no están cifradas.',
    },
    damaged: {
      title: 'Esta nota bloqueada está dañada',
      message:
        'Su contenido cifrado se modificó fuera de la app y no se puede leer. No se sobrescribió nada. Puede que esté intacta en una copia de seguridad.',
      toast: 'Una nota bloqueada está dañada y no se puede leer.',
    },
  },
  startup: {
    crash: {
      title: 'Algo ha fallado',
      message:
        'Tus notas siguen en este teléfono y no se envió ningún informe.',
      reopen: 'Volver a mis notas',
    },
    failed: {
      title: 'No se pudieron abrir tus notas',
      damaged:
        'El archivo que las contiene está dañado. Se ha dejado como estaba y puedes exportar una copia para que lo reparen.',
      tooNew:
        'Se guardaron con una versión más reciente de Privacy Notes y se han dejado como estaban. Actualiza la app para abrirlas.',
      full: 'Parece que el almacenamiento del teléfono está lleno. No se ha cambiado nada. Libera espacio y vuelve a intentarlo.',
      other:
        'No se ha cambiado nada. Vuelve a intentarlo o reinicia el teléfono.',
      exportFile: 'Exportar el archivo',
      exported: 'Se exportó el archivo.',
    },
  },
};
