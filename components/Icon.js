import Ionicons from '@expo/vector-icons/Ionicons';
import { memo } from 'react';
import { View } from 'react-native';
import { colors } from './theme';

/** Decoration: the control around it carries the label. The box keeps the layout still while the font loads. */
export const Icon = memo(function Icon({ name = 'ellipse-outline', tone = 'accent', size = 22 }) {
  return (
    <View aria-hidden style={{ width: size, height: size, alignItems: 'center', justifyContent: 'center' }}>
      <Ionicons name={name} size={size} color={colors[tone]} />
    </View>
  );
});
