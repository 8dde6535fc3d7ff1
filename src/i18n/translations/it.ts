export default {
  common: {
    back: 'Indietro',
    cancel: 'Annulla',
    close: 'Chiudi',
    delete: 'Elimina',
    loading: 'Caricamento',
    moreOptions: 'Altre opzioni',
    ok: 'OK',
    openSettings: 'Apri impostazioni',
    retry: 'Riprova',
    save: 'Salva',
    undo: 'Annulla',
    redo: 'Ripeti',
    yesterday: 'Ieri',
    uncategorised: 'Senza categoria',
    storageFull: 'Impossibile salvare – spazio esaurito',
    failed: 'Non ha funzionato. Riprova.',
    untitled: {
      text: 'Nota di testo senza titolo',
      checklist: 'Lista senza titolo',
      audio: 'Nota audio senza titolo',
      sketch: 'Disegno senza titolo',
    },
  },
  notes: {
    title: 'Note',
    archive: 'Archivio',
    trash: 'Cestino',
    search: 'Cerca nelle note',
    clearSearch: 'Cancella ricerca',
    filter: 'Filtra per categoria',
    all: 'Tutte',
    select: 'Seleziona note',
    selectOne: 'Seleziona',
    selectAll: 'Seleziona tutto',
    endSelection: 'Annulla selezione',
    selected_one: '{{count, number}} selezionata',
    selected_many: '{{count, number}} selezionate',
    selected_other: '{{count, number}} selezionate',
    newNote: 'Nuova nota',
    type: {
      text: 'Testo',
      checklist: 'Lista',
      audio: 'Audio',
      sketch: 'Disegno',
    },
    new: {
      text: 'Nuova nota di testo',
      checklist: 'Nuova lista',
      audio: 'Nuova nota audio',
      sketch: 'Nuovo disegno',
    },
    pinned: 'Fissata',
    reminder: 'Promemoria impostato',
    preview: {
      locked: 'Bloccata',
      noText: 'Nessun testo',
      noItems: 'Nessun elemento',
      noRecording: 'Nessuna registrazione',
      progress: 'Fatto: {{done, number}}/{{total, number}}',
      progressAndOpen: 'Fatto: {{done, number}}/{{total, number}} · {{open}}',
      strokes_one: '{{count, number}} tratto',
      strokes_many: '{{count, number}} di tratti',
      strokes_other: '{{count, number}} tratti',
    },
    empty: {
      notes: {
        title: 'Ancora nessuna nota. Tocca + per crearne una.',
        message: 'Tutto ciò che scrivi resta su questo telefono.',
      },
      archive: {
        title: 'L’archivio è vuoto.',
        message:
          'Archivia una nota per toglierla dall’elenco. Il suo promemoria suonerà comunque.',
      },
      trash: {
        title: 'Il cestino è vuoto.',
        message: 'Le note che elimini restano qui per 30 giorni.',
      },
    },
    emptyCategory: 'Nessuna nota in questa categoria.',
    noMatch: 'Nessuna nota corrisponde a «{{search}}».',
    searchAll: 'Cerca in tutte le note',
    archiveHits: 'Mostra i risultati nell’archivio',
    trashHint:
      'Dopo 30 giorni qui, le note vengono eliminate definitivamente. Ripristina una nota per aprirla.',
    unreadable: 'Impossibile leggere le tue note.',
  },
  categories: {
    title: 'Categorie',
    empty: 'Crea delle categorie per raggruppare le note.',
    unreadable: 'Impossibile leggere le tue categorie.',
    new: 'Nuova categoria',
    edit: 'Modifica categoria',
    choose: 'Sposta in categoria',
    options: 'Opzioni per {{name}}',
    count_one: '{{count, number}} nota',
    count_many: '{{count, number}} di note',
    count_other: '{{count, number}} note',
    name: 'Nome',
    colour: 'Colore',
    colours: {
      red: 'Rosso',
      orange: 'Arancione',
      gold: 'Oro',
      green: 'Verde',
      teal: 'Verde acqua',
      blue: 'Blu',
      purple: 'Viola',
      grey: 'Grigio',
    },
    fault: {
      empty: 'Inserisci un nome.',
      tooLong: 'Usa al massimo {{limit, number}} caratteri.',
      taken: 'Questo nome è già in uso.',
    },
    deleteTitle: 'Eliminare «{{name}}»?',
    deleteMessage:
      'Le sue note vengono conservate e passano in «Senza categoria».',
  },
  settings: {
    title: 'Impostazioni',
    notes: 'Note',
    sort: 'Ordine predefinito',
    sortBy: {
      modified: 'Data di modifica',
      created: 'Data di creazione',
      title: 'Titolo',
    },
    checkedToBottom: 'Elementi spuntati in fondo',
    confirmDelete: 'Conferma prima di eliminare',
    keepDeleted: 'Conserva le note eliminate per 30 giorni',
    privacy: 'Privacy',
    promise: 'Niente pubblicità. Niente tracciamento.',
    promiseDetail: 'Tutti i dati restano su questo dispositivo.',
    permissions: {
      title: 'Autorizzazioni',
      summary: 'Cosa viene usato e perché',
      asked: 'Richieste quando servono',
      android: 'Per i promemoria su Android',
      never: 'Mai usate',
      RECORD_AUDIO: {
        name: 'Microfono',
        why: 'Registra le note audio. Richiesto la prima volta che tocchi «Registra».',
      },
      POST_NOTIFICATIONS: {
        name: 'Notifiche',
        why: 'Mostrano i promemoria. Richieste la prima volta che ne salvi uno.',
      },
      folder: {
        name: 'Accesso a una cartella',
        why: 'Salva i file che esporti, solo nella cartella che scegli. Richiesto ogni volta.',
      },
      SCHEDULE_EXACT_ALARM: {
        name: 'Sveglie e promemoria',
        why: 'Fa suonare i promemoria al minuto esatto. Senza, potrebbero suonare in ritardo.',
      },
      RECEIVE_BOOT_COMPLETED: {
        name: 'Esecuzione all’avvio',
        why: 'Reimposta i promemoria dopo il riavvio del telefono.',
      },
      WAKE_LOCK: {
        name: 'Disattivazione dello standby',
        why: 'Riattiva il telefono solo per il tempo di mostrare un promemoria.',
      },
      network: {
        name: 'Internet, posizione, contatti e fotocamera',
        why: 'L’app non va mai online e non chiede nessuna di queste autorizzazioni.',
      },
      cloud: {
        name: 'Backup nel cloud e trasferimento tra dispositivi',
        why: 'Le tue note sono escluse dal backup nel cloud del telefono e dal trasferimento a uno nuovo. Salva una tua copia prima di cambiare telefono o rimuovere l’app.',
      },
    },
  },
  actions: {
    pin: 'Fissa',
    unpin: 'Non fissare più',
    archive: 'Archivia',
    unarchive: 'Togli dall’archivio',
    duplicate: 'Duplica',
    share: 'Condividi',
    move: 'Sposta in categoria',
    export: 'Esporta',
    restore: 'Ripristina',
    deleteForever: 'Elimina definitivamente',
    emptyTrash: 'Svuota cestino',
    emptyNote: 'Prima aggiungi un titolo o del contenuto.',
    copyTitle: '{{title}} (copia)',
    duplicated: 'Nota duplicata',
    pinned_one: '{{count, number}} nota fissata',
    pinned_many: '{{count, number}} di note fissate',
    pinned_other: '{{count, number}} note fissate',
    unpinned_one: '{{count, number}} nota non più fissata',
    unpinned_many: '{{count, number}} di note non più fissate',
    unpinned_other: '{{count, number}} note non più fissate',
    archived_one: '{{count, number}} nota archiviata',
    archived_many: '{{count, number}} di note archiviate',
    archived_other: '{{count, number}} note archiviate',
    unarchived_one: '{{count, number}} nota tolta dall’archivio',
    unarchived_many: '{{count, number}} di note tolte dall’archivio',
    unarchived_other: '{{count, number}} note tolte dall’archivio',
    moved_one: '{{count, number}} nota spostata',
    moved_many: '{{count, number}} di note spostate',
    moved_other: '{{count, number}} note spostate',
    restored_one: '{{count, number}} nota ripristinata',
    restored_many: '{{count, number}} di note ripristinate',
    restored_other: '{{count, number}} note ripristinate',
    trashed_one: '{{count, number}} nota spostata nel cestino',
    trashed_many: '{{count, number}} di note spostate nel cestino',
    trashed_other: '{{count, number}} note spostate nel cestino',
    deleted_one: '{{count, number}} nota eliminata',
    deleted_many: '{{count, number}} di note eliminate',
    deleted_other: '{{count, number}} note eliminate',
    deleteTitle_one: 'Eliminare {{count, number}} nota?',
    deleteTitle_many: 'Eliminare {{count, number}} di note?',
    deleteTitle_other: 'Eliminare {{count, number}} note?',
    deleteFinal: 'L’azione è irreversibile.',
    deleteToTrash: 'Le note eliminate restano nel cestino per 30 giorni.',
    emptyTrashTitle: 'Svuotare il cestino?',
    stopKeepingTitle: 'Non conservare più le note eliminate?',
    emptyTrashMessage_one:
      '{{count, number}} nota nel cestino verrà eliminata definitivamente.',
    emptyTrashMessage_many:
      '{{count, number}} di note nel cestino verranno eliminate definitivamente.',
    emptyTrashMessage_other:
      '{{count, number}} note nel cestino verranno eliminate definitivamente.',
  },
  editor: {
    title: 'Titolo',
    text: 'Testo della nota',
    textPlaceholder: 'Inizia a scrivere',
    category: 'Categoria: {{name}}',
    status: {
      pending: 'Salvataggio…',
      saved: 'Salvata',
      failed: 'Non salvata',
    },
    saveFailed:
      'Impossibile salvare – le modifiche restano finché l’app è aperta',
    unlisted: 'Conservata solo finché l’app è aperta',
    missing: 'La nota non esiste più',
    unreadable: 'Impossibile aprire questa nota',
    unreadableHint: 'Il suo contenuto non è stato modificato.',
    didNotFit: {
      title_one:
        'Un titolo può contenere fino a {{limit, number}} caratteri. {{count, number}} carattere è rimasto fuori.',
      title_many:
        'Un titolo può contenere fino a {{limit, number}} caratteri. Gli ultimi {{count, number}} che hai aggiunto sono rimasti fuori.',
      title_other:
        'Un titolo può contenere fino a {{limit, number}} caratteri. Gli ultimi {{count, number}} che hai aggiunto sono rimasti fuori.',
      text_one:
        'Una nota può contenere fino a {{limit, number}} caratteri. {{count, number}} carattere è rimasto fuori.',
      text_many:
        'Una nota può contenere fino a {{limit, number}} caratteri. Gli ultimi {{count, number}} che hai aggiunto sono rimasti fuori.',
      text_other:
        'Una nota può contenere fino a {{limit, number}} caratteri. Gli ultimi {{count, number}} che hai aggiunto sono rimasti fuori.',
      itemText_one:
        'Un elemento può contenere fino a {{limit, number}} caratteri. {{count, number}} carattere è rimasto fuori.',
      itemText_many:
        'Un elemento può contenere fino a {{limit, number}} caratteri. Gli ultimi {{count, number}} che hai aggiunto sono rimasti fuori.',
      itemText_other:
        'Un elemento può contenere fino a {{limit, number}} caratteri. Gli ultimi {{count, number}} che hai aggiunto sono rimasti fuori.',
    },
  },
  checklist: {
    add: 'Aggiungi elemento',
    itemText: 'Testo dell’elemento',
    emptyItem: 'Elemento vuoto',
    progress: 'Fatto: {{done, number}}/{{total, number}}',
    progressBar: 'Avanzamento',
    reorder: 'Riordina {{item}}',
    moveUp: 'Sposta su',
    moveDown: 'Sposta giù',
    deleteItem: 'Elimina elemento',
    uncheckAll: 'Togli tutte le spunte',
    deleteChecked: 'Elimina spuntati',
    deleted_one: '{{count, number}} elemento eliminato',
    deleted_many: '{{count, number}} di elementi eliminati',
    deleted_other: '{{count, number}} elementi eliminati',
    unchecked_one: '{{count, number}} spunta rimossa',
    unchecked_many: '{{count, number}} di spunte rimosse',
    unchecked_other: '{{count, number}} spunte rimosse',
    tooLateToUndo: 'Non è più possibile annullare.',
    notAdded: {
      tooManyItems:
        'Non è stato aggiunto nulla. Una lista può contenere fino a {{limit, number}} elementi e diventerebbero {{total, number}}.',
      itemTooLong:
        'Non è stato aggiunto nulla. Un elemento può contenere fino a {{limit, number}} caratteri e la riga «{{start}}…» ne ha {{total, number}}.',
    },
  },
  tools: {
    words_one: '{{count, number}} parola',
    words_many: '{{count, number}} di parole',
    words_other: '{{count, number}} parole',
    nothingToShare: 'Non c’è ancora testo da condividere.',
    find: {
      open: 'Cerca nella nota',
      close: 'Chiudi ricerca',
      next: 'Risultato successivo',
      previous: 'Risultato precedente',
      position: '{{position, number}} di {{total, number}}',
      none: 'Nessun risultato',
    },
    convert: {
      toChecklist: 'Converti in lista',
      toText: 'Converti in testo',
    },
    notConverted: {
      tooManyItems:
        'Impossibile convertire. Una lista può contenere fino a {{limit, number}} elementi e sarebbero {{total, number}}.',
      itemTooLong:
        'Impossibile convertire. Un elemento può contenere fino a {{limit, number}} caratteri e la riga «{{start}}…» ne ha {{total, number}}.',
      textTooLong:
        'Impossibile convertire. Una nota di testo può contenere fino a {{limit, number}} caratteri e sarebbero {{total, number}}.',
    },
    previous: {
      title: 'Versione precedente',
      edited: 'Ultima modifica: {{when}}',
      none: 'Ancora nessuna versione precedente. Quando tornerai a modificare questa nota, lo stato precedente resterà qui per una settimana.',
      unreadable: 'Impossibile leggere la versione precedente',
      restore: 'Ripristina',
      restored: 'Versione precedente ripristinata',
      discard: 'Elimina',
      discardTitle: 'Eliminare la versione precedente?',
      discardMessage: 'Non potrà essere recuperata. La nota resta com’è ora.',
      discarded: 'Versione precedente eliminata',
    },
  },
  export: {
    running: 'Esportazione delle note',
    progress: '{{done, number}} di {{total, number}}',
    done_one: '{{count, number}} nota esportata',
    done_many: '{{count, number}} di note esportate',
    done_other: '{{count, number}} note esportate',
    stopped_one: 'Esportazione interrotta dopo {{count, number}} nota',
    stopped_many: 'Esportazione interrotta dopo {{count, number}} di note',
    stopped_other: 'Esportazione interrotta dopo {{count, number}} note',
    noAccess: 'Esportazione annullata – nessun accesso alla cartella.',
    leftOut_one: '{{count, number}} nota non esportata',
    leftOut_many: '{{count, number}} di note non esportate',
    leftOut_other: '{{count, number}} note non esportate',
    unknownNote: 'Nota sconosciuta',
    reasons: {
      full: 'Spazio esaurito in quella cartella',
      unreadable: 'Impossibile leggere',
      unwritable: 'Impossibile scrivere – prova un’altra cartella',
      noRecording: 'Saltata – nessuna registrazione',
      locked: 'Saltata – bloccata',
      deleted: 'Saltata – eliminata nel frattempo',
    },
  },
  sketch: {
    canvas: 'Area di disegno',
    canvasHint: 'Disegna con un dito. Sposta e ingrandisci la pagina con due.',
    colour: 'Colore della penna',
    colours: {
      black: 'Nero',
      red: 'Rosso',
      orange: 'Arancione',
      green: 'Verde',
      blue: 'Blu',
      purple: 'Viola',
    },
    width: 'Spessore del tratto',
    widths: {
      thin: 'Sottile',
      medium: 'Medio',
      thick: 'Spesso',
    },
    eraser: 'Gomma',
    fit: 'Adatta pagina',
    view: {
      zoomIn: 'Ingrandisci',
      zoomOut: 'Riduci',
      left: 'Scorri a sinistra',
      right: 'Scorri a destra',
      up: 'Scorri in alto',
      down: 'Scorri in basso',
    },
    clear: 'Cancella',
    clearTitle: 'Cancellare il disegno?',
    clearMessage:
      'Tutti i tratti verranno rimossi. Puoi annullare finché non esci dalla nota.',
    full: 'Il disegno è pieno, quindi il tratto non è stato aggiunto. Creane un altro per continuare.',
  },
  audio: {
    record: 'Registra',
    stop: 'Interrompi',
    pause: 'Pausa',
    resume: 'Riprendi',
    play: 'Riproduci',
    position: 'Posizione di riproduzione',
    positionOf: '{{position}} di {{duration}}',
    skipBack_one: 'Indietro di {{count, number}} secondo',
    skipBack_many: 'Indietro di {{count, number}} di secondi',
    skipBack_other: 'Indietro di {{count, number}} secondi',
    skipForward_one: 'Avanti di {{count, number}} secondo',
    skipForward_many: 'Avanti di {{count, number}} di secondi',
    skipForward_other: 'Avanti di {{count, number}} secondi',
    speed: '{{speed}}×',
    speedName: 'Velocità {{speed}}×',
    phase: {
      idle: 'Tocca il microfono per registrare',
      starting: 'Avvio…',
      recording: 'Registrazione in corso',
      paused: 'In pausa',
      saving: 'Completamento…',
    },
    rerecord: {
      action: 'Registra di nuovo',
      title: 'Sostituire questa registrazione?',
      message: 'Verrà eliminata dopo il salvataggio di quella nuova.',
    },
    refusal: {
      microphone:
        'L’accesso al microfono è disattivato. Impossibile registrare note audio.',
      busy: 'Una chiamata o un’altra app sta usando il microfono. Riprova quando avrà finito.',
      storage: 'La memoria non basta per registrare. Libera spazio e riprova.',
      failed: 'Impossibile avviare la registrazione. Riprova.',
    },
    fault: {
      missing:
        'Manca il file di questa registrazione. Puoi registrarne un’altra al suo posto.',
      unplayable:
        'Questo telefono non può riprodurre la registrazione. Puoi esportarla e provare un altro lettore.',
      busy: 'Una chiamata o un’altra app sta usando l’altoparlante. Riprova quando avrà finito.',
    },
    stopped: {
      title: 'Registrazione interrotta',
      limitToast:
        'Registrazione interrotta al limite di {{minutes, number}} minuti',
      limit:
        'Una registrazione può durare fino a {{minutes, number}} minuti. È stata salvata per intero.',
      background:
        'Privacy Notes registra solo mentre è sullo schermo. Quanto registrato fino a quel momento è stato salvato.',
      call: 'È stata interrotta da una chiamata o da un’altra app. Quanto registrato fino a quel momento è stato salvato.',
      storage:
        'Lo spazio è quasi esaurito. Quanto registrato fino a quel momento è stato salvato.',
      left: 'La registrazione si è interrotta all’uscita dalla nota ed è stata salvata',
      goOn: 'Continua in una nuova nota',
      goOnShort: 'Registra ancora',
    },
    failed: {
      title: 'Impossibile salvare la registrazione',
      message:
        'Il telefono non ha finito di scriverla. L’eventuale registrazione precedente nella nota è intatta.',
    },
    unfinished: {
      title: 'Impossibile recuperare la registrazione',
      message:
        'Privacy Notes è stata chiusa prima della fine di una registrazione. L’eventuale registrazione precedente nella nota è intatta.',
    },
    recovered: {
      title_one: 'Registrazione recuperata',
      title_many: 'Registrazioni recuperate',
      title_other: 'Registrazioni recuperate',
      message_one: 'Una registrazione non salvata è ora tra le tue note.',
      message_many:
        '{{count, number}} di registrazioni non salvate sono ora tra le tue note.',
      message_other:
        '{{count, number}} registrazioni non salvate sono ora tra le tue note.',
      show: 'Mostra',
    },
    recoveredTitle: 'Registrazione recuperata',
  },
  reminders: {
    title: 'Promemoria',
    needsContent: 'Prima aggiungi un titolo o del contenuto.',
    needsSaving: 'Potrai impostare un promemoria quando la nota sarà salvata.',
    date: 'Data',
    time: 'Ora',
    repeat: 'Ripeti',
    frequency: {
      never: 'Mai',
      daily: 'Ogni giorno',
      weekly: 'Ogni settimana',
      monthly: 'Ogni mese',
      yearly: 'Ogni anno',
    },
    quick: {
      inAnHour: 'Tra 1 ora',
      thisEvening: 'Stasera',
      tomorrow: 'Domani',
    },
    remove: 'Rimuovi promemoria',
    removed: 'Promemoria rimosso',
    set: 'Promemoria impostato: {{when}}',
    snoozed: 'Posticipato: {{when}}',
    tooSoon:
      'Scegli un orario tra almeno 1 minuto. Il primo disponibile: {{when}}.',
    denied: 'Le notifiche sono disattivate. I promemoria non possono suonare.',
    inexact:
      'I promemoria possono ritardare fino a un’ora. Attiva «Sveglie e promemoria» per renderli puntuali.',
    makePunctual: 'Suona in orario',
    noteGone: 'La nota non esiste più',
    notification: {
      hidden: 'Hai un promemoria',
      snooze: 'Posticipa di {{minutes, number}} min',
    },
    list: {
      title: 'Promemoria',
      upcoming: 'In arrivo',
      passed: 'Scaduti di recente',
      repeating: '{{when}} · {{frequency}}',
      change: 'Modifica il promemoria di {{title}}',
      turnOn: 'Attiva',
      empty: 'Ancora nessun promemoria.',
      emptyHint: 'Apri una nota e tocca la campanella per impostarne uno.',
      unreadable: 'Impossibile leggere i tuoi promemoria.',
    },
  },
  capture: {
    unknownLink: 'Privacy Notes non può aprire questo link.',
    noText: 'Nessun testo da salvare. Condividi del testo, non un file.',
    tooLong: 'Il testo è troppo lungo per una nota',
    tooLongHint:
      'Ha {{length}} caratteri e una nota ne può contenere {{limit}}. Non è stato salvato nulla. Condividilo in parti più piccole.',
  },
  backup: {
    section: 'Backup',
    backUp: 'Esegui backup',
    never: 'Ancora nessun backup. Se perdi il telefono, perdi anche le note.',
    last: 'Ultimo backup: {{date}}',
    hint: {
      never: 'Le tue note sono solo su questo telefono.',
      since: 'Le tue note sono cambiate dall’ultimo backup ({{date}}).',
      dismiss: 'Non ora',
    },
    making: {
      title: 'Proteggi il backup',
      message:
        'Questa passphrase ti servirà per ripristinare il backup. Nessuno può reimpostarla, quindi annotala. Più parole slegate tra loro la rendono sicura.',
      messageWithLocked:
        'Questa passphrase ti servirà per ripristinare il backup ed è l’unica protezione delle note bloccate al suo interno. Nessuno può reimpostarla, quindi annotala. Più parole slegate tra loro la rendono sicura.',
      plain: 'Backup senza crittografia',
      plainTitle: 'Eseguire il backup senza crittografia?',
      plainMessage:
        'Chiunque abbia il file potrà leggerne ogni nota e ascoltarne ogni registrazione.',
      plainConfirm: 'Non crittografare',
      noFolder: 'Backup annullato – nessun accesso alla cartella.',
      running: 'Backup in corso',
      writing: 'Copia delle note in corso. Tieni aperta l’app.',
      checking: 'Rilettura del backup per verificarlo.',
      cancelled: 'Backup annullato',
      failed: 'Backup non riuscito',
      done: 'Backup salvato',
      summary_one:
        '{{count, number}} nota è stata salvata e verificata in questo file:',
      summary_many:
        '{{count, number}} di note sono state salvate e verificate in questo file:',
      summary_other:
        '{{count, number}} note sono state salvate e verificate in questo file:',
      advice:
        'Ora copialo su un computer o una chiavetta USB. Un backup che resta qui si perde insieme al telefono.',
      lacksEdits: 'Non include una modifica che non è stato possibile salvare.',
      leftOut: {
        note: 'Esclusa perché la nota è danneggiata su questo telefono',
        recording:
          'Senza la registrazione, mancante o danneggiata su questo telefono',
      },
      faults: {
        full: 'La memoria del telefono o di quella cartella non basta. Libera spazio e riprova.',
        notebookDamaged:
          'Il file delle note su questo telefono è danneggiato, quindi il backup sarebbe incompleto. Conserva i backup precedenti ed esporta le note che si aprono ancora.',
        notReadBack:
          'Il file non ha superato la verifica, quindi non vale come backup. Prova un’altra cartella.',
        lockClosed:
          'Per il backup delle note bloccate il blocco deve essere aperto. Riprova.',
        mustBeEncrypted:
          'Per il backup delle note bloccate serve una passphrase.',
        unknown:
          'Impossibile scrivere il backup. Riprova o scegli un’altra cartella.',
      },
    },
    restoring: {
      title: 'Apri il backup',
      message: 'Inserisci la passphrase scelta per questo backup.',
      wrongPassphrase: 'Passphrase errata. Non apre questo backup.',
      confirmTitle: 'Ripristinare questo backup?',
      found_one: 'È stato creato {{date}} e contiene {{count, number}} nota.',
      found_many:
        'È stato creato {{date}} e contiene {{count, number}} di note.',
      found_other: 'È stato creato {{date}} e contiene {{count, number}} note.',
      promise:
        'Viene aggiunto ciò che manca su questo telefono. Nessuna nota viene sostituita o eliminata.',
      locked_one:
        '{{count, number}} nota è bloccata e sarà protetta dal blocco delle note di questo telefono.',
      locked_many:
        '{{count, number}} di note sono bloccate e saranno protette dal blocco delle note di questo telefono.',
      locked_other:
        '{{count, number}} note sono bloccate e saranno protette dal blocco delle note di questo telefono.',
      lockedHereTitle: 'Occorre aprire il blocco',
      lockedHere:
        'Una nota di questo backup è bloccata su questo telefono. Apri il blocco e il ripristino proseguirà.',
      confirm: 'Ripristina',
      running: 'Ripristino in corso',
      reading: 'Lettura del backup. Tieni aperta l’app.',
      merging: 'Aggiunta delle note.',
      cancelled: 'Ripristino annullato. Non è stato modificato nulla.',
      failed: 'Ripristino non riuscito',
      unchanged: 'Non è stato modificato nulla.',
      done_one: '{{count, number}} nota ripristinata',
      done_many: '{{count, number}} di note ripristinate',
      done_other: '{{count, number}} note ripristinate',
      nothingNew: 'Nessuna nuova nota',
      complete: 'Tutto il contenuto del backup è su questo telefono.',
      known_one: '{{count, number}} nota era già presente.',
      known_many: '{{count, number}} di note erano già presenti.',
      known_other: '{{count, number}} note erano già presenti.',
      copies_one:
        '{{count, number}} nota era diversa su questo telefono, quindi sono state conservate entrambe le versioni.',
      copies_many:
        '{{count, number}} di note erano diverse su questo telefono, quindi sono state conservate entrambe le versioni di ciascuna.',
      copies_other:
        '{{count, number}} note erano diverse su questo telefono, quindi sono state conservate entrambe le versioni di ciascuna.',
      trashed_one: '{{count, number}} nota è nel cestino, che è attivo.',
      trashed_many: '{{count, number}} di note sono nel cestino, che è attivo.',
      trashed_other: '{{count, number}} note sono nel cestino, che è attivo.',
      faults: {
        damaged:
          'Questo backup è danneggiato. Prova un’altra copia o un backup precedente.',
        truncated:
          'Questo backup è incompleto: la parte finale manca o è danneggiata. Copialo di nuovo sul telefono.',
        tooNew:
          'Questo backup è stato creato con una versione più recente di Privacy Notes. Aggiorna l’app e riprova.',
        foreign: 'Questo file non è un backup di Privacy Notes.',
        unsupported:
          'L’app non supporta la crittografia di questo file. Decrittografalo su un computer con il comando age, poi scegli il risultato.',
        full: 'La memoria del telefono non basta. Libera spazio e riprova.',
        lockClosed:
          'Per ripristinare le note bloccate il blocco deve essere aperto. Riprova.',
        unknown: 'Impossibile leggere il backup. Riprova.',
      },
    },
    passphrase: {
      label: 'Passphrase',
      repeat: 'Ripeti la passphrase',
      submit: 'Continua',
      show: 'Mostra',
      hide: 'Nascondi',
      missing: 'Inserisci una passphrase.',
      tooShort_one: 'Usa almeno {{count, number}} carattere.',
      tooShort_many: 'Usa almeno {{count, number}} di caratteri.',
      tooShort_other: 'Usa almeno {{count, number}} caratteri.',
      differs: 'Le passphrase non coincidono.',
    },
  },
  importing: {
    title: 'Ripristina o importa',
    summary: 'Da un backup o da un’altra app di note',
    start: {
      title: 'Porta qui le tue note',
      detail:
        'Scegli un backup di Privacy Notes, un’esportazione di un’altra app o dei file di testo. Le note che hai già restano come sono.',
      choose: 'Scegli file',
      files: 'I tuoi file',
      apps: 'Da altre app',
      limits:
        'Un’importazione accetta fino a {{notes, number}} note, da file fino a {{gigabytes, number}} GB con al massimo {{megabytes, number}} MB di testo in ogni parte. I tuoi backup non hanno limiti.',
    },
    sources: {
      backup: {
        name: 'Privacy Notes',
        file: 'Un backup, crittografato o no',
      },
      text: {
        name: 'Testo e Markdown',
        file: 'Più file, anche in uno zip',
      },
      keep: {
        name: 'Google Keep',
        file: 'L’archivio di Google Takeout',
      },
      evernote: {
        name: 'Evernote',
        file: 'Un file .enex per ogni taccuino',
      },
      simplenote: {
        name: 'Simplenote',
        file: 'Lo zip esportato',
      },
      standardNotes: {
        name: 'Standard Notes',
        file: 'Un backup decrittografato',
      },
      joplin: {
        name: 'Joplin',
        file: 'Un’esportazione .jex',
      },
      notally: {
        name: 'NotallyX',
        file: 'Un backup senza password',
      },
      quillpad: {
        name: 'Quillpad',
        file: 'Lo zip del backup',
      },
      privacyFriendly: {
        name: 'Privacy Friendly Notes',
        file: 'Lo zip di tutte le note o un backup non crittografato',
      },
      fossify: {
        name: 'Fossify Notes',
        file: 'Il file .json esportato',
      },
    },
    reading: 'Lettura dei file',
    readingDetail:
      'Non viene aggiunto nulla finché non vedi cosa è stato trovato.',
    writing: 'Aggiunta delle note',
    found_one: '{{count, number}} nuova nota trovata',
    found_many: '{{count, number}} di nuove note trovate',
    found_other: '{{count, number}} nuove note trovate',
    foundDetail: 'Non è stato ancora aggiunto nulla.',
    confirm_one: 'Importa {{count, number}} nota',
    confirm_many: 'Importa {{count, number}} di note',
    confirm_other: 'Importa {{count, number}} note',
    imported_one: '{{count, number}} nota importata',
    imported_many: '{{count, number}} di note importate',
    imported_other: '{{count, number}} note importate',
    importedDetail: 'I file che hai scelto sono ancora al loro posto.',
    showNotes: 'Mostra note',
    chooseOthers: 'Scegli altri file',
    nothingFound: 'Nessuna nota da importare',
    nothingFoundDetail: 'Non è stato aggiunto nulla. I motivi sono qui sotto.',
    nothingNew: 'Niente di nuovo da importare',
    nothingNewDetail_one: 'Hai già questa nota.',
    nothingNewDetail_many: 'Hai già queste {{count, number}} di note.',
    nothingNewDetail_other: 'Hai già queste {{count, number}} note.',
    failed: 'Non è stato importato nulla',
    failures: {
      full: 'La memoria del telefono non basta. Libera spazio e riprova.',
      unknown:
        'Si è verificato un problema. Le tue note sono intatte. Riprova.',
    },
    counts: {
      title: 'Note',
      from: 'Da {{app}}',
      text: 'Note di testo',
      checklist: 'Liste',
      audio: 'Note audio',
      trashed: 'Di cui nel cestino',
      known: 'Già presenti, quindi saltate',
    },
    leftOut: 'Non importato',
    changed: 'Importato con modifiche',
    untitled: 'Nota senza titolo',
    more_one: 'Mostra {{count, number}} in più',
    more_many: 'Mostra {{count, number}} in più',
    more_other: 'Mostra {{count, number}} in più',
    reasons: {
      attachment: 'Qui le note non possono contenere allegati.',
      backupAmongOthers:
        'È un backup di Privacy Notes. Sceglilo da solo per ripristinarlo.',
      damaged: 'File danneggiato o incompleto. Esportalo o scaricalo di nuovo.',
      empty: 'Non contiene nulla.',
      encryptedEvernote:
        'Testo crittografato in una nota. Rimuovi la crittografia in Evernote ed esporta di nuovo.',
      encryptedJoplin:
        'Contenuto crittografato. Inserisci la password principale in Joplin, attendi che decrittografi le note ed esporta di nuovo un file .jex.',
      encryptedNotally:
        'Questo backup ha una password. Rimuovila nelle impostazioni di NotallyX ed esporta di nuovo.',
      encryptedStandardNotes:
        'Questo backup è crittografato. In Standard Notes, scarica invece un backup decrittografato.',
      encryptedZip: 'Questo zip ha una password. Esportalo di nuovo senza.',
      fileTooLarge:
        'Supera {{limit, number}} GB, compresso o no. Esportalo in parti più piccole.',
      image: 'Qui le note non possono contenere immagini.',
      linkedFile:
        'Il testo è in un file separato sul vecchio telefono. Importa quel file.',
      missing: 'L’allegato non è tra i file che hai scelto.',
      noNotes: 'Non è stata trovata nessuna nota.',
      notText:
        'Parte del file non è testo valido. Salvalo come testo semplice in UTF-8 e riprova.',
      packing:
        'Compressione non supportata. Estrai lo zip e scegli i file che contiene.',
      recording:
        'Vengono importate solo le registrazioni AAC che questo telefono può riprodurre.',
      reminder:
        'Non è stato possibile mantenere un promemoria o la sua ripetizione. Controlla il promemoria della nota.',
      split: 'Testo troppo lungo per una nota, quindi diviso in più note.',
      textTooLarge:
        'Più di {{limit, number}} MB di testo in un solo blocco. Dividilo e riprova.',
      tooManyNotes:
        'Ci sono più di {{limit, number}} note. Importale in gruppi più piccoli.',
      trashed:
        'Nel cestino dell’altra app. Per importare anche queste, attiva «$t(settings.keepDeleted)» nelle Impostazioni.',
      unknown:
        'Questo tipo di file non si può importare. Se è un backup crittografato, esportalo di nuovo senza crittografia.',
      unlocked: 'Bloccata o nascosta nell’altra app, ma non bloccata qui.',
      unreadable:
        'Impossibile aprire il file. Salvalo su questo telefono e sceglilo di nuovo.',
    },
  },
  lock: {
    title: 'Blocco',
    summary: 'Crittografa le note che scegli con una passphrase',
    on: 'Attivo',
    off: 'Non attivo',
    locked: 'Bloccata',
    lockNow: 'Blocca ora',
    closedNow: 'Il blocco è chiuso',
    intro: {
      title: 'Tieni alcune note solo per te',
      message:
        'Una nota bloccata è crittografata su questo telefono e si apre solo con la passphrase o il codice di recupero. Il titolo resta visibile.',
      action: 'Configura il blocco',
    },
    setUp: {
      title: 'Scegli una passphrase',
      message:
        'Le note bloccate si apriranno con questa passphrase. Quattro o più parole slegate tra loro la rendono sicura.',
    },
    code: {
      title: 'Il tuo codice di recupero',
      message:
        'Annota questo codice e conservalo lontano dal telefono. Apre il blocco se dimentichi la passphrase e viene mostrato una sola volta.',
      warning:
        'Senza la passphrase né questo codice, nessuno può aprire le tue note bloccate.',
      done: 'L’ho annotato',
    },
    open: {
      title: 'Inserisci la passphrase',
      note: 'Questa nota è bloccata',
      app: 'Privacy Notes è bloccata',
      beforeExport:
        'Il file contiene le tue note, quindi per esportarlo serve la passphrase o il codice di recupero.',
      wrong: 'Passphrase errata. Non è stato modificato nulla.',
      keyDamaged:
        'La chiave associata a questa passphrase è danneggiata. Prova il codice di recupero.',
      useCode: 'Usa il codice di recupero',
    },
    recover: {
      label: 'Codice di recupero',
      message:
        'Inserisci il codice annotato quando hai configurato il blocco. Maiuscole e spazi non contano.',
      length:
        'Un codice di recupero ha {{length}} caratteri. Caratteri inseriti: {{typed}}.',
      wrong: 'Codice di recupero errato. Non è stato modificato nulla.',
      keyDamaged:
        'La chiave associata a questo codice è danneggiata. Prova la passphrase.',
      usePassphrase: 'Usa la passphrase',
    },
    change: {
      action: 'Cambia passphrase',
      title: 'Scegli una nuova passphrase',
      message:
        'Sostituisce la precedente. Il codice di recupero resta lo stesso.',
      done: 'Passphrase cambiata',
    },
    newCode: {
      action: 'Nuovo codice di recupero',
      question: 'Sostituire il codice di recupero?',
      message: 'Il vecchio codice non funzionerà più. Prepara carta e penna.',
      confirm: 'Sostituisci',
    },
    status: {
      heading: 'Note bloccate',
      open: 'Il blocco è aperto',
      openDetail: 'Si chiude dopo un minuto in background.',
      closed: 'Il blocco è chiuso',
      closedDetail: 'Le note bloccate richiedono la passphrase.',
      count_one: '{{count, number}} nota bloccata',
      count_many: '{{count, number}} di note bloccate',
      count_other: '{{count, number}} note bloccate',
      countDetail:
        'Scegli «Blocca nota» nel menu di una nota. Il contenuto viene crittografato, ma titolo, categoria e date no.',
    },
    guard: {
      heading: 'Passphrase',
      label: 'Chiedi a ogni apertura dell’app',
      detail:
        'Nasconde le altre note e i titoli dei promemoria, ma non li crittografa.',
    },
    turnOff: {
      action: 'Disattiva il blocco',
      question: 'Disattivare il blocco?',
      message:
        'Tutte le note bloccate, anche nell’archivio e nel cestino, verranno salvate senza crittografia.',
      confirm: 'Disattiva',
      done: 'Il blocco è disattivato',
      stillOn: 'Il blocco è ancora attivo',
      damaged_one:
        'La nota qui sotto è danneggiata e resta bloccata. Eliminala definitivamente per disattivare il blocco. Tutte le altre sono sbloccate.',
      damaged_many:
        'Le note qui sotto sono danneggiate e restano bloccate. Eliminale definitivamente per disattivare il blocco. Tutte le altre sono sbloccate.',
      damaged_other:
        'Le note qui sotto sono danneggiate e restano bloccate. Eliminale definitivamente per disattivare il blocco. Tutte le altre sono sbloccate.',
    },
    lock: {
      action_one: 'Blocca nota',
      action_many: 'Blocca note',
      action_other: 'Blocca note',
      progress: 'Blocco delle note',
      done_one: 'Nota bloccata. Il titolo resta visibile.',
      done_many:
        '{{count, number}} di note bloccate. I titoli restano visibili.',
      done_other: '{{count, number}} note bloccate. I titoli restano visibili.',
    },
    unlock: {
      action_one: 'Sblocca nota',
      action_many: 'Sblocca note',
      action_other: 'Sblocca note',
      progress: 'Sblocco delle note',
      done_one: 'Nota sbloccata. Non è più crittografata.',
      done_many:
        '{{count, number}} di note sbloccate. Non sono più crittografate.',
      done_other:
        '{{count, number}} note sbloccate. Non sono più crittografate.',
    },
    damaged: {
      title: 'Questa nota bloccata è danneggiata',
      message:
        'Il contenuto crittografato è stato modificato fuori dall’app e non è leggibile. Non è stato sovrascritto nulla. Un backup potrebbe contenerne una copia integra.',
      toast: 'Una nota bloccata è danneggiata e non è leggibile.',
    },
  },
  startup: {
    crash: {
      title: 'Si è verificato un problema',
      message:
        'Le tue note sono ancora su questo telefono e non è stata inviata nessuna segnalazione.',
      reopen: 'Torna alle mie note',
    },
    failed: {
      title: 'Impossibile aprire le tue note',
      damaged:
        'Il file che le contiene è danneggiato. È stato lasciato com’è e puoi esportarne una copia per farlo riparare.',
      tooNew:
        'Sono state salvate da una versione più recente di Privacy Notes e sono intatte. Aggiorna l’app per aprirle.',
      full: 'La memoria del telefono sembra piena. Non è stato modificato nulla. Libera spazio e riprova.',
      other: 'Non è stato modificato nulla. Riprova o riavvia il telefono.',
      exportFile: 'Esporta il file',
      exported: 'Il file è stato esportato.',
    },
  },
};
