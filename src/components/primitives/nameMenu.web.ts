/** The dropdown opens its menu in a dialog with no name, and has no prop to give it one. */
export function nameMenu(item: Element | null, label: string) {
  item?.closest('[aria-modal]')?.setAttribute('aria-label', label);
}
