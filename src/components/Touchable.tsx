import { createContext, useContext, useRef, type ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

/** Says when a press is not meant as one: a mouse that ends a swipe also clicks. */
export const PressGuardContext = createContext<() => boolean>(() => false);

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children'> {
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** A button that shrinks slightly under the finger. */
export function Touchable({
  style,
  onPress,
  onLongPress,
  ...pressable
}: TouchableProps): ReactNode {
  const longPressed = useRef(false);
  const guarded = useContext(PressGuardContext);

  const handlePress = (event: GestureResponderEvent): void => {
    if (!guarded()) onPress?.(event);
  };
  // In a browser Space presses only buttons, but switches, checkboxes and radios need it too.
  const keyboard = pressable['aria-checked'] !== undefined && {
    onKeyDown: (event: GestureResponderEvent & { key: string }): void => {
      if (event.key !== ' ' || pressable.disabled) return;
      event.preventDefault();
      onPress?.(event);
    },
  };
  const handleLongPress = (event: GestureResponderEvent): void => {
    if (guarded()) return;
    longPressed.current = true;
    onLongPress?.(event);
  };
  // A browser would turn the lifting finger into a click on whatever the long press opened.
  const handleTouchEnd = (event: GestureResponderEvent): void => {
    if (longPressed.current && event.cancelable) event.preventDefault();
    longPressed.current = false;
  };

  return (
    <Pressable
      role="button"
      {...pressable}
      {...keyboard}
      onPress={handlePress}
      onLongPress={onLongPress ? handleLongPress : undefined}
      onTouchEnd={handleTouchEnd}
      style={({ pressed }) => [style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.85, transform: [{ scale: 0.98 }] } });
