export default {
  common: {
    back: '戻る',
    cancel: 'キャンセル',
    close: '閉じる',
    delete: '削除',
    loading: '読み込み中',
    moreOptions: 'その他のオプション',
    ok: 'OK',
    openSettings: '設定を開く',
    retry: '再試行',
    save: '保存',
    undo: '元に戻す',
    redo: 'やり直す',
    yesterday: '昨日',
    uncategorised: '未分類',
    storageFull: '空き容量がないため保存できませんでした',
    failed: '操作を完了できませんでした。もう一度お試しください。',
    untitled: {
      text: '無題のテキストメモ',
      checklist: '無題のチェックリスト',
      audio: '無題の音声メモ',
      sketch: '無題のスケッチ',
    },
  },
  notes: {
    title: 'メモ',
    archive: 'アーカイブ',
    trash: 'ゴミ箱',
    search: 'メモを検索',
    clearSearch: '検索をクリア',
    filter: 'カテゴリで絞り込む',
    all: 'すべて',
    select: 'メモを選択',
    selectOne: '選択',
    selectAll: 'すべて選択',
    endSelection: '選択を解除',
    selected_other: '{{count, number}}件選択中',
    newNote: '新しいメモ',
    type: {
      text: 'テキスト',
      checklist: 'チェックリスト',
      audio: '音声',
      sketch: 'スケッチ',
    },
    new: {
      text: '新しいテキストメモ',
      checklist: '新しいチェックリスト',
      audio: '新しい音声メモ',
      sketch: '新しいスケッチ',
    },
    pinned: '固定済み',
    reminder: 'リマインダーあり',
    preview: {
      locked: 'ロック中',
      noText: 'テキストなし',
      noItems: '項目なし',
      noRecording: '録音なし',
      progress: '{{done, number}}/{{total, number}} 完了',
      progressAndOpen: '{{done, number}}/{{total, number}} 完了 · {{open}}',
      strokes_other: '{{count, number}}本の線',
    },
    empty: {
      notes: {
        title: 'メモはまだありません。+ をタップして作成しましょう。',
        message: '書いた内容はすべてこの端末だけに保存されます。',
      },
      archive: {
        title: 'アーカイブは空です。',
        message:
          'アーカイブしたメモは一覧に表示されません。リマインダーは引き続き通知されます。',
      },
      trash: {
        title: 'ゴミ箱は空です。',
        message: '削除したメモはここに30日間保管されます。',
      },
    },
    emptyCategory: 'このカテゴリにメモはありません。',
    noMatch: '「{{search}}」に一致するメモはありません。',
    searchAll: 'すべてのメモを検索',
    archiveHits: 'アーカイブ内の結果を表示',
    trashHint:
      'ここにあるメモは30日後に完全に削除されます。開くには復元してください。',
    unreadable: 'メモを読み込めませんでした。',
  },
  categories: {
    title: 'カテゴリ',
    empty: 'カテゴリを作成してメモを整理しましょう。',
    unreadable: 'カテゴリを読み込めませんでした。',
    new: '新しいカテゴリ',
    edit: 'カテゴリを編集',
    choose: 'カテゴリに移動',
    options: '{{name}}のオプション',
    count_other: '{{count, number}}件のメモ',
    name: '名前',
    colour: '色',
    colours: {
      red: '赤',
      orange: 'オレンジ',
      gold: 'ゴールド',
      green: '緑',
      teal: '青緑',
      blue: '青',
      purple: '紫',
      grey: 'グレー',
    },
    fault: {
      empty: '名前を入力してください。',
      tooLong: '{{limit, number}}文字以内で入力してください。',
      taken: 'この名前はすでに使われています。',
    },
    deleteTitle: '「{{name}}」を削除しますか？',
    deleteMessage: 'メモは削除されず、「未分類」に移動します。',
  },
  settings: {
    title: '設定',
    notes: 'メモ',
    sort: 'デフォルトの並び順',
    sortBy: {
      modified: '更新日',
      created: '作成日',
      title: 'タイトル',
    },
    checkedToBottom: 'チェック済みの項目を下に移動',
    confirmDelete: '削除前に確認',
    keepDeleted: '削除したメモを30日間保管',
    privacy: 'プライバシー',
    promise: '広告なし。トラッキングなし。',
    promiseDetail: 'データはすべてこの端末だけに保存されます。',
    permissions: {
      title: '権限',
      summary: '使用する権限とその理由',
      asked: '必要なときに確認',
      android: 'Androidのリマインダー用',
      never: '使用しないもの',
      RECORD_AUDIO: {
        name: 'マイク',
        why: '音声メモの録音に使います。初めて「録音」をタップしたときに確認します。',
      },
      POST_NOTIFICATIONS: {
        name: '通知',
        why: 'リマインダーの表示に使います。初めて保存したときに確認します。',
      },
      folder: {
        name: 'フォルダへのアクセス',
        why: 'エクスポートするファイルを、選んだフォルダだけに保存します。毎回確認します。',
      },
      SCHEDULE_EXACT_ALARM: {
        name: 'アラームとリマインダー',
        why: '時刻どおりに通知します。オフにすると遅れることがあります。',
      },
      RECEIVE_BOOT_COMPLETED: {
        name: '起動時の実行',
        why: '端末の再起動後にリマインダーを設定し直します。',
      },
      WAKE_LOCK: {
        name: 'スリープの無効化',
        why: 'リマインダーを表示する間だけスリープを解除します。',
      },
      network: {
        name: 'インターネット、位置情報、連絡先、カメラ',
        why: 'このアプリはインターネットに接続せず、これらの権限も求めません。',
      },
      cloud: {
        name: 'クラウドバックアップとデータ移行',
        why: 'メモは端末のクラウドバックアップや新しい端末への移行に含まれません。機種変更やアプリの削除の前に、ご自身でコピーを保存してください。',
      },
    },
  },
  actions: {
    pin: '固定',
    unpin: '固定を解除',
    archive: 'アーカイブ',
    unarchive: 'アーカイブを解除',
    duplicate: '複製',
    share: '共有',
    move: 'カテゴリに移動',
    export: 'エクスポート',
    restore: '復元',
    deleteForever: '完全に削除',
    emptyTrash: 'ゴミ箱を空にする',
    emptyNote: '先にタイトルか内容を入力してください。',
    copyTitle: '{{title}}（コピー）',
    duplicated: 'メモを複製しました',
    pinned_other: '{{count, number}}件のメモを固定しました',
    unpinned_other: '{{count, number}}件のメモの固定を解除しました',
    archived_other: '{{count, number}}件のメモをアーカイブしました',
    unarchived_other: '{{count, number}}件のメモのアーカイブを解除しました',
    moved_other: '{{count, number}}件のメモを移動しました',
    restored_other: '{{count, number}}件のメモを復元しました',
    trashed_other: '{{count, number}}件のメモをゴミ箱に移動しました',
    deleted_other: '{{count, number}}件のメモを削除しました',
    deleteTitle_other: '{{count, number}}件のメモを削除しますか？',
    deleteFinal: 'この操作は元に戻せません。',
    deleteToTrash: '削除したメモはゴミ箱に30日間保管されます。',
    emptyTrashTitle: 'ゴミ箱を空にしますか？',
    stopKeepingTitle: '削除したメモの保管をやめますか？',
    emptyTrashMessage_other:
      'ゴミ箱にある{{count, number}}件のメモが完全に削除されます。',
  },
  editor: {
    title: 'タイトル',
    text: 'メモの本文',
    textPlaceholder: 'メモを入力',
    category: 'カテゴリ：{{name}}',
    status: {
      pending: '保存中…',
      saved: '保存済み',
      failed: '未保存',
    },
    saveFailed:
      '保存できませんでした。アプリを開いている間、変更は保持されます',
    unlisted: 'アプリを開いている間だけ保持されます',
    missing: 'このメモはもう存在しません',
    unreadable: 'このメモを開けませんでした',
    unreadableHint: '内容は変更されていません。',
    didNotFit: {
      title_other:
        'タイトルは{{limit, number}}文字までです。追加した最後の{{count, number}}文字は入りませんでした。',
      text_other:
        'メモは{{limit, number}}文字までです。追加した最後の{{count, number}}文字は入りませんでした。',
      itemText_other:
        '項目は{{limit, number}}文字までです。追加した最後の{{count, number}}文字は入りませんでした。',
    },
  },
  checklist: {
    add: '項目を追加',
    itemText: '項目のテキスト',
    emptyItem: '空の項目',
    progress: '{{done, number}}/{{total, number}} 完了',
    progressBar: '進捗',
    reorder: '{{item}}を並べ替え',
    moveUp: '上に移動',
    moveDown: '下に移動',
    deleteItem: '項目を削除',
    uncheckAll: 'チェックをすべて外す',
    deleteChecked: 'チェック済みを削除',
    deleted_other: '{{count, number}}件の項目を削除しました',
    unchecked_other: '{{count, number}}件のチェックを外しました',
    tooLateToUndo: 'この操作はもう元に戻せません。',
    notAdded: {
      tooManyItems:
        '追加できませんでした。チェックリストは{{limit, number}}項目までですが、{{total, number}}項目になります。',
      itemTooLong:
        '追加できませんでした。1項目は{{limit, number}}文字までですが、「{{start}}…」の行は{{total, number}}文字あります。',
    },
  },
  tools: {
    words_other: '{{count, number}}字',
    nothingToShare: '共有するテキストがまだありません。',
    find: {
      open: 'メモ内を検索',
      close: '検索を閉じる',
      next: '次の結果',
      previous: '前の結果',
      position: '{{position, number}}/{{total, number}}',
      none: '一致なし',
    },
    convert: {
      toChecklist: 'チェックリストに変換',
      toText: 'テキストに変換',
    },
    notConverted: {
      tooManyItems:
        '変換できません。チェックリストは{{limit, number}}項目までですが、{{total, number}}項目になります。',
      itemTooLong:
        '変換できません。1項目は{{limit, number}}文字までですが、「{{start}}…」の行は{{total, number}}文字あります。',
      textTooLong:
        '変換できません。テキストメモは{{limit, number}}文字までですが、{{total, number}}文字になります。',
    },
    previous: {
      title: '前のバージョン',
      edited: '最終編集：{{when}}',
      none: '前のバージョンはまだありません。次にこのメモを開いて変更すると、変更前の内容がここに1週間保管されます。',
      unreadable: '前のバージョンを読み込めませんでした',
      restore: '復元',
      restored: '前のバージョンを復元しました',
      discard: '破棄',
      discardTitle: '前のバージョンを破棄しますか？',
      discardMessage:
        '元に戻すことはできません。現在のメモはそのまま残ります。',
      discarded: '前のバージョンを破棄しました',
    },
  },
  export: {
    running: 'メモをエクスポート中',
    progress: '{{done, number}}/{{total, number}}',
    done_other: '{{count, number}}件のメモをエクスポートしました',
    stopped_other: '{{count, number}}件のメモをエクスポートして停止しました',
    noAccess: 'フォルダにアクセスできないため、エクスポートを中止しました。',
    leftOut_other: '{{count, number}}件のメモはエクスポートされませんでした',
    unknownNote: '不明なメモ',
    reasons: {
      full: 'フォルダに空き容量がありません',
      unreadable: '読み込めませんでした',
      unwritable: '書き込めませんでした。別のフォルダをお試しください',
      noRecording: 'スキップ（録音なし）',
      locked: 'スキップ（ロック中）',
      deleted: 'スキップ（削除済み）',
    },
  },
  sketch: {
    canvas: 'キャンバス',
    canvasHint: '1本の指で描画、2本の指でページの移動とズームができます。',
    colour: 'ペンの色',
    colours: {
      black: '黒',
      red: '赤',
      orange: 'オレンジ',
      green: '緑',
      blue: '青',
      purple: '紫',
    },
    width: 'ペンの太さ',
    widths: {
      thin: '細',
      medium: '中',
      thick: '太',
    },
    eraser: '消しゴム',
    fit: '全体を表示',
    view: {
      zoomIn: '拡大',
      zoomOut: '縮小',
      left: '左にスクロール',
      right: '右にスクロール',
      up: '上にスクロール',
      down: '下にスクロール',
    },
    clear: '消去',
    clearTitle: 'スケッチを消去しますか？',
    clearMessage: 'すべての線が消去されます。メモを閉じるまでは元に戻せます。',
    full: 'スケッチが上限に達したため、この線は追加されませんでした。続きは新しいスケッチに描いてください。',
  },
  audio: {
    record: '録音',
    stop: '停止',
    pause: '一時停止',
    resume: '再開',
    play: '再生',
    position: '再生位置',
    positionOf: '{{duration}}中{{position}}',
    skipBack_other: '{{count, number}}秒戻る',
    skipForward_other: '{{count, number}}秒進む',
    speed: '{{speed}}×',
    speedName: '再生速度 {{speed}}×',
    phase: {
      idle: 'マイクをタップして録音',
      starting: '開始中…',
      recording: '録音中',
      paused: '一時停止中',
      saving: '終了中…',
    },
    rerecord: {
      action: '録音し直す',
      title: 'この録音を置き換えますか？',
      message: '新しい録音が保存されると削除されます。',
    },
    refusal: {
      microphone: 'マイクへのアクセスがオフです。音声メモを録音できません。',
      busy: '通話またはほかのアプリがマイクを使用中です。終了してから、もう一度お試しください。',
      storage:
        '録音に必要な容量が足りません。空き容量を増やして、もう一度お試しください。',
      failed: '録音を開始できませんでした。もう一度お試しください。',
    },
    fault: {
      missing:
        'この録音のファイルが見つかりません。代わりに新しく録音できます。',
      unplayable:
        'この録音はこの端末で再生できません。エクスポートして別のプレーヤーでお試しください。',
      busy: '通話またはほかのアプリがスピーカーを使用中です。終了してから、もう一度お試しください。',
    },
    stopped: {
      title: '録音を停止しました',
      limitToast: '上限の{{minutes, number}}分に達したため録音を停止しました',
      limit:
        '録音は最長{{minutes, number}}分です。録音はすべて保存されています。',
      background:
        'Privacy Notesは画面に表示されている間だけ録音します。それまでの録音は保存されています。',
      call: '通話またはほかのアプリによって中断されました。それまでの録音は保存されています。',
      storage: '空き容量が残りわずかです。それまでの録音は保存されています。',
      left: 'メモを閉じたため、録音を停止して保存しました',
      goOn: '新しいメモで続ける',
      goOnShort: '続きを録音',
    },
    failed: {
      title: '録音を保存できませんでした',
      message:
        '書き込みが完了しませんでした。メモに以前の録音がある場合は、そのまま残っています。',
    },
    unfinished: {
      title: '録音を復元できませんでした',
      message:
        '録音が終わる前にPrivacy Notesが終了しました。メモに以前の録音がある場合は、そのまま残っています。',
    },
    recovered: {
      title_other: '録音を復元しました',
      message_other:
        '未保存だった{{count, number}}件の録音をメモに追加しました。',
      show: '表示',
    },
    recoveredTitle: '復元された録音',
  },
  reminders: {
    title: 'リマインダー',
    needsContent: '先にタイトルか内容を入力してください。',
    needsSaving: 'メモが保存されるとリマインダーを設定できます。',
    date: '日付',
    time: '時刻',
    repeat: '繰り返し',
    frequency: {
      never: 'なし',
      daily: '毎日',
      weekly: '毎週',
      monthly: '毎月',
      yearly: '毎年',
    },
    quick: {
      inAnHour: '1時間後',
      thisEvening: '今日の夕方',
      tomorrow: '明日',
    },
    remove: 'リマインダーを削除',
    removed: 'リマインダーを削除しました',
    set: 'リマインダーを{{when}}に設定しました',
    snoozed: '{{when}}までスヌーズしました',
    tooSoon: '1分以上先の時刻を選んでください。{{when}}から設定できます。',
    denied: '通知がオフです。リマインダーを通知できません。',
    inexact:
      'リマインダーが最大1時間遅れることがあります。時刻どおりに通知するには「アラームとリマインダー」をオンにしてください。',
    makePunctual: '時刻どおりに通知',
    noteGone: 'このメモはもう存在しません',
    notification: {
      hidden: 'リマインダーがあります',
      snooze: '{{minutes, number}}分後に再通知',
    },
    list: {
      title: 'リマインダー',
      upcoming: '今後の予定',
      passed: '最近の通知',
      repeating: '{{when}} · {{frequency}}',
      change: '{{title}}のリマインダーを変更',
      turnOn: 'オンにする',
      empty: 'リマインダーはまだありません。',
      emptyHint: 'メモを開き、ベルをタップして設定します。',
      unreadable: 'リマインダーを読み込めませんでした。',
    },
  },
  capture: {
    unknownLink: 'このリンクはPrivacy Notesでは開けません。',
    noText:
      '保存するテキストがありません。ファイルではなくテキストを共有してください。',
    tooLong: 'テキストが長すぎてメモに入りません',
    tooLongHint:
      'テキストは{{length}}文字ありますが、メモは{{limit}}文字までです。何も保存されていません。分けて共有してください。',
  },
  backup: {
    section: 'バックアップ',
    backUp: 'バックアップ',
    never: 'バックアップはまだありません。端末をなくすとメモも失われます。',
    last: '前回のバックアップ：{{date}}',
    hint: {
      never: 'メモはこの端末にしかありません。',
      since: '前回のバックアップ（{{date}}）以降、メモが変更されています。',
      dismiss: '後で',
    },
    making: {
      title: 'バックアップを保護',
      message:
        '復元にはこのパスフレーズが必要です。リセットはできないため、書き留めておいてください。無関係な単語をいくつか組み合わせると安全です。',
      messageWithLocked:
        '復元にはこのパスフレーズが必要です。バックアップ内のロックしたメモも、このパスフレーズだけで保護されます。リセットはできないため、書き留めておいてください。無関係な単語をいくつか組み合わせると安全です。',
      plain: '暗号化せずにバックアップ',
      plainTitle: '暗号化せずにバックアップしますか？',
      plainMessage:
        'ファイルを入手した人は誰でも、すべてのメモを読み、録音を再生できます。',
      plainConfirm: '暗号化しない',
      noFolder: 'フォルダにアクセスできないため、バックアップを中止しました。',
      running: 'バックアップ中',
      writing: 'メモを書き込んでいます。アプリを開いたままにしてください。',
      checking: 'バックアップを読み込んで検証しています。',
      cancelled: 'バックアップを中止しました',
      failed: 'バックアップできませんでした',
      done: 'バックアップを保存しました',
      summary_other:
        '{{count, number}}件のメモを次のファイルに保存し、検証しました：',
      advice:
        'パソコンやUSBメモリにコピーしておきましょう。この端末だけに置いておくと、端末と一緒に失われます。',
      lacksEdits: '保存できなかった編集内容は含まれていません。',
      leftOut: {
        note: 'この端末でメモが破損しているため除外',
        recording:
          'この端末で録音が見つからないか破損しているため、録音なしで保存',
      },
      faults: {
        full: '端末またはフォルダの容量が足りません。空き容量を増やして、もう一度お試しください。',
        notebookDamaged:
          'この端末のメモのデータが破損しているため、完全なバックアップを作成できません。以前のバックアップは残しておき、開けるメモをエクスポートしてください。',
        notReadBack:
          'ファイルを正しく読み込めなかったため、バックアップとして使えません。別のフォルダをお試しください。',
        lockClosed:
          'ロックしたメモをバックアップするには、ロックを開く必要があります。もう一度お試しください。',
        mustBeEncrypted:
          'ロックしたメモのバックアップにはパスフレーズが必要です。',
        unknown:
          'バックアップを書き込めませんでした。再試行するか、別のフォルダを選んでください。',
      },
    },
    restoring: {
      title: 'バックアップを開く',
      message: 'このバックアップに設定したパスフレーズを入力してください。',
      wrongPassphrase: 'パスフレーズが違います。このバックアップは開けません。',
      confirmTitle: 'このバックアップを復元しますか？',
      found_other:
        '{{date}}に作成され、{{count, number}}件のメモが含まれています。',
      promise:
        'この端末にないものが追加されます。今あるメモが置き換えられたり削除されたりすることはありません。',
      locked_other:
        '{{count, number}}件のメモはロックされており、この端末のメモのロックで保護されます。',
      lockedHereTitle: 'ロックを開いてください',
      lockedHere:
        'このバックアップには、この端末でロックされているメモがあります。ロックを開くと復元を続行します。',
      confirm: '復元',
      running: '復元中',
      reading:
        'バックアップを読み込んでいます。アプリを開いたままにしてください。',
      merging: 'メモを追加しています。',
      cancelled: '復元を中止しました。何も変更されていません。',
      failed: '復元できませんでした',
      unchanged: '何も変更されていません。',
      done_other: '{{count, number}}件のメモを復元しました',
      nothingNew: '新しいメモはありません',
      complete: 'バックアップの内容はすべてこの端末にあります。',
      known_other: '{{count, number}}件のメモはすでにありました。',
      copies_other:
        '{{count, number}}件のメモはこの端末の内容と異なるため、両方のバージョンを残しました。',
      trashed_other:
        '{{count, number}}件のメモがゴミ箱にあります。ゴミ箱はオンになっています。',
      faults: {
        damaged:
          'このバックアップは破損しています。別のコピーか、以前のバックアップをお試しください。',
        truncated:
          'このバックアップは末尾が欠けているか破損しています。端末にコピーし直してください。',
        tooNew:
          'このバックアップは新しいバージョンのPrivacy Notesで作成されています。アプリを更新して、もう一度お試しください。',
        foreign: 'このファイルはPrivacy Notesのバックアップではありません。',
        unsupported:
          'このファイルの暗号化方式には対応していません。パソコンでageコマンドを使って復号し、そのファイルを選んでください。',
        full: '端末の容量が足りません。空き容量を増やして、もう一度お試しください。',
        lockClosed:
          'ロックしたメモを復元するには、ロックを開く必要があります。もう一度お試しください。',
        unknown: 'バックアップを読み込めませんでした。もう一度お試しください。',
      },
    },
    passphrase: {
      label: 'パスフレーズ',
      repeat: 'パスフレーズ（確認）',
      submit: '続ける',
      show: '表示',
      hide: '非表示',
      missing: 'パスフレーズを入力してください。',
      tooShort_other: '{{count, number}}文字以上で入力してください。',
      differs: 'パスフレーズが一致しません。',
    },
  },
  importing: {
    title: '復元・インポート',
    summary: 'バックアップやほかのメモアプリから',
    start: {
      title: 'メモを取り込む',
      detail:
        'Privacy Notesのバックアップ、ほかのアプリのエクスポート、またはテキストファイルを選んでください。今あるメモはそのまま残ります。',
      choose: 'ファイルを選択',
      files: '自分のファイル',
      apps: 'ほかのアプリから',
      limits:
        '1回にインポートできるメモは{{notes, number}}件まで、ファイルは{{gigabytes, number}} GBまで、ひと続きのテキストは{{megabytes, number}} MBまでです。このアプリのバックアップに上限はありません。',
    },
    sources: {
      backup: {
        name: 'Privacy Notes',
        file: 'バックアップ（暗号化あり・なし）',
      },
      text: {
        name: 'テキストとMarkdown',
        file: '複数のファイル、またはそのZIP',
      },
      keep: {
        name: 'Google Keep',
        file: 'Google データエクスポートのアーカイブ',
      },
      evernote: {
        name: 'Evernote',
        file: 'ノートブックごとの.enexファイル',
      },
      simplenote: {
        name: 'Simplenote',
        file: 'エクスポートしたZIP',
      },
      standardNotes: {
        name: 'Standard Notes',
        file: '復号済みのバックアップ',
      },
      joplin: {
        name: 'Joplin',
        file: 'エクスポートした.jexファイル',
      },
      notally: {
        name: 'NotallyX',
        file: 'パスワードなしのバックアップ',
      },
      quillpad: {
        name: 'Quillpad',
        file: 'バックアップのZIP',
      },
      privacyFriendly: {
        name: 'Privacy Friendly Notes',
        file: '全メモのZIP、または暗号化なしのバックアップ',
      },
      fossify: {
        name: 'Fossify Notes',
        file: 'エクスポートした.jsonファイル',
      },
    },
    reading: 'ファイルを読み込み中',
    readingDetail: '結果を確認するまで、何も追加されません。',
    writing: 'メモを追加中',
    found_other: '新しいメモが{{count, number}}件見つかりました',
    foundDetail: 'まだ何も追加されていません。',
    confirm_other: '{{count, number}}件のメモをインポート',
    imported_other: '{{count, number}}件のメモをインポートしました',
    importedDetail: '選んだファイルは元の場所に残っています。',
    showNotes: 'メモを表示',
    chooseOthers: '別のファイルを選択',
    nothingFound: 'インポートできるメモがありません',
    nothingFoundDetail: '何も追加されませんでした。理由は以下のとおりです。',
    nothingNew: '新しいメモはありません',
    nothingNewDetail_other: 'この{{count, number}}件のメモはすでにあります。',
    failed: '何もインポートされませんでした',
    failures: {
      full: '端末の容量が足りません。空き容量を増やして、もう一度お試しください。',
      unknown:
        '問題が発生しました。メモは元のままです。もう一度お試しください。',
    },
    counts: {
      title: 'メモ',
      from: '{{app}}から',
      text: 'テキストメモ',
      checklist: 'チェックリスト',
      audio: '音声メモ',
      trashed: 'うちゴミ箱内',
      known: 'すでにあるためスキップ',
    },
    leftOut: '除外された項目',
    changed: '変更してインポート',
    untitled: '無題のメモ',
    more_other: 'さらに{{count, number}}件を表示',
    reasons: {
      attachment: 'このアプリのメモにはファイルを添付できません。',
      backupAmongOthers:
        'Privacy Notesのバックアップです。復元するには、このファイルだけを選んでください。',
      damaged:
        '破損しているか不完全です。もう一度エクスポートまたはダウンロードしてください。',
      empty: '内容がありません。',
      encryptedEvernote:
        'メモ内に暗号化されたテキストがあります。Evernoteで暗号化を解除して、エクスポートし直してください。',
      encryptedJoplin:
        '暗号化されています。Joplinでマスターパスワードを入力してメモを復号し、.jexファイルをエクスポートし直してください。',
      encryptedNotally:
        'パスワード付きのバックアップです。NotallyXの設定でパスワードを削除して、エクスポートし直してください。',
      encryptedStandardNotes:
        '暗号化されたバックアップです。Standard Notesで復号済みのバックアップをダウンロードしてください。',
      encryptedZip:
        'パスワード付きのZIPです。パスワードなしでエクスポートし直してください。',
      fileTooLarge:
        '圧縮時または展開時のサイズが{{limit, number}} GBを超えています。分けてエクスポートしてください。',
      image: 'このアプリのメモには画像を追加できません。',
      linkedFile:
        '本文は以前の端末の別ファイルにあります。そのファイルをインポートしてください。',
      missing: '選んだファイルの中に添付ファイルがありません。',
      noNotes: 'メモが見つかりませんでした。',
      notText:
        'テキストとして読めない部分があります。UTF-8のプレーンテキストで保存して、もう一度お試しください。',
      packing:
        'この圧縮形式には対応していません。ZIPを展開して、中のファイルを選んでください。',
      recording: 'この端末で再生できるAAC形式の録音のみインポートされます。',
      reminder:
        'リマインダーまたは繰り返しを引き継げませんでした。メモのリマインダーを確認してください。',
      split: '1件のメモには長すぎるため、複数に分割しました。',
      textTooLarge:
        'ひと続きのテキストが{{limit, number}} MBを超えています。分割して、もう一度お試しください。',
      tooManyNotes:
        'メモが{{limit, number}}件を超えています。分けてインポートしてください。',
      trashed:
        '元のアプリのゴミ箱にあります。これらもインポートするには、設定で「$t(settings.keepDeleted)」をオンにしてください。',
      unknown:
        'インポートできない種類のファイルです。暗号化されたバックアップの場合は、暗号化せずにエクスポートし直してください。',
      unlocked:
        '元のアプリではロックまたは非表示でしたが、ここではロックされていません。',
      unreadable:
        '開けませんでした。この端末に保存してから、選び直してください。',
    },
  },
  lock: {
    title: 'ロック',
    summary: '選んだメモをパスフレーズで暗号化',
    on: 'オン',
    off: 'オフ',
    locked: 'ロック中',
    lockNow: '今すぐロック',
    closedNow: 'ロックを閉じました',
    intro: {
      title: '大切なメモを自分だけのものに',
      message:
        'ロックしたメモはこの端末で暗号化され、パスフレーズか復旧コードでのみ開けます。タイトルは表示されたままです。',
      action: 'ロックを設定',
    },
    setUp: {
      title: 'パスフレーズを設定',
      message:
        'ロックしたメモはこのパスフレーズで開きます。無関係な単語を4つ以上組み合わせると安全です。',
    },
    code: {
      title: '復旧コード',
      message:
        'このコードを書き留めて、端末とは別の場所に保管してください。パスフレーズを忘れたときにロックを開けます。表示されるのは今回だけです。',
      warning:
        'パスフレーズもこのコードもない場合、ロックしたメモは誰にも開けません。',
      done: '書き留めました',
    },
    open: {
      title: 'パスフレーズを入力',
      note: 'このメモはロックされています',
      app: 'Privacy Notesはロックされています',
      beforeExport:
        'ファイルにはメモが含まれているため、エクスポートにはパスフレーズか復旧コードが必要です。',
      wrong: 'パスフレーズが違います。何も変更されていません。',
      keyDamaged:
        'このパスフレーズ用の鍵が破損しています。復旧コードをお試しください。',
      useCode: '復旧コードを使う',
    },
    recover: {
      label: '復旧コード',
      message:
        'ロックの設定時に書き留めたコードを入力してください。大文字と小文字、スペースの有無は区別されません。',
      length:
        '復旧コードは{{length}}文字です。入力されたのは{{typed}}文字です。',
      wrong: '復旧コードが違います。何も変更されていません。',
      keyDamaged:
        'このコード用の鍵が破損しています。パスフレーズをお試しください。',
      usePassphrase: 'パスフレーズを使う',
    },
    change: {
      action: 'パスフレーズを変更',
      title: '新しいパスフレーズを設定',
      message:
        '以前のパスフレーズは使えなくなります。復旧コードは変わりません。',
      done: 'パスフレーズを変更しました',
    },
    newCode: {
      action: '新しい復旧コード',
      question: '復旧コードを置き換えますか？',
      message: '以前のコードは使えなくなります。紙とペンを用意してください。',
      confirm: '置き換える',
    },
    status: {
      heading: 'ロックしたメモ',
      open: 'ロックは開いています',
      openDetail: 'バックグラウンドで1分たつと閉じます。',
      closed: 'ロックは閉じています',
      closedDetail: 'ロックしたメモを開くにはパスフレーズが必要です。',
      count_other: 'ロックしたメモ：{{count, number}}件',
      countDetail:
        'メモのメニューで「メモをロック」を選びます。内容は暗号化されますが、タイトル、カテゴリ、日付は暗号化されません。',
    },
    guard: {
      heading: 'パスフレーズ',
      label: 'アプリを開くたびに確認',
      detail:
        'ほかのメモとリマインダーのタイトルを隠します。暗号化はされません。',
    },
    turnOff: {
      action: 'ロックをオフにする',
      question: 'ロックをオフにしますか？',
      message:
        'アーカイブやゴミ箱にあるものも含め、ロックしたメモはすべて暗号化されずに保存されます。',
      confirm: 'オフにする',
      done: 'ロックをオフにしました',
      stillOn: 'ロックはオンのままです',
      damaged_other:
        '以下のメモは破損しているため、ロックされたままです。ほかのメモはすべて解除されました。ロックをオフにするには、以下のメモを完全に削除してください。',
    },
    lock: {
      action_other: 'メモをロック',
      progress: 'メモをロックしています',
      done_other:
        '{{count, number}}件のメモをロックしました。タイトルは表示されたままです。',
    },
    unlock: {
      action_other: 'メモのロックを解除',
      progress: 'ロックを解除しています',
      done_other:
        '{{count, number}}件のメモのロックを解除しました。暗号化も解除されています。',
    },
    damaged: {
      title: 'このロックしたメモは破損しています',
      message:
        '暗号化された内容がアプリの外で変更されたため、読み込めません。上書きはされていません。バックアップに正常なコピーが残っている可能性があります。',
      toast: 'ロックしたメモが破損しているため読み込めません。',
    },
  },
  startup: {
    crash: {
      title: '問題が発生しました',
      message: 'メモはこの端末に残っています。レポートは送信されていません。',
      reopen: 'メモに戻る',
    },
    failed: {
      title: 'メモを開けませんでした',
      damaged:
        'メモを保存しているファイルが破損しています。ファイルはそのまま残してあり、修復用にコピーをエクスポートできます。',
      tooNew:
        'メモは新しいバージョンのPrivacy Notesで保存されており、そのまま残してあります。開くにはアプリを更新してください。',
      full: '端末のストレージがいっぱいのようです。何も変更されていません。空き容量を増やして、もう一度お試しください。',
      other: '何も変更されていません。再試行するか、端末を再起動してください。',
      exportFile: 'ファイルをエクスポート',
      exported: 'ファイルをエクスポートしました。',
    },
  },
};
