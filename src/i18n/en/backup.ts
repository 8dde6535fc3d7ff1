export default {
  passphrase: {
    label: 'Passphrase',
    repeat: 'Repeat passphrase',
    submit: 'Continue',
    show: 'Show',
    hide: 'Hide',
    missing: 'Enter a passphrase.',
    tooShort_one: 'Use at least {{count}} character.',
    tooShort_other: 'Use at least {{count}} characters.',
    differs: "The passphrases don't match.",
  },
};
