type SystemDialog = { title: string; message: string; confirmLabel?: string; cancelLabel: string };

const DIALOG_STYLE = `color-scheme: light dark; box-sizing: border-box; width: min(358px, 92vw);
  margin-bottom: max(16px, 50vh - 406px); padding: 20px 16px 16px; border: 0; border-radius: 24px;
  font: 15px/20px system-ui, sans-serif; text-align: center; overflow-wrap: anywhere;
  box-shadow: 0 0 0 100vmax #0005`;
const BUTTON_STYLE = `display: block; width: 100%; height: 48px; margin-top: 8px; border: 0;
  border-radius: 14px; background: #8882; color: light-dark(#0060df, #6cb2ff);
  font: 600 16px system-ui, sans-serif; cursor: pointer`;

function createElement<Tag extends keyof HTMLElementTagNameMap>(
  tag: Tag,
  style: string,
  text = '',
): HTMLElementTagNameMap[Tag] {
  const element = document.createElement(tag);
  element.style.cssText = style;
  element.textContent = text;
  return element;
}

/** Shows a modal in place of one that the operating system owns. Resolves to true if confirmed. */
export function showSystemDialog(options: SystemDialog): Promise<boolean> {
  const { title, message, confirmLabel, cancelLabel } = options;
  const dialog = createElement('dialog', DIALOG_STYLE);
  dialog.ariaLabel = title;
  dialog.append(
    createElement('strong', 'font-size: 17px', title),
    createElement('p', 'margin: 6px 0 16px', message),
  );
  for (const label of confirmLabel ? [confirmLabel, cancelLabel] : [cancelLabel]) {
    const button = createElement('button', BUTTON_STYLE, label);
    button.onclick = () => dialog.close(label);
    dialog.append(button);
  }
  document.body.append(dialog);
  dialog.showModal();

  return new Promise((resolve) => {
    dialog.onclose = () => {
      dialog.remove();
      resolve(dialog.returnValue === confirmLabel);
    };
  });
}
