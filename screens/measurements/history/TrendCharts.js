import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Polyline } from 'react-native-svg';
import { Card } from '../../../components/Card';
import { Text } from '../../../components/Text';
import { colors, space } from '../../../components/theme';
import { t } from '../../../functions/shared/language.js';
import { showMeasurement } from '../../../functions/shared/measurements/show.js';
import { measurementLabel } from '../../../functions/shared/measurements/wearer.js';
import { useUnits } from '../../../src/hooks/usePreference';

const [WIDTH, HEIGHT, MARGIN] = [180, 44, 5];
// The scale spans at least this share of the value, so a small change looks small.
const LEAST_SPAN = 0.1;

function plot(values) {
  const [low, high] = [Math.min(...values), Math.max(...values)];
  const span = Math.max(high - low, high * LEAST_SPAN);
  return values.map((value, place) => [
    MARGIN + (place / (values.length - 1)) * (WIDTH - 2 * MARGIN),
    HEIGHT / 2 - ((value - (low + high) / 2) / span) * (HEIGHT - 2 * MARGIN),
  ]);
}

function Trend({ field, values, label }) {
  const [units] = useUnits();
  const shown = values.map((value) => showMeasurement(field, value, units));
  const points = plot(values);
  return (
    <View
      accessible
      role="img"
      aria-label={t('measurements.history.trend', { label, values: shown.join(', ') })}
      style={styles.trend}
    >
      <View style={styles.words}>
        <Text variant="label">{label}</Text>
        <Text variant="heading">{shown.at(-1)}</Text>
        <Text variant="hint">{t('measurements.history.from', { value: shown[0] })}</Text>
      </View>
      <View style={styles.chart}>
        <Svg width="100%" height={HEIGHT} viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
          <Polyline points={points.join(' ')} fill="none" stroke={colors.idle} strokeWidth={1.5} />
          {points.map(([x, y], place) => {
            const isLatest = place === points.length - 1;
            return (
              <Circle key={x} cx={x} cy={y} r={isLatest ? 4 : 2.5} fill={isLatest ? colors.accent : colors.body} />
            );
          })}
        </Svg>
      </View>
    </View>
  );
}

/** A line for each measurement that has moved. Up and down look alike: neither is good or bad. */
export function TrendCharts({ trends, member }) {
  if (trends.length === 0) return null;
  return (
    <Card style={styles.card}>
      {trends.map((trend) => (
        <Trend key={trend.field} {...trend} label={measurementLabel(trend.field, member)} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.md },
  trend: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  words: { flex: 2 },
  chart: { flex: 3 },
});
