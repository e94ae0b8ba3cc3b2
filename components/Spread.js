import { StyleSheet, View } from 'react-native';
import { space } from './theme';

/** One line with its children at either end. */
export function Spread({ children }) {
  return <View style={styles.line}>{children}</View>;
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: space.sm },
});
