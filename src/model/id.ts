import uuid from 'react-native-uuid';

/** Unique but guessable, so never a key, salt or nonce. */
export function newId(): string {
  return uuid.v4();
}
