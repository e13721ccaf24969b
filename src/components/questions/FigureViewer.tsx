import { Image } from 'expo-image';
import { useWindowDimensions, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { IconButton, Row, Text } from '@/components/common';
import { Screen, StackHeader } from '@/components/layout';
import { makeStyles } from '@/styles';

import { MAX_ZOOM, useZoomGesture } from './useZoomGesture';

interface FigureViewerProps {
  url: string;
  description: string;
  aspectRatio: number;
  /** The overlay's transition, from 0 to 1. */
  progress: SharedValue<number>;
  onClose: () => void;
}

export function FigureViewer({
  url,
  description,
  aspectRatio,
  progress,
  onClose,
}: FigureViewerProps) {
  const styles = useStyles();
  const { width } = useWindowDimensions();
  const { gesture, zoomStyle, changeZoom } = useZoomGesture(width, width / aspectRatio);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));

  return (
    <Animated.View role="dialog" aria-label="Figure" style={[styles.fill, fadeStyle]}>
      <Screen
        scroll={false}
        header={<StackHeader title="Figure" leading="close" onLeadingPress={onClose} />}
        footer={
          <Row>
            <IconButton
              icon="remove"
              label="Zoom out"
              variant="muted"
              onPress={() => changeZoom(-1)}
            />
            <Text variant="secondary" tone="secondary" align="center" style={styles.fill}>
              Pinch or double-tap to zoom
            </Text>
            <IconButton icon="add" label="Zoom in" variant="muted" onPress={() => changeZoom(1)} />
          </Row>
        }
      >
        <GestureDetector gesture={gesture}>
          <View collapsable={false} style={styles.viewport}>
            <Animated.View style={zoomStyle}>
              <Image
                accessible
                accessibilityLabel={description}
                source={{ uri: url }}
                contentFit="contain"
                style={[styles.image, { width: width * MAX_ZOOM, aspectRatio }]}
              />
            </Animated.View>
          </View>
        </GestureDetector>
      </Screen>
    </Animated.View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  fill: { flex: 1 },
  viewport: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.figureBackground,
  },
  image: { pointerEvents: 'none' },
}));
