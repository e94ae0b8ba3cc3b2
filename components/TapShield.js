import { createContext, use, useEffect, useReducer, useState } from 'react';
import { StyleSheet, View } from 'react-native';

/** A little over the longest pause that a phone counts as a double tap. */
const DOUBLE_TAP_MS = 350;

const ShieldContext = createContext(null);

/** Covers its parent for a moment after it appears, and takes the second half of a double tap. */
export function TapShield() {
  const [isUp, setIsUp] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsUp(false), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);
  return isUp && <View aria-hidden collapsable={false} style={StyleSheet.absoluteFill} />;
}

export function TapShieldProvider({ children }) {
  const [raised, shieldTaps] = useReducer((count) => count + 1, 0);
  return (
    <ShieldContext value={shieldTaps}>
      {children}
      {raised > 0 && <TapShield key={raised} />}
    </ShieldContext>
  );
}

/** Gives `shieldTaps()`, for a tap that puts something else under the finger. */
export const useTapShield = () => use(ShieldContext);
