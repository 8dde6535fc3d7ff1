export default {
  record: 'Record',
  stop: 'Stop',
  pause: 'Pause',
  resume: 'Resume',
  play: 'Play',
  position: 'Playback position',
  positionOf: '{{position}} of {{duration}}',
  skipBack_one: 'Skip back {{count, number}} second',
  skipBack_other: 'Skip back {{count, number}} seconds',
  skipForward_one: 'Skip forward {{count, number}} second',
  skipForward_other: 'Skip forward {{count, number}} seconds',
  speed: '{{speed}}×',
  speedName: 'Speed {{speed}}×',
  phase: {
    idle: 'Tap the microphone to record',
    starting: 'Starting…',
    recording: 'Recording',
    paused: 'Paused',
    saving: 'Finishing…',
  },
  rerecord: {
    action: 'Re-record',
    title: 'Replace this recording?',
    message: 'It will be deleted once the new recording is saved.',
  },
  refusal: {
    microphone: "Microphone access is off. Audio notes can't be recorded.",
    busy: 'A call or another app is using the microphone. Try again when it has finished.',
    storage: "There isn't enough storage to record. Free some and try again.",
    failed: "Recording couldn't start. Please try again.",
  },
  fault: {
    missing:
      "This recording's file is missing. You can record a new one in its place.",
    unplayable:
      "This recording can't be played on this phone. You can export it and try another player.",
    busy: 'A call or another app is using the speaker. Try again when it has finished.',
  },
  stopped: {
    title: 'Recording stopped',
    limitToast: 'Recording stopped at the {{minutes, number}}-minute limit',
    limit:
      'A recording can last up to {{minutes, number}} minutes. All of it has been kept.',
    background:
      'Privacy Notes records only while it is on the screen. What you recorded until then has been kept.',
    call: 'A call or another app interrupted it. What you recorded until then has been kept.',
    storage:
      'Your storage is almost full. What you recorded until then has been kept.',
    left: 'Recording stopped when you left the note, and has been kept',
    goOn: 'Continue in a new note',
    goOnShort: 'Record more',
  },
  failed: {
    title: "Recording couldn't be saved",
    message:
      "The phone didn't finish writing it. Any earlier recording in the note is unchanged.",
  },
  unfinished: {
    title: "Recording couldn't be recovered",
    message:
      'Privacy Notes was closed before a recording was finished. Any earlier recording in the note is unchanged.',
  },
  recovered: {
    title_one: 'Recording recovered',
    title_other: 'Recordings recovered',
    message_one: "A recording that hadn't been saved is now in your notes.",
    message_other:
      "{{count, number}} recordings that hadn't been saved are now in your notes.",
    show: 'Show',
  },
  recoveredTitle: 'Recovered recording',
};
