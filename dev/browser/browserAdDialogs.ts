import type { AdDialogs } from '../FakeAdService';

const DIALOG_STYLE = `width: 100vw; height: 100vh; max-width: none; max-height: none; padding: 0;
  border: 0; display: flex; flex-direction: column; align-items: center; justify-content: center;
  gap: 16px; font: 17px system-ui, sans-serif`;
const BUTTON_STYLE = 'min-width: 160px; min-height: 44px; font: inherit';

/** Covers the page with `message` and one button for each label. Resolves to the pressed label. */
function showDialog(message: string, labels: readonly string[]): Promise<string> {
  const dialog = document.createElement('dialog');
  dialog.style.cssText = DIALOG_STYLE;
  dialog.append(message);
  for (const label of labels) {
    const button = document.createElement('button');
    button.style.cssText = BUTTON_STYLE;
    button.textContent = label;
    button.onclick = () => dialog.close(label);
    dialog.append(button);
  }
  document.body.append(dialog);
  dialog.showModal();
  return new Promise((resolve) => {
    dialog.onclose = () => {
      dialog.remove();
      resolve(dialog.returnValue);
    };
  });
}

export const browserAdDialogs: AdDialogs = {
  askForConsent: async () =>
    (await showDialog('Ad consent form (simulated)', ['Consent', 'Do not consent'])) === 'Consent',
  showInterstitial: async () => void (await showDialog('Full-screen ad (simulated)', ['Close ad'])),
};
