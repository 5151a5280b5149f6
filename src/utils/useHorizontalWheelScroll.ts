import { useEffect, type RefObject } from 'react';
import { Platform, type ScrollView } from 'react-native';

/** On the web, maps the vertical mouse wheel to the horizontal `ScrollView` in `scrollViewRef`. */
export function useHorizontalWheelScroll(scrollViewRef: RefObject<ScrollView | null>): void {
  useEffect(() => {
    if (Platform.OS !== 'web' || !scrollViewRef.current) return;
    const element: HTMLElement = scrollViewRef.current.getScrollableNode();

    const handleWheel = (event: WheelEvent): void => {
      const isVertical = Math.abs(event.deltaY) > Math.abs(event.deltaX);
      const hasOverflow = element.scrollWidth > element.clientWidth;
      // With `ctrlKey`, the wheel zooms the page.
      if (!isVertical || !hasOverflow || event.ctrlKey) return;
      event.preventDefault();
      element.scrollLeft += event.deltaY;
    };

    element.addEventListener('wheel', handleWheel, { passive: false });
    return () => element.removeEventListener('wheel', handleWheel);
  }, [scrollViewRef]);
}
