import type { ReactElement } from 'react';
import type { SectionView } from '../panel/types';

interface Props {
  readonly section: SectionView;
  /** The button whose work is still running. */
  readonly busy: string | null;
  readonly onPress: (label: string) => void;
  readonly onTurn: (label: string, on: boolean) => void;
}

export function Section({
  section,
  busy,
  onPress,
  onTurn,
}: Props): ReactElement {
  return (
    <section>
      <header>
        <h2>{section.title}</h2>
        <span>{section.status}</span>
      </header>
      {section.switches.map(({ label, on }) => (
        <label key={label}>
          {label}
          <input
            type="checkbox"
            role="switch"
            checked={on}
            onChange={event => onTurn(label, event.target.checked)}
          />
        </label>
      ))}
      <div className="buttons">
        {section.buttons.map(label => (
          <button
            key={label}
            type="button"
            aria-busy={busy === label}
            disabled={busy === label}
            onClick={() => onPress(label)}
          >
            {label}
          </button>
        ))}
      </div>
    </section>
  );
}
