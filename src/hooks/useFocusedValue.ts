import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';

/** Returns `value` as of the screen's last focused render, so that a change animates in view. */
export function useFocusedValue<Value extends number | boolean>(value: Value): Value {
  const isFocused = useIsFocused();
  const [focusedValue, setFocusedValue] = useState(value);

  if (isFocused && focusedValue !== value) {
    setFocusedValue(value);
  }
  return focusedValue;
}
