import { useIsFocused } from '@react-navigation/native';
import { View } from 'react-native';

function HiddenWhenCovered({ children }) {
  return <View style={[{ flex: 1 }, !useIsFocused() && { visibility: 'hidden' }]}>{children}</View>;
}

/** A covered screen keeps its layout. Under the stack's own display: none, a list measures no height and mounts every row. */
export const covering = {
  presentation: 'transparentModal',
  screenLayout: ({ children }) => <HiddenWhenCovered>{children}</HiddenWhenCovered>,
};
