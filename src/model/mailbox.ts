/** Keeps what is posted until somebody is there to receive it. */
export interface Mailbox<T> {
  post(item: T): void;
  /** Replaces any earlier listener, until the returned function is called. */
  receive(listener: (item: T) => void): () => void;
}

export function createMailbox<T>(): Mailbox<T> {
  const waiting: T[] = [];
  const keep = (item: T): void => void waiting.push(item);
  let deliver = keep;
  return {
    post: item => deliver(item),
    receive(listener) {
      deliver = listener;
      for (const item of waiting.splice(0)) listener(item);
      return () => {
        if (deliver === listener) deliver = keep;
      };
    },
  };
}
