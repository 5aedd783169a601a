import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Circle, Line, Polygon, Svg } from 'react-native-svg';

import { AppText } from '@/shared/components';
import { spacing, useColors } from '@/shared/theme';

import { CHART_AXES, MAX_AXIS_SCORE } from '../schema';

const OUTER_RADIUS = 100;
/** A score of 0 lies on a small ring, so that it is visible and differs from an unset axis. */
const ZERO_RADIUS = 12;
const VIEW_BOX = { x: -92, y: -105, width: 184, height: 210 };
const RING_SCORES = [0, 1, 2, 3, 4, 5];

interface Vertex {
  x: number;
  y: number;
}

/** Axis 0 points up, and the others follow clockwise. */
function getVertex(axisIndex: number, score: number): Vertex {
  const angle = (axisIndex / CHART_AXES.length) * 2 * Math.PI;
  const radius = ZERO_RADIUS + ((OUTER_RADIUS - ZERO_RADIUS) * score) / MAX_AXIS_SCORE;
  return { x: radius * Math.sin(angle), y: -radius * Math.cos(angle) };
}

function formatPoints(vertices: Vertex[]): string {
  return vertices.map(({ x, y }) => `${x.toFixed(1)},${y.toFixed(1)}`).join(' ');
}

interface RadarChartProps {
  /** In the order of CHART_AXES; an unset axis gets no vertex. */
  scores: readonly (number | null)[];
}

export function RadarChart({ scores }: RadarChartProps): ReactElement {
  const { t } = useTranslation();
  const axes = CHART_AXES.map((axis, index) => ({
    name: t(`springChart.axes.${axis}.name`),
    score: scores[index] ?? null,
  }));
  const description = axes
    .map(({ name, score }) => `${name} ${score ?? t('common.notSet')}`)
    .join(', ');

  const labels = axes.map(({ name, score }) => (
    <View key={name}>
      <AppText
        variant="caption"
        color="textSecondary"
        maxFontSizeMultiplier={1.3}
        style={styles.label}
      >
        {name}
      </AppText>
      <AppText variant="label" maxFontSizeMultiplier={1.3} style={styles.label}>
        {score ?? '–'}
      </AppText>
    </View>
  ));

  return (
    <View accessible role="img" aria-label={`${t('springChart.title')}: ${description}`}>
      {labels[0]}
      <View style={styles.middleRow}>
        <View style={styles.sideLabels}>{[labels[5], labels[4]]}</View>
        <View style={styles.plot}>
          <RadarPlot scores={scores} />
        </View>
        <View style={styles.sideLabels}>{[labels[1], labels[2]]}</View>
      </View>
      {labels[3]}
    </View>
  );
}

function RadarPlot({ scores }: RadarChartProps): ReactElement {
  const colors = useColors();
  const vertices = scores.flatMap((score, index) =>
    score === null ? [] : [getVertex(index, score)],
  );
  return (
    <Svg width="100%" height="100%" viewBox={Object.values(VIEW_BOX).join(' ')}>
      {RING_SCORES.map((score) => (
        <Polygon
          key={score}
          points={formatPoints(CHART_AXES.map((_, index) => getVertex(index, score)))}
          fill="none"
          stroke={score === MAX_AXIS_SCORE ? colors.controlBorder : colors.hairline}
        />
      ))}
      {CHART_AXES.map((axis, index) => {
        const start = getVertex(index, 0);
        const end = getVertex(index, MAX_AXIS_SCORE);
        return (
          <Line
            key={axis}
            x1={start.x}
            y1={start.y}
            x2={end.x}
            y2={end.y}
            stroke={colors.hairline}
          />
        );
      })}
      {vertices.length > 1 && (
        <Polygon
          points={formatPoints(vertices)}
          fill={colors.onsen}
          fillOpacity={0.2}
          stroke={colors.onsen}
          strokeWidth={2.5}
          strokeLinejoin="round"
        />
      )}
      {vertices.map(({ x, y }) => (
        <Circle key={`${x} ${y}`} testID="radar-vertex" cx={x} cy={y} r={4} fill={colors.onsen} />
      ))}
    </Svg>
  );
}

const styles = StyleSheet.create({
  middleRow: { flexDirection: 'row', justifyContent: 'center' },
  sideLabels: { width: 78, justifyContent: 'space-around', gap: spacing.lg },
  plot: { flex: 1, maxWidth: 170, aspectRatio: VIEW_BOX.width / VIEW_BOX.height },
  label: { textAlign: 'center' },
});
