// A modal sheet that simulates a screen of the phone's operating system.
import type { ReactNode } from 'react';
import { flushSync } from 'react-dom';
import { createRoot } from 'react-dom/client';
import './systemSheet.css';

export function showSystemSheet(title: string, content: ReactNode) {
  const dialog = document.body.appendChild(document.createElement('dialog'));
  dialog.className = 'system-sheet';
  dialog.ariaLabel = title;
  const close = () => dialog.close();

  const root = createRoot(dialog);
  flushSync(() =>
    root.render(
      <>
        <div className="system-sheet-bar">
          <h2>{title}</h2>
          <button onClick={close}>Close</button>
        </div>
        {content}
      </>
    )
  );
  dialog.showModal();

  const closed = new Promise<void>(resolve => {
    dialog.addEventListener('close', () => {
      root.unmount();
      dialog.remove();
      resolve();
    });
  });
  return { close, closed };
}
