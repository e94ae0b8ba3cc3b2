import { View } from 'react-native';
import { stageLook } from './stage';

const FRAME = { flex: 1, width: '100%', border: 0 };

/** The browser's own viewer. */
export function PdfView({ uri, label }) {
  return (
    <View style={stageLook}>
      <iframe title={label} src={`${uri}#toolbar=0&view=FitH`} style={FRAME} />
    </View>
  );
}
