import {createRoot} from 'react-dom/client';

/** Displays `text` instead of sharing it. Resolves when the sheet closes. */
export async function showShareSheet(text: string): Promise<void> {
  const container = document.body.appendChild(document.createElement('div'));
  const root = createRoot(container);
  await new Promise(resolve => {
    root.render(
      <dialog
        className="share-sheet"
        aria-label="Shared text"
        ref={dialog => dialog?.showModal()}
        onClose={resolve}>
        <h2>Shared text</h2>
        <p>On a phone, the system share sheet opens with this text.</p>
        <pre>{text}</pre>
        <form method="dialog">
          <button>Close</button>
        </form>
      </dialog>,
    );
  });
  root.unmount();
  container.remove();
}
