export default {
  common: {
    back: 'Voltar',
    cancel: 'Cancelar',
    close: 'Fechar',
    delete: 'Excluir',
    loading: 'Carregando',
    moreOptions: 'Mais opções',
    ok: 'OK',
    openSettings: 'Abrir configurações',
    retry: 'Tentar de novo',
    save: 'Salvar',
    undo: 'Desfazer',
    redo: 'Refazer',
    yesterday: 'Ontem',
    uncategorised: 'Sem categoria',
    storageFull: 'Não foi possível salvar – armazenamento cheio',
    failed: 'Não deu certo. Tente novamente.',
    untitled: {
      text: 'Nota de texto sem título',
      checklist: 'Lista sem título',
      audio: 'Nota de áudio sem título',
      sketch: 'Desenho sem título',
    },
  },
  notes: {
    title: 'Notas',
    archive: 'Arquivadas',
    trash: 'Lixeira',
    search: 'Pesquisar notas',
    clearSearch: 'Limpar pesquisa',
    filter: 'Filtrar por categoria',
    all: 'Todas',
    select: 'Selecionar notas',
    selectOne: 'Selecionar',
    selectAll: 'Selecionar tudo',
    endSelection: 'Cancelar seleção',
    selected_one: '{{count, number}} selecionada',
    selected_many: '{{count, number}} selecionadas',
    selected_other: '{{count, number}} selecionadas',
    newNote: 'Nova nota',
    type: {
      text: 'Texto',
      checklist: 'Lista',
      audio: 'Áudio',
      sketch: 'Desenho',
    },
    new: {
      text: 'Nova nota de texto',
      checklist: 'Nova lista',
      audio: 'Nova nota de áudio',
      sketch: 'Novo desenho',
    },
    pinned: 'Fixada',
    reminder: 'Com lembrete',
    preview: {
      locked: 'Bloqueada',
      noText: 'Sem texto',
      noItems: 'Sem itens',
      noRecording: 'Sem gravação',
      progress: 'Feito: {{done, number}}/{{total, number}}',
      progressAndOpen: 'Feito: {{done, number}}/{{total, number}} · {{open}}',
      strokes_one: '{{count, number}} traço',
      strokes_many: '{{count, number}} de traços',
      strokes_other: '{{count, number}} traços',
    },
    empty: {
      notes: {
        title: 'Nenhuma nota ainda. Toque em + para criar uma.',
        message: 'Tudo o que você escreve fica neste celular.',
      },
      archive: {
        title: 'Nenhuma nota arquivada.',
        message:
          'Arquive uma nota para tirá-la da sua lista. O lembrete dela continua tocando.',
      },
      trash: {
        title: 'A lixeira está vazia.',
        message: 'As notas que você exclui ficam aqui por 30 dias.',
      },
    },
    emptyCategory: 'Nenhuma nota nesta categoria.',
    noMatch: 'Nenhuma nota corresponde a “{{search}}”.',
    searchAll: 'Pesquisar em todas as notas',
    archiveHits: 'Ver resultados em Arquivadas',
    trashHint:
      'As notas são excluídas definitivamente após 30 dias aqui. Restaure uma nota para abri-la.',
    unreadable: 'Não foi possível ler suas notas.',
  },
  categories: {
    title: 'Categorias',
    empty: 'Crie categorias para agrupar suas notas.',
    unreadable: 'Não foi possível ler suas categorias.',
    new: 'Nova categoria',
    edit: 'Editar categoria',
    choose: 'Mover para categoria',
    options: 'Opções de {{name}}',
    count_one: '{{count, number}} nota',
    count_many: '{{count, number}} de notas',
    count_other: '{{count, number}} notas',
    name: 'Nome',
    colour: 'Cor',
    colours: {
      red: 'Vermelho',
      orange: 'Laranja',
      gold: 'Dourado',
      green: 'Verde',
      teal: 'Turquesa',
      blue: 'Azul',
      purple: 'Roxo',
      grey: 'Cinza',
    },
    fault: {
      empty: 'Digite um nome.',
      tooLong: 'Use no máximo {{limit, number}} caracteres.',
      taken: 'Esse nome já está em uso.',
    },
    deleteTitle: 'Excluir “{{name}}”?',
    deleteMessage: 'As notas dela são mantidas e vão para “Sem categoria”.',
  },
  settings: {
    title: 'Configurações',
    notes: 'Notas',
    sort: 'Ordem padrão',
    sortBy: {
      modified: 'Data de edição',
      created: 'Data de criação',
      title: 'Título',
    },
    checkedToBottom: 'Itens marcados no fim',
    confirmDelete: 'Confirmar antes de excluir',
    keepDeleted: 'Manter notas excluídas por 30 dias',
    privacy: 'Privacidade',
    promise: 'Sem anúncios. Sem rastreamento.',
    promiseDetail: 'Todos os dados ficam neste aparelho.',
    permissions: {
      title: 'Permissões',
      summary: 'O que é usado e por quê',
      asked: 'Pedidas quando você precisa',
      android: 'Para lembretes no Android',
      never: 'Nunca usadas',
      RECORD_AUDIO: {
        name: 'Microfone',
        why: 'Grava notas de áudio. Pedido na primeira vez que você toca em “Gravar”.',
      },
      POST_NOTIFICATIONS: {
        name: 'Notificações',
        why: 'Mostram seus lembretes. Pedidas na primeira vez que você salva um.',
      },
      folder: {
        name: 'Acesso a pastas',
        why: 'Salva os arquivos que você exporta, só na pasta escolhida. Pedido todas as vezes.',
      },
      SCHEDULE_EXACT_ALARM: {
        name: 'Alarmes e lembretes',
        why: 'Faz o lembrete tocar no minuto certo. Sem essa permissão, ele pode atrasar.',
      },
      RECEIVE_BOOT_COMPLETED: {
        name: 'Executar na inicialização',
        why: 'Reagenda seus lembretes depois que o celular reinicia.',
      },
      WAKE_LOCK: {
        name: 'Manter ativo',
        why: 'Ativa o celular só pelo tempo de mostrar um lembrete.',
      },
      network: {
        name: 'Internet, localização, contatos e câmera',
        why: 'O app nunca acessa a internet nem pede nenhuma dessas permissões.',
      },
      cloud: {
        name: 'Backup na nuvem e transferência entre aparelhos',
        why: 'Suas notas ficam fora do backup na nuvem do celular e das transferências para um novo. Salve sua própria cópia antes de trocar de celular ou remover o app.',
      },
    },
  },
  actions: {
    pin: 'Fixar',
    unpin: 'Desafixar',
    archive: 'Arquivar',
    unarchive: 'Desarquivar',
    duplicate: 'Duplicar',
    share: 'Compartilhar',
    move: 'Mover para categoria',
    export: 'Exportar',
    restore: 'Restaurar',
    deleteForever: 'Excluir definitivamente',
    emptyTrash: 'Esvaziar lixeira',
    emptyNote: 'Primeiro, adicione um título ou algum conteúdo.',
    copyTitle: '{{title}} (cópia)',
    duplicated: 'Nota duplicada',
    pinned_one: '{{count, number}} nota fixada',
    pinned_many: '{{count, number}} de notas fixadas',
    pinned_other: '{{count, number}} notas fixadas',
    unpinned_one: '{{count, number}} nota desafixada',
    unpinned_many: '{{count, number}} de notas desafixadas',
    unpinned_other: '{{count, number}} notas desafixadas',
    archived_one: '{{count, number}} nota arquivada',
    archived_many: '{{count, number}} de notas arquivadas',
    archived_other: '{{count, number}} notas arquivadas',
    unarchived_one: '{{count, number}} nota desarquivada',
    unarchived_many: '{{count, number}} de notas desarquivadas',
    unarchived_other: '{{count, number}} notas desarquivadas',
    moved_one: '{{count, number}} nota movida',
    moved_many: '{{count, number}} de notas movidas',
    moved_other: '{{count, number}} notas movidas',
    restored_one: '{{count, number}} nota restaurada',
    restored_many: '{{count, number}} de notas restauradas',
    restored_other: '{{count, number}} notas restauradas',
    trashed_one: '{{count, number}} nota movida para a lixeira',
    trashed_many: '{{count, number}} de notas movidas para a lixeira',
    trashed_other: '{{count, number}} notas movidas para a lixeira',
    deleted_one: '{{count, number}} nota excluída',
    deleted_many: '{{count, number}} de notas excluídas',
    deleted_other: '{{count, number}} notas excluídas',
    deleteTitle_one: 'Excluir {{count, number}} nota?',
    deleteTitle_many: 'Excluir {{count, number}} de notas?',
    deleteTitle_other: 'Excluir {{count, number}} notas?',
    deleteFinal: 'Não é possível desfazer essa ação.',
    deleteToTrash: 'As notas excluídas ficam na lixeira por 30 dias.',
    emptyTrashTitle: 'Esvaziar a lixeira?',
    stopKeepingTitle: 'Parar de manter notas excluídas?',
    emptyTrashMessage_one:
      '{{count, number}} nota da lixeira será excluída definitivamente.',
    emptyTrashMessage_many:
      '{{count, number}} de notas da lixeira serão excluídas definitivamente.',
    emptyTrashMessage_other:
      '{{count, number}} notas da lixeira serão excluídas definitivamente.',
  },
  editor: {
    title: 'Título',
    text: 'Texto da nota',
    textPlaceholder: 'Comece a escrever',
    category: 'Categoria: {{name}}',
    status: {
      pending: 'Salvando…',
      saved: 'Salva',
      failed: 'Não salva',
    },
    saveFailed:
      'Não foi possível salvar – suas alterações são mantidas enquanto o app estiver aberto',
    unlisted: 'Mantida só enquanto o app estiver aberto',
    missing: 'A nota não existe mais',
    unreadable: 'Não foi possível abrir esta nota',
    unreadableHint: 'Nada nela foi alterado.',
    didNotFit: {
      title_one:
        'Um título pode ter até {{limit, number}} caracteres. {{count, number}} caractere não coube.',
      title_many:
        'Um título pode ter até {{limit, number}} caracteres. Os últimos {{count, number}} que você adicionou não couberam.',
      title_other:
        'Um título pode ter até {{limit, number}} caracteres. Os últimos {{count, number}} que você adicionou não couberam.',
      text_one:
        'Uma nota pode ter até {{limit, number}} caracteres. {{count, number}} caractere não coube.',
      text_many:
        'Uma nota pode ter até {{limit, number}} caracteres. Os últimos {{count, number}} que você adicionou não couberam.',
      text_other:
        'Uma nota pode ter até {{limit, number}} caracteres. Os últimos {{count, number}} que você adicionou não couberam.',
      itemText_one:
        'Um item pode ter até {{limit, number}} caracteres. {{count, number}} caractere não coube.',
      itemText_many:
        'Um item pode ter até {{limit, number}} caracteres. Os últimos {{count, number}} que você adicionou não couberam.',
      itemText_other:
        'Um item pode ter até {{limit, number}} caracteres. Os últimos {{count, number}} que você adicionou não couberam.',
    },
  },
  checklist: {
    add: 'Adicionar item',
    itemText: 'Texto do item',
    emptyItem: 'Item vazio',
    progress: 'Feito: {{done, number}}/{{total, number}}',
    progressBar: 'Progresso',
    reorder: 'Reordenar {{item}}',
    moveUp: 'Mover para cima',
    moveDown: 'Mover para baixo',
    deleteItem: 'Excluir item',
    uncheckAll: 'Desmarcar tudo',
    deleteChecked: 'Excluir marcados',
    deleted_one: '{{count, number}} item excluído',
    deleted_many: '{{count, number}} de itens excluídos',
    deleted_other: '{{count, number}} itens excluídos',
    unchecked_one: '{{count, number}} item desmarcado',
    unchecked_many: '{{count, number}} de itens desmarcados',
    unchecked_other: '{{count, number}} itens desmarcados',
    tooLateToUndo: 'Não é mais possível desfazer.',
    notAdded: {
      tooManyItems:
        'Nada foi adicionado. Uma lista pode ter até {{limit, number}} itens, e seriam {{total, number}}.',
      itemTooLong:
        'Nada foi adicionado. Um item pode ter até {{limit, number}} caracteres, e a linha “{{start}}…” tem {{total, number}}.',
    },
  },
  tools: {
    words_one: '{{count, number}} palavra',
    words_many: '{{count, number}} de palavras',
    words_other: '{{count, number}} palavras',
    nothingToShare: 'Ainda não há texto para compartilhar.',
    find: {
      open: 'Pesquisar na nota',
      close: 'Fechar pesquisa',
      next: 'Próximo resultado',
      previous: 'Resultado anterior',
      position: '{{position, number}} de {{total, number}}',
      none: 'Sem resultados',
    },
    convert: {
      toChecklist: 'Converter em lista',
      toText: 'Converter em texto',
    },
    notConverted: {
      tooManyItems:
        'Não é possível converter. Uma lista pode ter até {{limit, number}} itens, e seriam {{total, number}}.',
      itemTooLong:
        'Não é possível converter. Um item pode ter até {{limit, number}} caracteres, e a linha “{{start}}…” tem {{total, number}}.',
      textTooLong:
        'Não é possível converter. Uma nota de texto pode ter até {{limit, number}} caracteres, e seriam {{total, number}}.',
    },
    previous: {
      title: 'Versão anterior',
      edited: 'Última edição: {{when}}',
      none: 'Ainda não há versão anterior. Quando você voltar e alterar esta nota, o estado anterior ficará aqui por uma semana.',
      unreadable: 'Não foi possível ler a versão anterior',
      restore: 'Restaurar',
      restored: 'Versão anterior restaurada',
      discard: 'Descartar',
      discardTitle: 'Descartar a versão anterior?',
      discardMessage:
        'Ela não poderá ser recuperada. A nota fica como está agora.',
      discarded: 'Versão anterior descartada',
    },
  },
  export: {
    running: 'Exportando notas',
    progress: '{{done, number}} de {{total, number}}',
    done_one: '{{count, number}} nota exportada',
    done_many: '{{count, number}} de notas exportadas',
    done_other: '{{count, number}} notas exportadas',
    stopped_one: 'Exportação interrompida após {{count, number}} nota',
    stopped_many: 'Exportação interrompida após {{count, number}} de notas',
    stopped_other: 'Exportação interrompida após {{count, number}} notas',
    noAccess: 'Exportação cancelada – sem acesso à pasta.',
    leftOut_one: '{{count, number}} nota não foi exportada',
    leftOut_many: '{{count, number}} de notas não foram exportadas',
    leftOut_other: '{{count, number}} notas não foram exportadas',
    unknownNote: 'Nota desconhecida',
    reasons: {
      full: 'Não há mais espaço nessa pasta',
      unreadable: 'Não foi possível ler',
      unwritable: 'Não foi possível salvar – tente outra pasta',
      noRecording: 'Ignorada – sem gravação',
      locked: 'Ignorada – bloqueada',
      deleted: 'Ignorada – excluída nesse meio-tempo',
    },
  },
  sketch: {
    canvas: 'Área de desenho',
    canvasHint: 'Desenhe com um dedo. Mova e amplie a página com dois.',
    colour: 'Cor da caneta',
    colours: {
      black: 'Preto',
      red: 'Vermelho',
      orange: 'Laranja',
      green: 'Verde',
      blue: 'Azul',
      purple: 'Roxo',
    },
    width: 'Espessura do traço',
    widths: {
      thin: 'Fino',
      medium: 'Médio',
      thick: 'Grosso',
    },
    eraser: 'Borracha',
    fit: 'Ajustar página',
    view: {
      zoomIn: 'Aumentar zoom',
      zoomOut: 'Diminuir zoom',
      left: 'Rolar para a esquerda',
      right: 'Rolar para a direita',
      up: 'Rolar para cima',
      down: 'Rolar para baixo',
    },
    clear: 'Limpar',
    clearTitle: 'Limpar o desenho?',
    clearMessage:
      'Todos os traços serão removidos. Você pode desfazer enquanto não sair da nota.',
    full: 'Este desenho está cheio, então o traço não foi adicionado. Comece outro para continuar.',
  },
  audio: {
    record: 'Gravar',
    stop: 'Parar',
    pause: 'Pausar',
    resume: 'Retomar',
    play: 'Reproduzir',
    position: 'Posição da reprodução',
    positionOf: '{{position}} de {{duration}}',
    skipBack_one: 'Voltar {{count, number}} segundo',
    skipBack_many: 'Voltar {{count, number}} de segundos',
    skipBack_other: 'Voltar {{count, number}} segundos',
    skipForward_one: 'Avançar {{count, number}} segundo',
    skipForward_many: 'Avançar {{count, number}} de segundos',
    skipForward_other: 'Avançar {{count, number}} segundos',
    speed: '{{speed}}×',
    speedName: 'Velocidade {{speed}}×',
    phase: {
      idle: 'Toque no microfone para gravar',
      starting: 'Iniciando…',
      recording: 'Gravando',
      paused: 'Em pausa',
      saving: 'Finalizando…',
    },
    rerecord: {
      action: 'Regravar',
      title: 'Substituir esta gravação?',
      message: 'Ela será excluída quando a nova for salva.',
    },
    refusal: {
      microphone:
        'O acesso ao microfone está desativado. Não é possível gravar notas de áudio.',
      busy: 'Uma ligação ou outro app está usando o microfone. Tente novamente quando terminar.',
      storage:
        'Não há armazenamento suficiente para gravar. Libere espaço e tente novamente.',
      failed: 'Não foi possível iniciar a gravação. Tente novamente.',
    },
    fault: {
      missing:
        'O arquivo desta gravação não foi encontrado. Você pode gravar outra no lugar.',
      unplayable:
        'Este celular não reproduz esta gravação. Você pode exportá-la e tentar em outro player.',
      busy: 'Uma ligação ou outro app está usando o alto-falante. Tente novamente quando terminar.',
    },
    stopped: {
      title: 'Gravação interrompida',
      limitToast: 'A gravação parou no limite de {{minutes, number}} minutos',
      limit:
        'Uma gravação pode durar até {{minutes, number}} minutos. Ela foi salva por inteiro.',
      background:
        'O Privacy Notes só grava enquanto está na tela. O que você gravou até então foi salvo.',
      call: 'Uma ligação ou outro app a interrompeu. O que você gravou até então foi salvo.',
      storage:
        'O armazenamento está quase cheio. O que você gravou até então foi salvo.',
      left: 'A gravação parou quando você saiu da nota e foi salva',
      goOn: 'Continuar em outra nota',
      goOnShort: 'Gravar mais',
    },
    failed: {
      title: 'Não foi possível salvar a gravação',
      message:
        'O celular não terminou de salvá-la. Se a nota tinha outra gravação, ela continua intacta.',
    },
    unfinished: {
      title: 'Não foi possível recuperar a gravação',
      message:
        'O Privacy Notes foi fechado antes do fim de uma gravação. Se a nota tinha outra, ela continua intacta.',
    },
    recovered: {
      title_one: 'Gravação recuperada',
      title_many: 'Gravações recuperadas',
      title_other: 'Gravações recuperadas',
      message_one:
        'Uma gravação que não tinha sido salva agora está nas suas notas.',
      message_many:
        '{{count, number}} de gravações que não tinham sido salvas agora estão nas suas notas.',
      message_other:
        '{{count, number}} gravações que não tinham sido salvas agora estão nas suas notas.',
      show: 'Ver',
    },
    recoveredTitle: 'Gravação recuperada',
  },
  reminders: {
    title: 'Lembrete',
    needsContent: 'Primeiro, adicione um título ou algum conteúdo.',
    needsSaving: 'Você poderá criar um lembrete quando esta nota for salva.',
    date: 'Data',
    time: 'Hora',
    repeat: 'Repetir',
    frequency: {
      never: 'Nunca',
      daily: 'Todo dia',
      weekly: 'Toda semana',
      monthly: 'Todo mês',
      yearly: 'Todo ano',
    },
    quick: {
      inAnHour: 'Em 1 hora',
      thisEvening: 'Hoje à noite',
      tomorrow: 'Amanhã',
    },
    remove: 'Remover lembrete',
    removed: 'Lembrete removido',
    set: 'Lembrete definido para {{when}}',
    snoozed: 'Adiado até {{when}}',
    tooSoon:
      'Escolha um horário pelo menos 1 minuto à frente. O mais próximo é {{when}}.',
    denied: 'As notificações estão desativadas. Os lembretes não podem tocar.',
    inexact:
      'Os lembretes podem atrasar até uma hora. Ative “Alarmes e lembretes” para que toquem na hora certa.',
    makePunctual: 'Tocar na hora',
    noteGone: 'A nota não existe mais',
    notification: {
      hidden: 'Você tem um lembrete',
      snooze: 'Adiar {{minutes, number}} min',
    },
    list: {
      title: 'Lembretes',
      upcoming: 'Próximos',
      passed: 'Recentes',
      repeating: '{{when}} · {{frequency}}',
      change: 'Alterar o lembrete de {{title}}',
      turnOn: 'Ativar',
      empty: 'Nenhum lembrete ainda.',
      emptyHint: 'Abra uma nota e toque no sino para criar um.',
      unreadable: 'Não foi possível ler seus lembretes.',
    },
  },
  capture: {
    unknownLink: 'O Privacy Notes não pode abrir esse link.',
    noText: 'Não havia texto para salvar. Compartilhe texto, não um arquivo.',
    tooLong: 'Esse texto é longo demais para uma nota',
    tooLongHint:
      'Ele tem {{length}} caracteres, e uma nota comporta {{limit}}. Nada foi salvo. Compartilhe em partes menores.',
  },
  backup: {
    section: 'Backup',
    backUp: 'Fazer backup',
    never:
      'Nenhum backup ainda. Se perder este celular, você perde suas notas.',
    last: 'Último backup: {{date}}',
    hint: {
      never: 'Suas notas estão só neste celular.',
      since: 'Suas notas mudaram desde o último backup ({{date}}).',
      dismiss: 'Agora não',
    },
    making: {
      title: 'Proteja seu backup',
      message:
        'Você vai precisar desta frase secreta para restaurar o backup. Ninguém pode redefini-la, então anote-a. Várias palavras sem relação formam uma frase forte.',
      messageWithLocked:
        'Você vai precisar desta frase secreta para restaurar o backup, e só ela protege as notas bloqueadas dentro dele. Ninguém pode redefini-la, então anote-a. Várias palavras sem relação formam uma frase forte.',
      plain: 'Fazer backup sem criptografia',
      plainTitle: 'Fazer backup sem criptografia?',
      plainMessage:
        'Quem tiver o arquivo poderá ler todas as notas e ouvir todas as gravações nele.',
      plainConfirm: 'Não criptografar',
      noFolder: 'Backup cancelado – sem acesso à pasta.',
      running: 'Fazendo backup',
      writing: 'Copiando suas notas. Mantenha o app aberto.',
      checking: 'Lendo o backup para verificá-lo.',
      cancelled: 'Backup cancelado',
      failed: 'Não foi possível fazer backup',
      done: 'Backup salvo',
      summary_one:
        '{{count, number}} nota foi salva e verificada neste arquivo:',
      summary_many:
        '{{count, number}} de notas foram salvas e verificadas neste arquivo:',
      summary_other:
        '{{count, number}} notas foram salvas e verificadas neste arquivo:',
      advice:
        'Agora copie-o para um computador ou pen drive. Um backup que fica aqui se perde junto com o celular.',
      lacksEdits: 'Ele não inclui uma alteração que não pôde ser salva.',
      leftOut: {
        note: 'Ficou de fora porque a nota está danificada neste celular',
        recording:
          'Sem a gravação, que está ausente ou danificada neste celular',
      },
      faults: {
        full: 'Não há armazenamento suficiente neste celular ou nessa pasta. Libere espaço e tente novamente.',
        notebookDamaged:
          'O arquivo de notas deste celular está danificado, e o backup ficaria incompleto. Guarde seus backups antigos e exporte as notas que ainda abrem.',
        notReadBack:
          'O arquivo não passou na verificação, então não vale como backup. Tente outra pasta.',
        lockClosed:
          'Para fazer backup de notas bloqueadas, o bloqueio precisa estar aberto. Tente novamente.',
        mustBeEncrypted:
          'Um backup de notas bloqueadas precisa de uma frase secreta.',
        unknown:
          'Não foi possível salvar o backup. Tente novamente ou escolha outra pasta.',
      },
    },
    restoring: {
      title: 'Abrir o backup',
      message: 'Digite a frase secreta que você escolheu para este backup.',
      wrongPassphrase: 'Frase secreta incorreta. Ela não abre este backup.',
      confirmTitle: 'Restaurar este backup?',
      found_one: 'Ele foi feito em {{date}} e contém {{count, number}} nota.',
      found_many:
        'Ele foi feito em {{date}} e contém {{count, number}} de notas.',
      found_other:
        'Ele foi feito em {{date}} e contém {{count, number}} notas.',
      promise:
        'O que falta neste celular é adicionado. Nenhuma nota é substituída ou excluída.',
      locked_one:
        '{{count, number}} nota está bloqueada e ficará sob o bloqueio de notas deste celular.',
      locked_many:
        '{{count, number}} de notas estão bloqueadas e ficarão sob o bloqueio de notas deste celular.',
      locked_other:
        '{{count, number}} notas estão bloqueadas e ficarão sob o bloqueio de notas deste celular.',
      lockedHereTitle: 'É preciso abrir o bloqueio',
      lockedHere:
        'Uma nota deste backup está bloqueada neste celular. Abra o bloqueio para continuar a restauração.',
      confirm: 'Restaurar',
      running: 'Restaurando',
      reading: 'Lendo o backup. Mantenha o app aberto.',
      merging: 'Adicionando as notas.',
      cancelled: 'Restauração cancelada. Nada foi alterado.',
      failed: 'Não foi possível restaurar',
      unchanged: 'Nada foi alterado.',
      done_one: '{{count, number}} nota restaurada',
      done_many: '{{count, number}} de notas restauradas',
      done_other: '{{count, number}} notas restauradas',
      nothingNew: 'Nenhuma nota nova',
      complete: 'Tudo o que há no backup está neste celular.',
      known_one: '{{count, number}} nota já estava aqui.',
      known_many: '{{count, number}} de notas já estavam aqui.',
      known_other: '{{count, number}} notas já estavam aqui.',
      copies_one:
        '{{count, number}} nota estava diferente neste celular, então as duas versões foram mantidas.',
      copies_many:
        '{{count, number}} de notas estavam diferentes neste celular, então as duas versões de cada uma foram mantidas.',
      copies_other:
        '{{count, number}} notas estavam diferentes neste celular, então as duas versões de cada uma foram mantidas.',
      trashed_one: '{{count, number}} nota está na lixeira, que está ativada.',
      trashed_many:
        '{{count, number}} de notas estão na lixeira, que está ativada.',
      trashed_other:
        '{{count, number}} notas estão na lixeira, que está ativada.',
      faults: {
        damaged:
          'Este backup está danificado. Tente outra cópia dele ou um backup mais antigo.',
        truncated:
          'Este backup está incompleto: o final está ausente ou danificado. Copie-o de novo para este celular.',
        tooNew:
          'Este backup foi feito por uma versão mais recente do Privacy Notes. Atualize o app e tente novamente.',
        foreign: 'Este arquivo não é um backup do Privacy Notes.',
        unsupported:
          'O app não abre a criptografia deste arquivo. Descriptografe-o em um computador com o comando age e escolha o resultado.',
        full: 'Não há armazenamento suficiente neste celular. Libere espaço e tente novamente.',
        lockClosed:
          'Para restaurar notas bloqueadas, o bloqueio precisa estar aberto. Tente novamente.',
        unknown: 'Não foi possível ler o backup. Tente novamente.',
      },
    },
    passphrase: {
      label: 'Frase secreta',
      repeat: 'Repita a frase secreta',
      submit: 'Continuar',
      show: 'Mostrar',
      hide: 'Ocultar',
      missing: 'Digite uma frase secreta.',
      tooShort_one: 'Use pelo menos {{count, number}} caractere.',
      tooShort_many: 'Use pelo menos {{count, number}} de caracteres.',
      tooShort_other: 'Use pelo menos {{count, number}} caracteres.',
      differs: 'As frases secretas não coincidem.',
    },
  },
  importing: {
    title: 'Restaurar ou importar',
    summary: 'De um backup ou de outro app de notas',
    start: {
      title: 'Traga suas notas',
      detail:
        'Escolha um backup do Privacy Notes, uma exportação de outro app ou arquivos de texto. As notas que você já tem ficam como estão.',
      choose: 'Escolher arquivos',
      files: 'Seus arquivos',
      apps: 'De outros apps',
      limits:
        'Uma importação aceita até {{notes, number}} notas, de arquivos de até {{gigabytes, number}} GB com no máximo {{megabytes, number}} MB de texto em cada parte. Seus próprios backups não têm limite.',
    },
    sources: {
      backup: {
        name: 'Privacy Notes',
        file: 'Um backup, criptografado ou não',
      },
      text: {
        name: 'Texto e Markdown',
        file: 'Vários arquivos, soltos ou em um zip',
      },
      keep: {
        name: 'Google Keep',
        file: 'O arquivo do Google Takeout',
      },
      evernote: {
        name: 'Evernote',
        file: 'Um arquivo .enex por caderno',
      },
      simplenote: {
        name: 'Simplenote',
        file: 'O zip exportado',
      },
      standardNotes: {
        name: 'Standard Notes',
        file: 'Um backup descriptografado',
      },
      joplin: {
        name: 'Joplin',
        file: 'Uma exportação .jex',
      },
      notally: {
        name: 'NotallyX',
        file: 'Um backup sem senha',
      },
      quillpad: {
        name: 'Quillpad',
        file: 'O zip do backup',
      },
      privacyFriendly: {
        name: 'Privacy Friendly Notes',
        file: 'O zip com todas as notas ou um backup sem criptografia',
      },
      fossify: {
        name: 'Fossify Notes',
        file: 'O arquivo .json exportado',
      },
    },
    reading: 'Lendo seus arquivos',
    readingDetail: 'Nada é adicionado antes de você ver o que foi encontrado.',
    writing: 'Adicionando suas notas',
    found_one: '{{count, number}} nota nova encontrada',
    found_many: '{{count, number}} de notas novas encontradas',
    found_other: '{{count, number}} notas novas encontradas',
    foundDetail: 'Nada foi adicionado ainda.',
    confirm_one: 'Importar {{count, number}} nota',
    confirm_many: 'Importar {{count, number}} de notas',
    confirm_other: 'Importar {{count, number}} notas',
    imported_one: '{{count, number}} nota importada',
    imported_many: '{{count, number}} de notas importadas',
    imported_other: '{{count, number}} notas importadas',
    importedDetail: 'Os arquivos que você escolheu continuam onde estavam.',
    showNotes: 'Ver notas',
    chooseOthers: 'Escolher outros arquivos',
    nothingFound: 'Nenhuma nota para importar',
    nothingFoundDetail: 'Nada foi adicionado. Os motivos estão abaixo.',
    nothingNew: 'Nada de novo para importar',
    nothingNewDetail_one: 'Você já tem esta nota.',
    nothingNewDetail_many: 'Você já tem estas {{count, number}} de notas.',
    nothingNewDetail_other: 'Você já tem estas {{count, number}} notas.',
    failed: 'Nada foi importado',
    failures: {
      full: 'Não há armazenamento suficiente neste celular. Libere espaço e tente novamente.',
      unknown:
        'Algo deu errado. Suas notas continuam como estavam. Tente novamente.',
    },
    counts: {
      title: 'Notas',
      from: 'Do {{app}}',
      text: 'Notas de texto',
      checklist: 'Listas',
      audio: 'Notas de áudio',
      trashed: 'Dessas, na lixeira',
      known: 'Ignoradas por já estarem aqui',
    },
    leftOut: 'Não importado',
    changed: 'Importado com alteração',
    untitled: 'Nota sem título',
    more_one: 'Mostrar mais {{count, number}}',
    more_many: 'Mostrar mais {{count, number}}',
    more_other: 'Mostrar mais {{count, number}}',
    reasons: {
      attachment: 'Aqui as notas não aceitam anexos.',
      backupAmongOthers:
        'Este é um backup do Privacy Notes. Escolha só ele para restaurá-lo.',
      damaged: 'Arquivo danificado ou incompleto. Exporte ou baixe de novo.',
      empty: 'Não há conteúdo.',
      encryptedEvernote:
        'Texto criptografado em uma nota. Remova a criptografia no Evernote e exporte de novo.',
      encryptedJoplin:
        'Conteúdo criptografado. Digite sua senha mestra no Joplin, espere as notas serem descriptografadas e exporte outro arquivo .jex.',
      encryptedNotally:
        'Este backup tem senha. Remova-a nas configurações do NotallyX e exporte de novo.',
      encryptedStandardNotes:
        'Este backup está criptografado. No Standard Notes, baixe um backup descriptografado.',
      encryptedZip: 'Este zip tem senha. Exporte-o de novo sem ela.',
      fileTooLarge:
        'Tem mais de {{limit, number}} GB, compactado ou não. Exporte em partes menores.',
      image: 'Aqui as notas não aceitam imagens.',
      linkedFile:
        'O texto está em um arquivo separado no celular antigo. Importe esse arquivo.',
      missing: 'O anexo não está entre os arquivos que você escolheu.',
      noNotes: 'Nenhuma nota foi encontrada.',
      notText:
        'Parte do arquivo não é texto válido. Salve-o como texto simples em UTF-8 e tente novamente.',
      packing:
        'Compactação não compatível. Extraia o zip e escolha os arquivos dentro dele.',
      recording:
        'Só são importadas gravações AAC que este celular consegue reproduzir.',
      reminder:
        'Não foi possível manter um lembrete ou sua repetição. Confira o lembrete da nota.',
      split: 'Texto longo demais para uma nota, por isso dividido em várias.',
      textTooLarge:
        'Mais de {{limit, number}} MB de texto em um só bloco. Divida-o e tente novamente.',
      tooManyNotes:
        'Há mais de {{limit, number}} notas. Importe-as em partes menores.',
      trashed:
        'Na lixeira do outro app. Para importá-las também, ative “$t(settings.keepDeleted)” nas Configurações.',
      unknown:
        'Não é possível importar esse tipo de arquivo. Se for um backup criptografado, exporte-o de novo sem criptografia.',
      unlocked: 'Bloqueada ou oculta no outro app, mas não bloqueada aqui.',
      unreadable:
        'Não foi possível abrir. Salve o arquivo neste celular e escolha-o de novo.',
    },
  },
  lock: {
    title: 'Bloqueio',
    summary: 'Criptografe as notas que quiser com uma frase secreta',
    on: 'Ativado',
    off: 'Desativado',
    locked: 'Bloqueada',
    lockNow: 'Bloquear agora',
    closedNow: 'O bloqueio está fechado',
    intro: {
      title: 'Notas só para você',
      message:
        'Uma nota bloqueada é criptografada neste celular e só abre com sua frase secreta ou seu código de recuperação. O título continua visível.',
      action: 'Configurar o bloqueio',
    },
    setUp: {
      title: 'Escolha uma frase secreta',
      message:
        'As notas bloqueadas vão abrir com esta frase. Quatro ou mais palavras sem relação formam uma frase forte.',
    },
    code: {
      title: 'Seu código de recuperação',
      message:
        'Anote este código e guarde-o longe do celular. Ele abre o bloqueio se você esquecer a frase secreta e só é mostrado uma vez.',
      warning:
        'Sem a frase secreta nem este código, ninguém consegue abrir suas notas bloqueadas.',
      done: 'Já anotei',
    },
    open: {
      title: 'Digite sua frase secreta',
      note: 'Esta nota está bloqueada',
      app: 'O Privacy Notes está bloqueado',
      beforeExport:
        'O arquivo contém suas notas, por isso a exportação exige sua frase secreta ou seu código de recuperação.',
      wrong: 'Frase secreta incorreta. Nada foi alterado.',
      keyDamaged:
        'A chave associada a esta frase secreta está danificada. Tente seu código de recuperação.',
      useCode: 'Usar o código de recuperação',
    },
    recover: {
      label: 'Código de recuperação',
      message:
        'Digite o código que você anotou ao configurar o bloqueio. Maiúsculas e espaços não fazem diferença.',
      length:
        'Um código de recuperação tem {{length}} caracteres. Você digitou {{typed}}.',
      wrong: 'Código de recuperação incorreto. Nada foi alterado.',
      keyDamaged:
        'A chave associada a este código está danificada. Tente sua frase secreta.',
      usePassphrase: 'Usar a frase secreta',
    },
    change: {
      action: 'Alterar frase secreta',
      title: 'Escolha uma nova frase secreta',
      message:
        'Ela substitui a antiga. Seu código de recuperação continua o mesmo.',
      done: 'Frase secreta alterada',
    },
    newCode: {
      action: 'Novo código de recuperação',
      question: 'Substituir o código de recuperação?',
      message:
        'O código antigo vai deixar de funcionar. Tenha papel e caneta à mão.',
      confirm: 'Substituir',
    },
    status: {
      heading: 'Notas bloqueadas',
      open: 'O bloqueio está aberto',
      openDetail: 'Ele fecha após um minuto em segundo plano.',
      closed: 'O bloqueio está fechado',
      closedDetail: 'As notas bloqueadas pedem sua frase secreta.',
      count_one: '{{count, number}} nota bloqueada',
      count_many: '{{count, number}} de notas bloqueadas',
      count_other: '{{count, number}} notas bloqueadas',
      countDetail:
        'Escolha “Bloquear nota” no menu de uma nota. O conteúdo é criptografado, mas o título, a categoria e as datas não.',
    },
    guard: {
      heading: 'Frase secreta',
      label: 'Pedir sempre que o app abrir',
      detail:
        'Oculta suas outras notas e os títulos dos lembretes, mas não os criptografa.',
    },
    turnOff: {
      action: 'Desativar o bloqueio',
      question: 'Desativar o bloqueio?',
      message:
        'Todas as notas bloqueadas, inclusive as arquivadas e as da lixeira, serão guardadas sem criptografia.',
      confirm: 'Desativar',
      done: 'O bloqueio está desativado',
      stillOn: 'O bloqueio continua ativado',
      damaged_one:
        'A nota abaixo está danificada e continua bloqueada. Exclua-a definitivamente para desativar o bloqueio. Todas as outras foram desbloqueadas.',
      damaged_many:
        'As notas abaixo estão danificadas e continuam bloqueadas. Exclua-as definitivamente para desativar o bloqueio. Todas as outras foram desbloqueadas.',
      damaged_other:
        'As notas abaixo estão danificadas e continuam bloqueadas. Exclua-as definitivamente para desativar o bloqueio. Todas as outras foram desbloqueadas.',
    },
    lock: {
      action_one: 'Bloquear nota',
      action_many: 'Bloquear notas',
      action_other: 'Bloquear notas',
      progress: 'Bloqueando notas',
      done_one: 'Nota bloqueada. O título continua visível.',
      done_many:
        '{{count, number}} de notas bloqueadas. Os títulos continuam visíveis.',
      done_other:
        '{{count, number}} notas bloqueadas. Os títulos continuam visíveis.',
    },
    unlock: {
      action_one: 'Desbloquear nota',
      action_many: 'Desbloquear notas',
      action_other: 'Desbloquear notas',
      progress: 'Desbloqueando notas',
      done_one: 'Nota desbloqueada. Ela não está mais criptografada.',
      done_many:
        '{{count, number}} de notas desbloqueadas. Elas não estão mais criptografadas.',
      done_other:
        '{{count, number}} notas desbloqueadas. Elas não estão mais criptografadas.',
    },
    damaged: {
      title: 'Esta nota bloqueada está danificada',
      message:
        'O conteúdo criptografado foi alterado fora do app e não pode ser lido. Nada foi sobrescrito. Um backup pode ter uma cópia intacta.',
      toast: 'Uma nota bloqueada está danificada e não pode ser lida.',
    },
  },
  startup: {
    crash: {
      title: 'Algo deu errado',
      message:
        'Suas notas continuam neste celular, e nenhum relatório foi enviado.',
      reopen: 'Voltar às minhas notas',
    },
    failed: {
      title: 'Não foi possível abrir suas notas',
      damaged:
        'O arquivo que as contém está danificado. Ele foi mantido como está, e você pode exportar uma cópia para reparo.',
      tooNew:
        'Elas foram salvas por uma versão mais recente do Privacy Notes e continuam intactas. Atualize o app para abri-las.',
      full: 'O armazenamento deste celular parece estar cheio. Nada foi alterado. Libere espaço e tente novamente.',
      other: 'Nada foi alterado. Tente novamente ou reinicie o celular.',
      exportFile: 'Exportar o arquivo',
      exported: 'O arquivo foi exportado.',
    },
  },
};
