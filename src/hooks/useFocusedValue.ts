import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';

/** Holds `value` back while another screen covers the caller's, so that its change animates in view. */
export function useFocusedValue<Value extends number | boolean>(value: Value): Value {
  const isFocused = useIsFocused();
  const [focusedValue, setFocusedValue] = useState(value);

  if (isFocused && focusedValue !== value) {
    setFocusedValue(value);
  }
  return focusedValue;
}
