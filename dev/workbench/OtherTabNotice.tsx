import type { ReactElement } from 'react';

export function OtherTabNotice(): ReactElement {
  return (
    <main className="notice">
      <h1>Privacy Notes is open in another tab</h1>
      <p>
        Only one tab can hold the notebook. Close the other one, and the app
        starts here.
      </p>
    </main>
  );
}
