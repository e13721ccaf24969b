import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { LineChart, type DataSet } from 'react-native-gifted-charts';

import { useTheme } from '@/contexts/ThemeContext';
import { spacing, typography } from '@/styles';
import { computeScoreAxis } from '@/utils/scoreAxis';

import { Row } from './Row';
import { Text, type TextProps } from './Text';

interface ScoreSeries {
  /** One score from 0 to 100 for each consecutive day. */
  scores: number[];
  /** The index on the x-axis of the first score. */
  startIndex?: number;
  color: string;
  thickness?: number;
  isDashed?: boolean;
  isFilled?: boolean;
  hasEndMarker?: boolean;
}

interface ScoreChartProps {
  /** What the chart shows, for screen readers. */
  label: string;
  series: ScoreSeries[];
  xLabels: { start: string; end: string; middle?: { index: number; text: string } };
  /** Drawn as a dotted line when it is within the y-axis. */
  referenceScore?: number;
}

const PLOT_HEIGHT = 96;
const Y_LABEL_WIDTH = 28;
const X_LABEL_WIDTH = 44;
const MARKER_RADIUS = 4.5;
// Keeps a marker at either end inside the plot.
const PLOT_INSET = 6;
// Space for the top and bottom labels of the y-axis, which are centered on their lines.
const VERTICAL_MARGIN = 24;

/** A line chart of daily scores that fills the width of its parent. */
export function ScoreChart({ label, series, xLabels, referenceScore }: ScoreChartProps) {
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);

  const dataSets = series.map(toDataSet);
  const allScores = series.flatMap(({ scores }) => scores);
  const { minimum, step, sectionCount } = computeScoreAxis(allScores);
  const range = step * sectionCount;
  const plotWidth = width - Y_LABEL_WIDTH;
  const intervalCount = Math.max(...dataSets.map(({ data }) => data.length - 1), 1);
  const pointSpacing = (plotWidth - 2 * PLOT_INSET) / intervalCount;
  const isReferenceVisible =
    referenceScore !== undefined && referenceScore >= minimum && referenceScore <= minimum + range;

  // The middle label is centered on its point, unless it would overlap a label at either end.
  const centeredOffset =
    PLOT_INSET + (xLabels.middle?.index ?? 0) * pointSpacing - X_LABEL_WIDTH / 2;
  const middleOffset = Math.min(
    Math.max(centeredOffset, X_LABEL_WIDTH),
    plotWidth - 2 * X_LABEL_WIDTH,
  );

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
    >
      <View style={[styles.plot, { height: PLOT_HEIGHT + VERTICAL_MARGIN }]}>
        {width > 0 && (
          <LineChart
            // The library does not recompute its lines when only `dataSet` changes.
            key={allScores.join()}
            dataSet={dataSets}
            width={plotWidth}
            height={PLOT_HEIGHT}
            spacing={pointSpacing}
            initialSpacing={PLOT_INSET}
            endSpacing={0}
            disableScroll
            yAxisOffset={minimum}
            maxValue={range}
            stepValue={step}
            noOfSections={sectionCount}
            showFractionalValues={false}
            yAxisLabelWidth={Y_LABEL_WIDTH}
            yAxisTextStyle={{ ...typography.caption, color: colors.textSecondary }}
            yAxisLabelContainerStyle={styles.yLabel}
            allowFontScaling={false}
            yAxisThickness={0}
            xAxisColor={colors.border}
            rulesType="solid"
            rulesColor={colors.border}
            showReferenceLine1={isReferenceVisible}
            referenceLine1Position={referenceScore}
            referenceLine1Config={{
              type: 'dashed',
              color: colors.textSecondary,
              dashWidth: 2,
              dashGap: 4,
            }}
            referenceLinesOverChartContent={false}
          />
        )}
      </View>
      <Row justify="space-between" style={styles.xLabels}>
        <AxisLabel>{xLabels.start}</AxisLabel>
        {xLabels.middle && width > 0 && (
          <AxisLabel align="center" style={[styles.middleLabel, { left: middleOffset }]}>
            {xLabels.middle.text}
          </AxisLabel>
        )}
        <AxisLabel>{xLabels.end}</AxisLabel>
      </Row>
    </View>
  );
}

function AxisLabel(props: TextProps) {
  return <Text variant="caption" tone="secondary" allowFontScaling={false} {...props} />;
}

function toDataSet(series: ScoreSeries): DataSet {
  const { scores, startIndex = 0, color, thickness = 2.5 } = series;
  // The library positions a point by its index in `data` and draws none before `startIndex`.
  const values = [...Array.from({ length: startIndex }, () => scores[0]), ...scores];
  const markerIndex = series.hasEndMarker ? values.length - 1 : null;
  return {
    data: values.map((value, index) => ({ value, hideDataPoint: index !== markerIndex })),
    startIndex,
    color,
    thickness,
    strokeDashArray: series.isDashed ? [5, 4] : undefined,
    dataPointsColor: color,
    dataPointsRadius: MARKER_RADIUS,
    areaChart: series.isFilled,
    startFillColor: color,
    endFillColor: color,
    startOpacity: 0.16,
    endOpacity: 0.08,
  };
}

const styles = StyleSheet.create({
  plot: { overflow: 'hidden', paddingTop: spacing.sm, pointerEvents: 'none' },
  yLabel: { justifyContent: 'flex-start' },
  xLabels: { marginLeft: Y_LABEL_WIDTH },
  middleLabel: { position: 'absolute', width: X_LABEL_WIDTH },
});
