import { type ReactElement, useEffect, useRef, useState } from 'react';
import type { SectionView } from '../panel/types';
import { Section } from './Section';
import './workbench.css';

const REFRESH_MS = 250;

/** The app runs in a frame of its own, so that its dialogs and window size are a phone's. */
export function Workbench(): ReactElement {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const [sections, setSections] = useState<SectionView[]>([]);
  const [busy, setBusy] = useState<string | null>(null);
  const [failure, setFailure] = useState<string | null>(null);

  useEffect(() => {
    const timer = setInterval(() => {
      const phone = frameRef.current?.contentWindow?.phone;
      if (phone) setSections(phone.view());
    }, REFRESH_MS);
    return () => clearInterval(timer);
  }, []);

  function turn(label: string, on: boolean): void {
    const phone = frameRef.current?.contentWindow?.phone;
    if (!phone) return;
    phone.turn(label, on);
    setSections(phone.view());
  }

  async function press(label: string): Promise<void> {
    const app = frameRef.current?.contentWindow;
    if (!app?.phone) return;
    setBusy(label);
    setFailure(null);
    try {
      const { restarts } = await app.phone.press(label);
      if (restarts) app.location.reload();
    } catch (error) {
      setFailure(`“${label}” failed. ${String(error)}`);
    }
    setBusy(null);
  }

  return (
    <div className="workbench">
      <div className="phone">
        <iframe ref={frameRef} title="Privacy Notes" src="?bare" />
      </div>
      <aside aria-label="Phone controls">
        <h1>Privacy Notes</h1>
        <p>The real app, in your browser. These controls play the phone.</p>
        {failure && <p role="alert">{failure}</p>}
        {sections.map(section => (
          <Section
            key={section.title}
            section={section}
            busy={busy}
            onPress={label => void press(label)}
            onTurn={turn}
          />
        ))}
      </aside>
    </div>
  );
}
