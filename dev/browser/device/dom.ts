import './systemUi.css';

export function createElement<Tag extends keyof HTMLElementTagNameMap>(
  tag: Tag,
  properties: Partial<HTMLElementTagNameMap[Tag]> = {},
  children: (Node | string)[] = [],
): HTMLElementTagNameMap[Tag] {
  const element = Object.assign(document.createElement(tag), properties);
  element.append(...children);
  return element;
}

export function createButton(label: string, onClick: () => void): HTMLButtonElement {
  return createElement('button', { type: 'button', onclick: onClick }, [label]);
}

interface DialogOptions<Result> {
  title: string;
  className?: string;
  dismissLabel?: string;
  renderContent: (closeDialog: (result: Result) => void) => Node[];
}

/** Stands in for a system sheet. Resolves to null when the user dismisses it. */
export function showDialog<Result>({
  title,
  className = '',
  dismissLabel = 'Cancel',
  renderContent,
}: DialogOptions<Result>): Promise<Result | null> {
  return new Promise(resolve => {
    const closeDialog = (result: Result | null) => {
      dialog.close();
      dialog.remove();
      resolve(result);
    };
    const dialog = createElement(
      'dialog',
      {
        className: `system-dialog ${className}`,
        ariaLabel: title,
        oncancel: () => closeDialog(null),
      },
      [
        createElement('h2', {}, [title]),
        ...renderContent(closeDialog),
        createButton(dismissLabel, () => closeDialog(null)),
      ],
    );
    document.body.append(dialog);
    dialog.showModal();
  });
}
