/** Every permission of the Android release. Settings explains each, and `npm run check:phone` holds the manifest to them. */
export const ANDROID_PERMISSIONS = [
  'RECORD_AUDIO',
  'POST_NOTIFICATIONS',
  'SCHEDULE_EXACT_ALARM',
  'RECEIVE_BOOT_COMPLETED',
  'WAKE_LOCK',
] as const;
