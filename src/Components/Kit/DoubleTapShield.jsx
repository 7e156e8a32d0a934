import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

const DOUBLE_TAP_MS = 300;

/** Covers a screen that has just come up, so that a second tap on Solve does not land on Export PDF. */
export default function DoubleTapShield() {
  const [isUp, setUp] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setUp(false), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);

  return isUp && <View collapsable={false} style={StyleSheet.absoluteFill} />;
}
