import { createRoot } from 'react-dom/client';
import { waitForOtherTabs } from './onlyTab';
import { PageLanguage } from './PageLanguage';
import { OtherTabNotice } from './workbench/OtherTabNotice';
import { Workbench } from './workbench/Workbench';

const root = createRoot(document.getElementById('root')!);

async function launchApp(): Promise<void> {
  await waitForOtherTabs(() => root.render(<OtherTabNotice />));
  // Loaded late, so that the page around the phone starts no stand-in of its own.
  const [{ App }, { services }, { connectPanel }, { wordingFor }] =
    await Promise.all([
      import('../App'),
      import('./services'),
      import('./panel/connect'),
      import('../src/notebook/wording'),
    ]);
  root.render(
    <PageLanguage wording={wordingFor(services)}>
      <App services={services} />
    </PageLanguage>,
  );
  await connectPanel(services);
}

const bare = new URLSearchParams(location.search).has('bare');
const wide = matchMedia('(width >= 760px) and (height >= 500px)').matches;

if (wide && !bare) root.render(<Workbench />);
else void launchApp();
