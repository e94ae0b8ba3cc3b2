import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { space } from '../../components/theme';

/** A card on Home that asks for something, with the answers as its children. */
export function PromptCard({ icon, title, lines, children }) {
  return (
    <Card>
      <View style={styles.question}>
        <Icon name={icon} />
        <View style={styles.words}>
          <Text variant="strong" role="heading" aria-level={2}>
            {title}
          </Text>
          {lines.filter(Boolean).map((line) => (
            <Text key={line} variant="hint">
              {line}
            </Text>
          ))}
        </View>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  question: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  words: { flex: 1 },
});
