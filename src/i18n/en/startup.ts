export default {
  crash: {
    title: 'Something went wrong',
    message: 'Your notes are still on this phone, and no report was sent.',
    reopen: 'Back to my notes',
  },
  failed: {
    title: "Your notes couldn't be opened",
    damaged:
      'The file that holds them is damaged. It has been left as it is, and you can export a copy to have it repaired.',
    tooNew:
      'They were saved by a newer version of Privacy Notes and have been left as they are. Update the app to open them.',
    full: "This phone's storage seems to be full. Nothing has been changed. Free some space and try again.",
    other: 'Nothing has been changed. Try again, or restart the phone.',
    exportFile: 'Export the file',
    exported: 'The file was exported.',
  },
};
