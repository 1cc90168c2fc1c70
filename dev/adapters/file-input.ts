/** Opens the browser's file dialog. The result is empty if it is cancelled. */
export function pickBrowserFiles(attributes: { accept: string; multiple?: boolean }) {
  return new Promise<File[]>((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file', ...attributes });
    input.onchange = () => resolve(Array.from(input.files ?? []));
    input.oncancel = () => resolve([]);
    input.click();
  });
}
