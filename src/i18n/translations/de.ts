export default {
  common: {
    back: 'Zurück',
    cancel: 'Abbrechen',
    close: 'Schließen',
    delete: 'Löschen',
    loading: 'Wird geladen',
    moreOptions: 'Weitere Optionen',
    ok: 'OK',
    openSettings: 'Einstellungen öffnen',
    retry: 'Erneut versuchen',
    save: 'Speichern',
    undo: 'Rückgängig',
    redo: 'Wiederholen',
    yesterday: 'Gestern',
    uncategorised: 'Ohne Kategorie',
    storageFull: 'Speichern nicht möglich – Speicher voll',
    failed: 'Das hat nicht geklappt. Versuche es noch einmal.',
    untitled: {
      text: 'Unbenannte Textnotiz',
      checklist: 'Unbenannte Checkliste',
      audio: 'Unbenannte Audionotiz',
      sketch: 'Unbenannte Skizze',
    },
  },
  notes: {
    title: 'Notizen',
    archive: 'Archiv',
    trash: 'Papierkorb',
    search: 'Notizen durchsuchen',
    clearSearch: 'Suche löschen',
    filter: 'Nach Kategorie filtern',
    all: 'Alle',
    select: 'Notizen auswählen',
    selectOne: 'Auswählen',
    selectAll: 'Alle auswählen',
    endSelection: 'Auswahl aufheben',
    selected_one: '{{count, number}} ausgewählt',
    selected_other: '{{count, number}} ausgewählt',
    newNote: 'Neue Notiz',
    type: {
      text: 'Text',
      checklist: 'Checkliste',
      audio: 'Audio',
      sketch: 'Skizze',
    },
    new: {
      text: 'Neue Textnotiz',
      checklist: 'Neue Checkliste',
      audio: 'Neue Audionotiz',
      sketch: 'Neue Skizze',
    },
    pinned: 'Angeheftet',
    reminder: 'Mit Erinnerung',
    preview: {
      locked: 'Gesperrt',
      noText: 'Kein Text',
      noItems: 'Keine Einträge',
      noRecording: 'Keine Aufnahme',
      progress: '{{done, number}}/{{total, number}} erledigt',
      progressAndOpen: '{{done, number}}/{{total, number}} erledigt · {{open}}',
      strokes_one: '{{count, number}} Strich',
      strokes_other: '{{count, number}} Striche',
    },
    empty: {
      notes: {
        title: 'Noch keine Notizen. Tippe auf +, um eine zu erstellen.',
        message: 'Alles, was du schreibst, bleibt auf diesem Gerät.',
      },
      archive: {
        title: 'Das Archiv ist leer.',
        message:
          'Archivierte Notizen erscheinen nicht in deiner Liste. Ihre Erinnerungen bleiben aktiv.',
      },
      trash: {
        title: 'Der Papierkorb ist leer.',
        message: 'Gelöschte Notizen bleiben 30 Tage lang hier.',
      },
    },
    emptyCategory: 'Keine Notizen in dieser Kategorie.',
    noMatch: 'Keine Notizen zu „{{search}}“ gefunden.',
    searchAll: 'Alle Notizen durchsuchen',
    archiveHits: 'Treffer im Archiv anzeigen',
    trashHint:
      'Notizen werden hier nach 30 Tagen endgültig gelöscht. Stelle eine Notiz wieder her, um sie zu öffnen.',
    unreadable: 'Deine Notizen konnten nicht gelesen werden.',
  },
  categories: {
    title: 'Kategorien',
    empty: 'Erstelle Kategorien, um deine Notizen zu ordnen.',
    unreadable: 'Deine Kategorien konnten nicht gelesen werden.',
    new: 'Neue Kategorie',
    edit: 'Kategorie bearbeiten',
    choose: 'In Kategorie verschieben',
    options: 'Optionen für {{name}}',
    count_one: '{{count, number}} Notiz',
    count_other: '{{count, number}} Notizen',
    name: 'Name',
    colour: 'Farbe',
    colours: {
      red: 'Rot',
      orange: 'Orange',
      gold: 'Gold',
      green: 'Grün',
      teal: 'Türkis',
      blue: 'Blau',
      purple: 'Lila',
      grey: 'Grau',
    },
    fault: {
      empty: 'Gib einen Namen ein.',
      tooLong: 'Verwende höchstens {{limit, number}} Zeichen.',
      taken: 'Dieser Name wird bereits verwendet.',
    },
    deleteTitle: '„{{name}}“ löschen?',
    deleteMessage:
      'Die Notizen bleiben erhalten und stehen dann unter „Ohne Kategorie“.',
  },
  settings: {
    title: 'Einstellungen',
    notes: 'Notizen',
    sort: 'Standardsortierung',
    sortBy: {
      modified: 'Änderungsdatum',
      created: 'Erstelldatum',
      title: 'Titel',
    },
    checkedToBottom: 'Abgehakte Einträge nach unten',
    confirmDelete: 'Vor dem Löschen nachfragen',
    keepDeleted: 'Gelöschte Notizen 30 Tage behalten',
    privacy: 'Datenschutz',
    promise: 'Keine Werbung. Kein Tracking.',
    promiseDetail: 'Alle Daten bleiben auf diesem Gerät.',
    permissions: {
      title: 'Berechtigungen',
      summary: 'Was genutzt wird und wofür',
      asked: 'Nur bei Bedarf angefragt',
      android: 'Für Erinnerungen unter Android',
      never: 'Nie genutzt',
      RECORD_AUDIO: {
        name: 'Mikrofon',
        why: 'Nimmt Audionotizen auf. Wird angefragt, wenn du zum ersten Mal auf „Aufnehmen“ tippst.',
      },
      POST_NOTIFICATIONS: {
        name: 'Benachrichtigungen',
        why: 'Zeigt deine Erinnerungen. Wird angefragt, wenn du die erste speicherst.',
      },
      folder: {
        name: 'Ordnerzugriff',
        why: 'Speichert exportierte Dateien nur in dem Ordner, den du auswählst. Wird jedes Mal angefragt.',
      },
      SCHEDULE_EXACT_ALARM: {
        name: 'Wecker und Erinnerungen',
        why: 'Erinnert dich auf die Minute genau. Ohne diese Berechtigung kann es später werden.',
      },
      RECEIVE_BOOT_COMPLETED: {
        name: 'Beim Start ausführen',
        why: 'Richtet deine Erinnerungen nach einem Neustart wieder ein.',
      },
      WAKE_LOCK: {
        name: 'Ruhezustand deaktivieren',
        why: 'Weckt das Gerät gerade lange genug, um eine Erinnerung zu zeigen.',
      },
      network: {
        name: 'Internet, Standort, Kontakte und Kamera',
        why: 'Die App geht nie online und fragt nichts davon an.',
      },
      cloud: {
        name: 'Cloud-Backup und Geräteübertragung',
        why: 'Deine Notizen werden weder ins Cloud-Backup des Geräts aufgenommen noch auf ein neues Gerät übertragen. Speichere selbst eine Kopie, bevor du das Gerät wechselst oder die App entfernst.',
      },
    },
  },
  actions: {
    pin: 'Anheften',
    unpin: 'Loslösen',
    archive: 'Archivieren',
    unarchive: 'Aus dem Archiv holen',
    duplicate: 'Duplizieren',
    share: 'Teilen',
    move: 'In Kategorie verschieben',
    export: 'Exportieren',
    restore: 'Wiederherstellen',
    deleteForever: 'Endgültig löschen',
    emptyTrash: 'Papierkorb leeren',
    emptyNote: 'Füge zuerst einen Titel oder Inhalt hinzu.',
    copyTitle: '{{title}} (Kopie)',
    duplicated: 'Notiz dupliziert',
    pinned_one: '{{count, number}} Notiz angeheftet',
    pinned_other: '{{count, number}} Notizen angeheftet',
    unpinned_one: '{{count, number}} Notiz losgelöst',
    unpinned_other: '{{count, number}} Notizen losgelöst',
    archived_one: '{{count, number}} Notiz archiviert',
    archived_other: '{{count, number}} Notizen archiviert',
    unarchived_one: '{{count, number}} Notiz aus dem Archiv geholt',
    unarchived_other: '{{count, number}} Notizen aus dem Archiv geholt',
    moved_one: '{{count, number}} Notiz verschoben',
    moved_other: '{{count, number}} Notizen verschoben',
    restored_one: '{{count, number}} Notiz wiederhergestellt',
    restored_other: '{{count, number}} Notizen wiederhergestellt',
    trashed_one: '{{count, number}} Notiz in den Papierkorb verschoben',
    trashed_other: '{{count, number}} Notizen in den Papierkorb verschoben',
    deleted_one: '{{count, number}} Notiz gelöscht',
    deleted_other: '{{count, number}} Notizen gelöscht',
    deleteTitle_one: '{{count, number}} Notiz löschen?',
    deleteTitle_other: '{{count, number}} Notizen löschen?',
    deleteFinal: 'Das lässt sich nicht rückgängig machen.',
    deleteToTrash: 'Gelöschte Notizen bleiben 30 Tage im Papierkorb.',
    emptyTrashTitle: 'Papierkorb leeren?',
    stopKeepingTitle: 'Gelöschte Notizen nicht mehr behalten?',
    emptyTrashMessage_one:
      '{{count, number}} Notiz im Papierkorb wird endgültig gelöscht.',
    emptyTrashMessage_other:
      '{{count, number}} Notizen im Papierkorb werden endgültig gelöscht.',
  },
  editor: {
    title: 'Titel',
    text: 'Notiztext',
    textPlaceholder: 'Schreib etwas',
    category: 'Kategorie: {{name}}',
    status: {
      pending: 'Speichern …',
      saved: 'Gespeichert',
      failed: 'Nicht gespeichert',
    },
    saveFailed:
      'Speichern nicht möglich – deine Änderungen bleiben erhalten, solange die App geöffnet ist',
    unlisted: 'Bleibt nur erhalten, solange die App geöffnet ist',
    missing: 'Die Notiz existiert nicht mehr',
    unreadable: 'Diese Notiz konnte nicht geöffnet werden',
    unreadableHint: 'An ihr wurde nichts geändert.',
    didNotFit: {
      title_one:
        'Ein Titel fasst bis zu {{limit, number}} Zeichen. {{count, number}} Zeichen passte nicht mehr hinein.',
      title_other:
        'Ein Titel fasst bis zu {{limit, number}} Zeichen. Die letzten {{count, number}} hinzugefügten passten nicht mehr hinein.',
      text_one:
        'Eine Notiz fasst bis zu {{limit, number}} Zeichen. {{count, number}} Zeichen passte nicht mehr hinein.',
      text_other:
        'Eine Notiz fasst bis zu {{limit, number}} Zeichen. Die letzten {{count, number}} hinzugefügten passten nicht mehr hinein.',
      itemText_one:
        'Ein Eintrag fasst bis zu {{limit, number}} Zeichen. {{count, number}} Zeichen passte nicht mehr hinein.',
      itemText_other:
        'Ein Eintrag fasst bis zu {{limit, number}} Zeichen. Die letzten {{count, number}} hinzugefügten passten nicht mehr hinein.',
    },
  },
  checklist: {
    add: 'Eintrag hinzufügen',
    itemText: 'Text des Eintrags',
    emptyItem: 'Leerer Eintrag',
    progress: '{{done, number}}/{{total, number}} erledigt',
    progressBar: 'Fortschritt',
    reorder: '{{item}} verschieben',
    moveUp: 'Nach oben',
    moveDown: 'Nach unten',
    deleteItem: 'Eintrag löschen',
    uncheckAll: 'Alle Haken entfernen',
    deleteChecked: 'Abgehakte löschen',
    deleted_one: '{{count, number}} Eintrag gelöscht',
    deleted_other: '{{count, number}} Einträge gelöscht',
    unchecked_one: '{{count, number}} Haken entfernt',
    unchecked_other: '{{count, number}} Haken entfernt',
    tooLateToUndo: 'Das lässt sich nicht mehr rückgängig machen.',
    notAdded: {
      tooManyItems:
        'Nichts hinzugefügt. Eine Checkliste fasst bis zu {{limit, number}} Einträge, und es wären {{total, number}}.',
      itemTooLong:
        'Nichts hinzugefügt. Ein Eintrag fasst bis zu {{limit, number}} Zeichen, und die Zeile „{{start}}…“ hat {{total, number}}.',
    },
  },
  tools: {
    words_one: '{{count, number}} Wort',
    words_other: '{{count, number}} Wörter',
    nothingToShare: 'Es gibt noch keinen Text zum Teilen.',
    find: {
      open: 'In Notiz suchen',
      close: 'Suche schließen',
      next: 'Nächster Treffer',
      previous: 'Vorheriger Treffer',
      position: '{{position, number}} von {{total, number}}',
      none: 'Keine Treffer',
    },
    convert: {
      toChecklist: 'In Checkliste umwandeln',
      toText: 'In Text umwandeln',
    },
    notConverted: {
      tooManyItems:
        'Umwandeln nicht möglich. Eine Checkliste fasst bis zu {{limit, number}} Einträge, und es wären {{total, number}}.',
      itemTooLong:
        'Umwandeln nicht möglich. Ein Eintrag fasst bis zu {{limit, number}} Zeichen, und die Zeile „{{start}}…“ hat {{total, number}}.',
      textTooLong:
        'Umwandeln nicht möglich. Eine Textnotiz fasst bis zu {{limit, number}} Zeichen, und es wären {{total, number}}.',
    },
    previous: {
      title: 'Vorherige Version',
      edited: 'Zuletzt bearbeitet: {{when}}',
      none: 'Noch keine vorherige Version. Wenn du diese Notiz später änderst, bleibt ihr bisheriger Stand eine Woche lang hier erhalten.',
      unreadable: 'Die vorherige Version konnte nicht gelesen werden',
      restore: 'Wiederherstellen',
      restored: 'Vorherige Version wiederhergestellt',
      discard: 'Verwerfen',
      discardTitle: 'Vorherige Version verwerfen?',
      discardMessage:
        'Sie lässt sich nicht zurückholen. Die Notiz bleibt, wie sie jetzt ist.',
      discarded: 'Vorherige Version verworfen',
    },
  },
  export: {
    running: 'Notizen werden exportiert',
    progress: '{{done, number}} von {{total, number}}',
    done_one: '{{count, number}} Notiz exportiert',
    done_other: '{{count, number}} Notizen exportiert',
    stopped_one: 'Export nach {{count, number}} Notiz gestoppt',
    stopped_other: 'Export nach {{count, number}} Notizen gestoppt',
    noAccess: 'Export abgebrochen – kein Ordnerzugriff.',
    leftOut_one: '{{count, number}} Notiz wurde nicht exportiert',
    leftOut_other: '{{count, number}} Notizen wurden nicht exportiert',
    unknownNote: 'Unbekannte Notiz',
    reasons: {
      full: 'Kein Platz mehr in diesem Ordner',
      unreadable: 'Nicht lesbar',
      unwritable: 'Schreiben nicht möglich – wähle einen anderen Ordner',
      noRecording: 'Übersprungen – keine Aufnahme',
      locked: 'Übersprungen – gesperrt',
      deleted: 'Übersprungen – inzwischen gelöscht',
    },
  },
  sketch: {
    canvas: 'Zeichenfläche',
    canvasHint:
      'Zeichne mit einem Finger. Verschiebe und zoome die Seite mit zweien.',
    colour: 'Stiftfarbe',
    colours: {
      black: 'Schwarz',
      red: 'Rot',
      orange: 'Orange',
      green: 'Grün',
      blue: 'Blau',
      purple: 'Lila',
    },
    width: 'Strichstärke',
    widths: {
      thin: 'Dünn',
      medium: 'Mittel',
      thick: 'Dick',
    },
    eraser: 'Radierer',
    fit: 'Seite einpassen',
    view: {
      zoomIn: 'Vergrößern',
      zoomOut: 'Verkleinern',
      left: 'Nach links scrollen',
      right: 'Nach rechts scrollen',
      up: 'Nach oben scrollen',
      down: 'Nach unten scrollen',
    },
    clear: 'Leeren',
    clearTitle: 'Skizze leeren?',
    clearMessage:
      'Alle Striche werden entfernt. Du kannst das rückgängig machen, bis du die Notiz verlässt.',
    full: 'Diese Skizze ist voll, daher wurde der Strich nicht hinzugefügt. Zeichne in einer neuen Skizze weiter.',
  },
  audio: {
    record: 'Aufnehmen',
    stop: 'Stopp',
    pause: 'Pause',
    resume: 'Fortsetzen',
    play: 'Abspielen',
    position: 'Wiedergabeposition',
    positionOf: '{{position}} von {{duration}}',
    skipBack_one: '{{count, number}} Sekunde zurück',
    skipBack_other: '{{count, number}} Sekunden zurück',
    skipForward_one: '{{count, number}} Sekunde vor',
    skipForward_other: '{{count, number}} Sekunden vor',
    speed: '{{speed}}×',
    speedName: 'Geschwindigkeit {{speed}}×',
    phase: {
      idle: 'Tippe zum Aufnehmen auf das Mikrofon',
      starting: 'Wird gestartet …',
      recording: 'Aufnahme läuft',
      paused: 'Pausiert',
      saving: 'Wird abgeschlossen …',
    },
    rerecord: {
      action: 'Neu aufnehmen',
      title: 'Diese Aufnahme ersetzen?',
      message: 'Sie wird gelöscht, sobald die neue Aufnahme gespeichert ist.',
    },
    refusal: {
      microphone:
        'Der Mikrofonzugriff ist deaktiviert. Audionotizen können nicht aufgenommen werden.',
      busy: 'Ein Anruf oder eine andere App nutzt gerade das Mikrofon. Versuche es danach noch einmal.',
      storage:
        'Der Speicher reicht nicht für eine Aufnahme. Gib Speicherplatz frei und versuche es noch einmal.',
      failed: 'Die Aufnahme konnte nicht starten. Versuche es noch einmal.',
    },
    fault: {
      missing:
        'Die Datei dieser Aufnahme fehlt. Du kannst stattdessen eine neue aufnehmen.',
      unplayable:
        'Diese Aufnahme lässt sich auf diesem Gerät nicht abspielen. Du kannst sie exportieren und einen anderen Player ausprobieren.',
      busy: 'Ein Anruf oder eine andere App nutzt gerade den Lautsprecher. Versuche es danach noch einmal.',
    },
    stopped: {
      title: 'Aufnahme beendet',
      limitToast:
        'Aufnahme nach der Höchstdauer von {{minutes, number}} Minuten beendet',
      limit:
        'Eine Aufnahme kann bis zu {{minutes, number}} Minuten dauern. Sie wurde vollständig gespeichert.',
      background:
        'Privacy Notes nimmt nur auf, solange die App zu sehen ist. Die Aufnahme bis dahin wurde gespeichert.',
      call: 'Ein Anruf oder eine andere App hat sie unterbrochen. Die Aufnahme bis dahin wurde gespeichert.',
      storage:
        'Dein Speicher ist fast voll. Die Aufnahme bis dahin wurde gespeichert.',
      left: 'Die Aufnahme wurde beim Verlassen der Notiz beendet und gespeichert',
      goOn: 'In neuer Notiz fortsetzen',
      goOnShort: 'Weiter aufnehmen',
    },
    failed: {
      title: 'Aufnahme konnte nicht gespeichert werden',
      message:
        'Das Gerät hat sie nicht vollständig geschrieben. Eine frühere Aufnahme in der Notiz bleibt unverändert.',
    },
    unfinished: {
      title: 'Aufnahme konnte nicht gerettet werden',
      message:
        'Privacy Notes wurde geschlossen, bevor eine Aufnahme fertig war. Eine frühere Aufnahme in der Notiz bleibt unverändert.',
    },
    recovered: {
      title_one: 'Aufnahme gerettet',
      title_other: 'Aufnahmen gerettet',
      message_one:
        'Eine nicht gespeicherte Aufnahme ist jetzt in deinen Notizen.',
      message_other:
        '{{count, number}} nicht gespeicherte Aufnahmen sind jetzt in deinen Notizen.',
      show: 'Anzeigen',
    },
    recoveredTitle: 'Gerettete Aufnahme',
  },
  reminders: {
    title: 'Erinnerung',
    needsContent: 'Füge zuerst einen Titel oder Inhalt hinzu.',
    needsSaving:
      'Eine Erinnerung ist möglich, sobald diese Notiz gespeichert ist.',
    date: 'Datum',
    time: 'Uhrzeit',
    repeat: 'Wiederholen',
    frequency: {
      never: 'Nie',
      daily: 'Täglich',
      weekly: 'Wöchentlich',
      monthly: 'Monatlich',
      yearly: 'Jährlich',
    },
    quick: {
      inAnHour: 'In 1 Stunde',
      thisEvening: 'Heute Abend',
      tomorrow: 'Morgen',
    },
    remove: 'Erinnerung entfernen',
    removed: 'Erinnerung entfernt',
    set: 'Erinnerung eingerichtet: {{when}}',
    snoozed: 'Verschoben auf {{when}}',
    tooSoon:
      'Wähle eine Zeit, die mindestens 1 Minute in der Zukunft liegt. Frühestens: {{when}}.',
    denied:
      'Benachrichtigungen sind deaktiviert. Erinnerungen können nicht angezeigt werden.',
    inexact:
      'Erinnerungen können bis zu einer Stunde zu spät kommen. Aktiviere „Wecker und Erinnerungen“, damit sie pünktlich sind.',
    makePunctual: 'Pünktlich erinnern',
    noteGone: 'Die Notiz existiert nicht mehr',
    notification: {
      hidden: 'Du hast eine Erinnerung',
      snooze: 'In {{minutes, number}} Min. erinnern',
    },
    list: {
      title: 'Erinnerungen',
      upcoming: 'Anstehend',
      passed: 'Kürzlich fällig',
      repeating: '{{when}} · {{frequency}}',
      change: 'Erinnerung für {{title}} ändern',
      turnOn: 'Aktivieren',
      empty: 'Noch keine Erinnerungen.',
      emptyHint:
        'Öffne eine Notiz und tippe auf die Glocke, um eine einzurichten.',
      unreadable: 'Deine Erinnerungen konnten nicht gelesen werden.',
    },
  },
  capture: {
    unknownLink: 'Privacy Notes kann diesen Link nicht öffnen.',
    noText: 'Es gab keinen Text zum Speichern. Teile Text statt einer Datei.',
    tooLong: 'Dieser Text ist zu lang für eine Notiz',
    tooLongHint:
      'Er hat {{length}} Zeichen, eine Notiz fasst {{limit}}. Es wurde nichts gespeichert. Teile ihn in kleineren Abschnitten.',
  },
  backup: {
    section: 'Backup',
    backUp: 'Backup erstellen',
    never:
      'Noch kein Backup. Geht dieses Gerät verloren, sind auch deine Notizen weg.',
    last: 'Letztes Backup: {{date}}',
    hint: {
      never: 'Deine Notizen gibt es nur auf diesem Gerät.',
      since:
        'Deine Notizen haben sich seit dem letzten Backup ({{date}}) geändert.',
      dismiss: 'Nicht jetzt',
    },
    making: {
      title: 'Backup schützen',
      message:
        'Du brauchst diese Passphrase, um das Backup wiederherzustellen. Niemand kann sie zurücksetzen, also schreib sie auf. Mehrere Wörter ohne Zusammenhang machen sie sicher.',
      messageWithLocked:
        'Du brauchst diese Passphrase, um das Backup wiederherzustellen, und nur sie schützt die gesperrten Notizen darin. Niemand kann sie zurücksetzen, also schreib sie auf. Mehrere Wörter ohne Zusammenhang machen sie sicher.',
      plain: 'Backup ohne Verschlüsselung',
      plainTitle: 'Backup ohne Verschlüsselung erstellen?',
      plainMessage:
        'Wer an die Datei gelangt, kann jede Notiz darin lesen und jede Aufnahme abspielen.',
      plainConfirm: 'Nicht verschlüsseln',
      noFolder: 'Backup abgebrochen – kein Ordnerzugriff.',
      running: 'Backup wird erstellt',
      writing: 'Deine Notizen werden gesichert. Lass die App geöffnet.',
      checking: 'Das Backup wird zur Kontrolle gelesen.',
      cancelled: 'Backup abgebrochen',
      failed: 'Backup fehlgeschlagen',
      done: 'Backup gespeichert',
      summary_one:
        '{{count, number}} Notiz wurde in dieser Datei gespeichert und geprüft:',
      summary_other:
        '{{count, number}} Notizen wurden in dieser Datei gespeichert und geprüft:',
      advice:
        'Kopiere die Datei jetzt auf einen Computer oder USB-Stick. Ein Backup, das hier bleibt, geht mit dem Gerät verloren.',
      lacksEdits:
        'Eine Änderung, die nicht gespeichert werden konnte, ist nicht enthalten.',
      leftOut: {
        note: 'Ausgelassen, weil die Notiz auf diesem Gerät beschädigt ist',
        recording:
          'Ohne die Aufnahme, da sie auf diesem Gerät fehlt oder beschädigt ist',
      },
      faults: {
        full: 'Auf diesem Gerät oder in diesem Ordner ist nicht genug Platz. Gib Speicherplatz frei und versuche es noch einmal.',
        notebookDamaged:
          'Die Notizdatenbank auf diesem Gerät ist beschädigt, ein Backup wäre unvollständig. Behalte deine älteren Backups und exportiere die Notizen, die sich noch öffnen lassen.',
        notReadBack:
          'Die Datei ließ sich nicht fehlerfrei lesen und gilt daher nicht als Backup. Wähle einen anderen Ordner.',
        lockClosed:
          'Für ein Backup gesperrter Notizen muss die Sperre geöffnet sein. Versuche es noch einmal.',
        mustBeEncrypted:
          'Ein Backup gesperrter Notizen braucht eine Passphrase.',
        unknown:
          'Das Backup konnte nicht geschrieben werden. Versuche es noch einmal oder wähle einen anderen Ordner.',
      },
    },
    restoring: {
      title: 'Backup öffnen',
      message: 'Gib die Passphrase ein, die du für dieses Backup gewählt hast.',
      wrongPassphrase: 'Falsche Passphrase. Sie passt nicht zu diesem Backup.',
      confirmTitle: 'Dieses Backup wiederherstellen?',
      found_one:
        'Es wurde am {{date}} erstellt und enthält {{count, number}} Notiz.',
      found_other:
        'Es wurde am {{date}} erstellt und enthält {{count, number}} Notizen.',
      promise:
        'Was auf diesem Gerät fehlt, wird ergänzt. Keine Notiz wird ersetzt oder gelöscht.',
      locked_one:
        '{{count, number}} Notiz ist gesperrt und wird mit der Sperre dieses Geräts geschützt.',
      locked_other:
        '{{count, number}} Notizen sind gesperrt und werden mit der Sperre dieses Geräts geschützt.',
      lockedHereTitle: 'Die Sperre muss geöffnet werden',
      lockedHere:
        'Eine Notiz aus diesem Backup ist auf diesem Gerät gesperrt. Öffne jetzt die Sperre, dann geht die Wiederherstellung weiter.',
      confirm: 'Wiederherstellen',
      running: 'Wird wiederhergestellt',
      reading: 'Das Backup wird gelesen. Lass die App geöffnet.',
      merging: 'Die Notizen werden hinzugefügt.',
      cancelled: 'Wiederherstellung abgebrochen. Es wurde nichts geändert.',
      failed: 'Wiederherstellung fehlgeschlagen',
      unchanged: 'Es wurde nichts geändert.',
      done_one: '{{count, number}} Notiz wiederhergestellt',
      done_other: '{{count, number}} Notizen wiederhergestellt',
      nothingNew: 'Keine neuen Notizen',
      complete: 'Alles aus dem Backup ist auf diesem Gerät.',
      known_one: '{{count, number}} Notiz war schon vorhanden.',
      known_other: '{{count, number}} Notizen waren schon vorhanden.',
      copies_one:
        '{{count, number}} Notiz war auf diesem Gerät anders, daher wurden beide Versionen behalten.',
      copies_other:
        '{{count, number}} Notizen waren auf diesem Gerät anders, daher wurden jeweils beide Versionen behalten.',
      trashed_one:
        '{{count, number}} Notiz liegt im Papierkorb. Er ist aktiviert.',
      trashed_other:
        '{{count, number}} Notizen liegen im Papierkorb. Er ist aktiviert.',
      faults: {
        damaged:
          'Dieses Backup ist beschädigt. Versuche es mit einer anderen Kopie oder einem älteren Backup.',
        truncated:
          'Dieses Backup ist unvollständig: Das Ende fehlt oder ist beschädigt. Kopiere es noch einmal auf dieses Gerät.',
        tooNew:
          'Dieses Backup stammt aus einer neueren Version von Privacy Notes. Aktualisiere die App und versuche es noch einmal.',
        foreign: 'Diese Datei ist kein Backup von Privacy Notes.',
        unsupported:
          'Die App unterstützt die Verschlüsselung dieser Datei nicht. Entschlüssle sie am Computer mit dem Befehl „age“ und wähle dann das Ergebnis aus.',
        full: 'Auf diesem Gerät ist nicht genug Platz. Gib Speicherplatz frei und versuche es noch einmal.',
        lockClosed:
          'Zum Wiederherstellen gesperrter Notizen muss die Sperre geöffnet sein. Versuche es noch einmal.',
        unknown:
          'Das Backup konnte nicht gelesen werden. Versuche es noch einmal.',
      },
    },
    passphrase: {
      label: 'Passphrase',
      repeat: 'Passphrase wiederholen',
      submit: 'Weiter',
      show: 'Anzeigen',
      hide: 'Ausblenden',
      missing: 'Gib eine Passphrase ein.',
      tooShort_one: 'Verwende mindestens {{count, number}} Zeichen.',
      tooShort_other: 'Verwende mindestens {{count, number}} Zeichen.',
      differs: 'Die Passphrasen stimmen nicht überein.',
    },
  },
  importing: {
    title: 'Wiederherstellen oder importieren',
    summary: 'Aus einem Backup oder einer anderen Notiz-App',
    start: {
      title: 'Bring deine Notizen mit',
      detail:
        'Wähle ein Backup von Privacy Notes, einen Export aus einer anderen App oder Textdateien. Deine vorhandenen Notizen bleiben, wie sie sind.',
      choose: 'Dateien auswählen',
      files: 'Eigene Dateien',
      apps: 'Aus anderen Apps',
      limits:
        'Ein Import umfasst bis zu {{notes, number}} Notizen aus Dateien mit bis zu {{gigabytes, number}} GB und höchstens {{megabytes, number}} MB Text am Stück. Für deine eigenen Backups gibt es kein Limit.',
    },
    sources: {
      backup: {
        name: 'Privacy Notes',
        file: 'Ein Backup, verschlüsselt oder nicht',
      },
      text: {
        name: 'Text und Markdown',
        file: 'Mehrere Dateien, auch als ZIP',
      },
      keep: {
        name: 'Google Keep',
        file: 'Das Archiv aus Google Takeout',
      },
      evernote: {
        name: 'Evernote',
        file: 'Eine .enex-Datei pro Notizbuch',
      },
      simplenote: {
        name: 'Simplenote',
        file: 'Die exportierte ZIP-Datei',
      },
      standardNotes: {
        name: 'Standard Notes',
        file: 'Ein entschlüsseltes Backup',
      },
      joplin: {
        name: 'Joplin',
        file: 'Ein .jex-Export',
      },
      notally: {
        name: 'NotallyX',
        file: 'Ein Backup ohne Passwort',
      },
      quillpad: {
        name: 'Quillpad',
        file: 'Die ZIP-Datei des Backups',
      },
      privacyFriendly: {
        name: 'Privacy Friendly Notes',
        file: 'Die ZIP-Datei mit allen Notizen oder ein unverschlüsseltes Backup',
      },
      fossify: {
        name: 'Fossify Notes',
        file: 'Die exportierte .json-Datei',
      },
    },
    reading: 'Dateien werden gelesen',
    readingDetail:
      'Bevor etwas hinzugefügt wird, siehst du, was gefunden wurde.',
    writing: 'Notizen werden hinzugefügt',
    found_one: '{{count, number}} neue Notiz gefunden',
    found_other: '{{count, number}} neue Notizen gefunden',
    foundDetail: 'Es wurde noch nichts hinzugefügt.',
    confirm_one: '{{count, number}} Notiz importieren',
    confirm_other: '{{count, number}} Notizen importieren',
    imported_one: '{{count, number}} Notiz importiert',
    imported_other: '{{count, number}} Notizen importiert',
    importedDetail: 'Die gewählten Dateien sind noch an ihrem Platz.',
    showNotes: 'Notizen anzeigen',
    chooseOthers: 'Andere Dateien auswählen',
    nothingFound: 'Keine Notizen zum Importieren',
    nothingFoundDetail: 'Es wurde nichts hinzugefügt. Die Gründe stehen unten.',
    nothingNew: 'Nichts Neues zum Importieren',
    nothingNewDetail_one: 'Diese Notiz hast du schon.',
    nothingNewDetail_other: 'Diese {{count, number}} Notizen hast du schon.',
    failed: 'Es wurde nichts importiert',
    failures: {
      full: 'Auf diesem Gerät ist nicht genug Platz. Gib Speicherplatz frei und versuche es noch einmal.',
      unknown:
        'Etwas ist schiefgelaufen. Deine Notizen sind unverändert. Versuche es noch einmal.',
    },
    counts: {
      title: 'Notizen',
      from: 'Aus {{app}}',
      text: 'Textnotizen',
      checklist: 'Checklisten',
      audio: 'Audionotizen',
      trashed: 'Davon im Papierkorb',
      known: 'Schon vorhanden, übersprungen',
    },
    leftOut: 'Ausgelassen',
    changed: 'Mit Änderung importiert',
    untitled: 'Unbenannte Notiz',
    more_one: '{{count, number}} weitere anzeigen',
    more_other: '{{count, number}} weitere anzeigen',
    reasons: {
      attachment: 'Notizen können hier keine Anhänge enthalten.',
      backupAmongOthers:
        'Das ist ein Backup von Privacy Notes. Wähle es einzeln aus, um es wiederherzustellen.',
      damaged:
        'Beschädigt oder unvollständig. Exportiere die Datei erneut oder lade sie neu herunter.',
      empty: 'Kein Inhalt vorhanden.',
      encryptedEvernote:
        'Verschlüsselter Text in einer Notiz. Entferne die Verschlüsselung in Evernote und exportiere erneut.',
      encryptedJoplin:
        'Verschlüsselt. Gib dein Master-Passwort in Joplin ein, lass die Notizen entschlüsseln und exportiere erneut eine .jex-Datei.',
      encryptedNotally:
        'Dieses Backup hat ein Passwort. Entferne es in den Einstellungen von NotallyX und exportiere erneut.',
      encryptedStandardNotes:
        'Dieses Backup ist verschlüsselt. Lade in Standard Notes stattdessen ein entschlüsseltes Backup herunter.',
      encryptedZip:
        'Diese ZIP-Datei hat ein Passwort. Exportiere sie erneut ohne Passwort.',
      fileTooLarge:
        'Größer als {{limit, number}} GB, gepackt oder entpackt. Exportiere in kleineren Teilen.',
      image: 'Notizen können hier keine Bilder enthalten.',
      linkedFile:
        'Der Text liegt in einer eigenen Datei auf dem alten Gerät. Importiere diese Datei.',
      missing: 'Der Anhang ist nicht unter den gewählten Dateien.',
      noNotes: 'Darin wurden keine Notizen gefunden.',
      notText:
        'Ein Teil der Datei ist kein gültiger Text. Speichere sie als reinen Text in UTF-8 und versuche es noch einmal.',
      packing:
        'Diese Komprimierung wird nicht unterstützt. Entpacke die ZIP-Datei und wähle die Dateien darin aus.',
      recording:
        'Importiert werden nur AAC-Aufnahmen, die dieses Gerät abspielen kann.',
      reminder:
        'Eine Erinnerung oder ihre Wiederholung konnte nicht übernommen werden. Prüfe die Erinnerung der Notiz.',
      split: 'Zu lang für eine Notiz, daher auf mehrere aufgeteilt.',
      textTooLarge:
        'Mehr als {{limit, number}} MB Text am Stück. Teile ihn auf und versuche es noch einmal.',
      tooManyNotes:
        'Es sind mehr als {{limit, number}} Notizen. Importiere sie in kleineren Teilen.',
      trashed:
        'Im Papierkorb der anderen App. Um auch diese zu importieren, aktiviere „$t(settings.keepDeleted)“ in den Einstellungen.',
      unknown:
        'Dieser Dateityp lässt sich nicht importieren. Falls es ein verschlüsseltes Backup ist, exportiere es erneut ohne Verschlüsselung.',
      unlocked:
        'In der anderen App gesperrt oder ausgeblendet, hier nicht gesperrt.',
      unreadable:
        'Öffnen nicht möglich. Speichere die Datei auf diesem Gerät und wähle sie erneut aus.',
    },
  },
  lock: {
    title: 'Sperre',
    summary: 'Ausgewählte Notizen mit einer Passphrase verschlüsseln',
    on: 'An',
    off: 'Aus',
    locked: 'Gesperrt',
    lockNow: 'Jetzt sperren',
    closedNow: 'Die Sperre ist geschlossen',
    intro: {
      title: 'Behalte Persönliches für dich',
      message:
        'Eine gesperrte Notiz wird auf diesem Gerät verschlüsselt und lässt sich nur mit deiner Passphrase oder deinem Wiederherstellungscode öffnen. Ihr Titel bleibt sichtbar.',
      action: 'Sperre einrichten',
    },
    setUp: {
      title: 'Passphrase wählen',
      message:
        'Mit dieser Passphrase öffnest du gesperrte Notizen. Vier oder mehr Wörter ohne Zusammenhang machen sie sicher.',
    },
    code: {
      title: 'Dein Wiederherstellungscode',
      message:
        'Schreib diesen Code auf und bewahre ihn getrennt vom Gerät auf. Er öffnet die Sperre, falls du deine Passphrase vergisst, und wird nur einmal angezeigt.',
      warning:
        'Ohne die Passphrase oder diesen Code kann niemand deine gesperrten Notizen öffnen.',
      done: 'Ich habe ihn notiert',
    },
    open: {
      title: 'Passphrase eingeben',
      note: 'Diese Notiz ist gesperrt',
      app: 'Privacy Notes ist gesperrt',
      beforeExport:
        'Die Datei enthält deine Notizen. Zum Exportieren brauchst du daher deine Passphrase oder deinen Wiederherstellungscode.',
      wrong: 'Falsche Passphrase. Es wurde nichts geändert.',
      keyDamaged:
        'Der Schlüssel zu dieser Passphrase ist beschädigt. Versuche es mit deinem Wiederherstellungscode.',
      useCode: 'Wiederherstellungscode verwenden',
    },
    recover: {
      label: 'Wiederherstellungscode',
      message:
        'Gib den Code ein, den du beim Einrichten der Sperre notiert hast. Großschreibung und Leerzeichen spielen keine Rolle.',
      length:
        'Ein Wiederherstellungscode hat {{length}} Zeichen. Du hast {{typed}} eingegeben.',
      wrong: 'Falscher Wiederherstellungscode. Es wurde nichts geändert.',
      keyDamaged:
        'Der Schlüssel zu diesem Code ist beschädigt. Versuche es mit deiner Passphrase.',
      usePassphrase: 'Passphrase verwenden',
    },
    change: {
      action: 'Passphrase ändern',
      title: 'Neue Passphrase wählen',
      message:
        'Sie ersetzt die alte. Dein Wiederherstellungscode bleibt gleich.',
      done: 'Passphrase geändert',
    },
    newCode: {
      action: 'Neuer Wiederherstellungscode',
      question: 'Wiederherstellungscode ersetzen?',
      message: 'Der alte Code wird ungültig. Halte Stift und Papier bereit.',
      confirm: 'Ersetzen',
    },
    status: {
      heading: 'Gesperrte Notizen',
      open: 'Die Sperre ist geöffnet',
      openDetail: 'Sie schließt sich nach einer Minute im Hintergrund.',
      closed: 'Die Sperre ist geschlossen',
      closedDetail: 'Für gesperrte Notizen brauchst du deine Passphrase.',
      count_one: '{{count, number}} gesperrte Notiz',
      count_other: '{{count, number}} gesperrte Notizen',
      countDetail:
        'Wähle „Notiz sperren“ im Menü einer Notiz. Ihr Inhalt wird verschlüsselt, Titel, Kategorie und Datumsangaben nicht.',
    },
    guard: {
      heading: 'Passphrase',
      label: 'Bei jedem Öffnen der App abfragen',
      detail:
        'Das verbirgt deine übrigen Notizen und die Titel von Erinnerungen, verschlüsselt sie aber nicht.',
    },
    turnOff: {
      action: 'Sperre deaktivieren',
      question: 'Sperre deaktivieren?',
      message:
        'Alle gesperrten Notizen, auch im Archiv und im Papierkorb, werden unverschlüsselt gespeichert.',
      confirm: 'Deaktivieren',
      done: 'Die Sperre ist deaktiviert',
      stillOn: 'Die Sperre ist noch aktiv',
      damaged_one:
        'Die folgende Notiz ist beschädigt und bleibt gesperrt. Alle anderen sind entsperrt. Lösche die beschädigte Notiz endgültig, um die Sperre zu deaktivieren.',
      damaged_other:
        'Die folgenden Notizen sind beschädigt und bleiben gesperrt. Alle anderen sind entsperrt. Lösche die beschädigten Notizen endgültig, um die Sperre zu deaktivieren.',
    },
    lock: {
      action_one: 'Notiz sperren',
      action_other: 'Notizen sperren',
      progress: 'Notizen werden gesperrt',
      done_one: 'Notiz gesperrt. Ihr Titel bleibt sichtbar.',
      done_other:
        '{{count, number}} Notizen gesperrt. Ihre Titel bleiben sichtbar.',
    },
    unlock: {
      action_one: 'Notiz entsperren',
      action_other: 'Notizen entsperren',
      progress: 'Notizen werden entsperrt',
      done_one: 'Notiz entsperrt. Sie ist nicht mehr verschlüsselt.',
      done_other:
        '{{count, number}} Notizen entsperrt. Sie sind nicht mehr verschlüsselt.',
    },
    damaged: {
      title: 'Diese gesperrte Notiz ist beschädigt',
      message:
        'Ihr verschlüsselter Inhalt wurde außerhalb der App verändert und ist nicht lesbar. Es wurde nichts überschrieben. Vielleicht enthält ein Backup eine intakte Kopie.',
      toast: 'Eine gesperrte Notiz ist beschädigt und nicht lesbar.',
    },
  },
  startup: {
    crash: {
      title: 'Etwas ist schiefgelaufen',
      message:
        'Deine Notizen sind weiterhin auf diesem Gerät. Es wurde kein Bericht gesendet.',
      reopen: 'Zurück zu meinen Notizen',
    },
    failed: {
      title: 'Deine Notizen konnten nicht geöffnet werden',
      damaged:
        'Die Datei mit deinen Notizen ist beschädigt. Sie wurde nicht verändert. Du kannst eine Kopie exportieren, um sie reparieren zu lassen.',
      tooNew:
        'Sie wurden mit einer neueren Version von Privacy Notes gespeichert und sind unverändert. Aktualisiere die App, um sie zu öffnen.',
      full: 'Der Speicher dieses Geräts scheint voll zu sein. Es wurde nichts geändert. Gib Speicherplatz frei und versuche es noch einmal.',
      other:
        'Es wurde nichts geändert. Versuche es noch einmal oder starte das Gerät neu.',
      exportFile: 'Datei exportieren',
      exported: 'Die Datei wurde exportiert.',
    },
  },
};
