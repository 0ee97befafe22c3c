// A phone's browser returns from `print` while its preview still reads the page.
const KEPT_MS = 60_000;

/** Through a frame, since expo-print would print the app here, and a new window may be blocked as a pop-up. */
export async function printPage(html: string) {
  const frame = Object.assign(document.createElement('iframe'), { srcdoc: html, tabIndex: -1 });
  frame.setAttribute('sandbox', 'allow-same-origin allow-modals');
  frame.setAttribute('aria-hidden', 'true');
  // Firefox prints nothing of a frame that is not laid out.
  frame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0';
  await new Promise((resolve) => {
    frame.addEventListener('load', resolve);
    document.body.append(frame);
  });
  frame.contentWindow?.print();
  setTimeout(() => frame.remove(), KEPT_MS);
}
