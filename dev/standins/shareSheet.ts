import type { ShareSheet } from '../../src/ports/shareSheet';
import './shareSheet.css';

/** Shows what another app would be handed, and hands it to none. */
export const browserShareSheet: ShareSheet = {
  offer: ({ text }) =>
    new Promise(resolve => {
      const sheet = element('dialog', {
        className: 'share-sheet',
        ariaLabel: 'Share sheet',
      });
      sheet.append(
        element('h2', { textContent: 'Share sheet' }),
        element('p', {
          textContent: 'A phone offers this text to the app that you pick.',
        }),
        element('pre', { textContent: text, dir: 'auto', tabIndex: 0 }),
        element('button', {
          textContent: 'Close',
          autofocus: true,
          onclick: () => sheet.close(),
        }),
      );
      sheet.onclose = () => resolve(sheet.remove());
      document.body.append(sheet);
      sheet.showModal();
    }),
};

function element<Tag extends keyof HTMLElementTagNameMap>(
  tag: Tag,
  properties: Partial<HTMLElementTagNameMap[Tag]>,
): HTMLElementTagNameMap[Tag] {
  return Object.assign(document.createElement(tag), properties);
}
