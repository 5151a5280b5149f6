import type { KeyboardEvent, ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

const TAB_STOP_SELECTOR = '[tabindex="0"]:not([aria-disabled="true"]), input, textarea';

interface ListCellProps extends ViewProps {
  index: number;
}

function getTabStops(element: Element): HTMLElement[] {
  return [...element.querySelectorAll<HTMLElement>(TAB_STOP_SELECTOR)];
}

/** FlashList recycles cells, so their DOM order, which Tab follows, is not their index order. */
function moveFocusInIndexOrder(event: KeyboardEvent<HTMLElement>): void {
  const container = event.currentTarget.parentElement;
  if (event.key !== 'Tab' || !container) return;
  const tabStops = [...container.querySelectorAll<HTMLElement>(':scope > [data-index]')]
    .sort((a, b) => Number(a.dataset.index) - Number(b.dataset.index))
    .flatMap(getTabStops);
  const currentIndex = tabStops.indexOf(event.target as HTMLElement);
  if (currentIndex === -1) return;

  const nextTabStop = tabStops[currentIndex + (event.shiftKey ? -1 : 1)];
  if (!nextTabStop) {
    // The default action leaves the list only from its first or last element in DOM order.
    getTabStops(container)
      .at(event.shiftKey ? 0 : -1)
      ?.focus({ preventScroll: true });
    return;
  }
  event.preventDefault();
  nextTabStop.focus({ preventScroll: true });
  // Centring makes FlashList render the cells on both sides before the next key press.
  nextTabStop.scrollIntoView({ block: 'center' });
}

export function ListCell({ index, ...viewProps }: ListCellProps): ReactNode {
  const webProps = { dataSet: { index }, onKeyDownCapture: moveFocusInIndexOrder };
  return <View {...viewProps} {...webProps} />;
}
