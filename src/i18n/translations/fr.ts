export default {
  common: {
    back: 'Retour',
    cancel: 'Annuler',
    close: 'Fermer',
    delete: 'Supprimer',
    loading: 'Chargement',
    moreOptions: 'Plus d’options',
    ok: 'OK',
    openSettings: 'Ouvrir les paramètres',
    retry: 'Réessayer',
    save: 'Enregistrer',
    undo: 'Annuler',
    redo: 'Rétablir',
    yesterday: 'Hier',
    uncategorised: 'Sans catégorie',
    storageFull: 'Enregistrement impossible – stockage plein',
    failed: 'Cela n’a pas fonctionné. Veuillez réessayer.',
    untitled: {
      text: 'Note texte sans titre',
      checklist: 'Liste sans titre',
      audio: 'Note audio sans titre',
      sketch: 'Croquis sans titre',
    },
  },
  notes: {
    title: 'Notes',
    archive: 'Archives',
    trash: 'Corbeille',
    search: 'Rechercher des notes',
    clearSearch: 'Effacer la recherche',
    filter: 'Filtrer par catégorie',
    all: 'Toutes',
    select: 'Sélectionner des notes',
    selectOne: 'Sélectionner',
    selectAll: 'Tout sélectionner',
    endSelection: 'Annuler la sélection',
    selected_one: '{{count, number}} sélectionnée',
    selected_many: '{{count, number}} sélectionnées',
    selected_other: '{{count, number}} sélectionnées',
    newNote: 'Nouvelle note',
    type: {
      text: 'Texte',
      checklist: 'Liste',
      audio: 'Audio',
      sketch: 'Croquis',
    },
    new: {
      text: 'Nouvelle note texte',
      checklist: 'Nouvelle liste',
      audio: 'Nouvelle note audio',
      sketch: 'Nouveau croquis',
    },
    pinned: 'Épinglée',
    reminder: 'Rappel programmé',
    preview: {
      locked: 'Verrouillée',
      noText: 'Aucun texte',
      noItems: 'Aucun élément',
      noRecording: 'Aucun enregistrement',
      progress: 'Fait : {{done, number}}/{{total, number}}',
      progressAndOpen: 'Fait : {{done, number}}/{{total, number}} · {{open}}',
      strokes_one: '{{count, number}} trait',
      strokes_many: '{{count, number}} de traits',
      strokes_other: '{{count, number}} traits',
    },
    empty: {
      notes: {
        title: 'Pas encore de note. Touchez + pour en créer une.',
        message: 'Tout ce que vous écrivez reste sur ce téléphone.',
      },
      archive: {
        title: 'Les archives sont vides.',
        message:
          'Archivez une note pour la retirer de votre liste. Son rappel sonnera quand même.',
      },
      trash: {
        title: 'La corbeille est vide.',
        message: 'Les notes supprimées restent ici pendant 30 jours.',
      },
    },
    emptyCategory: 'Aucune note dans cette catégorie.',
    noMatch: 'Aucune note ne correspond à « {{search}} ».',
    searchAll: 'Rechercher dans toutes les notes',
    archiveHits: 'Voir les résultats dans les archives',
    trashHint:
      'Les notes sont supprimées définitivement après 30 jours ici. Restaurez une note pour l’ouvrir.',
    unreadable: 'Impossible de lire vos notes.',
  },
  categories: {
    title: 'Catégories',
    empty: 'Créez des catégories pour regrouper vos notes.',
    unreadable: 'Impossible de lire vos catégories.',
    new: 'Nouvelle catégorie',
    edit: 'Modifier la catégorie',
    choose: 'Changer de catégorie',
    options: 'Options pour {{name}}',
    count_one: '{{count, number}} note',
    count_many: '{{count, number}} de notes',
    count_other: '{{count, number}} notes',
    name: 'Nom',
    colour: 'Couleur',
    colours: {
      red: 'Rouge',
      orange: 'Orange',
      gold: 'Doré',
      green: 'Vert',
      teal: 'Turquoise',
      blue: 'Bleu',
      purple: 'Violet',
      grey: 'Gris',
    },
    fault: {
      empty: 'Saisissez un nom.',
      tooLong: 'Utilisez {{limit, number}} caractères au maximum.',
      taken: 'Ce nom est déjà utilisé.',
    },
    deleteTitle: 'Supprimer « {{name}} » ?',
    deleteMessage:
      'Ses notes sont conservées et passent dans « Sans catégorie ».',
  },
  settings: {
    title: 'Paramètres',
    notes: 'Notes',
    sort: 'Tri par défaut',
    sortBy: {
      modified: 'Date de modification',
      created: 'Date de création',
      title: 'Titre',
    },
    checkedToBottom: 'Éléments cochés en bas',
    confirmDelete: 'Confirmer avant de supprimer',
    keepDeleted: 'Garder les notes supprimées 30 jours',
    privacy: 'Confidentialité',
    promise: 'Sans publicité. Sans suivi.',
    promiseDetail: 'Toutes les données restent sur cet appareil.',
    permissions: {
      title: 'Autorisations',
      summary: 'Ce qui est utilisé, et pourquoi',
      asked: 'Demandées en cas de besoin',
      android: 'Pour les rappels sur Android',
      never: 'Jamais utilisées',
      RECORD_AUDIO: {
        name: 'Micro',
        why: 'Enregistre les notes audio. Demandé la première fois que vous touchez « Enregistrer ».',
      },
      POST_NOTIFICATIONS: {
        name: 'Notifications',
        why: 'Affichent vos rappels. Demandées lorsque vous créez le premier.',
      },
      folder: {
        name: 'Accès à un dossier',
        why: 'Enregistre les fichiers exportés, uniquement dans le dossier choisi. Demandé à chaque fois.',
      },
      SCHEDULE_EXACT_ALARM: {
        name: 'Alarmes et rappels',
        why: 'Fait sonner un rappel à la minute près. Sans cette autorisation, il peut être en retard.',
      },
      RECEIVE_BOOT_COMPLETED: {
        name: 'Lancement au démarrage',
        why: 'Reprogramme vos rappels après le redémarrage du téléphone.',
      },
      WAKE_LOCK: {
        name: 'Empêcher la mise en veille',
        why: 'Réveille le téléphone juste le temps d’afficher un rappel.',
      },
      network: {
        name: 'Internet, position, contacts et appareil photo',
        why: 'L’app ne se connecte jamais à Internet et ne demande aucun de ces accès.',
      },
      cloud: {
        name: 'Sauvegarde cloud et transfert d’appareil',
        why: 'Vos notes sont exclues de la sauvegarde cloud du téléphone et des transferts vers un autre. Faites votre propre copie avant de changer de téléphone ou de supprimer l’app.',
      },
    },
  },
  actions: {
    pin: 'Épingler',
    unpin: 'Désépingler',
    archive: 'Archiver',
    unarchive: 'Désarchiver',
    duplicate: 'Dupliquer',
    share: 'Partager',
    move: 'Changer de catégorie',
    export: 'Exporter',
    restore: 'Restaurer',
    deleteForever: 'Supprimer définitivement',
    emptyTrash: 'Vider la corbeille',
    emptyNote: 'Ajoutez d’abord un titre ou du contenu.',
    copyTitle: '{{title}} (copie)',
    duplicated: 'Note dupliquée',
    pinned_one: '{{count, number}} note épinglée',
    pinned_many: '{{count, number}} de notes épinglées',
    pinned_other: '{{count, number}} notes épinglées',
    unpinned_one: '{{count, number}} note désépinglée',
    unpinned_many: '{{count, number}} de notes désépinglées',
    unpinned_other: '{{count, number}} notes désépinglées',
    archived_one: '{{count, number}} note archivée',
    archived_many: '{{count, number}} de notes archivées',
    archived_other: '{{count, number}} notes archivées',
    unarchived_one: '{{count, number}} note désarchivée',
    unarchived_many: '{{count, number}} de notes désarchivées',
    unarchived_other: '{{count, number}} notes désarchivées',
    moved_one: '{{count, number}} note déplacée',
    moved_many: '{{count, number}} de notes déplacées',
    moved_other: '{{count, number}} notes déplacées',
    restored_one: '{{count, number}} note restaurée',
    restored_many: '{{count, number}} de notes restaurées',
    restored_other: '{{count, number}} notes restaurées',
    trashed_one: '{{count, number}} note placée dans la corbeille',
    trashed_many: '{{count, number}} de notes placées dans la corbeille',
    trashed_other: '{{count, number}} notes placées dans la corbeille',
    deleted_one: '{{count, number}} note supprimée',
    deleted_many: '{{count, number}} de notes supprimées',
    deleted_other: '{{count, number}} notes supprimées',
    deleteTitle_one: 'Supprimer {{count, number}} note ?',
    deleteTitle_many: 'Supprimer {{count, number}} de notes ?',
    deleteTitle_other: 'Supprimer {{count, number}} notes ?',
    deleteFinal: 'Cette action est irréversible.',
    deleteToTrash: 'Les notes supprimées restent 30 jours dans la corbeille.',
    emptyTrashTitle: 'Vider la corbeille ?',
    stopKeepingTitle: 'Ne plus garder les notes supprimées ?',
    emptyTrashMessage_one:
      '{{count, number}} note de la corbeille sera supprimée définitivement.',
    emptyTrashMessage_many:
      '{{count, number}} de notes de la corbeille seront supprimées définitivement.',
    emptyTrashMessage_other:
      '{{count, number}} notes de la corbeille seront supprimées définitivement.',
  },
  editor: {
    title: 'Titre',
    text: 'Texte de la note',
    textPlaceholder: 'Commencez à écrire',
    category: 'Catégorie : {{name}}',
    status: {
      pending: 'Enregistrement…',
      saved: 'Enregistrée',
      failed: 'Non enregistrée',
    },
    saveFailed:
      'Enregistrement impossible – vos modifications sont conservées tant que l’app est ouverte',
    unlisted: 'Conservée seulement tant que l’app est ouverte',
    missing: 'Cette note n’existe plus',
    unreadable: 'Impossible d’ouvrir cette note',
    unreadableHint: 'Son contenu n’a pas été modifié.',
    didNotFit: {
      title_one:
        'Un titre contient au plus {{limit, number}} caractères. {{count, number}} caractère n’a pas pu être ajouté.',
      title_many:
        'Un titre contient au plus {{limit, number}} caractères. Les {{count, number}} derniers n’ont pas pu être ajoutés.',
      title_other:
        'Un titre contient au plus {{limit, number}} caractères. Les {{count, number}} derniers n’ont pas pu être ajoutés.',
      text_one:
        'Une note contient au plus {{limit, number}} caractères. {{count, number}} caractère n’a pas pu être ajouté.',
      text_many:
        'Une note contient au plus {{limit, number}} caractères. Les {{count, number}} derniers n’ont pas pu être ajoutés.',
      text_other:
        'Une note contient au plus {{limit, number}} caractères. Les {{count, number}} derniers n’ont pas pu être ajoutés.',
      itemText_one:
        'Un élément contient au plus {{limit, number}} caractères. {{count, number}} caractère n’a pas pu être ajouté.',
      itemText_many:
        'Un élément contient au plus {{limit, number}} caractères. Les {{count, number}} derniers n’ont pas pu être ajoutés.',
      itemText_other:
        'Un élément contient au plus {{limit, number}} caractères. Les {{count, number}} derniers n’ont pas pu être ajoutés.',
    },
  },
  checklist: {
    add: 'Ajouter un élément',
    itemText: 'Texte de l’élément',
    emptyItem: 'Élément vide',
    progress: 'Fait : {{done, number}}/{{total, number}}',
    progressBar: 'Progression',
    reorder: 'Déplacer {{item}}',
    moveUp: 'Monter',
    moveDown: 'Descendre',
    deleteItem: 'Supprimer l’élément',
    uncheckAll: 'Tout décocher',
    deleteChecked: 'Supprimer les éléments cochés',
    deleted_one: '{{count, number}} élément supprimé',
    deleted_many: '{{count, number}} d’éléments supprimés',
    deleted_other: '{{count, number}} éléments supprimés',
    unchecked_one: '{{count, number}} élément décoché',
    unchecked_many: '{{count, number}} d’éléments décochés',
    unchecked_other: '{{count, number}} éléments décochés',
    tooLateToUndo: 'Il n’est plus possible d’annuler.',
    notAdded: {
      tooManyItems:
        'Rien n’a été ajouté. Une liste contient au plus {{limit, number}} éléments, et il y en aurait {{total, number}}.',
      itemTooLong:
        'Rien n’a été ajouté. Un élément contient au plus {{limit, number}} caractères, et la ligne « {{start}}… » en compte {{total, number}}.',
    },
  },
  tools: {
    words_one: '{{count, number}} mot',
    words_many: '{{count, number}} de mots',
    words_other: '{{count, number}} mots',
    nothingToShare: 'Il n’y a pas encore de texte à partager.',
    find: {
      open: 'Rechercher dans la note',
      close: 'Fermer la recherche',
      next: 'Résultat suivant',
      previous: 'Résultat précédent',
      position: '{{position, number}} sur {{total, number}}',
      none: 'Aucun résultat',
    },
    convert: {
      toChecklist: 'Convertir en liste',
      toText: 'Convertir en texte',
    },
    notConverted: {
      tooManyItems:
        'Conversion impossible. Une liste contient au plus {{limit, number}} éléments, et il y en aurait {{total, number}}.',
      itemTooLong:
        'Conversion impossible. Un élément contient au plus {{limit, number}} caractères, et la ligne « {{start}}… » en compte {{total, number}}.',
      textTooLong:
        'Conversion impossible. Une note texte contient au plus {{limit, number}} caractères, et il y en aurait {{total, number}}.',
    },
    previous: {
      title: 'Version précédente',
      edited: 'Dernière modification : {{when}}',
      none: 'Pas encore de version précédente. Quand vous reviendrez modifier cette note, son état antérieur sera conservé ici une semaine.',
      unreadable: 'Impossible de lire la version précédente',
      restore: 'Restaurer',
      restored: 'Version précédente restaurée',
      discard: 'Supprimer',
      discardTitle: 'Supprimer la version précédente ?',
      discardMessage:
        'Elle ne pourra pas être récupérée. La note reste telle quelle.',
      discarded: 'Version précédente supprimée',
    },
  },
  export: {
    running: 'Exportation des notes',
    progress: '{{done, number}} sur {{total, number}}',
    done_one: '{{count, number}} note exportée',
    done_many: '{{count, number}} de notes exportées',
    done_other: '{{count, number}} notes exportées',
    stopped_one: 'Exportation arrêtée après {{count, number}} note',
    stopped_many: 'Exportation arrêtée après {{count, number}} de notes',
    stopped_other: 'Exportation arrêtée après {{count, number}} notes',
    noAccess: 'Exportation annulée – pas d’accès au dossier.',
    leftOut_one: '{{count, number}} note non exportée',
    leftOut_many: '{{count, number}} de notes non exportées',
    leftOut_other: '{{count, number}} notes non exportées',
    unknownNote: 'Note inconnue',
    reasons: {
      full: 'Plus de place dans ce dossier',
      unreadable: 'Lecture impossible',
      unwritable: 'Écriture impossible – essayez un autre dossier',
      noRecording: 'Ignorée – aucun enregistrement',
      locked: 'Ignorée – verrouillée',
      deleted: 'Ignorée – supprimée entre-temps',
    },
  },
  sketch: {
    canvas: 'Zone de dessin',
    canvasHint: 'Dessinez avec un doigt. Déplacez la page et zoomez avec deux.',
    colour: 'Couleur du stylo',
    colours: {
      black: 'Noir',
      red: 'Rouge',
      orange: 'Orange',
      green: 'Vert',
      blue: 'Bleu',
      purple: 'Violet',
    },
    width: 'Épaisseur du trait',
    widths: {
      thin: 'Fin',
      medium: 'Moyen',
      thick: 'Épais',
    },
    eraser: 'Gomme',
    fit: 'Ajuster la page',
    view: {
      zoomIn: 'Zoom avant',
      zoomOut: 'Zoom arrière',
      left: 'Faire défiler vers la gauche',
      right: 'Faire défiler vers la droite',
      up: 'Faire défiler vers le haut',
      down: 'Faire défiler vers le bas',
    },
    clear: 'Effacer',
    clearTitle: 'Effacer le croquis ?',
    clearMessage:
      'Tous les traits seront effacés. Vous pouvez annuler tant que vous restez dans la note.',
    full: 'Ce croquis est plein : le trait n’a pas été ajouté. Créez un autre croquis pour continuer.',
  },
  audio: {
    record: 'Enregistrer',
    stop: 'Arrêter',
    pause: 'Pause',
    resume: 'Reprendre',
    play: 'Lire',
    position: 'Position de lecture',
    positionOf: '{{position}} sur {{duration}}',
    skipBack_one: 'Reculer de {{count, number}} seconde',
    skipBack_many: 'Reculer de {{count, number}} de secondes',
    skipBack_other: 'Reculer de {{count, number}} secondes',
    skipForward_one: 'Avancer de {{count, number}} seconde',
    skipForward_many: 'Avancer de {{count, number}} de secondes',
    skipForward_other: 'Avancer de {{count, number}} secondes',
    speed: '{{speed}}×',
    speedName: 'Vitesse {{speed}}×',
    phase: {
      idle: 'Touchez le micro pour enregistrer',
      starting: 'Démarrage…',
      recording: 'Enregistrement en cours',
      paused: 'En pause',
      saving: 'Finalisation…',
    },
    rerecord: {
      action: 'Réenregistrer',
      title: 'Remplacer cet enregistrement ?',
      message: 'Il sera supprimé une fois le nouveau sauvegardé.',
    },
    refusal: {
      microphone:
        'L’accès au micro est désactivé. Impossible d’enregistrer des notes audio.',
      busy: 'Un appel ou une autre app utilise le micro. Réessayez une fois le micro libre.',
      storage:
        'Le stockage est insuffisant pour enregistrer. Libérez de l’espace et réessayez.',
      failed: 'L’enregistrement n’a pas pu démarrer. Veuillez réessayer.',
    },
    fault: {
      missing:
        'Le fichier de cet enregistrement est introuvable. Vous pouvez en enregistrer un autre à la place.',
      unplayable:
        'Ce téléphone ne peut pas lire cet enregistrement. Vous pouvez l’exporter et essayer un autre lecteur.',
      busy: 'Un appel ou une autre app utilise le haut-parleur. Réessayez une fois le haut-parleur libre.',
    },
    stopped: {
      title: 'Enregistrement arrêté',
      limitToast:
        'Enregistrement arrêté à la limite de {{minutes, number}} minutes',
      limit:
        'Un enregistrement peut durer jusqu’à {{minutes, number}} minutes. Il a été conservé en entier.',
      background:
        'Privacy Notes n’enregistre que lorsque l’app est à l’écran. Ce qui a été enregistré jusque-là est conservé.',
      call: 'Un appel ou une autre app l’a interrompu. Ce qui a été enregistré jusque-là est conservé.',
      storage:
        'Votre stockage est presque plein. Ce qui a été enregistré jusque-là est conservé.',
      left: 'L’enregistrement s’est arrêté quand vous avez quitté la note et a été conservé',
      goOn: 'Continuer dans une autre note',
      goOnShort: 'Continuer',
    },
    failed: {
      title: 'Impossible de conserver l’enregistrement',
      message:
        'Le téléphone n’a pas fini de l’écrire. Si la note en contenait déjà un, il est intact.',
    },
    unfinished: {
      title: 'Impossible de récupérer l’enregistrement',
      message:
        'Privacy Notes a été fermée avant la fin d’un enregistrement. Si la note en contenait déjà un, il est intact.',
    },
    recovered: {
      title_one: 'Enregistrement récupéré',
      title_many: 'Enregistrements récupérés',
      title_other: 'Enregistrements récupérés',
      message_one:
        'Un enregistrement non sauvegardé se trouve maintenant dans vos notes.',
      message_many:
        '{{count, number}} d’enregistrements non sauvegardés se trouvent maintenant dans vos notes.',
      message_other:
        '{{count, number}} enregistrements non sauvegardés se trouvent maintenant dans vos notes.',
      show: 'Afficher',
    },
    recoveredTitle: 'Enregistrement récupéré',
  },
  reminders: {
    title: 'Rappel',
    needsContent: 'Ajoutez d’abord un titre ou du contenu.',
    needsSaving:
      'Vous pourrez programmer un rappel une fois la note enregistrée.',
    date: 'Date',
    time: 'Heure',
    repeat: 'Répéter',
    frequency: {
      never: 'Jamais',
      daily: 'Chaque jour',
      weekly: 'Chaque semaine',
      monthly: 'Chaque mois',
      yearly: 'Chaque année',
    },
    quick: {
      inAnHour: 'Dans 1 heure',
      thisEvening: 'Ce soir',
      tomorrow: 'Demain',
    },
    remove: 'Supprimer le rappel',
    removed: 'Rappel supprimé',
    set: 'Rappel programmé : {{when}}',
    snoozed: 'Rappel reporté : {{when}}',
    tooSoon:
      'Choisissez une heure dans au moins 1 minute. Au plus tôt : {{when}}.',
    denied:
      'Les notifications sont désactivées. Les rappels ne peuvent pas sonner.',
    inexact:
      'Les rappels peuvent avoir jusqu’à une heure de retard. Activez « Alarmes et rappels » pour qu’ils sonnent à l’heure.',
    makePunctual: 'Sonner à l’heure',
    noteGone: 'Cette note n’existe plus',
    notification: {
      hidden: 'Vous avez un rappel',
      snooze: 'Reporter de {{minutes, number}} min',
    },
    list: {
      title: 'Rappels',
      upcoming: 'À venir',
      passed: 'Passés récemment',
      repeating: '{{when}} · {{frequency}}',
      change: 'Modifier le rappel de {{title}}',
      turnOn: 'Activer',
      empty: 'Pas encore de rappel.',
      emptyHint: 'Ouvrez une note et touchez la cloche pour en programmer un.',
      unreadable: 'Impossible de lire vos rappels.',
    },
  },
  capture: {
    unknownLink: 'Privacy Notes ne peut pas ouvrir ce lien.',
    noText: 'Aucun texte à enregistrer. Partagez du texte, pas un fichier.',
    tooLong: 'Ce texte est trop long pour une note',
    tooLongHint:
      'Il compte {{length}} caractères, et une note en contient au plus {{limit}}. Rien n’a été enregistré. Partagez-le en plusieurs parties.',
  },
  backup: {
    section: 'Sauvegarde',
    backUp: 'Sauvegarder',
    never:
      'Aucune sauvegarde. Si vous perdez ce téléphone, vous perdez vos notes.',
    last: 'Dernière sauvegarde : {{date}}',
    hint: {
      never: 'Vos notes ne sont que sur ce téléphone.',
      since: 'Vos notes ont changé depuis la dernière sauvegarde ({{date}}).',
      dismiss: 'Plus tard',
    },
    making: {
      title: 'Protégez votre sauvegarde',
      message:
        'Cette phrase secrète sera nécessaire pour restaurer la sauvegarde. Personne ne peut la réinitialiser : notez-la. Plusieurs mots sans rapport la rendent robuste.',
      messageWithLocked:
        'Cette phrase secrète sera nécessaire pour restaurer la sauvegarde, et elle seule y protège les notes verrouillées. Personne ne peut la réinitialiser : notez-la. Plusieurs mots sans rapport la rendent robuste.',
      plain: 'Sauvegarder sans chiffrement',
      plainTitle: 'Sauvegarder sans chiffrement ?',
      plainMessage:
        'Toute personne ayant le fichier pourra en lire les notes et en écouter les enregistrements.',
      plainConfirm: 'Ne pas chiffrer',
      noFolder: 'Sauvegarde annulée – pas d’accès au dossier.',
      running: 'Sauvegarde en cours',
      writing: 'Copie de vos notes. Gardez l’app ouverte.',
      checking: 'Relecture de la sauvegarde pour la vérifier.',
      cancelled: 'Sauvegarde annulée',
      failed: 'Sauvegarde impossible',
      done: 'Sauvegarde terminée',
      summary_one:
        '{{count, number}} note a été sauvegardée et vérifiée dans ce fichier :',
      summary_many:
        '{{count, number}} de notes ont été sauvegardées et vérifiées dans ce fichier :',
      summary_other:
        '{{count, number}} notes ont été sauvegardées et vérifiées dans ce fichier :',
      advice:
        'Copiez-le maintenant sur un ordinateur ou une clé USB. Une sauvegarde qui reste ici disparaît avec le téléphone.',
      lacksEdits:
        'Une modification qui n’a pas pu être enregistrée n’y figure pas.',
      leftOut: {
        note: 'Ignorée, car la note est endommagée sur ce téléphone',
        recording:
          'Sans son enregistrement, introuvable ou endommagé sur ce téléphone',
      },
      faults: {
        full: 'Il n’y a pas assez de place sur ce téléphone ou dans ce dossier. Libérez de l’espace et réessayez.',
        notebookDamaged:
          'Le fichier des notes de ce téléphone est endommagé : la sauvegarde serait incomplète. Gardez vos anciennes sauvegardes et exportez les notes qui s’ouvrent encore.',
        notReadBack:
          'Le fichier n’a pas pu être relu correctement et ne compte pas comme sauvegarde. Essayez un autre dossier.',
        lockClosed:
          'Le verrou doit être ouvert pour sauvegarder des notes verrouillées. Veuillez réessayer.',
        mustBeEncrypted:
          'Une sauvegarde de notes verrouillées nécessite une phrase secrète.',
        unknown:
          'Impossible d’écrire la sauvegarde. Réessayez ou choisissez un autre dossier.',
      },
    },
    restoring: {
      title: 'Ouvrir la sauvegarde',
      message: 'Saisissez la phrase secrète choisie pour cette sauvegarde.',
      wrongPassphrase:
        'Phrase secrète incorrecte. Elle n’ouvre pas cette sauvegarde.',
      confirmTitle: 'Restaurer cette sauvegarde ?',
      found_one: 'Elle date du {{date}} et contient {{count, number}} note.',
      found_many:
        'Elle date du {{date}} et contient {{count, number}} de notes.',
      found_other: 'Elle date du {{date}} et contient {{count, number}} notes.',
      promise:
        'Ce qui manque sur ce téléphone est ajouté. Aucune note n’est remplacée ni supprimée.',
      locked_one:
        '{{count, number}} note est verrouillée et sera protégée par le verrou de ce téléphone.',
      locked_many:
        '{{count, number}} de notes sont verrouillées et seront protégées par le verrou de ce téléphone.',
      locked_other:
        '{{count, number}} notes sont verrouillées et seront protégées par le verrou de ce téléphone.',
      lockedHereTitle: 'Le verrou doit être ouvert',
      lockedHere:
        'Une note de cette sauvegarde est verrouillée sur ce téléphone. Ouvrez le verrou pour poursuivre la restauration.',
      confirm: 'Restaurer',
      running: 'Restauration en cours',
      reading: 'Lecture de la sauvegarde. Gardez l’app ouverte.',
      merging: 'Ajout des notes.',
      cancelled: 'Restauration annulée. Rien n’a été modifié.',
      failed: 'Restauration impossible',
      unchanged: 'Rien n’a été modifié.',
      done_one: '{{count, number}} note restaurée',
      done_many: '{{count, number}} de notes restaurées',
      done_other: '{{count, number}} notes restaurées',
      nothingNew: 'Aucune nouvelle note',
      complete: 'Tout le contenu de la sauvegarde est sur ce téléphone.',
      known_one: '{{count, number}} note était déjà là.',
      known_many: '{{count, number}} de notes étaient déjà là.',
      known_other: '{{count, number}} notes étaient déjà là.',
      copies_one:
        '{{count, number}} note était différente sur ce téléphone : les deux versions ont été conservées.',
      copies_many:
        '{{count, number}} de notes étaient différentes sur ce téléphone : les deux versions de chacune ont été conservées.',
      copies_other:
        '{{count, number}} notes étaient différentes sur ce téléphone : les deux versions de chacune ont été conservées.',
      trashed_one:
        '{{count, number}} note est dans la corbeille, qui est activée.',
      trashed_many:
        '{{count, number}} de notes sont dans la corbeille, qui est activée.',
      trashed_other:
        '{{count, number}} notes sont dans la corbeille, qui est activée.',
      faults: {
        damaged:
          'Cette sauvegarde est endommagée. Essayez une autre copie ou une sauvegarde plus ancienne.',
        truncated:
          'Cette sauvegarde est incomplète : sa fin est manquante ou endommagée. Recopiez-la sur ce téléphone.',
        tooNew:
          'Cette sauvegarde provient d’une version plus récente de Privacy Notes. Mettez l’app à jour et réessayez.',
        foreign: 'Ce fichier n’est pas une sauvegarde Privacy Notes.',
        unsupported:
          'L’app ne prend pas en charge le chiffrement de ce fichier. Déchiffrez-le sur un ordinateur avec la commande age, puis choisissez le résultat.',
        full: 'Il n’y a pas assez de place sur ce téléphone. Libérez de l’espace et réessayez.',
        lockClosed:
          'Le verrou doit être ouvert pour restaurer des notes verrouillées. Veuillez réessayer.',
        unknown: 'Impossible de lire la sauvegarde. Veuillez réessayer.',
      },
    },
    passphrase: {
      label: 'Phrase secrète',
      repeat: 'Confirmer la phrase secrète',
      submit: 'Continuer',
      show: 'Afficher',
      hide: 'Masquer',
      missing: 'Saisissez une phrase secrète.',
      tooShort_one: 'Utilisez au moins {{count, number}} caractère.',
      tooShort_many: 'Utilisez au moins {{count, number}} de caractères.',
      tooShort_other: 'Utilisez au moins {{count, number}} caractères.',
      differs: 'Les phrases secrètes ne correspondent pas.',
    },
  },
  importing: {
    title: 'Restaurer ou importer',
    summary: 'Depuis une sauvegarde ou une autre app de notes',
    start: {
      title: 'Retrouvez vos notes ici',
      detail:
        'Choisissez une sauvegarde Privacy Notes, un export d’une autre app ou des fichiers texte. Vos notes actuelles restent telles quelles.',
      choose: 'Choisir des fichiers',
      files: 'Vos fichiers',
      apps: 'Depuis d’autres apps',
      limits:
        'Une importation accepte jusqu’à {{notes, number}} notes, dans des fichiers de {{gigabytes, number}} Go au plus, avec au maximum {{megabytes, number}} Mo de texte d’un seul tenant. Vos propres sauvegardes n’ont pas de limite.',
    },
    sources: {
      backup: {
        name: 'Privacy Notes',
        file: 'Une sauvegarde, chiffrée ou non',
      },
      text: {
        name: 'Texte et Markdown',
        file: 'Plusieurs fichiers, zippés ou non',
      },
      keep: {
        name: 'Google Keep',
        file: 'L’archive de Google Takeout',
      },
      evernote: {
        name: 'Evernote',
        file: 'Un fichier .enex par carnet',
      },
      simplenote: {
        name: 'Simplenote',
        file: 'Le zip exporté',
      },
      standardNotes: {
        name: 'Standard Notes',
        file: 'Une sauvegarde déchiffrée',
      },
      joplin: {
        name: 'Joplin',
        file: 'Un export .jex',
      },
      notally: {
        name: 'NotallyX',
        file: 'Une sauvegarde sans mot de passe',
      },
      quillpad: {
        name: 'Quillpad',
        file: 'Le zip de sauvegarde',
      },
      privacyFriendly: {
        name: 'Privacy Friendly Notes',
        file: 'Le zip de toutes les notes ou une sauvegarde non chiffrée',
      },
      fossify: {
        name: 'Fossify Notes',
        file: 'Le fichier .json exporté',
      },
    },
    reading: 'Lecture de vos fichiers',
    readingDetail: 'Rien n’est ajouté avant que vous ayez vu le résultat.',
    writing: 'Ajout de vos notes',
    found_one: '{{count, number}} nouvelle note trouvée',
    found_many: '{{count, number}} de nouvelles notes trouvées',
    found_other: '{{count, number}} nouvelles notes trouvées',
    foundDetail: 'Rien n’a encore été ajouté.',
    confirm_one: 'Importer {{count, number}} note',
    confirm_many: 'Importer {{count, number}} de notes',
    confirm_other: 'Importer {{count, number}} notes',
    imported_one: '{{count, number}} note importée',
    imported_many: '{{count, number}} de notes importées',
    imported_other: '{{count, number}} notes importées',
    importedDetail: 'Les fichiers choisis sont toujours à leur place.',
    showNotes: 'Voir les notes',
    chooseOthers: 'Choisir d’autres fichiers',
    nothingFound: 'Aucune note à importer',
    nothingFoundDetail: 'Rien n’a été ajouté. Les raisons figurent ci-dessous.',
    nothingNew: 'Rien de nouveau à importer',
    nothingNewDetail_one: 'Vous avez déjà cette note.',
    nothingNewDetail_many: 'Vous avez déjà ces {{count, number}} de notes.',
    nothingNewDetail_other: 'Vous avez déjà ces {{count, number}} notes.',
    failed: 'Rien n’a été importé',
    failures: {
      full: 'Il n’y a pas assez de place sur ce téléphone. Libérez de l’espace et réessayez.',
      unknown:
        'Un problème est survenu. Vos notes sont intactes. Veuillez réessayer.',
    },
    counts: {
      title: 'Notes',
      from: 'Depuis {{app}}',
      text: 'Notes texte',
      checklist: 'Listes',
      audio: 'Notes audio',
      trashed: 'Dont dans la corbeille',
      known: 'Déjà présentes, donc ignorées',
    },
    leftOut: 'Non importé',
    changed: 'Importé avec une modification',
    untitled: 'Note sans titre',
    more_one: 'Afficher {{count, number}} de plus',
    more_many: 'Afficher {{count, number}} de plus',
    more_other: 'Afficher {{count, number}} de plus',
    reasons: {
      attachment: 'Ici, les notes ne peuvent pas contenir de pièces jointes.',
      backupAmongOthers:
        'C’est une sauvegarde Privacy Notes. Choisissez-la seule pour la restaurer.',
      damaged:
        'Fichier endommagé ou incomplet. Exportez-le ou téléchargez-le à nouveau.',
      empty: 'Aucun contenu.',
      encryptedEvernote:
        'Texte chiffré dans une note. Retirez son chiffrement dans Evernote et exportez à nouveau.',
      encryptedJoplin:
        'Contenu chiffré. Saisissez votre mot de passe maître dans Joplin, laissez-le déchiffrer vos notes, puis réexportez un fichier .jex.',
      encryptedNotally:
        'Cette sauvegarde a un mot de passe. Retirez-le dans les paramètres de NotallyX et exportez à nouveau.',
      encryptedStandardNotes:
        'Cette sauvegarde est chiffrée. Dans Standard Notes, téléchargez plutôt une sauvegarde déchiffrée.',
      encryptedZip:
        'Ce zip a un mot de passe. Réexportez-le sans mot de passe.',
      fileTooLarge:
        'Plus de {{limit, number}} Go, compressé ou non. Exportez-le en plusieurs parties.',
      image: 'Ici, les notes ne peuvent pas contenir d’images.',
      linkedFile:
        'Son texte est dans un fichier à part sur l’ancien téléphone. Importez ce fichier.',
      missing: 'La pièce jointe ne fait pas partie des fichiers choisis.',
      noNotes: 'Aucune note n’y a été trouvée.',
      notText:
        'Une partie du fichier n’est pas du texte valide. Enregistrez-le en texte brut UTF-8 et réessayez.',
      packing:
        'Compression non prise en charge. Décompressez le zip et choisissez les fichiers qu’il contient.',
      recording:
        'Seuls les enregistrements AAC lisibles sur ce téléphone sont importés.',
      reminder:
        'Un rappel ou sa répétition n’a pas pu être conservé. Vérifiez le rappel de la note.',
      split: 'Trop long pour une seule note, donc réparti sur plusieurs.',
      textTooLarge:
        'Plus de {{limit, number}} Mo de texte d’un seul tenant. Divisez-le et réessayez.',
      tooManyNotes:
        'Il y a plus de {{limit, number}} notes. Importez-les en plusieurs fois.',
      trashed:
        'Dans la corbeille de l’autre app. Pour les importer aussi, activez « $t(settings.keepDeleted) » dans les paramètres.',
      unknown:
        'Ce type de fichier ne peut pas être importé. S’il s’agit d’une sauvegarde chiffrée, réexportez-la sans chiffrement.',
      unlocked:
        'Verrouillée ou masquée dans l’autre app, mais pas verrouillée ici.',
      unreadable:
        'Ouverture impossible. Enregistrez le fichier sur ce téléphone et choisissez-le à nouveau.',
    },
  },
  lock: {
    title: 'Verrou',
    summary: 'Chiffrez certaines notes avec une phrase secrète',
    on: 'Activé',
    off: 'Désactivé',
    locked: 'Verrouillée',
    lockNow: 'Verrouiller',
    closedNow: 'Le verrou est fermé',
    intro: {
      title: 'Gardez certaines notes pour vous',
      message:
        'Une note verrouillée est chiffrée sur ce téléphone et ne s’ouvre qu’avec votre phrase secrète ou votre code de récupération. Son titre reste visible.',
      action: 'Configurer le verrou',
    },
    setUp: {
      title: 'Choisissez une phrase secrète',
      message:
        'Elle ouvrira les notes verrouillées. Quatre mots sans rapport, ou plus, la rendent robuste.',
    },
    code: {
      title: 'Votre code de récupération',
      message:
        'Notez ce code et rangez-le à l’écart du téléphone. Il ouvre le verrou si vous oubliez votre phrase secrète et ne s’affiche qu’une fois.',
      warning:
        'Sans la phrase secrète ni ce code, personne ne peut ouvrir vos notes verrouillées.',
      done: 'Je l’ai noté',
    },
    open: {
      title: 'Saisissez votre phrase secrète',
      note: 'Cette note est verrouillée',
      app: 'Privacy Notes est verrouillée',
      beforeExport:
        'Le fichier contient vos notes : pour l’exporter, il faut votre phrase secrète ou votre code de récupération.',
      wrong: 'Phrase secrète incorrecte. Rien n’a été modifié.',
      keyDamaged:
        'La clé associée à cette phrase secrète est endommagée. Essayez votre code de récupération.',
      useCode: 'Utiliser le code de récupération',
    },
    recover: {
      label: 'Code de récupération',
      message:
        'Saisissez le code noté lors de la configuration du verrou. Les majuscules et les espaces n’ont pas d’importance.',
      length:
        'Un code de récupération compte {{length}} caractères. Vous en avez saisi {{typed}}.',
      wrong: 'Code de récupération incorrect. Rien n’a été modifié.',
      keyDamaged:
        'La clé associée à ce code est endommagée. Essayez votre phrase secrète.',
      usePassphrase: 'Utiliser la phrase secrète',
    },
    change: {
      action: 'Modifier la phrase secrète',
      title: 'Nouvelle phrase secrète',
      message:
        'Elle remplace l’ancienne. Votre code de récupération reste le même.',
      done: 'Phrase secrète modifiée',
    },
    newCode: {
      action: 'Nouveau code de récupération',
      question: 'Remplacer le code de récupération ?',
      message: 'L’ancien code ne fonctionnera plus. Prévoyez de quoi écrire.',
      confirm: 'Remplacer',
    },
    status: {
      heading: 'Notes verrouillées',
      open: 'Le verrou est ouvert',
      openDetail: 'Il se ferme après une minute en arrière-plan.',
      closed: 'Le verrou est fermé',
      closedDetail: 'Les notes verrouillées demandent votre phrase secrète.',
      count_one: '{{count, number}} note verrouillée',
      count_many: '{{count, number}} de notes verrouillées',
      count_other: '{{count, number}} notes verrouillées',
      countDetail:
        'Choisissez « Verrouiller la note » dans le menu d’une note. Son contenu est chiffré, mais pas son titre, sa catégorie ni ses dates.',
    },
    guard: {
      heading: 'Phrase secrète',
      label: 'Demander à chaque ouverture de l’app',
      detail:
        'Masque vos autres notes et les titres des rappels, sans les chiffrer.',
    },
    turnOff: {
      action: 'Désactiver le verrou',
      question: 'Désactiver le verrou ?',
      message:
        'Toutes les notes verrouillées, y compris dans les archives et la corbeille, seront stockées sans chiffrement.',
      confirm: 'Désactiver',
      done: 'Le verrou est désactivé',
      stillOn: 'Le verrou est toujours activé',
      damaged_one:
        'La note ci-dessous est endommagée et reste verrouillée. Supprimez-la définitivement pour désactiver le verrou. Toutes les autres sont déverrouillées.',
      damaged_many:
        'Les notes ci-dessous sont endommagées et restent verrouillées. Supprimez-les définitivement pour désactiver le verrou. Toutes les autres sont déverrouillées.',
      damaged_other:
        'Les notes ci-dessous sont endommagées et restent verrouillées. Supprimez-les définitivement pour désactiver le verrou. Toutes les autres sont déverrouillées.',
    },
    lock: {
      action_one: 'Verrouiller la note',
      action_many: 'Verrouiller les notes',
      action_other: 'Verrouiller les notes',
      progress: 'Verrouillage des notes',
      done_one: 'Note verrouillée. Son titre reste visible.',
      done_many:
        '{{count, number}} de notes verrouillées. Leurs titres restent visibles.',
      done_other:
        '{{count, number}} notes verrouillées. Leurs titres restent visibles.',
    },
    unlock: {
      action_one: 'Déverrouiller la note',
      action_many: 'Déverrouiller les notes',
      action_other: 'Déverrouiller les notes',
      progress: 'Déverrouillage des notes',
      done_one: 'Note déverrouillée. Elle n’est plus chiffrée.',
      done_many:
        '{{count, number}} de notes déverrouillées. Elles ne sont plus chiffrées.',
      done_other:
        '{{count, number}} notes déverrouillées. Elles ne sont plus chiffrées.',
    },
    damaged: {
      title: 'Cette note verrouillée est endommagée',
      message:
        'Son contenu chiffré a été modifié hors de l’app et est illisible. Rien n’a été écrasé. Une sauvegarde en contient peut-être une copie intacte.',
      toast: 'Une note verrouillée est endommagée et illisible.',
    },
  },
  startup: {
    crash: {
      title: 'Un problème est survenu',
      message:
        'Vos notes sont toujours sur ce téléphone, et aucun rapport n’a été envoyé.',
      reopen: 'Revenir à mes notes',
    },
    failed: {
      title: 'Impossible d’ouvrir vos notes',
      damaged:
        'Le fichier qui les contient est endommagé. Il a été laissé tel quel, et vous pouvez en exporter une copie pour le faire réparer.',
      tooNew:
        'Elles ont été enregistrées par une version plus récente de Privacy Notes et sont intactes. Mettez l’app à jour pour les ouvrir.',
      full: 'Le stockage de ce téléphone semble plein. Rien n’a été modifié. Libérez de l’espace et réessayez.',
      other: 'Rien n’a été modifié. Réessayez ou redémarrez le téléphone.',
      exportFile: 'Exporter le fichier',
      exported: 'Le fichier a été exporté.',
    },
  },
};
